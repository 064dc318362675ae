package engine

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"plughop/server/api"
	"plughop/server/internal/audiomessage"
	"plughop/server/internal/plugin"
)

func TestEventAppliesAtItsFrameInALaterRequest(t *testing.T) {
	e := newTestEngine(emitValuePerNote)
	e.PushEvent(newMIDIEvent(5, plugin.MIDINoteOn, 60, 1))
	assert.Equal(t, []float32{0, 0, 0, 0}, renderFrames(e, 4))
	assert.Equal(t, []float32{0, 0.5, 0.5}, renderFrames(e, 3))
}

func TestLateEventDoesNotOvertakeAScheduledOne(t *testing.T) {
	e := newTestEngine(emitValue)
	e.PushEvent(newValueEvent(2, 2, 0.25))
	e.PushEvent(newValueEvent(0, 3, 1))
	assert.Equal(t, []float32{0.5, 0.5, 1}, renderFrames(e, 3))
}

func TestJumpInTheTimelineAppliesPendingEventsAtOnce(t *testing.T) {
	e := newTestEngine(emitValue)
	e.PushEvent(newValueEvent(1_000_000, 2, 1))
	_, output := e.Render(audiomessage.Request{StartFrame: 500, FrameCount: 1})
	assert.Equal(t, []float32{1}, output[0])
}

func TestMoreNotesThanOneBlockHoldsAreAllDelivered(t *testing.T) {
	e := newTestEngine(emitValue)
	for range EventQueueCapacity {
		e.PushEvent(newMIDIEvent(0, plugin.MIDINoteOn, 60, 1))
	}
	renderFrames(e, 2*MaxBlockFrameCount)
	assert.Equal(t, EventQueueCapacity, getFake(e.main).heldNoteCount)
	assert.False(t, e.TakeMIDIOverflow())
}

func TestOverflowIsReportedAndLeavesNoNoteHeld(t *testing.T) {
	e := newTestEngine(emitValuePerNote)
	e.PushEvent(newMIDIEvent(0, plugin.MIDINoteOn, 60, 1))
	renderFrames(e, 1)
	e.PushEvent(newMIDIEvent(0, plugin.MIDINoteOff, 60, 0))
	for range 3 * EventQueueCapacity {
		e.PushEvent(newMIDIEvent(0, plugin.MIDIControlChange, 1, 1))
	}
	assert.Equal(t, []float32{0}, renderFrames(e, 1))
	assert.True(t, e.TakeMIDIOverflow())
}

func TestReleaseEndsHeldNotesAndPedalsAndCancelsScheduledNotes(t *testing.T) {
	e := newTestEngine(emitValue)
	e.PushEvent(newMIDIEvent(0, plugin.MIDIControlChange|3, plugin.MIDISustainController, 127))
	e.PushEvent(newMIDIEvent(0, plugin.MIDINoteOn|3, 60, 1))
	e.PushEvent(newMIDIEvent(50, plugin.MIDINoteOn, 72, 1))
	renderFrames(e, 1)

	e.ReleaseNotes()
	renderFrames(e, 100)
	assert.Equal(t, [][3]byte{{plugin.MIDIControlChange | 3, plugin.MIDISustainController, 0}, {plugin.MIDINoteOff | 3, 60, 0}}, getFake(e.main).midiData[2:])
}

// loadPreset sets the main plugin's value to 0.125, as the control message numbered sequence.
func loadPreset(e *Engine, sequence uint64, whileSuspended func()) {
	e.main.RunSuspended(sequence, nil, func() []api.Parameter {
		getFake(e.main).value = 0.125
		whileSuspended()
		return describeValue(0.125)
	})
}

func TestPresetSupersedesAnEarlierChangeThatIsStillScheduled(t *testing.T) {
	e := newTestEngine(emitValue)
	e.PushEvent(newValueEvent(1, 2, 1))
	loadPreset(e, 3, func() {})
	assert.Equal(t, []float32{0.125, 0.125}, renderFrames(e, 2))
}

func TestChangeThatOvertookAPresetStillWins(t *testing.T) {
	e := newTestEngine(emitValue)
	e.PushEvent(newValueEvent(0, 3, 1))
	renderFrames(e, 1)
	loadPreset(e, 2, func() {})
	assert.Equal(t, []float32{1}, renderFrames(e, 1))
}

func TestSuspendedPluginFadesAndKeepsItsNotes(t *testing.T) {
	e := newTestEngine(emitValuePerNote)
	e.PushEvent(newMIDIEvent(0, plugin.MIDINoteOn, 60, 1))
	samples := renderFrames(e, 100)
	loadPreset(e, 2, func() {
		e.PushEvent(newMIDIEvent(0, plugin.MIDINoteOn, 64, 1))
		samples = append(samples, renderFrames(e, 500)...)
	})
	samples = append(samples, renderFrames(e, settleFrameCount)...)

	assert.Less(t, findLargestStep(samples), clickThreshold)
	assert.Equal(t, float32(0.25), samples[len(samples)-1])
}
