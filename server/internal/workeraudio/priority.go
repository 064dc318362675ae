//go:build linux && cgo

package workeraudio

import (
	"time"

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

// setRealTimePriority changes the scheduling policy of the calling thread.
func setRealTimePriority(isRealTime bool) {
	attributes := unix.SchedAttr{Policy: unix.SCHED_NORMAL, Flags: unix.SCHED_FLAG_RESET_ON_FORK}
	if isRealTime {
		attributes.Policy, attributes.Priority = unix.SCHED_FIFO, realTimePriority
	}
	// Most users lack RLIMIT_RTPRIO, and rendering works without it.
	_ = unix.SchedSetAttr(0, &attributes, 0)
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
