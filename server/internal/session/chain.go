package session

import (
	"slices"

	"plughop/server/api"
	"plughop/server/internal/workerprotocol"
)

func (s *session) executeOpen(next task) error {
	isResumed := s.client != nil
	var chain api.ChainUpdate
	var err error
	if isResumed {
		chain, err = decodeReply[api.ChainUpdate](s.callWorker(workerprotocol.Command{Type: workerprotocol.TypeDescribe, Sequence: next.sequence}, nil))
	} else {
		chain, err = s.loadChain(next)
	}
	if err != nil {
		return err
	}
	s.logger.Info("session opened", "isResumed", isResumed)
	next.sendReply(api.OpenResponse{State: api.OpenStateOpen, IsResumed: &isResumed, Chain: &chain})
	return nil
}

// loadChain reports an effect that is not available as a problem, and opens the rest.
func (s *session) loadChain(next task) (api.ChainUpdate, error) {
	request, err := decodeBody[api.OpenRequest](next.request)
	if err != nil {
		return api.ChainUpdate{}, err
	}
	if err := validateEffects(request.Effects); err != nil {
		return api.ChainUpdate{}, err
	}
	if s.plugins[request.PluginID], err = s.manager.config.Catalog.FindPlugin(s.ctx, request.PluginID); err != nil {
		return api.ChainUpdate{}, err
	}
	var effectProblems []api.RestoreProblem
	request.Effects = slices.DeleteFunc(request.Effects, func(slot api.EffectSlot) bool {
		err := s.resolveEffect(slot)
		if err != nil {
			effectProblems = append(effectProblems, api.NewEffectProblem(slot.InstanceID, err))
		}
		return err != nil
	})
	restored, err := s.prepareSounds(request.Sounds, s.prependMainPlugin(request.Effects))
	if err != nil {
		return api.ChainUpdate{}, err
	}
	request.Sounds = restored.sounds

	opened, err := s.openWorker(request, restored.states, next.sequence)
	if err != nil {
		return api.ChainUpdate{}, err
	}
	if channel := s.plugins[request.PluginID].SharedChannel; channel != nil {
		s.subscribeToChannel(channel)
	}
	s.adoptWorker(opened)
	opened.chain.Problems = append(opened.chain.Problems, slices.Concat(effectProblems, restored.problems)...)
	return opened.chain, nil
}

func (s *session) executeEffects(next task) error {
	request, err := decodeBody[api.EffectsRequest](next.request)
	if err != nil {
		return err
	}
	if err := validateEffects(request.Effects); err != nil {
		return err
	}
	addedEffects := s.listAddedEffects(request.Effects)
	for _, slot := range addedEffects {
		if err := s.resolveEffect(slot); err != nil {
			return err
		}
	}
	restored, err := s.prepareSounds(request.Sounds, addedEffects)
	if err != nil {
		return err
	}
	request.Sounds = restored.sounds

	var chain api.ChainUpdate
	if !s.isHelperWorker && slices.ContainsFunc(addedEffects, s.needsHelper) {
		chain, err = s.moveToHelper(request, restored.states, next.sequence)
	} else {
		command := workerprotocol.Command{Type: api.MessageTypeEffects, Sequence: next.sequence, Plugins: s.listDescriptors(s.isHelperWorker), States: restored.states}
		chain, err = decodeReply[api.ChainUpdate](s.callWorker(command, request))
	}
	if err != nil {
		return err
	}
	s.effects = chain.Effects
	s.stopStreamOfRemovedEffect(addedEffects)
	chain.Problems = append(chain.Problems, restored.problems...)
	next.sendReply(chain)
	return nil
}

func validateEffects(slots []api.EffectSlot) error {
	if len(slots) > api.MaxEffectCount {
		return api.Errorf(api.ErrorCodeLimitExceeded, "%d effects exceed the limit of %d effects", len(slots), api.MaxEffectCount)
	}
	for position, slot := range slots {
		if slot.InstanceID == workerprotocol.MainInstanceID || containsInstance(slots[:position], slot.InstanceID) {
			return api.Errorf(api.ErrorCodeInvalidMessage, "instanceId %d of effect %d is already in use", slot.InstanceID, position)
		}
	}
	return nil
}

// resolveEffect adds the plugin of slot to s.plugins.
func (s *session) resolveEffect(slot api.EffectSlot) error {
	installed, err := s.manager.config.Catalog.FindPlugin(s.ctx, slot.PluginID)
	if err != nil {
		return err
	}
	if installed.Descriptor.Kind == api.PluginKindInstrument {
		return api.Errorf(api.ErrorCodeInvalidMessage, "%s is an instrument, not an effect", installed.Descriptor.Name)
	}
	s.plugins[slot.PluginID] = installed
	return nil
}

// listAddedEffects returns the slots that the current chain does not hold.
func (s *session) listAddedEffects(slots []api.EffectSlot) []api.EffectSlot {
	return slices.DeleteFunc(slices.Clone(slots), func(slot api.EffectSlot) bool {
		return slices.ContainsFunc(s.effects, func(current api.EffectSlot) bool {
			return current.InstanceID == slot.InstanceID && current.PluginID == slot.PluginID
		})
	})
}

func (s *session) prependMainPlugin(effects []api.EffectSlot) []api.EffectSlot {
	return append([]api.EffectSlot{{InstanceID: workerprotocol.MainInstanceID, PluginID: s.target.PluginID}}, effects...)
}

func containsInstance(slots []api.EffectSlot, id api.InstanceID) bool {
	return slices.ContainsFunc(slots, func(slot api.EffectSlot) bool { return slot.InstanceID == id })
}
