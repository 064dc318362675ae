//go:build linux && cgo

package formats_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzCorruptedLV2StateLeavesAPluginThatCanSave(f *testing.F) {
	f.Add(uint16(400), uint8(20), "")
	f.Add(uint16(500), uint8(0), "1e999 ; \x00")
	f.Fuzz(func(t *testing.T, offset uint16, removedCount uint8, insertion string) {
		host := loadPlugin(t, newLV2Bundle("state"))
		state := host.requireState()
		start := int(offset) % len(state)
		corrupted := slices.Concat(state[:start], []byte(insertion), state[min(start+int(removedCount), len(state)):])

		if host.LoadState(corrupted) != nil {
			require.Equal(t, state, host.requireState())
		}
		require.NoError(t, host.LoadState(host.requireState()))
	})
}
