package engine

import (
	"plughop/server/api"
	"plughop/server/internal/audiomessage"
)

// EventQueueCapacity holds a full render request's events and as many from the control socket.
const EventQueueCapacity = 2 * api.MaxEventCount

// unsequenced is the Sequence of an event in a render request, which has no order among control messages.
const unsequenced = 0

// Event is a MIDI message or a parameter change on the session's timeline.
type Event struct {
	audiomessage.Event
	// Frame is where the event applies. An event in the past applies at once.
	Frame int64
	// Sequence is the number, from 1, of the control message that carried the event.
	Sequence uint64
}

// eventQueue is a first-in, first-out ring buffer.
type eventQueue struct {
	events           [EventQueueCapacity]Event
	headIndex, count int
}

func (q *eventQueue) push(event Event) {
	q.events[(q.headIndex+q.count)%len(q.events)] = event
	q.count++
}

func (q *eventQueue) peek() *Event {
	return &q.events[q.headIndex]
}

func (q *eventQueue) pop() Event {
	event := *q.peek()
	q.headIndex = (q.headIndex + 1) % len(q.events)
	q.count--
	return event
}

// PushEvent queues event. If the queue is full, its oldest event applies early.
func (e *Engine) PushEvent(event Event) {
	if e.queue.count == EventQueueCapacity {
		e.applyEvent(e.queue.pop())
	}
	e.queue.push(event)
}

// FlushEvents applies every queued event at once.
func (e *Engine) FlushEvents() {
	for e.queue.count > 0 {
		e.applyEvent(e.queue.pop())
	}
}

// ReleaseNotes ends every held note and pedal, and cancels the notes that have not started.
func (e *Engine) ReleaseNotes() {
	e.FlushEvents()
	e.midi.releaseNotes()
}

// applyDueEvents applies the events up to the current frame, and returns how many of the next
// maxFrameCount frames precede the next event.
func (e *Engine) applyDueEvents(maxFrameCount int) int {
	for e.queue.count > 0 {
		event := e.queue.peek()
		if event.Frame > e.nextFrame {
			return int(min(event.Frame-e.nextFrame, int64(maxFrameCount)))
		}
		if event.Kind == audiomessage.EventMIDI && e.midi.isFull() {
			break
		}
		e.applyEvent(e.queue.pop())
	}
	return maxFrameCount
}

func (e *Engine) applyEvent(event Event) {
	if event.Kind == audiomessage.EventParameter {
		if instance := e.findInstance(event.InstanceID); instance != nil {
			instance.syncTable().setValue(event.Index, event.Value, event.Sequence)
		}
		return
	}
	if e.midi.isFull() {
		e.midi.discardPending()
		e.hasDiscardedMIDI.Store(true)
	}
	e.midi.push(event.MIDIMessage())
}
