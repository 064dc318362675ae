package workerprotocol

import (
	"encoding/binary"
	"math"

	"plughop/server/internal/audiomessage"
)

// AudioBarrier is a packet that the worker echoes on the audio socket. It separates the answers for a
// player's previous audio socket from those for the current one.
const AudioBarrier = "\x00"

// PacketKind selects the fields of an EventPacket that are set.
type PacketKind byte

// The kinds of event packets.
const (
	// PacketEvents queues Events for Frame.
	PacketEvents PacketKind = iota
	// PacketTempo sets the tempo to Value beats per minute.
	PacketTempo
	// PacketVolume sets the volume to Value dB.
	PacketVolume
	// PacketRelease releases held notes and pedals.
	PacketRelease
)

const packetHeaderBytes = 25

// MaxPacketEventBytes is a multiple of an event's size. Longer Events are split across packets.
const MaxPacketEventBytes = 16 << 10

// MaxEventPacketBytes is the size of the largest encoded EventPacket.
const MaxEventPacketBytes = packetHeaderBytes + MaxPacketEventBytes

// EventPacket carries a control message straight to the audio thread, past any slow Command.
type EventPacket struct {
	Kind     PacketKind
	Sequence uint64
	Frame    int64
	Value    float64
	Events   audiomessage.Events
}

// EncodeEventPacket returns the encoding of packet.
func EncodeEventPacket(packet EventPacket) []byte {
	encoded := append(make([]byte, 0, packetHeaderBytes+len(packet.Events)), byte(packet.Kind))
	encoded = binary.LittleEndian.AppendUint64(encoded, packet.Sequence)
	encoded = binary.LittleEndian.AppendUint64(encoded, uint64(packet.Frame))
	encoded = binary.LittleEndian.AppendUint64(encoded, math.Float64bits(packet.Value))
	return append(encoded, packet.Events...)
}

// DecodeEventPacket decodes the result of EncodeEventPacket. Events aliases encoded.
func DecodeEventPacket(encoded []byte) EventPacket {
	return EventPacket{
		Kind:     PacketKind(encoded[0]),
		Sequence: binary.LittleEndian.Uint64(encoded[1:]),
		Frame:    int64(binary.LittleEndian.Uint64(encoded[9:])),
		Value:    math.Float64frombits(binary.LittleEndian.Uint64(encoded[17:])),
		Events:   encoded[packetHeaderBytes:],
	}
}
