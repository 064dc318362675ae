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

// throttle delays the messages of a peer that floods, so that they leave the CPU to other peers' audio.
type throttle struct {
	limiter *rate.Limiter
}

func newThrottle(valuesPerSecond rate.Limit) throttle {
	return throttle{rate.NewLimiter(valuesPerSecond, maxPlayerValueCount)}
}

// delayMessage returns when data may be decoded, or when ctx ends.
func (t throttle) delayMessage(ctx context.Context, data []byte) {
	// The only other failure is a count above the burst, and the Decoder rejects that message.
	_ = t.limiter.WaitN(ctx, max(countValues(data), minMessageValueCount))
}
