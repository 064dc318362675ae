//go:build linux && cgo

package lv2

// #include <lilv/lilv.h>
import "C"

import (
	"cmp"

	"plughop/server/internal/denormals"
	"plughop/server/internal/plugin"
	"plughop/server/internal/plugin/native"
)

// audioState belongs to the audio thread, and to the main thread while the plugin is suspended.
type audioState struct {
	channels *native.ChannelMap
	// controlValues holds the buffer of each control port, by port index.
	controlValues        []float32
	controlOutputIndexes []int
	hostControls         []hostControl
	atomInputs           []*sequence
	atomOutputs          []*sequence
	positionInputs       []*sequence
	// The next four are nil if the plugin has no such port.
	legacyMIDIInput *legacyEventBuffer
	midiInput       *sequence
	patchInput      *sequence
	latencyOutput   *float32
	builder         *atomBuilder
	// expectedTransport is what the plugin extrapolates for the next block.
	expectedTransport plugin.Transport
}

// SetParameter implements plugin.Processor.
func (p *instance) SetParameter(index int, value float64) {
	p.values.SetFromHost(index, value)
}

// ProcessBlock implements plugin.Processor. An offline block waits for the plugin's worker.
func (p *instance) ProcessBlock(block *plugin.Block) {
	queues := p.uiQueues.Load()
	p.writeTransport(block)
	p.writeParameters()
	if queues != nil {
		p.receiveFromUI(queues)
	}
	p.writeMIDIEvents(block.MIDIEvents)
	p.channels.WriteInput(block)
	for _, output := range p.atomOutputs {
		output.resetOutput()
	}

	floatMode := denormals.Disable()
	C.lilv_instance_run(p.lilvInstance, C.uint32_t(block.FrameCount))
	floatMode.Restore()
	if block.IsOffline {
		p.worker.runPendingWork()
	}
	p.worker.deliverResponses()

	for _, input := range p.atomInputs {
		input.resetInput()
	}
	p.channels.ReadOutput(block)
	p.readReportedValues()
	if queues != nil && queues.isWindowOpen.Load() {
		p.sendToUI(queues)
	}
}

func (p *instance) writeParameters() {
	for index, value := range p.values.ToProcessor.Drain {
		parameter := &p.parameters[index]
		if parameter.property == 0 {
			p.controlValues[parameter.portIndex] = float32(value)
		} else if p.patchInput != nil && !p.patchInput.appendMessage(p.builder.buildPatchSet(parameter, value)) {
			p.values.ToProcessor.Push(index, p.values.Value(index))
		}
	}
}

func (p *instance) writeMIDIEvents(events []plugin.MIDIEvent) {
	if p.legacyMIDIInput != nil {
		p.legacyMIDIInput.replaceEvents(events, p.urids.midiEvent)
	}
	if p.midiInput == nil {
		return
	}
	for _, event := range events {
		p.midiInput.appendEvent(event.FrameOffset, p.builder.buildMIDIEvent(event.Data[:event.Length]), 0)
	}
}

func (p *instance) readReportedValues() {
	if p.latencyOutput != nil {
		if latency := max(int64(*p.latencyOutput), 0); p.latencyFrames.Swap(latency) != latency {
			p.isLatencyChanged.Store(true)
		}
	}
	if len(p.indexByProperty) == 0 {
		return
	}
	for _, output := range p.atomOutputs {
		for _, event := range output.getOutput().iterateItems {
			p.decodePatchMessage(event, p.values.SetFromProcessor)
		}
	}
}

// refreshValues runs a suspended plugin on silence, because it reports its latency and properties
// only while it runs.
func (p *instance) refreshValues() {
	// Short enough to be inaudible in a held note, and a multiple of any SIMD width.
	const frameCount = 32
	block := plugin.NewSilentBlock(min(frameCount, p.config.MaxFrameCount))
	block.Transport = cmp.Or(p.expectedTransport, block.Transport)
	// Samplers load their files in work that they schedule from a run. Others schedule work from every run.
	const maxRunCount = 8
	for range maxRunCount {
		p.ProcessBlock(block)
		p.worker.runPendingWork()
		if !p.worker.hasScheduledWork.Swap(false) {
			break
		}
	}
	if len(p.indexByProperty) > 0 && p.patchInput != nil {
		p.builder.startObject(p.urids.patchGet)
		p.patchInput.appendMessage(p.builder.getAtom())
		p.ProcessBlock(block)
	}
	p.values.DiscardHostChanges()
	p.isLatencyChanged.Store(false)
}
