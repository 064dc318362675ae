//go:build linux && cgo

package lv2

// #include <lilv/lilv.h>
import "C"

import (
	"fmt"
	"slices"
	"unsafe"

	"plughop/server/internal/plugin/native"
)

type portKind int

const (
	unconnectedPort portKind = iota
	audioPort
	controlPort
	cvPort
	atomPort
	legacyEventPort
)

type port struct {
	index        int
	node         node
	symbol       string
	kind         portKind
	isInput      bool
	supportsMIDI bool
	designation  string
	// properties is the set of lv2:portProperty URIs.
	properties map[string]bool
}

func (m *metadata) readPorts() error {
	m.ports = make([]port, C.lilv_plugin_get_num_ports(m.lilvPlugin))
	for index := range m.ports {
		lilvPort := C.lilv_plugin_get_port_by_index(m.lilvPlugin, C.uint32_t(index))
		portNode := C.lilv_port_get_node(m.lilvPlugin, lilvPort)
		classes := m.world.findURISet(portNode, nsRDF+"type")
		port := port{
			index:       index,
			node:        portNode,
			symbol:      formatNode(C.lilv_port_get_symbol(m.lilvPlugin, lilvPort)),
			isInput:     classes[nsCore+"InputPort"],
			designation: m.world.findString(portNode, nsCore+"designation"),
			properties:  m.world.findURISet(portNode, nsCore+"portProperty"),
		}
		switch {
		case classes[nsCore+"AudioPort"]:
			port.kind = audioPort
		case classes[nsCore+"ControlPort"]:
			port.kind = controlPort
		case classes[nsCore+"CVPort"]:
			port.kind = cvPort
		case classes[nsAtom+"AtomPort"]:
			port.kind = atomPort
			port.supportsMIDI = m.supportsAtomType(port, nsMIDI+"MidiEvent")
		case classes[nsEvent+"EventPort"]:
			port.kind = legacyEventPort
			port.supportsMIDI = m.world.findURISet(portNode, nsEvent+"supportsEvent")[nsMIDI+"MidiEvent"]
		case !port.properties[nsCore+"connectionOptional"]:
			return fmt.Errorf("port %q has an unsupported type", port.symbol)
		}
		m.ports[index] = port
	}
	return nil
}

func (m *metadata) supportsAtomType(port port, uri string) bool {
	return m.world.findURISet(port.node, nsAtom+"supports")[uri]
}

// listMainAudioPorts returns the indexes of the audio ports in the declared main group or, without one,
// of all audio ports that are not sidechains.
func (m *metadata) listMainAudioPorts(isInput bool, mainGroupPredicate string) []int {
	mainGroup := m.world.findObject(m.uri, mainGroupPredicate)
	var mainGroupIndexes, otherIndexes []int
	for _, port := range m.ports {
		if port.kind != audioPort || port.isInput != isInput {
			continue
		}
		group := m.world.findObject(port.node, nsPortGroups+"group")
		if port.properties[nsCore+"isSideChain"] || m.world.findObject(group, nsPortGroups+"sideChainOf") != nil {
			continue
		}
		if mainGroup != nil && C.lilv_node_equals(group, mainGroup) {
			mainGroupIndexes = append(mainGroupIndexes, port.index)
		} else {
			otherIndexes = append(otherIndexes, port.index)
		}
	}
	if len(mainGroupIndexes) > 0 {
		return mainGroupIndexes
	}
	return otherIndexes
}

// connectPorts gives every port a buffer that it keeps for the instance's lifetime.
func (p *instance) connectPorts() {
	mainIndexes := slices.Concat(
		p.listMainAudioPorts(true, nsPortGroups+"mainInput"), p.listMainAudioPorts(false, nsPortGroups+"mainOutput"))
	p.channels = native.NewChannelMap(&p.memory, p.config.MaxFrameCount)
	for _, port := range p.ports {
		var buffer unsafe.Pointer
		switch port.kind {
		case audioPort:
			buffer = unsafe.Pointer(&p.channels.AddChannel(port.isInput, slices.Contains(mainIndexes, port.index))[0])
		case controlPort:
			buffer = p.addControlPort(port)
		case cvPort:
			buffer = p.addCVPort(port)
		case atomPort:
			buffer = p.addAtomPort(port)
		case legacyEventPort:
			buffer = p.addLegacyEventPort(port)
		}
		C.lilv_instance_connect_port(p.lilvInstance, C.uint32_t(port.index), buffer)
	}
}

func (p *instance) addControlPort(port port) unsafe.Pointer {
	value := &p.controlValues[port.index]
	if port.isInput {
		_, _, defaultValue := p.readRange(port.node, port.properties)
		*value = float32(defaultValue)
		if getValue := hostControlledDesignations[port.designation]; getValue != nil {
			p.hostControls = append(p.hostControls, hostControl{value: value, getValue: getValue})
		}
	} else {
		p.controlOutputIndexes = append(p.controlOutputIndexes, port.index)
		if port.designation == nsCore+"latency" || port.properties[nsCore+"reportsLatency"] {
			p.latencyOutput = value
		}
	}
	return unsafe.Pointer(value)
}

// addCVPort holds a control voltage at the port's default value.
func (p *instance) addCVPort(port port) unsafe.Pointer {
	samples := native.NewSlice[float32](&p.memory, p.config.MaxFrameCount)
	defaultValue := float32(p.world.findNumber(port.node, nsCore+"default", 0))
	for frame := range samples {
		samples[frame] = defaultValue
	}
	return unsafe.Pointer(&samples[0])
}

func (p *instance) addAtomPort(port port) unsafe.Pointer {
	capacity := max(minSequenceBytes, midiReserveBytes+int(p.world.findNumber(port.node, nsResizePort+"minimumSize", 0)))
	buffer := &sequence{portIndex: port.index, urids: p.urids, bytes: native.NewSlice[byte](&p.memory, atomHeaderBytes+capacity)}
	if !port.isInput {
		p.atomOutputs = append(p.atomOutputs, buffer)
		return unsafe.Pointer(&buffer.bytes[0])
	}

	buffer.resetInput()
	p.atomInputs = append(p.atomInputs, buffer)
	isDesignated := port.designation == nsCore+"control"
	if p.patchInput == nil || isDesignated {
		p.patchInput = buffer
	}
	if port.supportsMIDI && (p.midiInput == nil || isDesignated) {
		p.midiInput = buffer
	}
	if p.supportsAtomType(port, nsTime+"Position") {
		p.positionInputs = append(p.positionInputs, buffer)
	}
	return unsafe.Pointer(&buffer.bytes[0])
}
