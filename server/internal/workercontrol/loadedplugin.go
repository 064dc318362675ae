package workercontrol

import (
	"math"
	"slices"

	"plughop/server/api"
	"plughop/server/internal/engine"
	"plughop/server/internal/plugin"
)

const noPresetIndex = -1

// loadedPlugin is the main thread's view of one instance.
type loadedPlugin struct {
	id         api.InstanceID
	descriptor plugin.Descriptor
	plugin     plugin.Plugin
	instance   *engine.Instance
	// parameters holds the base values as of the latest command. The plugin's own values differ while a
	// parameter is modulated or a change has not been rendered.
	parameters  []api.Parameter
	presetIndex int
	// staleDisplayIndexes holds the parameters whose new text the player has not received.
	staleDisplayIndexes map[int]struct{}
}

func (p *loadedPlugin) matchesSlot(slot api.EffectSlot) bool {
	return p.id == slot.InstanceID && p.descriptor.ID == slot.PluginID
}

func (p *loadedPlugin) describe() api.Instance {
	for index := range p.staleDisplayIndexes {
		p.refreshDisplay(index)
	}
	return api.Instance{
		InstanceID:    p.id,
		PluginID:      p.descriptor.ID,
		Name:          p.descriptor.Name,
		HasWindow:     p.descriptor.HasWindow,
		LatencyFrames: p.plugin.LatencyFrames(),
		Parameters:    toJSONArray(p.parameters),
		PresetNames:   toJSONArray(p.plugin.ListPresetNames()),
		PresetIndex:   p.presetIndex,
	}
}

// recordPlayerValue takes a value that the player knows, so only its text needs to be sent.
func (p *loadedPlugin) recordPlayerValue(index int, value float64) {
	parameter := &p.parameters[index]
	parameter.Value = engine.ConstrainValue(parameter, value)
	if parameter.Display != nil {
		p.staleDisplayIndexes[index] = struct{}{}
	}
}

// refreshDisplay updates the text of the parameter at index, and returns its value and text.
func (p *loadedPlugin) refreshDisplay(index int) api.ParameterChange {
	parameter := &p.parameters[index]
	if parameter.Display != nil {
		if text, hasText := p.plugin.FormatValue(index, parameter.Value); hasText {
			parameter.Display = &text
		}
	}
	delete(p.staleDisplayIndexes, index)
	return api.ParameterChange{InstanceID: p.id, Index: index, Value: parameter.Value, Display: parameter.Display}
}

func (p *loadedPlugin) close() {
	p.instance.Close()
	p.plugin.Close()
}

// sanitizeParameters returns a copy of a plugin's parameter list that is within the limit, has only
// finite numbers, which JSON requires, and has each value within its range.
func sanitizeParameters(parameters []api.Parameter) []api.Parameter {
	parameters = slices.Clone(parameters[:min(len(parameters), api.MaxParameterCount)])
	for index := range parameters {
		parameter := &parameters[index]
		parameter.Min = clampNumber(parameter.Min, -math.MaxFloat32, math.MaxFloat32)
		parameter.Max = clampNumber(parameter.Max, parameter.Min, math.MaxFloat32)
		parameter.DefaultValue = clampNumber(parameter.DefaultValue, parameter.Min, parameter.Max)
		parameter.Value = clampNumber(parameter.Value, parameter.Min, parameter.Max)
		parameter.Choices = slices.DeleteFunc(slices.Clone(parameter.Choices), func(choice api.ParameterChoice) bool {
			return math.IsNaN(choice.Value) || math.IsInf(choice.Value, 0)
		})
	}
	return parameters
}

// clampNumber treats NaN as 0.
func clampNumber(value, minValue, maxValue float64) float64 {
	if math.IsNaN(value) {
		value = 0
	}
	return min(max(value, minValue), maxValue)
}

// hasSameLayout reports whether each index of both lists addresses the same parameter with the same range.
func hasSameLayout(first, second []api.Parameter) bool {
	return slices.EqualFunc(first, second, func(a, b api.Parameter) bool {
		return a.ID == b.ID && a.Kind == b.Kind && a.Min == b.Min && a.Max == b.Max && slices.Equal(a.Choices, b.Choices)
	})
}
