package session_test

import (
	"encoding/json"
	"net"
	"slices"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/audiomessage"
	"plughop/server/internal/control"
	"plughop/server/internal/plugin"
	"plughop/server/internal/session"
)

const (
	sampleRate = 48000
	// settleFrameCount covers a fade out and a fade in.
	settleFrameCount = 4096
)

var loadDocument = sync.OnceValues(func() (*openapi3.T, error) { return openapi3.NewLoader().LoadFromData(api.Document) })

// testPlayer is one control connection with one session.
type testPlayer struct {
	t         testing.TB
	host      *testHost
	identity  session.Player
	sessionID api.UUID
	lastID    api.MessageID

	mutex    sync.Mutex
	messages []control.Message

	openRequest api.OpenRequest
	opened      api.OpenResponse
	socket      *testSocket
	nextFrame   int64
}

func (h *testHost) connectPlayer() *testPlayer {
	identity := session.Player{KeyID: uuid.NewString(), DeviceID: uuid.NewString(), Name: "Test Phone"}
	return &testPlayer{t: h.t, host: h, identity: identity, sessionID: uuid.NewString()}
}

func (h *testHost) openPlugin(pluginID api.PluginID) *testPlayer {
	return h.connectPlayer().openSession(api.OpenRequest{PluginID: pluginID, SampleRate: sampleRate})
}

func (p *testPlayer) Player() session.Player { return p.identity }

func (p *testPlayer) Send(message control.Message) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.messages = append(p.messages, message)
}

// takeMessage removes the first matching message, checks it against the schema, and returns it as a player reads it.
func (p *testPlayer) takeMessage(isMatch func(control.Message) bool) (received control.Envelope, found bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	index := slices.IndexFunc(p.messages, isMatch)
	if index < 0 {
		return received, false
	}
	encoded := encodeJSON(p.t, p.messages[index])
	p.messages = slices.Delete(p.messages, index, index+1)
	document, err := loadDocument()
	require.NoError(p.t, err)
	require.NoError(p.t, document.Components.Schemas["HostMessage"].Value.VisitJSON(decodeJSON[any](p.t, encoded)))
	return decodeJSON[control.Envelope](p.t, encoded), true
}

func (p *testPlayer) hasMessage(messageType string) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return slices.ContainsFunc(p.messages, func(message control.Message) bool { return message.Type == messageType })
}

// waitForBody returns the next reply to id, or with id 0 the next notification of messageType.
func waitForBody[Body any](p *testPlayer, id api.MessageID, messageType string) Body {
	p.t.Helper()
	var received control.Envelope
	waitUntil(p.t, "a message of type "+messageType+" arrives", func() (found bool) {
		received, found = p.takeMessage(func(message control.Message) bool {
			return message.ID == id && (id != 0 || message.Type == messageType)
		})
		return found
	})
	require.Equal(p.t, messageType, received.Type, "%s", received.Body)
	return decodeJSON[Body](p.t, received.Body)
}

func (p *testPlayer) sendRequest(messageType string, body any) api.MessageID {
	p.lastID++
	p.host.HandleRequest(p, control.Envelope{Type: messageType, ID: p.lastID, SessionID: p.sessionID, Body: encodeJSON(p.t, body)})
	return p.lastID
}

func requestReply[Body any](p *testPlayer, messageType string, body any) Body {
	p.t.Helper()
	return waitForBody[Body](p, p.sendRequest(messageType, body), messageType)
}

func (p *testPlayer) requestError(messageType string, body any) api.ErrorBody {
	p.t.Helper()
	return waitForBody[api.ErrorBody](p, p.sendRequest(messageType, body), "error")
}

// beginOpen returns once the host has replied with the state loading.
func (p *testPlayer) beginOpen(request api.OpenRequest) api.MessageID {
	p.t.Helper()
	p.host.installTestPlugin(request.PluginID)
	for _, slot := range request.Effects {
		p.host.installTestPlugin(slot.PluginID)
	}
	id := p.sendRequest("open", request)
	require.Equal(p.t, api.OpenStateLoading, waitForBody[api.OpenResponse](p, id, "open").State)
	return id
}

func (p *testPlayer) openSession(request api.OpenRequest) *testPlayer {
	p.t.Helper()
	p.openRequest, p.opened = request, waitForBody[api.OpenResponse](p, p.beginOpen(request), "open")
	p.openAudioSocket()
	return p
}

// reconnect opens the same session on a new connection.
func (p *testPlayer) reconnect() *testPlayer {
	p.t.Helper()
	return (&testPlayer{t: p.t, host: p.host, identity: p.identity, sessionID: p.sessionID}).openSession(p.openRequest)
}

func (p *testPlayer) sendMIDI(data ...int) {
	p.sendRequest("midi", api.MidiBody{Data: data})
}

// playNote holds a note at full velocity, for which a test instrument outputs its level parameter.
func (p *testPlayer) playNote() {
	p.sendMIDI(0x90, 69, 127)
}

func (p *testPlayer) setParameter(instanceID api.InstanceID, index int, value float64) {
	p.sendRequest("param", api.ParamBody{Changes: []api.ParameterChange{{InstanceID: instanceID, Index: index, Value: value}}})
}

func (p *testPlayer) setEffects(slots ...api.EffectSlot) api.ChainUpdate {
	p.t.Helper()
	for _, slot := range slots {
		p.host.installTestPlugin(slot.PluginID)
	}
	return requestReply[api.ChainUpdate](p, "effects", api.EffectsRequest{Effects: slots})
}

func (p *testPlayer) saveSounds() []api.Sound {
	p.t.Helper()
	return requestReply[api.SnapshotResponse](p, "snapshot", api.SnapshotRequest{Action: api.SnapshotActionSave, Slot: new("0")}).Sounds
}

func (p *testPlayer) openAudioSocket() {
	socket := &testSocket{requests: make(chan []byte, 1), blocks: make(chan []byte), closed: make(chan struct{}), result: make(chan error, 1)}
	p.socket = socket
	go func() { socket.result <- p.host.ServeAudio(p, p.sessionID, socket) }()
	p.t.Cleanup(func() { socket.Close() })
}

func (p *testPlayer) sendRenderRequest(request audiomessage.Request) {
	request.StartFrame = p.nextFrame
	p.nextFrame += int64(request.FrameCount)
	p.socket.requests <- audiomessage.AppendRequest(nil, request)
}

func (p *testPlayer) receiveBlock() (audiomessage.BlockHeader, plugin.StereoBuffer) {
	p.t.Helper()
	header, samples, err := audiomessage.DecodeBlock(receiveValue(p.t, p.socket.blocks))
	require.NoError(p.t, err)
	buffer := plugin.NewStereoBuffer(samples.FrameCount())
	samples.CopyTo(buffer, 0)
	return header, buffer
}

// renderFrames returns the left channel of the next frameCount frames.
func (p *testPlayer) renderFrames(frameCount int) []float32 {
	p.t.Helper()
	p.sendRenderRequest(audiomessage.Request{FrameCount: frameCount})
	_, buffer := p.receiveBlock()
	return buffer[0]
}

// renderLevel returns a sample from after any fade.
func (p *testPlayer) renderLevel() float64 {
	p.t.Helper()
	return float64(p.renderFrames(settleFrameCount)[settleFrameCount-1])
}

// testSocket is an audio socket that blocks the host's writes until the test receives them.
type testSocket struct {
	requests, blocks chan []byte
	closeOnce        sync.Once
	closed           chan struct{}
	// result receives the error of ServeAudio.
	result chan error
}

func (s *testSocket) ReadMessage() ([]byte, error) {
	select {
	case message := <-s.requests:
		return message, nil
	case <-s.closed:
		return nil, net.ErrClosed
	}
}

func (s *testSocket) WriteMessage(message []byte) error {
	select {
	case s.blocks <- slices.Clone(message):
		return nil
	case <-s.closed:
		return net.ErrClosed
	}
}

func (s *testSocket) Close() error {
	s.closeOnce.Do(func() { close(s.closed) })
	return nil
}

func encodeJSON(t testing.TB, value any) []byte {
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return encoded
}

func decodeJSON[Value any](t testing.TB, encoded []byte) Value {
	var value Value
	require.NoError(t, json.Unmarshal(encoded, &value))
	return value
}
