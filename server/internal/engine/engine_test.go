package engine

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"plughop/server/api"
	"plughop/server/internal/audiomessage"
	"plughop/server/internal/plugin"
)

func TestVolumeFadesToSilence(t *testing.T) {
	e := newTestEngine(emitValue)

	level, largestStep := renderChange(e, func() { e.SetVolume(silentGainDB) })

	assert.Zero(t, level)
	assert.Less(t, largestStep, clickThreshold)
}

func TestVolumeIsBitExactAfterReturningToZeroDecibels(t *testing.T) {
	const levelAboveFullScale = float32(1.2345678)
	e := newTestEngine(emitValue)
	getFake(e.main).value = levelAboveFullScale
	renderChange(e, func() { e.SetVolume(silentGainDB) })

	level, _ := renderChange(e, func() { e.SetVolume(0) })

	assert.Equal(t, levelAboveFullScale, level)
}

func TestTransportRunsAndKeepsItsPositionAcrossATempoChange(t *testing.T) {
	e := newTestEngine(emitValue)
	for _, beatsPerMinute := range []float64{120, 180} {
		e.SetTempo(beatsPerMinute)
		for range 10 {
			renderFrames(e, sampleRate/10)
		}
	}
	renderFrames(e, 1)
	assert.InDelta(t, 5, getFake(e.main).transport.PositionQuarterNotes, 1e-9)
	assert.Equal(t, 4.0, getFake(e.main).transport.BarStartQuarterNotes)
}

func TestStoppedTransportOfARequestReachesThePluginUnchanged(t *testing.T) {
	e := newTestEngine(emitValue)
	transport := plugin.Transport{BeatsPerMinute: 97, PositionQuarterNotes: 9, BarStartQuarterNotes: 7, TimeSignatureNumerator: 7, TimeSignatureDenominator: 8}
	e.Render(audiomessage.Request{FrameCount: 1000, HasTransport: true, Transport: transport})
	assert.Equal(t, transport, getFake(e.main).transport)
}

func TestLFOMovesAroundTheBaseValueAndRestoresIt(t *testing.T) {
	e := newTestEngine(emitValue)
	e.SetKnobs([]api.Knob{newKnob(api.ModulationTypeLfo, 0.25)})
	assert.Equal(t, []float32{0.75, 0.25, 0.75}, slices.Compact(renderFrames(e, 6000)))

	e.SetKnobs(nil)
	assert.Equal(t, []float32{0.5}, renderFrames(e, 1))
}

func TestBlockReportsPeaksAndModulatedValues(t *testing.T) {
	e := newTestEngine(emitValue)
	e.SetKnobs([]api.Knob{newKnob(api.ModulationTypeLfo, 0.25)})
	header, _ := e.Render(audiomessage.Request{StartFrame: 7, FrameCount: 1})
	assert.Equal(t, audiomessage.BlockHeader{
		StartFrame: 7, Peaks: [2]float32{0.75, 0.75}, ModulatorMask: 1 << 2, ModulatedValues: [api.MaxKnobCount]float32{2: 0.75},
	}, header)
}

func TestSwellRestartsAtTheFrameOfEachNote(t *testing.T) {
	e := newTestEngine(emitValue)
	e.SetKnobs([]api.Knob{newKnob(api.ModulationTypeSwell, 0.5)})
	e.PushEvent(newMIDIEvent(0, plugin.MIDINoteOn, 60, 1))
	e.PushEvent(newMIDIEvent(6001, plugin.MIDINoteOn, 62, 1))
	assert.Equal(t, []float32{1, 0.5}, renderFrames(e, 6002)[6000:])
}

func TestFollowerHearsTheLevelBeforeTheVolume(t *testing.T) {
	e := newTestEngine(func(*fakeProcessor, float32) float32 { return -0.25 })
	e.SetKnobs([]api.Knob{newKnob(api.ModulationTypeFollower, 1)})
	e.SetVolume(silentGainDB)
	header, _ := e.Render(audiomessage.Request{FrameCount: settleFrameCount})
	assert.InDelta(t, 0.75, header.ModulatedValues[2], 1e-6)
}

func TestOfflineRenderDoesNotDependOnEarlierAudio(t *testing.T) {
	renderOffline := func(earlierFrameCount int) []float32 {
		e := newTestEngine(emitValue)
		e.SetKnobs([]api.Knob{newKnob(api.ModulationTypeRandom, 0.5)})
		renderFrames(e, 1)
		e.SetVolume(-6)
		e.SetEffects([]Effect{{Instance: newFakeInstance(1, 0.25, addValue)}})
		renderFrames(e, earlierFrameCount)
		_, output := e.Render(audiomessage.Request{FrameCount: api.MaxFrameCount, IsOffline: true})
		return output[0]
	}
	assert.Equal(t, renderOffline(10), renderOffline(7000))
}

func TestOfflineRenderWaitsForASuspendedPlugin(t *testing.T) {
	e, level := newTestEngine(emitValue), make(chan float32, 1)
	loadPreset(e, 2, func() {
		go func() {
			_, output := e.Render(audiomessage.Request{FrameCount: 1, IsOffline: true})
			level <- output[0][0]
		}()
		assert.Never(t, func() bool { return len(level) > 0 }, fadeDuration, fadeDuration/4)
	})
	assert.Equal(t, float32(0.125), <-level)
}

func TestRenderDoesNotAllocate(t *testing.T) {
	e := newTestEngine(emitValuePerNote)
	first, second := Effect{Instance: newFakeInstance(1, 0.25, addValue)}, Effect{Instance: newFakeInstance(2, 0.5, multiplyByValue)}
	chains := [][]Effect{{first, second}, {second, first}}
	knobs := &knobSettings{new(newKnob(api.ModulationTypeRandom, 0.5)), new(newKnob(api.ModulationTypeFollower, 0.5))}
	request := audiomessage.Request{
		FrameCount: 2000,
		Events:     audiomessage.AppendEvent(nil, newMIDIEvent(0, plugin.MIDINoteOn, 60, 1).Event),
		Input:      audiomessage.AppendSamples(nil, plugin.NewStereoBuffer(2000)),
	}

	runIndex := 0
	assert.Zero(t, testing.AllocsPerRun(50, func() {
		runIndex++
		e.effects.requested.Store(&chains[runIndex%len(chains)])
		e.requestedKnobs.Store(knobs)
		e.PushEvent(newValueEvent(0, 2, 0.25))
		e.Render(request)
		e.ReleaseNotes()
	}))
}
