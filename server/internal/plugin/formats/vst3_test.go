//go:build linux && cgo

package formats_test

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestMIDIControllerParametersAreHidden(t *testing.T) {
	assert.Equal(t, []string{"Trim", "Level", "Signal", "Cutoff"}, loadPlugin(t, dpfVST3).listParameterNames())
}

func TestLinearParameterHasItsPlainRangeAndUnit(t *testing.T) {
	cutoff := loadPlugin(t, dpfVST3).getParameter("Cutoff")

	assert.Equal(t, []float64{20, 20000, 1000}, []float64{cutoff.Min, cutoff.Max, cutoff.Value})
	assert.Equal(t, "1000 Hz", *cutoff.Display)
}

func TestParameterThatTheControllerDoesNotHoldKeepsItsValue(t *testing.T) {
	host := loadPlugin(t, dpfVST3)
	assert.Equal(t, 1.0, host.getParameter("Trim").Value)

	host.setValue("Trim", 0.5)
	host.loadPresetNamed("Quiet")

	assert.Equal(t, 0.5, host.getParameter("Trim").Value)
	host.renderBlock(noteOn)
	assert.InDelta(t, 0.5*0.125, host.block.Output[0][0], tolerance)
}

func TestPresetFilesFollowThePrograms(t *testing.T) {
	homeDirectory := t.TempDir()
	t.Setenv("HOME", homeDirectory)
	original := loadPlugin(t, dpfVST3)
	original.setValue("Level", 1)
	original.renderBlock()
	writeFile(t, filepath.Join(homeDirectory, ".vst3/presets/Plughop/Test DPF Synth/Loud.vstpreset"), original.requireState())
	host := loadPlugin(t, dpfVST3)

	host.loadPresetNamed("Loud")

	assert.Equal(t, []string{"Default", "Quiet", "Loud"}, host.ListPresetNames())
	assert.Equal(t, 1.0, host.getParameter("Level").Value)
}
