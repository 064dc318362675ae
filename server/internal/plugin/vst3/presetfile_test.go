//go:build linux && cgo

package vst3

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var exampleFile = presetFile{classID: strings.Repeat("AB", 16), componentState: []byte("audio"), controllerState: []byte("editor")}

func TestPresetFileRoundTrips(t *testing.T) {
	data, err := exampleFile.encode()
	require.NoError(t, err)

	decoded, err := decodePresetFile(data)

	require.NoError(t, err)
	assert.Equal(t, exampleFile, decoded)
}

func TestTruncatedPresetFileIsRejected(t *testing.T) {
	data, err := exampleFile.encode()
	require.NoError(t, err)

	for length := range data {
		_, err := decodePresetFile(data[:length])
		assert.ErrorIs(t, err, errInvalidPresetFile, "length %d", length)
	}
}
