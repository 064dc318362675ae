package session

import (
	"errors"
	"slices"
	"time"

	"plughop/server/api"
	"plughop/server/internal/control"
	"plughop/server/internal/window"
	"plughop/server/internal/workerprotocol"
)

// windowAppearTimeout starts once the plugin has said that its window is open.
const windowAppearTimeout = 8 * time.Second

// windowState is guarded by the session's mutex.
type windowState struct {
	// stream is nil unless the window of instanceID is being watched.
	stream     *window.Stream
	instanceID api.InstanceID
	// requestSequence identifies the only queued window request that may still start a stream.
	requestSequence uint64
}

// handleWindow restarts or stops the current stream without waiting in the queue, which an open menu or
// dialog may be blocking.
func (s *session) handleWindow(next task) error {
	request, err := decodeBody[api.WindowRequest](next.request)
	if err != nil {
		return err
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.window.stream != nil && request.InstanceID != nil && *request.InstanceID == s.window.instanceID {
		next.sendReply(api.EmptyBody{})
		return s.window.stream.SendPicture()
	}
	s.stopWindowStreamLocked()
	s.window.requestSequence = next.sequence
	return s.queue.push(next)
}

func (s *session) executeWindow(next task) error {
	request, err := decodeBody[api.WindowRequest](next.request)
	if err != nil {
		return err
	}
	if request.InstanceID == nil {
		return s.executeInWorker(next)
	}
	stream, err := s.openWindowStream(next, *request.InstanceID)
	if err != nil {
		return err
	}

	s.mutex.Lock()
	defer s.mutex.Unlock()
	next.sendReply(api.EmptyBody{})
	if s.window.requestSequence != next.sequence {
		stream.Close()
		return nil
	}
	s.window = windowState{stream: stream, instanceID: *request.InstanceID}
	s.client.SetInteractive(true)
	return stream.SendPicture()
}

func (s *session) openWindowStream(next task, id api.InstanceID) (*window.Stream, error) {
	instances := s.prependMainPlugin(s.effects)
	index := slices.IndexFunc(instances, func(slot api.EffectSlot) bool { return slot.InstanceID == id })
	if index < 0 {
		return nil, workerprotocol.NewUnknownInstanceError(id)
	}
	descriptor, report := s.plugins[instances[index].PluginID].Descriptor, s.client.StartReport()
	if !descriptor.HasWindow {
		return nil, api.Errorf(api.ErrorCodeWindowUnavailable, "%s has no window of its own", descriptor.Name)
	}
	if report.DisplayError != "" {
		return nil, api.Errorf(api.ErrorCodeWindowUnavailable, "The host cannot show plugin windows: %s", report.DisplayError)
	}

	command := workerprotocol.Command{Type: api.MessageTypeWindow, Sequence: next.sequence}
	if _, err := s.callWorker(command, api.WindowRequest{InstanceID: &id}); err != nil {
		return nil, err
	}
	stream, err := window.OpenStream(s.ctx, report.Display, windowAppearTimeout, func(frame api.WindowFrame) {
		next.connection.Send(control.Message{Type: api.MessageTypeWindowFrame, SessionID: s.key.sessionID, Body: frame})
	})
	if err == nil {
		return stream, nil
	}
	if _, closeErr := s.callWorker(command, api.WindowRequest{}); closeErr != nil {
		return nil, closeErr
	}
	if errors.Is(err, window.ErrNoWindow) {
		return nil, api.Errorf(api.ErrorCodeWindowUnavailable, "The window of %s did not appear", descriptor.Name)
	}
	return nil, api.Errorf(api.ErrorCodeWindowUnavailable, "The host cannot capture the window of %s: %v", descriptor.Name, err)
}

// handleWindowInput ignores input that arrives after its stream has stopped.
func (s *session) handleWindowInput(request control.Envelope) error {
	s.mutex.Lock()
	stream := s.window.stream
	s.mutex.Unlock()
	switch {
	case stream == nil:
		return nil
	case request.Type == api.MessageTypeWindowFrame:
		return callWithBody(stream.AcknowledgeFrame, request)
	case request.Type == api.MessageTypeWindowPointer:
		return callWithBody(stream.SetPointer, request)
	default:
		return callWithBody(stream.TypeKeys, request)
	}
}

func callWithBody[Body any](handler func(Body) error, request control.Envelope) error {
	body, err := decodeBody[Body](request)
	if err != nil {
		return err
	}
	return handler(body)
}

func (s *session) stopWindowStreamLocked() {
	if s.window.stream != nil {
		s.window.stream.Close()
		s.client.SetInteractive(false)
	}
	s.window = windowState{}
}

// stopStreamOfRemovedEffect also covers an instance id that one of addedEffects has taken over.
func (s *session) stopStreamOfRemovedEffect(addedEffects []api.EffectSlot) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if id := s.window.instanceID; !containsInstance(s.prependMainPlugin(s.effects), id) || containsInstance(addedEffects, id) {
		s.stopWindowStreamLocked()
	}
}
