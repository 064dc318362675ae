// Package passthrough is the main plugin of a session on a DAW's shared channel. The channel's audio arrives
// as its input, so that effects, modulation and volume work as after any instrument.
package passthrough

import (
	"errors"

	"plughop/server/api"
	"plughop/server/internal/plugin"
)

// Loader implements plugin.Loader.
type Loader struct{}

// ScanBundle fails, because the format has no bundles.
func (Loader) ScanBundle(string) ([]plugin.Descriptor, error) {
	return nil, errors.ErrUnsupported
}

// LoadPlugin returns a plugin with no parameters, presets, state or window.
func (Loader) LoadPlugin(plugin.Descriptor, plugin.Config) (plugin.Plugin, error) {
	return instance{}, nil
}

type instance struct{}

func (instance) ProcessBlock(block *plugin.Block) {
	block.Output.CopyFrom(block.Input)
}

func (instance) SetParameter(int, float64)               {}
func (instance) ListParameters() []api.Parameter         { return []api.Parameter{} }
func (instance) FormatValue(int, float64) (string, bool) { return "", false }
func (instance) ParseValue(int, string) (float64, bool)  { return 0, false }
func (instance) ListPresetNames() []string               { return []string{} }
func (instance) LoadPreset(int) error                    { return errors.ErrUnsupported }
func (instance) SaveState() ([]byte, error)              { return nil, nil }
func (instance) LoadState([]byte) error                  { return errors.ErrUnsupported }
func (instance) LatencyFrames() int                      { return 0 }
func (instance) OpenWindow() error                       { return errors.ErrUnsupported }
func (instance) CloseWindow()                            {}
func (instance) PollChanges() plugin.Changes             { return plugin.Changes{} }
func (instance) Close()                                  {}
