package api

// Identifiers of the protocol that docs/protocol.md defines.
const (
	ProtocolVersion = 1
	DefaultPort     = 24816
	ServiceType     = "_plughop._tcp"
)

// Limits of docs/protocol.md. A request past one fails with ErrorCodeLimitExceeded.
const (
	MaxKnobCount        = 8
	MaxSnapshotCount    = 8
	MaxEffectCount      = 4
	MaxSessionCount     = 64
	MaxPluginCount      = 20_000
	MaxParameterCount   = 20_000
	MaxStateBytes       = 64 << 20
	MaxFrameCount       = 8192
	MaxEventCount       = 4096
	MaxRequestBodyBytes = 4 << 10
	// MaxControlSocketCount is per pairing key. It leaves room for the sockets of lost links, which close after 8 s.
	MaxControlSocketCount = 32
)
