//go:build linux && cgo

package vst3

// #include "calls.h"
import "C"

import (
	"unsafe"

	"plughop/server/internal/plugin/native"
)

func (p *instance) countBuses(mediaType, direction C.int32_t) C.int32_t {
	return max(C.component_get_bus_count(p.component, mediaType, direction), 0)
}

// negotiateArrangements asks for stereo main buses. If the plugin refuses, it confirms the arrangements
// that the plugin chose instead.
func (p *instance) negotiateArrangements() {
	inputs, outputs := p.readArrangements(C.VST3_INPUT), p.readArrangements(C.VST3_OUTPUT)
	for _, arrangements := range [][]C.Vst3SpeakerArrangement{inputs, outputs} {
		if len(arrangements) > 0 {
			arrangements[0] = C.VST3_SPEAKERS_STEREO
		}
	}
	if !p.setArrangements(inputs, outputs) {
		p.setArrangements(p.readArrangements(C.VST3_INPUT), p.readArrangements(C.VST3_OUTPUT))
	}
}

func (p *instance) readArrangements(direction C.int32_t) []C.Vst3SpeakerArrangement {
	arrangements := make([]C.Vst3SpeakerArrangement, p.countBuses(C.VST3_MEDIA_AUDIO, direction))
	for index := range arrangements {
		C.processor_get_bus_arrangement(p.processor, direction, C.int32_t(index), &arrangements[index])
	}
	return arrangements
}

func (p *instance) setArrangements(inputs, outputs []C.Vst3SpeakerArrangement) bool {
	return C.processor_set_bus_arrangements(p.processor,
		unsafe.SliceData(inputs), C.int32_t(len(inputs)), unsafe.SliceData(outputs), C.int32_t(len(outputs))) == C.VST3_OK
}

// createAudioBuses leaves auxiliary outputs inactive, but gives them buffers, because plugins write to them regardless.
func (p *instance) createAudioBuses(direction C.int32_t) (firstBus *C.Vst3AudioBus, busCount C.int32_t) {
	busCount = p.countBuses(C.VST3_MEDIA_AUDIO, direction)
	buses := native.NewSlice[C.Vst3AudioBus](&p.activation, int(busCount))
	for index := range busCount {
		var info C.Vst3BusInfo
		C.component_get_bus_info(p.component, C.VST3_MEDIA_AUDIO, direction, index, &info)
		isInput := direction == C.VST3_INPUT
		isMain := index == 0 && (!isInput || info.bus_type == C.VST3_BUS_MAIN)
		C.component_activate_bus(p.component, C.VST3_MEDIA_AUDIO, direction, index, C.bool(isMain || isInput))
		channels := p.channels.AddBus(int(info.channel_count), isInput, isMain)
		buses[index] = C.Vst3AudioBus{channel_count: info.channel_count, channels: (**C.float)(unsafe.Pointer(channels))}
	}
	return unsafe.SliceData(buses), busCount
}
