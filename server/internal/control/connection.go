package control

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"sync"
	"time"

	"github.com/coder/websocket"

	"plughop/server/api"
	"plughop/server/internal/securesocket"
)

const (
	// maxQueuedBytes leaves room for small messages behind the largest one.
	maxQueuedBytes = securesocket.MaxControlMessageBytes + 32<<20
	// maxQueuedUrgentBytes holds tens of thousands of pings or notes.
	maxQueuedUrgentBytes = 4 << 20
	// maxInlineBytes is the largest message that the reading goroutine decodes. It takes under 1 ms.
	maxInlineBytes = 8 << 10
	// sendBufferBytes delays a ping by about 0.1 s on a link that carries 1 MB/s.
	sendBufferBytes = 64 << 10
	// flushTimeout is how long Close waits for a peer that does not read.
	flushTimeout = time.Second
)

// Handler receives each message, or the reason why it is invalid. It may be called concurrently,
// because `ping` and `midi` overtake a large message that is being decoded.
type Handler func(envelope Envelope, err error)

// Connection is one end of a control socket.
type Connection struct {
	socket       *securesocket.Socket
	decoder      *Decoder
	urgentQueue  *messageQueue
	orderedQueue *messageQueue
	writers      sync.WaitGroup
}

// NewConnection takes ownership of socket. The caller must call Close.
func NewConnection(socket *securesocket.Socket, decoder *Decoder) *Connection {
	socket.LimitSendBuffer(sendBufferBytes)
	connection := &Connection{
		socket:       socket,
		decoder:      decoder,
		urgentQueue:  newMessageQueue(maxQueuedUrgentBytes),
		orderedQueue: newMessageQueue(maxQueuedBytes),
	}
	// The socket interleaves the two writers fragment by fragment.
	connection.writers.Go(func() { connection.urgentQueue.consume(connection.writeMessage) })
	connection.writers.Go(func() { connection.orderedQueue.consume(connection.writeMessage) })
	return connection
}

// Send queues message without waiting for the peer, and does not retain it. A peer that lets the
// queue fill up is disconnected. After Close, Send does nothing.
func (c *Connection) Send(message Message) {
	data, err := encodeMessage(message)
	if err != nil {
		c.Send(Envelope{ID: message.ID, SessionID: message.SessionID}.NewErrorReply(err))
		return
	}
	queue := c.orderedQueue
	if isUrgent(message.Type) {
		queue = c.urgentQueue
	}
	if !queue.push(data) {
		c.socket.Abort()
	}
}

func encodeMessage(message Message) ([]byte, error) {
	data, err := json.Marshal(message)
	if err != nil {
		return nil, fmt.Errorf("encode the %s message: %w", message.Type, err)
	}
	if len(data) > securesocket.MaxControlMessageBytes {
		return nil, api.Errorf(api.ErrorCodeLimitExceeded, "the %s message of %d bytes exceeds the limit of %d bytes",
			message.Type, len(data), securesocket.MaxControlMessageBytes)
	}
	return data, nil
}

func (c *Connection) writeMessage(data []byte) {
	if c.socket.WriteMessage(data) != nil {
		c.socket.Abort()
	}
}

// ReadMessages calls handle for each message until the socket fails, and returns that failure. No
// call of handle outlasts it.
func (c *Connection) ReadMessages(throttle Throttle, handle Handler) error {
	// backlog holds a large message and the ordered messages that arrive while it is decoded.
	backlog := newMessageQueue(maxQueuedBytes)
	ctx, cancel := context.WithCancel(context.Background())
	var backlogConsumer sync.WaitGroup
	backlogConsumer.Go(func() {
		backlog.consume(func(data []byte) {
			delayMessage(ctx, throttle.backlog, data)
			handle(c.decoder.DecodeMessage(data))
		})
	})
	defer backlogConsumer.Wait()
	defer backlog.close()
	defer cancel()

	for {
		data, err := c.socket.ReadMessage()
		if err != nil {
			return err
		}
		if len(data) <= maxInlineBytes {
			delayMessage(ctx, throttle.inline, data)
			if envelope, err := c.decoder.DecodeMessage(data); isUrgent(envelope.Type) || backlog.isIdle() {
				handle(envelope, err)
				continue
			}
		}
		if !backlog.push(bytes.Clone(data)) {
			err := fmt.Errorf("unhandled messages exceed the limit of %d bytes", maxQueuedBytes)
			c.Close(websocket.StatusMessageTooBig, err.Error())
			return err
		}
	}
}

// Close sends the queued messages and closes the socket. It is safe to call more than once.
func (c *Connection) Close(status websocket.StatusCode, reason string) {
	c.urgentQueue.close()
	c.orderedQueue.close()
	abortTimer := time.AfterFunc(flushTimeout, c.socket.Abort)
	c.writers.Wait()
	abortTimer.Stop()
	c.socket.Close(status, reason)
}
