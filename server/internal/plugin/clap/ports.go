//go:build linux && cgo

package clap

// #include "calls.h"
import "C"

import (
	"unsafe"

	"plughop/server/internal/plugin/native"
)

func (p *instance) countAudioPorts(isInput bool) C.uint32_t {
	if p.audioPorts == nil {
		return 0
	}
	return C.audio_ports_get_count(p.audioPorts, p.plugin, C.bool(isInput))
}

func (p *instance) createAudioBuffers(isInput bool) (firstBuffer *C.ClapAudioBuffer, portCount C.uint32_t) {
	portCount = p.countAudioPorts(isInput)
	buffers := native.NewSlice[C.ClapAudioBuffer](&p.activation, int(portCount))
	for index := range portCount {
		var info C.ClapAudioPortInfo
		C.audio_ports_get_info(p.audioPorts, p.plugin, index, C.bool(isInput), &info)
		channels := p.channels.AddBus(int(info.channel_count), isInput, index == 0)
		buffers[index] = C.ClapAudioBuffer{channel_count: info.channel_count, channels: (**C.float)(unsafe.Pointer(channels))}
	}
	return unsafe.SliceData(buffers), portCount
}

// readNoteDialects returns the CLAP_NOTE_DIALECT flags of the first note input, or 0 if there is none.
func (p *instance) readNoteDialects() C.uint32_t {
	notePorts := (*C.ClapPluginNotePorts)(p.findExtension(C.CLAP_EXT_NOTE_PORTS))
	var info C.ClapNotePortInfo
	if notePorts != nil && C.note_ports_get_count(notePorts, p.plugin, true) > 0 {
		C.note_ports_get_info(notePorts, p.plugin, 0, true, &info)
	}
	return info.supported_dialects
}
