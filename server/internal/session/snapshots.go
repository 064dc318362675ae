package session

import (
	"context"
	"errors"
	"slices"
	"strconv"
	"time"

	"plughop/server/api"
	"plughop/server/internal/plugin"
	"plughop/server/internal/workerprotocol"
)

// storageTimeout keeps an unreachable database from using up the player's 15 s timeout.
const storageTimeout = 8 * time.Second

func (s *session) executeSnapshot(next task) error {
	request, err := decodeBody[api.SnapshotRequest](next.request)
	if err != nil {
		return err
	}
	response := api.SnapshotResponse{Sounds: []api.Sound{}, Changes: []api.ParameterChange{}, Problems: []api.RestoreProblem{}}
	switch {
	case request.Action == api.SnapshotActionExport:
		response.Sounds, err = s.exportSoundsWithBlobs(next.sequence)
	case request.Action == api.SnapshotActionRecall && request.Sounds == nil:
		err = api.Errorf(api.ErrorCodeInvalidMessage, "snapshot action recall requires sounds")
	case request.Action == api.SnapshotActionRecall:
		response, err = s.recallSounds(request, next.sequence)
	case request.Slot == nil:
		err = api.Errorf(api.ErrorCodeInvalidMessage, "snapshot action %s requires slot", request.Action)
	case isPastSnapshotLimit(*request.Slot):
		err = api.Errorf(api.ErrorCodeLimitExceeded, "snapshot slot %s exceeds the limit of %d snapshots", *request.Slot, api.MaxSnapshotCount)
	case request.Action == api.SnapshotActionSave:
		response.Sounds, err = s.saveSounds(s.newStateSlot(*request.Slot, request.Sounds), next.sequence)
		if request.OmitsValues != nil && *request.OmitsValues {
			for _, sound := range response.Sounds {
				clear(sound.Values)
			}
		}
	default:
		_, err = s.saveStates(s.newStateSlot(*request.Slot, nil), nil)
	}
	if err != nil {
		return err
	}
	next.sendReply(response)
	return nil
}

func isPastSnapshotLimit(slotName string) bool {
	index, err := strconv.Atoi(slotName)
	return err == nil && index >= api.MaxSnapshotCount
}

func (s *session) exportSounds(sequence uint64) ([]api.Sound, workerprotocol.States, error) {
	command := workerprotocol.Command{Type: api.MessageTypeSnapshot, Sequence: sequence}
	reply, err := s.callWorker(command, api.SnapshotRequest{Action: api.SnapshotActionExport})
	response, err := decodeReply[api.SnapshotResponse](reply, err)
	return response.Sounds, reply.States, err
}

func (s *session) exportSoundsWithBlobs(sequence uint64) ([]api.Sound, error) {
	sounds, states, err := s.exportSounds(sequence)
	for index := range sounds {
		sounds[index].StateBlob = states[sounds[index].InstanceID]
	}
	return sounds, err
}

func (s *session) newStateSlot(name string, retainedSounds []api.Sound) StateSlot {
	slot := StateSlot{Player: s.player, PluginID: s.target.PluginID, Name: name}
	for _, sound := range retainedSounds {
		if sound.StateHash != nil {
			slot.RetainedHashes = append(slot.RetainedHashes, *sound.StateHash)
		}
	}
	return slot
}

func (s *session) saveSounds(slot StateSlot, sequence uint64) ([]api.Sound, error) {
	sounds, statesByInstance, err := s.exportSounds(sequence)
	if err != nil {
		return nil, err
	}
	var states [][]byte
	var statefulSounds []*api.Sound
	for index := range sounds {
		if state, found := statesByInstance[sounds[index].InstanceID]; found {
			states, statefulSounds = append(states, state), append(statefulSounds, &sounds[index])
		}
	}
	hashes, err := s.saveStates(slot, states)
	if err != nil {
		return nil, err
	}
	for index, sound := range statefulSounds {
		sound.StateHash = &hashes[index]
	}
	return sounds, nil
}

func (s *session) saveStates(slot StateSlot, states [][]byte) ([]api.Hex32, error) {
	ctx, cancel := context.WithTimeout(s.ctx, storageTimeout)
	defer cancel()
	hashes, err := s.manager.config.States.SaveStates(ctx, slot, states)
	if err != nil && api.ToErrorBody(err).Code == api.ErrorCodeInternal {
		s.logger.Warn("plugin states not saved", "error", err)
		return nil, api.Errorf(api.ErrorCodeStorageUnavailable, "The host cannot reach its database, so nothing was changed")
	}
	return hashes, err
}

func (s *session) recallSounds(request api.SnapshotRequest, sequence uint64) (api.SnapshotResponse, error) {
	restored, err := s.prepareSounds(request.Sounds, s.prependMainPlugin(s.effects))
	if err != nil {
		return api.SnapshotResponse{}, err
	}
	request.Sounds = restored.sounds
	command := workerprotocol.Command{Type: api.MessageTypeSnapshot, Sequence: sequence, States: restored.states}
	response, err := decodeReply[api.SnapshotResponse](s.callWorker(command, request))
	response.Problems = append(response.Problems, restored.problems...)
	return response, err
}

// preparedSounds holds sounds in the form that a worker takes: without blobs, and with their states beside them.
type preparedSounds struct {
	sounds   []api.Sound
	states   workerprotocol.States
	problems []api.RestoreProblem
}

// prepareSounds selects the first matching sound for each of instances, and loads its state.
func (s *session) prepareSounds(sounds []api.Sound, instances []api.EffectSlot) (preparedSounds, error) {
	ctx, cancel := context.WithTimeout(s.ctx, storageTimeout)
	defer cancel()
	prepared := preparedSounds{states: workerprotocol.States{}}
	for _, instance := range instances {
		index := slices.IndexFunc(sounds, func(sound api.Sound) bool {
			return sound.InstanceID == instance.InstanceID && sound.PluginID == instance.PluginID
		})
		if index < 0 {
			continue
		}
		sound, state := sounds[index], sounds[index].StateBlob
		if len(state) == 0 && sound.StateHash != nil {
			var err error
			if state, err = s.manager.config.States.LoadState(ctx, s.player, *sound.StateHash); err != nil {
				prepared.problems = append(prepared.problems, s.describeMissingState(sound, err))
			}
		}
		if err := plugin.CheckStateSize(len(state)); err != nil {
			return preparedSounds{}, err
		}
		sound.StateBlob = nil
		prepared.sounds, prepared.states[sound.InstanceID] = append(prepared.sounds, sound), state
	}
	return prepared, nil
}

func (s *session) describeMissingState(sound api.Sound, err error) api.RestoreProblem {
	kind, reason := api.RestoreProblemKindStateMissing, "The host no longer has the saved state of "
	if !errors.Is(err, ErrStateNotFound) {
		s.logger.Warn("plugin state not loaded", "error", err)
		kind, reason = api.RestoreProblemKindStateUnavailable, "The host cannot reach its database for the saved state of "
	}
	message := reason + s.plugins[sound.PluginID].Descriptor.Name + ", so only its parameters were restored"
	return api.RestoreProblem{InstanceID: sound.InstanceID, Kind: kind, Message: message}
}
