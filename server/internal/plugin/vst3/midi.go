//go:build linux && cgo

package vst3

// #include "host.h"
import "C"

import (
	"unsafe"

	"plughop/server/api"
	"plughop/server/internal/plugin"
)

const noNoteID = -1

// writeMIDIEvent translates a MIDI message. VST3 has events for notes, and maps the rest to parameters.
func (p *instance) writeMIDIEvent(event plugin.MIDIEvent) {
	channel, pitch, amount := C.int16_t(event.Channel()), C.int16_t(event.Data[1]), C.float(event.NormalizeData(2))
	switch event.MessageType() {
	case plugin.MIDINoteOn:
		appendEvent(p.inputEvents, event.FrameOffset, C.VST3_EVENT_NOTE_ON,
			C.Vst3NoteOn{channel: channel, pitch: pitch, velocity: amount, note_id: noNoteID})
	case plugin.MIDINoteOff:
		appendEvent(p.inputEvents, event.FrameOffset, C.VST3_EVENT_NOTE_OFF,
			C.Vst3NoteOff{channel: channel, pitch: pitch, velocity: amount, note_id: noNoteID})
	case plugin.MIDIPolyPressure:
		appendEvent(p.inputEvents, event.FrameOffset, C.VST3_EVENT_POLY_PRESSURE,
			C.Vst3PolyPressure{channel: channel, pitch: pitch, pressure: amount, note_id: noNoteID})
	case plugin.MIDIControlChange:
		p.writeController(event, int(event.Data[1]), event.NormalizeData(2))
	case plugin.MIDIChannelPressure:
		p.writeController(event, C.VST3_CONTROLLER_CHANNEL_PRESSURE, event.NormalizeData(1))
	case plugin.MIDIPitchBend:
		p.writeController(event, C.VST3_CONTROLLER_PITCH_BEND, (event.NormalizePitchBend()+1)/2)
	case plugin.MIDIProgramChange:
		parameters := p.parameters.Load()
		if program := float64(event.Data[1]); parameters.programIndex >= 0 && program <= parameters.bindings[parameters.programIndex].maximum {
			p.Values.SetFromHost(parameters.programIndex, program)
		}
	}
}

func (p *instance) writeController(event plugin.MIDIEvent, number int, normalizedValue float64) {
	parameters := p.parameters.Load()
	id, isAssigned := parameters.midiAssignments[midiController{event.Channel(), number}]
	if !isAssigned {
		return
	}
	C.host_add_parameter_point(p.inputChanges, id, C.int32_t(event.FrameOffset), C.double(normalizedValue))
	if index, value, isChange := parameters.decodeChange(id, C.double(normalizedValue)); isChange && index < parameters.visibleCount {
		p.Values.SetFromProcessor(index, value)
	}
}

func appendEvent[Body any](list *C.HostEventList, frameOffset int, eventType C.uint16_t, body Body) {
	if list.event_count == api.MaxEventCount {
		return
	}
	event := &unsafe.Slice(list.events, api.MaxEventCount)[list.event_count]
	*event = C.Vst3Event{frame_offset: C.int32_t(frameOffset), event_type: eventType}
	*(*Body)(unsafe.Pointer(&event.body)) = body
	list.event_count++
}
