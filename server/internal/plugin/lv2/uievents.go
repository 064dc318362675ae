//go:build linux && cgo

package lv2

// #include <suil/suil.h>
import "C"

import (
	"bytes"
	"math"
	"sync"
	"sync/atomic"
	"unsafe"

	"plughop/server/internal/plugin/native"
	"plughop/server/internal/plugin/paramsync"
)

const (
	// floatProtocol is the port protocol of a control value.
	floatProtocol urid = 0
	// uiQueueBytes holds several polls' worth of the audio that analyzers send to their UIs.
	uiQueueBytes = 1 << 20
)

// uiQueues carries everything except parameter values between the audio thread and the UI. All indexes
// and tags are port indexes.
type uiQueues struct {
	isWindowOpen atomic.Bool
	// writeMutex serializes the producers of atomsFromUI.
	writeMutex     sync.Mutex
	atomsFromUI    *ringBuffer
	atomsToUI      *ringBuffer
	controlsFromUI *paramsync.Queue
	controlsToUI   *paramsync.Queue
}

func newUIQueues(portCount int) *uiQueues {
	return &uiQueues{
		atomsFromUI:    newRingBuffer(uiQueueBytes),
		atomsToUI:      newRingBuffer(uiQueueBytes),
		controlsFromUI: paramsync.NewQueue(portCount),
		controlsToUI:   paramsync.NewQueue(portCount),
	}
}

// receiveFromUI runs on the audio thread. An atom that does not fit waits for the next block.
func (p *instance) receiveFromUI(queues *uiQueues) {
	for portIndex, value := range queues.controlsFromUI.Drain {
		p.controlValues[portIndex] = float32(value)
	}
	for portIndex, message := range queues.atomsFromUI.drain {
		if !p.findAtomInput(portIndex).appendMessage(message) {
			break
		}
	}
}

// sendToUI runs on the audio thread. It drops atoms while the UI does not keep up.
func (p *instance) sendToUI(queues *uiQueues) {
	for _, portIndex := range p.controlOutputIndexes {
		queues.controlsToUI.Push(portIndex, float64(p.controlValues[portIndex]))
	}
	for _, output := range p.atomOutputs {
		for _, event := range output.getOutput().iterateItems {
			queues.atomsToUI.push(output.portIndex, event)
		}
	}
}

// findAtomInput returns nil if the port is not an atom input.
func (p *instance) findAtomInput(portIndex int) *sequence {
	for _, input := range p.atomInputs {
		if input.portIndex == portIndex {
			return input
		}
	}
	return nil
}

func (w *window) sendInitialValues() {
	for _, port := range w.instance.ports {
		if port.designation == nsCore+"enabled" {
			w.sendControlValue(port.index, 1)
		}
	}
	w.instance.values.ToEditor.Clear()
	for index := range w.instance.parameters {
		w.sendParameterValue(index, w.instance.values.Value(index))
	}
}

func (w *window) sendPendingEvents() {
	for index, value := range w.instance.values.ToEditor.Drain {
		w.sendParameterValue(index, value)
	}
	for portIndex, value := range w.queues.controlsToUI.Drain {
		// UIs redraw on every event, so an unchanged meter is not sent again.
		if previousValue, wasSent := w.shownOutputs[portIndex]; !wasSent || value != previousValue {
			w.shownOutputs[portIndex] = value
			w.sendControlValue(portIndex, value)
		}
	}
	for portIndex, message := range w.queues.atomsToUI.drain {
		w.sendPortEvent(portIndex, w.instance.urids.atomEventTransfer, message)
	}
}

func (w *window) sendParameterValue(index int, value float64) {
	w.shownValues[index].Store(math.Float64bits(value))
	w.isSendingValue.Store(true)
	defer w.isSendingValue.Store(false)

	p := w.instance
	if parameter := &p.parameters[index]; parameter.property == 0 {
		w.sendControlValue(parameter.portIndex, value)
	} else if len(p.atomOutputs) > 0 {
		builder := atomBuilder{urids: p.urids}
		w.sendPortEvent(p.atomOutputs[0].portIndex, p.urids.atomEventTransfer, bytes.Clone(builder.buildPatchSet(parameter, value)))
	}
}

func (w *window) sendControlValue(portIndex int, value float64) {
	w.sendPortEvent(portIndex, floatProtocol, byteOrder.AppendUint32(nil, math.Float32bits(float32(value))))
}

func (w *window) sendPortEvent(portIndex int, protocol urid, data []byte) {
	C.suil_instance_port_event(w.suil, C.uint32_t(portIndex), C.uint32_t(len(data)), C.uint32_t(protocol), unsafe.Pointer(&data[0]))
}

// receiveParameterValue ignores a value that the UI only echoes, which would otherwise turn a modulated
// value into the base value.
func (w *window) receiveParameterValue(index int, value float64) {
	shownValue := math.Float64frombits(w.shownValues[index].Swap(math.Float64bits(value)))
	if !w.isSendingValue.Load() && !paramsync.IsEcho(value, shownValue) {
		w.instance.values.SetFromEditor(index, value)
	}
}

func (w *window) receiveControlValue(port port, value float64) {
	if index, isParameter := w.instance.indexBySymbol[port.symbol]; isParameter {
		w.receiveParameterValue(index, value)
	} else if hostControlledDesignations[port.designation] == nil {
		w.queues.controlsFromUI.Push(port.index, value)
	}
}

func (w *window) receiveAtom(port port, message atom) {
	input := w.instance.findAtomInput(port.index)
	if message == nil || input == nil || len(message) > input.getMaxMessageSize() {
		return
	}
	w.instance.decodePatchMessage(message, w.receiveParameterValue)
	w.queues.writeMutex.Lock()
	defer w.queues.writeMutex.Unlock()
	w.queues.atomsFromUI.push(port.index, message)
}

//export lv2WritePort
func lv2WritePort(handle unsafe.Pointer, portIndex, size, protocol C.uint32_t, buffer unsafe.Pointer) {
	w := native.ResolveHandle[*window](handle)
	if int(portIndex) >= len(w.instance.ports) {
		return
	}
	port, data := w.instance.ports[portIndex], unsafe.Slice((*byte)(buffer), size)
	switch {
	case urid(protocol) == floatProtocol && size == C.sizeof_float:
		w.receiveControlValue(port, float64(math.Float32frombits(byteOrder.Uint32(data))))
	case urid(protocol) == w.instance.urids.atomEventTransfer:
		w.receiveAtom(port, parseAtom(data))
	}
}
