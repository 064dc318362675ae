package endpoint

import (
	"encoding/json"
	"fmt"
	"maps"
	"net"
	"net/http"
	"net/netip"
	"sync"
	"time"

	"golang.org/x/time/rate"

	"plughop/server/api"
)

const (
	// maxConnectionCountPerSource lets one player move every session to new sockets at once.
	maxConnectionCountPerSource = 4 * api.MaxSessionCount
	maxConnectionCount          = 4 * maxConnectionCountPerSource
	// requestsPerSecondPerSource is far above a recovering player's probes, and costs a few percent of a core.
	requestsPerSecondPerSource = 200
	// maxBurstRequestCount opens the audio socket of every session without a delay.
	maxBurstRequestCount = api.MaxSessionCount
)

// sourceTable holds the limits of each source address, across all listeners. It is safe for concurrent use.
type sourceTable struct {
	mutex           sync.Mutex
	connectionCount int
	states          map[netip.Addr]*sourceState
}

type sourceState struct {
	connectionCount int
	requests        *rate.Limiter
	lists           listThrottle
}

// isIdle reports that a new state would be equal. Until then the state is kept, or reconnecting would reset the rates.
func (s *sourceState) isIdle() bool {
	isFull := func(limiter *rate.Limiter) bool { return limiter.Tokens() >= float64(limiter.Burst()) }
	return s.connectionCount == 0 && isFull(s.requests) && isFull(s.lists.limiter)
}

func newSourceTable() *sourceTable {
	return &sourceTable{states: map[netip.Addr]*sourceState{}}
}

func (t *sourceTable) getStateLocked(source netip.Addr) *sourceState {
	if t.states[source] == nil {
		maps.DeleteFunc(t.states, func(_ netip.Addr, state *sourceState) bool { return state.isIdle() })
		t.states[source] = &sourceState{
			requests: rate.NewLimiter(requestsPerSecondPerSource, maxBurstRequestCount),
			lists:    newListThrottle(peerPluginsPerSecond),
		}
	}
	return t.states[source]
}

func (t *sourceTable) getState(request *http.Request) *sourceState {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	return t.getStateLocked(getSourceAddress(request))
}

func (t *sourceTable) addConnection(source netip.Addr) *api.ErrorBody {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if t.connectionCount == maxConnectionCount {
		return api.Errorf(api.ErrorCodeLimitExceeded, "the host is at its limit of %d connections", maxConnectionCount)
	}
	state := t.getStateLocked(source)
	if state.connectionCount == maxConnectionCountPerSource {
		return api.Errorf(api.ErrorCodeLimitExceeded, "%s is at its limit of %d connections", source, maxConnectionCountPerSource)
	}
	t.connectionCount++
	state.connectionCount++
	return nil
}

func (t *sourceTable) removeConnection(source netip.Addr) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.connectionCount--
	t.states[source].connectionCount--
}

// throttleRequests delays the requests of a source that floods, so that they take no CPU from sessions.
func (t *sourceTable) throttleRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		// The connection limit bounds the delay.
		time.Sleep(t.getState(request).requests.Reserve().Delay())
		next.ServeHTTP(writer, request)
	})
}

// limitedListener refuses a connection past the limits before it costs a goroutine.
type limitedListener struct {
	*net.TCPListener
	sources *sourceTable
}

func (l limitedListener) Accept() (net.Conn, error) {
	for {
		connection, err := l.AcceptTCP()
		if err != nil {
			return nil, err
		}
		source := parseAddress(connection.RemoteAddr().String())
		refusal := l.sources.addConnection(source)
		if refusal == nil {
			release := sync.OnceFunc(func() { l.sources.removeConnection(source) })
			return &countedConnection{TCPConn: connection, release: release}, nil
		}
		// The response fits in the new connection's empty send buffer, so this does not block.
		body, _ := json.Marshal(refusal)
		fmt.Fprintf(connection, "HTTP/1.1 503 Service Unavailable\r\nConnection: close\r\n"+
			"Content-Type: application/json\r\nContent-Length: %d\r\n\r\n%s", len(body), body)
		connection.Close()
	}
}

type countedConnection struct {
	*net.TCPConn
	release func()
}

func (c *countedConnection) Close() error {
	c.release()
	return c.TCPConn.Close()
}
