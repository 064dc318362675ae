package workerprotocol

import (
	"encoding/json"
	"time"

	"plughop/server/api"
	"plughop/server/internal/plugin"
)

// TypeDescribe is the only Command type that is not a control message type. It and api.MessageTypeOpen are
// answered with an api.ChainUpdate.
const TypeDescribe = "describe"

// MainInstanceID is the id of a session's main plugin.
const MainInstanceID api.InstanceID = 0

// HeartbeatInterval is the time between two heartbeats of a worker.
const HeartbeatInterval = 500 * time.Millisecond

// States holds plugin states beside a JSON body, which spares them base64.
type States map[api.InstanceID][]byte

// Command is a request to the main thread. Each gets one reply, in order. A Command or Message has the
// body that openapi.yaml defines for its type.
type Command struct {
	Type string
	// Sequence numbers the player's messages. It orders a Command against each EventPacket.
	Sequence uint64
	Body     json.RawMessage
	// Plugins describes the plugins that Body may load.
	Plugins map[api.PluginID]plugin.Descriptor
	// States holds the states of the sounds in Body.
	States States
	// SoundOutputName is the playback device of the route `there`, or empty for the default.
	SoundOutputName string
}

// Message is a reply, a notification for the player, or a heartbeat.
type Message struct {
	Type    string
	IsReply bool
	Body    json.RawMessage
	States  States
	// Error replaces Body in the reply to a failed Command.
	Error *api.ErrorBody
	// ParameterCounts has an entry for each instance in the chain.
	ParameterCounts map[api.InstanceID]int

	IsHeartbeat bool
	// RenderDuration is how long the audio thread has been in its current real-time render.
	RenderDuration time.Duration
	// OperationDuration is the same for the main thread's current operation or an offline render.
	OperationDuration time.Duration
}
