//go:build linux && cgo

package vst3

/*
#include "calls.h"
#include "host.h"
*/
import "C"

import (
	"time"
	"unsafe"

	"golang.org/x/sys/unix"

	"plughop/server/internal/plugin/runloop"
)

// These last as long as the process, because a module shares them between its instances.
var (
	// mainLoop is keyed by the plugin's handler objects.
	mainLoop        runloop.Loop[unsafe.Pointer]
	hostRunLoop     = newHostObject(&C.host_run_loop_vtable, C.VST3_RUN_LOOP_IID, nil)
	hostApplication = addRunLoop(newHostObject(&C.host_application_vtable, C.VST3_HOST_APPLICATION_IID, nil))
)

// addRunLoop lets a plugin query object for IRunLoop.
func addRunLoop(object *hostObject) *hostObject {
	object.interfaces[C.VST3_RUN_LOOP_IID] = hostRunLoop.pointer
	return object
}

//export vst3GetHostName
func vst3GetHostName(_ unsafe.Pointer, name *C.Vst3Char) C.Vst3Result {
	*(*C.Vst3String)(unsafe.Pointer(name)) = *encodeString("Plughop")
	return C.VST3_OK
}

//export vst3CreateHostObject
func vst3CreateHostObject(_ unsafe.Pointer, classID, iid *C.uint8_t, result *unsafe.Pointer) C.Vst3Result {
	switch *(*uid)(unsafe.Pointer(iid)) {
	case C.VST3_MESSAGE_IID:
		*result = newMessage()
	case C.VST3_ATTRIBUTE_LIST_IID:
		*result = newAttributeList()
	default:
		*result = nil
	}
	return toResult(*result != nil)
}

//export vst3RegisterEventHandler
func vst3RegisterEventHandler(_, handler unsafe.Pointer, descriptor C.int) C.Vst3Result {
	C.unknown_add_reference(handler)
	mainLoop.AddDescriptor(handler, int(descriptor), unix.POLLIN, func(int16) { C.handler_on_descriptor_ready(handler, descriptor) })
	return C.VST3_OK
}

//export vst3RegisterTimer
func vst3RegisterTimer(_, handler unsafe.Pointer, intervalMilliseconds C.uint64_t) C.Vst3Result {
	C.unknown_add_reference(handler)
	mainLoop.AddTimer(handler, time.Duration(intervalMilliseconds)*time.Millisecond, func() { C.handler_on_timer(handler) })
	return C.VST3_OK
}

//export vst3UnregisterHandler
func vst3UnregisterHandler(_, handler unsafe.Pointer) C.Vst3Result {
	registrationCount := mainLoop.Remove(handler)
	for range registrationCount {
		C.unknown_release(handler)
	}
	return toResult(registrationCount > 0)
}
