//go:build linux && cgo

package vst3

import (
	"cmp"
	"fmt"
	"os"
	"path/filepath"
	"regexp"

	"plughop/server/internal/plugin"
)

// maxProgramCount is the number of programs that MIDI addresses with one bank select byte.
const maxProgramCount = 128 * 128

// reservedCharacterPattern matches what the specification replaces with "_" in preset directory names.
var reservedCharacterPattern = regexp.MustCompile(`[\\*?/:<>|"]`)

// readPresets lists the plugin's programs, then its .vstpreset files.
func (p *instance) readPresets() {
	p.PresetList = append(p.listPrograms(), p.listPresetFiles()...)
}

func (p *instance) listPrograms() []plugin.Preset {
	parameters := p.parameters.Load()
	if parameters.programIndex < 0 {
		return nil
	}
	presets := make([]plugin.Preset, min(int(parameters.bindings[parameters.programIndex].maximum)+1, maxProgramCount))
	for program := range presets {
		name, _ := p.ConvertToText(parameters.programIndex, float64(program))
		presets[program] = plugin.Preset{
			Name: cmp.Or(name, fmt.Sprintf("Program %d", program+1)),
			Load: func() error { return p.loadProgram(program, len(presets)) },
		}
	}
	return presets
}

func (p *instance) loadProgram(program, programCount int) error {
	index := p.parameters.Load().programIndex
	// Edits that are still queued must not override the program.
	p.flushValues()
	// Plugins ignore a change to the current program, which must still undo the user's edits.
	if p.Values.Value(index) == float64(program) {
		p.Values.SetFromHost(index, float64((program+1)%programCount))
		p.flushValues()
	}
	p.Values.SetFromHost(index, float64(program))
	p.flushValues()
	return p.refreshDescription()
}

func (p *instance) listPresetFiles() []plugin.Preset {
	roots := []string{"/usr/share/vst3/presets", "/usr/local/share/vst3/presets"}
	if homeDirectory, err := os.UserHomeDir(); err == nil {
		roots = append(roots, filepath.Join(homeDirectory, ".vst3", "presets"))
	}
	vendor := reservedCharacterPattern.ReplaceAllString(p.class.vendor, "_")
	name := reservedCharacterPattern.ReplaceAllString(p.class.name, "_")

	var presets []plugin.Preset
	for _, root := range roots {
		for _, path := range plugin.ListPresetFiles(filepath.Join(root, vendor, name), ".vstpreset") {
			presets = append(presets, plugin.Preset{Name: plugin.DerivePresetName(path), Load: func() error { return p.loadPresetFile(path) }})
		}
	}
	return presets
}

func (p *instance) loadPresetFile(path string) error {
	state, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	return p.LoadState(state)
}
