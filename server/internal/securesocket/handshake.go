package securesocket

import (
	"bufio"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/http/httptrace"
	"time"

	"github.com/coder/websocket"
	"github.com/flynn/noise"

	"plughop/server/api"
	"plughop/server/internal/rawio"
)

// handshakeTimeout covers the Noise handshake and the player's first transport message.
const handshakeTimeout = 5 * time.Second

// DirectClient ignores the proxy environment variables, because no traffic may leave the local link.
var DirectClient = &http.Client{
	Transport:     &http.Transport{DisableKeepAlives: true},
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// Config holds what both ends of a socket must agree on, and the reader's limit.
type Config struct {
	PresharedKey    []byte
	Prologue        string
	MaxMessageBytes int
	// usesRawIO applies package rawio to the host's end.
	usesRawIO bool
}

// Credentials identify the two ends of a pairing.
type Credentials struct {
	PlayerID     string
	HostID       string
	PresharedKey []byte
}

// NewControlConfig returns the Config of a control socket.
func NewControlConfig(credentials Credentials) Config {
	prologue := fmt.Sprintf("plughop/%d/control/%s/%s", api.ProtocolVersion, credentials.PlayerID, credentials.HostID)
	return Config{PresharedKey: credentials.PresharedKey, Prologue: prologue, MaxMessageBytes: MaxControlMessageBytes}
}

// NewAudioConfig returns the Config of the audio socket of sessionID. controlHash is the
// HandshakeHash of the control socket that the session is attached to.
func NewAudioConfig(credentials Credentials, sessionID string, controlHash []byte) Config {
	prologue := fmt.Sprintf("plughop/%d/audio/%s/%s/%s/%x",
		api.ProtocolVersion, credentials.PlayerID, credentials.HostID, sessionID, controlHash)
	return Config{PresharedKey: credentials.PresharedKey, Prologue: prologue, MaxMessageBytes: MaxAudioMessageBytes, usesRawIO: true}
}

// Accept upgrades request and runs the host's side of the handshake. It returns only after it has
// decrypted the player's first message, which a replayed handshake cannot produce. On failure it has
// already answered the player.
func Accept(writer http.ResponseWriter, request *http.Request, config Config) (socket *Socket, firstMessage []byte, err error) {
	recorder := &hijackRecorder{ResponseWriter: writer, usesRawIO: config.usesRawIO}
	connection, err := websocket.Accept(recorder, request, nil)
	if err != nil {
		return nil, nil, err
	}
	socket = newSocket(connection, recorder.transport, config)
	socket.setReadDeadline(time.Now().Add(handshakeTimeout))
	if err = socket.respondToHandshake(config); err == nil {
		firstMessage, err = socket.ReadMessage()
	}
	if err != nil {
		return nil, nil, socket.closeWithError(websocket.StatusPolicyViolation, fmt.Errorf("handshake failed: %w", err))
	}
	socket.setReadDeadline(time.Time{})
	return socket, firstMessage, nil
}

// Dial connects to url and runs the player's side of the handshake. The caller must then send its
// first message. If the host refuses the upgrade, the error is the host's *api.ErrorBody.
func Dial(ctx context.Context, url string, config Config) (*Socket, error) {
	var transport net.Conn
	trace := &httptrace.ClientTrace{GotConn: func(info httptrace.GotConnInfo) { transport = info.Conn }}
	options := &websocket.DialOptions{HTTPClient: DirectClient}
	connection, response, err := websocket.Dial(httptrace.WithClientTrace(ctx, trace), url, options)
	if err != nil {
		var refusal api.ErrorBody
		if response != nil && json.NewDecoder(response.Body).Decode(&refusal) == nil {
			return nil, &refusal
		}
		return nil, err
	}
	socket := newSocket(connection, transport, config)
	defer context.AfterFunc(ctx, socket.Abort)()
	socket.setReadDeadline(time.Now().Add(handshakeTimeout))
	if err := socket.initiateHandshake(config); err != nil {
		return nil, socket.closeWithError(websocket.StatusPolicyViolation, fmt.Errorf("handshake failed: %w", err))
	}
	socket.setReadDeadline(time.Time{})
	return socket, nil
}

// newHandshake draws the ephemeral key from random, or from crypto/rand if random is nil.
func newHandshake(config Config, isInitiator bool, random io.Reader) (*noise.HandshakeState, error) {
	// With an empty key, noise would run the unauthenticated NN pattern.
	if len(config.PresharedKey) == 0 {
		return nil, errors.New("the pre-shared key is empty")
	}
	return noise.NewHandshakeState(noise.Config{
		CipherSuite:           noise.NewCipherSuite(noise.DH25519, noise.CipherChaChaPoly, noise.HashSHA256),
		Pattern:               noise.HandshakeNN,
		Initiator:             isInitiator,
		Prologue:              []byte(config.Prologue),
		PresharedKey:          config.PresharedKey,
		PresharedKeyPlacement: 0,
		Random:                random,
	})
}

func (s *Socket) initiateHandshake(config Config) error {
	handshake, err := newHandshake(config, true, nil)
	if err != nil {
		return err
	}
	request, _, _, err := handshake.WriteMessage(nil, nil)
	if err != nil {
		return err
	}
	if err := s.writeFrame(request); err != nil {
		return err
	}
	response, err := s.readFrame()
	if err != nil {
		return err
	}
	_, s.sendCipher, s.receiveCipher, err = handshake.ReadMessage(nil, response)
	s.handshakeHash = handshake.ChannelBinding()
	return err
}

func (s *Socket) respondToHandshake(config Config) error {
	handshake, err := newHandshake(config, false, nil)
	if err != nil {
		return err
	}
	request, err := s.readFrame()
	if err != nil {
		return err
	}
	if _, _, _, err := handshake.ReadMessage(nil, request); err != nil {
		return fmt.Errorf("the key or prologue differs: %w", err)
	}
	response, receiveCipher, sendCipher, err := handshake.WriteMessage(nil, nil)
	if err != nil {
		return err
	}
	s.receiveCipher, s.sendCipher, s.handshakeHash = receiveCipher, sendCipher, handshake.ChannelBinding()
	return s.writeFrame(response)
}

// hijackRecorder exposes the TCP connection that websocket.Accept takes over.
type hijackRecorder struct {
	http.ResponseWriter
	usesRawIO bool
	transport net.Conn
}

func (r *hijackRecorder) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	transport, buffers, err := http.NewResponseController(r.ResponseWriter).Hijack()
	r.transport = transport
	if err == nil && r.usesRawIO {
		transport = rawio.WrapConn(transport)
		buffers.Writer.Reset(transport)
	}
	return transport, buffers, err
}
