package plugin

import "math"

const (
	secondsPerMinute         = 60
	quarterNotesPerWholeNote = 4
)

// Transport is the musical time at a block's first frame.
type Transport struct {
	BeatsPerMinute           float64
	PositionQuarterNotes     float64
	BarStartQuarterNotes     float64
	TimeSignatureNumerator   int
	TimeSignatureDenominator int
	IsPlaying                bool
}

// BarIndex returns the zero-based number of the current bar, assuming a constant time signature.
func (t Transport) BarIndex() int {
	return int(math.Round(t.BarStartQuarterNotes / t.countQuarterNotesPerBar()))
}

// PositionSeconds returns the song position, assuming a constant tempo.
func (t Transport) PositionSeconds() float64 {
	if t.BeatsPerMinute <= 0 {
		return 0
	}
	return t.PositionQuarterNotes * secondsPerMinute / t.BeatsPerMinute
}

// Advance moves a playing transport forward by seconds.
func (t *Transport) Advance(seconds float64) {
	if t.IsPlaying {
		t.PositionQuarterNotes += seconds * t.BeatsPerMinute / secondsPerMinute
		t.AlignBarStart()
	}
}

// AlignBarStart moves the bar start by whole bars to the bar that holds the position.
func (t *Transport) AlignBarStart() {
	barLength := t.countQuarterNotesPerBar()
	t.BarStartQuarterNotes += barLength * math.Floor((t.PositionQuarterNotes-t.BarStartQuarterNotes)/barLength)
}

func (t Transport) countQuarterNotesPerBar() float64 {
	return quarterNotesPerWholeNote * float64(max(t.TimeSignatureNumerator, 1)) / float64(max(t.TimeSignatureDenominator, 1))
}
