// Package endpoint serves the peer API of api/openapi.yaml on the selected network interfaces.
package endpoint

import (
	"context"
	"errors"
	"log/slog"
	"maps"
	"net/http"
	"net/netip"
	"slices"
	"sync"
	"time"

	"github.com/coder/websocket"

	"plughop/server/api"
	"plughop/server/internal/catalog"
	"plughop/server/internal/control"
	"plughop/server/internal/devices"
	"plughop/server/internal/httpjson"
	"plughop/server/internal/interfaces"
	"plughop/server/internal/pairing"
	"plughop/server/internal/schema"
	"plughop/server/internal/session"
)

const (
	requestReadTimeout   = 5 * time.Second
	responseWriteTimeout = 30 * time.Second
	// keepAliveTimeout keeps the connection of an unpaired player that pings every 2 s.
	keepAliveTimeout = 30 * time.Second
	maxHeaderBytes   = 8 << 10
)

var errTooManyControlSockets = api.Errorf(api.ErrorCodeLimitExceeded, "a player has at most %d control sockets", api.MaxControlSocketCount)

// Config holds the dependencies of an Endpoint.
type Config struct {
	// WatchIdentity returns the identity and a channel that closes when its name may have changed.
	WatchIdentity func() (api.DeviceIdentity, <-chan struct{})
	// Port is 0 to pick a free one.
	Port       int
	Interfaces interfaces.Watcher
	Catalog    *catalog.Catalog
	Pairing    *pairing.Host
	Devices    *devices.Store
	Sessions   *session.Manager
	// ReportPlayerAddress receives the address at which a connected player's own endpoint should be. It must not block.
	ReportPlayerAddress func(netip.AddrPort)
	Logger              *slog.Logger
}

// Endpoint is what players connect to. It is safe for concurrent use.
type Endpoint struct {
	config        Config
	decoder       *control.Decoder
	sources       *sourceTable
	unpairedLists listThrottle
	server        *http.Server
	listeners     *listenerSet

	// mutex guards the fields below it.
	mutex         sync.Mutex
	limitsByKeyID map[api.UUID]playerLimits
	// players is nil after Close.
	players map[*playerConnection]struct{}
}

// Listen starts to serve. The caller must call Run, and Close after it.
func Listen(config Config) (*Endpoint, error) {
	document := schema.MustLoadDocument(api.Document)
	endpoint := &Endpoint{
		config:        config,
		decoder:       control.NewPlayerMessageDecoder(document),
		sources:       newSourceTable(),
		unpairedLists: newListThrottle(unpairedPluginsPerSecond),
		limitsByKeyID: map[api.UUID]playerLimits{},
		players:       map[*playerConnection]struct{}{},
	}
	handler := api.HandlerWithOptions(routes{endpoint}, api.StdHTTPServerOptions{ErrorHandlerFunc: httpjson.RejectParameter})
	endpoint.server = &http.Server{
		Handler:        endpoint.sources.throttleRequests(guardRequests(config.Interfaces, httpjson.ValidateRequests(document, handler))),
		ReadTimeout:    requestReadTimeout,
		WriteTimeout:   responseWriteTimeout,
		IdleTimeout:    keepAliveTimeout,
		MaxHeaderBytes: maxHeaderBytes,
		ErrorLog:       slog.NewLogLogger(config.Logger.Handler(), slog.LevelWarn),
	}
	endpoint.listeners = newListenerSet(endpoint.server, endpoint.sources, config.Logger)
	list, _ := config.Interfaces.Watch()
	return endpoint, endpoint.listeners.start(list, config.Port)
}

// Port returns the TCP port that every address shares.
func (e *Endpoint) Port() int {
	return int(e.listeners.port)
}

// ListAddresses returns the addresses at which another device can reach the endpoint.
func (e *Endpoint) ListAddresses() []api.DeviceAddress {
	return removeLoopback(e.listeners.addresses.Get())
}

// Run follows the interfaces' addresses until ctx ends, and then stops accepting connections. The
// encrypted sockets stay open, so that sessions can still tell their players about the shutdown.
func (e *Endpoint) Run(ctx context.Context) {
	e.listeners.followInterfaces(ctx, e.config.Interfaces)
	e.server.Close()
}

// Close sends each player's queued messages and closes its control socket.
func (e *Endpoint) Close() {
	e.mutex.Lock()
	players := slices.Collect(maps.Keys(e.players))
	e.players = nil
	e.mutex.Unlock()
	closePlayers(players, websocket.StatusGoingAway, "the host is shutting down")
}

// IsConnected reports whether keyID has a control socket.
func (e *Endpoint) IsConnected(keyID string) bool {
	return len(e.findPlayers(keyID)) > 0
}

// DisconnectUnpaired closes the sessions and sockets of a key that was just deleted.
func (e *Endpoint) DisconnectUnpaired(keyID string) {
	e.config.Sessions.CloseUnpairedSessions(keyID)
	closePlayers(e.findPlayers(keyID), websocket.StatusPolicyViolation, "the device was unpaired")
}

func (e *Endpoint) findPlayers(keyID string) []*playerConnection {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	return e.findPlayersLocked(keyID)
}

func (e *Endpoint) findPlayersLocked(keyID string) []*playerConnection {
	var found []*playerConnection
	for player := range e.players {
		if player.pairing.Key.ID == keyID {
			found = append(found, player)
		}
	}
	return found
}

func (e *Endpoint) getPlayerLimits(keyID string) playerLimits {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	limits, exists := e.limitsByKeyID[keyID]
	if !exists {
		limits = playerLimits{messages: control.NewThrottle(), lists: newListThrottle(peerPluginsPerSecond)}
		e.limitsByKeyID[keyID] = limits
	}
	return limits
}

// addPlayer repeats the checks whose result can have changed during the handshake.
func (e *Endpoint) addPlayer(player *playerConnection) error {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	if e.players == nil || !player.isPaired() {
		return errors.New("the host is shutting down, or the device was unpaired")
	}
	if len(e.findPlayersLocked(player.pairing.Key.ID)) >= api.MaxControlSocketCount {
		return errTooManyControlSockets
	}
	e.players[player] = struct{}{}
	return nil
}

func (e *Endpoint) removePlayer(player *playerConnection) {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	delete(e.players, player)
}

func closePlayers(players []*playerConnection, status websocket.StatusCode, reason string) {
	var closing sync.WaitGroup
	for _, player := range players {
		closing.Go(func() { player.connection.Close(status, reason) })
	}
	closing.Wait()
}
