package plugin

import (
	"fmt"
	"io/fs"
	"path/filepath"
	"slices"
	"strings"
)

// Preset is a named sound of one plugin instance.
type Preset struct {
	Name string
	Load func() error
}

// PresetList implements the preset methods of Controller.
type PresetList []Preset

// ListPresetNames implements Controller.
func (l PresetList) ListPresetNames() []string {
	names := make([]string, len(l))
	for index, preset := range l {
		names[index] = preset.Name
	}
	return names
}

// LoadPreset implements Controller.
func (l PresetList) LoadPreset(presetIndex int) error {
	if presetIndex < 0 || presetIndex >= len(l) {
		return fmt.Errorf("preset index %d is out of range: the plugin has %d presets", presetIndex, len(l))
	}
	return l[presetIndex].Load()
}

// ListPresetFiles returns the files at or below root whose names end with one of suffixes, in lexical order.
// It skips directories that cannot be read.
func ListPresetFiles(root string, suffixes ...string) []string {
	var paths []string
	if resolvedRoot, err := filepath.EvalSymlinks(root); err == nil {
		root = resolvedRoot
	}
	// The callback returns no error, so WalkDir returns none.
	_ = filepath.WalkDir(root, func(path string, entry fs.DirEntry, err error) error {
		hasSuffix := func(suffix string) bool { return strings.HasSuffix(path, suffix) }
		if err == nil && !entry.IsDir() && slices.ContainsFunc(suffixes, hasSuffix) {
			paths = append(paths, path)
		}
		return nil
	})
	return paths
}

// DerivePresetName returns the file name in path without its extension.
func DerivePresetName(path string) string {
	return strings.TrimSuffix(filepath.Base(path), filepath.Ext(path))
}
