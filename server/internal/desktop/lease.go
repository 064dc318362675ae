package desktop

import (
	"context"
	"sync"

	"golang.org/x/sync/semaphore"

	"plughop/server/api"
)

// windowLease makes one window at a time the active one. Each window keeps records in memory and repairs
// unfinished recordings when it starts, so two active ones would overwrite each other's data.
type windowLease struct {
	slot *semaphore.Weighted

	// mutex guards the fields below. It is held for reading during each change of stored data.
	mutex sync.RWMutex
	// writerID stays valid after its window has released the lease, because a closing page's last writes
	// can arrive after its socket has closed.
	writerID api.UUID
	// notifyNewest tells the newest window, active or waiting, that it has a successor.
	notifyNewest func()
}

func newWindowLease() *windowLease {
	return &windowLease{slot: semaphore.NewWeighted(1), notifyNewest: func() {}}
}

// acquire waits until each earlier window has released the lease. replaced closes when a later window
// asks for it. On success the caller must call release.
func (l *windowLease) acquire(ctx context.Context, windowID api.UUID) (replaced <-chan struct{}, err error) {
	replacement := make(chan struct{})
	l.mutex.Lock()
	l.notifyNewest()
	l.notifyNewest = func() { close(replacement) }
	l.mutex.Unlock()

	if err := l.slot.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.writerID = windowID
	return replacement, nil
}

func (l *windowLease) release() {
	l.slot.Release(1)
}

// changeData calls change unless another window has become active.
func (l *windowLease) changeData(windowID api.UUID, change func() error) error {
	l.mutex.RLock()
	defer l.mutex.RUnlock()
	if windowID != l.writerID {
		return api.Errorf(api.ErrorCodeForbidden, "window %s is not the active window", windowID)
	}
	return change()
}
