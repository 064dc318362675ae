// Package modulation computes the knob modulators that docs/protocol.md defines. Nothing in it allocates.
package modulation

import (
	"math"

	"plughop/server/api"
)

const millisecondsPerSecond = 1000

// Apply returns the modulated value, clamped to the knob's range. modulation is in -1..1.
func Apply(baseValue, minValue, maxValue, depth, modulation float64) float64 {
	return min(max(baseValue+depth*(maxValue-minValue)*modulation, minValue), maxValue)
}

// RandomSource yields uniform values in 0..1.
type RandomSource interface {
	Float64() float64
}

// Modulator is the state of one knob's modulation.
type Modulator struct {
	sampleRate float64
	random     RandomSource
	settings   api.Modulation

	// phase is in 0..1, for lfo and random.
	phase float64
	// previousTarget and target are the ends of the current random period.
	previousTarget, target float64
	// envelope is the output of follower and swell.
	envelope   float64
	isSwelling bool
}

// NewModulator returns a Modulator of the type none.
func NewModulator(sampleRate int, random RandomSource) Modulator {
	return Modulator{sampleRate: float64(sampleRate), random: random, settings: api.Modulation{Type: api.ModulationTypeNone}}
}

// Configure replaces the settings. The phase continues unless the type changes.
func (m *Modulator) Configure(settings api.Modulation) {
	isSameType := settings.Type == m.settings.Type
	m.settings = settings
	if !isSameType {
		m.Reset()
	}
}

// Reset returns to the initial state of the current type.
func (m *Modulator) Reset() {
	*m = Modulator{sampleRate: m.sampleRate, random: m.random, settings: m.settings}
	if m.settings.Type == api.ModulationTypeRandom {
		m.drawTarget()
	}
}

// HandleNoteOn restarts a swell.
func (m *Modulator) HandleNoteOn() {
	if m.settings.Type == api.ModulationTypeSwell {
		m.envelope, m.isSwelling = 0, true
	}
}

// Advance moves past frameCount frames whose peak magnitude was peakLevel.
func (m *Modulator) Advance(frameCount int, peakLevel float64) {
	seconds := float64(frameCount) / m.sampleRate
	milliseconds := seconds * millisecondsPerSecond
	switch m.settings.Type {
	case api.ModulationTypeLfo, api.ModulationTypeRandom:
		var periodCount float64
		periodCount, m.phase = math.Modf(m.phase + seconds*m.settings.RateHz)
		if periodCount > 0 && m.settings.Type == api.ModulationTypeRandom {
			m.drawTarget()
		}
	case api.ModulationTypeFollower:
		level, timeConstantMs := min(peakLevel, 1), m.settings.ReleaseMs
		if level > m.envelope {
			timeConstantMs = m.settings.AttackMs
		}
		m.envelope = level + (m.envelope-level)*math.Exp(-milliseconds/timeConstantMs)
	case api.ModulationTypeSwell:
		if m.isSwelling {
			m.envelope = min(m.envelope+milliseconds/m.settings.TimeMs, 1)
		}
	}
}

// Value returns the current output, in -1..1.
func (m *Modulator) Value() float64 {
	switch m.settings.Type {
	case api.ModulationTypeLfo:
		return evaluateShape(m.settings.Shape, m.phase)
	case api.ModulationTypeRandom:
		if m.phase >= m.settings.Smoothing {
			return m.target
		}
		return m.previousTarget + (m.target-m.previousTarget)*m.phase/m.settings.Smoothing
	default:
		return m.envelope
	}
}

func (m *Modulator) drawTarget() {
	m.previousTarget, m.target = m.target, 2*m.random.Float64()-1
}

func evaluateShape(shape api.LfoShape, phase float64) float64 {
	switch shape {
	case api.LfoShapeTri:
		return 1 - 4*math.Abs(math.Mod(phase+0.25, 1)-0.5)
	case api.LfoShapeSaw:
		return 2*phase - 1
	case api.LfoShapeSquare:
		if phase < 0.5 {
			return 1
		}
		return -1
	default:
		return math.Sin(2 * math.Pi * phase)
	}
}
