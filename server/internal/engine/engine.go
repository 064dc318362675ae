// Package engine renders one session: the main plugin, its effects, the modulators and the volume.
//
// Two threads use an Engine. Methods marked "main thread" publish immutable values through atomics. All
// others belong to the audio thread; they never allocate, and block only in an offline render.
package engine

import (
	"math"
	"slices"
	"sync/atomic"

	"plughop/server/api"
	"plughop/server/internal/audiomessage"
	"plughop/server/internal/plugin"
)

// MaxBlockFrameCount is the longest block that a plugin processes, and so the modulation interval.
const MaxBlockFrameCount = 128

// silentGainDB is the volume that means silence.
const silentGainDB = -60

// defaultTransport runs from the start, because arpeggiators and synced delays need a moving position.
var defaultTransport = plugin.Transport{
	BeatsPerMinute:           120,
	TimeSignatureNumerator:   4,
	TimeSignatureDenominator: 4,
	IsPlaying:                true,
}

// Engine holds all of a session's audio-thread state.
type Engine struct {
	sampleRate int
	main       *Instance
	effects    effectChain

	requestedKnobs   atomic.Pointer[knobSettings]
	hasDiscardedMIDI atomic.Bool

	nextFrame              int64
	hasRendered, isOffline bool
	queue                  eventQueue
	midi                   midiBuffer
	knobSlots              [api.MaxKnobCount]knobSlot
	transport              plugin.Transport
	volume                 Ramp

	block                             plugin.Block
	pluginInput, pluginOutput, output plugin.StereoBuffer
}

// New returns an Engine at frame 0, with no effects and a volume of 0 dB.
func New(sampleRate int, main *Instance) *Engine {
	e := &Engine{
		sampleRate:   sampleRate,
		main:         main,
		midi:         newMIDIBuffer(),
		transport:    defaultTransport,
		volume:       NewRamp(sampleRate, 1),
		pluginInput:  plugin.NewStereoBuffer(MaxBlockFrameCount),
		pluginOutput: plugin.NewStereoBuffer(MaxBlockFrameCount),
		output:       plugin.NewStereoBuffer(api.MaxFrameCount),
	}
	for index := range e.knobSlots {
		e.knobSlots[index] = newKnobSlot(sampleRate)
	}
	e.SetEffects(nil)
	e.effects.finishFades()
	return e
}

// SetEffects starts the transition to a chain of at most api.MaxEffectCount effects, and takes ownership
// of the slice. Main thread only.
func (e *Engine) SetEffects(effects []Effect) {
	e.effects.requested.Store(&effects)
}

// IsEffectActive reports whether instance is processed, as a removed effect is until it has faded out.
// Main thread only.
func (e *Engine) IsEffectActive(instance *Instance) bool {
	return findPosition(*e.effects.active.Load(), instance) >= 0
}

// TakeMIDIOverflow reports whether MIDI messages were discarded since the previous call. Main thread only.
func (e *Engine) TakeMIDIOverflow() bool {
	return e.hasDiscardedMIDI.Swap(false)
}

// SampleRate returns the session's sample rate. Any thread may call it.
func (e *Engine) SampleRate() int {
	return e.sampleRate
}

// NextFrame returns the frame after the last rendered one.
func (e *Engine) NextFrame() int64 {
	return e.nextFrame
}

// SetTempo changes the tempo and keeps the position.
func (e *Engine) SetTempo(beatsPerMinute float64) {
	e.transport.BeatsPerMinute = beatsPerMinute
}

// SetVolume starts a fade to gainDB.
func (e *Engine) SetVolume(gainDB float64) {
	if gainDB <= silentGainDB {
		e.volume.SetTarget(0)
	} else {
		e.volume.SetTarget(float32(math.Pow(10, gainDB/20)))
	}
}

// Render answers a valid request. The samples are the caller's until the next call.
//
// A block ends at each event, so events are sample-accurate even in a plugin that ignores frame offsets.
func (e *Engine) Render(request audiomessage.Request) (audiomessage.BlockHeader, plugin.StereoBuffer) {
	e.beginRequest(request)
	output := e.output.Slice(0, request.FrameCount)
	for frameOffset := 0; frameOffset < request.FrameCount; {
		frameCount := e.applyDueEvents(min(request.FrameCount-frameOffset, MaxBlockFrameCount))
		signal := output.Slice(frameOffset, frameCount)
		readInput(signal, request.Input, frameOffset)
		e.renderBlock(signal)
		frameOffset += frameCount
	}
	e.volume.Scale(output)

	header := audiomessage.BlockHeader{
		StartFrame: request.StartFrame,
		Peaks:      [2]float32{measureChannelPeak(output[0]), measureChannelPeak(output[1])},
	}
	e.reportModulatedValues(&header)
	return header, output
}

func (e *Engine) beginRequest(request audiomessage.Request) {
	e.syncKnobs()
	// The first audio has nothing to fade from, and an offline render must not depend on earlier audio.
	if !e.hasRendered || (request.IsOffline && !e.isOffline) {
		e.main.finishFades(true)
		e.effects.finishFades()
		e.volume.setConstant(e.volume.target)
		e.resetModulators()
	}
	e.hasRendered, e.isOffline = true, request.IsOffline

	if request.StartFrame != e.nextFrame {
		e.nextFrame = request.StartFrame
		e.FlushEvents()
	}
	if request.HasTransport {
		e.transport = request.Transport
	}
	for index := range request.Events.Len() {
		event := request.Events.At(index)
		e.PushEvent(Event{Event: event, Frame: request.StartFrame + int64(event.FrameOffset), Sequence: unsequenced})
	}
}

func readInput(signal plugin.StereoBuffer, input audiomessage.Samples, frameOffset int) {
	if len(input) > 0 {
		input.CopyTo(signal, frameOffset)
	}
	if len(input) == 0 || !isLevelSafe(signal) {
		signal.Clear()
	}
}

// renderBlock passes signal through the chain in place.
func (e *Engine) renderBlock(signal plugin.StereoBuffer) {
	e.renderInstance(e.main, signal, true)
	effects, isEnabled := e.effects.advance()
	for index, effect := range effects {
		e.renderInstance(effect.Instance, signal, isEnabled[index])
	}

	frameCount, peakLevel := len(signal[0]), float64(measurePeak(signal))
	for index := range e.knobSlots {
		e.knobSlots[index].modulator.Advance(frameCount, peakLevel)
	}
	e.transport.Advance(float64(frameCount) / float64(e.sampleRate))
	e.nextFrame += int64(frameCount)
}

// renderInstance also runs a disabled plugin, on silence, so that it has no stale tail when it returns.
func (e *Engine) renderInstance(instance *Instance, signal plugin.StereoBuffer, isEnabled bool) {
	frameCount := len(signal[0])
	e.block = plugin.Block{
		FrameCount: frameCount,
		Input:      e.pluginInput.Slice(0, frameCount),
		Output:     e.pluginOutput.Slice(0, frameCount),
		Transport:  e.transport,
		IsOffline:  e.isOffline,
	}
	instance.prepareInput(e.block.Input, signal, isEnabled)
	isProcessed := e.processBlock(instance)
	instance.mixOutput(signal, e.block.Output, isProcessed)
}

// processBlock returns false if the plugin is suspended.
func (e *Engine) processBlock(instance *Instance) bool {
	if !instance.lockProcessor(e.isOffline) {
		return false
	}
	defer instance.processorMutex.Unlock()

	if instance == e.main {
		e.block.MIDIEvents = e.midi.takePending()
	}
	if slices.ContainsFunc(e.block.MIDIEvents, isNoteOn) {
		for index := range e.knobSlots {
			e.knobSlots[index].modulator.HandleNoteOn()
		}
	}
	instance.syncTable().applyPendingValues(instance.processor)
	e.applyModulation(instance)
	instance.processor.ProcessBlock(&e.block)
	return true
}

// findInstance returns nil if id is not in the requested chain.
func (e *Engine) findInstance(id api.InstanceID) *Instance {
	if id == e.main.id {
		return e.main
	}
	for _, effect := range *e.effects.requested.Load() {
		if effect.Instance.id == id {
			return effect.Instance
		}
	}
	return nil
}
