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

// delayWorkerStart holds keyID to workerStartsPerSecond while another player has a session. It fails if ctx ends.
func (m *Manager) delayWorkerStart(ctx context.Context, keyID api.UUID) error {
	m.mutex.Lock()
	if m.startLimiters[keyID] == nil {
		m.startLimiters[keyID] = rate.NewLimiter(workerStartsPerSecond, api.MaxSessionCount)
	}
	limiter := m.startLimiters[keyID]
	m.mutex.Unlock()

	hasOtherPlayer := slices.ContainsFunc(m.copySessions(), func(s *session) bool { return s.key.keyID != keyID })
	if limiter.Allow() || !hasOtherPlayer {
		return nil
	}
	return limiter.Wait(ctx)
}
