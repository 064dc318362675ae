package dawplayer

import (
	"context"
	"encoding/json"
	"slices"
	"sync"
	"time"

	"plughop/server/api"
	"plughop/server/internal/control"
	"plughop/server/internal/dawprotocol"
	"plughop/server/internal/schema"
)

const (
	// automationInterval is how often the window hears of the DAW's automation.
	automationInterval = 50 * time.Millisecond
	// maxQueuedMessageCount holds several seconds of messages. A window that falls further behind is disconnected.
	maxQueuedMessageCount = 1024
)

var getDecoder = sync.OnceValue(func() *control.Decoder {
	return control.NewPlayerMessageDecoder(schema.MustLoadDocument(api.Document))
})

// EditorSocket is a socket to the desktop window. One goroutine reads while another writes.
type EditorSocket interface {
	ReadMessage() ([]byte, error)
	WriteMessage(message []byte) error
	Abort()
}

// editor lets the window use the session's parameters, presets and plugin window, as a player would.
type editor struct {
	attachment *attachment
	socket     EditorSocket
	queue      chan control.Message

	// The Player's mutex guards the fields below. sessionID is the one that the window chose.
	sessionID        api.UUID
	automatedIndexes map[int]struct{}
}

// ServeEditor replaces any other editor. It returns when socket or the session's attachment ends, and at once
// if the session is not open.
func (p *Player) ServeEditor(socket EditorSocket) {
	e := &editor{socket: socket, queue: make(chan control.Message, maxQueuedMessageCount), automatedIndexes: map[int]struct{}{}}
	p.mutex.Lock()
	a := p.attachment
	p.mutex.Unlock()
	if a == nil {
		return
	}
	e.attachment = a
	a.updatePlayer(func() { a.replaceEditorLocked(e) })
	defer a.updatePlayer(func() {
		if a.editor == e {
			a.replaceEditorLocked(nil)
		}
	})

	ctx, cancel := context.WithCancel(a.ctx)
	defer cancel()
	context.AfterFunc(ctx, socket.Abort)
	go e.writeMessages(ctx)
	for {
		data, err := socket.ReadMessage()
		if err != nil {
			return
		}
		if message, err := getDecoder().DecodeMessage(data); err != nil {
			e.send(message.NewErrorReply(err))
		} else {
			e.handleMessage(message)
		}
	}
}

func (a *attachment) replaceEditorLocked(next *editor) {
	if a.editor != nil {
		go a.editor.socket.Abort()
		a.connection.SendRequest(a.createMessage(api.MessageTypeWindow, api.WindowRequest{}), ignoreReply)
	}
	a.editor = next
}

func (e *editor) handleMessage(message control.Envelope) {
	a, p := e.attachment, e.attachment.player
	forwarded := a.createMessage(message.Type, message.Body)
	switch message.Type {
	case api.MessageTypeOpen:
		a.updatePlayer(func() { e.describePluginLocked(message) })
	case api.MessageTypeParam:
		a.updatePlayer(func() { p.recordChangesLocked(decodeBody[api.ParamBody](message).Changes, dawprotocol.ValueEdited) })
		a.connection.Send(forwarded)
	case api.MessageTypeWindowPointer, api.MessageTypeWindowKeyboard:
		if message.Type == api.MessageTypeWindowKeyboard || decodeBody[api.WindowPointerBody](message).ButtonMask != 0 {
			a.updatePlayer(func() { p.isStateRefused = false })
		}
		a.connection.Send(forwarded)
		p.requestExport()
	case api.MessageTypeWindowFrame:
		a.connection.Send(forwarded)
	case api.MessageTypePreset, api.MessageTypeParamParse, api.MessageTypeWindow:
		a.connection.SendRequest(forwarded, func(reply control.Envelope, err error) { e.forwardReply(message, reply, err) })
	default:
		e.send(message.NewErrorReply(api.Errorf(api.ErrorCodeInvalidMessage, "type %q is not an editor's message", message.Type)))
	}
}

func (e *editor) describePluginLocked(request control.Envelope) {
	e.sessionID = request.SessionID
	instance := e.attachment.instance
	instance.Parameters = slices.Clone(instance.Parameters)
	chain := api.ChainUpdate{Effects: []api.EffectSlot{}, Instances: []api.Instance{instance}, Problems: []api.RestoreProblem{}}
	e.send(request.NewReply(api.OpenResponse{State: api.OpenStateOpen, IsResumed: new(true), Chain: &chain}))
}

func (e *editor) forwardReply(request, reply control.Envelope, err error) {
	if err != nil {
		e.send(request.NewErrorReply(err))
		return
	}
	if a, p := e.attachment, e.attachment.player; request.Type == api.MessageTypePreset {
		preset := decodeBody[api.PresetResponse](reply)
		a.updatePlayer(func() {
			a.instance.PresetIndex, p.pluginState.PresetIndex = preset.PresetIndex, preset.PresetIndex
			p.isDocumentStale, p.isStateRefused = true, false
			p.recordChangesLocked(preset.Changes, dawprotocol.ValueLoaded)
		})
	}
	e.send(request.NewReply(reply.Body))
}

// sendNotificationLocked does nothing before `open`, whose reply has the current state.
func (e *editor) sendNotificationLocked(messageType string, body any) {
	if e.sessionID != "" {
		e.send(control.Message{Type: messageType, SessionID: e.sessionID, Body: body})
	}
}

// send never blocks.
func (e *editor) send(message control.Message) {
	select {
	case e.queue <- message:
	default:
		go e.socket.Abort()
	}
}

func (e *editor) writeMessages(ctx context.Context) {
	defer e.socket.Abort()
	ticker := time.NewTicker(automationInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			e.sendAutomation()
		case message := <-e.queue:
			if data, err := json.Marshal(message); err != nil || e.socket.WriteMessage(data) != nil {
				return
			}
		}
	}
}

func (e *editor) sendAutomation() {
	a := e.attachment
	a.player.mutex.Lock()
	defer a.player.mutex.Unlock()
	var changes []api.ParameterChange
	for index := range e.automatedIndexes {
		if index < len(a.instance.Parameters) {
			parameter := a.instance.Parameters[index]
			changes = append(changes, api.ParameterChange{Index: index, Value: parameter.Value, Display: parameter.Display})
		}
	}
	clear(e.automatedIndexes)
	if len(changes) > 0 {
		e.sendNotificationLocked(api.MessageTypeParam, api.ParamBody{Changes: changes})
	}
}
