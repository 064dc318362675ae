package control

import (
	"context"

	"golang.org/x/time/rate"
)

const (
	// playerValuesPerSecond is twice what a morph sends. Decoding it takes about a tenth of a core.
	playerValuesPerSecond = 100_000
	// minMessageValueCount is what a smaller message counts as.
	minMessageValueCount = 50
)

// Throttle delays the messages of a player that floods, so that they leave the CPU to other players' audio.
// All of that player's sockets share one. The zero value delays nothing.
type Throttle struct {
	// With one limiter, large messages would delay notes.
	inline, backlog *rate.Limiter
}

// NewThrottle returns the Throttle of one player.
func NewThrottle() Throttle {
	return Throttle{
		inline:  rate.NewLimiter(playerValuesPerSecond, maxPlayerValueCount),
		backlog: rate.NewLimiter(playerValuesPerSecond, maxPlayerValueCount),
	}
}

// delayMessage returns when data may be decoded, or when ctx ends.
func delayMessage(ctx context.Context, limiter *rate.Limiter, data []byte) {
	if limiter != nil {
		// It fails only if ctx ends.
		_ = limiter.WaitN(ctx, min(max(countValues(data), minMessageValueCount), limiter.Burst()))
	}
}
