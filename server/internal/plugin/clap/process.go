//go:build linux && cgo

package clap

// #include "host.h"
import "C"

import (
	"math"
	"unsafe"

	"plughop/server/api"
	"plughop/server/internal/denormals"
	"plughop/server/internal/plugin"
	"plughop/server/internal/plugin/native"
)

// audioState belongs to the audio thread, and to the main thread while the plugin is suspended.
type audioState struct {
	isActive      bool
	isProcessing  bool
	channels      *native.ChannelMap
	process       *C.ClapProcess
	events        eventList
	noteDialects  C.uint32_t
	notes         noteTranslator
	lastTransport plugin.Transport
}

func (p *instance) allocateAudioState() {
	arena := &p.activation
	p.channels = native.NewChannelMap(arena, p.config.MaxFrameCount)
	p.noteDialects = p.readNoteDialects()
	p.events = newEventList(arena, len(p.bindings)+api.MaxEventCount+maxExtraNoteEventCount)
	p.process = native.New(arena, C.ClapProcess{
		transport:     native.New(arena, C.ClapEventTransport{}),
		input_events:  native.New(arena, C.host_input_events),
		output_events: native.New(arena, C.host_output_events),
	})
	p.process.input_events.context = unsafe.Pointer(p.events.header)
	p.process.output_events.context = arena.NewHandle(p)
	p.process.inputs, p.process.input_count = p.createAudioBuffers(true)
	p.process.outputs, p.process.output_count = p.createAudioBuffers(false)
}

// ProcessBlock implements plugin.Processor. The output is silence while the plugin reports an error.
func (p *instance) ProcessBlock(block *plugin.Block) {
	if p.isActive && !p.isProcessing {
		p.isProcessing = bool(C.host_start_processing(p.plugin))
	}
	if !p.isProcessing {
		block.Output.Clear()
		return
	}
	p.writeEvents(block.MIDIEvents)
	p.process.frame_count = C.uint32_t(block.FrameCount)
	p.lastTransport = block.Transport
	*p.process.transport = convertTransport(block.Transport)
	p.channels.WriteInput(block)

	floatMode := denormals.Disable()
	status := C.host_process_block(p.plugin, p.process)
	floatMode.Restore()

	p.channels.ReadOutput(block)
	if status == C.CLAP_PROCESS_ERROR {
		block.Output.Clear()
	}
	p.process.steady_frame += C.int64_t(block.FrameCount)
}

func (p *instance) writeEvents(midiEvents []plugin.MIDIEvent) {
	p.events.header.event_count = 0
	for index, value := range p.Values.ToProcessor.Drain {
		appendEvent(p.events, 0, C.CLAP_EVENT_PARAM_VALUE, C.ClapEventParamValue{
			parameter_id: p.bindings[index].id, cookie: p.bindings[index].cookie, value: C.double(value),
			note_id: wildcard, port_index: wildcard, channel: wildcard, key: wildcard,
		})
	}
	for _, event := range midiEvents {
		if p.noteDialects&(C.CLAP_NOTE_DIALECT_MIDI|C.CLAP_NOTE_DIALECT_MIDI_MPE) != 0 {
			data := [3]C.uint8_t{C.uint8_t(event.Data[0]), C.uint8_t(event.Data[1]), C.uint8_t(event.Data[2])}
			appendEvent(p.events, event.FrameOffset, C.CLAP_EVENT_MIDI, C.ClapEventMidi{data: data})
		} else if p.noteDialects&C.CLAP_NOTE_DIALECT_CLAP != 0 {
			p.notes.translateEvent(p.events, event)
		}
	}
}

func convertTransport(transport plugin.Transport) C.ClapEventTransport {
	event := C.ClapEventTransport{
		header: C.ClapEventHeader{size: C.sizeof_ClapEventTransport, event_type: C.CLAP_EVENT_TRANSPORT},
		flags: C.CLAP_TRANSPORT_HAS_TEMPO | C.CLAP_TRANSPORT_HAS_BEATS_TIMELINE |
			C.CLAP_TRANSPORT_HAS_SECONDS_TIMELINE | C.CLAP_TRANSPORT_HAS_TIME_SIGNATURE,
		position_beats:             C.int64_t(math.Round(transport.PositionQuarterNotes * C.CLAP_BEATTIME_FACTOR)),
		position_seconds:           C.int64_t(math.Round(transport.PositionSeconds() * C.CLAP_SECTIME_FACTOR)),
		beats_per_minute:           C.double(transport.BeatsPerMinute),
		bar_start_beats:            C.int64_t(math.Round(transport.BarStartQuarterNotes * C.CLAP_BEATTIME_FACTOR)),
		bar_index:                  C.int32_t(transport.BarIndex()),
		time_signature_numerator:   C.uint16_t(transport.TimeSignatureNumerator),
		time_signature_denominator: C.uint16_t(transport.TimeSignatureDenominator),
	}
	if transport.IsPlaying {
		event.flags |= C.CLAP_TRANSPORT_IS_PLAYING
	}
	return event
}

// clapPushEvent receives the edits made in the plugin's window, and ignores all other events.
//
//export clapPushEvent
func clapPushEvent(events *C.ConstOutputEvents, header *C.ConstEventHeader) C.bool {
	if header.space_id == C.CLAP_CORE_EVENT_SPACE_ID && header.event_type == C.CLAP_EVENT_PARAM_VALUE {
		p := native.ResolveHandle[*instance](events.context)
		event := (*C.ClapEventParamValue)(unsafe.Pointer(header))
		if index, found := p.indexByID[event.parameter_id]; found {
			p.Values.SetFromProcessor(index, float64(event.value))
		}
	}
	return true
}
