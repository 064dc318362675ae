package dawplayer

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"plughop/server/api"
	"plughop/server/internal/audiomessage"
	"plughop/server/internal/dawstate"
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
