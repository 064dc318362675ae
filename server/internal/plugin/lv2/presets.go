//go:build linux && cgo

package lv2

// #include "calls.h"
import "C"

import (
	"cmp"
	"fmt"
	"path"
	"slices"
	"strings"

	"plughop/server/internal/plugin"
)

// readPresets uses the plugin's LV2 presets or, if it has none, its programs. Plugins with both list the
// same sounds twice.
func (p *instance) readPresets(presetBundles []string) {
	for _, bundlePath := range presetBundles {
		p.world.loadBundle(bundlePath)
	}
	if p.PresetList = p.listStatePresets(); len(p.PresetList) == 0 {
		p.PresetList = p.listPrograms()
	}
}

func (p *instance) listStatePresets() []plugin.Preset {
	resources := p.world.findNodes(nil, nsCore+"appliesTo", p.uri)
	slices.SortFunc(resources, func(a, b node) int { return cmp.Compare(formatNode(a), formatNode(b)) })
	var presets []plugin.Preset
	for _, resource := range resources {
		if p.world.findURISet(resource, nsRDF+"type")[nsPresets+"Preset"] {
			presets = append(presets, plugin.Preset{Name: p.readPresetName(resource), Load: func() error { return p.loadStatePreset(resource) }})
		}
	}
	slices.SortStableFunc(presets, func(a, b plugin.Preset) int { return cmp.Compare(strings.ToLower(a.Name), strings.ToLower(b.Name)) })
	return presets
}

// readPresetName parses the preset's own file only if the manifest has no label for it.
func (p *instance) readPresetName(resource node) string {
	if label := p.world.findString(resource, nsRDFS+"label"); label != "" {
		return label
	}
	C.lilv_world_load_resource(p.world.lilv, resource)
	return cmp.Or(p.world.findString(resource, nsRDFS+"label"), path.Base(formatNode(resource)))
}

func (p *instance) loadStatePreset(resource node) error {
	C.lilv_world_load_resource(p.world.lilv, resource)
	state := C.lilv_state_new_from_world(p.world.lilv, p.mapFeature, resource)
	if state == nil {
		return fmt.Errorf("preset %q cannot be read", p.readPresetName(resource))
	}
	defer C.lilv_state_free(state)
	p.restoreState(state)
	return nil
}

func (p *instance) listPrograms() []plugin.Preset {
	programs := (*C.ProgramsInterface)(p.findExtension(nsPrograms + "Interface"))
	if programs == nil {
		return nil
	}
	var presets []plugin.Preset
	for {
		program := C.call_get_program(programs, p.lilvInstance.lv2_handle, C.uint32_t(len(presets)))
		if program == nil {
			return presets
		}
		bank, number := program.bank, program.number
		presets = append(presets, plugin.Preset{Name: C.GoString(program.name), Load: func() error {
			p.selectProgram(programs, bank, number)
			return nil
		}})
	}
}

// selectProgram reads the parameter values back, because the plugin writes them to its own input ports.
func (p *instance) selectProgram(programs *C.ProgramsInterface, bank, number C.uint32_t) {
	p.refreshValues()
	C.call_select_program(programs, p.lilvInstance.lv2_handle, bank, number)
	for _, index := range p.indexBySymbol {
		p.values.SetFromProcessor(index, float64(p.controlValues[p.parameters[index].portIndex]))
	}
	p.refreshValues()
}
