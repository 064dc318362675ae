package engine

import (
	"time"

	"plughop/server/internal/plugin"
)

// fadeDuration is long enough that a level change does not click, and short enough to feel immediate.
const fadeDuration = 20 * time.Millisecond

// Ramp is a gain that moves linearly to its target within fadeDuration, and then equals it exactly.
type Ramp struct {
	gain, target, step  float32
	fadeFrameCount      int
	remainingFrameCount int
}

// NewRamp returns a Ramp that is constant at gain.
func NewRamp(sampleRate int, gain float32) Ramp {
	return Ramp{gain: gain, target: gain, fadeFrameCount: countFrames(fadeDuration, sampleRate)}
}

// SetTarget starts a fade from the current gain.
func (r *Ramp) SetTarget(target float32) {
	if target != r.target {
		r.target, r.remainingFrameCount = target, r.fadeFrameCount
		r.step = (target - r.gain) / float32(r.fadeFrameCount)
	}
}

// IsConstantAt reports whether the ramp has ended at gain.
func (r *Ramp) IsConstantAt(gain float32) bool {
	return r.remainingFrameCount == 0 && r.gain == gain
}

// Scale multiplies buffer by the gain and advances the ramp. A constant gain of 1 changes no bit.
func (r *Ramp) Scale(buffer plugin.StereoBuffer) {
	if r.IsConstantAt(1) {
		return
	}
	for index := range buffer[0] {
		gain := r.advanceFrame()
		buffer[0][index] *= gain
		buffer[1][index] *= gain
	}
}

func (r *Ramp) setConstant(gain float32) {
	r.gain, r.target, r.remainingFrameCount = gain, gain, 0
}

func (r *Ramp) advanceFrame() float32 {
	if r.remainingFrameCount > 0 {
		r.remainingFrameCount--
		r.gain = r.target - r.step*float32(r.remainingFrameCount)
	}
	return r.gain
}

func countFrames(duration time.Duration, sampleRate int) int {
	return int(duration * time.Duration(sampleRate) / time.Second)
}
