package dawplayer

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"plughop/server/api"
	"plughop/server/internal/audiomessage"
	"plughop/server/internal/dawstate"
	"plughop/server/internal/plugin"
)

func TestTranslatingEventsAllocatesNothing(t *testing.T) {
	instance := api.Instance{Parameters: []api.Parameter{{ID: "level", Kind: api.ParameterKindContinuous, Max: 4}}}
	relay := requestRelay{player: &Player{pluginState: dawstate.NewPluginState(instance), attachment: &attachment{instance: instance}}}
	relay.player.stream.Store(&audioStream{})
	var request audiomessage.Request
	for _, position := range []float64{0.25, 0.5} {
		request.Events = audiomessage.AppendEvent(request.Events, audiomessage.Event{Kind: audiomessage.EventParameter, Value: position})
	}

	assert.Zero(t, testing.AllocsPerRun(100, func() { relay.translateEvents(request) }))
	assert.Equal(t, 2.0, relay.events.At(1).Value)
}

func TestNewStreamRepeatsOnlyTheReleasesOfEndedNotes(t *testing.T) {
	relay := requestRelay{player: &Player{}}
	noteOff := [3]byte{plugin.MIDINoteOff, 60, 0}
	var request audiomessage.Request
	for _, data := range [][3]byte{{plugin.MIDINoteOn, 60, 100}, {plugin.MIDINoteOn, 64, 100}, noteOff} {
		request.Events = audiomessage.AppendEvent(request.Events, audiomessage.NewMIDIEvent(plugin.MIDIEvent{Length: 3, Data: data}))
	}
	relay.translateEvents(request)

	relay.player.stream.Store(&audioStream{})

	expected := audiomessage.AppendEvent(nil, audiomessage.NewMIDIEvent(plugin.MIDIEvent{Length: 3, Data: noteOff}))
	assert.Equal(t, expected, relay.translateEvents(audiomessage.Request{}))
}
