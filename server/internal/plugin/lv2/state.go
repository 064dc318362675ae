//go:build linux && cgo

package lv2

/*
#include <lilv/lilv.h>
#include <lv2/state/state.h>
#include <string.h>
extern void *lv2GetPortValue(char *, void *, uint32_t *, uint32_t *);
extern void lv2SetPortValue(char *, void *, void *, uint32_t, uint32_t);
*/
import "C"

import (
	"errors"
	"fmt"
	"math"
	"slices"
	"unsafe"

	"plughop/server/internal/plugin"
	"plughop/server/internal/plugin/native"
)

const (
	stateURI   = "urn:plughop:state"
	stateFlags = C.LV2_STATE_IS_POD | C.LV2_STATE_IS_PORTABLE
)

// portValueSource is the context of lv2GetPortValue. lilv copies *value after each call.
type portValueSource struct {
	instance *instance
	value    *float32
}

// SaveState implements plugin.Controller. The state is Turtle text with the port values and the plugin's
// properties. It refers to files by their absolute paths.
func (p *instance) SaveState() ([]byte, error) {
	if p.findExtension(nsState+"interface") == nil {
		return nil, nil
	}
	var arena native.Arena
	defer arena.Release()
	source := arena.NewHandle(portValueSource{instance: p, value: native.New(&arena, float32(0))})
	state := C.lilv_state_new_from_instance(p.lilvPlugin, p.lilvInstance, p.mapFeature, nil, nil, nil, nil,
		C.LilvGetPortValueFunc(C.lv2GetPortValue), source, stateFlags, p.featureArray)
	if state == nil {
		return nil, fmt.Errorf("%s failed to save its state", p.name)
	}
	defer C.lilv_state_free(state)

	text := C.lilv_state_to_string(p.world.lilv, p.mapFeature, p.unmapFeature, state, newString(&arena, stateURI), nil)
	if text == nil {
		return nil, fmt.Errorf("the state of %s cannot be serialized", p.name)
	}
	defer C.lilv_free(unsafe.Pointer(text))
	byteCount := int(C.strlen(text))
	if err := plugin.CheckStateSize(byteCount); err != nil {
		return nil, err
	}
	return C.GoBytes(unsafe.Pointer(text), C.int(byteCount)), nil
}

// LoadState implements plugin.Controller.
func (p *instance) LoadState(text []byte) error {
	var arena native.Arena
	defer arena.Release()
	state := C.lilv_state_new_from_string(p.world.lilv, p.mapFeature, newString(&arena, string(text)))
	if state == nil {
		return errors.New("the state is not a valid LV2 state")
	}
	defer C.lilv_state_free(state)
	if owner := C.lilv_state_get_plugin_uri(state); !C.lilv_node_equals(owner, p.uri) {
		return fmt.Errorf("the state belongs to plugin %q, not %q", formatNode(owner), formatNode(p.uri))
	}
	p.restoreState(state)
	return nil
}

func (p *instance) restoreDefaultState() {
	if p.world.findObject(p.uri, nsState+"state") == nil {
		return
	}
	if state := C.lilv_state_new_from_world(p.world.lilv, p.mapFeature, p.uri); state != nil {
		defer C.lilv_state_free(state)
		C.lilv_state_restore(state, p.lilvInstance, nil, nil, 0, p.featureArray)
	}
}

func (p *instance) restoreState(state *C.LilvState) {
	// Edits that are still queued must not override the state.
	p.refreshValues()

	var arena native.Arena
	defer arena.Release()
	// LV2 forbids any other call into the plugin during a restore.
	p.worker.workMutex.Lock()
	C.lilv_state_restore(state, p.lilvInstance, C.LilvSetPortValueFunc(C.lv2SetPortValue), arena.NewHandle(p), 0, p.featureArray)
	p.worker.workMutex.Unlock()
	p.refreshValues()
}

//export lv2GetPortValue
func lv2GetPortValue(symbol *C.char, handle unsafe.Pointer, size, valueType *C.uint32_t) unsafe.Pointer {
	source := native.ResolveHandle[portValueSource](handle)
	index, isParameter := source.instance.indexBySymbol[C.GoString(symbol)]
	if !isParameter {
		*size, *valueType = 0, 0
		return nil
	}
	*source.value = float32(source.instance.values.Value(index))
	*size, *valueType = C.sizeof_float, C.uint32_t(source.instance.urids.atomFloat)
	return unsafe.Pointer(source.value)
}

//export lv2SetPortValue
func lv2SetPortValue(portSymbol *C.char, handle, body unsafe.Pointer, size, valueType C.uint32_t) {
	p := native.ResolveHandle[*instance](handle)
	header := make([]byte, atomHeaderBytes)
	putUint32Pair(header, uint32(size), uint32(valueType))
	value := p.urids.decodeNumber(slices.Concat(header, unsafe.Slice((*byte)(body), size)))
	if math.IsNaN(value) || math.IsInf(value, 0) {
		return
	}
	symbol := C.GoString(portSymbol)
	if index, isParameter := p.indexBySymbol[symbol]; isParameter {
		p.values.SetFromHost(index, value)
	} else if portIndex := p.findPortIndex(symbol); portIndex >= 0 {
		p.controlValues[portIndex] = float32(value)
	}
}

// findPortIndex returns -1 for an unknown symbol.
func (m *metadata) findPortIndex(symbol string) int {
	return slices.IndexFunc(m.ports, func(port port) bool { return port.symbol == symbol })
}
