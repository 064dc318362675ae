//go:build linux && cgo

package lv2

// #include <stdint.h>
import "C"

import (
	"sync"
	"unsafe"

	"plughop/server/internal/plugin/native"
)

// urid is the integer that stands for a URI within one instance. 0 stands for none.
type urid uint32

// uridMap implements urid:map and urid:unmap, which plugins call from any thread.
type uridMap struct {
	// mutex guards all other fields.
	mutex   sync.Mutex
	arena   native.Arena
	byURI   map[string]urid
	strings []*C.char
}

func newURIDMap(arena *native.Arena) *uridMap {
	m := &uridMap{byURI: map[string]urid{}}
	arena.Defer(m.arena.Release)
	return m
}

func (m *uridMap) mapURI(uri string) urid {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.byURI[uri] == 0 {
		m.strings = append(m.strings, newString(&m.arena, uri))
		m.byURI[uri] = urid(len(m.strings))
	}
	return m.byURI[uri]
}

//export lv2MapURI
func lv2MapURI(handle unsafe.Pointer, uri *C.char) C.uint32_t {
	return C.uint32_t(native.ResolveHandle[*uridMap](handle).mapURI(C.GoString(uri)))
}

//export lv2UnmapURID
func lv2UnmapURID(handle unsafe.Pointer, id C.uint32_t) *C.char {
	m := native.ResolveHandle[*uridMap](handle)
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if id == 0 || int(id) > len(m.strings) {
		return nil
	}
	return m.strings[id-1]
}

// knownURIDs holds the URIDs that the audio thread needs.
type knownURIDs struct {
	atomBool, atomInt, atomLong, atomFloat, atomDouble, atomURID       urid
	atomChunk, atomSequence, atomObject, atomEventTransfer, midiEvent  urid
	patchGet, patchSet, patchPut, patchProperty, patchValue, patchBody urid
	timePosition, timeFrame, timeSpeed, timeBar, timeBarBeat, timeBeat urid
	timeBeatUnit, timeBeatsPerBar, timeBeatsPerMinute                  urid
}

func mapKnownURIDs(m *uridMap) *knownURIDs {
	return &knownURIDs{
		atomBool:           m.mapURI(nsAtom + "Bool"),
		atomInt:            m.mapURI(nsAtom + "Int"),
		atomLong:           m.mapURI(nsAtom + "Long"),
		atomFloat:          m.mapURI(nsAtom + "Float"),
		atomDouble:         m.mapURI(nsAtom + "Double"),
		atomURID:           m.mapURI(nsAtom + "URID"),
		atomChunk:          m.mapURI(nsAtom + "Chunk"),
		atomSequence:       m.mapURI(nsAtom + "Sequence"),
		atomObject:         m.mapURI(nsAtom + "Object"),
		atomEventTransfer:  m.mapURI(nsAtom + "eventTransfer"),
		midiEvent:          m.mapURI(nsMIDI + "MidiEvent"),
		patchGet:           m.mapURI(nsPatch + "Get"),
		patchSet:           m.mapURI(nsPatch + "Set"),
		patchPut:           m.mapURI(nsPatch + "Put"),
		patchProperty:      m.mapURI(nsPatch + "property"),
		patchValue:         m.mapURI(nsPatch + "value"),
		patchBody:          m.mapURI(nsPatch + "body"),
		timePosition:       m.mapURI(nsTime + "Position"),
		timeFrame:          m.mapURI(nsTime + "frame"),
		timeSpeed:          m.mapURI(nsTime + "speed"),
		timeBar:            m.mapURI(nsTime + "bar"),
		timeBarBeat:        m.mapURI(nsTime + "barBeat"),
		timeBeat:           m.mapURI(nsTime + "beat"),
		timeBeatUnit:       m.mapURI(nsTime + "beatUnit"),
		timeBeatsPerBar:    m.mapURI(nsTime + "beatsPerBar"),
		timeBeatsPerMinute: m.mapURI(nsTime + "beatsPerMinute"),
	}
}
