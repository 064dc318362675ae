package endpoint

import (
	"encoding/json"
	"fmt"
	"net"
	"net/netip"
	"sync"

	"plughop/server/api"
)

const (
	// maxConnectionCountPerSource lets one player move every session to new sockets at once.
	maxConnectionCountPerSource = 4 * api.MaxSessionCount
	maxConnectionCount          = 4 * maxConnectionCountPerSource
)

// connectionCounter counts the open TCP connections of all listeners. It is safe for concurrent use.
type connectionCounter struct {
	mutex          sync.Mutex
	totalCount     int
	countsBySource map[netip.Addr]int
}

func (c *connectionCounter) addConnection(source netip.Addr) *api.ErrorBody {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.countsBySource[source] == maxConnectionCountPerSource {
		return api.Errorf(api.ErrorCodeLimitExceeded, "%s is at its limit of %d connections", source, maxConnectionCountPerSource)
	}
	if c.totalCount == maxConnectionCount {
		return api.Errorf(api.ErrorCodeLimitExceeded, "the host is at its limit of %d connections", maxConnectionCount)
	}
	c.totalCount++
	c.countsBySource[source]++
	return nil
}

func (c *connectionCounter) removeConnection(source netip.Addr) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.totalCount--
	if c.countsBySource[source]--; c.countsBySource[source] == 0 {
		delete(c.countsBySource, source)
	}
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
