package pairing

import (
	"context"
	"crypto/rand"
	"fmt"
	"maps"
	"math"
	"math/big"
	"net/netip"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"plughop/server/api"
	"plughop/server/internal/cpace"
	"plughop/server/internal/printable"
)

const (
	codeLifetime    = 2 * time.Minute
	maxAttemptCount = 5
	codeRange       = 1_000_000

	// Anyone on the link can ask for a code. The limit per source address keeps one caller from using all.
	maxPendingCount          = 64
	maxPendingCountPerSource = 8
)

// Prompt is a code that the host shows to its owner.
type Prompt struct {
	PairingID  string
	Code       string
	PlayerID   string
	PlayerName string
	PlayerKind api.DeviceKind
	ExpiresAt  time.Time
}

// HostConfig holds the dependencies of a Host.
type HostConfig struct {
	HostID string
	// ShowCode is called once for each new code.
	ShowCode func(Prompt)
	StoreKey func(ctx context.Context, player api.DeviceIdentity, key Key) error
}

// Host is the host's side of pairing. It is safe for concurrent use.
type Host struct {
	config HostConfig

	// mutex guards the fields below and each pendingPairing.
	mutex       sync.Mutex
	pendingByID map[string]*pendingPairing
	backoff     backoff
}

type pendingPairing struct {
	inputs       exchangeInputs
	prompt       Prompt
	showOnce     sync.Once
	source       netip.Addr
	attemptCount int
	// exchange is set between an attempt's exchange and its confirmation.
	exchange *exchange
}

// NewHost returns a Host with no pending pairing.
func NewHost(config HostConfig) *Host {
	return &Host{config: config, pendingByID: map[string]*pendingPairing{}}
}

// StartPairing shows a code for player. A repeated request from the same source gets the same
// pairing while it is valid, so that the code on the screen stays correct.
func (h *Host) StartPairing(player api.DeviceIdentity, source netip.Addr) (api.PairingOffer, error) {
	pending, err := h.findOrCreatePending(player, source)
	if err != nil {
		return api.PairingOffer{}, err
	}
	pending.showOnce.Do(func() { h.config.ShowCode(pending.prompt) })
	return api.PairingOffer{
		PairingID:        pending.inputs.pairingID,
		ExpiresInSeconds: roundUpToSeconds(time.Until(pending.prompt.ExpiresAt)),
	}, nil
}

func (h *Host) findOrCreatePending(player api.DeviceIdentity, source netip.Addr) (*pendingPairing, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if delay := h.backoff.getRemainingDelay(); delay > 0 {
		return nil, newRateLimitError(delay)
	}
	h.deleteExpired()
	sourcePendingCount := 0
	for _, pending := range h.pendingByID {
		if pending.source != source {
			continue
		}
		if pending.inputs.player == player && pending.attemptCount < maxAttemptCount {
			return pending, nil
		}
		sourcePendingCount++
	}
	if sourcePendingCount == maxPendingCountPerSource || len(h.pendingByID) == maxPendingCount {
		return nil, newRateLimitError(codeLifetime)
	}

	number, err := rand.Int(rand.Reader, big.NewInt(codeRange))
	if err != nil {
		return nil, err
	}
	code, pairingID := fmt.Sprintf("%06d", number), uuid.NewString()
	pending := &pendingPairing{
		inputs: exchangeInputs{code: code, pairingID: pairingID, player: player, hostID: h.config.HostID},
		prompt: Prompt{
			PairingID:  pairingID,
			Code:       code,
			PlayerID:   player.ID,
			PlayerName: printable.SanitizeText(player.Name),
			PlayerKind: player.Kind,
			ExpiresAt:  time.Now().Add(codeLifetime),
		},
		source: source,
	}
	h.pendingByID[pending.inputs.pairingID] = pending
	return pending, nil
}

// ExchangeShares consumes one attempt and returns the host's share.
func (h *Host) ExchangeShares(pairingID string, playerShare api.PairingShare) (api.PairingShare, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.deleteExpired()
	pending := h.pendingByID[pairingID]
	if pending == nil || pending.attemptCount == maxAttemptCount {
		return api.PairingShare{}, newExpiredError()
	}
	if delay := h.backoff.getRemainingDelay(); delay > 0 {
		return api.PairingShare{}, newRateLimitError(delay)
	}
	pending.attemptCount++
	// Counting it before the confirmation keeps parallel attempts from passing the back-off together.
	h.backoff.addFailure()

	attempt, err := startExchange(cpace.Responder, pending.inputs, rand.Reader)
	if err != nil {
		return api.PairingShare{}, err
	}
	if err := attempt.receiveShare(playerShare.Share); err != nil {
		return api.PairingShare{}, err
	}
	pending.exchange = attempt
	return api.PairingShare{Share: attempt.getShare()}, nil
}

// ConfirmPairing checks the player's tag, stores the key and returns the host's tag.
func (h *Host) ConfirmPairing(ctx context.Context, pairingID string, confirmation api.PairingConfirmation) (api.PairingResult, error) {
	confirmed, err := h.takeConfirmed(pairingID, confirmation.Tag)
	if err != nil {
		return api.PairingResult{}, err
	}
	player := confirmed.inputs.player
	player.Name = confirmed.prompt.PlayerName
	key := Key{ID: uuid.NewString(), Secret: confirmed.exchange.deriveSecret()}
	if err := h.config.StoreKey(ctx, player, key); err != nil {
		return api.PairingResult{}, err
	}
	return api.PairingResult{KeyID: key.ID, Tag: confirmed.exchange.deriveHostTag(key.ID)}, nil
}

// takeConfirmed removes and returns the pairing if playerTag is right. Each exchange allows one tag.
func (h *Host) takeConfirmed(pairingID, playerTag string) (*pendingPairing, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.deleteExpired()
	pending := h.pendingByID[pairingID]
	if pending == nil {
		return nil, newExpiredError()
	}
	if pending.exchange == nil {
		return nil, api.Errorf(api.ErrorCodeInvalidMessage, "pairing %s has no exchange to confirm", pairingID)
	}
	if areTagsEqual(playerTag, pending.exchange.derivePlayerTag()) {
		delete(h.pendingByID, pairingID)
		h.backoff.removeFailure()
		return pending, nil
	}

	pending.exchange = nil
	if pending.attemptCount == maxAttemptCount {
		delete(h.pendingByID, pairingID)
	}
	wrongCode := api.Errorf(api.ErrorCodeWrongCode, "That code is wrong")
	wrongCode.RemainingAttemptCount = new(maxAttemptCount - pending.attemptCount)
	return nil, wrongCode
}

// ListPrompts returns the valid codes, oldest first.
func (h *Host) ListPrompts() []Prompt {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.deleteExpired()
	var prompts []Prompt
	for _, pending := range h.pendingByID {
		prompts = append(prompts, pending.prompt)
	}
	slices.SortFunc(prompts, func(a, b Prompt) int { return a.ExpiresAt.Compare(b.ExpiresAt) })
	return prompts
}

// DismissPairing invalidates the code of pairingID, if it is still valid.
func (h *Host) DismissPairing(pairingID string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.pendingByID, pairingID)
}

func (h *Host) deleteExpired() {
	maps.DeleteFunc(h.pendingByID, func(_ string, pending *pendingPairing) bool {
		return time.Until(pending.prompt.ExpiresAt) <= 0
	})
}

func newExpiredError() error {
	return api.Errorf(api.ErrorCodePairingExpired, "That code has expired")
}

func newRateLimitError(delay time.Duration) error {
	seconds := roundUpToSeconds(delay)
	limited := api.Errorf(api.ErrorCodeRateLimited, "Too many pairing attempts. Try again in %d s.", seconds)
	limited.RetryAfterSeconds = &seconds
	return limited
}

func roundUpToSeconds(duration time.Duration) int {
	return int(math.Ceil(duration.Seconds()))
}
