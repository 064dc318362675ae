package endpoint

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
)

// measureRequests returns the time that requestCount requests take, each on a new connection.
func measureRequests(t *testing.T, sources *sourceTable, remoteAddress string, requestCount int) time.Duration {
	handler, startTime := sources.throttleRequests(http.NotFoundHandler()), time.Now()
	for range requestCount {
		require.Nil(t, sources.addConnection(parseAddress(remoteAddress)))
		handler.ServeHTTP(httptest.NewRecorder(), &http.Request{RemoteAddr: remoteAddress})
		sources.removeConnection(parseAddress(remoteAddress))
	}
	return time.Since(startTime)
}

func TestFloodIsDelayedAlthoughItReconnects(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		delay := measureRequests(t, newSourceTable(), "127.0.0.1:1", maxBurstRequestCount+requestsPerSecondPerSource)

		assert.InDelta(t, 1, delay.Seconds(), 0.01)
	})
}

func TestFloodDelaysOnlyItsOwnSource(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		sources := newSourceTable()
		measureRequests(t, sources, "127.0.0.1:1", 2*maxBurstRequestCount)

		assert.Zero(t, measureRequests(t, sources, "127.0.0.2:1", maxBurstRequestCount))
		assert.Positive(t, measureRequests(t, sources, "127.0.0.1:1", 1))
	})
}

func TestIdleSourceIsForgotten(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		sources := newSourceTable()
		measureRequests(t, sources, "127.0.0.1:1", maxBurstRequestCount)
		time.Sleep(time.Second)

		measureRequests(t, sources, "127.0.0.2:1", 1)

		assert.NotContains(t, sources.states, parseAddress("127.0.0.1:1"))
	})
}

func TestSourceWithAConnectionIsNotForgotten(t *testing.T) {
	sources := newSourceTable()
	require.Nil(t, sources.addConnection(parseAddress("127.0.0.1:1")))

	measureRequests(t, sources, "127.0.0.2:1", 1)

	assert.Contains(t, sources.states, parseAddress("127.0.0.1:1"))
}

func TestSourceThatJustListedPluginsIsNotForgotten(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		sources := newSourceTable()
		state := sources.getState(&http.Request{RemoteAddr: "127.0.0.1:1"})
		require.NoError(t, state.lists.delayList(t.Context(), api.PluginList{Plugins: make([]api.PluginEntry, 1)}))

		measureRequests(t, sources, "127.0.0.2:1", 1)

		assert.Contains(t, sources.states, parseAddress("127.0.0.1:1"))
	})
}

func TestPluginListsAreDelayedByTheirLength(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		throttle, startTime := newListThrottle(peerPluginsPerSecond), time.Now()

		for _, pluginCount := range []int{api.MaxPluginCount, peerPluginsPerSecond} {
			require.NoError(t, throttle.delayList(t.Context(), api.PluginList{Plugins: make([]api.PluginEntry, pluginCount)}))
		}

		assert.Equal(t, time.Second, time.Since(startTime))
	})
}
