package heaptrim

import (
	"runtime"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

// allocateAndWait returns the statistics from before byteCount bytes of garbage, and from after Run has seen them.
func allocateAndWait(t *testing.T, byteCount int) (before, after runtime.MemStats) {
	synctest.Test(t, func(t *testing.T) {
		go Run(t.Context())
		time.Sleep(3 * checkInterval)
		runtime.ReadMemStats(&before)
		runtime.KeepAlive(make([]byte, byteCount))
		time.Sleep(3 * checkInterval)
		runtime.ReadMemStats(&after)
	})
	return before, after
}

func TestMemoryOfABurstIsReleased(t *testing.T) {
	_, after := allocateAndWait(t, 2*minBurstBytes)

	assert.Less(t, after.HeapSys-after.HeapReleased, uint64(minBurstBytes))
}

func TestSmallAllocationForcesNoCollection(t *testing.T) {
	before, after := allocateAndWait(t, minBurstBytes/2)

	assert.Equal(t, before.NumForcedGC, after.NumForcedGC)
}
