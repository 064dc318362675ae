//go:build linux && cgo

package formats_test

import (
	"image"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/plugin"
)

var dpfSynths = []bundle{dpfVST3, dpfCLAP}

// dragControl opens the window, drags in it, and returns the parameter's value once an edit is reported.
func dragControl(host *testHost, display *testDisplay, parameterName string, start, end image.Point) float64 {
	host.t.Helper()
	require.NoError(host.t, host.OpenWindow())
	host.pollUntil("the control to be drawn", func(plugin.Changes) bool { return display.getColor(start) != 0 })
	index := host.getParameter(parameterName).Index

	display.dragPointer(leftButton, start, end)

	host.pollUntil("the edit", func(changes plugin.Changes) bool {
		return slices.ContainsFunc(changes.Values, func(change plugin.ValueChange) bool { return change.Index == index })
	})
	return host.getParameter(parameterName).Value
}

func TestWindowEditChangesTheParameterAndTheAudio(t *testing.T) {
	forEachPlugin(t, dpfSynths, func(t *testing.T, host *testHost) {
		level := dragControl(host, connectDisplay(t), "Level", image.Pt(300, 50), image.Pt(300, 60))

		assert.InDelta(t, 0.75, level, tolerance)
		host.renderBlock(noteOn)
		assert.InDelta(t, 0.75, host.block.Output[0][0], tolerance)
	})
}

func TestSetParameterUpdatesTheWindow(t *testing.T) {
	const sliderFillColor = 0xFF8000
	forEachPlugin(t, dpfSynths, func(t *testing.T, host *testHost) {
		display := connectDisplay(t)
		require.NoError(t, host.OpenWindow())

		host.setValue("Level", 1)

		host.pollUntil("a full slider", func(plugin.Changes) bool { return display.getColor(image.Pt(390, 50)) == sliderFillColor })
	})
}

func TestWindowFollowsTheEditorsSize(t *testing.T) {
	forEachPlugin(t, dpfSynths, func(t *testing.T, host *testHost) {
		display := connectDisplay(t)
		require.NoError(t, host.OpenWindow())
		host.pollUntil("the initial size", func(plugin.Changes) bool { return display.getVisibleBounds() == image.Rect(0, 0, 400, 100) })

		display.dragPointer(rightButton, image.Pt(10, 10), image.Pt(10, 10))

		host.pollUntil("the doubled size", func(plugin.Changes) bool { return display.getVisibleBounds() == image.Rect(0, 0, 800, 200) })
	})
}

func TestWindowClosesAndReopens(t *testing.T) {
	forEachPlugin(t, []bundle{monosynth, dpfVST3, dpfCLAP}, assertWindowReopens)
}

func assertWindowReopens(t *testing.T, host *testHost) {
	display := connectDisplay(t)
	for range 2 {
		require.NoError(t, host.OpenWindow())
		host.pollUntil("the window to open", func(plugin.Changes) bool { return !display.getVisibleBounds().Empty() })
		host.CloseWindow()
		host.pollUntil("the window to close", func(plugin.Changes) bool { return display.getVisibleBounds().Empty() })
	}
}

func TestEmbeddedLV2WindowEditsAParameter(t *testing.T) {
	host := loadPlugin(t, bundle{format: api.PluginFormatLv2, path: "/usr/lib/lv2/Nekobi.lv2", debianPackage: "dpf-plugins-lv2"})
	host.setValue("Cutoff", 60)

	cutoff := dragControl(host, connectDisplay(t), "Cutoff", image.Pt(208, 68), image.Pt(208, 48))

	assert.Greater(t, cutoff, 60.0)
}

func TestShowInterfaceLV2WindowEditsAParameter(t *testing.T) {
	host := loadPlugin(t, monosynth)
	host.setValue("Cutoff", 1000)

	cutoff := dragControl(host, connectDisplay(t), "Cutoff", image.Pt(311, 422), image.Pt(311, 402))

	assert.Greater(t, cutoff, 1000.0)
}

func TestOpenWindowFailsForAPluginWithoutOne(t *testing.T) {
	forEachPlugin(t, []bundle{newLV2Bundle("probe"), clapSynth}, func(t *testing.T, host *testHost) {
		assert.EqualError(t, host.OpenWindow(), "the plugin has no window")
	})
}

func TestOpenWindowFailsWithoutADisplayAndRenderingContinues(t *testing.T) {
	forEachPlugin(t, []bundle{monosynth, dpfVST3, dpfCLAP}, func(t *testing.T, host *testHost) {
		assert.ErrorContains(t, host.OpenWindow(), "cannot open X display")
		assertNoteSounds(t, host)
	})
}
