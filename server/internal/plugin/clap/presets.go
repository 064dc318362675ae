//go:build linux && cgo

package clap

/*
#include "calls.h"
#include "host.h"
*/
import "C"

import (
	"cmp"
	"fmt"
	"slices"

	"plughop/server/internal/plugin"
	"plughop/server/internal/plugin/native"
)

// presetLocation is a file, a directory or, with an empty path, the plugin itself.
type presetLocation struct {
	kind C.uint32_t
	path string
}

type discoveredPreset struct {
	location  presetLocation
	name      string
	loadKey   string
	pluginIDs []string
}

// presetIndex collects what one preset provider declares.
type presetIndex struct {
	fileSuffixes    []string
	locations       []presetLocation
	currentLocation presetLocation
	presets         []discoveredPreset
}

func (p *instance) discoverPresets() []plugin.Preset {
	factory := (*C.ClapPresetDiscoveryFactory)(findFactory(p.class.entry, C.CLAP_PRESET_DISCOVERY_FACTORY_ID))
	loader := (*C.ClapPluginPresetLoad)(p.findExtension(C.CLAP_EXT_PRESET_LOAD))
	if factory == nil || loader == nil {
		return nil
	}
	var presets []plugin.Preset
	for providerIndex := range C.discovery_get_count(factory, factory) {
		for _, preset := range readProvider(factory, providerIndex) {
			if len(preset.pluginIDs) == 0 || slices.Contains(preset.pluginIDs, C.GoString(p.class.descriptor.id)) {
				presets = append(presets, plugin.Preset{Name: preset.name, Load: func() error { return p.loadPreset(loader, preset) }})
			}
		}
	}
	return presets
}

// readProvider returns nil for a provider that fails, because the plugin plays without presets.
func readProvider(factory *C.ClapPresetDiscoveryFactory, providerIndex C.uint32_t) []discoveredPreset {
	var arena native.Arena
	defer arena.Release()
	index := &presetIndex{}
	indexer, receiver := native.New(&arena, C.host_preset_indexer), native.New(&arena, C.host_preset_receiver)
	indexer.context = arena.NewHandle(index)
	receiver.context = indexer.context

	descriptor := C.discovery_get_descriptor(factory, factory, providerIndex)
	if descriptor == nil {
		return nil
	}
	provider := C.discovery_create_provider(factory, factory, indexer, descriptor.id)
	if provider == nil {
		return nil
	}
	defer C.provider_destroy(provider, provider)
	if !C.provider_init(provider, provider) {
		return nil
	}
	for _, location := range index.expandDirectories() {
		index.currentLocation = location
		C.provider_get_metadata(provider, provider, location.kind, newOptionalString(&arena, location.path), receiver)
	}
	return index.presets
}

func (i *presetIndex) expandDirectories() []presetLocation {
	var locations []presetLocation
	for _, location := range i.locations {
		if location.kind == C.CLAP_PRESET_DISCOVERY_LOCATION_PLUGIN {
			locations = append(locations, location)
			continue
		}
		for _, path := range plugin.ListPresetFiles(location.path, i.fileSuffixes...) {
			locations = append(locations, presetLocation{kind: location.kind, path: path})
		}
	}
	return locations
}

func (p *instance) loadPreset(loader *C.ClapPluginPresetLoad, preset discoveredPreset) error {
	// Edits that are still queued must not override the preset.
	p.flushValues()

	var arena native.Arena
	defer arena.Release()
	path, loadKey := newOptionalString(&arena, preset.location.path), newOptionalString(&arena, preset.loadKey)
	if !C.presets_load_preset(loader, p.plugin, preset.location.kind, path, loadKey) {
		return fmt.Errorf("the plugin failed to load preset %q", preset.name)
	}
	return p.refreshDescription()
}

// newOptionalString returns NULL for "".
func newOptionalString(arena *native.Arena, text string) *C.char {
	if text == "" {
		return nil
	}
	return newString(arena, text)
}

//export clapDeclareFiletype
func clapDeclareFiletype(indexer *C.ConstIndexer, filetype *C.ConstFiletype) C.bool {
	index := native.ResolveHandle[*presetIndex](indexer.context)
	suffix := C.GoString(filetype.extension)
	if suffix != "" {
		suffix = "." + suffix
	}
	index.fileSuffixes = append(index.fileSuffixes, suffix)
	return true
}

//export clapDeclareLocation
func clapDeclareLocation(indexer *C.ConstIndexer, location *C.ConstLocation) C.bool {
	index := native.ResolveHandle[*presetIndex](indexer.context)
	index.locations = append(index.locations, presetLocation{kind: location.kind, path: C.GoString(location.path)})
	return true
}

//export clapBeginPreset
func clapBeginPreset(receiver *C.ConstReceiver, name, loadKey *C.ConstChar) C.bool {
	index := native.ResolveHandle[*presetIndex](receiver.context)
	index.presets = append(index.presets, discoveredPreset{
		location: index.currentLocation,
		name:     cmp.Or(C.GoString(name), plugin.DerivePresetName(index.currentLocation.path)),
		loadKey:  C.GoString(loadKey),
	})
	return true
}

//export clapAddPluginID
func clapAddPluginID(receiver *C.ConstReceiver, pluginID *C.ConstPluginId) {
	if index := native.ResolveHandle[*presetIndex](receiver.context); len(index.presets) > 0 {
		preset := &index.presets[len(index.presets)-1]
		preset.pluginIDs = append(preset.pluginIDs, C.GoString(pluginID.id))
	}
}
