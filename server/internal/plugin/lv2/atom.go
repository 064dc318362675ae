//go:build linux && cgo

package lv2

import (
	"encoding/binary"
	"math"
)

// Sizes of the structs in lv2/atom/atom.h.
const (
	atomHeaderBytes   = 8 // LV2_Atom: size, type
	objectHeaderBytes = 8 // LV2_Atom_Object_Body: id, otype
	// itemPrefixBytes precede each atom in a container: an event's time, or a property's key and context.
	itemPrefixBytes = 8
	atomAlignment   = 8
)

var byteOrder = binary.NativeEndian

// atom is the header and body of one LV2 atom, without padding.
type atom []byte

// parseAtom returns the atom at the start of bytes, or nil if it is incomplete.
func parseAtom(bytes []byte) atom {
	if len(bytes) < atomHeaderBytes || int(byteOrder.Uint32(bytes)) > len(bytes)-atomHeaderBytes {
		return nil
	}
	return bytes[:atomHeaderBytes+byteOrder.Uint32(bytes)]
}

func (a atom) getType() urid {
	return urid(byteOrder.Uint32(a[4:]))
}

func (a atom) getBody() []byte {
	return a[atomHeaderBytes:]
}

// iterateItems yields the prefix and the atom of each event in a sequence, or each property in an
// object. The bodies of both start with a header of the same size.
func (a atom) iterateItems(yield func(prefix []byte, item atom) bool) {
	for offset := atomHeaderBytes + objectHeaderBytes; offset+itemPrefixBytes < len(a); {
		item := parseAtom(a[offset+itemPrefixBytes:])
		if item == nil || !yield(a[offset:offset+itemPrefixBytes], item) {
			return
		}
		offset += itemPrefixBytes + padSize(len(item))
	}
}

func padSize(size int) int {
	return (size + atomAlignment - 1) / atomAlignment * atomAlignment
}

// getObjectType returns 0 if value is not an object.
func (u *knownURIDs) getObjectType(value atom) urid {
	if value.getType() != u.atomObject || len(value.getBody()) < objectHeaderBytes {
		return 0
	}
	return urid(byteOrder.Uint32(value.getBody()[4:]))
}

// findProperty returns nil if object lacks key.
func findProperty(object atom, key urid) atom {
	for prefix, value := range object.iterateItems {
		if urid(byteOrder.Uint32(prefix)) == key {
			return value
		}
	}
	return nil
}

// getNumberSize returns the body size of a numeric atom type, and 0 for any other type.
func (u *knownURIDs) getNumberSize(valueType urid) int {
	switch valueType {
	case u.atomBool, u.atomInt, u.atomFloat:
		return 4
	case u.atomLong, u.atomDouble:
		return 8
	default:
		return 0
	}
}

// decodeNumber returns NaN if value is nil or not a number.
func (u *knownURIDs) decodeNumber(value atom) float64 {
	if value == nil || len(value.getBody()) < u.getNumberSize(value.getType()) {
		return math.NaN()
	}
	switch body := value.getBody(); value.getType() {
	case u.atomBool, u.atomInt:
		return float64(int32(byteOrder.Uint32(body)))
	case u.atomLong:
		return float64(int64(byteOrder.Uint64(body)))
	case u.atomFloat:
		return float64(math.Float32frombits(byteOrder.Uint32(body)))
	case u.atomDouble:
		return math.Float64frombits(byteOrder.Uint64(body))
	default:
		return math.NaN()
	}
}

// atomBuilder builds one small atom at a time without allocating. The result is valid until the next one
// is started.
type atomBuilder struct {
	urids *knownURIDs
	// buffer fits the largest atom that the host sends, a time:Position.
	buffer [256]byte
}

func (b *atomBuilder) getAtom() atom {
	return parseAtom(b.buffer[:])
}

func (b *atomBuilder) buildMIDIEvent(message []byte) atom {
	putUint32Pair(b.buffer[:], uint32(len(message)), uint32(b.urids.midiEvent))
	copy(b.buffer[atomHeaderBytes:], message)
	return b.getAtom()
}

func (b *atomBuilder) startObject(objectType urid) {
	putUint32Pair(b.buffer[:], objectHeaderBytes, uint32(b.urids.atomObject))
	putUint32Pair(b.buffer[atomHeaderBytes:], 0, uint32(objectType))
}

// addProperty appends a property whose valueType is a numeric type or atom:URID.
func (b *atomBuilder) addProperty(key, valueType urid, value float64) {
	offset := len(b.getAtom())
	body := b.buffer[offset+itemPrefixBytes+atomHeaderBytes:][:0]
	switch valueType {
	case b.urids.atomFloat:
		body = byteOrder.AppendUint32(body, math.Float32bits(float32(value)))
	case b.urids.atomDouble:
		body = byteOrder.AppendUint64(body, math.Float64bits(value))
	case b.urids.atomLong:
		body = byteOrder.AppendUint64(body, uint64(int64(math.Round(value))))
	default:
		body = byteOrder.AppendUint32(body, uint32(int32(math.Round(value))))
	}
	putUint32Pair(b.buffer[offset:], uint32(key), 0)
	putUint32Pair(b.buffer[offset+itemPrefixBytes:], uint32(len(body)), uint32(valueType))
	byteOrder.PutUint32(b.buffer[:], uint32(offset+itemPrefixBytes+padSize(len(body))))
}

func putUint32Pair(bytes []byte, first, second uint32) {
	byteOrder.PutUint32(bytes, first)
	byteOrder.PutUint32(bytes[4:], second)
}
