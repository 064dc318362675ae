package control

import (
	"bytes"
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

// measureDelay returns the virtual time that a player's messages with valueCounts take to pass one throttle.
func measureDelay(ctx context.Context, t *testing.T, valueCounts ...int) (delay time.Duration) {
	synctest.Test(t, func(*testing.T) {
		playerThrottle, startTime := NewThrottle(), time.Now()
		for _, valueCount := range valueCounts {
			delayMessage(ctx, playerThrottle.inline, bytes.Repeat([]byte("0,"), valueCount))
		}
		delay = time.Since(startTime)
	})
	return delay
}

func TestLargestValidMessageIsNotDelayed(t *testing.T) {
	assert.Zero(t, measureDelay(context.Background(), t, maxPlayerValueCount))
}

func TestMessagesAfterTheBurstAreHeldToTheRate(t *testing.T) {
	assert.Equal(t, 2*time.Second, measureDelay(context.Background(), t, maxPlayerValueCount, playerValuesPerSecond, playerValuesPerSecond))
}

func TestMessageAboveTheValueLimitCountsAsTheLargestValidOne(t *testing.T) {
	assert.Equal(t, time.Second, measureDelay(context.Background(), t, 2*maxPlayerValueCount, playerValuesPerSecond))
}

func TestEmptyMessageCountsTowardsTheRate(t *testing.T) {
	assert.Positive(t, measureDelay(context.Background(), t, maxPlayerValueCount, 0))
}

func TestBacklogOfAClosedSocketIsNotDelayed(t *testing.T) {
	ctx, cancel := context.WithCancel(context.Background())
	cancel()

	assert.Zero(t, measureDelay(ctx, t, maxPlayerValueCount, playerValuesPerSecond))
}
