//go:build linux && cgo

package native

import (
	"strings"
	"unsafe"
)

// DecodeString returns the text in a C char array, which need not be NUL-terminated.
func DecodeString[Char ~int8 | ~uint8](characters []Char) string {
	text, _, _ := strings.Cut(string(unsafe.Slice((*byte)(unsafe.Pointer(&characters[0])), len(characters))), "\x00")
	return strings.ToValidUTF8(text, "")
}
