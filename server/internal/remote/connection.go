package remote

import (
	"context"
	"maps"
	"slices"
	"sync"

	"github.com/coder/websocket"
	json "github.com/go-json-experiment/json/v1"
	"github.com/google/uuid"

	"plughop/server/api"
	"plughop/server/internal/control"
	"plughop/server/internal/securesocket"
)

// ReplyHandler receives a reply, or why there is none: the host's *api.ErrorBody or ErrConnectionClosed.
type ReplyHandler func(reply control.Envelope, err error)

// Listener receives a message that answers no pending request.
type Listener func(message control.Envelope)

// Connection is the player's end of one control socket. Sessions share it, and its Peer owns it. It is
// safe for concurrent use.
//
// Reply handlers and listeners are called in the order of the host's messages, and must not block.
type Connection struct {
	// ID differs for each Connection.
	ID   api.UUID
	Link Link

	socket   *ControlSocket
	messages *control.Connection
	ctx      context.Context
	cancel   context.CancelFunc

	// mutex guards the fields below. pendingByID is nil once the socket is closed.
	mutex       sync.Mutex
	lastID      api.MessageID
	pendingByID map[api.MessageID]pendingRequest
	listeners   map[*Listener]api.UUID
}

type pendingRequest struct {
	messageType string
	handle      ReplyHandler
}

// newConnection takes ownership of socket. The caller must call readMessages.
func newConnection(socket *ControlSocket, link Link) *Connection {
	ctx, cancel := context.WithCancel(context.Background())
	return &Connection{
		ID:          uuid.NewString(),
		Link:        link,
		socket:      socket,
		messages:    control.NewConnection(socket.Socket, getDecoder()),
		ctx:         ctx,
		cancel:      cancel,
		pendingByID: map[api.MessageID]pendingRequest{},
		listeners:   map[*Listener]api.UUID{},
	}
}

// Context ends when the connection closes.
func (c *Connection) Context() context.Context {
	return c.ctx
}

// Send queues a message whose only reply is an `error`, which goes to the listeners. It sets the ID.
func (c *Connection) Send(message control.Message) {
	c.mutex.Lock()
	c.lastID++
	message.ID = c.lastID
	c.mutex.Unlock()
	c.messages.Send(message)
}

// SendRequest queues message, and calls handle once with its final reply. The `loading` reply to `open`
// is skipped. It sets the ID, and has no timeout: cancel forgets the request.
func (c *Connection) SendRequest(message control.Message, handle ReplyHandler) (cancel func()) {
	c.mutex.Lock()
	isClosed := c.pendingByID == nil
	c.lastID++
	id := c.lastID
	if !isClosed {
		c.pendingByID[id] = pendingRequest{messageType: message.Type, handle: handle}
	}
	c.mutex.Unlock()

	if isClosed {
		handle(control.Envelope{}, ErrConnectionClosed)
	} else {
		message.ID = id
		c.messages.Send(message)
	}
	return func() { c.takePending(id) }
}

// Request is SendRequest for a caller that waits. A listener may receive later messages before it returns.
func Request[Reply any](ctx context.Context, connection *Connection, message control.Message) (Reply, error) {
	var body, noBody Reply
	result := make(chan error, 1)
	cancel := connection.SendRequest(message, func(reply control.Envelope, err error) {
		if err == nil {
			err = json.Unmarshal(reply.Body, &body)
		}
		result <- err
	})
	defer cancel()
	select {
	case err := <-result:
		return body, err
	case <-ctx.Done():
		return noBody, ctx.Err()
	}
}

// Subscribe reports the host's unsolicited messages for sessionID, and each `error` that answers a Send.
// An empty sessionID selects the messages that belong to no session.
func (c *Connection) Subscribe(sessionID api.UUID, listener Listener) (unsubscribe func()) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.listeners[&listener] = sessionID
	return func() {
		c.mutex.Lock()
		defer c.mutex.Unlock()
		delete(c.listeners, &listener)
	}
}

// OpenAudioSocket must follow the session's `open` reply on this connection. The caller aborts the
// result, at the latest when Context ends.
func (c *Connection) OpenAudioSocket(ctx context.Context, sessionID api.UUID) (*securesocket.Socket, error) {
	return c.socket.OpenAudioSocket(ctx, sessionID)
}

// OpenControlSocket opens a separate socket with this connection's key and address, for a caller that
// numbers and decodes messages itself. The caller aborts the result, at the latest when Context ends.
func (c *Connection) OpenControlSocket(ctx context.Context) (*ControlSocket, error) {
	return c.socket.dialer.dialControlSocket(ctx)
}

// readMessages returns when the socket is closed and every pending request has failed.
func (c *Connection) readMessages() error {
	err := c.messages.ReadMessages(control.Throttle{}, c.handleMessage)
	c.cancel()
	c.mutex.Lock()
	pending := slices.Collect(maps.Values(c.pendingByID))
	c.pendingByID = nil
	c.mutex.Unlock()
	for _, request := range pending {
		request.handle(control.Envelope{}, ErrConnectionClosed)
	}
	c.socket.Abort()
	c.close()
	return err
}

// close sends the queued messages first.
func (c *Connection) close() {
	c.messages.Close(websocket.StatusNormalClosure, "the player closed the connection")
}

func (c *Connection) handleMessage(message control.Envelope, err error) {
	if err == nil && isLoadingReply(message) {
		return
	}
	if request, isPending := c.takePending(message.ID); isPending {
		request.handle(message, checkReply(request.messageType, message, err))
		return
	}
	// A malformed unsolicited message is ignored, so that a host can add message types.
	if err == nil && (message.ID == 0 || message.Type == api.MessageTypeError) {
		for _, listener := range c.findListeners(message.SessionID) {
			listener(message)
		}
	}
}

func isLoadingReply(message control.Envelope) bool {
	var reply struct{ State api.OpenState }
	return message.Type == api.MessageTypeOpen && json.Unmarshal(message.Body, &reply) == nil && reply.State == api.OpenStateLoading
}

func (c *Connection) takePending(id api.MessageID) (pendingRequest, bool) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	request, isPending := c.pendingByID[id]
	delete(c.pendingByID, id)
	return request, isPending
}

func (c *Connection) findListeners(sessionID api.UUID) []Listener {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	var found []Listener
	for listener, listenerSessionID := range c.listeners {
		if listenerSessionID == sessionID {
			found = append(found, *listener)
		}
	}
	return found
}
