package endpoint

import (
	"encoding/json"
	"fmt"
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
)

// connectionCounter counts the open TCP connections of all listeners. It is safe for concurrent use.
type connectionCounter struct {
	mutex      sync.Mutex
	totalCount int
	sources    map[netip.Addr]*sourceState
}

// sourceState exists while its address has a connection.
type sourceState struct {
	connectionCount int
	requestLimiter  *rate.Limiter
}

func newConnectionCounter() *connectionCounter {
	return &connectionCounter{sources: map[netip.Addr]*sourceState{}}
}

func (c *connectionCounter) addConnection(source netip.Addr) *api.ErrorBody {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	state := c.sources[source]
	if state == nil {
		state = &sourceState{requestLimiter: rate.NewLimiter(requestsPerSecondPerSource, maxConnectionCountPerSource)}
	}
	if state.connectionCount == maxConnectionCountPerSource {
		return api.Errorf(api.ErrorCodeLimitExceeded, "%s is at its limit of %d connections", source, maxConnectionCountPerSource)
	}
	if c.totalCount == maxConnectionCount {
		return api.Errorf(api.ErrorCodeLimitExceeded, "the host is at its limit of %d connections", maxConnectionCount)
	}
	c.totalCount++
	state.connectionCount++
	c.sources[source] = state
	return nil
}

func (c *connectionCounter) removeConnection(source netip.Addr) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.totalCount--
	state := c.sources[source]
	if state.connectionCount--; state.connectionCount == 0 {
		delete(c.sources, source)
	}
}

// throttleRequests delays the requests of a source that floods, so that they take no CPU from sessions.
func (c *connectionCounter) throttleRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		c.mutex.Lock()
		state := c.sources[getSourceAddress(request)]
		c.mutex.Unlock()
		// The state is gone if the connection has closed. The connection limit bounds the delay.
		if state != nil {
			time.Sleep(state.requestLimiter.Reserve().Delay())
		}
		next.ServeHTTP(writer, request)
	})
}

// limitedListener refuses a connection past the limits before it costs a goroutine.
type limitedListener struct {
	*net.TCPListener
	counter *connectionCounter
}

func (l limitedListener) Accept() (net.Conn, error) {
	for {
		connection, err := l.AcceptTCP()
		if err != nil {
			return nil, err
		}
		source := parseAddress(connection.RemoteAddr().String())
		refusal := l.counter.addConnection(source)
		if refusal == nil {
			release := sync.OnceFunc(func() { l.counter.removeConnection(source) })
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
