// Package dawprotocol is the server's end of the sockets of one DAW plugin instance. daw/src/protocol.h
// declares the same messages for the plugin.
package dawprotocol

import (
	"slices"
	"unicode/utf16"

	"plughop/server/internal/printable"
)

const protocolVersion = 1

// Limits of a plugin instance.
const (
	SlotCount              = 128
	MaxPluginLatencyFrames = 65536
	MaxDocumentBytes       = 96 << 20
)

// Kind tells the three plugins apart.
type Kind uint32

const (
	KindRemote Kind = iota
	KindEffect
	KindShare
)

// Text is a VST3 string: UTF-16 with a terminator.
type Text [128]uint16

// EncodeText truncates text that does not fit.
func EncodeText(text string) (encoded Text) {
	copy(encoded[:len(encoded)-1], utf16.Encode([]rune(printable.SanitizeText(text))))
	return encoded
}

func (t Text) String() string {
	t[len(t)-1] = 0
	return printable.SanitizeText(string(utf16.Decode(t[:slices.Index(t[:], 0)])))
}

// Labels holds one text per step of a slot, each followed by a newline.
type Labels [1024]uint16

// EncodeLabels leaves out the labels from the first one that does not fit.
func EncodeLabels(labels []string) (encoded Labels) {
	remainder := encoded[:]
	for _, label := range labels {
		line := utf16.Encode([]rune(printable.SanitizeText(label) + "\n"))
		if len(line) > len(remainder) {
			break
		}
		remainder = remainder[copy(remainder, line):]
	}
	return encoded
}

// Hello is the plugin's first message. A plugin reconnects when any of it changes.
type Hello struct {
	ProtocolVersion uint32
	Kind            Kind
	SampleRate      uint32
	ProcessID       int32
}

// Latency holds the saved parts of the latency that the plugin reports.
type Latency struct {
	LinkMs       uint32
	PluginFrames uint32
}

// StateHeader is the part of a project's state that the plugin itself reads.
type StateHeader struct {
	Magic             [4]byte
	Version           uint32
	Latency           Latency
	IsBypassed        uint32
	DocumentByteCount uint32
	SlotValues        [SlotCount]float64
}

// Report holds what the plugin knows of its DAW. It is sent after each change.
type Report struct {
	LatencyFrames  uint32
	LateBlockCount uint32
	RequestsWindow bool
	_              [3]byte
	DawName        Text
	TrackName      Text
}

// SlotDescription lets the plugin show a slot's name and values.
type SlotDescription struct {
	DefaultValue    float64
	Minimum         float64
	Maximum         float64
	LogarithmOffset float64
	IsLogarithmic   bool
	_               [3]byte
	StepCount       int32
	// Title is empty for an unassigned slot.
	Title  Text
	Unit   Text
	Labels Labels
}

// ValueChange tells the DAW how to treat a slot's value.
type ValueChange uint32

const (
	// ValueUnchanged leaves the DAW's value alone.
	ValueUnchanged ValueChange = iota
	// ValueLoaded replaces it.
	ValueLoaded
	// ValueEdited replaces it, and lets the DAW record it as automation.
	ValueEdited
)

// SlotUpdate replaces one slot. Value is normalized to 0..1.
type SlotUpdate struct {
	SlotIndex   uint32
	ValueChange ValueChange
	Value       float64
	Display     Text
	Description SlotDescription
}

// Status describes an instance in the producer's words.
type Status struct {
	Text string
	// WindowAction, unless empty, is what the producer must do in the desktop window, such as "pair".
	WindowAction string
}

// formatText returns what the DAW shows. The desktop window shows only Text.
func (s Status) formatText() string {
	if s.WindowAction == "" {
		return s.Text
	}
	return s.Text + ". Open Plughop to " + s.WindowAction + "."
}

// Update is the server's only control message. A project is never saved with a part of one.
type Update struct {
	Latency    Latency
	HasPlayers bool
	Status     Status
	Slots      []SlotUpdate
	// Document is nil to keep the current one.
	Document []byte
}

type updateHeader struct {
	Latency           Latency
	HasPlayers        bool
	_                 [3]byte
	SlotUpdateCount   uint32
	DocumentByteCount uint32
	Status            Text
}
