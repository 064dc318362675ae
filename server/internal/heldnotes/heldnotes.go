// Package heldnotes tracks the notes and pedals that a stream of MIDI events holds.
package heldnotes

import (
	"slices"

	"plughop/server/internal/plugin"
)

// MaxReleaseCount is the largest number of events that Tracker.Releases yields.
const MaxReleaseCount = plugin.MIDIChannelCount * (plugin.MIDINoteCount + len(pedalControllers))

var pedalControllers = [...]byte{plugin.MIDISustainController, plugin.MIDISostenutoController}

// Tracker allocates nothing. Its zero value holds nothing.
type Tracker struct {
	isNoteHeld  [plugin.MIDIChannelCount][plugin.MIDINoteCount]bool
	isPedalHeld [plugin.MIDIChannelCount][len(pedalControllers)]bool
}

// RecordEvent takes a valid MIDI event.
func (t *Tracker) RecordEvent(event plugin.MIDIEvent) {
	if isNote(event) {
		t.isNoteHeld[event.Channel()][event.Data[1]] = event.MessageType() == plugin.MIDINoteOn
	} else if pedalIndex := findPedalIndex(event); pedalIndex >= 0 {
		t.isPedalHeld[event.Channel()][pedalIndex] = event.Data[2] > 0
	}
}

// IsRelease reports whether event ends a held note or pedal.
func (t *Tracker) IsRelease(event plugin.MIDIEvent) bool {
	if pedalIndex := findPedalIndex(event); pedalIndex >= 0 {
		return event.Data[2] == 0 && t.isPedalHeld[event.Channel()][pedalIndex]
	}
	return event.MessageType() == plugin.MIDINoteOff && t.isNoteHeld[event.Channel()][event.Data[1]]
}

// Releases is an iterator over the events that end every held pedal and note. It does not record them.
func (t *Tracker) Releases(yield func(plugin.MIDIEvent) bool) {
	for channel := range byte(plugin.MIDIChannelCount) {
		for pedalIndex, isHeld := range t.isPedalHeld[channel] {
			if isHeld && !yield(newRelease(plugin.MIDIControlChange|channel, pedalControllers[pedalIndex])) {
				return
			}
		}
		for note, isHeld := range t.isNoteHeld[channel] {
			if isHeld && !yield(newRelease(plugin.MIDINoteOff|channel, byte(note))) {
				return
			}
		}
	}
}

// IsNoteOrPedal reports whether event is one that a Tracker records.
func IsNoteOrPedal(event plugin.MIDIEvent) bool {
	return isNote(event) || findPedalIndex(event) >= 0
}

func isNote(event plugin.MIDIEvent) bool {
	return event.MessageType() == plugin.MIDINoteOn || event.MessageType() == plugin.MIDINoteOff
}

// findPedalIndex returns the index in pedalControllers of the pedal that event moves, or -1.
func findPedalIndex(event plugin.MIDIEvent) int {
	if event.MessageType() != plugin.MIDIControlChange {
		return -1
	}
	return slices.Index(pedalControllers[:], event.Data[1])
}

func newRelease(status, noteOrController byte) plugin.MIDIEvent {
	return plugin.MIDIEvent{Length: 3, Data: [3]byte{status, noteOrController, 0}}
}
