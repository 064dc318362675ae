package plugin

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

// NewSilentBlock returns a block with silent input, no events and a stopped transport at 120 BPM in 4/4.
func NewSilentBlock(frameCount int) *Block {
	return &Block{
		FrameCount: frameCount,
		Input:      NewStereoBuffer(frameCount),
		Output:     NewStereoBuffer(frameCount),
		Transport:  Transport{BeatsPerMinute: 120, TimeSignatureNumerator: 4, TimeSignatureDenominator: 4},
	}
}
