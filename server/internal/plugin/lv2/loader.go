//go:build linux && cgo

// Package lv2 hosts LV2 plugins through lilv and suil.
package lv2

// #include "calls.h"
import "C"

import (
	"cmp"
	"errors"
	"fmt"
	"slices"

	"plughop/server/api"
	"plughop/server/internal/plugin"
	"plughop/server/internal/plugin/native"
)

// Loader implements plugin.Loader. A bundle is a directory that holds manifest.ttl.
type Loader struct{}

// metadata is what a plugin's Turtle files declare.
type metadata struct {
	world      *world
	lilvPlugin *C.LilvPlugin
	uri        node
	name       string
	kind       api.PluginKind
	ports      []port
}

// ScanBundle implements plugin.Loader. It loads each plugin's binary, but instantiates no plugin.
func (Loader) ScanBundle(bundlePath string) ([]plugin.Descriptor, error) {
	var arena native.Arena
	defer arena.Release()
	world, err := openWorld(&arena, bundlePath)
	if err != nil {
		return nil, err
	}
	return plugin.CollectDescriptors(bundlePath, world.listPlugins(), world.describePlugin)
}

func (w *world) describePlugin(lilvPlugin *C.LilvPlugin) (plugin.Descriptor, error) {
	metadata, err := readMetadata(w, lilvPlugin)
	if err != nil {
		return plugin.Descriptor{Name: metadata.name}, err
	}
	return plugin.Descriptor{
		ID:        plugin.FormatID(api.PluginFormatLv2, formatNode(metadata.uri)),
		Name:      metadata.name,
		Vendor:    formatNode(w.adoptNode(C.lilv_plugin_get_author_name(lilvPlugin))),
		Kind:      metadata.kind,
		Format:    api.PluginFormatLv2,
		HasWindow: len(metadata.listUIs()) > 0,
	}, nil
}

// LoadPlugin implements plugin.Loader.
func (Loader) LoadPlugin(descriptor plugin.Descriptor, config plugin.Config) (plugin.Plugin, error) {
	p := &instance{config: config}
	if err := p.load(descriptor); err != nil {
		p.Close()
		return nil, err
	}
	return p, nil
}

func findMetadata(arena *native.Arena, descriptor plugin.Descriptor) (*metadata, error) {
	world, err := openWorld(arena, descriptor.BundlePath)
	if err != nil {
		return nil, err
	}
	lilvPlugin := C.lilv_plugins_get_by_uri(C.lilv_world_get_all_plugins(world.lilv), world.internURI(descriptor.NativeID()))
	if lilvPlugin == nil {
		return nil, fmt.Errorf("the bundle does not contain plugin %s", descriptor.ID)
	}
	return readMetadata(world, lilvPlugin)
}

// readMetadata fails for a plugin that cannot be hosted. The result then still has the plugin's name.
func readMetadata(world *world, lilvPlugin *C.LilvPlugin) (*metadata, error) {
	m := &metadata{world: world, lilvPlugin: lilvPlugin, uri: C.lilv_plugin_get_uri(lilvPlugin)}
	m.name = cmp.Or(formatNode(world.adoptNode(C.lilv_plugin_get_name(lilvPlugin))), formatNode(m.uri))
	for _, step := range []func() error{m.checkDescription, m.readPorts, m.classifyKind, m.checkFeatures, m.checkBinary} {
		if err := step(); err != nil {
			return m, err
		}
	}
	return m, nil
}

func (m *metadata) checkDescription() error {
	if !C.lilv_plugin_verify(m.lilvPlugin) {
		return errors.New("the plugin's Turtle description is invalid or incomplete")
	}
	return nil
}

func (m *metadata) classifyKind() (err error) {
	m.kind, err = plugin.Capabilities{
		IsDeclaredInstrument: m.world.findURISet(m.uri, nsRDF+"type")[nsCore+"InstrumentPlugin"],
		HasNoteInput:         slices.ContainsFunc(m.ports, func(p port) bool { return p.isInput && p.supportsMIDI }),
		HasAudioInput:        slices.ContainsFunc(m.ports, func(p port) bool { return p.isInput && p.kind == audioPort }),
		HasAudioOutput:       slices.ContainsFunc(m.ports, func(p port) bool { return !p.isInput && p.kind == audioPort }),
	}.ClassifyKind()
	return err
}

func (m *metadata) checkBinary() error {
	library, err := native.OpenLibrary(parseFileURI(C.lilv_plugin_get_library_uri(m.lilvPlugin)))
	if err != nil {
		return err
	}
	// This alternative entry point takes an instance's features, so only instantiation can check it.
	if _, err := library.FindSymbol("lv2_lib_descriptor"); err == nil {
		return nil
	}
	entryPoint, err := library.FindSymbol("lv2_descriptor")
	if err != nil {
		return err
	}
	for index := C.uint32_t(0); ; index++ {
		descriptor := C.call_lv2_descriptor(C.LV2_Descriptor_Function(entryPoint), index)
		if descriptor == nil {
			return errors.New("the binary does not contain the plugin")
		}
		if C.GoString(descriptor.URI) == formatNode(m.uri) {
			return nil
		}
	}
}
