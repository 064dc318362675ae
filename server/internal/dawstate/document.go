// Package dawstate defines the document that a DAW's project stores for one plugin instance, and how
// a remote plugin's parameters map to the instance's slots.
package dawstate

import (
	"errors"
	"fmt"
	"maps"
	"reflect"
	"slices"

	json "github.com/go-json-experiment/json/v1"

	"plughop/server/api"
	"plughop/server/internal/dawprotocol"
)

const documentVersion = 1

// NoParameter is the ParamMap entry of a slot whose parameter is unassigned or missing from the plugin.
const NoParameter = -1

// ErrUnreadable is in the chain of each error of ParseDocument. The project's copy must then stay as it is.
var ErrUnreadable = errors.New("unreadable project state")

// UnreadableStatus tells the producer of ErrUnreadable.
const UnreadableStatus = "The saved state is damaged or needs a newer Plughop. It is kept unchanged."

// Document has PluginState for a Remote or an Effect with a plugin, and Share for a Share.
type Document struct {
	PluginState *PluginState `json:"pluginState,omitempty"`
	Share       *Share       `json:"share,omitempty"`
}

type versionedDocument struct {
	Version int `json:"version"`
	Document
}

// Share holds the settings of one Plughop Share. Two instances with the same ChannelID are linked.
type Share struct {
	ChannelID api.UUID `json:"channelId"`
	// Name is empty to use the track's name.
	Name         string `json:"name"`
	IsAfterSynth bool   `json:"isAfterSynth"`
}

// PluginState identifies a plugin on a device, and holds its whole sound.
type PluginState struct {
	HostDeviceID   api.UUID     `json:"hostDeviceId"`
	HostDeviceName string       `json:"hostDeviceName"`
	PluginID       api.PluginID `json:"pluginId"`
	PluginName     string       `json:"pluginName"`
	// StateBlob is replaced, never modified.
	StateBlob []byte `json:"stateBlob"`
	// Values holds the parameter values by id. They are applied after StateBlob, and may be newer.
	Values      map[string]api.Value `json:"values"`
	PresetIndex int                  `json:"presetIndex"`
	// ParamMap holds each slot's parameter index. It follows from Slots whenever the plugin opens.
	ParamMap []int `json:"paramMap"`
	// Slots holds nil for an unassigned slot.
	Slots []*Slot `json:"slots"`
}

// ParseDocument returns an empty Document for empty data.
func ParseDocument(data []byte) (Document, error) {
	if len(data) == 0 {
		return Document{}, nil
	}
	var parsed versionedDocument
	err := json.Unmarshal(data, &parsed)
	if err == nil {
		err = parsed.validate()
	}
	if err != nil {
		return Document{}, fmt.Errorf("%w: %w", ErrUnreadable, err)
	}
	return parsed.Document, nil
}

// Encode fails if the result would exceed what a plugin accepts.
func (d Document) Encode() ([]byte, error) {
	data, err := json.Marshal(versionedDocument{Version: documentVersion, Document: d})
	if len(data) > dawprotocol.MaxDocumentBytes {
		return nil, fmt.Errorf("the document of %d bytes exceeds the limit of %d bytes", len(data), dawprotocol.MaxDocumentBytes)
	}
	return data, err
}

func (d versionedDocument) validate() error {
	state := d.PluginState
	switch {
	case d.Version != documentVersion:
		return fmt.Errorf("version is %d, expected %d", d.Version, documentVersion)
	case d.Share != nil && !api.IsUUID(d.Share.ChannelID):
		return fmt.Errorf("channelId %.80q is not a lower-case UUID", d.Share.ChannelID)
	case (state == nil) == (d.Share == nil):
		return errors.New("expected exactly one of pluginState and share")
	case state == nil:
		return nil
	case !api.IsUUID(state.HostDeviceID):
		return fmt.Errorf("hostDeviceId %.80q is not a lower-case UUID", state.HostDeviceID)
	case state.PluginID == "" || state.Values == nil || state.PresetIndex < -1:
		return errors.New("pluginId, values or presetIndex is missing or out of range")
	case len(state.ParamMap) != dawprotocol.SlotCount || len(state.Slots) != dawprotocol.SlotCount:
		return fmt.Errorf("paramMap has %d entries and slots has %d, expected %d", len(state.ParamMap), len(state.Slots), dawprotocol.SlotCount)
	}
	return nil
}

// NewPluginState assigns the first parameters of instance to the slots.
func NewPluginState(instance api.Instance) *PluginState {
	state := &PluginState{
		PluginID:    instance.PluginID,
		Values:      map[string]api.Value{},
		PresetIndex: instance.PresetIndex,
		Slots:       make([]*Slot, dawprotocol.SlotCount),
	}
	for index := range min(len(instance.Parameters), dawprotocol.SlotCount) {
		state.Slots[index] = NewSlot(instance.Parameters[index])
	}
	state.AdoptInstance(instance)
	return state
}

// Clone returns a copy that later changes of s do not affect.
func (s *PluginState) Clone() *PluginState {
	clone := *s
	clone.Values, clone.ParamMap, clone.Slots = maps.Clone(s.Values), slices.Clone(s.ParamMap), slices.Clone(s.Slots)
	return &clone
}

// CreateSound returns what restores the plugin.
func (s *PluginState) CreateSound() api.Sound {
	return api.Sound{PluginID: s.PluginID, Values: maps.Clone(s.Values), PresetIndex: s.PresetIndex, StateBlob: s.StateBlob}
}

// AdoptInstance finds each slot's parameter by its id, so that a plugin update moves no automation. It keeps
// every saved value and slot, also those that this version of the plugin lacks. It reports whether s changed.
func (s *PluginState) AdoptInstance(instance api.Instance) (isChanged bool) {
	previous := s.Clone()
	s.PluginName = instance.Name
	indexesByID := make(map[string]int, len(instance.Parameters))
	for index, parameter := range instance.Parameters {
		indexesByID[parameter.ID] = index
		if _, isSaved := s.Values[parameter.ID]; !isSaved {
			s.Values[parameter.ID] = parameter.Value
		}
	}
	s.ParamMap = slices.Repeat([]int{NoParameter}, dawprotocol.SlotCount)
	for slotIndex, slot := range s.Slots {
		if slot == nil {
			continue
		}
		if index, exists := indexesByID[slot.ParameterID]; exists {
			s.ParamMap[slotIndex], s.Slots[slotIndex] = index, NewSlot(instance.Parameters[index])
		}
	}
	return !reflect.DeepEqual(s, previous)
}
