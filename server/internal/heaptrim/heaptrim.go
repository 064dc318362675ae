// Package heaptrim returns memory to the operating system after a burst of allocation, such as a large plugin
// state causes.
//
// The server and the worker collect garbage rarely, because a collection can delay audio. With that setting,
// the runtime would keep several times the burst's size for as long as the process runs.
package heaptrim

import (
	"context"
	"runtime/debug"
	"runtime/metrics"
	"time"
)

const (
	// checkInterval outlasts the pauses within one save or restore.
	checkInterval = 2 * time.Second
	// minBurstBytes starts a worker's first collection by itself, so a worker that needs none gets none here.
	minBurstBytes = 32 << 20
)

// Run trims the heap once after the end of each burst, until ctx ends.
func Run(ctx context.Context) {
	ticker := time.NewTicker(checkInterval)
	defer ticker.Stop()
	samples := []metrics.Sample{{Name: "/gc/heap/allocs:bytes"}}
	var previousBytes uint64
	wasBurst := false
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
		metrics.Read(samples)
		allocatedBytes := samples[0].Value.Uint64()
		isBurst := allocatedBytes-previousBytes >= minBurstBytes
		if wasBurst && !isBurst {
			debug.FreeOSMemory()
		}
		previousBytes, wasBurst = allocatedBytes, isBurst
	}
}
