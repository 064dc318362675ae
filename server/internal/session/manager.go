package session

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"plughop/server/api"
)

// Config holds the dependencies of a Manager.
type Config struct {
	Catalog Catalog
	States  StateStore
	Logger  *slog.Logger
}

// Info describes a session to the host's owner.
type Info struct {
	ID         api.UUID
	Player     Player
	PluginID   api.PluginID
	PluginName string
	StartedAt  time.Time
	// IsAttached is false while the session waits for its player to reconnect.
	IsAttached bool
	// WorkerProcessID is 0 until the worker runs.
	WorkerProcessID int
}

// Manager owns every session of a host. It is safe for concurrent use.
type Manager struct{ config Config }

// NewManager returns a Manager with no sessions.
func NewManager(config Config) *Manager { return &Manager{config: config} }

// HandleRequest dispatches request and sends each reply or error through connection.
func (m *Manager) HandleRequest(connection Connection, request Request) {}

// DetachConnection starts the detach timeout of each session of a closed connection.
func (m *Manager) DetachConnection(connection Connection) {}

// FindConnection returns the control connection to which a session of keyID is attached.
func (m *Manager) FindConnection(keyID, sessionID api.UUID) (Connection, error) {
	return nil, errors.ErrUnsupported
}

// ServeAudio relays a session's audio until the socket fails or is replaced, or the session ends.
func (m *Manager) ServeAudio(connection Connection, sessionID api.UUID, socket AudioSocket) error {
	return errors.ErrUnsupported
}

// ListSessions returns the sessions, oldest first.
func (m *Manager) ListSessions() []Info { return nil }

// StopSession closes a session with the reason stopped_by_owner.
func (m *Manager) StopSession(sessionID api.UUID) error { return errors.ErrUnsupported }

// CloseUnpairedSessions closes each session of keyID with the reason unpaired.
func (m *Manager) CloseUnpairedSessions(keyID api.UUID) {}

// Shutdown closes every session with the reason shutdown and waits for the workers to exit.
func (m *Manager) Shutdown(ctx context.Context) error { return nil }
