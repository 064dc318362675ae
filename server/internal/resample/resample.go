// Package resample converts a stereo stream to another sample rate.
package resample

import (
	"math"

	"plughop/server/internal/plugin"
)

const (
	// baseTapCount is the filter's length in frames of the lower sample rate.
	baseTapCount = 32
	// With linear interpolation between this many phases, the error is below -90 dB.
	phaseCount = 256
	// cutoffFraction is a share of the lower Nyquist frequency. The rest is the filter's transition band.
	cutoffFraction = 0.92
)

// Converter is a windowed-sinc sample rate converter. Between equal rates it changes no sample.
type Converter struct {
	inputRate, outputRate int
	// kernels holds one filter for each phase, and one more for the interpolation.
	kernels [][]float32
	// pending holds the input from the first frame that the next output frame needs.
	pending plugin.StereoBuffer
	// position is that output frame's offset in pending, in units of 1/outputRate frames, so it does not drift.
	position int
	output   plugin.StereoBuffer
}

// NewConverter takes two positive sample rates.
func NewConverter(inputRate, outputRate int) *Converter {
	bandwidth := min(1, float64(outputRate)/float64(inputRate))
	tapCount := 2 * int(math.Ceil(baseTapCount/2/bandwidth))
	converter := &Converter{inputRate: inputRate, outputRate: outputRate}
	for phase := range phaseCount + 1 {
		converter.kernels = append(converter.kernels, createKernel(tapCount, cutoffFraction*bandwidth, float64(phase)/phaseCount))
	}
	for channel := range converter.pending {
		converter.pending[channel] = make([]float32, tapCount-1)
	}
	return converter
}

// createKernel returns a Blackman-windowed sinc. cutoff is a share of the input's Nyquist frequency.
func createKernel(tapCount int, cutoff, frameFraction float64) []float32 {
	kernel := make([]float32, tapCount)
	for tap := range kernel {
		distance := float64(tap-tapCount/2+1) - frameFraction
		sinc := cutoff
		if distance != 0 {
			sinc = math.Sin(math.Pi*cutoff*distance) / (math.Pi * distance)
		}
		angle := 2 * math.Pi * distance / float64(tapCount)
		kernel[tap] = float32(sinc * (0.42 + 0.5*math.Cos(angle) + 0.08*math.Cos(2*angle)))
	}
	return kernel
}

// Convert returns the output that input completes, which may be empty and is valid until the next call.
func (c *Converter) Convert(input plugin.StereoBuffer) plugin.StereoBuffer {
	if c.inputRate == c.outputRate {
		return input
	}
	inputFrameCount, endPosition := len(input[0]), c.position
	for channel := range input {
		pending, output := append(c.pending[channel], input[channel]...), c.output[channel][:0]
		for endPosition = c.position; endPosition < inputFrameCount*c.outputRate; endPosition += c.inputRate {
			output = append(output, c.interpolate(pending, endPosition))
		}
		c.pending[channel], c.output[channel] = append(pending[:0], pending[inputFrameCount:]...), output
	}
	c.position = endPosition - inputFrameCount*c.outputRate
	return c.output
}

func (c *Converter) interpolate(samples []float32, position int) float32 {
	phase, fraction := math.Modf(float64(position%c.outputRate) * phaseCount / float64(c.outputRate))
	lowerKernel, upperKernel := c.kernels[int(phase)], c.kernels[int(phase)+1]
	var lowerSum, upperSum float32
	for tap, sample := range samples[position/c.outputRate:][:len(lowerKernel)] {
		lowerSum += sample * lowerKernel[tap]
		upperSum += sample * upperKernel[tap]
	}
	return lowerSum + float32(fraction)*(upperSum-lowerSum)
}
