//go:build linux && cgo

package vst3

/*
#include "calls.h"
#include "host.h"
*/
import "C"

import (
	"errors"
	"fmt"
	"math"
	"unsafe"

	"plughop/server/api"
	"plughop/server/internal/denormals"
	"plughop/server/internal/plugin"
	"plughop/server/internal/plugin/native"
)

// audioState belongs to the audio thread, and to the main thread while the plugin is suspended. It is zero
// while the component is inactive.
type audioState struct {
	isActive      bool
	channels      *native.ChannelMap
	data          *C.Vst3ProcessData
	inputEvents   *C.HostEventList
	inputChanges  *C.HostParameterChanges
	outputChanges *C.HostParameterChanges
	lastTransport plugin.Transport
}

func (p *instance) startProcessing() error {
	p.negotiateArrangements()
	setup := C.Vst3ProcessSetup{
		process_mode:    C.VST3_MODE_REALTIME,
		sample_format:   C.VST3_SAMPLE_FLOAT32,
		max_frame_count: C.int32_t(p.config.MaxFrameCount),
		sample_rate:     C.double(p.config.SampleRate),
	}
	if C.processor_setup_processing(p.processor, &setup) != C.VST3_OK {
		return fmt.Errorf("the plugin does not support 32-bit audio at %d Hz", p.config.SampleRate)
	}
	p.allocateAudioState()
	if p.countBuses(C.VST3_MEDIA_EVENT, C.VST3_INPUT) > 0 {
		C.component_activate_bus(p.component, C.VST3_MEDIA_EVENT, C.VST3_INPUT, 0, true)
	}
	if C.component_set_active(p.component, true) != C.VST3_OK {
		return errors.New("the plugin failed to activate")
	}
	// Many plugins do not implement this call.
	C.processor_set_processing(p.processor, true)
	p.isActive = true
	p.activation.Defer(func() {
		C.processor_set_processing(p.processor, false)
		C.component_set_active(p.component, false)
		p.audioState = audioState{}
	})
	return nil
}

func (p *instance) allocateAudioState() {
	arena := &p.activation
	parameterCount := len(p.parameters.Load().bindings)
	p.channels = native.NewChannelMap(arena, p.config.MaxFrameCount)
	p.inputEvents = newEventList(arena, api.MaxEventCount)
	p.inputChanges = newParameterChanges(arena, parameterCount+api.MaxEventCount)
	p.outputChanges = newParameterChanges(arena, parameterCount)
	p.data = native.New(arena, C.Vst3ProcessData{
		sample_format:            C.VST3_SAMPLE_FLOAT32,
		input_parameter_changes:  unsafe.Pointer(p.inputChanges),
		output_parameter_changes: unsafe.Pointer(p.outputChanges),
		input_events:             unsafe.Pointer(p.inputEvents),
		output_events:            unsafe.Pointer(newEventList(arena, 0)),
		context:                  native.New(arena, C.Vst3ProcessContext{sample_rate: C.double(p.config.SampleRate)}),
	})
	p.data.inputs, p.data.input_count = p.createAudioBuses(C.VST3_INPUT)
	p.data.outputs, p.data.output_count = p.createAudioBuses(C.VST3_OUTPUT)
}

func newEventList(arena *native.Arena, capacity int) *C.HostEventList {
	events := native.NewSlice[C.Vst3Event](arena, capacity)
	return native.New(arena, C.HostEventList{vtable: &C.host_event_list_vtable, events: unsafe.SliceData(events)})
}

func newParameterChanges(arena *native.Arena, capacity int) *C.HostParameterChanges {
	return native.New(arena, C.HostParameterChanges{
		vtable:         &C.host_parameter_changes_vtable,
		queues:         unsafe.SliceData(native.NewSlice[C.HostValueQueue](arena, capacity)),
		queue_capacity: C.int32_t(capacity),
	})
}

// ProcessBlock implements plugin.Processor. After a failed Restart, the output is silence.
func (p *instance) ProcessBlock(block *plugin.Block) {
	if !p.isActive {
		block.Output.Clear()
		return
	}
	parameters := p.parameters.Load()
	p.inputEvents.event_count, p.inputChanges.queue_count, p.outputChanges.queue_count = 0, 0, 0
	for index, value := range p.Values.ToProcessor.Drain {
		binding := parameters.bindings[index]
		C.host_append_parameter_value(p.inputChanges, binding.id, binding.normalize(value))
	}
	for _, event := range block.MIDIEvents {
		p.writeMIDIEvent(event)
	}
	p.lastTransport = block.Transport
	p.writeContext(block)
	p.channels.WriteInput(block)

	floatMode := denormals.Disable()
	C.processor_process(p.processor, p.data)
	floatMode.Restore()

	p.channels.ReadOutput(block)
	p.data.context.continuous_frame += C.int64_t(block.FrameCount)
	for _, queue := range unsafe.Slice(p.outputChanges.queues, p.outputChanges.queue_count) {
		if queue.point_count == 0 {
			continue
		}
		if index, value, isChange := parameters.decodeChange(queue.id, queue.values[queue.point_count-1]); isChange {
			p.Values.SetFromProcessor(index, value)
		}
	}
}

func (p *instance) writeContext(block *plugin.Block) {
	p.data.frame_count = C.int32_t(block.FrameCount)
	p.data.process_mode = C.VST3_MODE_REALTIME
	if block.IsOffline {
		p.data.process_mode = C.VST3_MODE_OFFLINE
	}

	context, transport := p.data.context, block.Transport
	context.flags = C.VST3_CONTEXT_POSITION_VALID | C.VST3_CONTEXT_TEMPO_VALID | C.VST3_CONTEXT_BAR_START_VALID |
		C.VST3_CONTEXT_TIME_SIGNATURE_VALID | C.VST3_CONTEXT_CONTINUOUS_FRAME_VALID
	if transport.IsPlaying {
		context.flags |= C.VST3_CONTEXT_PLAYING
	}
	context.position_frames = C.int64_t(math.Round(transport.PositionSeconds() * float64(p.config.SampleRate)))
	context.position_quarter_notes = C.double(transport.PositionQuarterNotes)
	context.bar_start_quarter_notes = C.double(transport.BarStartQuarterNotes)
	context.beats_per_minute = C.double(transport.BeatsPerMinute)
	context.time_signature_numerator = C.int32_t(transport.TimeSignatureNumerator)
	context.time_signature_denominator = C.int32_t(transport.TimeSignatureDenominator)
}
