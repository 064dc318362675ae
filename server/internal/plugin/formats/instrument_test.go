//go:build linux && cgo

package formats_test

import (
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/plugin"
)

// Values of the test instruments' Signal parameter.
const (
	signalConstant  = 0
	signalTransport = 2
	signalMIDI      = 3
	signalMeter     = 4
)

var (
	probeInstruments = []bundle{newLV2Bundle("probe"), dpfVST3, dpfCLAP}
	stateInstruments = []bundle{newLV2Bundle("state"), dpfVST3, dpfCLAP}
)

func TestNoteStartsAndEndsOnItsExactFrames(t *testing.T) {
	forEachPlugin(t, probeInstruments, func(t *testing.T, host *testHost) {
		host.setValue("Signal", signalConstant)

		host.renderBlock(newMIDIEvent(10, plugin.MIDINoteOn, 60, 127), newMIDIEvent(100, plugin.MIDINoteOn, 60, 0))

		expected := slices.Concat(make([]float32, 10), slices.Repeat([]float32{0.5}, 90), make([]float32, 28))
		assert.Equal(t, plugin.StereoBuffer{expected, expected}, host.block.Output)
	})
}

func TestChannelMessagesArriveUnchanged(t *testing.T) {
	forEachPlugin(t, probeInstruments, func(t *testing.T, host *testHost) {
		host.setValue("Signal", signalMIDI)
		for _, event := range []plugin.MIDIEvent{
			newMIDIEvent(0, plugin.MIDINoteOn|3, 60, 127),
			newMIDIEvent(0, plugin.MIDIPolyPressure|3, 60, 127),
			newMIDIEvent(0, plugin.MIDIControlChange|15, 64, 127),
			newMIDIEvent(0, plugin.MIDIChannelPressure|1, 127),
			newMIDIEvent(0, plugin.MIDIPitchBend|2, 0, 96),
		} {
			samples := host.renderBlock(event)

			data := int(samples[1] * 16384)
			assert.Equal(t, event.Data, [3]byte{byte(samples[0] * 256), byte(data / 128), byte(data % 128)})
		}
	})
}

func TestTempoAndSongPositionArrive(t *testing.T) {
	forEachPlugin(t, probeInstruments, func(t *testing.T, host *testHost) {
		host.setValue("Signal", signalTransport)
		host.block.Transport = plugin.Transport{
			BeatsPerMinute: 93, PositionQuarterNotes: 10, BarStartQuarterNotes: 9,
			TimeSignatureNumerator: 3, TimeSignatureDenominator: 4, IsPlaying: true,
		}

		host.renderBlock()

		assert.InDelta(t, 0.093, host.block.Output[0][0], tolerance)
		assert.InDelta(t, 0.010, host.block.Output[1][0], tolerance)
	})
}

func TestTimeSignatureArrives(t *testing.T) {
	forEachPlugin(t, probeInstruments, func(t *testing.T, host *testHost) {
		host.setValue("Signal", signalMeter)
		host.block.Transport.TimeSignatureNumerator, host.block.Transport.TimeSignatureDenominator = 7, 8

		assert.EqualValues(t, 7*128+8, host.renderBlock()[0]*16384)
	})
}

func TestPlayStateArrives(t *testing.T) {
	forEachPlugin(t, probeInstruments, func(t *testing.T, host *testHost) {
		host.setValue("Signal", signalMeter)
		for isPlaying, expectedSample := range map[bool]float32{true: 1, false: 0} {
			host.block.Transport.IsPlaying = isPlaying

			assert.Equal(t, expectedSample, host.renderBlock()[1])
		}
	})
}

func TestSetParameterChangesTheAudioAndIsNotEchoed(t *testing.T) {
	forEachPlugin(t, probeInstruments, func(t *testing.T, host *testHost) {
		host.setValue("Signal", signalConstant)
		host.setValue("Level", 0.3)

		assert.InDelta(t, 0.3, host.renderBlock(noteOn)[0], tolerance)
		assert.Equal(t, 0.3, host.getParameter("Level").Value)
		assert.Equal(t, plugin.Changes{}, host.PollChanges())
	})
}

func TestSetParameterIgnoresAnIndexOutOfRange(t *testing.T) {
	forEachPlugin(t, probeInstruments, func(t *testing.T, host *testHost) {
		expected := host.ListParameters()

		host.SetParameter(-1, 1)
		host.SetParameter(len(expected), 1)
		host.renderBlock()

		assert.Equal(t, expected, host.ListParameters())
	})
}

func TestEnumerationIsAChoice(t *testing.T) {
	forEachPlugin(t, probeInstruments, func(t *testing.T, host *testHost) {
		signal := host.getParameter("Signal")

		assert.Equal(t, api.ParameterKindChoice, signal.Kind)
		assert.Equal(t, []api.ParameterChoice{
			{Label: "Constant", Value: 0}, {Label: "Cosine", Value: 1}, {Label: "Transport", Value: 2}, {Label: "MIDI", Value: 3},
			{Label: "Meter", Value: 4},
		}, signal.Choices)
	})
}

func TestProcessingDoesNotAllocate(t *testing.T) {
	forEachPlugin(t, []bundle{newLV2Bundle("property"), dpfVST3, dpfCLAP, clapSynth}, func(t *testing.T, host *testHost) {
		host.block.MIDIEvents = []plugin.MIDIEvent{noteOn, newMIDIEvent(0, plugin.MIDIPitchBend, 0, 96), noteOff}

		assert.Zero(t, testing.AllocsPerRun(100, func() {
			host.block.Transport.BeatsPerMinute++
			host.SetParameter(0, 1)
			host.SetParameter(1, 1)
			host.ProcessBlock(host.block)
		}))
	})
}

func TestControllerRunsConcurrentlyWithProcessing(t *testing.T) {
	forEachPlugin(t, stateInstruments, func(t *testing.T, host *testHost) {
		const blockCount = 1000
		levelIndex := host.getParameter("Level").Index
		var audioThread sync.WaitGroup
		audioThread.Go(func() {
			for blockIndex := range blockCount {
				host.SetParameter(levelIndex, float64(blockIndex+1)/blockCount)
				host.renderBlock(noteOn)
			}
		})

		for range 20 {
			assert.Empty(t, host.PollChanges().Values)
			host.requireState()
		}
		audioThread.Wait()

		assert.Equal(t, 1.0, host.getParameter("Level").Value)
	})
}

func TestStateRestoresTheSoundInANewInstance(t *testing.T) {
	for _, instrument := range stateInstruments {
		t.Run(string(instrument.format), func(t *testing.T) {
			const volumeController = 7
			original := loadPlugin(t, instrument)
			original.setValue("Level", 0.25)
			original.renderBlock(newMIDIEvent(0, plugin.MIDIControlChange, volumeController, 64))
			restored := loadPlugin(t, instrument)

			require.NoError(t, restored.LoadState(original.requireState()))

			assert.Equal(t, 0.25, restored.getParameter("Level").Value)
			restored.renderBlock(noteOn)
			assert.InDelta(t, 0.25*64/127, restored.block.Output[0][0], tolerance)
		})
	}
}

func TestInvalidStateIsRejectedAndChangesNothing(t *testing.T) {
	forEachPlugin(t, []bundle{newLV2Bundle("state"), dpfVST3, clapSynth}, func(t *testing.T, host *testHost) {
		host.setValue("Level", 0.75)

		assert.Error(t, host.LoadState([]byte("invalid")))

		host.renderBlock(noteOn)
		assert.InDelta(t, 0.75, host.block.Output[0][0], tolerance)
	})
}

var presetInstruments = []bundle{newLV2Bundle("probe"), dpfVST3, clapSynth}

func TestPresetOverridesAQueuedEditEachTimeItIsLoaded(t *testing.T) {
	forEachPlugin(t, presetInstruments, func(t *testing.T, host *testHost) {
		for range 2 {
			host.setValue("Level", 0.9)

			host.loadPresetNamed("Quiet")

			assert.Equal(t, 0.125, host.getParameter("Level").Value)
			host.renderBlock(noteOn)
			assert.InDelta(t, 0.125, host.block.Output[0][0], tolerance)
			assert.Empty(t, host.PollChanges().Values)
		}
	})
}

func TestPresetIndexOutOfRangeIsAnError(t *testing.T) {
	forEachPlugin(t, presetInstruments, func(t *testing.T, host *testHost) {
		assert.ErrorContains(t, host.LoadPreset(99), "preset index 99 is out of range")
	})
}
