package engine

import (
	"math"

	"plughop/server/internal/plugin"
)

// maxSafeLevel is +18 dBFS. A loud chord stays below it, and an unstable filter exceeds it within a block.
const maxSafeLevel = 8

// measureChannelPeak returns the largest magnitude in channel, or NaN if it holds one. Without the sign
// bit, float32 bit patterns sort like magnitudes, with NaN above infinity.
func measureChannelPeak(channel []float32) float32 {
	const signBit = 1 << 31
	var peakBits uint32
	for _, sample := range channel {
		peakBits = max(peakBits, math.Float32bits(sample)&^signBit)
	}
	return math.Float32frombits(peakBits)
}

func measurePeak(buffer plugin.StereoBuffer) float32 {
	return max(measureChannelPeak(buffer[0]), measureChannelPeak(buffer[1]))
}

// isLevelSafe reports whether buffer is free of NaN, infinity and levels above maxSafeLevel.
func isLevelSafe(buffer plugin.StereoBuffer) bool {
	return measurePeak(buffer) <= maxSafeLevel
}
