//go:build linux && cgo

package workeraudio

import (
	"time"
	"unsafe"

	"golang.org/x/sys/unix"
)

const (
	// realTimePriority is below that of JACK and PipeWire, which must preempt their clients.
	realTimePriority = 5
	// A player that requests more than maxWindowAudioDuration of audio within priorityWindow is not
	// listening in real time.
	priorityWindow         = time.Second
	maxWindowAudioDuration = 2 * priorityWindow
	// minRequestCost counts a flood of tiny requests as if each held this much audio.
	minRequestCost = 500 * time.Microsecond
)

// threadPriority gives the calling thread real-time priority for one render at a time.
//
// The thread must not wait with that priority. While a goroutine is in a system call or in C, the Go runtime's
// monitor thread locks it for a moment. A real-time thread that wakes in that moment can preempt the monitor,
// and then spins on the lock until the kernel moves the monitor to another core, which takes tens of milliseconds.
type threadPriority struct {
	hasCheckedPolicy bool
	// isFixed is set if the thread already had another policy, as JACK's has, or if real-time priority was refused.
	// Most users lack RLIMIT_RTPRIO, and rendering works without it.
	isFixed  bool
	isRaised bool
}

func (p *threadPriority) raise() {
	if !p.hasCheckedPolicy {
		attributes, err := unix.SchedGetAttr(0, 0)
		p.hasCheckedPolicy, p.isFixed = true, err != nil || attributes.Policy != unix.SCHED_NORMAL
	}
	if !p.isFixed {
		p.isRaised = setSchedulingPolicy(unix.SCHED_FIFO, realTimePriority) == nil
		p.isFixed = !p.isRaised
	}
}

func (p *threadPriority) restore() {
	if p.isRaised {
		p.isRaised = false
		// A thread may always lower its priority.
		_ = setSchedulingPolicy(unix.SCHED_NORMAL, 0)
	}
}

// setSchedulingPolicy keeps the thread's nice value, which sched_setattr would replace.
func setSchedulingPolicy(policy uintptr, priority int32) error {
	if _, _, errno := unix.RawSyscall(unix.SYS_SCHED_SETSCHEDULER, 0, policy|unix.SCHED_RESET_ON_FORK, uintptr(unsafe.Pointer(&priority))); errno != 0 {
		return errno
	}
	return nil
}

// priorityPolicy grants real-time priority only while requests follow real time, so that an offline
// render or a flood of requests cannot starve other sessions.
type priorityPolicy struct {
	windowStart         time.Time
	windowAudioDuration time.Duration
	wasOverLimit        bool
}

// recordRequest reports whether a request for audioDuration deserves real-time priority.
func (p *priorityPolicy) recordRequest(now time.Time, audioDuration time.Duration) bool {
	if now.Sub(p.windowStart) >= priorityWindow {
		*p = priorityPolicy{windowStart: now, wasOverLimit: p.windowAudioDuration > maxWindowAudioDuration}
	}
	p.windowAudioDuration += max(audioDuration, minRequestCost)
	return !p.wasOverLimit && p.windowAudioDuration <= maxWindowAudioDuration
}
