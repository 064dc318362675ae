//go:build linux && cgo

package vst3

/*
#include "calls.h"
#include "host.h"
*/
import "C"

import (
	"errors"
	"slices"
	"sync/atomic"
	"unsafe"

	"plughop/server/internal/plugin"
	"plughop/server/internal/plugin/native"
	"plughop/server/internal/plugin/paramtext"
)

// reactivationFlags are the restart requests that need an inactive component.
const reactivationFlags = C.VST3_RESTART_RELOAD | C.VST3_RESTART_IO | C.VST3_RESTART_LATENCY | C.VST3_RESTART_MIDI_MAPPING

// instance implements plugin.Plugin.
type instance struct {
	class  class
	config plugin.Config
	// lifecycle destroys the plugin's objects, and activation deactivates them.
	lifecycle  native.Arena
	activation native.Arena

	component unsafe.Pointer
	processor unsafe.Pointer
	// controller is nil for a plugin with no parameters and no window.
	controller           unsafe.Pointer
	isControllerSeparate bool

	// Replaced only while the plugin is suspended.
	*paramtext.List
	audioState
	// parameters is atomic because some plugins report edits from their own threads.
	parameters atomic.Pointer[parameterMap]

	// Main thread only.
	latencyFrames int
	plugin.PresetList
	window window

	// restartFlags collects the plugin's restartComponent requests.
	restartFlags atomic.Int32
}

func (p *instance) load() error {
	if err := p.instantiate(); err != nil {
		return err
	}
	if p.isControllerSeparate {
		if state, err := p.saveComponentState(); err == nil {
			p.sendComponentState(state)
		}
	}
	return p.activate()
}

func (p *instance) instantiate() error {
	if p.component = p.createObject(p.class.id, C.VST3_COMPONENT_IID); p.component == nil {
		return errors.New("the plugin failed to initialize")
	}
	if p.processor = queryInterface(&p.lifecycle, p.component, C.VST3_PROCESSOR_IID); p.processor == nil {
		return errors.New("the plugin has no audio processor")
	}

	p.controller = queryInterface(&p.lifecycle, p.component, C.VST3_CONTROLLER_IID)
	var controllerID uid
	if p.controller == nil && C.component_get_controller_class_id(p.component, &controllerID[0]) == C.VST3_OK {
		p.controller = p.createObject(controllerID, C.VST3_CONTROLLER_IID)
		p.isControllerSeparate = p.controller != nil
	}
	if p.controller != nil {
		handler := newHostObject(&C.host_component_handler_vtable, C.VST3_COMPONENT_HANDLER_IID, p)
		C.controller_set_component_handler(p.controller, adoptReference(&p.lifecycle, handler.pointer))
		p.lifecycle.Defer(func() { C.controller_set_component_handler(p.controller, nil) })
	}
	if p.isControllerSeparate {
		p.connectController()
	}
	return nil
}

// createObject returns an initialized component or controller, or nil.
func (p *instance) createObject(classID, iid uid) unsafe.Pointer {
	var object unsafe.Pointer
	if C.factory_create_instance(p.class.factory, &classID[0], &iid[0], &object) != C.VST3_OK || object == nil {
		return nil
	}
	adoptReference(&p.lifecycle, object)
	if C.base_initialize(object, hostApplication.pointer) != C.VST3_OK {
		return nil
	}
	p.lifecycle.Defer(func() { C.base_terminate(object) })
	return object
}

func (p *instance) connectController() {
	componentPoint := queryInterface(&p.lifecycle, p.component, C.VST3_CONNECTION_POINT_IID)
	controllerPoint := queryInterface(&p.lifecycle, p.controller, C.VST3_CONNECTION_POINT_IID)
	if componentPoint == nil || controllerPoint == nil {
		return
	}
	C.connection_connect(componentPoint, controllerPoint)
	C.connection_connect(controllerPoint, componentPoint)
	p.lifecycle.Defer(func() {
		C.connection_disconnect(componentPoint, controllerPoint)
		C.connection_disconnect(controllerPoint, componentPoint)
	})
}

func (p *instance) activate() error {
	if err := p.readParameters(); err != nil {
		return err
	}
	if err := p.startProcessing(); err != nil {
		return err
	}
	// Requests up to here, including those made during activation, are served by the reads around it.
	p.restartFlags.And(^int32(reactivationFlags))
	p.latencyFrames = int(C.processor_get_latency_frames(p.processor))
	p.readPresets()
	return nil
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
	p.sendValuesToController()
	mainLoop.Dispatch()
	p.window.update()

	flags := p.restartFlags.Swap(0)
	changes := plugin.Changes{NeedsRestart: flags&reactivationFlags != 0}
	if flags&C.VST3_RESTART_PARAMETER_TITLES != 0 {
		if current, infos := p.readParameterMap(); slices.Equal(current.bindings, p.parameters.Load().bindings) {
			p.describeParameters(infos)
			p.readPresets()
			changes.IsDescriptionStale = true
		} else {
			changes.NeedsRestart = true
		}
	}
	if flags&C.VST3_RESTART_PARAMETER_VALUES != 0 {
		p.readControllerValues()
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

//export vst3PerformEdit
func vst3PerformEdit(self unsafe.Pointer, id C.Vst3ParameterId, normalizedValue C.double) C.Vst3Result {
	parameters := resolveValue[*instance](self).parameters.Load()
	if parameters == nil {
		return C.VST3_FALSE
	}
	if index, value, isChange := parameters.decodeChange(id, normalizedValue); isChange {
		parameters.values.SetFromEditor(index, value)
	}
	return C.VST3_OK
}

//export vst3RestartComponent
func vst3RestartComponent(self unsafe.Pointer, flags C.int32_t) C.Vst3Result {
	resolveValue[*instance](self).restartFlags.Or(int32(flags))
	return C.VST3_OK
}
