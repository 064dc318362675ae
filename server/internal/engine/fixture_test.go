package engine

import (
	"math"
	"slices"

	"plughop/server/api"
	"plughop/server/internal/audiomessage"
	"plughop/server/internal/plugin"
)

const (
	sampleRate = 48000
	// settleFrameCount covers a fault's hold time and the fade after it.
	settleFrameCount = api.MaxFrameCount
	// clickThreshold is far above the per-frame step of a fade, and far below the levels in these tests.
	clickThreshold = 0.005
)

// fakeProcessor has one parameter, and maps each input sample through transfer.
type fakeProcessor struct {
	value         float32
	heldNoteCount int
	midiData      [][3]byte
	transport     plugin.Transport
	transfer      func(processor *fakeProcessor, input float32) float32
}

func (p *fakeProcessor) SetParameter(_ int, value float64) { p.value = float32(value) }

func (p *fakeProcessor) ProcessBlock(block *plugin.Block) {
	p.transport = block.Transport
	for _, event := range block.MIDIEvents {
		p.midiData = append(p.midiData, event.Data)
		if isNoteOn(event) {
			p.heldNoteCount++
		} else if event.MessageType() == plugin.MIDINoteOff {
			p.heldNoteCount--
		}
	}
	for index, input := range block.Input[0] {
		block.Output[0][index] = p.transfer(p, input)
	}
	copy(block.Output[1], block.Output[0])
}

func emitValuePerNote(p *fakeProcessor, _ float32) float32    { return p.value * float32(p.heldNoteCount) }
func emitValue(p *fakeProcessor, _ float32) float32           { return p.value }
func addValue(p *fakeProcessor, input float32) float32        { return input + p.value }
func multiplyByValue(p *fakeProcessor, input float32) float32 { return input * p.value }

func describeValue(value float64) []api.Parameter {
	return []api.Parameter{{ID: "value", Kind: api.ParameterKindContinuous, Max: 1, Value: value}}
}

func newFakeInstance(id api.InstanceID, value float64, transfer func(*fakeProcessor, float32) float32) *Instance {
	processor := &fakeProcessor{value: float32(value), transfer: transfer, midiData: make([][3]byte, 0, api.MaxEventCount)}
	return NewInstance(id, processor, sampleRate, describeValue(value), 1)
}

func getFake(instance *Instance) *fakeProcessor {
	return instance.processor.(*fakeProcessor)
}

// newTestEngine returns an engine whose main plugin has the value 0.5.
func newTestEngine(transfer func(*fakeProcessor, float32) float32) *Engine {
	return New(sampleRate, newFakeInstance(0, 0.5, transfer))
}

// renderFrames returns the left channel of the next frameCount frames.
func renderFrames(e *Engine, frameCount int) []float32 {
	_, output := e.Render(audiomessage.Request{StartFrame: e.NextFrame(), FrameCount: frameCount})
	return slices.Clone(output[0])
}

// renderChange returns the level after change, and the largest step between two frames around it.
func renderChange(e *Engine, change func()) (level float32, largestStep float64) {
	samples := renderFrames(e, settleFrameCount)
	change()
	samples = append(samples, renderFrames(e, settleFrameCount)...)
	return samples[len(samples)-1], findLargestStep(samples)
}

func findLargestStep(samples []float32) (largestStep float64) {
	for index := 1; index < len(samples); index++ {
		largestStep = max(largestStep, math.Abs(float64(samples[index]-samples[index-1])))
	}
	return largestStep
}

func newMIDIEvent(frame int64, data ...byte) Event {
	return Event{Frame: frame, Event: audiomessage.Event{Kind: audiomessage.EventMIDI, MIDILength: 3, MIDIData: [3]byte(data)}}
}

func newValueEvent(frame int64, sequence uint64, value float64) Event {
	return Event{Frame: frame, Sequence: sequence, Event: audiomessage.Event{Kind: audiomessage.EventParameter, Value: value}}
}

func newKnob(modulationType api.ModulationType, depth float64) api.Knob {
	return api.Knob{Slot: 2, Max: 1, Modulation: api.Modulation{
		Type: modulationType, Depth: depth, RateHz: 10, Shape: api.LfoShapeSquare, AttackMs: 1, ReleaseMs: 1, TimeMs: 100,
	}}
}
