//go:build linux && cgo

package vst3

// #include "host.h"
import "C"

import (
	"unsafe"

	"plughop/server/internal/plugin"
	"plughop/server/internal/plugin/native"
)

// newStream returns an IBStream on buffer.
func newStream(arena *native.Arena, buffer *plugin.StateBuffer) unsafe.Pointer {
	return adoptReference(arena, newHostObject(&C.host_stream_vtable, C.VST3_STREAM_IID, buffer).pointer)
}

func setOptionalResult[T any](result *T, value T) {
	if result != nil {
		*result = value
	}
}

//export vst3ReadStream
func vst3ReadStream(self, destination unsafe.Pointer, byteCount C.int32_t, readCount *C.int32_t) C.Vst3Result {
	count := resolveValue[*plugin.StateBuffer](self).ReadBytes(unsafe.Slice((*byte)(destination), max(byteCount, 0)))
	setOptionalResult(readCount, C.int32_t(count))
	return C.VST3_OK
}

//export vst3WriteStream
func vst3WriteStream(self, source unsafe.Pointer, byteCount C.int32_t, writtenCount *C.int32_t) C.Vst3Result {
	if byteCount < 0 || !resolveValue[*plugin.StateBuffer](self).WriteBytes(unsafe.Slice((*byte)(source), byteCount)) {
		setOptionalResult(writtenCount, 0)
		return C.VST3_FALSE
	}
	setOptionalResult(writtenCount, byteCount)
	return C.VST3_OK
}

//export vst3SeekStream
func vst3SeekStream(self unsafe.Pointer, offset C.int64_t, mode C.int32_t, position *C.int64_t) C.Vst3Result {
	buffer := resolveValue[*plugin.StateBuffer](self)
	origin := 0
	switch mode {
	case C.VST3_SEEK_CURRENT:
		origin = buffer.Position()
	case C.VST3_SEEK_END:
		origin = buffer.Size()
	}
	if !buffer.SetPosition(origin + int(offset)) {
		return C.VST3_INVALID_ARGUMENT
	}
	return vst3GetStreamPosition(self, position)
}

//export vst3GetStreamPosition
func vst3GetStreamPosition(self unsafe.Pointer, position *C.int64_t) C.Vst3Result {
	setOptionalResult(position, C.int64_t(resolveValue[*plugin.StateBuffer](self).Position()))
	return C.VST3_OK
}
