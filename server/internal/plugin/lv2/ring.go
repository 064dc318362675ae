//go:build linux && cgo

package lv2

import "sync/atomic"

// ringHeaderBytes holds a message's size and tag.
const ringHeaderBytes = 8

// ringBuffer is a lock-free queue of tagged messages for one producer and one consumer. It accepts a
// whole message or nothing, and does not allocate.
type ringBuffer struct {
	storage []byte
	// message is the consumer's contiguous copy of the current message.
	message       []byte
	readPosition  atomic.Uint64
	writePosition atomic.Uint64
}

func newRingBuffer(capacity int) *ringBuffer {
	return &ringBuffer{storage: make([]byte, capacity), message: make([]byte, capacity)}
}

// push returns false if message does not fit.
func (r *ringBuffer) push(tag int, message []byte) bool {
	position := r.writePosition.Load()
	end := position + ringHeaderBytes + uint64(len(message))
	if end-r.readPosition.Load() > uint64(len(r.storage)) {
		return false
	}
	var header [ringHeaderBytes]byte
	putUint32Pair(header[:], uint32(len(message)), uint32(tag))
	r.writeAt(position, header[:])
	r.writeAt(position+ringHeaderBytes, message)
	r.writePosition.Store(end)
	return true
}

// drain yields the messages that were queued when it started, so its work is bounded. Each is valid
// until the next. After an early exit, the message last yielded stays queued.
func (r *ringBuffer) drain(yield func(tag int, message []byte) bool) {
	end := r.writePosition.Load()
	for position := r.readPosition.Load(); position < end; {
		var header [ringHeaderBytes]byte
		r.readAt(position, header[:])
		message := r.message[:byteOrder.Uint32(header[:])]
		r.readAt(position+ringHeaderBytes, message)
		if !yield(int(byteOrder.Uint32(header[4:])), message) {
			return
		}
		position += ringHeaderBytes + uint64(len(message))
		r.readPosition.Store(position)
	}
}

func (r *ringBuffer) writeAt(position uint64, source []byte) {
	copiedCount := copy(r.storage[position%uint64(len(r.storage)):], source)
	copy(r.storage, source[copiedCount:])
}

func (r *ringBuffer) readAt(position uint64, destination []byte) {
	copiedCount := copy(destination, r.storage[position%uint64(len(r.storage)):])
	copy(destination[copiedCount:], r.storage)
}
