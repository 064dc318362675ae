package plugin

// MIDI 1.0 channel message types: the high four bits of the status byte.
const (
	MIDINoteOff         = 0x80
	MIDINoteOn          = 0x90
	MIDIPolyPressure    = 0xA0
	MIDIControlChange   = 0xB0
	MIDIProgramChange   = 0xC0
	MIDIChannelPressure = 0xD0
	MIDIPitchBend       = 0xE0
)

// The controller numbers of the pedals that hold notes.
const (
	MIDISustainController   = 64
	MIDISostenutoController = 66
)

// Ranges of MIDI 1.0.
const (
	MIDIChannelCount    = 16
	MIDINoteCount       = 128
	midiMaxDataByte     = 127
	midiPitchBendCenter = 8192
)

// MessageType returns one of the message type constants. A note-on with velocity 0 is a MIDINoteOff.
func (e MIDIEvent) MessageType() byte {
	if e.Data[0]&0xF0 == MIDINoteOn && e.Data[2] == 0 {
		return MIDINoteOff
	}
	return e.Data[0] & 0xF0
}

// Channel returns the channel in 0..15.
func (e MIDIEvent) Channel() int {
	return int(e.Data[0] & 0x0F)
}

// NormalizeData returns the data byte Data[index] scaled to 0..1.
func (e MIDIEvent) NormalizeData(index int) float64 {
	return float64(e.Data[index]) / midiMaxDataByte
}

// NormalizePitchBend returns the value of a MIDIPitchBend message in -1..1. The center is exactly 0.
func (e MIDIEvent) NormalizePitchBend() float64 {
	return float64(int(e.Data[2])<<7|int(e.Data[1]))/midiPitchBendCenter - 1
}
