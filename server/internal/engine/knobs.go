package engine

import (
	"math/rand/v2"

	"plughop/server/api"
	"plughop/server/internal/audiomessage"
	"plughop/server/internal/modulation"
)

// knobSettings holds the modulated knobs by slot. Other slots are nil.
type knobSettings [api.MaxKnobCount]*api.Knob

// knobSlot is the audio thread's state for one knob.
type knobSlot struct {
	// knob is nil while the slot is not modulated.
	knob      *api.Knob
	modulator modulation.Modulator
	generator *rand.PCG
}

func newKnobSlot(sampleRate int) knobSlot {
	generator := new(rand.PCG)
	return knobSlot{generator: generator, modulator: modulation.NewModulator(sampleRate, rand.New(generator))}
}

func (s *knobSlot) computeValue(table *parameterTable) float64 {
	parameter := &table.parameters[s.knob.Index]
	value := modulation.Apply(parameter.baseValue.load(), s.knob.Min, s.knob.Max, s.knob.Modulation.Depth, s.modulator.Value())
	return ConstrainValue(&parameter.description, value)
}

// SetKnobs replaces every knob. Each has its own slot below api.MaxKnobCount. Main thread only.
func (e *Engine) SetKnobs(knobs []api.Knob) {
	var settings knobSettings
	for _, knob := range knobs {
		if knob.Modulation.Type != api.ModulationTypeNone {
			settings[knob.Slot] = &knob
		}
	}
	e.requestedKnobs.Store(&settings)
}

// syncKnobs adopts the settings of SetKnobs. A parameter that loses its modulator returns to its base value.
func (e *Engine) syncKnobs() {
	settings := e.requestedKnobs.Swap(nil)
	if settings == nil {
		return
	}
	for index, knob := range settings {
		slot := &e.knobSlots[index]
		if table := e.findKnobTable(slot.knob); table != nil {
			table.markPending(slot.knob.Index)
		}
		slot.knob = knob
		if knob == nil {
			slot.modulator.Configure(api.Modulation{Type: api.ModulationTypeNone})
		} else {
			slot.modulator.Configure(knob.Modulation)
		}
	}
}

// resetModulators makes the modulation that follows independent of what was rendered before.
func (e *Engine) resetModulators() {
	for index := range e.knobSlots {
		e.knobSlots[index].generator.Seed(uint64(index), 0)
		e.knobSlots[index].modulator.Reset()
	}
}

// findKnobTable returns the table that holds the parameter of knob, or nil if there is none.
func (e *Engine) findKnobTable(knob *api.Knob) *parameterTable {
	if knob == nil {
		return nil
	}
	instance := e.findInstance(knob.InstanceID)
	if instance == nil || knob.Index >= len(instance.syncTable().parameters) {
		return nil
	}
	return instance.table
}

// applyModulation requires the processor lock of instance.
func (e *Engine) applyModulation(instance *Instance) {
	for index := range e.knobSlots {
		slot := &e.knobSlots[index]
		if table := e.findKnobTable(slot.knob); table == instance.table {
			table.applyValue(instance.processor, slot.knob.Index, slot.computeValue(table))
		}
	}
}

func (e *Engine) reportModulatedValues(header *audiomessage.BlockHeader) {
	for index := range e.knobSlots {
		slot := &e.knobSlots[index]
		if table := e.findKnobTable(slot.knob); table != nil {
			header.ModulatorMask |= 1 << index
			header.ModulatedValues[index] = float32(slot.computeValue(table))
		}
	}
}
