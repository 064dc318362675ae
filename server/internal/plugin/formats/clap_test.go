//go:build linux && cgo

package formats_test

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/internal/plugin"
)

func TestRestartAppliesANewParameterListAndLatency(t *testing.T) {
	host := loadPlugin(t, clapSynth)
	host.setValue("Extra Count", 2)
	host.renderBlock()
	require.True(t, host.PollChanges().NeedsRestart)
	host.setValue("Level", 0.75)

	require.NoError(t, host.Plugin.(plugin.Restarter).Restart())

	assert.Equal(t, []string{"Level", "Extra Count", "Extra 1 Amount", "Extra 2 Amount"}, host.listParameterNames())
	assert.Equal(t, 20, host.LatencyFrames())
	assert.InDelta(t, 0.75, host.renderBlock(noteOn)[0], tolerance)
	assert.False(t, host.PollChanges().NeedsRestart)
}

func TestStateCanChangeTheParameterList(t *testing.T) {
	original := loadPlugin(t, clapSynth)
	original.setValue("Extra Count", 1)
	original.renderBlock()
	restored := loadPlugin(t, clapSynth)

	require.NoError(t, restored.LoadState(original.requireState()))

	assert.Equal(t, []string{"Level", "Extra Count", "Amount"}, restored.listParameterNames())
}

func TestPresetDiscoveryFindsFiles(t *testing.T) {
	homeDirectory := t.TempDir()
	t.Setenv("HOME", homeDirectory)
	writeFile(t, filepath.Join(homeDirectory, "presets", "Leads", "Loud.level"), []byte("1"))
	writeFile(t, filepath.Join(homeDirectory, "presets", "notes.txt"), nil)
	host := loadPlugin(t, clapSynth)

	host.loadPresetNamed("Loud")

	assert.Equal(t, []string{"Quiet", "Loud"}, host.ListPresetNames())
	assert.InDelta(t, 1, host.renderBlock(noteOn)[0], tolerance)
}

func TestSustainWorksForAPluginWithoutMIDI(t *testing.T) {
	host := loadPlugin(t, clapSynth)

	sustained := host.renderBlock(noteOn, newMIDIEvent(0, plugin.MIDIControlChange, plugin.MIDISustainController, 127), noteOff)
	released := host.renderBlock(newMIDIEvent(0, plugin.MIDIControlChange, plugin.MIDISustainController, 0))

	assert.InDelta(t, 0.5, sustained[0], tolerance)
	assert.Zero(t, released[0])
}

func TestPitchBendTunesLaterNotesOfAPluginWithoutMIDI(t *testing.T) {
	host := loadPlugin(t, clapSynth)

	samples := host.renderBlock(newMIDIEvent(0, plugin.MIDIPitchBend, 0, 96), noteOn)

	assert.InDelta(t, 0.1, samples[1], tolerance)
}
