// Package heldnotes tracks the notes and sustain pedals that a stream of MIDI events holds.
package heldnotes

import (
	"plughop/server/internal/audiomessage"
	"plughop/server/internal/plugin"
)

// SustainController is the controller number of the sustain pedal.
const SustainController = 64

const noteCount = 128

// Tracker allocates nothing. Its zero value holds nothing.
type Tracker struct {
	isNoteHeld    [plugin.MIDIChannelCount][noteCount]bool
	isSustainHeld [plugin.MIDIChannelCount]bool
}

// RecordEvent takes a valid MIDI event.
func (t *Tracker) RecordEvent(event audiomessage.Event) {
	message := plugin.MIDIEvent{Data: event.MIDIData}
	switch messageType := message.MessageType(); {
	case messageType == plugin.MIDINoteOn || messageType == plugin.MIDINoteOff:
		t.isNoteHeld[message.Channel()][message.Data[1]] = messageType == plugin.MIDINoteOn
	case messageType == plugin.MIDIControlChange && message.Data[1] == SustainController:
		t.isSustainHeld[message.Channel()] = message.Data[2] > 0
	}
}

// AppendReleases appends the events that end everything held, at frame offset 0.
func (t *Tracker) AppendReleases(events audiomessage.Events) audiomessage.Events {
	appendMessage := func(status, firstData byte) {
		events = audiomessage.AppendEvent(events, audiomessage.Event{Kind: audiomessage.EventMIDI, MIDILength: 3, MIDIData: [3]byte{status, firstData}})
	}
	for channel := range byte(plugin.MIDIChannelCount) {
		if t.isSustainHeld[channel] {
			appendMessage(plugin.MIDIControlChange|channel, SustainController)
		}
		for note, isHeld := range t.isNoteHeld[channel] {
			if isHeld {
				appendMessage(plugin.MIDINoteOff|channel, byte(note))
			}
		}
	}
	*t = Tracker{}
	return events
}
