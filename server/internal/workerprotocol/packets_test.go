package workerprotocol

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzEventPacketRoundTrips(f *testing.F) {
	f.Add(EncodeEventPacket(EventPacket{Kind: PacketTempo, Value: 120}))
	f.Add(EncodeEventPacket(EventPacket{Sequence: 7, Frame: 1 << 40, Events: make([]byte, 32)}))
	f.Fuzz(func(t *testing.T, encoded []byte) {
		if len(encoded) >= packetHeaderBytes {
			require.Equal(t, encoded, EncodeEventPacket(DecodeEventPacket(encoded)))
		}
	})
}
