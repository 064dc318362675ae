//go:build linux && cgo

package lv2

// #include "calls.h"
import "C"

import (
	"fmt"
	"sync"
	"sync/atomic"
	"unsafe"

	"plughop/server/internal/plugin"
	"plughop/server/internal/plugin/native"
	"plughop/server/internal/plugin/paramsync"
)

// instance implements plugin.Plugin.
type instance struct {
	*metadata
	audioState
	config plugin.Config
	// lifecycle stops and frees the plugin. memory holds what the plugin points to, so it is released last.
	lifecycle native.Arena
	memory    native.Arena

	// Constant after load.
	lilvInstance    *C.LilvInstance
	features        []*C.LV2_Feature
	featureArray    **C.LV2_Feature
	mapFeature      *C.LV2_URID_Map
	unmapFeature    *C.LV2_URID_Unmap
	urids           *knownURIDs
	parameters      []parameter
	indexBySymbol   map[string]int
	indexByProperty map[urid]int
	plugin.PresetList

	// Shared between threads.
	uridMap          *uridMap
	worker           *worker
	values           *paramsync.Table
	latencyFrames    atomic.Int64
	isLatencyChanged atomic.Bool
	// uiQueues is nil until the window is first opened.
	uiQueues atomic.Pointer[uiQueues]

	// window is nil while the window is closed. Main thread only.
	window *window
}

func (p *instance) load(descriptor plugin.Descriptor) (err error) {
	// The search reads every installed manifest, so it runs while the plugin loads.
	var presetBundles []string
	var search sync.WaitGroup
	search.Go(func() { presetBundles = findPresetBundles(descriptor.NativeID()) })
	defer search.Wait()

	if p.metadata, err = findMetadata(&p.memory, descriptor); err != nil {
		return err
	}
	p.uridMap = newURIDMap(&p.memory)
	p.urids = mapKnownURIDs(p.uridMap)
	p.builder = &atomBuilder{urids: p.urids}
	p.worker = newWorker(&p.memory)
	p.controlValues = native.NewSlice[float32](&p.memory, len(p.ports))
	if err := p.readParameters(); err != nil {
		return err
	}
	if err := p.instantiate(); err != nil {
		return err
	}
	p.refreshValues()

	search.Wait()
	p.readPresets(presetBundles)
	return nil
}

func (p *instance) instantiate() error {
	p.createFeatures()
	p.featureArray = newTerminatedArray(&p.memory, p.features)
	p.lilvInstance = C.lilv_plugin_instantiate(p.lilvPlugin, C.double(p.config.SampleRate), p.featureArray)
	if p.lilvInstance == nil {
		return fmt.Errorf("%s failed to instantiate at %d Hz", p.name, p.config.SampleRate)
	}
	p.lifecycle.Defer(func() { C.lilv_instance_free(p.lilvInstance) })

	p.connectPorts()
	stopWorker := p.worker.start(p.lilvInstance.lv2_handle, (*C.LV2_Worker_Interface)(p.findExtension(nsWorker+"interface")))
	p.restoreDefaultState()
	p.worker.runPendingWork()
	C.lilv_instance_activate(p.lilvInstance)
	p.lifecycle.Defer(func() {
		stopWorker()
		C.lilv_instance_deactivate(p.lilvInstance)
	})
	return nil
}

// findExtension returns nil if the plugin does not implement the interface at uri.
func (p *instance) findExtension(uri string) unsafe.Pointer {
	return C.lilv_instance_get_extension_data(p.lilvInstance, C.lilv_node_as_uri(p.world.internURI(uri)))
}

// LatencyFrames implements plugin.Controller.
func (p *instance) LatencyFrames() int {
	return int(p.latencyFrames.Load())
}

// PollChanges implements plugin.Controller.
func (p *instance) PollChanges() plugin.Changes {
	if p.window != nil && !p.window.update() {
		p.CloseWindow()
	}
	changes := plugin.Changes{Values: p.values.TakeHostChanges(), IsDescriptionStale: p.isLatencyChanged.Swap(false)}
	for index, change := range changes.Values {
		changes.Values[index].Value = p.parameters[change.Index].toReportedValue(change.Value)
	}
	return changes
}

// Close implements plugin.Controller.
func (p *instance) Close() {
	p.CloseWindow()
	p.lifecycle.Release()
	p.memory.Release()
}
