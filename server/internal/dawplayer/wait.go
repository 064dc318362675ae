package dawplayer

import (
	"context"
	"time"
)

// waitUntil calls isDone with the mutex held, after each change, until it returns true or ctx ends.
func (p *Player) waitUntil(ctx context.Context, isDone func() bool) {
	for ctx.Err() == nil {
		_, changed := p.changes.Watch()
		p.mutex.Lock()
		hasFinished := isDone()
		p.mutex.Unlock()
		if hasFinished {
			return
		}
		select {
		case <-ctx.Done():
		case <-changed:
		}
	}
}

// sleepUnlessDone returns false if ctx ends first.
func sleepUnlessDone(ctx context.Context, duration time.Duration) bool {
	select {
	case <-ctx.Done():
		return false
	case <-time.After(duration):
		return true
	}
}
