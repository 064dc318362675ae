//go:build linux && cgo

package lv2

import (
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func TestRingBufferDeliversEveryAcceptedMessageInOrder(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		ring := newRingBuffer(61)
		var accepted, delivered []string
		for _, batch := range rapid.SliceOf(rapid.SliceOf(rapid.StringN(0, 70, 70))).Draw(t, "batches") {
			for _, message := range batch {
				if ring.push(len(accepted), []byte(message)) {
					accepted = append(accepted, message)
				}
			}
			for tag, message := range ring.drain {
				require.Equal(t, len(delivered), tag)
				delivered = append(delivered, string(message))
			}
		}
		require.Equal(t, accepted, delivered)
	})
}
