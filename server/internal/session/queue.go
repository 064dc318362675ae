package session

import (
	"maps"
	"slices"
	"sync"

	"plughop/server/api"
	"plughop/server/internal/control"
	"plughop/server/internal/worker"
)

const (
	// maxTaskCount is far above what a player sends while one slow operation runs.
	maxTaskCount = 256
	// maxQueuedBytes holds two control messages of the largest size.
	maxQueuedBytes = 3 * api.MaxStateBytes
)

// task is a request that waits for the session's goroutine.
type task struct {
	connection Connection
	request    control.Envelope
	sequence   uint64

	// values is set for a param request whose events were already sent to the audio thread of recipient.
	values    map[api.ParameterAddress]api.Value
	recipient *worker.Client
	// isUnlimited exempts the task from the queue's limits.
	isUnlimited bool
}

func (t task) sendReply(body any) {
	t.connection.Send(t.request.NewReply(body))
}

func (t task) sendError(err error) {
	t.connection.Send(t.request.NewErrorReply(err))
}

// taskQueue is a bounded queue that merges consecutive parameter changes.
type taskQueue struct {
	// ready holds a value while tasks is not empty.
	ready chan struct{}

	mutex       sync.Mutex
	tasks       []task
	queuedBytes int
	closeCause  error
}

func newTaskQueue() *taskQueue {
	return &taskQueue{ready: make(chan struct{}, 1)}
}

func (q *taskQueue) push(next task) error {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	isFull := len(q.tasks) >= maxTaskCount || q.queuedBytes+len(next.request.Body) > maxQueuedBytes
	switch {
	case q.closeCause != nil:
		return q.closeCause
	case isFull && !next.isUnlimited:
		return api.Errorf(api.ErrorCodeLimitExceeded, "waiting requests exceed the limit of %d messages or %d MiB per session", maxTaskCount, maxQueuedBytes>>20)
	case q.mergeIntoLast(next):
		return nil
	}
	q.tasks = append(q.tasks, next)
	q.queuedBytes += len(next.request.Body)
	if len(q.tasks) == 1 {
		q.ready <- struct{}{}
	}
	return nil
}

func (q *taskQueue) mergeIntoLast(next task) bool {
	if len(q.tasks) == 0 || next.recipient == nil || q.tasks[len(q.tasks)-1].recipient != next.recipient {
		return false
	}
	last := &q.tasks[len(q.tasks)-1]
	maps.Copy(last.values, next.values)
	last.sequence = next.sequence
	return true
}

// pop requires a preceding receive from ready.
func (q *taskQueue) pop() task {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	first := q.tasks[0]
	q.tasks = slices.Delete(q.tasks, 0, 1)
	q.queuedBytes -= len(first.request.Body)
	if len(q.tasks) > 0 {
		q.ready <- struct{}{}
	}
	return first
}

// close makes push fail with cause, and returns the waiting tasks.
func (q *taskQueue) close(cause error) []task {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.closeCause = cause
	return q.tasks
}
