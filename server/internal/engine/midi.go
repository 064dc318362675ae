package engine

import (
	"slices"

	"plughop/server/api"
	"plughop/server/internal/plugin"
)

const (
	channelCount = 16
	noteCount    = 128

	commandMask   = 0xF0
	channelMask   = 0x0F
	noteOff       = 0x80
	noteOn        = 0x90
	controlChange = 0xB0

	sustainController   = 64
	sostenutoController = 66

	maxReleaseEventCount = channelCount * (noteCount + len(pedalControllers))
)

var pedalControllers = [...]byte{sustainController, sostenutoController}

// midiBuffer holds the messages for the main plugin's next block, and tracks what that plugin holds.
type midiBuffer struct {
	pending  []plugin.MIDIEvent
	channels [channelCount]channelState
}

type channelState struct {
	isNoteHeld  [noteCount]bool
	isPedalHeld [len(pedalControllers)]bool
}

func newMIDIBuffer() midiBuffer {
	return midiBuffer{pending: make([]plugin.MIDIEvent, 0, api.MaxEventCount)}
}

func (b *midiBuffer) isFull() bool {
	return len(b.pending) == cap(b.pending)
}

func (b *midiBuffer) push(event plugin.MIDIEvent) {
	b.pending = append(b.pending, event)
}

// takePending returns the messages for delivery to the plugin. They are valid until the next push.
func (b *midiBuffer) takePending() []plugin.MIDIEvent {
	events := b.pending
	b.pending = b.pending[:0]
	for _, event := range events {
		channel := &b.channels[event.Data[0]&channelMask]
		if command := event.Data[0] & commandMask; command == noteOn || command == noteOff {
			channel.isNoteHeld[event.Data[1]] = isNoteOn(event)
		} else if pedalIndex := findPedalIndex(event); pedalIndex >= 0 {
			channel.isPedalHeld[pedalIndex] = event.Data[2] > 0
		}
	}
	return events
}

// discardPending drops the pending messages. They may include note-offs, so it releases every note.
func (b *midiBuffer) discardPending() {
	b.pending = b.pending[:0]
	b.releaseNotes()
}

func (b *midiBuffer) releaseNotes() {
	b.pending = slices.DeleteFunc(b.pending, func(event plugin.MIDIEvent) bool {
		command := event.Data[0] & commandMask
		return command == noteOn || command == noteOff || findPedalIndex(event) >= 0
	})
	excessCount := max(len(b.pending)+maxReleaseEventCount-cap(b.pending), 0)
	b.pending = slices.Delete(b.pending, 0, excessCount)

	for channel := range byte(channelCount) {
		for pedalIndex, isHeld := range b.channels[channel].isPedalHeld {
			if isHeld {
				b.push(plugin.MIDIEvent{Length: 3, Data: [3]byte{controlChange | channel, pedalControllers[pedalIndex], 0}})
			}
		}
		for note, isHeld := range b.channels[channel].isNoteHeld {
			if isHeld {
				b.push(plugin.MIDIEvent{Length: 3, Data: [3]byte{noteOff | channel, byte(note), 0}})
			}
		}
	}
}

func isNoteOn(event plugin.MIDIEvent) bool {
	return event.Data[0]&commandMask == noteOn && event.Data[2] > 0
}

// findPedalIndex returns the index in pedalControllers of the pedal that event moves, or -1.
func findPedalIndex(event plugin.MIDIEvent) int {
	if event.Data[0]&commandMask != controlChange {
		return -1
	}
	return slices.Index(pedalControllers[:], event.Data[1])
}
