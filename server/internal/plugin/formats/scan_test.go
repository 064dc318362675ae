//go:build linux && cgo

package formats_test

import (
	"bytes"
	"debug/elf"
	"encoding/binary"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/plugin"
	"plughop/server/internal/plugin/formats"
)

// copyBundle returns the paths of a renamed copy and of its shared library.
func copyBundle(t *testing.T, b bundle) (bundlePath, binaryPath string) {
	t.Helper()
	bundlePath = filepath.Join(t.TempDir(), "renamed copy #1."+string(b.format))
	require.NoError(t, exec.Command("cp", "-R", b.resolvePath(t), bundlePath).Run())
	return bundlePath, plugin.ListPresetFiles(bundlePath, ".so", ".clap")[0]
}

func TestScanResultDoesNotDependOnTheInstallPath(t *testing.T) {
	for b, expected := range map[bundle]plugin.Descriptor{
		newLV2Bundle("probe"): {ID: "lv2:urn:plughop:test:probe", Name: "Test Probe", Kind: api.PluginKindInstrument},
		newLV2Bundle("gain"):  {ID: "lv2:urn:plughop:test:gain", Name: "Test Gain", Kind: api.PluginKindEffect},
		dpfVST3:               {ID: "vst3:2046504473616C637344685000000000", Name: "Test DPF Synth", Kind: api.PluginKindInstrument, HasWindow: true},
		dpfCLAP:               {ID: "clap:plughop.test.dpf_synth", Name: "Test DPF Synth", Kind: api.PluginKindInstrument, HasWindow: true},
	} {
		expected.Vendor, expected.Format = "Plughop", b.format
		expected.BundlePath, _ = copyBundle(t, b)

		descriptors, err := newLoader(t, b.format).ScanBundle(expected.BundlePath)

		require.NoError(t, err)
		assert.Equal(t, []plugin.Descriptor{expected}, descriptors)
	}
}

func TestScanGivesTheReasonForADamagedBinary(t *testing.T) {
	const machineFieldOffset = 18
	for expectedReason, damageBinary := range map[string]func([]byte) []byte{
		"is truncated after 5000 bytes": func(content []byte) []byte { return content[:5000] },
		"is truncated after 0 bytes":    func([]byte) []byte { return nil },
		"is not a Linux shared library": func(content []byte) []byte { return append([]byte("MZ"), content...) },
		"has the wrong architecture: it is built for s390": func(content []byte) []byte {
			binary.NativeEndian.PutUint16(content[machineFieldOffset:], uint16(elf.EM_S390))
			return content
		},
		"needs the missing library libQ.so.6": func(content []byte) []byte {
			return bytes.ReplaceAll(content, []byte("libc.so.6"), []byte("libQ.so.6"))
		},
	} {
		for _, b := range probeInstruments {
			bundlePath, binaryPath := copyBundle(t, b)
			content, err := os.ReadFile(binaryPath)
			require.NoError(t, err)
			writeFile(t, binaryPath, damageBinary(content))

			descriptors, err := newLoader(t, b.format).ScanBundle(bundlePath)

			assert.Empty(t, descriptors)
			assert.ErrorContains(t, err, expectedReason, b.format)
		}
	}
}

func TestScanNamesThePlatformOfAForeignVST3Bundle(t *testing.T) {
	bundlePath := filepath.Join(t.TempDir(), "Synth.vst3")
	writeFile(t, filepath.Join(bundlePath, "Contents", "x86_64-win", "Synth.vst3"), nil)

	_, err := newLoader(t, api.PluginFormatVst3).ScanBundle(bundlePath)

	assert.ErrorContains(t, err, "wrong architecture: it is built for x86_64-win")
}

func TestScanNamesAnUnsupportedLV2Feature(t *testing.T) {
	bundlePath, _ := copyBundle(t, newLV2Bundle("probe"))
	manifestPath := filepath.Join(bundlePath, "manifest.ttl")
	manifest, err := os.ReadFile(manifestPath)
	require.NoError(t, err)
	writeFile(t, manifestPath, append(manifest, "<urn:plughop:test:probe> lv2:requiredFeature <urn:example:feature> ."...))

	_, err = newLoader(t, api.PluginFormatLv2).ScanBundle(bundlePath)

	assert.EqualError(t, err, "Test Probe: the plugin requires the unsupported LV2 feature urn:example:feature")
}

func TestUnknownFormatHasNoLoader(t *testing.T) {
	_, err := formats.NewLoader(api.PluginFormatBuiltin)

	assert.EqualError(t, err, `plugin format "builtin" is not supported`)
}
