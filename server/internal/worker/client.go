package worker

import (
	"context"
	"encoding/gob"
	"errors"
	"net"
	"os"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"plughop/server/api"
	"plughop/server/internal/rawio"
	"plughop/server/internal/workerprotocol"
)

// HangTimeouts says when a worker counts as hung.
type HangTimeouts struct {
	// Render bounds one real-time render.
	Render time.Duration
	// Operation bounds one main-thread operation, such as loading a plugin, or one offline render.
	Operation time.Duration
	// Heartbeat bounds the silence of the whole process.
	Heartbeat time.Duration
}

// DefaultHangTimeouts tolerates a swapping machine and a sampler that loads for many seconds.
var DefaultHangTimeouts = HangTimeouts{Render: 3 * time.Second, Operation: 20 * time.Second, Heartbeat: 6 * time.Second}

var errHung = api.Errorf(api.ErrorCodePluginCrashed, "The plugin stopped responding")

// Client is the server's end of one session worker.
type Client struct {
	process         *process
	control, events *net.UnixConn
	audio           net.Conn
	encoder         *gob.Encoder
	timeouts        HangTimeouts
	isInteractive   atomic.Bool

	// messages is closed once failure is set.
	messages chan workerprotocol.Message
	failure  error

	closeOnce sync.Once
	closed    chan struct{}
}

// StartClient launches a worker and waits until it runs. The caller must call Close.
func StartClient(ctx context.Context, launcher Launcher, timeouts HangTimeouts) (*Client, error) {
	ctx, cancel := context.WithTimeout(ctx, startTimeout)
	defer cancel()
	sockets, err := launcher.LaunchWorker(ctx)
	if err != nil {
		return nil, err
	}
	child, err := attachProcess(ctx, []*os.File{sockets.Supervisor, sockets.Control, sockets.Audio, sockets.Events})
	if err != nil {
		return nil, err
	}
	c := &Client{
		process:  child,
		control:  child.sockets[0],
		audio:    rawio.WrapConn(child.sockets[1]),
		events:   child.sockets[2],
		encoder:  gob.NewEncoder(child.sockets[0]),
		timeouts: timeouts,
		messages: make(chan workerprotocol.Message),
		closed:   make(chan struct{}),
	}
	go func() {
		c.failure = c.receiveMessages()
		closeSockets(child.sockets)
		close(c.messages)
	}()
	return c, nil
}

// StartReport returns the worker's process id and display.
func (c *Client) StartReport() workerprotocol.StartReport {
	return c.process.report
}

// Notifications delivers the messages that arrive outside of Call. It is closed when the worker has
// crashed or hung. The goroutine that uses Call must receive from it.
func (c *Client) Notifications() <-chan workerprotocol.Message {
	return c.messages
}

// Err returns the plugin_crashed error after Notifications was closed.
func (c *Client) Err() error {
	return c.failure
}

// Call sends command and waits for its reply. It passes earlier notifications to notify, which keeps
// them in order with the reply.
func (c *Client) Call(command workerprotocol.Command, notify func(workerprotocol.Message)) (workerprotocol.Message, error) {
	err := c.control.SetWriteDeadline(time.Now().Add(c.timeouts.Operation))
	if err != nil || c.encoder.Encode(command) != nil {
		// This ends receiveMessages, which names the cause.
		c.control.Close()
	}
	for message := range c.messages {
		if !message.IsReply {
			notify(message)
		} else if message.Error != nil {
			return message, message.Error
		} else {
			return message, nil
		}
	}
	return workerprotocol.Message{}, c.failure
}

// SendEvents writes packet to the audio thread. On return, it precedes any later WriteAudio. It blocks
// only while a flood or a hung render fills the socket, and does nothing once the worker has ended.
func (c *Client) SendEvents(packet workerprotocol.EventPacket) {
	if packet.Kind != workerprotocol.PacketEvents {
		_, _ = c.events.Write(workerprotocol.EncodeEventPacket(packet))
	}
	for packet.Events = range slices.Chunk(packet.Events, workerprotocol.MaxPacketEventBytes) {
		_, _ = c.events.Write(workerprotocol.EncodeEventPacket(packet))
	}
}

// WriteAudio sends a valid render request or workerprotocol.AudioBarrier. It does nothing once the
// worker has ended.
func (c *Client) WriteAudio(message []byte) {
	_, _ = c.audio.Write(message)
}

// ReadAudio reads an audio block or an echoed barrier into buffer, which holds audiomessage.MaxBlockBytes.
func (c *Client) ReadAudio(buffer []byte) ([]byte, error) {
	byteCount, err := c.audio.Read(buffer)
	return buffer[:byteCount], err
}

// SetInteractive suspends the Operation timeout while a user operates the plugin's window, because a
// menu or dialog blocks the main thread for as long as it is open.
func (c *Client) SetInteractive(isInteractive bool) {
	c.isInteractive.Store(isInteractive)
}

// Close interrupts every other method, and waits until the worker's processes have ended.
func (c *Client) Close() {
	c.closeOnce.Do(func() { close(c.closed) })
	c.process.stop()
}

func (c *Client) receiveMessages() error {
	decoder := gob.NewDecoder(c.control)
	var lastInteractiveTime time.Time
	for {
		var message workerprotocol.Message
		err := c.control.SetReadDeadline(time.Now().Add(c.timeouts.Heartbeat))
		if err == nil {
			err = decoder.Decode(&message)
		}
		if c.isInteractive.Load() {
			lastInteractiveTime = time.Now()
		}
		operationDuration := min(message.OperationDuration, time.Since(lastInteractiveTime))
		switch {
		case errors.Is(err, os.ErrDeadlineExceeded), message.RenderDuration > c.timeouts.Render, operationDuration > c.timeouts.Operation:
			return errHung
		case err != nil:
			return &api.ErrorBody{Code: api.ErrorCodePluginCrashed, Message: "The plugin crashed", Detail: c.process.stop()}
		case message.IsHeartbeat:
			continue
		}
		select {
		case c.messages <- message:
		case <-c.closed:
		}
	}
}
