package plugin

import "math"

// StereoBuffer holds the left and right channel, which have the same length.
type StereoBuffer [2][]float32

// Block is the input and output of one ProcessBlock call. The caller owns its memory, and a plugin
// keeps no reference to it.
type Block struct {
	// FrameCount is in 1..Config.MaxFrameCount, and is the length of each channel.
	FrameCount int
	// Input is silence for an instrument. It never shares memory with Output.
	Input  StereoBuffer
	Output StereoBuffer
	// MIDIEvents is sorted by FrameOffset, and holds at most api.MaxEventCount events.
	MIDIEvents []MIDIEvent
	Transport  Transport
	// IsOffline reports a render that is not bound to real time, such as a DAW's bounce.
	IsOffline bool
}

// MIDIEvent is one MIDI 1.0 channel message.
type MIDIEvent struct {
	FrameOffset int
	Length      int
	Data        [3]byte
}

// Transport is the musical time at a block's first frame.
type Transport struct {
	BeatsPerMinute           float64
	PositionQuarterNotes     float64
	BarStartQuarterNotes     float64
	TimeSignatureNumerator   int
	TimeSignatureDenominator int
	IsPlaying                bool
}

// NewSilentBlock returns a block with silent input, no events and a stopped transport at 120 BPM in 4/4.
func NewSilentBlock(frameCount int) *Block {
	return &Block{
		FrameCount: frameCount,
		Input:      StereoBuffer{make([]float32, frameCount), make([]float32, frameCount)},
		Output:     StereoBuffer{make([]float32, frameCount), make([]float32, frameCount)},
		Transport:  Transport{BeatsPerMinute: 120, TimeSignatureNumerator: 4, TimeSignatureDenominator: 4},
	}
}

// BarIndex returns the zero-based number of the current bar, assuming a constant time signature.
func (t Transport) BarIndex() int {
	quarterNotesPerBar := 4 * float64(max(t.TimeSignatureNumerator, 1)) / float64(max(t.TimeSignatureDenominator, 1))
	return int(math.Round(t.BarStartQuarterNotes / quarterNotesPerBar))
}

// PositionSeconds returns the song position, assuming a constant tempo.
func (t Transport) PositionSeconds() float64 {
	if t.BeatsPerMinute <= 0 {
		return 0
	}
	return t.PositionQuarterNotes * 60 / t.BeatsPerMinute
}

// ClearOutput fills the output with silence.
func (b *Block) ClearOutput() {
	clear(b.Output[0])
	clear(b.Output[1])
}
