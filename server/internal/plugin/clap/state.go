//go:build linux && cgo

package clap

/*
#include "calls.h"
#include "host.h"
*/
import "C"

import (
	"errors"
	"unsafe"

	"plughop/server/internal/plugin"
	"plughop/server/internal/plugin/native"
)

// SaveState implements plugin.Controller. The state is the plugin's own stream.
func (p *instance) SaveState() ([]byte, error) {
	if p.state == nil {
		return nil, nil
	}
	var arena native.Arena
	defer arena.Release()
	buffer := plugin.NewStateBuffer(nil)
	stream := native.New(&arena, C.host_ostream)
	stream.context = arena.NewHandle(buffer)
	isSaved := bool(C.state_save(p.state, p.plugin, stream))
	state, err := buffer.Bytes()
	if err == nil && !isSaved {
		return nil, errors.New("the plugin failed to save its state")
	}
	return state, err
}

// LoadState implements plugin.Controller.
func (p *instance) LoadState(state []byte) error {
	if p.state == nil {
		return errors.New("the plugin cannot load a state")
	}
	// Edits that are still queued must not override the state.
	p.flushValues()

	var arena native.Arena
	defer arena.Release()
	stream := native.New(&arena, C.host_istream)
	stream.context = arena.NewHandle(plugin.NewStateBuffer(state))
	if !C.state_load(p.state, p.plugin, stream) {
		return errors.New("the plugin rejected the state")
	}
	return p.refreshDescription()
}

// refreshDescription reads back what a state or preset changed in a suspended plugin.
func (p *instance) refreshDescription() error {
	// Some plugins apply a state only in their next process call.
	p.flushValues()
	p.rescanFlags.Or(C.CLAP_PARAM_RESCAN_VALUES)
	if p.PollChanges().NeedsRestart {
		return p.Restart()
	}
	return nil
}

//export clapReadStream
func clapReadStream(stream *C.ConstIstream, destination unsafe.Pointer, byteCount C.uint64_t) C.int64_t {
	buffer := native.ResolveHandle[*plugin.StateBuffer](stream.context)
	return C.int64_t(buffer.ReadBytes(unsafe.Slice((*byte)(destination), byteCount)))
}

//export clapWriteStream
func clapWriteStream(stream *C.ConstOstream, source C.ConstPointer, byteCount C.uint64_t) C.int64_t {
	if !native.ResolveHandle[*plugin.StateBuffer](stream.context).WriteBytes(unsafe.Slice((*byte)(source), byteCount)) {
		return -1
	}
	return C.int64_t(byteCount)
}
