//go:build linux && cgo

package clap

/*
#include "calls.h"
#include "host.h"
*/
import "C"

import (
	"errors"
	"fmt"
	"sync/atomic"
	"unsafe"

	"plughop/server/internal/plugin"
	"plughop/server/internal/plugin/native"
	"plughop/server/internal/plugin/paramtext"
	"plughop/server/internal/plugin/runloop"
)

// instance implements plugin.Plugin.
type instance struct {
	class  class
	config plugin.Config
	// lifecycle destroys the plugin, and activation deactivates it.
	lifecycle  native.Arena
	activation native.Arena

	// Constant after load. An extension is nil if the plugin lacks it.
	plugin     *C.ClapPlugin
	audioPorts *C.ClapPluginAudioPorts
	params     *C.ClapPluginParams
	state      *C.ClapPluginState
	gui        *C.ClapPluginGui
	plugin.PresetList

	// Replaced only while the plugin is suspended.
	*paramtext.List
	audioState
	bindings  []binding
	indexByID map[C.uint32_t]int

	// Main thread only.
	latencyFrames int
	window        window
	timers        runloop.Loop[C.uint32_t]
	descriptors   runloop.Loop[C.int]
	lastTimerID   C.uint32_t

	// The plugin's requests, from any thread.
	isRestartRequested  atomic.Bool
	isCallbackRequested atomic.Bool
	rescanFlags         atomic.Uint32
}

func (p *instance) load() error {
	if err := p.instantiate(); err != nil {
		return err
	}
	p.PresetList = p.discoverPresets()
	return p.activate()
}

func (p *instance) instantiate() error {
	C.host_mark_main_thread()
	host := native.New(&p.lifecycle, C.host_template)
	host.host_data = p.lifecycle.NewHandle(p)
	if p.plugin = C.factory_create_plugin(p.class.factory, p.class.factory, host, p.class.descriptor.id); p.plugin == nil {
		return errors.New("the plugin could not be created")
	}
	p.lifecycle.Defer(func() { C.plugin_destroy(p.plugin, p.plugin) })
	if !C.plugin_init(p.plugin, p.plugin) {
		return errors.New("the plugin failed to initialize")
	}
	p.audioPorts = (*C.ClapPluginAudioPorts)(p.findExtension(C.CLAP_EXT_AUDIO_PORTS))
	p.params = (*C.ClapPluginParams)(p.findExtension(C.CLAP_EXT_PARAMS))
	p.state = (*C.ClapPluginState)(p.findExtension(C.CLAP_EXT_STATE))
	p.gui = (*C.ClapPluginGui)(p.findExtension(C.CLAP_EXT_GUI))
	return nil
}

func (p *instance) findExtension(id string) unsafe.Pointer {
	var arena native.Arena
	defer arena.Release()
	return C.plugin_get_extension(p.plugin, p.plugin, newString(&arena, id))
}

func (p *instance) activate() error {
	if err := p.readParameters(); err != nil {
		return err
	}
	p.allocateAudioState()
	if !C.plugin_activate(p.plugin, p.plugin, C.double(p.config.SampleRate), 1, C.uint32_t(p.config.MaxFrameCount)) {
		return fmt.Errorf("the plugin failed to activate at %d Hz", p.config.SampleRate)
	}
	p.isActive = true
	p.activation.Defer(p.deactivate)

	// A plugin announces a new latency during activation, which the next line serves.
	p.isRestartRequested.Store(false)
	if latency := (*C.ClapPluginLatency)(p.findExtension(C.CLAP_EXT_LATENCY)); latency != nil {
		p.latencyFrames = int(C.latency_get_frames(latency, p.plugin))
	}
	return nil
}

func (p *instance) deactivate() {
	if p.isProcessing {
		C.host_stop_processing(p.plugin)
	}
	C.plugin_deactivate(p.plugin, p.plugin)
	p.audioState = audioState{}
}

// Restart implements plugin.Restarter.
func (p *instance) Restart() error {
	p.flushValues()
	p.activation.Release()
	return p.activate()
}

// LatencyFrames implements plugin.Controller.
func (p *instance) LatencyFrames() int {
	return p.latencyFrames
}

// PollChanges implements plugin.Controller.
func (p *instance) PollChanges() plugin.Changes {
	if p.isCallbackRequested.Swap(false) {
		C.plugin_on_main_thread(p.plugin, p.plugin)
	}
	p.timers.Dispatch()
	p.descriptors.Dispatch()
	p.updateWindow()

	flags := p.rescanFlags.Swap(0)
	changes := plugin.Changes{NeedsRestart: p.isRestartRequested.Swap(false) || flags&C.CLAP_PARAM_RESCAN_ALL != 0}
	if flags&(C.CLAP_PARAM_RESCAN_INFO|C.CLAP_PARAM_RESCAN_TEXT) != 0 {
		changes.IsDescriptionStale = true
		changes.NeedsRestart = changes.NeedsRestart || !p.updateDescriptions()
	}
	if flags&C.CLAP_PARAM_RESCAN_VALUES != 0 {
		p.readValues()
	}
	changes.Values = p.TakeValueChanges()
	return changes
}

// Close implements plugin.Controller.
func (p *instance) Close() {
	p.CloseWindow()
	p.activation.Release()
	p.lifecycle.Release()
}
