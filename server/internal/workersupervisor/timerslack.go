//go:build linux

package workersupervisor

import (
	"time"

	"golang.org/x/sys/unix"
)

// Each render request wakes the Go runtime's monitor thread, which then sleeps in steps of 20 µs. At 375
// requests a second, that costs almost as much CPU as the audio thread. The runtime starts that thread
// before any of our code runs, so a child inherits a timer slack that merges those steps.
const (
	inheritedTimerSlack = 5 * time.Millisecond
	kernelTimerSlack    = 50 * time.Microsecond
)

// RestoreTimerSlack gives the calling thread of a supervised process, and the threads that it starts,
// precise timers again.
func RestoreTimerSlack() {
	setTimerSlack(kernelTimerSlack)
}

func setTimerSlack(slack time.Duration) {
	// The kernel accepts every value.
	_ = unix.Prctl(unix.PR_SET_TIMERSLACK, uintptr(slack.Nanoseconds()), 0, 0, 0)
}
