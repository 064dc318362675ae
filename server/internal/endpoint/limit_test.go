package endpoint

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestFloodDelaysOnlyItsOwnSource(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		counter := newConnectionCounter()
		handler := counter.throttleRequests(http.NotFoundHandler())
		measureRequests := func(remoteAddress string, requestCount int) time.Duration {
			require.Nil(t, counter.addConnection(parseAddress(remoteAddress)))
			startedAt := time.Now()
			for range requestCount {
				handler.ServeHTTP(httptest.NewRecorder(), &http.Request{RemoteAddr: remoteAddress})
			}
			return time.Since(startedAt)
		}

		assert.InDelta(t, 1, measureRequests("127.0.0.1:1", maxConnectionCountPerSource+requestsPerSecondPerSource).Seconds(), 0.01)
		assert.Zero(t, measureRequests("127.0.0.2:1", maxConnectionCountPerSource))
	})
}
