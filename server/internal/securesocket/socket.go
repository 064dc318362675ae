// Package securesocket implements both ends of the Noise-encrypted WebSockets of docs/protocol.md.
package securesocket

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"sync"
	"time"

	"github.com/coder/websocket"
	"github.com/flynn/noise"
)

// Limits of a reassembled message.
const (
	MaxControlMessageBytes = 96 << 20
	MaxAudioMessageBytes   = 256 << 10
)

const (
	maxNoiseMessageBytes = noise.MaxMsgLen
	maxFragmentBytes     = 16 << 10
	// closeTimeout bounds the WebSocket close handshake, which never completes on a dead link.
	closeTimeout = time.Second
)

// The last byte of each plaintext.
const (
	markerWhole        = 0
	markerFragment     = 1
	markerLastFragment = 2
)

// Socket carries whole messages. One goroutine may read while any number write.
//
// Its I/O takes no context, because a cancellable one makes coder/websocket allocate for each
// message. Close or Abort unblocks it.
type Socket struct {
	connection      *websocket.Conn
	transport       net.Conn
	handshakeHash   []byte
	maxMessageBytes int

	// Only the reading goroutine uses these.
	receiveCipher *noise.CipherState
	frameReader   io.LimitedReader
	frame         bytes.Buffer
	fragments     []byte
	idleTimeout   time.Duration

	// fragmentMutex admits one fragmented message at a time.
	fragmentMutex sync.Mutex
	// sendMutex guards sendCipher and sendBuffer, and keeps frames in nonce order.
	sendMutex  sync.Mutex
	sendCipher *noise.CipherState
	sendBuffer []byte
}

func newSocket(connection *websocket.Conn, transport net.Conn, config Config) *Socket {
	// readFrame enforces the limit, with a reason that names it.
	connection.SetReadLimit(-1)
	return &Socket{connection: connection, transport: transport, maxMessageBytes: config.MaxMessageBytes}
}

// HandshakeHash identifies this socket's handshake. Both ends have the same value.
func (s *Socket) HandshakeHash() []byte {
	return s.handshakeHash
}

// SetIdleTimeout makes ReadMessage fail permanently if no fragment arrives for timeout. Only the
// reading goroutine may call it.
func (s *Socket) SetIdleTimeout(timeout time.Duration) {
	s.idleTimeout = timeout
}

func (s *Socket) setReadDeadline(deadline time.Time) {
	// It fails only on a closed connection, which the next read reports.
	_ = s.transport.SetReadDeadline(deadline)
}

// LimitSendBuffer bounds the bytes that the kernel queues, which no later message can overtake.
func (s *Socket) LimitSendBuffer(byteCount int) {
	if transport, isTCP := s.transport.(interface{ SetWriteBuffer(int) error }); isTCP {
		// It fails only on a closed connection, which the next write reports.
		_ = transport.SetWriteBuffer(byteCount)
	}
}

// ReadMessage returns the next whole message, which is valid until the next call. A protocol
// violation closes the socket with a reason.
func (s *Socket) ReadMessage() ([]byte, error) {
	for {
		payload, marker, err := s.readFragment()
		if err != nil {
			return nil, err
		}
		if marker == markerWhole {
			return payload, nil
		}
		if len(s.fragments)+len(payload) > s.maxMessageBytes {
			return nil, s.closeWithError(websocket.StatusMessageTooBig, fmt.Errorf("message exceeds the limit of %d bytes", s.maxMessageBytes))
		}
		s.fragments = append(s.fragments, payload...)
		if marker == markerLastFragment {
			return s.takeFragments(), nil
		}
	}
}

// takeFragments reuses the buffer for audio, and releases one that held a large control message.
func (s *Socket) takeFragments() []byte {
	message := s.fragments
	s.fragments = message[:0]
	if len(message) > MaxAudioMessageBytes {
		s.fragments = nil
	}
	return message
}

func (s *Socket) readFragment() (payload []byte, marker byte, err error) {
	if s.idleTimeout > 0 {
		s.setReadDeadline(time.Now().Add(s.idleTimeout))
	}
	frame, err := s.readFrame()
	if err != nil {
		return nil, 0, err
	}
	plaintext, err := s.receiveCipher.Decrypt(frame[:0], nil, frame)
	if err != nil {
		return nil, 0, s.closeWithError(websocket.StatusPolicyViolation, fmt.Errorf("decryption failed: %w", err))
	}
	markerIndex := len(plaintext) - 1
	if markerIndex < 0 || plaintext[markerIndex] > markerLastFragment {
		return nil, 0, s.closeWithError(websocket.StatusInvalidFramePayloadData, errors.New("fragment marker is missing or outside 0..2"))
	}
	return plaintext[:markerIndex], plaintext[markerIndex], nil
}

func (s *Socket) readFrame() ([]byte, error) {
	messageType, reader, err := s.connection.Reader(context.Background())
	if err != nil {
		return nil, err
	}
	if messageType != websocket.MessageBinary {
		return nil, s.closeWithError(websocket.StatusPolicyViolation, errors.New("expected a binary WebSocket message, received text"))
	}
	s.frame.Reset()
	s.frameReader = io.LimitedReader{R: reader, N: maxNoiseMessageBytes + 1}
	if _, err := s.frame.ReadFrom(&s.frameReader); err != nil {
		return nil, err
	}
	if s.frame.Len() > maxNoiseMessageBytes {
		return nil, s.closeWithError(websocket.StatusMessageTooBig, fmt.Errorf("frame exceeds the limit of %d bytes", maxNoiseMessageBytes))
	}
	return s.frame.Bytes(), nil
}

// WriteMessage sends message and does not retain it. A message that needs no fragmentation passes
// between the fragments of a concurrent call.
func (s *Socket) WriteMessage(message []byte) error {
	if len(message) <= maxFragmentBytes {
		return s.writeFragment(message, markerWhole)
	}
	s.fragmentMutex.Lock()
	defer s.fragmentMutex.Unlock()
	for ; len(message) > maxFragmentBytes; message = message[maxFragmentBytes:] {
		if err := s.writeFragment(message[:maxFragmentBytes], markerFragment); err != nil {
			return err
		}
	}
	return s.writeFragment(message, markerLastFragment)
}

func (s *Socket) writeFragment(payload []byte, marker byte) error {
	s.sendMutex.Lock()
	defer s.sendMutex.Unlock()
	plaintext := append(append(s.sendBuffer[:0], payload...), marker)
	ciphertext, err := s.sendCipher.Encrypt(plaintext[:0], nil, plaintext)
	if err != nil {
		return err
	}
	s.sendBuffer = ciphertext
	return s.writeFrame(ciphertext)
}

func (s *Socket) writeFrame(frame []byte) error {
	return s.connection.Write(context.Background(), websocket.MessageBinary, frame)
}

// Close tells the peer why the socket closes, and waits at most closeTimeout for its answer.
func (s *Socket) Close(status websocket.StatusCode, reason string) {
	defer time.AfterFunc(closeTimeout, s.Abort).Stop()
	// The connection is closed whatever the result.
	_ = s.connection.Close(status, reason)
}

// Abort closes the socket without waiting for the peer.
func (s *Socket) Abort() {
	s.transport.Close()
}

func (s *Socket) closeWithError(status websocket.StatusCode, cause error) error {
	s.Close(status, cause.Error())
	return cause
}
