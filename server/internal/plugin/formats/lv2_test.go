//go:build linux && cgo

package formats_test

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/plugin"
)

func TestSixteenOutputsAreSummedInPairs(t *testing.T) {
	host := loadPlugin(t, newLV2Bundle("multi_output"))

	assert.Equal(t, []float32{0.5 * 1.875, 0.5 * 1.875}, host.renderBlock(noteOn))
}

func TestMonoEffectProcessesTheMeanOfBothChannels(t *testing.T) {
	host := loadPlugin(t, newLV2Bundle("mono"))
	host.setConstantInput(0.5, 0.25)

	assert.Equal(t, []float32{-0.375, -0.375}, host.renderBlock())
}

func TestSidechainIsKeyedByTheInput(t *testing.T) {
	host := loadPlugin(t, newLV2Bundle("sidechain"))
	host.setConstantInput(0.5, 0.25)

	assert.Equal(t, []float32{0.5, 0.25}, host.renderBlock())
}

func TestLatencyChangeMakesTheDescriptionStale(t *testing.T) {
	host := loadPlugin(t, newLV2Bundle("gain"))

	host.setValue("Delay", 100)
	host.renderBlock()

	assert.True(t, host.PollChanges().IsDescriptionStale)
	assert.Equal(t, 100, host.LatencyFrames())
}

func TestDefaultStateResolvesAFileInTheBundle(t *testing.T) {
	host := loadPlugin(t, newLV2Bundle("property"))

	assert.Equal(t, 0.5, host.getParameter("Scale").Value)
	assert.InDelta(t, 0.25, host.renderBlock(noteOn)[0], tolerance)
}

func TestPropertyIsAppliedThroughTheWorker(t *testing.T) {
	host := loadPlugin(t, newLV2Bundle("property"))
	host.renderBlock(noteOn)

	host.setValue("Scale", 2)

	host.pollUntil("the scaled output", func(plugin.Changes) bool { return host.block.Output[0][0] == 1 })
}

func TestOfflineBlockWaitsForTheWorker(t *testing.T) {
	host := loadPlugin(t, newLV2Bundle("property"))
	host.block.IsOffline = true

	host.setValue("Scale", 2)
	host.renderBlock(noteOn)

	assert.Equal(t, []float32{1, 1}, host.renderBlock())
}

func TestStateRestoresAProperty(t *testing.T) {
	host := loadPlugin(t, newLV2Bundle("property"))
	state := host.requireState()
	host.setValue("Scale", 2)

	require.NoError(t, host.LoadState(state))

	assert.Equal(t, 0.5, host.getParameter("Scale").Value)
	assert.InDelta(t, 0.25, host.renderBlock(noteOn)[0], tolerance)
}

func TestPluginWithOnlyPortsHasNoState(t *testing.T) {
	state, err := loadPlugin(t, newLV2Bundle("probe")).SaveState()

	require.NoError(t, err)
	assert.Nil(t, state)
}

func TestStateOfAnotherPluginIsRejected(t *testing.T) {
	state := loadPlugin(t, newLV2Bundle("property")).requireState()

	err := loadPlugin(t, newLV2Bundle("state")).LoadState(state)

	assert.ErrorContains(t, err, `belongs to plugin "urn:plughop:test:property"`)
}

func TestPresetsOfOtherBundlesAreListed(t *testing.T) {
	directory := t.TempDir()
	t.Setenv("LV2_PATH", directory)
	writeFile(t, filepath.Join(directory, "user.lv2", "manifest.ttl"), []byte(`
		@prefix test: <urn:plughop:test:> .
		<preset.ttl> a <http://lv2plug.in/ns/ext/presets#Preset> ; <http://lv2plug.in/ns/lv2core#appliesTo> test:probe ;
			<http://www.w3.org/2000/01/rdf-schema#seeAlso> <preset.ttl> .`))
	writeFile(t, filepath.Join(directory, "user.lv2", "preset.ttl"), []byte(`
		@prefix lv2: <http://lv2plug.in/ns/lv2core#> .
		<> <http://www.w3.org/2000/01/rdf-schema#label> "Medium" ;
			lv2:port [ lv2:symbol "level" ; <http://lv2plug.in/ns/ext/presets#value> 0.7 ] .`))
	host := loadPlugin(t, newLV2Bundle("probe"))

	host.loadPresetNamed("Medium")

	assert.Equal(t, []string{"Loud", "Medium", "Quiet"}, host.ListPresetNames())
	assert.Equal(t, 0.7, host.getParameter("Level").Value)
}

func TestMonosynthDescribesItsCutoff(t *testing.T) {
	cutoff := loadPlugin(t, monosynth).getParameter("Cutoff")

	assert.Equal(t, api.Parameter{
		Index: cutoff.Index, ID: "cutoff", Name: "Cutoff", Unit: "Hz", Kind: api.ParameterKindContinuous,
		Min: 10, Max: 16000, DefaultValue: 33, Value: 33, IsLogarithmic: true,
	}, cutoff)
}

func TestInstalledInstrumentsSound(t *testing.T) {
	forEachPlugin(t, []bundle{
		monosynth,
		{format: api.PluginFormatLv2, path: "/usr/lib/lv2/b_synth", debianPackage: "setbfree"},
		{format: api.PluginFormatLv2, path: "/usr/lib/lv2/mda.lv2", debianPackage: "mda-lv2", nativeID: "http://drobilla.net/plugins/mda/EPiano"},
	}, assertNoteSounds)
}

func assertNoteSounds(t *testing.T, host *testHost) {
	host.renderBlock(noteOn)

	assert.Greater(t, host.measurePeak(), 0.01)
}
