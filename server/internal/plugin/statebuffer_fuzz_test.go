package plugin

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzStateBufferReadsBackAWriteAtAnyPosition(f *testing.F) {
	f.Add("state", int16(2), "overlapping")
	f.Add("", int16(9), "after a gap")
	f.Add("state", int16(-1), "x")
	f.Fuzz(func(t *testing.T, state string, position int16, written string) {
		buffer := NewStateBuffer([]byte(state))
		require.Equal(t, position >= 0, buffer.SetPosition(int(position)))
		start := buffer.Position()
		require.True(t, buffer.WriteBytes([]byte(written)))

		buffer.SetPosition(start)
		destination := make([]byte, len(written))
		require.Equal(t, written, string(destination[:buffer.ReadBytes(destination)]))
		require.Equal(t, max(len(state), start+len(written)), buffer.Size())
	})
}
