//go:build linux && cgo

package clap

/*
#include "calls.h"
#include "host.h"
*/
import "C"

import (
	"time"

	"golang.org/x/sys/unix"

	"plughop/server/internal/plugin/native"
)

var pollEventsByFlag = map[C.uint32_t]int16{
	C.CLAP_POSIX_FD_READ:  unix.POLLIN,
	C.CLAP_POSIX_FD_WRITE: unix.POLLOUT,
	C.CLAP_POSIX_FD_ERROR: unix.POLLERR | unix.POLLHUP,
}

func resolveInstance(host *C.ConstHost) *instance {
	return native.ResolveHandle[*instance](host.host_data)
}

//export clapRequestRestart
func clapRequestRestart(host *C.ConstHost) {
	resolveInstance(host).isRestartRequested.Store(true)
}

//export clapRequestCallback
func clapRequestCallback(host *C.ConstHost) {
	resolveInstance(host).isCallbackRequested.Store(true)
}

//export clapRescanParameters
func clapRescanParameters(host *C.ConstHost, flags C.uint32_t) {
	resolveInstance(host).rescanFlags.Or(uint32(flags))
}

//export clapRegisterTimer
func clapRegisterTimer(host *C.ConstHost, intervalMilliseconds C.uint32_t, timerID *C.uint32_t) C.bool {
	p := resolveInstance(host)
	p.lastTimerID++
	id := p.lastTimerID
	*timerID = id
	p.timers.AddTimer(id, time.Duration(intervalMilliseconds)*time.Millisecond, func() {
		if timers := (*C.ClapPluginTimerSupport)(p.findExtension(C.CLAP_EXT_TIMER_SUPPORT)); timers != nil {
			C.timers_on_timer(timers, p.plugin, id)
		}
	})
	return true
}

//export clapUnregisterTimer
func clapUnregisterTimer(host *C.ConstHost, timerID C.uint32_t) C.bool {
	return resolveInstance(host).timers.Remove(timerID) > 0
}

// clapRegisterDescriptor replaces an earlier registration of descriptor.
//
//export clapRegisterDescriptor
func clapRegisterDescriptor(host *C.ConstHost, descriptor C.int, flags C.uint32_t) C.bool {
	p := resolveInstance(host)
	var events int16
	for flag, pollEvents := range pollEventsByFlag {
		if flags&flag != 0 {
			events |= pollEvents
		}
	}
	p.descriptors.Remove(descriptor)
	p.descriptors.AddDescriptor(descriptor, int(descriptor), events, func(readyEvents int16) {
		p.notifyDescriptorReady(descriptor, readyEvents)
	})
	return true
}

func (p *instance) notifyDescriptorReady(descriptor C.int, events int16) {
	var flags C.uint32_t
	for flag, pollEvents := range pollEventsByFlag {
		if events&pollEvents != 0 {
			flags |= flag
		}
	}
	if descriptors := (*C.ClapPluginPosixFdSupport)(p.findExtension(C.CLAP_EXT_POSIX_FD_SUPPORT)); descriptors != nil {
		C.descriptors_on_descriptor_ready(descriptors, p.plugin, descriptor, flags)
	}
}

//export clapUnregisterDescriptor
func clapUnregisterDescriptor(host *C.ConstHost, descriptor C.int) C.bool {
	return resolveInstance(host).descriptors.Remove(descriptor) > 0
}
