package engine

import (
	"sync"
	"sync/atomic"
	"time"

	"plughop/server/api"
	"plughop/server/internal/plugin"
)

// faultHoldDuration keeps a plugin muted between the bursts of an unstable feedback loop.
const faultHoldDuration = 100 * time.Millisecond

// Instance is one plugin in the chain. Its exported methods are for the main thread.
//
// The output is a crossfade between the instance's input and the plugin's output. It is the input alone
// while the plugin is bypassed, suspended or emitting unsafe levels.
type Instance struct {
	id api.InstanceID

	// processorMutex guards processor, which is nil once closed. A real-time render only tries to lock it.
	processorMutex sync.Mutex
	processor      plugin.Processor

	latestTable atomic.Pointer[parameterTable]

	// The remaining fields belong to the audio thread.
	table   *parameterTable
	wetGain Ramp
	// When the plugin's output ends abruptly, the step from lastFrame to the input fades out as stepOffset.
	lastFrame, stepOffset [2]float32
	stepGain              Ramp
	faultHoldFrameCount   int
	mutedFrameCount       int
}

// NewInstance wraps processor, whose current values are those of parameters. sequence is the number of
// the control message that loaded it.
func NewInstance(id api.InstanceID, processor plugin.Processor, sampleRate int, parameters []api.Parameter, sequence uint64) *Instance {
	instance := &Instance{
		id:                  id,
		processor:           processor,
		table:               newParameterTable(parameters, sequence),
		wetGain:             NewRamp(sampleRate, 0),
		stepGain:            NewRamp(sampleRate, 0),
		faultHoldFrameCount: countFrames(faultHoldDuration, sampleRate),
	}
	instance.latestTable.Store(instance.table)
	return instance
}

// RunSuspended calls update while the audio thread stays out of the plugin. Rendering continues, and
// events for the plugin are kept.
//
// The plugin first receives the values of parameters, which removes any modulation. update returns the
// parameters with the values that the plugin has afterwards. They supersede each parameter event up to
// sequence; later events are applied on top, even those that were already rendered.
func (i *Instance) RunSuspended(sequence uint64, parameters []api.Parameter, update func() []api.Parameter) {
	i.processorMutex.Lock()
	defer i.processorMutex.Unlock()
	for index := range parameters {
		i.latestTable.Load().applyValue(i.processor, index, parameters[index].Value)
	}
	i.latestTable.Store(newParameterTable(update(), sequence))
}

// RecordPluginValue records a value that the plugin set by itself, so that modulation follows it.
func (i *Instance) RecordPluginValue(index int, value float64) {
	state := &i.latestTable.Load().parameters[index]
	state.baseValue.store(value)
	state.appliedValue.store(value)
}

// TakeAutomatedValues returns the base values that events in render requests set since the previous call.
func (i *Instance) TakeAutomatedValues() []plugin.ValueChange {
	table := i.latestTable.Load()
	if !table.hasAutomation.Swap(false) {
		return nil
	}
	var changes []plugin.ValueChange
	for index := range table.parameters {
		if state := &table.parameters[index]; state.isAutomated.Swap(false) {
			changes = append(changes, plugin.ValueChange{Index: index, Value: state.baseValue.load()})
		}
	}
	return changes
}

// Close suspends the plugin permanently.
func (i *Instance) Close() {
	i.processorMutex.Lock()
	defer i.processorMutex.Unlock()
	i.processor = nil
}

// syncTable returns the newest parameter table.
func (i *Instance) syncTable() *parameterTable {
	if latest := i.latestTable.Load(); latest != i.table {
		latest.inheritChanges(i.table)
		i.table = latest
	}
	return i.table
}

// lockProcessor reports whether the caller now holds processorMutex and may use processor. An offline
// render waits for a suspended plugin, so that its result does not depend on timing.
func (i *Instance) lockProcessor(isOffline bool) bool {
	if isOffline {
		i.processorMutex.Lock()
	} else if !i.processorMutex.TryLock() {
		return false
	}
	if i.processor == nil {
		i.processorMutex.Unlock()
		return false
	}
	return true
}

// prepareInput fills input from signal. The input fades like the output, or a delay would repeat the
// abrupt start of its input as a click.
func (i *Instance) prepareInput(input, signal plugin.StereoBuffer, isEnabled bool) {
	i.wetGain.SetTarget(toGain(isEnabled && i.mutedFrameCount == 0))
	input.CopyFrom(signal)
	inputGain := i.wetGain
	inputGain.Scale(input)
}

// mixOutput crossfades signal, which holds the instance's input, with the plugin's output.
func (i *Instance) mixOutput(signal, output plugin.StereoBuffer, isProcessed bool) {
	frameCount := len(signal[0])
	i.mutedFrameCount = max(i.mutedFrameCount-frameCount, 0)
	switch {
	case !isProcessed:
		i.interruptOutput(signal)
	case !isLevelSafe(output):
		i.mutedFrameCount = i.faultHoldFrameCount
		i.interruptOutput(signal)
	case i.wetGain.IsConstantAt(1):
		signal.CopyFrom(output)
	case !i.wetGain.IsConstantAt(0):
		for index := range frameCount {
			gain := i.wetGain.advanceFrame()
			signal[0][index] += (output[0][index] - signal[0][index]) * gain
			signal[1][index] += (output[1][index] - signal[1][index]) * gain
		}
	}
	for index := 0; index < frameCount && !i.stepGain.IsConstantAt(0); index++ {
		gain := i.stepGain.advanceFrame()
		signal[0][index] += i.stepOffset[0] * gain
		signal[1][index] += i.stepOffset[1] * gain
	}
	i.lastFrame = [2]float32{signal[0][frameCount-1], signal[1][frameCount-1]}
}

func (i *Instance) interruptOutput(signal plugin.StereoBuffer) {
	if i.wetGain.gain != 0 {
		i.stepOffset = [2]float32{i.lastFrame[0] - signal[0][0], i.lastFrame[1] - signal[1][0]}
		i.stepGain.setConstant(1)
		i.stepGain.SetTarget(0)
	}
	i.wetGain.setConstant(0)
}

// finishFades moves to the end of every fade.
func (i *Instance) finishFades(isEnabled bool) {
	i.wetGain.setConstant(toGain(isEnabled))
	i.stepGain.setConstant(0)
	i.mutedFrameCount = 0
}

func toGain(isEnabled bool) float32 {
	if isEnabled {
		return 1
	}
	return 0
}
