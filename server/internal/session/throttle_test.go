package session

import (
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
)

// measureDelay returns the virtual time that callCount calls take.
func measureDelay(t *testing.T, callCount int, call func(t *testing.T)) (delay time.Duration) {
	synctest.Test(t, func(t *testing.T) {
		startTime := time.Now()
		for range callCount {
			call(t)
		}
		delay = time.Since(startTime)
	})
	return delay
}

func measureRenderDelay(t *testing.T, requestCount, frameCount int) time.Duration {
	throttle := newRenderThrottle()
	return measureDelay(t, requestCount, func(*testing.T) { throttle.delayRequest(frameCount) })
}

func measureStartDelay(t *testing.T, manager *Manager, keyID api.UUID, startCount int) time.Duration {
	return measureDelay(t, startCount, func(t *testing.T) { require.NoError(t, manager.delayWorkerStart(t.Context(), keyID)) })
}

func newManagerWithSessions(keyIDs ...api.UUID) *Manager {
	manager := NewManager(Config{})
	for _, keyID := range keyIDs {
		key := sessionKey{keyID: keyID}
		manager.sessions[key] = &session{key: key}
	}
	return manager
}

func TestRenderBacklogOfAQuarterSecondIsNotDelayed(t *testing.T) {
	assert.Zero(t, measureRenderDelay(t, 24, 500))
}

func TestRenderFloodIsHeldToTheFrameRate(t *testing.T) {
	assert.InDelta(t, 1, measureRenderDelay(t, maxFramesPerSecond/api.MaxFrameCount, api.MaxFrameCount).Seconds(), 0.01)
}

func TestTinyRenderRequestsCountAsTheMinimumSize(t *testing.T) {
	assert.InDelta(t, 1, measureRenderDelay(t, maxFramesPerSecond/minRequestFrameCount, 1).Seconds(), 0.01)
}

func TestWorkerStartsAfterTheBurstAreDelayedBesideAnotherPlayer(t *testing.T) {
	manager := newManagerWithSessions("flooder", "listener")

	assert.Equal(t, 3*time.Second, measureStartDelay(t, manager, "flooder", api.MaxSessionCount+3))
}

func TestWorkerStartsOfTheOnlyPlayerAreNotDelayed(t *testing.T) {
	manager := newManagerWithSessions("flooder")

	assert.Zero(t, measureStartDelay(t, manager, "flooder", 2*api.MaxSessionCount))
}

func TestFloodOfWorkerStartsDoesNotDelayAnotherPlayer(t *testing.T) {
	manager := newManagerWithSessions("flooder", "listener")
	measureStartDelay(t, manager, "flooder", 2*api.MaxSessionCount)

	assert.Zero(t, measureStartDelay(t, manager, "listener", 1))
}

func measureOperationDelay(t *testing.T, messageType string) time.Duration {
	manager := newManagerWithSessions("flooder", "listener")
	return measureDelay(t, maxBurstOperationCount+operationsPerSecond, func(t *testing.T) {
		require.NoError(t, manager.delayOperation(t.Context(), "flooder", messageType))
	})
}

func TestSnapshotsAfterTheBurstAreDelayedBesideAnotherPlayer(t *testing.T) {
	assert.Equal(t, time.Second, measureOperationDelay(t, api.MessageTypeSnapshot))
}

func TestParameterChangesAreNotDelayedAsOperations(t *testing.T) {
	assert.Zero(t, measureOperationDelay(t, api.MessageTypeParam))
}
