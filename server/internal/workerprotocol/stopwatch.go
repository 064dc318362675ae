package workerprotocol

import (
	"sync/atomic"
	"time"
)

// processStart is the origin of monotonic times that fit in an atomic integer.
var processStart = time.Now()

// Stopwatch measures a thread's current operation for the heartbeat, which reads it from another thread.
type Stopwatch struct {
	// startNanoseconds is 0 while stopped.
	startNanoseconds atomic.Int64
}

// Start marks the beginning of an operation.
func (s *Stopwatch) Start() {
	s.startNanoseconds.Store(max(int64(time.Since(processStart)), 1))
}

// Stop marks the end of the operation.
func (s *Stopwatch) Stop() {
	s.startNanoseconds.Store(0)
}

// Elapsed returns 0 while stopped.
func (s *Stopwatch) Elapsed() time.Duration {
	start := time.Duration(s.startNanoseconds.Load())
	if start == 0 {
		return 0
	}
	return time.Since(processStart) - start
}
