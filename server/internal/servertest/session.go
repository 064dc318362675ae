package servertest

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/audiomessage"
	"plughop/server/internal/control"
	"plughop/server/internal/plugin"
	"plughop/server/internal/securesocket"
)

// NoteLevel is the constant that an LV2 test instrument outputs while HoldNote's note sounds.
const NoteLevel = 0.5

const (
	sampleRate      = 48_000
	blockFrameCount = 128
)

// Session is an open plugin and its audio socket.
type Session struct {
	ID          string
	Player      *Player
	AudioSocket *securesocket.Socket
	Opened      api.OpenResponse

	nextFrame int64
}

// OpenSession returns the host's refusal, or a session with its audio socket.
func (p *Player) OpenSession(sessionID string, request api.OpenRequest) (*Session, error) {
	p.t.Helper()
	request.SampleRate = sampleRate
	id := p.Send(control.Message{Type: api.MessageTypeOpen, SessionID: sessionID, Body: request})
	session := &Session{ID: sessionID, Player: p}
	for session.Opened.State != api.OpenStateOpen {
		var err error
		if session.Opened, err = waitForReply[api.OpenResponse](p, id); err != nil {
			return nil, err
		}
	}

	socket, err := p.DialAudioSocket(sessionID)
	require.NoError(p.t, err)
	p.t.Cleanup(socket.Abort)
	socket.SetIdleTimeout(Timeout)
	session.AudioSocket = socket
	return session, socket.WriteMessage(nil)
}

// DialAudioSocket completes the handshake and sends nothing.
func (p *Player) DialAudioSocket(sessionID string) (*securesocket.Socket, error) {
	url := fmt.Sprintf("%s/v1/audio?keyId=%s&sessionId=%s", p.server.URL, p.device.KeyID, sessionID)
	return securesocket.Dial(p.t.Context(), url, securesocket.NewAudioConfig(p.device.Credentials, sessionID, p.Socket.HandshakeHash()))
}

// OpenPlugin opens pluginID in a new session, which must succeed.
func (p *Player) OpenPlugin(pluginID api.PluginID, sounds ...api.Sound) *Session {
	p.t.Helper()
	session, err := p.OpenSession(uuid.NewString(), api.OpenRequest{PluginID: pluginID, Sounds: sounds})
	require.NoError(p.t, err)
	return session
}

// SendMIDI sends one message, which applies at once.
func (s *Session) SendMIDI(data ...int) {
	s.Player.Send(control.Message{Type: api.MessageTypeMIDI, SessionID: s.ID, Body: api.MidiBody{Data: data}})
}

// HoldNote starts A4 at full velocity.
func (s *Session) HoldNote() {
	s.SendMIDI(0x90, 69, 127)
}

// RequireReply sends a request of the session, which must succeed.
func RequireReply[Reply any](session *Session, messageType string, body any) Reply {
	session.Player.t.Helper()
	reply, err := Request[Reply](session.Player, control.Message{Type: messageType, SessionID: session.ID, Body: body})
	require.NoError(session.Player.t, err)
	return reply
}

// RenderBlock returns the last left sample of the next block.
func (s *Session) RenderBlock() (float32, error) {
	request := audiomessage.Request{StartFrame: s.nextFrame, FrameCount: blockFrameCount}
	s.nextFrame += blockFrameCount
	if err := s.AudioSocket.WriteMessage(audiomessage.AppendRequest(nil, request)); err != nil {
		return 0, err
	}
	message, err := s.AudioSocket.ReadMessage()
	if err != nil {
		return 0, err
	}
	_, samples, err := audiomessage.DecodeBlock(message)
	if err != nil {
		return 0, err
	}
	lastFrame := plugin.StereoBuffer{{0}, {0}}
	samples.CopyTo(lastFrame, blockFrameCount-1)
	return lastFrame[0][0], nil
}

// RequireNoteLevel holds a note and renders until the output is expectedLevel.
func (s *Session) RequireNoteLevel(expectedLevel float32) {
	t := s.Player.t
	t.Helper()
	for deadline := time.Now().Add(Timeout); ; {
		// The host releases the note if this test is descheduled for 1 s, so it is repeated.
		s.HoldNote()
		level, err := s.RenderBlock()
		require.NoError(t, err)
		if level == expectedLevel || time.Now().After(deadline) {
			require.Equal(t, expectedLevel, level)
			return
		}
	}
}
