//go:build linux && cgo

package vst3

// #include "calls.h"
import "C"

import (
	"cmp"
	"fmt"
	"strings"

	"plughop/server/api"
	"plughop/server/internal/plugin"
	"plughop/server/internal/plugin/paramtext"
)

func (p *instance) readParameters() error {
	parameters, infos := p.readParameterMap()
	if err := plugin.CheckParameterCount(parameters.visibleCount); err != nil {
		return err
	}
	p.List = paramtext.NewList(p, parameters.visibleCount, len(infos)-parameters.visibleCount)
	parameters.values = p.Values
	p.parameters.Store(parameters)
	p.describeParameters(infos)

	for index, binding := range parameters.bindings {
		p.Values.SetFromEditor(index, removeRoundingNoise(binding.denormalize(infos[index].default_normalized_value)))
	}
	p.readControllerValues()
	p.Values.ToProcessor.Clear()
	p.Values.DiscardHostChanges()
	return nil
}

func (p *instance) describeParameters(infos []C.Vst3ParameterInfo) {
	parameters := p.parameters.Load()
	for index, binding := range parameters.bindings[:parameters.visibleCount] {
		info := &infos[index]
		description := api.Parameter{
			Index:        index,
			ID:           fmt.Sprint(binding.id),
			Name:         decodeString(&info.title),
			Unit:         strings.TrimSpace(decodeString(&info.unit)),
			Kind:         api.ParameterKindContinuous,
			Min:          binding.minimum,
			Max:          binding.maximum,
			DefaultValue: removeRoundingNoise(binding.denormalize(info.default_normalized_value)),
		}
		if binding.isStepped {
			description.Kind = api.ParameterKindInteger
		}
		p.Describe(description)
	}
}

// sendValuesToController is needed because the controller learns of the processor's values only from the host.
func (p *instance) sendValuesToController() {
	bindings := p.parameters.Load().bindings
	for index, value := range p.Values.ToEditor.Drain {
		binding := bindings[index]
		// Setting a program parameter to its current value would reload the program.
		if binding.denormalize(C.controller_get_normalized_value(p.controller, binding.id)) != value {
			C.controller_set_normalized_value(p.controller, binding.id, binding.normalize(value))
		}
	}
}

// readControllerValues records the values that the controller changed without reporting each edit. It skips a
// parameter for which the audio thread has a newer value.
func (p *instance) readControllerValues() {
	parameters := p.parameters.Load()
	for _, binding := range parameters.bindings {
		normalizedValue := C.controller_get_normalized_value(p.controller, binding.id)
		switch index, value, isChange := parameters.decodeChange(binding.id, normalizedValue); {
		case !isChange || p.Values.ToEditor.IsPending(index):
		case !binding.isVisible:
			p.Values.SetFromProcessor(index, value)
		case normalizedValue == 0 && C.controller_set_normalized_value(p.controller, binding.id, 0) == C.VST3_INVALID_ARGUMENT:
			// The controller reports 0 for a parameter that it does not hold, such as a DPF 1.6 synth's first.
		default:
			// The processor gets the value too, because some plugins load a program only into their controller.
			p.Values.SetFromEditor(index, removeRoundingNoise(value))
		}
	}
}

// removeRoundingNoise undoes the error of a plugin's float32 normalization, which turns 160 into 159.999995.
func removeRoundingNoise(value float64) float64 {
	return plugin.RoundToDecimal(float64(float32(value)))
}

// flushValues delivers the queued values of a suspended plugin.
func (p *instance) flushValues() {
	p.sendValuesToController()
	// The specification allows 0 frames here, but some plugins then ignore the parameter changes.
	block := plugin.NewSilentBlock(1)
	block.Transport = cmp.Or(p.lastTransport, block.Transport)
	p.ProcessBlock(block)
	p.sendValuesToController()
}

// ConvertToText implements paramtext.Converter.
func (p *instance) ConvertToText(index int, value float64) (string, bool) {
	binding := p.parameters.Load().bindings[index]
	var text C.Vst3String
	result := C.controller_format_value(p.controller, binding.id, binding.normalize(value), &text[0])
	return decodeString(&text), result == C.VST3_OK
}

// ConvertFromText implements paramtext.Converter.
func (p *instance) ConvertFromText(index int, text string) (float64, bool) {
	binding := p.parameters.Load().bindings[index]
	var normalizedValue C.double
	result := C.controller_parse_value(p.controller, binding.id, &encodeString(text)[0], &normalizedValue)
	return binding.denormalize(normalizedValue), result == C.VST3_OK
}
