//go:build linux && cgo

package clap

// #include "host.h"
import "C"

import (
	"unsafe"

	"plughop/server/internal/plugin/native"
)

// wildcard matches every note id, port, channel or key.
const wildcard = -1

// eventList holds a block's input events in C memory.
type eventList struct {
	header  *C.HostEventList
	storage []C.HostEvent
}

func newEventList(arena *native.Arena, capacity int) eventList {
	storage := native.NewSlice[C.HostEvent](arena, capacity)
	return eventList{header: native.New(arena, C.HostEventList{events: &storage[0]}), storage: storage}
}

// appendEvent sets the header of event, which must be a member of the union HostEvent.
func appendEvent[Event any](list eventList, frameOffset int, eventType C.uint16_t, event Event) {
	if int(list.header.event_count) == len(list.storage) {
		return
	}
	element := unsafe.Pointer(&list.storage[list.header.event_count])
	*(*Event)(element) = event
	*(*C.ClapEventHeader)(element) = C.ClapEventHeader{
		size:         C.uint32_t(unsafe.Sizeof(event)),
		frame_offset: C.uint32_t(frameOffset),
		space_id:     C.CLAP_CORE_EVENT_SPACE_ID,
		event_type:   eventType,
	}
	list.header.event_count++
}
