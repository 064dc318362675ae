// Package plugin defines the interface that every plugin format implements. It is pure Go; the
// implementations in its subpackages use cgo and run only in plughop-worker.
package plugin

import "plughop/server/api"

// Descriptor is what a scan learns about one plugin.
type Descriptor struct {
	// ID is "<format>:<the plugin's id in that format>", independent of BundlePath.
	ID         string           `json:"id"`
	Name       string           `json:"name"`
	Vendor     string           `json:"vendor"`
	Kind       api.PluginKind   `json:"kind"`
	Format     api.PluginFormat `json:"format"`
	HasWindow  bool             `json:"hasWindow"`
	BundlePath string           `json:"bundlePath"`
}

// Config holds the settings that are fixed for the lifetime of a Plugin.
type Config struct {
	SampleRate    int
	MaxFrameCount int
}

// Loader scans and loads the plugins of one format. Main thread only.
type Loader interface {
	// ScanBundle returns the usable plugins in bundlePath. The error gives the reason for each plugin
	// that is not usable, so both results can be set.
	ScanBundle(bundlePath string) ([]Descriptor, error)
	// LoadPlugin returns an activated plugin.
	LoadPlugin(descriptor Descriptor, config Config) (Plugin, error)
}

// Plugin is one activated plugin instance.
type Plugin interface {
	Processor
	Controller
}

// Processor is the audio-thread half of a Plugin. Its methods neither allocate nor block.
//
// A plugin is "suspended" while the caller guarantees that the audio thread calls none of these
// methods. Only then may the main thread call SetParameter.
type Processor interface {
	// SetParameter applies value, within the parameter's range, from the next ProcessBlock on.
	SetParameter(index int, value float64)
	// ProcessBlock overwrites block.Output. A plugin's channel layout is mapped to stereo.
	ProcessBlock(block *Block)
}

// Controller is the main-thread half of a Plugin. A method may run during ProcessBlock unless it
// says that the plugin must be suspended.
type Controller interface {
	// ListParameters returns the parameters that a user can edit, with their current values.
	ListParameters() []api.Parameter
	// FormatValue returns the plugin's own text for value, or false if it has none.
	FormatValue(index int, value float64) (string, bool)
	// ParseValue returns the value that the plugin reads from text, or false if it reads none.
	ParseValue(index int, text string) (float64, bool)
	// ListPresetNames returns the preset names in a stable order.
	ListPresetNames() []string
	// LoadPreset requires a suspended plugin. ListParameters reflects the preset on return.
	LoadPreset(presetIndex int) error
	// SaveState returns nil if the parameter values are the plugin's whole state.
	SaveState() ([]byte, error)
	// LoadState requires a suspended plugin. ListParameters reflects the state on return.
	LoadState(state []byte) error
	// LatencyFrames returns the delay that the plugin reports.
	LatencyFrames() int
	// OpenWindow shows the plugin's window on the X display that DISPLAY names.
	OpenWindow() error
	// CloseWindow does nothing if no window is open.
	CloseWindow()
	// PollChanges serves the plugin's timers, callbacks and window, and returns what the plugin changed
	// by itself since the previous call. The caller invokes it about 60 times a second.
	PollChanges() Changes
	// Close requires a suspended plugin.
	Close()
}

// Changes holds what a plugin changed by itself. It never echoes SetParameter.
type Changes struct {
	Values []ValueChange
	// IsDescriptionStale reports a changed parameter list, preset list or latency.
	IsDescriptionStale bool
	// NeedsRestart asks the caller to suspend the plugin and call Restarter.Restart.
	NeedsRestart bool
}

// ValueChange is the new value of the parameter at Index.
type ValueChange struct {
	Index int
	Value float64
}

// Restarter is implemented by each Plugin that can set Changes.NeedsRestart.
type Restarter interface {
	// Restart deactivates and reactivates a suspended plugin. Its description is stale afterwards.
	Restart() error
}
