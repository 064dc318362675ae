package dawshare

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"plughop/server/internal/audiomessage"
)

func newSubscription() *subscription {
	return &subscription{notesMember: &Member{events: make(chan audiomessage.Event, eventQueueCapacity)}}
}

func sendMessage(player *subscription, data [3]byte) {
	player.SendMIDI(audiomessage.Event{Kind: audiomessage.EventMIDI, MIDILength: len(data), MIDIData: data})
}

// takeQueuedMessages returns the MIDI messages that member has yet to send to its DAW.
func takeQueuedMessages(member *Member) (messages [][3]byte) {
	for range len(member.events) {
		messages = append(messages, (<-member.events).MIDIData)
	}
	return messages
}

func TestReleaseEndsAPlayersNotesAndBothPedals(t *testing.T) {
	player := newSubscription()
	for _, data := range [][3]byte{{0x92, 60, 100}, {0xB2, 64, 127}, {0xB2, 66, 127}} {
		sendMessage(player, data)
	}
	takeQueuedMessages(player.notesMember)

	player.ReleaseNotes()

	assert.Equal(t, [][3]byte{{0xB2, 64, 0}, {0xB2, 66, 0}, {0x82, 60, 0}}, takeQueuedMessages(player.notesMember))
}

func TestNoteOffIsQueuedWhileTheDawReadsNoEvents(t *testing.T) {
	player := newSubscription()
	sendMessage(player, [3]byte{0x90, 60, 100})
	for range cap(player.notesMember.events) {
		sendMessage(player, [3]byte{0xB0, 1, 64})
	}

	sendMessage(player, [3]byte{0x80, 60, 0})

	messages := takeQueuedMessages(player.notesMember)
	assert.Equal(t, [3]byte{0x80, 60, 0}, messages[len(messages)-1])
}
