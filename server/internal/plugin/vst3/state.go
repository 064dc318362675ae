//go:build linux && cgo

package vst3

// #include "calls.h"
import "C"

import (
	"bytes"
	"errors"
	"fmt"
	"strings"

	"plughop/server/internal/plugin"
	"plughop/server/internal/plugin/native"
)

// SaveState implements plugin.Controller. The state is a .vstpreset file.
func (p *instance) SaveState() ([]byte, error) {
	p.sendValuesToController()
	componentState, err := p.saveComponentState()
	if err != nil || len(componentState) == 0 {
		return nil, err
	}
	controllerState, err := p.saveControllerState()
	if err != nil {
		return nil, err
	}
	state, err := presetFile{classID: p.class.formatID(), componentState: componentState, controllerState: controllerState}.encode()
	if err := errors.Join(err, plugin.CheckStateSize(len(state))); err != nil {
		return nil, err
	}
	return state, nil
}

func (p *instance) saveComponentState() ([]byte, error) {
	var arena native.Arena
	defer arena.Release()
	buffer := plugin.NewStateBuffer(nil)
	result := C.component_get_state(p.component, newStream(&arena, buffer))
	state, err := buffer.Bytes()
	if err == nil && result != C.VST3_OK && result != C.VST3_NOT_IMPLEMENTED {
		return nil, errors.New("the plugin failed to save its state")
	}
	return state, err
}

// saveControllerState returns nil for the many controllers that have no state of their own.
func (p *instance) saveControllerState() ([]byte, error) {
	var arena native.Arena
	defer arena.Release()
	buffer := plugin.NewStateBuffer(nil)
	if p.controller == nil || C.controller_get_state(p.controller, newStream(&arena, buffer)) != C.VST3_OK {
		return nil, nil
	}
	return buffer.Bytes()
}

// LoadState implements plugin.Controller.
func (p *instance) LoadState(state []byte) error {
	file, err := decodePresetFile(state)
	if err != nil {
		return err
	}
	if !strings.EqualFold(file.classID, p.class.formatID()) {
		return fmt.Errorf("the state belongs to plugin %q, not %q", file.classID, p.class.formatID())
	}
	// Edits that are still queued must not override the state.
	p.flushValues()

	var arena native.Arena
	defer arena.Release()
	if C.component_set_state(p.component, newStream(&arena, plugin.NewStateBuffer(file.componentState))) != C.VST3_OK {
		// Some plugins with nothing to save reject their own empty state.
		if currentState, err := p.saveComponentState(); err != nil || !bytes.Equal(currentState, file.componentState) {
			return errors.New("the plugin rejected the state")
		}
	}
	if p.isControllerSeparate {
		p.sendComponentState(file.componentState)
	}
	if p.controller != nil && len(file.controllerState) > 0 {
		C.controller_set_state(p.controller, newStream(&arena, plugin.NewStateBuffer(file.controllerState)))
	}
	return p.refreshDescription()
}

func (p *instance) sendComponentState(state []byte) {
	var arena native.Arena
	defer arena.Release()
	C.controller_set_component_state(p.controller, newStream(&arena, plugin.NewStateBuffer(state)))
}

// refreshDescription reads back what a state or preset changed in a suspended plugin.
func (p *instance) refreshDescription() error {
	p.restartFlags.Or(C.VST3_RESTART_PARAMETER_VALUES)
	if p.PollChanges().NeedsRestart {
		return p.Restart()
	}
	p.flushValues()
	return nil
}
