package workercontrol

import (
	"encoding/gob"
	"io"
	"sync"
	"sync/atomic"
	"time"

	"plughop/server/internal/workerprotocol"
)

// channel is the worker's end of the control socket. It sends heartbeats from its own goroutine, so the
// server learns how long a plugin has been blocking the main or audio thread.
type channel struct {
	// commands is closed when the server disconnects.
	commands chan workerprotocol.Command

	operationStopwatch workerprotocol.Stopwatch
	audioLoop          atomic.Pointer[AudioLoop]

	encoderMutex sync.Mutex
	encoder      *gob.Encoder
}

func openChannel(socket io.ReadWriter) *channel {
	c := &channel{commands: make(chan workerprotocol.Command), encoder: gob.NewEncoder(socket)}
	disconnected := make(chan struct{})
	go c.sendHeartbeats(disconnected)
	go func() {
		c.receiveCommands(gob.NewDecoder(socket))
		close(disconnected)
		close(c.commands)
	}()
	return c
}

func (c *channel) send(message workerprotocol.Message) {
	c.encoderMutex.Lock()
	defer c.encoderMutex.Unlock()
	// A failed socket also ends receiveCommands, which ends the session.
	_ = c.encoder.Encode(message)
}

func (c *channel) receiveCommands(decoder *gob.Decoder) {
	for {
		var command workerprotocol.Command
		if decoder.Decode(&command) != nil {
			return
		}
		c.commands <- command
	}
}

func (c *channel) sendHeartbeats(disconnected <-chan struct{}) {
	ticker := time.NewTicker(workerprotocol.HeartbeatInterval)
	defer ticker.Stop()
	for {
		select {
		case <-disconnected:
			return
		case <-ticker.C:
		}
		var renderDuration, offlineDuration time.Duration
		if audioLoop := c.audioLoop.Load(); audioLoop != nil {
			renderDuration, offlineDuration = (*audioLoop).MeasureRender()
		}
		c.send(workerprotocol.Message{
			IsHeartbeat:       true,
			RenderDuration:    renderDuration,
			OperationDuration: max(c.operationStopwatch.Elapsed(), offlineDuration),
		})
	}
}
