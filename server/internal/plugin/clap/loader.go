//go:build linux && cgo

// Package clap hosts CLAP plugins.
package clap

/*
#cgo CFLAGS: -I${SRCDIR}/../../../abi
#include "calls.h"
*/
import "C"

import (
	"errors"
	"fmt"
	"slices"
	"unsafe"

	_ "plughop/server/abi" // Rebuilds this package when a header changes.
	"plughop/server/api"
	"plughop/server/internal/plugin"
	"plughop/server/internal/plugin/native"
)

// Loader implements plugin.Loader. A bundle is a shared library named *.clap.
type Loader struct{}

// initializedEntries is never emptied, because several instances share a library. Main thread only.
var initializedEntries = map[*C.ClapPluginEntry]bool{}

// class is one plugin of a library.
type class struct {
	entry      *C.ClapPluginEntry
	factory    *C.ClapPluginFactory
	descriptor *C.ClapPluginDescriptor
}

// ScanBundle implements plugin.Loader. It instantiates each plugin, but does not activate it.
func (Loader) ScanBundle(bundlePath string) ([]plugin.Descriptor, error) {
	classes, err := listClasses(bundlePath)
	if err != nil {
		return nil, err
	}
	return plugin.CollectDescriptors(bundlePath, classes, describeClass)
}

func describeClass(class class) (descriptor plugin.Descriptor, err error) {
	descriptor = plugin.Descriptor{
		ID:     plugin.FormatID(api.PluginFormatClap, C.GoString(class.descriptor.id)),
		Name:   C.GoString(class.descriptor.name),
		Vendor: C.GoString(class.descriptor.vendor),
		Format: api.PluginFormatClap,
	}
	p := &instance{class: class}
	defer p.Close()
	if err := p.instantiate(); err != nil {
		return descriptor, err
	}
	descriptor.HasWindow = p.supportsWindow(false) || p.supportsWindow(true)
	descriptor.Kind, err = plugin.Capabilities{
		IsDeclaredInstrument: class.hasFeature(C.CLAP_PLUGIN_FEATURE_INSTRUMENT),
		HasNoteInput:         p.readNoteDialects() != 0,
		HasAudioInput:        p.countAudioPorts(true) > 0,
		HasAudioOutput:       p.countAudioPorts(false) > 0,
	}.ClassifyKind()
	return descriptor, err
}

// LoadPlugin implements plugin.Loader.
func (Loader) LoadPlugin(descriptor plugin.Descriptor, config plugin.Config) (plugin.Plugin, error) {
	classes, err := listClasses(descriptor.BundlePath)
	if err != nil {
		return nil, err
	}
	index := slices.IndexFunc(classes, func(c class) bool { return C.GoString(c.descriptor.id) == descriptor.NativeID() })
	if index < 0 {
		return nil, fmt.Errorf("the bundle does not contain plugin %s", descriptor.ID)
	}
	p := &instance{class: classes[index], config: config}
	if err := p.load(); err != nil {
		p.Close()
		return nil, err
	}
	return p, nil
}

func listClasses(bundlePath string) ([]class, error) {
	entry, err := loadEntry(bundlePath)
	if err != nil {
		return nil, err
	}
	factory := (*C.ClapPluginFactory)(findFactory(entry, C.CLAP_PLUGIN_FACTORY_ID))
	if factory == nil {
		return nil, errors.New("the library has no plugin factory")
	}
	var classes []class
	for index := range C.factory_get_count(factory, factory) {
		if descriptor := C.factory_get_descriptor(factory, factory, index); descriptor != nil {
			classes = append(classes, class{entry: entry, factory: factory, descriptor: descriptor})
		}
	}
	return classes, nil
}

func loadEntry(bundlePath string) (*C.ClapPluginEntry, error) {
	library, err := native.OpenLibrary(bundlePath)
	if err != nil {
		return nil, err
	}
	symbol, err := library.FindSymbol("clap_entry")
	if err != nil {
		return nil, err
	}
	entry := (*C.ClapPluginEntry)(symbol)
	if version := entry.clap_version; version.major != 1 {
		return nil, fmt.Errorf("the library uses the unsupported CLAP version %d.%d", version.major, version.minor)
	}
	// The path is never freed, because the library may keep it.
	if !initializedEntries[entry] && !bool(C.entry_init(entry, C.CString(bundlePath))) {
		return nil, errors.New("the library failed to initialize")
	}
	initializedEntries[entry] = true
	return entry, nil
}

func findFactory(entry *C.ClapPluginEntry, id string) unsafe.Pointer {
	var arena native.Arena
	defer arena.Release()
	return C.entry_get_factory(entry, newString(&arena, id))
}

func (c class) hasFeature(name string) bool {
	for feature := c.descriptor.features; feature != nil && *feature != nil; feature = &unsafe.Slice(feature, 2)[1] {
		if C.GoString(*feature) == name {
			return true
		}
	}
	return false
}

func newString(arena *native.Arena, text string) *C.char {
	return (*C.char)(arena.NewString(text))
}
