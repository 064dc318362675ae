package audiomessage

import (
	"fmt"

	"plughop/server/internal/plugin"
)

const eventBytes = 16

// EventKind selects the fields of an Event that are set.
type EventKind byte

// The kinds of events in a render request.
const (
	EventMIDI      EventKind = 1
	EventParameter EventKind = 2
)

// Event is a MIDI message or a parameter change inside a render request.
type Event struct {
	FrameOffset int
	Kind        EventKind

	MIDILength int
	MIDIData   [3]byte

	InstanceID int
	Index      int
	Value      float64
}

// NewMIDIEvent returns the Event for message, at frame offset 0.
func NewMIDIEvent(message plugin.MIDIEvent) Event {
	return Event{Kind: EventMIDI, MIDILength: message.Length, MIDIData: message.Data}
}

// MIDIMessage returns the message of an EventMIDI, at frame offset 0.
func (e Event) MIDIMessage() plugin.MIDIEvent {
	return plugin.MIDIEvent{Length: e.MIDILength, Data: e.MIDIData}
}

// Events is a sequence of encoded events.
type Events []byte

// AppendEvent appends the encoding of event to events.
func AppendEvent(events Events, event Event) Events {
	events = byteOrder.AppendUint16(events, uint16(event.FrameOffset))
	if event.Kind == EventMIDI {
		var padding [9]byte
		events = append(events, byte(EventMIDI), byte(event.MIDILength))
		return append(append(events, event.MIDIData[:]...), padding[:]...)
	}
	events = append(events, byte(event.Kind), 0)
	events = byteOrder.AppendUint16(events, uint16(event.InstanceID))
	events = byteOrder.AppendUint16(events, uint16(event.Index))
	return appendFloat64(events, event.Value)
}

// Len returns the number of events.
func (e Events) Len() int {
	return len(e) / eventBytes
}

// At decodes the event at index.
func (e Events) At(index int) Event {
	encoded := e[index*eventBytes:]
	event := Event{FrameOffset: int(byteOrder.Uint16(encoded)), Kind: EventKind(encoded[2])}
	if event.Kind == EventMIDI {
		event.MIDILength, event.MIDIData = int(encoded[3]), [3]byte(encoded[4:7])
		return event
	}
	event.InstanceID = int(byteOrder.Uint16(encoded[4:]))
	event.Index = int(byteOrder.Uint16(encoded[6:]))
	event.Value = decodeFloat64(encoded[8:])
	return event
}

func (e Events) validate(frameCount int) error {
	for index := range e.Len() {
		if err := validateEvent(e.At(index), frameCount); err != nil {
			return newMalformedError("event %d: %v", index, err)
		}
	}
	return nil
}

func validateEvent(event Event, frameCount int) error {
	switch {
	case event.FrameOffset >= frameCount:
		return fmt.Errorf("frame offset %d is not below frameCount %d", event.FrameOffset, frameCount)
	case event.Kind == EventMIDI && (event.MIDILength < 2 || event.MIDILength > len(event.MIDIData)):
		return fmt.Errorf("MIDI length %d is out of range 2..3", event.MIDILength)
	case event.Kind == EventMIDI:
		return ValidateMIDI(event.MIDIData[:event.MIDILength])
	case event.Kind != EventParameter:
		return fmt.Errorf("kind %d is unknown", event.Kind)
	case !isFinite(event.Value):
		return fmt.Errorf("value %v of parameter %d is not finite", event.Value, event.Index)
	}
	return nil
}

// ValidateMIDI returns an error unless data, which is not empty, is one MIDI 1.0 channel message.
func ValidateMIDI(data []byte) error {
	const firstChannelStatus, firstSystemStatus = 0x80, 0xF0
	status := data[0]
	if status < firstChannelStatus || status >= firstSystemStatus {
		return fmt.Errorf("MIDI status byte %#x is not a channel message", status)
	}
	expectedLength := 3
	if command := status & 0xF0; command == plugin.MIDIProgramChange || command == plugin.MIDIChannelPressure {
		expectedLength = 2
	}
	if len(data) != expectedLength {
		return fmt.Errorf("MIDI message with status byte %#x has %d bytes, expected %d", status, len(data), expectedLength)
	}
	for _, dataByte := range data[1:] {
		if dataByte >= firstChannelStatus {
			return fmt.Errorf("MIDI data byte %d is out of range 0..127", dataByte)
		}
	}
	return nil
}
