package modulation

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/apitest"
)

type vectorFile struct {
	Tolerance float64
	Values    []struct {
		Name                                 string
		Base, Min, Max, Depth, Mod, Expected float64
	}
	Modulators []struct {
		Name         string
		SampleRate   int
		Modulation   api.Modulation
		RandomValues scriptedSource
		Steps        []struct {
			IsNoteOn        bool
			FrameCount      int
			Level, Expected float64
		}
	}
}

type scriptedSource []float64

func (s *scriptedSource) Float64() float64 {
	value := (*s)[0]
	*s = (*s)[1:]
	return value
}

func loadVectors(t *testing.T) vectorFile {
	var vectors vectorFile
	apitest.LoadVectors(t, "modulation.json", &vectors)
	require.NotEmpty(t, vectors.Values)
	require.NotEmpty(t, vectors.Modulators)
	return vectors
}

func TestApplyMatchesTheVectors(t *testing.T) {
	for _, vector := range loadVectors(t).Values {
		assert.Equal(t, vector.Expected, Apply(vector.Base, vector.Min, vector.Max, vector.Depth, vector.Mod), vector.Name)
	}
}

func TestModulatorsMatchTheVectors(t *testing.T) {
	vectors := loadVectors(t)
	for _, vector := range vectors.Modulators {
		modulator := NewModulator(vector.SampleRate, &vector.RandomValues)
		modulator.Configure(vector.Modulation)
		for index, step := range vector.Steps {
			if step.IsNoteOn {
				modulator.HandleNoteOn()
			}
			modulator.Advance(step.FrameCount, step.Level)
			assert.InDelta(t, step.Expected, modulator.Value(), vectors.Tolerance, "%s, step %d", vector.Name, index)
		}
	}
}

func TestPhaseRestartsOnlyWhenTheTypeChanges(t *testing.T) {
	saw := api.Modulation{Type: api.ModulationTypeLfo, Shape: api.LfoShapeSaw, RateHz: 1}
	modulator := NewModulator(1000, nil)
	modulator.Configure(saw)
	modulator.Advance(750, 0)

	saw.RateHz = 5
	modulator.Configure(saw)
	assert.Equal(t, 0.5, modulator.Value())

	modulator.Configure(api.Modulation{Type: api.ModulationTypeNone})
	modulator.Configure(saw)
	assert.Equal(t, -1.0, modulator.Value())
}
