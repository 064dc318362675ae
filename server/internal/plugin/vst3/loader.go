//go:build linux && cgo

// Package vst3 hosts VST3 plugins.
package vst3

// #include "calls.h"
import "C"

import (
	"fmt"
	"slices"

	"plughop/server/api"
	"plughop/server/internal/plugin"
)

// Loader implements plugin.Loader. A bundle is a directory named *.vst3.
type Loader struct{}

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
		ID:     plugin.FormatID(api.PluginFormatVst3, class.formatID()),
		Name:   class.name,
		Vendor: class.vendor,
		Format: api.PluginFormatVst3,
	}
	p := &instance{class: class}
	defer p.Close()
	if err := p.instantiate(); err != nil {
		return descriptor, err
	}
	descriptor.HasWindow = p.createView(&p.window.arena) != nil
	descriptor.Kind, err = plugin.Capabilities{
		IsDeclaredInstrument: class.isInstrument,
		HasNoteInput:         p.countBuses(C.VST3_MEDIA_EVENT, C.VST3_INPUT) > 0,
		HasAudioInput:        p.countBuses(C.VST3_MEDIA_AUDIO, C.VST3_INPUT) > 0,
		HasAudioOutput:       p.countBuses(C.VST3_MEDIA_AUDIO, C.VST3_OUTPUT) > 0,
	}.ClassifyKind()
	return descriptor, err
}

// LoadPlugin implements plugin.Loader.
func (Loader) LoadPlugin(descriptor plugin.Descriptor, config plugin.Config) (plugin.Plugin, error) {
	classes, err := listClasses(descriptor.BundlePath)
	if err != nil {
		return nil, err
	}
	index := slices.IndexFunc(classes, func(c class) bool { return c.formatID() == descriptor.NativeID() })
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
