//go:build linux && cgo

package lv2

import (
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzAtomItemsStayWithinTheirContainer(f *testing.F) {
	urids := &knownURIDs{atomObject: 1, atomBool: 2, atomInt: 3, atomLong: 4, atomFloat: 5, atomDouble: 6}
	builder := atomBuilder{urids: urids}
	builder.startObject(7)
	builder.addProperty(8, urids.atomFloat, 0.5)
	builder.addProperty(9, urids.atomLong, 3)
	f.Add([]byte(builder.getAtom()))
	f.Fuzz(func(t *testing.T, data []byte) {
		container := parseAtom(slices.Clip(data))
		byteCount := 0
		for prefix, item := range container.iterateItems {
			byteCount += len(prefix) + len(item)
			if !math.IsNaN(urids.decodeNumber(item)) {
				require.Zero(t, urids.getObjectType(item))
			}
		}
		require.LessOrEqual(t, byteCount, len(container))
	})
}
