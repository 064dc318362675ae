package resample_test

import (
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"plughop/server/internal/plugin"
	"plughop/server/internal/resample"
)

// settleFrameCount skips the filter's response to the start of the signal.
const settleFrameCount = 200

// convertSine converts one second of a full-scale sine, in blocks of an odd size.
func convertSine(frequency float64, inputRate, outputRate int) (output []float32) {
	input := make([]float32, inputRate)
	for index := range input {
		input[index] = float32(math.Sin(2 * math.Pi * frequency * float64(index) / float64(inputRate)))
	}
	converter := resample.NewConverter(inputRate, outputRate)
	for block := range slices.Chunk(input, 37) {
		output = append(output, converter.Convert(plugin.StereoBuffer{block, block})[1]...)
	}
	return output
}

func TestSineKeepsItsDurationLevelAndFrequency(t *testing.T) {
	const frequency = 997
	for _, rates := range [][2]int{{44_100, 48_000}, {48_000, 44_100}, {192_000, 48_000}} {
		output := convertSine(frequency, rates[0], rates[1])

		// Each sample of a pure sine follows from the two before it.
		factor, largestError := 2*math.Cos(2*math.Pi*frequency/float64(rates[1])), 0.0
		for index := settleFrameCount; index < len(output); index++ {
			largestError = max(largestError, math.Abs(float64(output[index]+output[index-2])-factor*float64(output[index-1])))
		}
		assert.Len(t, output, rates[1])
		assert.InDelta(t, 1, slices.Max(output[settleFrameCount:]), 0.001, rates)
		assert.Less(t, largestError, 1e-4, rates)
	}
}

func TestFrequencyAboveTheOutputRangeIsRemoved(t *testing.T) {
	assert.Less(t, slices.Max(convertSine(30_000, 96_000, 48_000)[settleFrameCount:]), float32(0.001))
}

func TestEqualRatesChangeNoSample(t *testing.T) {
	input := plugin.StereoBuffer{{1, 2}, {3, 4}}

	assert.Equal(t, input, resample.NewConverter(48_000, 48_000).Convert(input))
}
