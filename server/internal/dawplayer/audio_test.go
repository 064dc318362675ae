package dawplayer

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"plughop/server/api"
	"plughop/server/internal/audiomessage"
	"plughop/server/internal/dawstate"
	"plughop/server/internal/plugin"
)

func TestAlignBarStartFindsTheBarThatHoldsThePosition(t *testing.T) {
	// After an upbeat of one quarter note, bars of 6/8 start at 1, 4, 7 and so on.
	for _, reportedBarStart := range []float64{1, 4, 7} {
		transport := plugin.Transport{PositionQuarterNotes: 5.5, BarStartQuarterNotes: reportedBarStart, TimeSignatureNumerator: 6, TimeSignatureDenominator: 8}

		alignBarStart(&transport)

		assert.Equal(t, 4.0, transport.BarStartQuarterNotes)
	}
}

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
