//go:build linux && cgo

package lv2

/*
#cgo CFLAGS: -Wno-deprecated-declarations
#include <lv2/core/lv2.h>
#include <lv2/event/event.h>
#include <lv2/uri-map/uri-map.h>

extern uint32_t lv2MapLegacyURI(void *, char *, char *);
extern uint32_t lv2IgnoreEventReference(void *, void *);
*/
import "C"

import (
	"unsafe"

	"plughop/server/api"
	"plughop/server/internal/plugin"
	"plughop/server/internal/plugin/native"
)

// legacyMIDIEvent is an LV2_Event with its data, padded to 64 bits.
type legacyMIDIEvent struct {
	header C.LV2_Event
	data   [4]byte
}

// legacyEventBuffer is the buffer of a port of the event extension, which older instruments use instead
// of atoms.
type legacyEventBuffer struct {
	header *C.LV2_Event_Buffer
	events []legacyMIDIEvent
}

func (p *instance) createLegacyFeatures(uridMapHandle unsafe.Pointer) []*C.LV2_Feature {
	uriMap := C.LV2_URI_Map_Feature{callback_data: C.LV2_URI_Map_Callback_Data(uridMapHandle), uri_to_id: (*[0]byte)(C.lv2MapLegacyURI)}
	ignoreReference := (*[0]byte)(C.lv2IgnoreEventReference)
	references := C.LV2_Event_Feature{lv2_event_ref: ignoreReference, lv2_event_unref: ignoreReference}
	return []*C.LV2_Feature{
		newFeature(&p.memory, uriMapFeature, unsafe.Pointer(native.New(&p.memory, uriMap))),
		newFeature(&p.memory, eventFeature, unsafe.Pointer(native.New(&p.memory, references))),
	}
}

// addLegacyEventPort gives an output no capacity, because the host uses no events from a plugin.
func (p *instance) addLegacyEventPort(port port) unsafe.Pointer {
	events := native.NewSlice[legacyMIDIEvent](&p.memory, api.MaxEventCount)
	header := native.New(&p.memory, C.LV2_Event_Buffer{data: (*C.uint8_t)(unsafe.Pointer(&events[0])), header_size: C.sizeof_LV2_Event_Buffer})
	if port.isInput && port.supportsMIDI && p.legacyMIDIInput == nil {
		header.capacity = C.uint32_t(api.MaxEventCount * unsafe.Sizeof(events[0]))
		p.legacyMIDIInput = &legacyEventBuffer{header: header, events: events}
	}
	return unsafe.Pointer(header)
}

// replaceEvents does not allocate.
func (b *legacyEventBuffer) replaceEvents(events []plugin.MIDIEvent, midiType urid) {
	for index, event := range events {
		b.events[index].header = C.LV2_Event{frames: C.uint32_t(event.FrameOffset), _type: C.uint16_t(midiType), size: C.uint16_t(event.Length)}
		copy(b.events[index].data[:], event.Data[:])
	}
	b.header.event_count = C.uint32_t(len(events))
	b.header.size = b.header.event_count * C.uint32_t(unsafe.Sizeof(b.events[0]))
}

//export lv2MapLegacyURI
func lv2MapLegacyURI(handle unsafe.Pointer, _, uri *C.char) C.uint32_t {
	return lv2MapURI(handle, uri)
}

// lv2IgnoreEventReference is enough because MIDI events are plain data.
//
//export lv2IgnoreEventReference
func lv2IgnoreEventReference(handle, event unsafe.Pointer) C.uint32_t {
	return 0
}
