package control

import "sync"

// messageQueue is a FIFO with one consumer, bounded by bytes. Its producers never block.
type messageQueue struct {
	maxBytes int

	// mutex guards the fields below. changed signals a push or close.
	mutex    sync.Mutex
	changed  sync.Cond
	messages [][]byte
	// byteCount includes the message that the consumer is handling.
	byteCount int
	isClosed  bool
}

// entryOverheadBytes is the memory that a message takes besides its content, so that empty ones count.
const entryOverheadBytes = 64

func newMessageQueue(maxBytes int) *messageQueue {
	queue := &messageQueue{maxBytes: maxBytes}
	queue.changed.L = &queue.mutex
	return queue
}

// push takes ownership of message. It returns false if the queue is full. A closed queue discards.
func (q *messageQueue) push(message []byte) bool {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if q.isClosed {
		return true
	}
	if q.byteCount+len(message) > q.maxBytes {
		return false
	}
	q.messages = append(q.messages, message)
	q.byteCount += len(message) + entryOverheadBytes
	q.changed.Signal()
	return true
}

// isIdle reports whether the consumer has finished handling every pushed message.
func (q *messageQueue) isIdle() bool {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	return q.byteCount == 0
}

// consume calls handle for each message, until the queue is closed and empty.
func (q *messageQueue) consume(handle func(message []byte)) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	for len(q.messages) > 0 || !q.isClosed {
		if len(q.messages) == 0 {
			q.changed.Wait()
			continue
		}
		message := q.messages[0]
		q.messages[0], q.messages = nil, q.messages[1:]
		q.mutex.Unlock()
		handle(message)
		q.mutex.Lock()
		q.byteCount -= len(message) + entryOverheadBytes
	}
}

func (q *messageQueue) close() {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.isClosed = true
	q.changed.Signal()
}
