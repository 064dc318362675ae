//go:build linux && cgo

package vst3

// #include "host.h"
import "C"

import (
	"slices"
	"unsafe"

	"plughop/server/internal/plugin/native"
)

// message implements IMessage, which a plugin's component and controller send to each other.
type message struct {
	id         unsafe.Pointer
	attributes unsafe.Pointer
}

// attributeList implements IAttributeList. A value is a C.int64_t, a C.double, a []C.Vst3Char without
// its terminator, or a []byte in C memory.
type attributeList map[string]any

func newMessage() unsafe.Pointer {
	value := &message{}
	object := newHostObject(&C.host_message_vtable, C.VST3_MESSAGE_IID, value)
	value.attributes = adoptReference(&object.arena, newAttributeList())
	return object.pointer
}

func newAttributeList() unsafe.Pointer {
	return newHostObject(&C.host_attribute_list_vtable, C.VST3_ATTRIBUTE_LIST_IID, attributeList{}).pointer
}

//export vst3GetMessageID
func vst3GetMessageID(self unsafe.Pointer) *C.ConstChar {
	return (*C.ConstChar)(resolveValue[*message](self).id)
}

//export vst3SetMessageID
func vst3SetMessageID(self unsafe.Pointer, id *C.ConstChar) {
	resolveValue[*message](self).id = resolveObject(self).arena.NewString(C.GoString(id))
}

//export vst3GetAttributes
func vst3GetAttributes(self unsafe.Pointer) unsafe.Pointer {
	return resolveValue[*message](self).attributes
}

func setAttribute(self unsafe.Pointer, key *C.ConstChar, value any) C.Vst3Result {
	resolveValue[attributeList](self)[C.GoString(key)] = value
	return C.VST3_OK
}

// getAttribute leaves *result unchanged unless key has a value of type T.
func getAttribute[T any](self unsafe.Pointer, key *C.ConstChar, result *T) C.Vst3Result {
	value, found := resolveValue[attributeList](self)[C.GoString(key)].(T)
	if found {
		*result = value
	}
	return toResult(found)
}

//export vst3SetInteger
func vst3SetInteger(self unsafe.Pointer, key *C.ConstChar, value C.int64_t) C.Vst3Result {
	return setAttribute(self, key, value)
}

//export vst3GetInteger
func vst3GetInteger(self unsafe.Pointer, key *C.ConstChar, value *C.int64_t) C.Vst3Result {
	return getAttribute(self, key, value)
}

//export vst3SetFloat
func vst3SetFloat(self unsafe.Pointer, key *C.ConstChar, value C.double) C.Vst3Result {
	return setAttribute(self, key, value)
}

//export vst3GetFloat
func vst3GetFloat(self unsafe.Pointer, key *C.ConstChar, value *C.double) C.Vst3Result {
	return getAttribute(self, key, value)
}

//export vst3SetString
func vst3SetString(self unsafe.Pointer, key *C.ConstChar, text *C.ConstVst3Char) C.Vst3Result {
	length := 0
	for text != nil && unsafe.Slice(text, length+1)[length] != 0 {
		length++
	}
	return setAttribute(self, key, slices.Clone(unsafe.Slice(text, length)))
}

//export vst3GetString
func vst3GetString(self unsafe.Pointer, key *C.ConstChar, text *C.Vst3Char, capacityBytes C.uint32_t) C.Vst3Result {
	var value []C.Vst3Char
	destination := unsafe.Slice(text, capacityBytes/C.sizeof_Vst3Char)
	if len(destination) == 0 || getAttribute(self, key, &value) != C.VST3_OK {
		return C.VST3_FALSE
	}
	length := copy(destination[:len(destination)-1], value)
	destination[length] = 0
	return C.VST3_OK
}

//export vst3SetBinary
func vst3SetBinary(self unsafe.Pointer, key *C.ConstChar, data C.ConstPointer, byteCount C.uint32_t) C.Vst3Result {
	value := native.NewSlice[byte](&resolveObject(self).arena, int(byteCount))
	copy(value, unsafe.Slice((*byte)(data), byteCount))
	return setAttribute(self, key, value)
}

//export vst3GetBinary
func vst3GetBinary(self unsafe.Pointer, key *C.ConstChar, data *C.ConstPointer, byteCount *C.uint32_t) C.Vst3Result {
	var value []byte
	result := getAttribute(self, key, &value)
	*data, *byteCount = C.ConstPointer(unsafe.SliceData(value)), C.uint32_t(len(value))
	return result
}
