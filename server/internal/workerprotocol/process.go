// Package workerprotocol defines how the server and plughop-worker talk. Both are built from the same
// source, so it has no version.
//
// The server starts a supervisor, which starts the process that loads plugins. They inherit Unix sockets:
//
//	supervisor  stream, JSON  StartReport and ExitReport; closing it ends every process
//	control     stream, gob   Command and Message, served by the plugins' main thread
//	audio       packets       render requests and audio blocks, exactly as on the network
//	events      packets       EventPacket, read by the audio thread
//
// The sockets are the server's only handle on a worker, so the worker may belong to another user.
package workerprotocol

import (
	"slices"

	"plughop/server/internal/display"
	"plughop/server/internal/plugin"
)

// The first argument of plughop-worker.
const (
	// ModeCheck exits with status 0 if the program can host plugins.
	ModeCheck = "check"
	// ModeSupervise runs the remaining arguments in a child process.
	ModeSupervise = "supervise"
	// ModeScan takes a format and a bundle path, and writes a ScanResult to the control socket.
	ModeScan = "scan"
	// ModeSession reads SessionOptions from standard input and serves one session.
	ModeSession = "session"
	// ModeListSoundOutputs writes the names of the playback devices to standard output, as a JSON array.
	ModeListSoundOutputs = "list-sound-outputs"
)

// The inherited descriptors. A scan has only the first two.
const (
	SupervisorDescriptor = 3 + iota
	ControlDescriptor
	AudioDescriptor
	EventsDescriptor
)

// SessionOptions comes from the launcher, so the server cannot change it for a worker of the helper.
type SessionOptions struct {
	// AllowedBundlePaths lists the bundles that the worker may load. Nil allows every bundle.
	AllowedBundlePaths []string
}

// IsBundleAllowed reports whether the worker may load bundlePath.
func (o SessionOptions) IsBundleAllowed(bundlePath string) bool {
	return o.AllowedBundlePaths == nil || slices.Contains(o.AllowedBundlePaths, bundlePath)
}

// StartReport is the supervisor's first message.
type StartReport struct {
	// ProcessID is that of the process that loads plugins.
	ProcessID int
	// Display is valid if DisplayError is empty.
	Display      display.Address
	DisplayError string
}

// ExitReport is the supervisor's last message. All other processes of the worker have ended.
type ExitReport struct {
	// Status is text such as "exit status 2" or "signal: killed".
	Status string
}

// ScanResult is the outcome of scanning one bundle. A bundle with several plugins can set both fields.
type ScanResult struct {
	Plugins []plugin.Descriptor
	// FailureReason is empty if every plugin is usable.
	FailureReason string
}
