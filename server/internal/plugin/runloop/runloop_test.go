//go:build linux

package runloop

import (
	"os"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sys/unix"
)

func TestTimerKeepsItsAverageRate(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var loop Loop[int]
		callCount := 0
		loop.AddTimer(1, 20*time.Millisecond, func() { callCount++ })

		for range 50 {
			time.Sleep(16 * time.Millisecond)
			loop.Dispatch()
		}

		assert.Equal(t, 40, callCount)
	})
}

func TestTimerThatACallbackRemovesDoesNotRun(t *testing.T) {
	var loop Loop[int]
	hasRun := false
	loop.AddTimer(1, 0, func() { loop.Remove(2) })
	loop.AddTimer(2, 0, func() { hasRun = true })

	loop.Dispatch()

	assert.False(t, hasRun)
}

func TestDescriptorThatStaysReadyIsServedABoundedNumberOfTimes(t *testing.T) {
	reader, writer, err := os.Pipe()
	require.NoError(t, err)
	defer reader.Close()
	defer writer.Close()
	var loop Loop[int]
	callCount := 0
	loop.AddDescriptor(1, int(reader.Fd()), unix.POLLIN, func(int16) { callCount++ })
	loop.Dispatch()

	_, err = writer.WriteString("x")
	require.NoError(t, err)
	loop.Dispatch()

	assert.Equal(t, maxPollRoundCount, callCount)
}
