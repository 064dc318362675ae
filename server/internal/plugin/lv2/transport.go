//go:build linux && cgo

package lv2

import (
	"math"

	"plughop/server/internal/plugin"
)

// hostControl is a control input that the host sets for each block.
type hostControl struct {
	value    *float32
	getValue func(*plugin.Block) float64
}

// hostControlledDesignations holds the lv2:designation of each control input that is not a parameter.
var hostControlledDesignations = map[string]func(*plugin.Block) float64{
	nsCore + "enabled":        func(*plugin.Block) float64 { return 1 },
	nsCore + "freeWheeling":   func(b *plugin.Block) float64 { return boolToFloat(b.IsOffline) },
	nsTime + "speed":          func(b *plugin.Block) float64 { return boolToFloat(b.Transport.IsPlaying) },
	nsTime + "beatsPerMinute": func(b *plugin.Block) float64 { return b.Transport.BeatsPerMinute },
	nsTime + "beatsPerBar":    func(b *plugin.Block) float64 { return float64(b.Transport.TimeSignatureNumerator) },
	nsTime + "beatUnit":       func(b *plugin.Block) float64 { return float64(b.Transport.TimeSignatureDenominator) },
}

func boolToFloat(value bool) float64 {
	if value {
		return 1
	}
	return 0
}

// writeTransport sends a time:Position only when the transport differs from what the plugin extrapolates,
// because some plugins restart their LFOs and sequencers on each one.
func (p *instance) writeTransport(block *plugin.Block) {
	for _, control := range p.hostControls {
		*control.value = float32(control.getValue(block))
	}

	transport := block.Transport
	quarterNotesPerFrame := transport.BeatsPerMinute / 60 / float64(p.config.SampleRate)
	if !isContinuous(p.expectedTransport, transport, quarterNotesPerFrame/2) {
		position := p.builder.buildPosition(transport, p.config.SampleRate)
		for _, input := range p.positionInputs {
			input.appendMessage(position)
		}
		p.expectedTransport = transport
	}
	if transport.IsPlaying {
		p.expectedTransport.PositionQuarterNotes += quarterNotesPerFrame * float64(block.FrameCount)
	}
}

func isContinuous(expected, actual plugin.Transport, toleranceQuarterNotes float64) bool {
	return actual.IsPlaying == expected.IsPlaying &&
		actual.BeatsPerMinute == expected.BeatsPerMinute &&
		actual.TimeSignatureNumerator == expected.TimeSignatureNumerator &&
		actual.TimeSignatureDenominator == expected.TimeSignatureDenominator &&
		math.Abs(actual.PositionQuarterNotes-expected.PositionQuarterNotes) <= toleranceQuarterNotes
}

func (b *atomBuilder) buildPosition(transport plugin.Transport, sampleRate int) atom {
	u := b.urids
	beatsPerQuarterNote := float64(transport.TimeSignatureDenominator) / 4
	b.startObject(u.timePosition)
	b.addProperty(u.timeFrame, u.atomLong, transport.PositionSeconds()*float64(sampleRate))
	b.addProperty(u.timeSpeed, u.atomFloat, boolToFloat(transport.IsPlaying))
	b.addProperty(u.timeBar, u.atomLong, float64(transport.BarIndex()))
	b.addProperty(u.timeBarBeat, u.atomFloat, (transport.PositionQuarterNotes-transport.BarStartQuarterNotes)*beatsPerQuarterNote)
	b.addProperty(u.timeBeat, u.atomDouble, transport.PositionQuarterNotes*beatsPerQuarterNote)
	b.addProperty(u.timeBeatUnit, u.atomInt, float64(transport.TimeSignatureDenominator))
	b.addProperty(u.timeBeatsPerBar, u.atomFloat, float64(transport.TimeSignatureNumerator))
	b.addProperty(u.timeBeatsPerMinute, u.atomFloat, transport.BeatsPerMinute)
	return b.getAtom()
}
