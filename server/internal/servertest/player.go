package servertest

import (
	"encoding/json"
	"sync"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/control"
	"plughop/server/internal/schema"
	"plughop/server/internal/securesocket"
)

const pingInterval = 2 * time.Second

var hostMessageDecoder = control.NewHostMessageDecoder(schema.MustLoadDocument(api.Document))

// Player is one control socket. It fails the test on any host message that does not match the schema.
type Player struct {
	Socket *securesocket.Socket

	t          testing.TB
	server     *Server
	device     Device
	connection *control.Connection
	lastID     api.MessageID
	// messages is closed with the socket. Only then may closeError be read.
	messages   chan control.Envelope
	closeError error
}

// ConnectPlayer returns after the exchange of `hello`.
func (s *Server) ConnectPlayer(device Device) *Player {
	s.t.Helper()
	socket, err := s.DialControlSocket(device)
	require.NoError(s.t, err)
	player := &Player{
		Socket:     socket,
		t:          s.t,
		server:     s,
		device:     device,
		connection: control.NewConnection(socket, hostMessageDecoder),
		messages:   make(chan control.Envelope, maxUnreadCount),
	}
	var tasks sync.WaitGroup
	tasks.Go(player.readMessages)
	s.t.Cleanup(func() {
		player.connection.Close(websocket.StatusNormalClosure, "")
		tasks.Wait()
	})

	_, err = Request[api.DeviceInfo](player, control.Message{Type: api.MessageTypeHello, Body: device.Describe()})
	require.NoError(s.t, err)
	tasks.Go(player.sendPings)
	return player
}

// Describe returns the body of the device's `hello`.
func (d Device) Describe() api.DeviceInfo {
	return api.DeviceInfo{
		ID:              d.Identity.ID,
		Name:            d.Identity.Name,
		Kind:            d.Identity.Kind,
		ProtocolVersion: api.ProtocolVersion,
		InterfaceKind:   api.InterfaceKindLoopback,
		Addresses:       []api.DeviceAddress{},
	}
}

func (p *Player) readMessages() {
	defer close(p.messages)
	p.closeError = p.connection.ReadMessages(control.Throttle{}, func(envelope control.Envelope, err error) {
		if assert.NoError(p.t, err) && envelope.Type != api.MessageTypePing {
			p.messages <- envelope
		}
	})
}

func (p *Player) sendPings() {
	for {
		select {
		case <-p.t.Context().Done():
			return
		case <-time.After(pingInterval):
			p.connection.Send(control.Message{Type: api.MessageTypePing, Body: api.EmptyBody{}})
		}
	}
}

// Send returns the id that it gave message.
func (p *Player) Send(message control.Message) api.MessageID {
	p.lastID++
	message.ID = p.lastID
	p.connection.Send(message)
	return message.ID
}

// WaitForClose returns why the socket closed.
func (p *Player) WaitForClose() error {
	defer time.AfterFunc(Timeout, p.Socket.Abort).Stop()
	for range p.messages {
	}
	return p.closeError
}

// Request returns the first reply to message, and discards the messages before it.
func Request[Reply any](player *Player, message control.Message) (Reply, error) {
	player.t.Helper()
	return waitForReply[Reply](player, player.Send(message))
}

// WaitForMessage returns the next message of messageType, and discards the messages before it.
func WaitForMessage[Body any](player *Player, messageType string) Body {
	player.t.Helper()
	isMatch := func(envelope control.Envelope) bool { return envelope.Type == messageType }
	return decodeBody[Body](player.t, waitForMatch(player.t, player.messages, "the message "+messageType, isMatch))
}

func waitForReply[Reply any](player *Player, id api.MessageID) (reply Reply, err error) {
	player.t.Helper()
	envelope := waitForMatch(player.t, player.messages, "a reply", func(envelope control.Envelope) bool { return envelope.ID == id })
	if envelope.Type == api.MessageTypeError {
		return reply, decodeBody[*api.ErrorBody](player.t, envelope)
	}
	return decodeBody[Reply](player.t, envelope), nil
}

func decodeBody[Body any](t testing.TB, envelope control.Envelope) (body Body) {
	t.Helper()
	require.NoError(t, json.Unmarshal(envelope.Body, &body))
	return body
}
