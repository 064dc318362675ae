//go:build linux && cgo

package clap

// #include "clap.h"
import "C"

import (
	"plughop/server/api"
	"plughop/server/internal/plugin"
)

const (
	sustainThreshold      = 64
	allSoundOffController = 120
	allNotesOffController = 123
	// pitchBendSemitones is General MIDI's default range.
	pitchBendSemitones = 2

	// maxExtraNoteEventCount covers a tuning event for each note-on, and a note-off for every key.
	maxExtraNoteEventCount = api.MaxEventCount + plugin.MIDIChannelCount*plugin.MIDINoteCount
)

type keyState uint8

const (
	keyReleased keyState = iota
	keyPressed
	keySustained
)

type channelState struct {
	keys            [plugin.MIDINoteCount]keyState
	isSustained     bool
	tuningSemitones float64
}

// noteTranslator turns MIDI into CLAP note events for a plugin that does not accept MIDI. Those events
// have no controllers, so it applies the sustain pedal itself.
type noteTranslator [plugin.MIDIChannelCount]channelState

func (t *noteTranslator) translateEvent(list eventList, event plugin.MIDIEvent) {
	channel, key := &t[event.Channel()], int(event.Data[1])%plugin.MIDINoteCount
	switch event.MessageType() {
	case plugin.MIDINoteOn:
		if channel.keys[key] == keySustained {
			channel.releaseKey(list, event, key, 0)
		}
		channel.keys[key] = keyPressed
		appendNote(list, event, C.CLAP_EVENT_NOTE_ON, key, event.NormalizeData(2))
		if channel.tuningSemitones != 0 {
			appendExpression(list, event, C.CLAP_NOTE_EXPRESSION_TUNING, key, channel.tuningSemitones)
		}
	case plugin.MIDINoteOff:
		if channel.isSustained && channel.keys[key] != keyReleased {
			channel.keys[key] = keySustained
		} else {
			channel.releaseKey(list, event, key, event.NormalizeData(2))
		}
	case plugin.MIDIControlChange:
		channel.translateController(list, event)
	case plugin.MIDIPolyPressure:
		appendExpression(list, event, C.CLAP_NOTE_EXPRESSION_PRESSURE, key, event.NormalizeData(2))
	case plugin.MIDIChannelPressure:
		appendExpression(list, event, C.CLAP_NOTE_EXPRESSION_PRESSURE, wildcard, event.NormalizeData(1))
	case plugin.MIDIPitchBend:
		channel.tuningSemitones = pitchBendSemitones * event.NormalizePitchBend()
		appendExpression(list, event, C.CLAP_NOTE_EXPRESSION_TUNING, wildcard, channel.tuningSemitones)
	}
}

func (c *channelState) translateController(list eventList, event plugin.MIDIEvent) {
	controller := event.Data[1]
	if controller == plugin.MIDISustainController {
		c.isSustained = event.Data[2] >= sustainThreshold
	}
	releasesAllKeys := controller == allNotesOffController || controller == allSoundOffController
	for key, state := range c.keys {
		if (state == keySustained && !c.isSustained) || (state != keyReleased && releasesAllKeys) {
			c.releaseKey(list, event, key, 0)
		}
	}
}

func (c *channelState) releaseKey(list eventList, source plugin.MIDIEvent, key int, velocity float64) {
	c.keys[key] = keyReleased
	appendNote(list, source, C.CLAP_EVENT_NOTE_OFF, key, velocity)
}

func appendNote(list eventList, source plugin.MIDIEvent, eventType C.uint16_t, key int, velocity float64) {
	appendEvent(list, source.FrameOffset, eventType, C.ClapEventNote{
		note_id: wildcard, channel: C.int16_t(source.Channel()), key: C.int16_t(key), velocity: C.double(velocity),
	})
}

func appendExpression(list eventList, source plugin.MIDIEvent, id C.int32_t, key int, value float64) {
	appendEvent(list, source.FrameOffset, C.CLAP_EVENT_NOTE_EXPRESSION, C.ClapEventNoteExpression{
		expression_id: id, note_id: wildcard, channel: C.int16_t(source.Channel()), key: C.int16_t(key), value: C.double(value),
	})
}
