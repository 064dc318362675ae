package desktop

import (
	"bytes"
	"context"
	"net/http"

	"github.com/coder/websocket"

	"plughop/server/internal/securesocket"
)

// subprotocol precedes the secret in the list that the window offers.
const subprotocol = "plughop"

// Socket is a WebSocket to the window. One goroutine may read while any number write. Like
// securesocket.Socket, its I/O takes no context, so that it allocates nothing per message.
type Socket struct {
	connection *websocket.Conn
	message    bytes.Buffer
}

// AcceptSocket upgrades request. The socket closes when the handler returns or the Server closes. On
// failure it has already answered the window.
func AcceptSocket(writer http.ResponseWriter, request *http.Request) (*Socket, error) {
	connection, err := websocket.Accept(writer, request, &websocket.AcceptOptions{Subprotocols: []string{subprotocol}})
	if err != nil {
		return nil, err
	}
	connection.SetReadLimit(securesocket.MaxControlMessageBytes)
	socket := &Socket{connection: connection}
	context.AfterFunc(request.Context(), socket.Abort)
	return socket, nil
}

// ReadMessage returns the next message, which is valid until the next call.
func (s *Socket) ReadMessage() ([]byte, error) {
	_, reader, err := s.connection.Reader(context.Background())
	if err != nil {
		return nil, err
	}
	s.message.Reset()
	_, err = s.message.ReadFrom(reader)
	return s.message.Bytes(), err
}

// WriteMessage sends a binary message and does not retain it.
func (s *Socket) WriteMessage(message []byte) error {
	return s.connection.Write(context.Background(), websocket.MessageBinary, message)
}

// Abort closes the socket without waiting for the window.
func (s *Socket) Abort() {
	// It fails only if the socket is already closed.
	_ = s.connection.CloseNow()
}
