//go:build linux && cgo

package vst3

/*
#cgo CFLAGS: -I${SRCDIR}/../../../abi
#include "calls.h"
#include "host.h"
*/
import "C"

import (
	"sync/atomic"
	"unicode/utf16"
	"unsafe"

	_ "plughop/server/abi" // Rebuilds this package when a header changes.
	"plughop/server/internal/plugin/native"
)

// uid identifies an interface or a class.
type uid = C.Vst3Uid

// queryInterface returns nil if object lacks the interface. Releasing arena releases the result.
func queryInterface(arena *native.Arena, object unsafe.Pointer, iid uid) unsafe.Pointer {
	var result unsafe.Pointer
	if C.unknown_query_interface(object, &iid[0], &result) != C.VST3_OK {
		return nil
	}
	return adoptReference(arena, result)
}

// adoptReference releases object, which can be nil, with arena.
func adoptReference(arena *native.Arena, object unsafe.Pointer) unsafe.Pointer {
	if object != nil {
		arena.Defer(func() { C.unknown_release(object) })
	}
	return object
}

func toResult(isSuccess bool) C.Vst3Result {
	if isSuccess {
		return C.VST3_OK
	}
	return C.VST3_FALSE
}

// hostObject is a reference-counted object that Go implements for a plugin.
type hostObject struct {
	// arena is released with the last reference.
	arena          native.Arena
	pointer        unsafe.Pointer
	value          any
	interfaces     map[uid]unsafe.Pointer
	referenceCount atomic.Int32
}

// newHostObject returns an object with one reference. Its methods find value with resolveValue.
func newHostObject[Vtable any](vtable *Vtable, iid uid, value any) *hostObject {
	o := &hostObject{value: value}
	o.pointer = unsafe.Pointer(native.New(&o.arena, C.HostObject{vtable: unsafe.Pointer(vtable), handle: o.arena.NewHandle(o)}))
	o.interfaces = map[uid]unsafe.Pointer{C.VST3_UNKNOWN_IID: o.pointer, iid: o.pointer}
	o.referenceCount.Store(1)
	return o
}

func resolveObject(self unsafe.Pointer) *hostObject {
	return native.ResolveHandle[*hostObject]((*C.HostObject)(self).handle)
}

func resolveValue[T any](self unsafe.Pointer) T {
	return resolveObject(self).value.(T)
}

//export vst3QueryInterface
func vst3QueryInterface(self unsafe.Pointer, iid *C.ConstByte, result *unsafe.Pointer) C.Vst3Result {
	if *result = resolveObject(self).interfaces[*(*uid)(unsafe.Pointer(iid))]; *result == nil {
		return C.VST3_NO_INTERFACE
	}
	vst3AddReference(*result)
	return C.VST3_OK
}

//export vst3AddReference
func vst3AddReference(self unsafe.Pointer) C.uint32_t {
	return C.uint32_t(resolveObject(self).referenceCount.Add(1))
}

//export vst3Release
func vst3Release(self unsafe.Pointer) C.uint32_t {
	o := resolveObject(self)
	referenceCount := o.referenceCount.Add(-1)
	if referenceCount == 0 {
		o.arena.Release()
	}
	return C.uint32_t(referenceCount)
}

func decodeString(text *C.Vst3String) string {
	var units []uint16
	for _, unit := range text {
		if unit == 0 {
			break
		}
		units = append(units, uint16(unit))
	}
	return string(utf16.Decode(units))
}

// encodeString truncates text to fit.
func encodeString(text string) *C.Vst3String {
	var result C.Vst3String
	units := utf16.Encode([]rune(text))
	for index := range min(len(units), len(result)-1) {
		result[index] = C.Vst3Char(units[index])
	}
	return &result
}
