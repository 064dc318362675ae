//go:build linux && cgo && slowplugins

package formats_test

import (
	"image"
	"os"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/plugin"
)

var yoshimi = bundle{format: api.PluginFormatLv2, path: "/usr/lib/lv2/yoshimi.lv2", debianPackage: "yoshimi"}

// loadJUCESynth sets DISPLAY first, because JUCE reads it once per process.
func loadJUCESynth(t *testing.T) (*testHost, *testDisplay) {
	t.Helper()
	display := connectDisplay(t)
	return loadPlugin(t, bundle{format: api.PluginFormatVst3, path: "vst3-juce/juce_synth.vst3", makeTarget: "juce"}), display
}

func TestJUCESynthSounds(t *testing.T) {
	host, _ := loadJUCESynth(t)

	assertNoteSounds(t, host)
}

func TestJUCESynthShowsOnlyItsOwnParameters(t *testing.T) {
	host, _ := loadJUCESynth(t)

	assert.Equal(t, []string{"Cutoff", "Level", "Waveform", "Lookahead"}, host.listParameterNames())
}

func TestJUCECutoffConvertsBetweenNormalizedValuesAndHertz(t *testing.T) {
	host, _ := loadJUCESynth(t)
	cutoff := host.getParameter("Cutoff")

	value, _ := host.ParseValue(cutoff.Index, "600 Hz")
	text, _ := host.FormatValue(cutoff.Index, value)

	assert.InDelta(t, 0.4128, value, 0.0001)
	assert.Equal(t, "600.0 Hz", text)
}

func TestJUCEProgramSurvivesAReopen(t *testing.T) {
	original, _ := loadJUCESynth(t)
	original.loadPresetNamed("Dark")
	restored, _ := loadJUCESynth(t)
	restored.renderBlock(noteOn)
	brightPeak := restored.measurePeak()

	require.NoError(t, restored.LoadState(original.requireState()))

	assert.Equal(t, "200.0 Hz", *restored.getParameter("Cutoff").Display)
	restored.renderBlock()
	assert.Less(t, restored.measurePeak(), 0.6*brightPeak)
}

func TestJUCELatencyChangeRestartsThePlugin(t *testing.T) {
	host, _ := loadJUCESynth(t)

	host.setValue("Lookahead", 1)
	host.pollUntil("the restart request", func(changes plugin.Changes) bool { return changes.NeedsRestart })
	require.NoError(t, host.Plugin.(plugin.Restarter).Restart())

	assert.Equal(t, 64, host.LatencyFrames())
	assertNoteSounds(t, host)
}

func TestJUCEWindowEditsAParameter(t *testing.T) {
	host, display := loadJUCESynth(t)

	cutoff := dragControl(host, display, "Cutoff", image.Pt(160, 20), image.Pt(150, 20))

	assert.Less(t, cutoff, 0.4)
}

func TestEveryZamEffectPassesAudio(t *testing.T) {
	forEachPlugin(t, listZamBundles(
		"ZaMaximX2", "ZaMultiComp", "ZaMultiCompX2", "ZamAutoSat", "ZamComp", "ZamCompX2", "ZamDelay", "ZamDynamicEQ", "ZamEQ2",
		"ZamGEQ31", "ZamGate", "ZamGateX2", "ZamGrains", "ZamHeadX2", "ZamPhono", "ZamTube", "ZamVerb",
	), assertEffectPassesAudio)
}

// runWithYoshimi runs test in a new process, because Yoshimi keeps FLTK's global lock on the thread that first
// loads it, and each test has its own thread.
func runWithYoshimi(t *testing.T, test func(t *testing.T, host *testHost)) {
	t.Helper()
	const childVariable = "PLUGHOP_TEST_IS_CHILD"
	if os.Getenv(childVariable) != "" {
		test(t, loadPlugin(t, yoshimi))
		return
	}
	yoshimi.resolvePath(t)
	child := exec.Command(os.Args[0], "-test.run=^"+t.Name()+"$", "-test.timeout=1m")
	child.Env = append(os.Environ(), childVariable+"=1")
	output, err := child.CombinedOutput()
	require.NoError(t, err, string(output))
}

func TestLV2ProgramsAreListedAsPresets(t *testing.T) {
	runWithYoshimi(t, func(t *testing.T, host *testHost) {
		assert.Contains(t, host.ListPresetNames(), "Arpeggios -> Arpeggio1")
	})
}

func TestExternalLV2WindowClosesAndReopens(t *testing.T) {
	runWithYoshimi(t, assertWindowReopens)
}

func TestLV2StatePastTheLimitIsRefused(t *testing.T) {
	host := loadPlugin(t, newLV2Bundle("state"))
	host.setValue("State Size", api.MaxStateBytes>>10+1)
	host.renderBlock()

	_, err := host.SaveState()

	require.Error(t, err)
	assert.Equal(t, api.ErrorCodeLimitExceeded, api.ToErrorBody(err).Code)
}
