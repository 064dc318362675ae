//go:build linux && cgo

package formats_test

import (
	"math"
	"os"
	"path/filepath"
	"runtime"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/plugin"
	"plughop/server/internal/plugin/formats"
	"plughop/server/internal/testenv"
)

const (
	sampleRate = 48000
	frameCount = 128
	// tolerance covers float32 rounding.
	tolerance   = 1e-6
	pollTimeout = 20 * time.Second
)

// bundle locates a plugin. Either makeTarget builds it, or debianPackage installs it.
type bundle struct {
	format        api.PluginFormat
	path          string
	makeTarget    string
	debianPackage string
	// nativeID avoids the scan of a large bundle. Without it, the bundle's first plugin is used.
	nativeID string
}

var (
	dpfVST3   = bundle{format: api.PluginFormatVst3, path: "vst3/dpf_synth.vst3", makeTarget: "dpf"}
	dpfCLAP   = bundle{format: api.PluginFormatClap, path: "clap/dpf_synth.clap", makeTarget: "dpf"}
	clapSynth = bundle{format: api.PluginFormatClap, path: "clap/clap_synth.clap", makeTarget: "clap"}
	monosynth = bundle{
		format: api.PluginFormatLv2, path: "/usr/lib/lv2/calf.lv2", debianPackage: "calf-plugins",
		nativeID: "http://calf.sourceforge.net/plugins/Monosynth",
	}
)

func newLV2Bundle(name string) bundle {
	return bundle{format: api.PluginFormatLv2, path: "lv2/" + name + ".lv2", makeTarget: "lv2"}
}

func (b bundle) resolvePath(t *testing.T) string {
	t.Helper()
	if b.makeTarget != "" {
		return filepath.Join(testenv.BuildTestPlugins(t, b.makeTarget), b.path)
	}
	return testenv.RequirePath(t, b.path, b.debianPackage)
}

func newLoader(t *testing.T, format api.PluginFormat) plugin.Loader {
	t.Helper()
	runtime.LockOSThread()
	t.Cleanup(runtime.UnlockOSThread)
	loader, err := formats.NewLoader(format)
	require.NoError(t, err)
	return loader
}

func writeFile(t *testing.T, path string, content []byte) {
	t.Helper()
	require.NoError(t, os.MkdirAll(filepath.Dir(path), 0o755))
	require.NoError(t, os.WriteFile(path, content, 0o644))
}

// testHost drives one plugin from the test's goroutine.
type testHost struct {
	plugin.Plugin
	t     *testing.T
	block *plugin.Block
}

func loadPlugin(t *testing.T, b bundle) *testHost {
	t.Helper()
	loader := newLoader(t, b.format)
	descriptor := plugin.Descriptor{ID: plugin.FormatID(b.format, b.nativeID), BundlePath: b.resolvePath(t)}
	if b.nativeID == "" {
		descriptors, err := loader.ScanBundle(descriptor.BundlePath)
		require.NoError(t, err)
		descriptor = descriptors[0]
	}
	loaded, err := loader.LoadPlugin(descriptor, plugin.Config{SampleRate: sampleRate, MaxFrameCount: frameCount})
	require.NoError(t, err)
	t.Cleanup(loaded.Close)
	return &testHost{Plugin: loaded, t: t, block: plugin.NewSilentBlock(frameCount)}
}

func forEachPlugin(t *testing.T, bundles []bundle, test func(t *testing.T, host *testHost)) {
	for _, b := range bundles {
		t.Run(filepath.Base(b.path), func(t *testing.T) { test(t, loadPlugin(t, b)) })
	}
}

func (h *testHost) getParameter(name string) api.Parameter {
	h.t.Helper()
	parameters := h.ListParameters()
	index := slices.IndexFunc(parameters, func(p api.Parameter) bool { return p.Name == name })
	require.NotEqual(h.t, -1, index, "no parameter is named %q", name)
	return parameters[index]
}

func (h *testHost) listParameterNames() (names []string) {
	for _, parameter := range h.ListParameters() {
		names = append(names, parameter.Name)
	}
	return names
}

func (h *testHost) setValue(name string, value float64) {
	h.t.Helper()
	h.SetParameter(h.getParameter(name).Index, value)
}

func (h *testHost) loadPresetNamed(name string) {
	h.t.Helper()
	require.NoError(h.t, h.LoadPreset(slices.Index(h.ListPresetNames(), name)))
}

func (h *testHost) requireState() []byte {
	h.t.Helper()
	state, err := h.SaveState()
	require.NoError(h.t, err)
	require.NotEmpty(h.t, state)
	return state
}

func (h *testHost) setConstantInput(left, right float32) {
	h.block.Input = plugin.StereoBuffer{slices.Repeat([]float32{left}, frameCount), slices.Repeat([]float32{right}, frameCount)}
}

// renderBlock returns the last left and right sample.
func (h *testHost) renderBlock(events ...plugin.MIDIEvent) []float32 {
	h.block.MIDIEvents = events
	h.ProcessBlock(h.block)
	return []float32{h.block.Output[0][frameCount-1], h.block.Output[1][frameCount-1]}
}

// measurePeak returns the left channel's peak over a quarter of a second.
func (h *testHost) measurePeak() (peak float64) {
	for range sampleRate / 4 / frameCount {
		h.renderBlock()
		for _, sample := range h.block.Output[0] {
			peak = max(peak, math.Abs(float64(sample)))
		}
	}
	return peak
}

// pollUntil renders and polls, as the worker does, until isDone returns true.
func (h *testHost) pollUntil(description string, isDone func(plugin.Changes) bool) {
	h.t.Helper()
	const pollInterval = 10 * time.Millisecond
	deadline := time.Now().Add(pollTimeout)
	for h.renderBlock(); !isDone(h.PollChanges()); h.renderBlock() {
		require.True(h.t, time.Now().Before(deadline), "timed out waiting for %s", description)
		time.Sleep(pollInterval)
	}
}

func newMIDIEvent(frameOffset int, data ...byte) plugin.MIDIEvent {
	event := plugin.MIDIEvent{FrameOffset: frameOffset, Length: len(data)}
	copy(event.Data[:], data)
	return event
}

var (
	noteOn  = newMIDIEvent(0, plugin.MIDINoteOn, 69, 127)
	noteOff = newMIDIEvent(0, plugin.MIDINoteOff, 69, 0)
)

func TestMain(m *testing.M) {
	// Plugins write their settings to HOME.
	homeDirectory, err := os.MkdirTemp("", "plughop-formats-")
	if err != nil {
		panic(err)
	}
	defer os.RemoveAll(homeDirectory)
	os.Setenv("HOME", homeDirectory)
	for _, name := range []string{"DISPLAY", "WAYLAND_DISPLAY", "XDG_CONFIG_HOME", "XDG_DATA_HOME", "XDG_CACHE_HOME"} {
		os.Unsetenv(name)
	}
	defer stopDisplayServer()
	m.Run()
}
