package engine

import (
	"math"

	"plughop/server/internal/plugin"
)

const (
	secondsPerMinute         = 60
	quarterNotesPerWholeNote = 4
)

// defaultTransport runs from the start, because arpeggiators and synced delays need a moving position.
var defaultTransport = plugin.Transport{
	BeatsPerMinute:           120,
	TimeSignatureNumerator:   4,
	TimeSignatureDenominator: 4,
	IsPlaying:                true,
}

func advanceTransport(transport *plugin.Transport, seconds float64) {
	if !transport.IsPlaying {
		return
	}
	transport.PositionQuarterNotes += seconds * transport.BeatsPerMinute / secondsPerMinute
	barLength := quarterNotesPerWholeNote * float64(transport.TimeSignatureNumerator) / float64(transport.TimeSignatureDenominator)
	elapsedBarCount := math.Floor((transport.PositionQuarterNotes - transport.BarStartQuarterNotes) / barLength)
	transport.BarStartQuarterNotes += elapsedBarCount * barLength
}
