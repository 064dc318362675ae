//go:build linux && cgo

package clap

// #include "calls.h"
import "C"

import (
	"cmp"
	"fmt"
	"math"
	"slices"
	"strings"

	"plughop/server/api"
	"plughop/server/internal/plugin"
	"plughop/server/internal/plugin/native"
	"plughop/server/internal/plugin/paramtext"
)

// binding is what the audio thread needs to address a parameter.
type binding struct {
	id     C.uint32_t
	cookie C.uintptr_t
}

func (p *instance) readParameters() error {
	p.rescanFlags.Store(0)
	bindings, descriptions := p.listVisibleParameters()
	if err := plugin.CheckParameterCount(len(bindings)); err != nil {
		return err
	}
	p.bindings = bindings
	p.indexByID = map[C.uint32_t]int{}
	p.List = paramtext.NewList(p, len(bindings), 0)
	for index, binding := range bindings {
		p.indexByID[binding.id] = index
		p.Describe(descriptions[index])
	}
	p.readValues()
	p.Values.DiscardHostChanges()
	return nil
}

// updateDescriptions returns false, and changes nothing, if parameters were added, removed or reordered.
func (p *instance) updateDescriptions() bool {
	bindings, descriptions := p.listVisibleParameters()
	if !slices.Equal(bindings, p.bindings) {
		return false
	}
	for _, description := range descriptions {
		p.Describe(description)
	}
	return true
}

func (p *instance) listVisibleParameters() (bindings []binding, descriptions []api.Parameter) {
	infos := p.readVisibleInfos()
	nameCounts := map[string]int{}
	for _, info := range infos {
		nameCounts[native.DecodeString(info.name[:])]++
	}
	for index, info := range infos {
		description := api.Parameter{
			Index:        index,
			ID:           fmt.Sprint(info.id),
			Name:         native.DecodeString(info.name[:]),
			Kind:         api.ParameterKindContinuous,
			Min:          plugin.RoundToDecimal(float64(info.min_value)),
			Max:          plugin.RoundToDecimal(float64(info.max_value)),
			DefaultValue: float64(info.default_value),
		}
		// A name need only be unique within its module, such as "Oscillators/Wavetable 1".
		if nameCounts[description.Name] > 1 {
			description.Name = strings.TrimSpace(strings.ReplaceAll(native.DecodeString(info.module[:]), "/", " ") + " " + description.Name)
		}
		if info.flags&C.CLAP_PARAM_IS_STEPPED != 0 {
			description.Kind = api.ParameterKindInteger
		}
		bindings = append(bindings, binding{id: info.id, cookie: info.cookie})
		descriptions = append(descriptions, description)
	}
	return bindings, descriptions
}

func (p *instance) readVisibleInfos() []*C.ClapParamInfo {
	const hiddenFlags = C.CLAP_PARAM_IS_HIDDEN | C.CLAP_PARAM_IS_READONLY | C.CLAP_PARAM_IS_BYPASS
	if p.params == nil {
		return nil
	}
	var infos []*C.ClapParamInfo
	for index := range C.params_get_count(p.params, p.plugin) {
		info := &C.ClapParamInfo{}
		if !C.params_get_info(p.params, p.plugin, index, info) || info.flags&hiddenFlags != 0 {
			continue
		}
		if span := float64(info.max_value - info.min_value); span >= 0 && !math.IsInf(span, 0) {
			infos = append(infos, info)
		}
	}
	return infos
}

func (p *instance) readValues() {
	var value C.double
	for index, binding := range p.bindings {
		if C.params_get_value(p.params, p.plugin, binding.id, &value) {
			p.Values.SetFromProcessor(index, float64(value))
		}
	}
}

// flushValues delivers the queued values of a suspended plugin.
func (p *instance) flushValues() {
	block := plugin.NewSilentBlock(1)
	block.Transport = cmp.Or(p.lastTransport, block.Transport)
	p.ProcessBlock(block)
}

// ConvertToText implements paramtext.Converter.
func (p *instance) ConvertToText(index int, value float64) (string, bool) {
	text := make([]C.char, C.CLAP_NAME_SIZE)
	hasText := C.params_format_value(p.params, p.plugin, p.bindings[index].id, C.double(value), &text[0], C.uint32_t(len(text)))
	return native.DecodeString(text), bool(hasText)
}

// ConvertFromText implements paramtext.Converter.
func (p *instance) ConvertFromText(index int, text string) (float64, bool) {
	var arena native.Arena
	defer arena.Release()
	var value C.double
	isParsed := C.params_parse_value(p.params, p.plugin, p.bindings[index].id, newString(&arena, text), &value)
	return float64(value), bool(isParsed)
}
