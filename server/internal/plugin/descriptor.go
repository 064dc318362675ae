package plugin

import (
	"errors"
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
