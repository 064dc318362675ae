package engine

import (
	"math"
	"sync/atomic"

	"plughop/server/api"
	"plughop/server/internal/plugin"
)

// ConstrainValue clamps value to the parameter's range, and takes the nearest step of a stepped parameter.
func ConstrainValue(parameter *api.Parameter, value float64) float64 {
	switch {
	case parameter.Kind == api.ParameterKindToggle && value < (parameter.Min+parameter.Max)/2:
		value = parameter.Min
	case parameter.Kind == api.ParameterKindToggle:
		value = parameter.Max
	case parameter.Kind == api.ParameterKindChoice && len(parameter.Choices) > 0:
		value = findNearestChoice(parameter.Choices, min(max(value, parameter.Min), parameter.Max))
	case parameter.Kind != api.ParameterKindContinuous:
		value = math.Round(value)
	}
	return min(max(value, parameter.Min), parameter.Max)
}

func findNearestChoice(choices []api.ParameterChoice, value float64) float64 {
	nearest := choices[0].Value
	for _, choice := range choices[1:] {
		if math.Abs(choice.Value-value) <= math.Abs(nearest-value) {
			nearest = choice.Value
		}
	}
	return nearest
}

// parameterTable holds an instance's base values. The main thread builds a table and then gives it to
// the audio thread; afterwards it uses only the atomic fields.
type parameterTable struct {
	// sequence is the number of the newest control message that the initial values include.
	sequence   uint64
	parameters []parameterState
	// pendingIndexes lists the parameters whose base value the plugin has not received.
	pendingIndexes []int
	// hasAutomation is set while any parameter has isAutomated.
	hasAutomation atomic.Bool
}

type parameterState struct {
	description api.Parameter
	baseValue   atomicFloat
	// appliedValue is the value that the plugin has, which differs from baseValue under modulation.
	appliedValue atomicFloat
	// sequence is Event.Sequence of the last change.
	sequence  uint64
	isPending bool
	// isAutomated marks a value from a render request that the main thread has not read.
	isAutomated atomic.Bool
}

func newParameterTable(parameters []api.Parameter, sequence uint64) *parameterTable {
	table := &parameterTable{
		sequence:       sequence,
		parameters:     make([]parameterState, len(parameters)),
		pendingIndexes: make([]int, 0, len(parameters)),
	}
	for index, description := range parameters {
		state := &table.parameters[index]
		state.description, state.sequence = description, sequence
		state.baseValue.store(description.Value)
		state.appliedValue.store(description.Value)
	}
	return table
}

// setValue ignores a change that the table's initial values supersede.
func (t *parameterTable) setValue(index int, value float64, sequence uint64) {
	if index >= len(t.parameters) || (sequence != unsequenced && sequence <= t.sequence) {
		return
	}
	state := &t.parameters[index]
	state.sequence = sequence
	state.baseValue.store(ConstrainValue(&state.description, value))
	t.markPending(index)
	if sequence == unsequenced {
		state.isAutomated.Store(true)
		t.hasAutomation.Store(true)
	}
}

func (t *parameterTable) markPending(index int) {
	if state := &t.parameters[index]; !state.isPending {
		state.isPending = true
		t.pendingIndexes = append(t.pendingIndexes, index)
	}
}

// inheritChanges repeats each change in previous that overtook the operation that produced t.
func (t *parameterTable) inheritChanges(previous *parameterTable) {
	for index := range min(len(t.parameters), len(previous.parameters)) {
		state := &previous.parameters[index]
		isNewer := state.sequence > t.sequence || (state.sequence == unsequenced && state.isPending)
		if isNewer && state.description.ID == t.parameters[index].description.ID {
			t.setValue(index, state.baseValue.load(), state.sequence)
		}
	}
}

func (t *parameterTable) applyPendingValues(processor plugin.Processor) {
	for _, index := range t.pendingIndexes {
		state := &t.parameters[index]
		state.isPending = false
		t.applyValue(processor, index, state.baseValue.load())
	}
	t.pendingIndexes = t.pendingIndexes[:0]
}

// applyValue gives value to the plugin unless the plugin already has it.
func (t *parameterTable) applyValue(processor plugin.Processor, index int, value float64) {
	if state := &t.parameters[index]; value != state.appliedValue.load() {
		state.appliedValue.store(value)
		processor.SetParameter(index, value)
	}
}

type atomicFloat struct {
	bits atomic.Uint64
}

func (f *atomicFloat) load() float64 {
	return math.Float64frombits(f.bits.Load())
}

func (f *atomicFloat) store(value float64) {
	f.bits.Store(math.Float64bits(value))
}
