package databasetest

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// Proxy forwards loopback connections to the shared database, and simulates outages.
type Proxy struct {
	// URL reaches the shared database through the proxy.
	URL string

	upstreamNetwork, upstreamAddress string

	// mutex guards the fields below.
	mutex       sync.Mutex
	outage      Outage
	connections []net.Conn
}

// Outage is how a Proxy treats new connections.
type Outage string

// The kinds of outage.
const (
	NoOutage Outage = ""
	Refusing Outage = "refusing"
	Hanging  Outage = "hanging"
)

// StartProxy returns a Proxy with no outage, and stops it after the test.
func StartProxy(t *testing.T) *Proxy {
	t.Helper()
	config, err := pgconn.ParseConfig(GetSharedURL())
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	address := url.URL{Scheme: "postgres", User: url.UserPassword(config.User, config.Password), Host: listener.Addr().String(), Path: config.Database}
	proxy := &Proxy{URL: address.String()}
	proxy.upstreamNetwork, proxy.upstreamAddress = pgconn.NetworkAddress(config.Host, config.Port)
	// The test's context ends before its cleanups run, so no pool waits for a hanging connection.
	context.AfterFunc(t.Context(), func() {
		listener.Close()
		proxy.SetOutage(Refusing)
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.acceptClient(client)
		}
	}()
	return proxy
}

// SetOutage also closes every open connection.
func (p *Proxy) SetOutage(outage Outage) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, connection := range p.connections {
		connection.Close()
	}
	p.outage, p.connections = outage, nil
}

func (p *Proxy) acceptClient(client net.Conn) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connections = append(p.connections, client)
	switch p.outage {
	case NoOutage:
		go p.forwardClient(client)
	case Refusing:
		client.Close()
	}
}

// forwardClient ignores I/O errors, because each one ends the connection.
func (p *Proxy) forwardClient(client net.Conn) {
	defer client.Close()
	upstream, err := net.Dial(p.upstreamNetwork, p.upstreamAddress)
	if err != nil {
		return
	}
	go func() {
		defer upstream.Close()
		_, _ = io.Copy(upstream, client)
	}()
	_, _ = io.Copy(client, upstream)
}
