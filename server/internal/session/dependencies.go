// Package session is the host side of a session: it maps a player's control and audio messages to one
// worker process. It is pure Go and runs no plugin code.
package session

import (
	"context"
	"errors"

	"plughop/server/api"
	"plughop/server/internal/control"
	"plughop/server/internal/plugin"
	"plughop/server/internal/worker"
)

// Player identifies a paired player. A session belongs to the KeyID that opened it.
type Player struct {
	KeyID    api.UUID
	DeviceID api.UUID
	Name     string
}

// Connection is one authenticated control socket. Values are compared with ==.
type Connection interface {
	Player() Player
	// Send queues message and never blocks. It is safe for concurrent use, does nothing once the socket
	// is closed, and does not call the Manager.
	Send(message control.Message)
}

// AudioSocket is one authenticated audio socket, after its empty first message. One goroutine reads
// while another writes.
type AudioSocket interface {
	// ReadMessage returns a whole message, which is valid until the next call.
	ReadMessage() ([]byte, error)
	// WriteMessage does not retain message.
	WriteMessage(message []byte) error
	// Close interrupts both methods and does not wait for the peer.
	Close() error
}

// InstalledPlugin is a plugin and the means to open it.
type InstalledPlugin struct {
	Descriptor plugin.Descriptor
	// Launcher starts a worker that can read the plugin's bundle.
	Launcher    worker.Launcher
	NeedsHelper bool
	// HelperBundlePath is where the helper found the plugin, or empty if it did not.
	HelperBundlePath string
	// SharedChannel is set for the format shared.
	SharedChannel SharedChannel
}

// Catalog resolves plugin ids.
type Catalog interface {
	// FindPlugin fails with an *api.ErrorBody: plugin_not_found, helper_required or hosting_unavailable.
	FindPlugin(ctx context.Context, pluginID api.PluginID) (InstalledPlugin, error)
}

// StateSlot is the owner of a set of state references.
type StateSlot struct {
	Player Player
	// PluginID is the session's main plugin.
	PluginID api.PluginID
	// Name is api.SnapshotRequest.Slot.
	Name string
	// RetainedHashes join the saved states, as far as the player's device already refers to them.
	RetainedHashes []api.Hex32
}

// ErrStateNotFound is returned by StateStore.LoadState for an unknown hash.
var ErrStateNotFound = errors.New("plugin state not found")

// StateStore keeps plugin states by content hash. The player receives a failed save as
// storage_unavailable, unless it is an *api.ErrorBody, and a failed load as a RestoreProblem.
type StateStore interface {
	// SaveStates replaces the references of slot with states, and returns their hashes in the same
	// order. With no states it only drops the references.
	SaveStates(ctx context.Context, slot StateSlot, states [][]byte) ([]api.Hex32, error)
	// LoadState finds only the states that player refers to.
	LoadState(ctx context.Context, player Player, hash api.Hex32) ([]byte, error)
}
