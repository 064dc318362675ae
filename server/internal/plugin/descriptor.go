package plugin

import (
	"errors"
	"fmt"
	"strings"

	"plughop/server/api"
)

// FormatID returns the Descriptor.ID of the plugin that has nativeID in format.
func FormatID(format api.PluginFormat, nativeID string) string {
	return string(format) + ":" + nativeID
}

// NativeID returns the plugin's id in its own format.
func (d Descriptor) NativeID() string {
	_, nativeID, _ := strings.Cut(d.ID, ":")
	return nativeID
}

// CollectDescriptors returns the results of Loader.ScanBundle for the plugins of one bundle. describe sets
// the descriptor's Name also when it fails.
func CollectDescriptors[T any](bundlePath string, plugins []T, describe func(T) (Descriptor, error)) ([]Descriptor, error) {
	var descriptors []Descriptor
	var failures []error
	for _, candidate := range plugins {
		descriptor, err := describe(candidate)
		if err != nil {
			failures = append(failures, fmt.Errorf("%s: %w", descriptor.Name, err))
			continue
		}
		descriptor.BundlePath = bundlePath
		descriptors = append(descriptors, descriptor)
	}
	return descriptors, errors.Join(failures...)
}

// Capabilities holds the facts that decide a plugin's kind.
type Capabilities struct {
	IsDeclaredInstrument bool
	HasNoteInput         bool
	HasAudioInput        bool
	HasAudioOutput       bool
}

// ClassifyKind returns the plugin's kind, or the reason why it is neither an instrument nor an effect.
func (c Capabilities) ClassifyKind() (api.PluginKind, error) {
	switch {
	case !c.HasAudioOutput:
		return "", errors.New("the plugin has no audio output")
	case c.HasNoteInput && (c.IsDeclaredInstrument || !c.HasAudioInput):
		return api.PluginKindInstrument, nil
	case c.HasAudioInput:
		return api.PluginKindEffect, nil
	default:
		return "", errors.New("the plugin has neither a note input nor an audio input")
	}
}
