//go:build linux

// Package runloop serves the timers and file descriptors that plugins register with their host.
package runloop

import (
	"slices"
	"sync"
	"time"

	"golang.org/x/sys/unix"
)

// maxPollRoundCount bounds one Dispatch. Handlers that take one message per call need several rounds.
const maxPollRoundCount = 16

// Loop has no thread of its own. A callback may add and remove sources. The zero value is ready to use.
type Loop[Key comparable] struct {
	// mutex guards sources, because some plugins register from their own threads.
	mutex   sync.Mutex
	sources []*source[Key]
}

// source is a timer if onTimer is set, and a file descriptor otherwise.
type source[Key comparable] struct {
	key Key

	onTimer  func()
	interval time.Duration
	deadline time.Time

	onReady    func(events int16)
	descriptor unix.PollFd
}

// AddTimer calls onTimer once per interval, and at most once per Dispatch.
func (l *Loop[Key]) AddTimer(key Key, interval time.Duration, onTimer func()) {
	l.addSource(&source[Key]{key: key, onTimer: onTimer, interval: interval, deadline: time.Now().Add(interval)})
}

// AddDescriptor calls onReady while descriptor has one of the poll(2) events.
func (l *Loop[Key]) AddDescriptor(key Key, descriptor int, events int16, onReady func(events int16)) {
	l.addSource(&source[Key]{key: key, onReady: onReady, descriptor: unix.PollFd{Fd: int32(descriptor), Events: events}})
}

// Remove removes every source with key, and returns their number.
func (l *Loop[Key]) Remove(key Key) int {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	previousCount := len(l.sources)
	l.sources = slices.DeleteFunc(l.sources, func(s *source[Key]) bool { return s.key == key })
	return previousCount - len(l.sources)
}

// Dispatch runs the callbacks that are due. It never waits.
func (l *Loop[Key]) Dispatch() {
	l.dispatchTimers()
	for range maxPollRoundCount {
		if !l.dispatchDescriptors() {
			return
		}
	}
}

func (l *Loop[Key]) dispatchTimers() {
	now := time.Now()
	for _, timer := range l.listSources() {
		if timer.onTimer == nil || now.Before(timer.deadline) || !l.hasSource(timer) {
			continue
		}
		// Keeps the average rate, without a burst after a stall.
		if timer.deadline = timer.deadline.Add(timer.interval); !timer.deadline.After(now) {
			timer.deadline = now.Add(timer.interval)
		}
		timer.onTimer()
	}
}

// dispatchDescriptors reports whether it ran a callback.
func (l *Loop[Key]) dispatchDescriptors() (hasRun bool) {
	sources := slices.DeleteFunc(l.listSources(), func(s *source[Key]) bool { return s.onReady == nil })
	descriptors := make([]unix.PollFd, len(sources))
	for index, source := range sources {
		descriptors[index] = source.descriptor
	}
	// After an error such as EINTR, the next Dispatch polls again.
	if _, err := unix.Poll(descriptors, 0); err != nil {
		return false
	}
	for index, source := range sources {
		if events := descriptors[index].Revents &^ unix.POLLNVAL; events != 0 && l.hasSource(source) {
			source.onReady(events)
			hasRun = true
		}
	}
	return hasRun
}

func (l *Loop[Key]) addSource(added *source[Key]) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.sources = append(l.sources, added)
}

func (l *Loop[Key]) listSources() []*source[Key] {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return slices.Clone(l.sources)
}

func (l *Loop[Key]) hasSource(candidate *source[Key]) bool {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return slices.Contains(l.sources, candidate)
}
