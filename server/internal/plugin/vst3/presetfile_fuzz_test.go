//go:build linux && cgo

package vst3

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzAcceptedPresetFileRoundTrips(f *testing.F) {
	example, err := exampleFile.encode()
	require.NoError(f, err)
	f.Add(example)
	f.Fuzz(func(t *testing.T, data []byte) {
		file, err := decodePresetFile(data)
		if err != nil {
			require.ErrorIs(t, err, errInvalidPresetFile)
			return
		}
		encoded, err := file.encode()
		require.NoError(t, err)
		decoded, err := decodePresetFile(encoded)
		require.NoError(t, err)
		require.Equal(t, string(file.componentState), string(decoded.componentState))
		require.Equal(t, string(file.controllerState), string(decoded.controllerState))
	})
}
