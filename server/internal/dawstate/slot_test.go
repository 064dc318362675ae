package dawstate_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"plughop/server/api"
	"plughop/server/internal/dawstate"
	"plughop/server/internal/engine"
)

func TestValueAtTheMiddlePosition(t *testing.T) {
	choices := []api.ParameterChoice{{Value: 1}, {Value: 2}, {Value: 64}}
	for expected, parameter := range map[float64]api.Parameter{
		400: cutoff,
		-6:  {Kind: api.ParameterKindContinuous, Unit: "dB", Min: -24, Max: 12},
		0.5: {Kind: api.ParameterKindContinuous, Unit: "Hz", Max: 1, Display: new("2 kHz")},
		4:   {Kind: api.ParameterKindInteger, Max: 7},
		2:   {Kind: api.ParameterKindChoice, Min: 1, Max: 64, Choices: choices},
	} {
		assert.InDelta(t, expected, dawstate.NewSlot(parameter).ConvertToValue(0.5), 1e-9)
	}
}

// Otherwise reopening a project would count as an edit, and would change the sound a little each time.
func TestPositionStandsForItsValueAfterRoundingToFloat32(t *testing.T) {
	kinds := []api.ParameterKind{api.ParameterKindContinuous, api.ParameterKindInteger, api.ParameterKindToggle}
	rapid.Check(t, func(t *rapid.T) {
		parameter := api.Parameter{
			Kind:          rapid.SampledFrom(kinds).Draw(t, "kind"),
			Min:           rapid.Float64Range(-1e6, 1e6).Draw(t, "min"),
			IsLogarithmic: rapid.Bool().Draw(t, "isLogarithmic"),
		}
		parameter.Max = parameter.Min + rapid.Float64Range(0, 1e6).Draw(t, "span")
		value := engine.ConstrainValue(&parameter, rapid.Float64Range(parameter.Min, parameter.Max).Draw(t, "value"))
		slot := dawstate.NewSlot(parameter)

		assert.True(t, slot.IsPositionOf(float64(float32(slot.ConvertToPosition(value))), value))
	})
}
