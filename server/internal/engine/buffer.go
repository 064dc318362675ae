package engine

import (
	"math"

	"plughop/server/internal/plugin"
)

// runawayLevel is +18 dBFS. A loud chord stays below it, and an unstable filter passes it within a block.
const runawayLevel = 8

// NewBuffer returns frameCount frames of silence.
func NewBuffer(frameCount int) plugin.StereoBuffer {
	return plugin.StereoBuffer{make([]float32, frameCount), make([]float32, frameCount)}
}

func sliceBuffer(buffer plugin.StereoBuffer, frameOffset, frameCount int) plugin.StereoBuffer {
	return plugin.StereoBuffer{buffer[0][frameOffset:][:frameCount], buffer[1][frameOffset:][:frameCount]}
}

func clearBuffer(buffer plugin.StereoBuffer) {
	clear(buffer[0])
	clear(buffer[1])
}

func copyBuffer(destination, source plugin.StereoBuffer) {
	copy(destination[0], source[0])
	copy(destination[1], source[1])
}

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

// isLevelSafe reports whether buffer is free of NaN, infinity and runaway levels.
func isLevelSafe(buffer plugin.StereoBuffer) bool {
	return measurePeak(buffer) <= runawayLevel
}
