package plugin

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
)

func TestStateBufferOverwritesAfterASeek(t *testing.T) {
	buffer := NewStateBuffer(nil)
	buffer.WriteBytes([]byte("abcd"))
	buffer.SetPosition(3)
	buffer.WriteBytes([]byte("XY"))

	state, err := buffer.Bytes()

	require.NoError(t, err)
	assert.Equal(t, "abcXY", string(state))
}

func TestStateBufferReadsNothingPastTheEnd(t *testing.T) {
	buffer := NewStateBuffer([]byte("abc"))
	buffer.SetPosition(10)

	assert.Zero(t, buffer.ReadBytes(make([]byte, 4)))
}

func TestStateBufferReportsAnIgnoredWritePastTheLimit(t *testing.T) {
	buffer := NewStateBuffer(nil)
	buffer.SetPosition(api.MaxStateBytes)
	assert.False(t, buffer.WriteBytes([]byte{1}))
	buffer.SetPosition(0)
	buffer.WriteBytes([]byte{1})

	_, err := buffer.Bytes()

	assert.ErrorContains(t, err, "64 MiB")
}
