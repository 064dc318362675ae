package dawplayer

import (
	"context"
	"encoding/json"
	"slices"
	"time"

	"plughop/server/api"
	"plughop/server/api/dawapi"
	"plughop/server/internal/control"
	"plughop/server/internal/dawprotocol"
	"plughop/server/internal/engine"
	"plughop/server/internal/remote"
)

// latencySettleDelay keeps the project's latency until the plugin has run with its saved sound. Before that,
// many plugins report the latency of their default sound.
const latencySettleDelay = time.Second

// attachment is a session while it is open on one connection.
type attachment struct {
	player     *Player
	session    *session
	connection *remote.Connection
	// ctx ends with the attachment. Its cause decides what the session does next.
	ctx context.Context
	end context.CancelCauseFunc

	// The Player's mutex guards the fields below.
	instance api.Instance
	// editor is nil unless the window shows this instance.
	editor *editor
}

// serveAttachment opens or resumes the session on connection, and returns why it ended.
func (s *session) serveAttachment(peer *remote.Peer, connection *remote.Connection, connectionChanged <-chan struct{}) error {
	p := s.player
	a := &attachment{player: p, session: s, connection: connection}
	a.ctx, a.end = context.WithCancelCause(s.ctx)
	go func() {
		select {
		case <-a.ctx.Done():
		case <-connectionChanged:
			a.end(errConnectionReplaced)
		}
	}()
	s.updatePlayer(func() {
		// A refusal stays visible during its retries.
		if p.state != dawapi.DawInstanceStateFailed {
			p.state, p.status = dawapi.DawInstanceStateLoading, s.getLoadingStatus()
		}
	})
	defer connection.Subscribe(s.id, a.handleNotification)()

	a.end(a.openAndStream(peer))
	s.updatePlayer(func() {
		p.attachment = nil
		p.stream.Store(nil)
		if p.state == dawapi.DawInstanceStateOpen {
			p.state, p.status = dawapi.DawInstanceStateWaiting, dawprotocol.Status{Text: "Reconnecting…"}
		}
	})
	return context.Cause(a.ctx)
}

func (a *attachment) openAndStream(peer *remote.Peer) error {
	if err := a.openSession(); err != nil {
		return err
	}
	socket, err := a.connection.OpenAudioSocket(a.ctx, a.session.id)
	if err != nil {
		return err
	}
	context.AfterFunc(a.ctx, socket.Abort)

	p, stream, hostName := a.player, &audioStream{socket: socket, peer: peer}, peer.GetDevice().Name
	a.updatePlayer(func() {
		if p.pluginState.HostDeviceName != hostName {
			p.pluginState.HostDeviceName, p.isDocumentStale = hostName, true
		}
		a.sendSavedValuesLocked()
		p.stream.Store(stream)
		p.state = dawapi.DawInstanceStateOpen
		p.openCount++
	})
	p.forwardBlocks(stream, func() {
		time.AfterFunc(latencySettleDelay, func() {
			a.updatePlayer(func() { p.setPluginLatencyLocked(a.instance.LatencyFrames) })
		})
	})
	sleepUnlessDone(a.ctx, reconnectDelay)
	return errInterrupted
}

// openSession applies the reply in the order of the host's messages, so that no later change is missed.
func (a *attachment) openSession() error {
	result := make(chan error, 1)
	cancel := a.connection.SendRequest(a.player.createOpenMessage(a.session.id, a.session.pluginID), func(reply control.Envelope, err error) {
		response := decodeBody[api.OpenResponse](reply)
		instance, err := findMainInstance(response, err)
		if err == nil {
			a.session.updatePlayer(func() { a.attachLocked(response, instance) })
		}
		result <- err
	})
	defer cancel()
	select {
	case err := <-result:
		return err
	case <-a.ctx.Done():
		return errInterrupted
	case <-time.After(openTimeout):
		return remote.ErrUnreachable
	}
}

func (a *attachment) attachLocked(response api.OpenResponse, instance api.Instance) {
	if a.ctx.Err() != nil {
		return
	}
	p := a.player
	p.attachment, a.instance = a, instance
	if isResumed := response.IsResumed != nil && *response.IsResumed; !isResumed {
		p.isStateRefused = len(response.Chain.Problems) > 0
	}
	p.adoptInstanceLocked(instance)
}

// sendSavedValuesLocked sends what the DAW changed while the host took no render requests.
func (a *attachment) sendSavedValuesLocked() {
	var changes []api.ParameterChange
	for index := range a.instance.Parameters {
		parameter := &a.instance.Parameters[index]
		if value := a.player.pluginState.Values[parameter.ID]; value != parameter.Value {
			parameter.Value = engine.ConstrainValue(parameter, value)
			changes = append(changes, api.ParameterChange{Index: index, Value: value})
		}
	}
	if len(changes) > 0 {
		a.connection.Send(a.createMessage(api.MessageTypeParam, api.ParamBody{Changes: changes}))
	}
}

func (a *attachment) handleNotification(message control.Envelope) {
	p := a.player
	switch message.Type {
	case api.MessageTypeClose:
		if decodeBody[api.CloseBody](message).Reason == api.CloseReasonStoppedByOwner {
			a.end(errStoppedByOwner)
		}
		a.end(errInterrupted)
	case api.MessageTypeError:
		if failure := decodeBody[api.ErrorBody](message); failure.Code == api.ErrorCodePluginCrashed {
			a.end(&failure)
		}
	}

	a.updatePlayer(func() {
		switch message.Type {
		case api.MessageTypeParam:
			p.recordChangesLocked(decodeBody[api.ParamBody](message).Changes, dawprotocol.ValueEdited)
		case api.MessageTypeParamDisplay:
			p.recordDisplaysLocked(decodeBody[api.ParamBody](message).Changes, dawprotocol.ValueLoaded)
		case api.MessageTypeInstance:
			a.replaceInstanceLocked(decodeBody[api.Instance](message))
		case api.MessageTypeWindowFrame:
			// An edit in the window can change the plugin's state without changing a parameter.
			p.requestExport()
		}
		if a.editor != nil {
			a.editor.sendNotificationLocked(message.Type, message.Body)
		}
	})
}

// replaceInstanceLocked takes the description of a plugin that has changed its own parameters or latency.
func (a *attachment) replaceInstanceLocked(instance api.Instance) {
	p := a.player
	hasSameParameters := slices.EqualFunc(instance.Parameters, a.instance.Parameters, func(first, second api.Parameter) bool { return first.ID == second.ID })
	for index := range instance.Parameters {
		// With the same parameters, the host reports no new value here, and may lag behind the DAW's automation.
		if parameter := &instance.Parameters[index]; hasSameParameters {
			parameter.Value = a.instance.Parameters[index].Value
		} else {
			p.pluginState.Values[parameter.ID], p.isDocumentStale = parameter.Value, true
			p.requestExport()
		}
	}
	a.instance = instance
	p.setPluginLatencyLocked(instance.LatencyFrames)
	p.adoptInstanceLocked(instance)
}

// updatePlayer calls update with the Player's mutex held, while a is its open attachment.
func (a *attachment) updatePlayer(update func()) {
	a.session.updatePlayer(func() {
		if a.player.attachment == a && a.ctx.Err() == nil {
			update()
		}
	})
}

func (a *attachment) createMessage(messageType string, body any) control.Message {
	return control.Message{Type: messageType, SessionID: a.session.id, Body: body}
}

// decodeBody returns the zero Body for an Envelope without one. Any other has passed schema validation.
func decodeBody[Body any](message control.Envelope) (body Body) {
	_ = json.Unmarshal(message.Body, &body)
	return body
}
