//go:build linux && cgo

package formats_test

import (
	"math"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
)

func listZamBundles(names ...string) (bundles []bundle) {
	for _, format := range []api.PluginFormat{api.PluginFormatVst3, api.PluginFormatClap} {
		for _, name := range names {
			path := filepath.Join("/usr/lib", string(format), name+"."+string(format))
			bundles = append(bundles, bundle{format: format, path: path, debianPackage: "zam-plugins"})
		}
	}
	return bundles
}

func assertEffectPassesAudio(t *testing.T, host *testHost) {
	for frame := range frameCount {
		sample := float32(0.25 * math.Sin(2*math.Pi*float64(frame)/frameCount))
		host.block.Input[0][frame], host.block.Input[1][frame] = sample, sample
	}

	peak := host.measurePeak()

	assert.True(t, peak > 0.01 && peak < 2, "peak %g is not in 0.01..2", peak)
}

func TestThirdPartyEffectWithASidechainPassesAudio(t *testing.T) {
	forEachPlugin(t, listZamBundles("ZamComp", "ZamGateX2"), assertEffectPassesAudio)
}

func TestThirdPartyEffectReportsItsLatency(t *testing.T) {
	forEachPlugin(t, listZamBundles("ZaMaximX2"), func(t *testing.T, host *testHost) {
		assert.Equal(t, 480, host.LatencyFrames())
	})
}

func TestThirdPartyEffectParsesText(t *testing.T) {
	forEachPlugin(t, listZamBundles("ZamDelay"), func(t *testing.T, host *testHost) {
		value, isParsed := host.ParseValue(host.getParameter("LPF").Index, "600")

		require.True(t, isParsed)
		assert.InDelta(t, 600, value, 0.001)
	})
}
