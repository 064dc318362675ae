package session

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"plughop/server/api"
	"plughop/server/internal/control"
	"plughop/server/internal/worker"
	"plughop/server/internal/workerprotocol"
)

// openTarget is the part of an open request that a resume must repeat.
type openTarget struct {
	PluginID   api.PluginID `json:"pluginId"`
	SampleRate int          `json:"sampleRate"`
}

// session is one player's use of one worker. Events and window input go to their destination on the
// caller's goroutine. Every other request waits in queue for the session's own goroutine.
type session struct {
	manager   *Manager
	key       sessionKey
	player    Player
	target    openTarget
	startedAt time.Time
	logger    *slog.Logger
	queue     *taskQueue
	relay     audioRelay
	// ctx ends with the session. Its cause is the error for each unanswered request.
	ctx    context.Context
	cancel context.CancelCauseFunc

	// These fields belong to the session's goroutine.
	plugins        map[api.PluginID]InstalledPlugin
	effects        []api.EffectSlot
	isHelperWorker bool
	stopWorker     func()

	// mutex guards the fields below it. Only the session's goroutine writes client.
	mutex       sync.Mutex
	connection  Connection
	detachTimer *time.Timer
	// sequence is the number of the player's latest message.
	sequence uint64
	// client is nil until the plugin is open.
	client          *worker.Client
	pluginName      string
	parameterCounts map[api.InstanceID]int
	// deferredEventCount is the number of events in queue. Later events must not overtake them.
	deferredEventCount int
	// settings holds the latest accepted request of each type that a replacement worker needs again.
	settings map[string]control.Envelope
	window   windowState
	// subscription is nil unless the main plugin is a DAW's shared channel.
	subscription ChannelSubscription
}

func newSession(manager *Manager, key sessionKey, player Player, target openTarget) *session {
	ctx, cancel := context.WithCancelCause(context.Background())
	return &session{
		manager:   manager,
		key:       key,
		player:    player,
		target:    target,
		startedAt: time.Now(),
		logger:    manager.config.Logger.With("sessionId", key.sessionID, "pluginId", target.PluginID, "playerName", player.Name),
		queue:     newTaskQueue(),
		ctx:       ctx,
		cancel:    cancel,
		plugins:   map[api.PluginID]InstalledPlugin{},
		settings:  map[string]control.Envelope{},
	}
}

// end frees the session's id before the player hears of the end, so that its next open starts a new session.
func (s *session) end(cause error) {
	s.manager.removeSession(s)
	s.cancel(cause)
}

// run is the session's goroutine. It sends replies and notifications in the order of the worker.
func (s *session) run() {
	for s.ctx.Err() == nil {
		var notifications <-chan workerprotocol.Message
		if s.client != nil {
			notifications = s.client.Notifications()
		}
		select {
		case <-s.ctx.Done():
		case <-s.queue.ready:
			s.runTask(s.queue.pop())
		case notification, isRunning := <-notifications:
			if isRunning {
				s.forwardNotification(notification)
			} else {
				s.end(s.client.Err())
			}
		}
	}
	s.finish(context.Cause(s.ctx))
}

func (s *session) runTask(next task) {
	err := s.executeTask(next)
	if err == nil {
		return
	}
	if s.client == nil || isCrash(err) {
		s.end(err)
	}
	if s.ctx.Err() != nil {
		err = context.Cause(s.ctx)
	}
	next.sendError(err)
}

func (s *session) executeTask(next task) error {
	if err := s.manager.delayOperation(s.ctx, s.key.keyID, next.request.Type); err != nil {
		return err
	}
	switch next.request.Type {
	case api.MessageTypeOpen:
		return s.executeOpen(next)
	case api.MessageTypeClose:
		s.end(newNotFoundError(s.key.sessionID))
		next.sendReply(api.CloseBody{Reason: api.CloseReasonRequested})
		return nil
	case api.MessageTypeMIDI, api.MessageTypeParam, api.MessageTypeTempo, api.MessageTypeVolume:
		return s.executeEvent(next)
	case api.MessageTypeOutput:
		return s.executeOutput(next)
	case api.MessageTypeEffects:
		return s.executeEffects(next)
	case api.MessageTypeSnapshot:
		return s.executeSnapshot(next)
	case api.MessageTypeWindow:
		return s.executeWindow(next)
	default:
		return s.executeInWorker(next)
	}
}

// executeInWorker handles a request that needs nothing from the server.
func (s *session) executeInWorker(next task) error {
	reply, err := s.callWorker(s.newCommand(next.request, next.sequence), next.request.Body)
	if err != nil {
		return err
	}
	s.recordSetting(next.request)
	next.sendReply(reply.Body)
	return nil
}

func (s *session) newCommand(request control.Envelope, sequence uint64) workerprotocol.Command {
	return workerprotocol.Command{Type: request.Type, Sequence: sequence, Body: request.Body, SoundOutputName: s.manager.config.GetSoundOutputName()}
}

func (s *session) finish(cause error) {
	if s.client != nil && isCrash(cause) {
		s.notifyPlayer(api.MessageTypeError, api.ToErrorBody(cause))
	}
	for _, waiting := range s.queue.close(cause) {
		if waiting.request.Type == api.MessageTypeClose {
			waiting.sendReply(api.CloseBody{Reason: api.CloseReasonRequested})
		} else if waiting.recipient == nil {
			waiting.sendError(cause)
		}
	}
	if api.ToErrorBody(cause).Code == api.ErrorCodeSessionNotFound {
		s.logger.Info("session closed")
	} else {
		s.logger.Warn("session failed", "error", cause)
	}

	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.resetAttachmentLocked()
}

func (s *session) forwardNotification(notification workerprotocol.Message) {
	s.setParameterCounts(notification.ParameterCounts)
	if notification.Error != nil {
		s.notifyPlayer(api.MessageTypeError, notification.Error)
		return
	}
	s.recordSetting(control.Envelope{Type: notification.Type, Body: notification.Body})
	s.notifyPlayer(notification.Type, notification.Body)
}

// notifyPlayer drops the message while the session is detached. A resume reports the current state.
func (s *session) notifyPlayer(messageType string, body any) {
	if connection := s.getConnection(); connection != nil {
		connection.Send(control.Message{Type: messageType, SessionID: s.key.sessionID, Body: body})
	}
}

func (s *session) setParameterCounts(parameterCounts map[api.InstanceID]int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.parameterCounts = parameterCounts
}

func (s *session) describe() Info {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	info := Info{
		ID:         s.key.sessionID,
		Player:     s.player,
		PluginID:   s.target.PluginID,
		PluginName: s.pluginName,
		StartedAt:  s.startedAt,
		IsAttached: s.connection != nil,
	}
	if s.client != nil {
		info.WorkerProcessID = s.client.StartReport().ProcessID
	}
	return info
}

func isCrash(err error) bool {
	return api.ToErrorBody(err).Code == api.ErrorCodePluginCrashed
}
