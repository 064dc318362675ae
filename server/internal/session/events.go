package session

import (
	"plughop/server/api"
	"plughop/server/internal/audiomessage"
	"plughop/server/internal/control"
	"plughop/server/internal/workerprotocol"
)

// handleEvent sends a midi, param, tempo or volume request straight to the worker's audio thread. While
// the plugin loads, the request waits in the queue instead.
func (s *session) handleEvent(next task) error {
	s.mutex.Lock()
	client, parameterCounts := s.client, s.parameterCounts
	if client == nil || s.deferredEventCount > 0 {
		defer s.mutex.Unlock()
		err := s.queue.push(next)
		if err == nil {
			s.deferredEventCount++
		}
		return err
	}
	s.mutex.Unlock()

	packet, err := buildPacket(next.request, next.sequence, parameterCounts)
	if err != nil {
		return err
	}
	client.SendEvents(packet)
	s.forwardToChannel(next.request, packet)
	s.recordSetting(next.request)
	if next.request.Type != api.MessageTypeParam {
		return nil
	}
	// The main thread needs the values too, in order with presets and snapshots. Merging bounds these tasks.
	next.request.Body = nil
	next.values, next.recipient, next.isUnlimited = collectValues(packet.Events), client, true
	return s.queue.push(next)
}

// executeEvent completes what handleEvent left to the session's goroutine.
func (s *session) executeEvent(next task) error {
	if next.recipient == nil {
		packet, err := s.sendDeferredEvent(next)
		if err != nil || next.request.Type != api.MessageTypeParam {
			return err
		}
		next.values, next.recipient = collectValues(packet.Events), s.client
	}

	changes := make([]api.ParameterChange, 0, len(next.values))
	for address, value := range next.values {
		changes = append(changes, api.ParameterChange{InstanceID: address.InstanceID, Index: address.Index, Value: value})
	}
	if next.recipient != s.client {
		s.client.SendEvents(workerprotocol.EventPacket{Sequence: next.sequence, Events: encodeChanges(changes)})
	}
	_, err := s.callWorker(workerprotocol.Command{Type: api.MessageTypeParam, Sequence: next.sequence}, api.ParamBody{Changes: changes})
	return err
}

func (s *session) sendDeferredEvent(next task) (workerprotocol.EventPacket, error) {
	packet, err := buildPacket(next.request, next.sequence, s.parameterCounts)
	if err == nil {
		s.client.SendEvents(packet)
		s.forwardToChannel(next.request, packet)
		s.recordSetting(next.request)
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.deferredEventCount--
	return packet, err
}

func buildPacket(request control.Envelope, sequence uint64, parameterCounts map[api.InstanceID]int) (workerprotocol.EventPacket, error) {
	switch request.Type {
	case api.MessageTypeTempo:
		body, err := decodeBody[api.TempoBody](request)
		return workerprotocol.EventPacket{Kind: workerprotocol.PacketTempo, Value: body.BeatsPerMinute}, err
	case api.MessageTypeVolume:
		body, err := decodeBody[api.VolumeBody](request)
		return workerprotocol.EventPacket{Kind: workerprotocol.PacketVolume, Value: body.GainDB}, err
	case api.MessageTypeMIDI:
		return buildMIDIPacket(request)
	default:
		return buildParameterPacket(request, sequence, parameterCounts)
	}
}

func buildMIDIPacket(request control.Envelope) (workerprotocol.EventPacket, error) {
	body, err := decodeBody[api.MidiBody](request)
	if err != nil {
		return workerprotocol.EventPacket{}, err
	}
	event := audiomessage.Event{Kind: audiomessage.EventMIDI, MIDILength: len(body.Data)}
	for index, value := range body.Data {
		event.MIDIData[index] = byte(value)
	}
	if err := audiomessage.ValidateMIDI(event.MIDIData[:event.MIDILength]); err != nil {
		return workerprotocol.EventPacket{}, api.Errorf(api.ErrorCodeInvalidMessage, "%v", err)
	}
	return workerprotocol.EventPacket{Frame: toEventFrame(body.Frame), Events: audiomessage.AppendEvent(nil, event)}, nil
}

func buildParameterPacket(request control.Envelope, sequence uint64, parameterCounts map[api.InstanceID]int) (workerprotocol.EventPacket, error) {
	body, err := decodeBody[api.ParamBody](request)
	if err != nil {
		return workerprotocol.EventPacket{}, err
	}
	for _, change := range body.Changes {
		parameterCount, found := parameterCounts[change.InstanceID]
		if !found {
			return workerprotocol.EventPacket{}, workerprotocol.NewUnknownInstanceError(change.InstanceID)
		}
		if err := workerprotocol.ValidateParameterIndex(change.InstanceID, change.Index, parameterCount); err != nil {
			return workerprotocol.EventPacket{}, err
		}
	}
	return workerprotocol.EventPacket{Sequence: sequence, Frame: toEventFrame(body.Frame), Events: encodeChanges(body.Changes)}, nil
}

func encodeChanges(changes []api.ParameterChange) audiomessage.Events {
	var events audiomessage.Events
	for _, change := range changes {
		events = audiomessage.AppendEvent(events, audiomessage.Event{
			Kind: audiomessage.EventParameter, InstanceID: change.InstanceID, Index: change.Index, Value: change.Value,
		})
	}
	return events
}

func collectValues(events audiomessage.Events) map[api.ParameterAddress]api.Value {
	values := map[api.ParameterAddress]api.Value{}
	for index := range events.Len() {
		event := events.At(index)
		values[api.ParameterAddress{InstanceID: event.InstanceID, Index: event.Index}] = event.Value
	}
	return values
}

// toEventFrame maps a missing frame to 0, which is never in the future.
func toEventFrame(frame *api.Frame) int64 {
	if frame == nil {
		return 0
	}
	return int64(*frame)
}
