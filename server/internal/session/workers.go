package session

import (
	"context"
	"encoding/json"
	"slices"

	"plughop/server/api"
	"plughop/server/internal/plugin"
	"plughop/server/internal/worker"
	"plughop/server/internal/workerprotocol"
)

// callWorker sends command, with body, to the session's worker.
func (s *session) callWorker(command workerprotocol.Command, body any) (workerprotocol.Message, error) {
	reply, err := callClient(s.client, command, body, s.forwardNotification)
	if err == nil {
		s.setParameterCounts(reply.ParameterCounts)
	}
	return reply, err
}

func callClient(client *worker.Client, command workerprotocol.Command, body any, notify func(workerprotocol.Message)) (workerprotocol.Message, error) {
	var err error
	if command.Body, err = json.Marshal(body); err != nil {
		return workerprotocol.Message{}, err
	}
	return client.Call(command, notify)
}

func ignoreNotification(workerprotocol.Message) {}

func decodeReply[Body any](reply workerprotocol.Message, err error) (Body, error) {
	var body Body
	if err == nil {
		err = json.Unmarshal(reply.Body, &body)
	}
	return body, err
}

// openedWorker is a worker that has loaded a chain and does not yet belong to the session.
type openedWorker struct {
	client          *worker.Client
	stopWorker      func()
	isHelperWorker  bool
	chain           api.ChainUpdate
	parameterCounts map[api.InstanceID]int
}

// startWorker starts a worker that ends with the session, or earlier with stopWorker, which does not block.
func (s *session) startWorker(launcher worker.Launcher) (client *worker.Client, stopWorker func(), err error) {
	manager := s.manager
	if err := manager.delayWorkerStart(s.ctx, s.key.keyID); err != nil {
		return nil, nil, err
	}
	if err := manager.workerSlots.Acquire(s.ctx, 1); err != nil {
		return nil, nil, err
	}
	// A canceled start would free the slot before its processes have ended.
	if client, err = worker.StartClient(context.WithoutCancel(s.ctx), launcher, manager.config.HangTimeouts); err != nil {
		manager.workerSlots.Release(1)
		return nil, nil, err
	}
	ctx, cancel := context.WithCancel(s.ctx)
	manager.sessionGroup.Go(func() {
		<-ctx.Done()
		client.Close()
		manager.workerSlots.Release(1)
	})
	return client, cancel, nil
}

// openWorker loads request, whose plugins are in s.plugins, in a new worker. If any of them needs the
// helper, the helper starts the worker.
func (s *session) openWorker(request api.OpenRequest, states workerprotocol.States, sequence uint64) (openedWorker, error) {
	launchedPlugin := s.plugins[request.PluginID]
	if index := slices.IndexFunc(request.Effects, s.needsHelper); index >= 0 {
		launchedPlugin = s.plugins[request.Effects[index].PluginID]
	}
	client, stopWorker, err := s.startWorker(launchedPlugin.Launcher)
	if err != nil {
		return openedWorker{}, err
	}

	command := workerprotocol.Command{Type: api.MessageTypeOpen, Sequence: sequence, Plugins: s.listDescriptors(launchedPlugin.NeedsHelper), States: states}
	reply, err := callClient(client, command, request, ignoreNotification)
	chain, err := decodeReply[api.ChainUpdate](reply, err)
	if err != nil {
		stopWorker()
		return openedWorker{}, err
	}
	return openedWorker{
		client:          client,
		stopWorker:      stopWorker,
		isHelperWorker:  launchedPlugin.NeedsHelper,
		chain:           chain,
		parameterCounts: reply.ParameterCounts,
	}, nil
}

// adoptWorker makes opened the session's worker, and closes the previous one.
func (s *session) adoptWorker(opened openedWorker) {
	s.isHelperWorker, s.effects = opened.isHelperWorker, opened.chain.Effects
	s.relay.setWorker(opened.client)

	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.client != nil {
		s.stopWindowStreamLocked()
		s.stopWorker()
	}
	s.client, s.stopWorker, s.parameterCounts = opened.client, opened.stopWorker, opened.parameterCounts
	s.pluginName = s.plugins[s.target.PluginID].Descriptor.Name
}

func (s *session) needsHelper(slot api.EffectSlot) bool {
	return s.plugins[slot.PluginID].NeedsHelper
}

func (s *session) listDescriptors(isHelperWorker bool) map[api.PluginID]plugin.Descriptor {
	descriptors := make(map[api.PluginID]plugin.Descriptor, len(s.plugins))
	for id, installed := range s.plugins {
		if isHelperWorker && installed.HelperBundlePath != "" {
			installed.Descriptor.BundlePath = installed.HelperBundlePath
		}
		descriptors[id] = installed.Descriptor
	}
	return descriptors
}
