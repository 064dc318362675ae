package session

import (
	"maps"
	"slices"

	"plughop/server/api"
	"plughop/server/internal/control"
	"plughop/server/internal/worker"
	"plughop/server/internal/workerprotocol"
)

// moveToHelper replaces the chain in a new worker, because the current one cannot read a gated effect.
// Sounds and settings carry over, but sounding notes end. On failure the current worker plays on.
func (s *session) moveToHelper(request api.EffectsRequest, states workerprotocol.States, sequence uint64) (api.ChainUpdate, error) {
	currentSounds, currentStates, err := s.exportSounds(sequence)
	if err != nil {
		return api.ChainUpdate{}, err
	}
	addedEffects := s.listAddedEffects(request.Effects)
	isAdded := func(id api.InstanceID) bool { return containsInstance(addedEffects, id) }
	currentSounds = slices.DeleteFunc(currentSounds, func(sound api.Sound) bool { return isAdded(sound.InstanceID) })
	for _, sound := range currentSounds {
		states[sound.InstanceID] = currentStates[sound.InstanceID]
	}
	// The helper may have started after these plugins were looked up.
	for pluginID := range s.plugins {
		if installed, err := s.manager.config.Catalog.FindPlugin(s.ctx, pluginID); err == nil {
			s.plugins[pluginID] = installed
		}
	}

	opened, err := s.openWorker(api.OpenRequest{
		PluginID:   s.target.PluginID,
		SampleRate: s.target.SampleRate,
		Effects:    request.Effects,
		Sounds:     append(currentSounds, request.Sounds...),
	}, states, sequence)
	if err != nil && isCrash(err) {
		crash := api.ToErrorBody(err)
		return api.ChainUpdate{}, &api.ErrorBody{Code: api.ErrorCodePluginFailed, Message: crash.Message, Detail: crash.Detail}
	} else if err != nil {
		return api.ChainUpdate{}, err
	}
	for _, problem := range opened.chain.Problems {
		if problem.Kind == api.RestoreProblemKindEffectFailed {
			opened.stopWorker()
			return api.ChainUpdate{}, &api.ErrorBody{Code: api.ErrorCodePluginFailed, Message: problem.Message, Detail: problem.Detail}
		}
	}

	s.repeatSettings(opened.client, sequence)
	s.adoptWorker(opened)
	opened.chain.Instances = slices.DeleteFunc(opened.chain.Instances, func(instance api.Instance) bool { return !isAdded(instance.InstanceID) })
	return opened.chain, nil
}

// settingTypes lists the requests whose effect lasts and is not part of a sound. Output is last, so that
// the sound card starts at the right volume.
var settingTypes = []string{api.MessageTypeTempo, api.MessageTypeVolume, api.MessageTypeKnobs, api.MessageTypeOutput}

func (s *session) recordSetting(request control.Envelope) {
	if slices.Contains(settingTypes, request.Type) {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		s.settings[request.Type] = request
	}
}

func (s *session) repeatSettings(client *worker.Client, sequence uint64) {
	s.mutex.Lock()
	settings := maps.Clone(s.settings)
	s.mutex.Unlock()
	for _, settingType := range settingTypes {
		if request, found := settings[settingType]; found {
			if err := s.sendSetting(client, request, sequence); err != nil {
				s.notifyPlayer(api.MessageTypeError, api.WrapError(api.ErrorCodePluginFailed, "The "+settingType+" setting was lost", err))
			}
		}
	}
}

func (s *session) sendSetting(client *worker.Client, request control.Envelope, sequence uint64) error {
	if request.Type == api.MessageTypeKnobs || request.Type == api.MessageTypeOutput {
		_, err := client.Call(s.newCommand(request, sequence), ignoreNotification)
		return err
	}
	packet, err := buildPacket(request, sequence, nil)
	if err == nil {
		client.SendEvents(packet)
	}
	return err
}
