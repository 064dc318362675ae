//go:build linux && cgo

// Package native holds the cgo code that all plugin formats share.
package native

// #include <stdlib.h>
import "C"

import (
	"runtime/cgo"
	"slices"
	"unsafe"
)

// allocationAlignment suits the widest SIMD loads, which some plugins apply to audio buffers.
const allocationAlignment = 64

// Arena owns C memory and other resources that share one lifetime. Memory that a plugin keeps a pointer
// to must come from an Arena, because C code may not retain Go pointers. Not safe for concurrent use.
type Arena struct {
	cleanups []func()
}

// Defer registers a function for Release to call.
func (a *Arena) Defer(cleanup func()) {
	a.cleanups = append(a.cleanups, cleanup)
}

// Release frees the resources in reverse order of acquisition. The arena can then be used again.
func (a *Arena) Release() {
	cleanups := a.cleanups
	a.cleanups = nil
	for _, cleanup := range slices.Backward(cleanups) {
		cleanup()
	}
}

// NewSlice returns length zeroed elements in C memory. T must hold no Go pointers.
func NewSlice[T any](arena *Arena, length int) []T {
	var element T
	memory := C.calloc(1, C.size_t(uintptr(length)*unsafe.Sizeof(element)+allocationAlignment))
	if memory == nil {
		panic("calloc failed")
	}
	arena.Defer(func() { C.free(memory) })
	return unsafe.Slice((*T)(unsafe.Add(memory, -uintptr(memory)%allocationAlignment)), length)
}

// New returns a copy of value in C memory. T must hold no Go pointers.
func New[T any](arena *Arena, value T) *T {
	pointer := &NewSlice[T](arena, 1)[0]
	*pointer = value
	return pointer
}

// NewString returns a NUL-terminated copy of text in C memory.
func (a *Arena) NewString(text string) unsafe.Pointer {
	memory := unsafe.Pointer(C.CString(text))
	a.Defer(func() { C.free(memory) })
	return memory
}

// NewHandle returns a pointer that C code may keep, and that ResolveHandle turns back into value.
func (a *Arena) NewHandle(value any) unsafe.Pointer {
	handle := cgo.NewHandle(value)
	a.Defer(handle.Delete)
	return unsafe.Pointer(New(a, handle))
}

// ResolveHandle returns the value that was passed to NewHandle. It does not allocate.
func ResolveHandle[T any](handle unsafe.Pointer) T {
	return (*cgo.Handle)(handle).Value().(T)
}
