package session

import (
	"context"
	"slices"
	"time"

	"golang.org/x/time/rate"

	"plughop/server/api"
)

// Without real-time priority, an audio thread waits for milliseconds whenever every core is busy. These
// limits keep one player's flood from occupying them all.
const (
	// maxFramesPerSecond is 64 times real time at 48 kHz, which is faster than a DAW's bounce.
	maxFramesPerSecond = 64 * 48_000
	// maxBurstFrameCount passes the backlog of a Wi-Fi outage without a delay.
	maxBurstFrameCount = 2 * api.MaxFrameCount
	// minRequestFrameCount is what a smaller render request counts as.
	minRequestFrameCount = 128
	// workerStartsPerSecond applies after a burst of api.MaxSessionCount, which opens any DAW project.
	workerStartsPerSecond = 1
	// operationsPerSecond is faster than a user steps through presets. The burst resumes and saves every session.
	operationsPerSecond    = 20
	maxBurstOperationCount = 2 * api.MaxSessionCount
)

// renderThrottle delays the render requests of one audio socket that exceed maxFramesPerSecond.
type renderThrottle struct {
	limiter *rate.Limiter
}

func newRenderThrottle() renderThrottle {
	return renderThrottle{rate.NewLimiter(maxFramesPerSecond, maxBurstFrameCount)}
}

// delayRequest does not allocate.
func (t renderThrottle) delayRequest(frameCount int) {
	time.Sleep(t.limiter.ReserveN(time.Now(), max(frameCount, minRequestFrameCount)).Delay())
}

// playerLimiters belongs to one pairing key.
type playerLimiters struct {
	workerStarts, operations *rate.Limiter
}

func (m *Manager) getLimiters(keyID api.UUID) playerLimiters {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	limiters, exists := m.limitersByKeyID[keyID]
	if !exists {
		limiters = playerLimiters{
			workerStarts: rate.NewLimiter(workerStartsPerSecond, api.MaxSessionCount),
			operations:   rate.NewLimiter(operationsPerSecond, maxBurstOperationCount),
		}
		m.limitersByKeyID[keyID] = limiters
	}
	return limiters
}

// delayWorkerStart fails if ctx ends.
func (m *Manager) delayWorkerStart(ctx context.Context, keyID api.UUID) error {
	return m.delayBesideOtherPlayer(ctx, keyID, m.getLimiters(keyID).workerStarts)
}

// delayOperation delays a request that loads or copies a whole sound, however small the request is. It fails if ctx ends.
func (m *Manager) delayOperation(ctx context.Context, keyID api.UUID, messageType string) error {
	switch messageType {
	case api.MessageTypeOpen, api.MessageTypeEffects, api.MessageTypeSnapshot, api.MessageTypePreset:
		return m.delayBesideOtherPlayer(ctx, keyID, m.getLimiters(keyID).operations)
	default:
		return nil
	}
}

// delayBesideOtherPlayer holds keyID to limiter only while another player has a session.
func (m *Manager) delayBesideOtherPlayer(ctx context.Context, keyID api.UUID, limiter *rate.Limiter) error {
	hasOtherPlayer := slices.ContainsFunc(m.copySessions(), func(s *session) bool { return s.key.keyID != keyID })
	if limiter.Allow() || !hasOtherPlayer {
		return nil
	}
	return limiter.Wait(ctx)
}
