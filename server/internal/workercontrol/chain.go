package workercontrol

import (
	"slices"
	"time"

	"plughop/server/api"
	"plughop/server/internal/engine"
	"plughop/server/internal/plugin"
	"plughop/server/internal/workerprotocol"
)

// fadeOutTimeout bounds the wait for a removed effect's fade, which advances only while audio is rendered.
const fadeOutTimeout = 2 * time.Second

// removedEffect is an effect that stays loaded until it has faded out.
type removedEffect struct {
	plugin        *loadedPlugin
	closeDeadline time.Time
}

// openSession leaves out an effect that fails to load, so that the rest of a saved sound still opens.
func (c *controller) openSession(request api.OpenRequest, command workerprotocol.Command) (any, error) {
	c.sampleRate = request.SampleRate
	main, err := c.loadPlugin(workerprotocol.MainInstanceID, command.Plugins[request.PluginID])
	if err != nil {
		return nil, err
	}
	c.plugins[main.id] = main

	var problems []api.RestoreProblem
	for _, slot := range request.Effects {
		effect, err := c.loadPlugin(slot.InstanceID, command.Plugins[slot.PluginID])
		if err != nil {
			problems = append(problems, api.NewEffectProblem(slot.InstanceID, err))
			continue
		}
		c.plugins[effect.id] = effect
		c.effectSlots = append(c.effectSlots, slot)
	}
	_, soundProblems := c.restoreSounds(c.listPlugins(), request.Sounds, command.States)

	c.engine = engine.New(c.sampleRate, main.instance)
	c.publishEffects()
	audioLoop, err := c.config.StartAudioLoop(c.engine)
	if err != nil {
		return nil, err
	}
	c.audioLoop = audioLoop
	c.channel.audioLoop.Store(&audioLoop)
	return c.describeChain(c.listPlugins(), append(problems, soundProblems...)), nil
}

// replaceEffects loads and restores each new effect before the audio thread sees it.
func (c *controller) replaceEffects(request api.EffectsRequest, command workerprotocol.Command) (any, error) {
	var addedEffects []*loadedPlugin
	for _, slot := range request.Effects {
		if current, found := c.plugins[slot.InstanceID]; found && current.matchesSlot(slot) {
			continue
		}
		effect, err := c.loadPlugin(slot.InstanceID, command.Plugins[slot.PluginID])
		if err != nil {
			for _, added := range addedEffects {
				added.close()
			}
			return nil, err
		}
		addedEffects = append(addedEffects, effect)
	}
	_, problems := c.restoreSounds(addedEffects, request.Sounds, command.States)

	for _, slot := range c.effectSlots {
		if current := c.plugins[slot.InstanceID]; !slices.ContainsFunc(request.Effects, current.matchesSlot) {
			c.removeEffect(current)
		}
	}
	for _, effect := range addedEffects {
		c.plugins[effect.id] = effect
	}
	c.effectSlots = request.Effects
	c.publishEffects()
	return c.describeChain(addedEffects, problems), nil
}

func (c *controller) loadPlugin(id api.InstanceID, descriptor plugin.Descriptor) (*loadedPlugin, error) {
	if !c.config.Options.IsBundleAllowed(descriptor.BundlePath) {
		return nil, api.Errorf(api.ErrorCodeForbidden, "The desktop helper cannot open %s, because it is not among the helper's plugins", descriptor.Name)
	}
	loader, found := c.loaders[descriptor.Format]
	if !found {
		var err error
		if loader, err = c.config.NewLoader(descriptor.Format); err != nil {
			return nil, err
		}
		c.loaders[descriptor.Format] = loader
	}
	activated, err := loader.LoadPlugin(descriptor, plugin.Config{SampleRate: c.sampleRate, MaxFrameCount: engine.MaxBlockFrameCount})
	if err != nil {
		return nil, toPluginError(err, descriptor.Name+" failed to load")
	}
	parameters := activated.ListParameters()
	if err := plugin.CheckParameterCount(len(parameters)); err != nil {
		activated.Close()
		return nil, err
	}
	parameters = sanitizeParameters(parameters)
	return &loadedPlugin{
		id:                  id,
		descriptor:          descriptor,
		plugin:              activated,
		instance:            engine.NewInstance(id, activated, c.sampleRate, parameters, c.sequence),
		parameters:          parameters,
		presetIndex:         noPresetIndex,
		staleDisplayIndexes: map[int]struct{}{},
	}, nil
}

func (c *controller) publishEffects() {
	effects := make([]engine.Effect, len(c.effectSlots))
	for position, slot := range c.effectSlots {
		effects[position] = engine.Effect{Instance: c.plugins[slot.InstanceID].instance, IsBypassed: slot.Bypass}
	}
	c.engine.SetEffects(effects)
}

func (c *controller) removeEffect(effect *loadedPlugin) {
	if effect == c.windowPlugin {
		c.closeWindow()
	}
	delete(c.plugins, effect.id)
	c.removedEffects = append(c.removedEffects, removedEffect{plugin: effect, closeDeadline: time.Now().Add(fadeOutTimeout)})
}

func (c *controller) closeFadedEffects() {
	c.removedEffects = slices.DeleteFunc(c.removedEffects, func(removed removedEffect) bool {
		if c.engine.IsEffectActive(removed.plugin.instance) && time.Now().Before(removed.closeDeadline) {
			return false
		}
		removed.plugin.close()
		return true
	})
}

// listPlugins returns the main plugin and then the effects, in processing order.
func (c *controller) listPlugins() []*loadedPlugin {
	plugins := []*loadedPlugin{c.plugins[workerprotocol.MainInstanceID]}
	for _, slot := range c.effectSlots {
		plugins = append(plugins, c.plugins[slot.InstanceID])
	}
	return plugins
}

func (c *controller) findPlugin(id api.InstanceID) (*loadedPlugin, error) {
	loaded, found := c.plugins[id]
	if !found {
		return nil, workerprotocol.NewUnknownInstanceError(id)
	}
	return loaded, nil
}

func (c *controller) describeChain(plugins []*loadedPlugin, problems []api.RestoreProblem) api.ChainUpdate {
	instances := make([]api.Instance, len(plugins))
	for index, loaded := range plugins {
		instances[index] = loaded.describe()
	}
	return api.ChainUpdate{Effects: toJSONArray(c.effectSlots), Instances: instances, Problems: toJSONArray(problems)}
}

// toPluginError returns plugin_failed with summary as its message and err as its detail. An error with
// a code of its own keeps that code, and its message follows summary.
func toPluginError(err error, summary string) error {
	body := api.ToErrorBody(err)
	if body.Code == api.ErrorCodeInternal {
		return api.WrapError(api.ErrorCodePluginFailed, summary, err)
	}
	return &api.ErrorBody{Code: body.Code, Message: summary + ": " + body.Message, Detail: body.Detail}
}

// toJSONArray replaces a nil slice, which would marshal to null.
func toJSONArray[Element any](elements []Element) []Element {
	if elements == nil {
		return []Element{}
	}
	return elements
}
