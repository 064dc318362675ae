package endpoint

import (
	"io"
	"log/slog"
	"net"
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/interfaces"
)

// Linux treats all of 127.0.0.0/8 as local, so a second loopback address stands in for a cable.
var (
	loopback = newInterface(api.InterfaceKindLoopback, "127.0.0.1/32")
	cable    = newInterface(api.InterfaceKindCable, "127.0.0.2/32")
)

func newInterface(kind api.InterfaceKind, prefix string) interfaces.Interface {
	return interfaces.Interface{Kind: kind, HasCarrier: true, Prefixes: []netip.Prefix{netip.MustParsePrefix(prefix)}}
}

func startListeners(t *testing.T, list ...interfaces.Interface) *listenerSet {
	server := &http.Server{Handler: http.NotFoundHandler()}
	t.Cleanup(func() { server.Close() })
	listeners := newListenerSet(server, newSourceTable(), slog.New(slog.DiscardHandler))
	require.NoError(t, listeners.start(list, 0))
	return listeners
}

func dialInterface(t *testing.T, listeners *listenerSet, target interfaces.Interface) (net.Conn, error) {
	connection, err := net.Dial("tcp", netip.AddrPortFrom(target.Prefixes[0].Addr(), listeners.port).String())
	if err == nil {
		t.Cleanup(func() { connection.Close() })
	}
	return connection, err
}

func TestNewInterfaceIsListenedOnAndReported(t *testing.T) {
	listeners := startListeners(t, loopback)

	listeners.updateListeners(interfaces.List{loopback, cable})

	_, err := dialInterface(t, listeners, cable)
	assert.NoError(t, err)
	assert.Contains(t, listeners.addresses.Get(), api.DeviceAddress{Address: "127.0.0.2", Port: int(listeners.port), InterfaceKind: cable.Kind})
}

func TestRemovedInterfaceIsNoLongerListenedOn(t *testing.T) {
	listeners := startListeners(t, loopback, cable)

	listeners.updateListeners(interfaces.List{loopback})

	_, err := dialInterface(t, listeners, cable)
	assert.Error(t, err)
	assert.Len(t, listeners.addresses.Get(), 1)
}

func TestConnectionPastLimitGetsErrorThatNamesIt(t *testing.T) {
	listeners := startListeners(t, loopback)
	var last net.Conn
	for range maxConnectionCountPerSource + 1 {
		var err error
		last, err = dialInterface(t, listeners, loopback)
		require.NoError(t, err)
	}

	response, err := io.ReadAll(last)

	require.NoError(t, err)
	assert.Contains(t, string(response), "limit of 256 connections")
}

func TestClosedConnectionsDoNotCountTowardLimit(t *testing.T) {
	listeners := startListeners(t, loopback)

	for range maxConnectionCountPerSource + 1 {
		connection, err := dialInterface(t, listeners, loopback)
		require.NoError(t, err)
		_, err = io.WriteString(connection, "GET / HTTP/1.0\r\n\r\n")
		require.NoError(t, err)

		response, err := io.ReadAll(connection)
		require.NoError(t, err)
		require.Contains(t, string(response), "404 Not Found")
	}
}
