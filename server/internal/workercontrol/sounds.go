package workercontrol

import (
	"fmt"
	"slices"

	"plughop/server/api"
	"plughop/server/internal/engine"
	"plughop/server/internal/plugin"
	"plughop/server/internal/workerprotocol"
)

// snapshotReply marshals to its SnapshotResponse. The states travel beside the JSON.
type snapshotReply struct {
	api.SnapshotResponse
	states workerprotocol.States
}

func (c *controller) loadPreset(request api.PresetRequest, _ workerprotocol.Command) (any, error) {
	loaded, err := c.findPlugin(request.InstanceID)
	if err != nil {
		return nil, err
	}
	if presetCount := len(loaded.plugin.ListPresetNames()); request.PresetIndex >= presetCount {
		return nil, api.Errorf(api.ErrorCodeInvalidMessage, "presetIndex %d is unknown: instance %d has %d presets", request.PresetIndex, loaded.id, presetCount)
	}
	changes, err := c.updateSuspended(loaded, func() error { return loaded.plugin.LoadPreset(request.PresetIndex) }, nil)
	if err != nil {
		if len(changes) > 0 {
			c.notifyPlayer(api.MessageTypeParam, api.ParamBody{Changes: changes})
		}
		return nil, toPluginError(err, loaded.descriptor.Name+" could not load the preset")
	}
	loaded.presetIndex = request.PresetIndex
	return api.PresetResponse{InstanceID: loaded.id, PresetIndex: request.PresetIndex, Changes: toJSONArray(changes)}, nil
}

// handleSnapshot serves recall and export. The server builds save and delete on its state store.
func (c *controller) handleSnapshot(request api.SnapshotRequest, command workerprotocol.Command) (any, error) {
	reply := snapshotReply{states: workerprotocol.States{}}
	if request.Action == api.SnapshotActionRecall {
		reply.Changes, reply.Problems = c.restoreSounds(c.listPlugins(), request.Sounds, command.States)
	} else {
		for _, loaded := range c.listPlugins() {
			// An edit that the window made since the last poll belongs to this sound.
			c.pollPlugin(loaded)
			sound, state, err := exportSound(loaded)
			if err != nil {
				return nil, toPluginError(err, loaded.descriptor.Name+" could not save its sound")
			}
			reply.Sounds = append(reply.Sounds, sound)
			if len(state) > 0 {
				reply.states[loaded.id] = state
			}
		}
	}
	reply.Sounds, reply.Changes, reply.Problems = toJSONArray(reply.Sounds), toJSONArray(reply.Changes), toJSONArray(reply.Problems)
	return reply, nil
}

func exportSound(loaded *loadedPlugin) (api.Sound, []byte, error) {
	values := make(map[string]api.Value, len(loaded.parameters))
	for _, parameter := range loaded.parameters {
		values[parameter.ID] = parameter.Value
	}
	state, err := loaded.plugin.SaveState()
	if err == nil {
		err = plugin.CheckStateSize(len(state))
	}
	return api.Sound{InstanceID: loaded.id, PluginID: loaded.descriptor.ID, Values: values, PresetIndex: loaded.presetIndex}, state, err
}

// restoreSounds applies to each of plugins the first sound that matches it. If a plugin refuses its
// state, the values are still restored.
func (c *controller) restoreSounds(plugins []*loadedPlugin, sounds []api.Sound, states workerprotocol.States) (changes []api.ParameterChange, problems []api.RestoreProblem) {
	for _, loaded := range plugins {
		soundIndex := slices.IndexFunc(sounds, func(sound api.Sound) bool {
			return sound.InstanceID == loaded.id && sound.PluginID == loaded.descriptor.ID
		})
		if soundIndex < 0 {
			continue
		}
		var loadState func() error
		if state := states[loaded.id]; len(state) > 0 {
			loadState = func() error { return loaded.plugin.LoadState(state) }
		}
		soundChanges, err := c.updateSuspended(loaded, loadState, sounds[soundIndex].Values)
		if err != nil {
			message := fmt.Sprintf("%s could not load its saved state, so only its parameters were restored", loaded.descriptor.Name)
			problems = append(problems, api.RestoreProblem{InstanceID: loaded.id, Kind: api.RestoreProblemKindStateMissing, Message: message, Detail: err.Error()})
		}
		changes = append(changes, soundChanges...)
		loaded.presetIndex = sounds[soundIndex].PresetIndex
	}
	return changes, problems
}

// updateSuspended suspends the plugin, calls load unless it is nil, and then applies values, even if
// load failed. It returns the changed parameters and the error of load.
func (c *controller) updateSuspended(loaded *loadedPlugin, load func() error, values map[string]api.Value) (changes []api.ParameterChange, err error) {
	previous, parameters := loaded.parameters, slices.Clone(loaded.parameters)
	loaded.instance.RunSuspended(c.sequence, previous, func() []api.Parameter {
		if load != nil {
			err = load()
			parameters = sanitizeParameters(loaded.plugin.ListParameters())
		}
		for index := range parameters {
			parameter := &parameters[index]
			if value, found := values[parameter.ID]; found && value != parameter.Value {
				parameter.Value = engine.ConstrainValue(parameter, value)
				loaded.plugin.SetParameter(index, parameter.Value)
			}
		}
		return parameters
	})
	loaded.parameters = parameters

	isSameLayout := hasSameLayout(parameters, previous)
	for index, parameter := range parameters {
		if !isSameLayout || parameter.Value != previous[index].Value {
			changes = append(changes, loaded.refreshDisplay(index))
		}
	}
	if !isSameLayout {
		clear(loaded.staleDisplayIndexes)
		if isKnownToPlayer := c.audioLoop != nil && c.plugins[loaded.id] == loaded; isKnownToPlayer {
			c.notifyPlayer(api.MessageTypeInstance, loaded.describe())
		}
	}
	return changes, err
}
