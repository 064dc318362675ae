//go:build linux && cgo

package lv2

/*
#include "calls.h"
extern LV2_Worker_Status lv2QueueWorkResponse(void *, uint32_t, void *);
*/
import "C"

import (
	"sync"
	"sync/atomic"
	"unsafe"

	"plughop/server/internal/plugin/native"
)

// workQueueBytes fits thousands of typical requests, which hold a pointer or a file path.
const workQueueBytes = 256 << 10

// worker implements the worker extension, which runs a plugin's slow jobs off the audio thread.
type worker struct {
	handle       unsafe.Pointer
	pluginHandle C.LV2_Handle
	// callbacks is nil if the plugin has no worker interface.
	callbacks *C.LV2_Worker_Interface
	// requestMutex serializes the producers of requests. It is contended only by plugins that schedule
	// work outside the audio thread.
	requestMutex sync.Mutex
	// workMutex serializes runPendingWork, the consumer of requests and the producer of responses.
	workMutex sync.Mutex
	requests  *ringBuffer
	responses *ringBuffer
	wakeUp    chan struct{}
	// hasScheduledWork is set by each request.
	hasScheduledWork atomic.Bool
}

func newWorker(arena *native.Arena) *worker {
	w := &worker{requests: newRingBuffer(workQueueBytes), responses: newRingBuffer(workQueueBytes), wakeUp: make(chan struct{}, 1)}
	w.handle = arena.NewHandle(w)
	return w
}

// start serves requests until the returned function is called.
func (w *worker) start(pluginHandle C.LV2_Handle, callbacks *C.LV2_Worker_Interface) (stop func()) {
	w.pluginHandle, w.callbacks = pluginHandle, callbacks
	done := make(chan struct{})
	var goroutine sync.WaitGroup
	goroutine.Go(func() {
		for {
			select {
			case <-w.wakeUp:
				w.runPendingWork()
			case <-done:
				return
			}
		}
	})
	return func() {
		close(done)
		goroutine.Wait()
	}
}

// runPendingWork blocks until all scheduled work is done.
func (w *worker) runPendingWork() {
	if w.callbacks == nil {
		return
	}
	w.workMutex.Lock()
	defer w.workMutex.Unlock()
	for _, request := range w.requests.drain {
		C.call_work(w.callbacks, w.pluginHandle, C.LV2_Worker_Respond_Function(C.lv2QueueWorkResponse), w.handle,
			C.uint32_t(len(request)), unsafe.Pointer(unsafe.SliceData(request)))
	}
}

// deliverResponses must follow each run, on the same thread.
func (w *worker) deliverResponses() {
	if w.callbacks == nil {
		return
	}
	for _, response := range w.responses.drain {
		C.call_work_response(w.callbacks, w.pluginHandle, C.uint32_t(len(response)), unsafe.Pointer(unsafe.SliceData(response)))
	}
	if w.callbacks.end_run != nil {
		C.call_end_run(w.callbacks, w.pluginHandle)
	}
}

//export lv2ScheduleWork
func lv2ScheduleWork(handle unsafe.Pointer, size C.uint32_t, data unsafe.Pointer) C.LV2_Worker_Status {
	w := native.ResolveHandle[*worker](handle)
	w.requestMutex.Lock()
	defer w.requestMutex.Unlock()
	if !w.requests.push(0, unsafe.Slice((*byte)(data), size)) {
		return C.LV2_WORKER_ERR_NO_SPACE
	}
	w.hasScheduledWork.Store(true)
	select {
	case w.wakeUp <- struct{}{}:
	default:
	}
	return C.LV2_WORKER_SUCCESS
}

//export lv2QueueWorkResponse
func lv2QueueWorkResponse(handle unsafe.Pointer, size C.uint32_t, data unsafe.Pointer) C.LV2_Worker_Status {
	if !native.ResolveHandle[*worker](handle).responses.push(0, unsafe.Slice((*byte)(data), size)) {
		return C.LV2_WORKER_ERR_NO_SPACE
	}
	return C.LV2_WORKER_SUCCESS
}
