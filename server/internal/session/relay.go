package session

import (
	"sync"

	"plughop/server/internal/audiomessage"
	"plughop/server/internal/worker"
	"plughop/server/internal/workerprotocol"
)

// audioRelay copies messages between a player's audio socket and the worker. Each direction is one
// goroutine that reads and then writes, with no queue and no allocation, so a player that is slow or
// floods is held back by its own sockets.
type audioRelay struct {
	// forwardMutex is held by forwardRequests, so that a new socket's barrier follows the old socket's last request.
	forwardMutex sync.Mutex

	// mutex guards the fields below it. It is not held during I/O.
	mutex  sync.Mutex
	client *worker.Client
	socket AudioSocket
	// While barrierCount is positive, the worker's blocks belong to an earlier socket.
	barrierCount int
}

// setWorker starts forwarding the blocks of client, until client is closed.
func (r *audioRelay) setWorker(client *worker.Client) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.client, r.barrierCount = client, 0
	go r.forwardBlocks(client)
}

// replaceSocket closes the current socket. If socket is not nil, forwardRequests must follow.
func (r *audioRelay) replaceSocket(socket AudioSocket) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.socket != nil {
		r.socket.Close()
	}
	r.socket = socket
	if socket != nil {
		r.barrierCount++
	}
}

func (r *audioRelay) forwardRequests(socket AudioSocket) error {
	r.forwardMutex.Lock()
	defer r.forwardMutex.Unlock()
	defer r.removeSocket(socket)

	r.getClient().WriteAudio([]byte(workerprotocol.AudioBarrier))
	throttle := newRenderThrottle()
	for {
		message, err := socket.ReadMessage()
		if err != nil {
			return err
		}
		request, err := audiomessage.DecodeRequest(message)
		if err != nil {
			return err
		}
		throttle.delayRequest(request.FrameCount)
		r.getClient().WriteAudio(message)
	}
}

func (r *audioRelay) forwardBlocks(client *worker.Client) {
	buffer := make([]byte, audiomessage.MaxBlockBytes)
	for {
		message, err := client.ReadAudio(buffer)
		if err != nil {
			return
		}
		if socket := r.findRecipient(message); socket != nil && socket.WriteMessage(message) != nil {
			socket.Close()
		}
	}
}

// findRecipient returns nil for a message that no socket should receive.
func (r *audioRelay) findRecipient(message []byte) AudioSocket {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if string(message) == workerprotocol.AudioBarrier {
		r.barrierCount = max(r.barrierCount-1, 0)
		return nil
	}
	if r.barrierCount > 0 {
		return nil
	}
	return r.socket
}

func (r *audioRelay) getClient() *worker.Client {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.client
}

func (r *audioRelay) removeSocket(socket AudioSocket) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.socket == socket {
		r.socket = nil
	}
}
