package engine

import (
	"slices"

	"plughop/server/api"
	"plughop/server/internal/heldnotes"
	"plughop/server/internal/plugin"
)

// midiBuffer holds the messages for the main plugin's next block, and tracks what that plugin holds.
type midiBuffer struct {
	pending   []plugin.MIDIEvent
	heldNotes heldnotes.Tracker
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
		b.heldNotes.RecordEvent(event)
	}
	return events
}

// discardPending drops the pending messages. They may include note-offs, so it releases every note.
func (b *midiBuffer) discardPending() {
	b.pending = b.pending[:0]
	b.releaseNotes()
}

func (b *midiBuffer) releaseNotes() {
	b.pending = slices.DeleteFunc(b.pending, heldnotes.IsNoteOrPedal)
	excessCount := max(len(b.pending)+heldnotes.MaxReleaseCount-cap(b.pending), 0)
	b.pending = slices.Delete(b.pending, 0, excessCount)
	for release := range b.heldNotes.Releases {
		b.push(release)
	}
}

func isNoteOn(event plugin.MIDIEvent) bool {
	return event.MessageType() == plugin.MIDINoteOn
}
