//go:build linux && cgo

package lv2

import "plughop/server/api"

const (
	midiEventBytes = itemPrefixBytes + atomHeaderBytes + atomAlignment
	// midiReserveBytes of an input sequence are kept for MIDI, so that other events never displace a note.
	midiReserveBytes = api.MaxEventCount * midiEventBytes
	minSequenceBytes = midiReserveBytes + 64<<10
)

// sequence is the buffer, in C memory, of an atom port.
type sequence struct {
	portIndex int
	urids     *knownURIDs
	bytes     []byte
}

func (s *sequence) resetInput() {
	putUint32Pair(s.bytes, objectHeaderBytes, uint32(s.urids.atomSequence))
}

// resetOutput tells the plugin the buffer's capacity.
func (s *sequence) resetOutput() {
	putUint32Pair(s.bytes, uint32(len(s.bytes)-atomHeaderBytes), uint32(s.urids.atomChunk))
}

// getMaxMessageSize returns the size of the largest atom that appendMessage adds to an empty sequence.
func (s *sequence) getMaxMessageSize() int {
	return len(s.bytes) - midiReserveBytes - atomHeaderBytes - objectHeaderBytes - itemPrefixBytes - atomAlignment
}

// appendMessage adds an event at frame 0, unless that would use the MIDI reserve.
func (s *sequence) appendMessage(event atom) bool {
	return s.appendEvent(0, event, midiReserveBytes)
}

// appendEvent returns false, and appends nothing, unless reserveBytes stay free.
func (s *sequence) appendEvent(frameOffset int, event atom, reserveBytes int) bool {
	start := atomHeaderBytes + int(byteOrder.Uint32(s.bytes))
	end := start + itemPrefixBytes + padSize(len(event))
	if end+reserveBytes > len(s.bytes) {
		return false
	}
	byteOrder.PutUint64(s.bytes[start:], uint64(frameOffset))
	copy(s.bytes[start+itemPrefixBytes:], event)
	byteOrder.PutUint32(s.bytes, uint32(end-atomHeaderBytes))
	return true
}

// getOutput returns the sequence that the plugin wrote, or nil if it wrote none.
func (s *sequence) getOutput() atom {
	if output := parseAtom(s.bytes); output != nil && output.getType() == s.urids.atomSequence {
		return output
	}
	return nil
}
