package pairing

import "time"

const (
	// freeFailureCount lets a user exhaust one code and start on a second without waiting.
	freeFailureCount = 2 * maxAttemptCount
	// maxDelayExponent caps the delay at 256 s, at which guessing a code takes eight years on average.
	maxDelayExponent = 8
	// failureDecayInterval exceeds the longest delay, so that pausing between guesses gains nothing.
	failureDecayInterval = 5 * time.Minute
)

// backoff delays the attempts of all callers together, because a caller chooses its own id and address.
type backoff struct {
	failureCount  int
	lastFailureAt time.Time
	blockedUntil  time.Time
}

func (b *backoff) getRemainingDelay() time.Duration {
	return time.Until(b.blockedUntil)
}

func (b *backoff) addFailure() {
	now := time.Now()
	decayedCount := int(now.Sub(b.lastFailureAt) / failureDecayInterval)
	b.failureCount = min(max(b.failureCount-decayedCount, 0)+1, freeFailureCount+maxDelayExponent)
	b.lastFailureAt = now
	if exponent := b.failureCount - freeFailureCount; exponent >= 0 {
		b.blockedUntil = now.Add(time.Second << exponent)
	}
}

// removeFailure takes back an attempt that turned out to have the right code.
func (b *backoff) removeFailure() {
	b.failureCount--
	b.blockedUntil = time.Time{}
}
