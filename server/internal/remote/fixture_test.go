package remote_test

import (
	"bytes"
	"context"
	"log/slog"
	"net/netip"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/database/databasetest"
	"plughop/server/internal/datadirectory"
	"plughop/server/internal/interfaces"
	"plughop/server/internal/observable"
	"plughop/server/internal/remote"
	"plughop/server/internal/servertest"
)

// closedPort has no listener, so the desktop's own Peer stays lost in these tests.
const closedPort = 1

func TestMain(m *testing.M) {
	databasetest.RunTests(m)
}

// desktop is the player's stored identity, interfaces and settings.
type desktop struct {
	t           *testing.T
	pool        *pgxpool.Pool
	identity    datadirectory.Identity
	interfaces  interfaces.List
	prefersWifi *atomic.Bool
}

// newDesktop returns a desktop whose only link holds the one address 127.0.0.1.
func newDesktop(t *testing.T) desktop {
	t.Parallel()
	identity := datadirectory.Identity{DeviceID: uuid.NewString(), SealingKey: bytes.Repeat([]byte{1}, 32)}
	return desktop{
		t:           t,
		pool:        databasetest.OpenPool(t, databasetest.GetSharedURL()),
		identity:    identity,
		interfaces:  interfaces.List{newInterface(api.InterfaceKindLoopback, "127.0.0.1/32")},
		prefersWifi: new(atomic.Bool),
	}
}

func newInterface(kind api.InterfaceKind, prefix string) interfaces.Interface {
	return interfaces.Interface{Kind: kind, Prefixes: []netip.Prefix{netip.MustParsePrefix(prefix)}}
}

// startDirectory returns an acquired Directory.
func (d desktop) startDirectory() *remote.Directory {
	store, err := remote.LoadStore(d.t.Context(), d.pool, d.identity)
	require.NoError(d.t, err)
	watcher := &observable.Value[interfaces.List]{}
	watcher.Set(d.interfaces)
	device := servertest.Device{Identity: api.DeviceIdentity{ID: d.identity.DeviceID, Name: "Laptop", Kind: api.DeviceKindDesktop}}

	directory := remote.NewDirectory(remote.Config{
		Store:          store,
		Interfaces:     watcher,
		Browse:         func(context.Context, func(netip.AddrPort)) {},
		DescribeDevice: func(netip.Addr) api.DeviceInfo { return device.Describe() },
		GetOwnPort:     func() int { return closedPort },
		PrefersWifi:    d.prefersWifi.Load,
		Logger:         slog.New(slog.DiscardHandler),
	})
	d.t.Cleanup(directory.Close)
	directory.Acquire()
	return directory
}

func getLoopbackAddress(port int) netip.AddrPort {
	return netip.AddrPortFrom(netip.MustParseAddr("127.0.0.1"), uint16(port))
}

func addHost(t *testing.T, directory *remote.Directory, host *servertest.Server) *remote.Peer {
	peer, err := directory.AddAddress(t.Context(), getLoopbackAddress(host.Port))
	require.NoError(t, err)
	return peer
}

func pairWithHost(t *testing.T, directory *remote.Directory, host *servertest.Server) *remote.Peer {
	peer := addHost(t, directory, host)
	pairing, err := peer.StartPairing(t.Context())
	require.NoError(t, err)
	require.NoError(t, pairing.SubmitCode(t.Context(), host.WaitForLog("pairing code").Code))
	return peer
}

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, servertest.Timeout, 10*time.Millisecond)
}

// waitForConnection returns the first connection that peer makes by itself, other than previous.
func waitForConnection(t *testing.T, peer *remote.Peer, previous *remote.Connection) (connection *remote.Connection) {
	t.Helper()
	waitUntil(t, func() bool {
		connection, _ = peer.WatchConnection()
		return connection != nil && connection != previous
	})
	return connection
}
