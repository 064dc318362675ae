package workercontrol

import (
	"math"

	"plughop/server/api"
	"plughop/server/internal/plugin"
	"plughop/server/internal/workerprotocol"
)

func (c *controller) findParameter(id api.InstanceID, index int) (*loadedPlugin, *api.Parameter, error) {
	loaded, err := c.findPlugin(id)
	if err != nil {
		return nil, nil, err
	}
	if err := workerprotocol.ValidateParameterIndex(id, index, len(loaded.parameters)); err != nil {
		return nil, nil, err
	}
	return loaded, &loaded.parameters[index], nil
}

// recordPlayerValues updates the base values. The audio thread has received the same changes as events.
func (c *controller) recordPlayerValues(body api.ParamBody, _ workerprotocol.Command) (any, error) {
	for _, change := range body.Changes {
		loaded, _, err := c.findParameter(change.InstanceID, change.Index)
		if err != nil {
			// The server validated the change, so an earlier command has removed its parameter since.
			continue
		}
		loaded.recordPlayerValue(change.Index, change.Value)
	}
	return api.EmptyBody{}, nil
}

// recordAutomatedValues updates the base values from a DAW's events, which no command repeats.
func (c *controller) recordAutomatedValues() {
	for _, loaded := range c.plugins {
		for _, change := range loaded.instance.TakeAutomatedValues() {
			loaded.recordPlayerValue(change.Index, change.Value)
		}
	}
}

func (c *controller) replaceKnobs(body api.KnobsBody, _ workerprotocol.Command) (any, error) {
	if len(body.Knobs) > api.MaxKnobCount {
		return nil, api.Errorf(api.ErrorCodeLimitExceeded, "%d knobs exceed the limit of %d knobs", len(body.Knobs), api.MaxKnobCount)
	}
	var isSlotUsed [api.MaxKnobCount]bool
	for _, knob := range body.Knobs {
		switch {
		case knob.Slot >= api.MaxKnobCount:
			return nil, api.Errorf(api.ErrorCodeLimitExceeded, "knob slot %d exceeds the limit of %d knobs", knob.Slot, api.MaxKnobCount)
		case isSlotUsed[knob.Slot]:
			return nil, api.Errorf(api.ErrorCodeInvalidMessage, "knob slot %d occurs twice", knob.Slot)
		case knob.Min > knob.Max || math.IsInf(knob.Max-knob.Min, 0):
			return nil, api.Errorf(api.ErrorCodeInvalidMessage, "knob slot %d has the invalid range %v..%v", knob.Slot, knob.Min, knob.Max)
		}
		if _, _, err := c.findParameter(knob.InstanceID, knob.Index); err != nil {
			return nil, err
		}
		isSlotUsed[knob.Slot] = true
	}
	c.engine.SetKnobs(body.Knobs)
	return api.EmptyBody{}, nil
}

// pollPlugin serves the plugin's main-thread work, and notifies the player of each change.
func (c *controller) pollPlugin(loaded *loadedPlugin) {
	changes := loaded.plugin.PollChanges()
	if restarter, canRestart := loaded.plugin.(plugin.Restarter); canRestart && changes.NeedsRestart {
		if _, err := c.updateSuspended(loaded, restarter.Restart, nil); err != nil {
			c.notifyPlayer(api.MessageTypeError, toPluginError(err, loaded.descriptor.Name+" failed to restart"))
		}
	}
	if changes.IsDescriptionStale || changes.NeedsRestart {
		c.refreshDescription(loaded)
	}
	c.recordPluginValues(loaded, changes.Values)

	var displays []api.ParameterChange
	for index := range loaded.staleDisplayIndexes {
		displays = append(displays, loaded.refreshDisplay(index))
	}
	if len(displays) > 0 {
		c.notifyPlayer(api.MessageTypeParamDisplay, api.ParamBody{Changes: displays})
	}
}

// refreshDescription suspends the plugin only if the audio thread needs a new parameter table.
func (c *controller) refreshDescription(loaded *loadedPlugin) {
	parameters := sanitizeParameters(loaded.plugin.ListParameters())
	if hasSameLayout(parameters, loaded.parameters) {
		for index := range parameters {
			if baseValue := loaded.parameters[index].Value; parameters[index].Value != baseValue {
				parameters[index].Value = baseValue
				loaded.staleDisplayIndexes[index] = struct{}{}
			}
		}
	} else {
		clear(loaded.staleDisplayIndexes)
		loaded.instance.RunSuspended(c.sequence, nil, func() []api.Parameter { return parameters })
	}
	loaded.parameters = parameters
	c.notifyPlayer(api.MessageTypeInstance, loaded.describe())
}

func (c *controller) recordPluginValues(loaded *loadedPlugin, values []plugin.ValueChange) {
	var changes []api.ParameterChange
	for _, change := range values {
		if change.Index >= len(loaded.parameters) {
			continue
		}
		parameter := &loaded.parameters[change.Index]
		parameter.Value = clampNumber(change.Value, parameter.Min, parameter.Max)
		loaded.instance.RecordPluginValue(change.Index, parameter.Value)
		changes = append(changes, loaded.refreshDisplay(change.Index))
	}
	if len(changes) > 0 {
		c.notifyPlayer(api.MessageTypeParam, api.ParamBody{Changes: changes})
	}
}
