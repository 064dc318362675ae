//go:build linux && cgo

package vst3

// #include "calls.h"
import "C"

import (
	"math"
	"slices"

	"plughop/server/internal/plugin"
	"plughop/server/internal/plugin/native"
	"plughop/server/internal/plugin/paramsync"
)

// maxMIDIAssignmentCount separates plugins that assign a few MIDI controllers to real parameters from those
// that declare a proxy parameter for every controller.
const maxMIDIAssignmentCount = 64

// binding maps the values that the player sees linearly to VST3's normalized 0..1. The plugin's own
// conversion cannot serve, because the audio thread may not call it.
type binding struct {
	id               C.Vst3ParameterId
	minimum, maximum float64
	isStepped        bool
	isVisible        bool
}

func (b binding) normalize(value float64) C.double {
	return C.double(min(max((value-b.minimum)/(b.maximum-b.minimum), 0), 1))
}

func (b binding) denormalize(normalizedValue C.double) float64 {
	span := b.maximum - b.minimum
	if b.isStepped {
		return b.minimum + min(math.Floor(float64(normalizedValue)*(span+1)), span)
	}
	return b.minimum + float64(normalizedValue)*span
}

// midiController is a controller number below VST3_CONTROLLER_COUNT on one channel.
type midiController struct{ channel, number int }

// parameterMap is the immutable part of the parameter list, which any thread may read.
type parameterMap struct {
	// bindings has the visible parameters first.
	bindings        []binding
	visibleCount    int
	indexByID       map[C.Vst3ParameterId]int
	midiAssignments map[midiController]C.Vst3ParameterId
	// programIndex is the index of the program change parameter, or -1.
	programIndex int
	values       *paramsync.Table
}

// decodeChange converts a value that the plugin reported. isChange is false for an unknown id, and for the
// current value after rounding to float32.
func (m *parameterMap) decodeChange(id C.Vst3ParameterId, normalizedValue C.double) (index int, value float64, isChange bool) {
	const normalizedTolerance = 1e-6
	index, found := m.indexByID[id]
	if !found {
		return 0, 0, false
	}
	b := m.bindings[index]
	value = b.denormalize(normalizedValue)
	return index, value, math.Abs(value-m.values.Value(index)) > normalizedTolerance*(b.maximum-b.minimum)
}

// readParameterMap also returns each binding's description. It leaves values unset.
func (p *instance) readParameterMap() (*parameterMap, []C.Vst3ParameterInfo) {
	m := &parameterMap{indexByID: map[C.Vst3ParameterId]int{}, programIndex: -1}
	if p.controller == nil {
		return m, nil
	}
	m.midiAssignments = p.readMIDIAssignments()
	visibleInfos, hiddenInfos := p.readParameterInfos(m.midiAssignments)
	m.visibleCount = len(visibleInfos)
	infos := slices.Concat(visibleInfos, hiddenInfos)
	for index := range infos {
		info := &infos[index]
		m.bindings = append(m.bindings, p.readBinding(info, index < m.visibleCount))
		m.indexByID[info.id] = index
		if m.programIndex < 0 && info.flags&C.VST3_PARAMETER_IS_PROGRAM_CHANGE != 0 && info.step_count > 0 {
			m.programIndex = index
		}
	}
	return m, infos
}

func (p *instance) readMIDIAssignments() map[midiController]C.Vst3ParameterId {
	var arena native.Arena
	defer arena.Release()
	mapping := queryInterface(&arena, p.controller, C.VST3_MIDI_MAPPING_IID)
	if mapping == nil || p.countBuses(C.VST3_MEDIA_EVENT, C.VST3_INPUT) == 0 {
		return nil
	}
	assignments := map[midiController]C.Vst3ParameterId{}
	var id C.Vst3ParameterId
	for channel := range plugin.MIDIChannelCount {
		for number := range C.VST3_CONTROLLER_COUNT {
			if C.midi_mapping_get_assignment(mapping, 0, C.int16_t(channel), C.int16_t(number), &id) == C.VST3_OK {
				assignments[midiController{channel, number}] = id
			}
		}
	}
	return assignments
}

func (p *instance) readParameterInfos(midiAssignments map[midiController]C.Vst3ParameterId) (visibleInfos, hiddenInfos []C.Vst3ParameterInfo) {
	const hiddenFlags = C.VST3_PARAMETER_IS_HIDDEN | C.VST3_PARAMETER_IS_READ_ONLY |
		C.VST3_PARAMETER_IS_PROGRAM_CHANGE | C.VST3_PARAMETER_IS_BYPASS
	assignedIDs := map[C.Vst3ParameterId]bool{}
	for _, id := range midiAssignments {
		assignedIDs[id] = true
	}
	for index := range C.controller_get_parameter_count(p.controller) {
		var info C.Vst3ParameterInfo
		if C.controller_get_parameter_info(p.controller, index, &info) != C.VST3_OK {
			continue
		}
		isMIDIProxy := assignedIDs[info.id] &&
			(info.flags&C.VST3_PARAMETER_CAN_AUTOMATE == 0 || len(assignedIDs) > maxMIDIAssignmentCount)
		if isMIDIProxy || info.flags&hiddenFlags != 0 {
			hiddenInfos = append(hiddenInfos, info)
		} else {
			visibleInfos = append(visibleInfos, info)
		}
	}
	return visibleInfos, hiddenInfos
}

// readBinding uses the plugin's plain range if that is linear. Otherwise a continuous parameter has the range
// 0..1, and a stepped one counts its steps from 0.
func (p *instance) readBinding(info *C.Vst3ParameterInfo, isVisible bool) binding {
	b := binding{id: info.id, maximum: max(float64(info.step_count), 1), isStepped: info.step_count > 0, isVisible: isVisible}
	if !isVisible {
		return b
	}
	convertToPlain := func(normalizedValue float64) float64 {
		return plugin.RoundToDecimal(float64(C.controller_convert_to_plain(p.controller, info.id, C.double(normalizedValue))))
	}
	minimum, maximum := convertToPlain(0), convertToPlain(1)
	span := maximum - minimum
	isLinearAt := func(position float64) bool {
		const relativeTolerance = 1e-5
		return math.Abs(convertToPlain(position)-minimum-position*span) < relativeTolerance*span
	}
	if (b.isStepped && span == b.maximum) || (!b.isStepped && isLinearAt(0.3) && isLinearAt(0.8)) {
		b.minimum, b.maximum = minimum, maximum
	}
	return b
}
