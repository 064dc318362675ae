package remote

import (
	"context"
	"encoding/json"
	"fmt"
	"net/netip"
	"time"

	"github.com/coder/websocket"

	"plughop/server/api"
	"plughop/server/internal/control"
	"plughop/server/internal/securesocket"
)

// dialTimeout covers the TCP, WebSocket and Noise handshakes and the exchange of `hello`.
const dialTimeout = 5 * time.Second

// ControlSocket is an authenticated control socket whose `hello` has been answered. Its host closes it
// after 8 s without a message.
type ControlSocket struct {
	*securesocket.Socket
	dialer   socketDialer
	hostInfo api.DeviceInfo
}

// socketDialer opens the sockets of one key at one address.
type socketDialer struct {
	address       netip.AddrPort
	keyID         api.UUID
	credentials   securesocket.Credentials
	getPlayerInfo func() api.DeviceInfo
}

func (d socketDialer) dialControlSocket(ctx context.Context) (*ControlSocket, error) {
	ctx, cancel := context.WithTimeout(ctx, dialTimeout)
	defer cancel()
	url := fmt.Sprintf("ws://%s/v1/control?keyId=%s", d.address, d.keyID)
	secureSocket, err := securesocket.Dial(ctx, url, securesocket.NewControlConfig(d.credentials))
	if websocket.CloseStatus(err) == websocket.StatusPolicyViolation {
		return nil, ErrNotPaired
	}
	if err != nil {
		return nil, err
	}

	socket := &ControlSocket{Socket: secureSocket, dialer: d}
	defer context.AfterFunc(ctx, socket.Abort)()
	if err := socket.exchangeHello(); err != nil {
		socket.Abort()
		return nil, err
	}
	return socket, nil
}

func (s *ControlSocket) exchangeHello() error {
	request, err := json.Marshal(control.Message{Type: api.MessageTypeHello, ID: 1, Body: s.dialer.getPlayerInfo()})
	if err != nil {
		return err
	}
	if err := s.WriteMessage(request); err != nil {
		return err
	}
	data, err := s.ReadMessage()
	if err != nil {
		return err
	}
	reply, err := getDecoder().DecodeMessage(data)
	if err := checkReply(api.MessageTypeHello, reply, err); err != nil {
		return err
	}
	return json.Unmarshal(reply.Body, &s.hostInfo)
}

// OpenAudioSocket must follow the session's `open` reply on this socket. The caller closes the result.
func (s *ControlSocket) OpenAudioSocket(ctx context.Context, sessionID api.UUID) (*securesocket.Socket, error) {
	ctx, cancel := context.WithTimeout(ctx, dialTimeout)
	defer cancel()
	url := fmt.Sprintf("ws://%s/v1/audio?keyId=%s&sessionId=%s", s.dialer.address, s.dialer.keyID, sessionID)
	socket, err := securesocket.Dial(ctx, url, securesocket.NewAudioConfig(s.dialer.credentials, sessionID, s.HandshakeHash()))
	if err != nil {
		return nil, err
	}
	if err := socket.WriteMessage(nil); err != nil {
		socket.Abort()
		return nil, err
	}
	return socket, nil
}

// checkReply returns why reply is not a successful answer to a request of requestType.
func checkReply(requestType string, reply control.Envelope, decodeError error) error {
	switch {
	case decodeError != nil:
		return decodeError
	case reply.Type == api.MessageTypeError:
		refusal := &api.ErrorBody{}
		if err := json.Unmarshal(reply.Body, refusal); err != nil {
			return err
		}
		return refusal
	case reply.Type != requestType:
		return api.Errorf(api.ErrorCodeInvalidMessage, "the reply to %q has the type %q", requestType, reply.Type)
	default:
		return nil
	}
}
