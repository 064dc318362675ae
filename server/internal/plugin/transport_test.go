package plugin

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAlignBarStartFindsTheBarThatHoldsThePosition(t *testing.T) {
	// After an upbeat of one quarter note, bars of 6/8 start at 1, 4, 7 and so on.
	for _, reportedBarStart := range []float64{1, 4, 7} {
		transport := Transport{PositionQuarterNotes: 5.5, BarStartQuarterNotes: reportedBarStart, TimeSignatureNumerator: 6, TimeSignatureDenominator: 8}

		transport.AlignBarStart()

		assert.Equal(t, 4.0, transport.BarStartQuarterNotes)
	}
}
