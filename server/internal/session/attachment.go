package session

import (
	"time"

	"plughop/server/api"
	"plughop/server/internal/control"
	"plughop/server/internal/workerprotocol"
)

// closeTimeout bounds how long a close waits for earlier requests, such as the save of the last sound.
const closeTimeout = 10 * time.Second

// attach makes connection the session's control connection, and queues its open request.
func (s *session) attach(connection Connection, request control.Envelope, keepsNotes bool) error {
	connection.Send(request.NewReply(api.OpenResponse{State: api.OpenStateLoading}))

	s.mutex.Lock()
	s.resetAttachmentLocked()
	s.connection = connection
	s.sequence++
	next := task{connection: connection, request: request, sequence: s.sequence}
	s.mutex.Unlock()

	if !keepsNotes {
		s.releaseNotes()
	}
	return s.queue.push(next)
}

// detach does nothing unless the session is attached to connection.
func (s *session) detach(connection Connection) {
	s.mutex.Lock()
	if s.connection != connection {
		s.mutex.Unlock()
		return
	}
	s.resetAttachmentLocked()
	s.connection = nil
	s.detachTimer = time.AfterFunc(s.manager.config.DetachTimeout, func() { s.end(newNotFoundError(s.key.sessionID)) })
	s.mutex.Unlock()

	s.releaseNotes()
}

// resetAttachmentLocked ends everything that belongs to the current connection or to its absence.
func (s *session) resetAttachmentLocked() {
	if s.detachTimer != nil {
		s.detachTimer.Stop()
	}
	s.relay.replaceSocket(nil)
	s.stopWindowStreamLocked()
}

func (s *session) releaseNotes() {
	s.mutex.Lock()
	client, subscription := s.client, s.subscription
	s.mutex.Unlock()

	if subscription != nil {
		subscription.ReleaseNotes()
	}
	if client != nil {
		client.SendEvents(workerprotocol.EventPacket{Kind: workerprotocol.PacketRelease})
	}
}

func (s *session) getConnection() Connection {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.connection
}

func (s *session) attachAudioSocket(connection Connection, socket AudioSocket) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.connection != connection || s.client == nil || s.ctx.Err() != nil {
		return newNotFoundError(s.key.sessionID)
	}
	s.relay.replaceSocket(socket)
	return nil
}

// handleRequest accepts close from any connection of the session's key, and all else from the attached one.
func (s *session) handleRequest(connection Connection, request control.Envelope) error {
	s.mutex.Lock()
	s.sequence++
	next := task{connection: connection, request: request, sequence: s.sequence}
	isAttached, isOpen := s.connection == connection, s.client != nil
	s.mutex.Unlock()

	if request.Type == api.MessageTypeClose {
		return s.handleClose(next, isOpen)
	}
	if !isAttached {
		return newNotFoundError(s.key.sessionID)
	}
	switch request.Type {
	case api.MessageTypeMIDI, api.MessageTypeParam, api.MessageTypeTempo, api.MessageTypeVolume:
		return s.handleEvent(next)
	case api.MessageTypePreset, api.MessageTypeSnapshot, api.MessageTypeKnobs, api.MessageTypeEffects,
		api.MessageTypeOutput, api.MessageTypeParamParse, api.MessageTypeParamCurve:
		return s.queue.push(next)
	case api.MessageTypeWindow:
		return s.handleWindow(next)
	case api.MessageTypeWindowFrame, api.MessageTypeWindowPointer, api.MessageTypeWindowKeyboard:
		return s.handleWindowInput(request)
	default:
		return api.Errorf(api.ErrorCodeInvalidMessage, "type %q is not a session message", request.Type)
	}
}

// handleClose frees the session's id at once. It cancels a plugin that is still loading.
func (s *session) handleClose(next task, isOpen bool) error {
	s.manager.removeSession(s)
	next.isUnlimited = true
	if err := s.queue.push(next); err != nil {
		return err
	}
	cause := newNotFoundError(s.key.sessionID)
	if !isOpen {
		s.end(cause)
	}
	cancel := s.cancel
	time.AfterFunc(closeTimeout, func() { cancel(cause) })

	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.stopWindowStreamLocked()
	return nil
}
