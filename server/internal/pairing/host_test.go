package pairing

import (
	"context"
	"crypto/rand"
	"net/netip"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/apitest"
	"plughop/server/internal/cpace"
)

var source = netip.MustParseAddr("127.0.0.1")

type hostFixture struct {
	*Host
	t            *testing.T
	shownPrompts []Prompt
	storedKeys   []Key
}

func newHostFixture(t *testing.T) *hostFixture {
	fixture := &hostFixture{t: t}
	fixture.Host = NewHost(HostConfig{
		HostID:   uuid.NewString(),
		ShowCode: func(prompt Prompt) { fixture.shownPrompts = append(fixture.shownPrompts, prompt) },
		StoreKey: func(_ context.Context, _ api.DeviceIdentity, key Key) error {
			fixture.storedKeys = append(fixture.storedKeys, key)
			return nil
		},
	})
	return fixture
}

// requestCode returns the inputs of a player who typed the code correctly.
func (f *hostFixture) requestCode(player api.DeviceIdentity) exchangeInputs {
	offer, err := f.StartPairing(player, source)
	require.NoError(f.t, err)
	return exchangeInputs{code: f.shownPrompts[len(f.shownPrompts)-1].Code, pairingID: offer.PairingID, player: player, hostID: f.config.HostID}
}

func (f *hostFixture) exchangeShares(inputs exchangeInputs) (*exchange, error) {
	attempt, err := startExchange(cpace.Initiator, inputs, rand.Reader)
	require.NoError(f.t, err)
	hostShare, err := f.ExchangeShares(inputs.pairingID, api.PairingShare{Share: attempt.getShare()})
	if err != nil {
		return nil, err
	}
	return attempt, attempt.receiveShare(hostShare.Share)
}

func (f *hostFixture) confirmTag(inputs exchangeInputs, tag string) error {
	_, err := f.ConfirmPairing(f.t.Context(), inputs.pairingID, api.PairingConfirmation{Tag: tag})
	return err
}

func (f *hostFixture) submitCode(inputs exchangeInputs) error {
	attempt, err := f.exchangeShares(inputs)
	if err != nil {
		return err
	}
	return f.confirmTag(inputs, attempt.derivePlayerTag())
}

func (f *hostFixture) submitWrongCode(inputs exchangeInputs) error {
	inputs.code = "wrong"
	return f.submitCode(inputs)
}

// exhaustNewCode uses up the attempts of a new player's code.
func (f *hostFixture) exhaustNewCode() exchangeInputs {
	inputs := f.requestCode(apitest.NewPhone())
	for range maxAttemptCount {
		apitest.RequireErrorCode(f.t, api.ErrorCodeWrongCode, f.submitWrongCode(inputs))
	}
	return inputs
}

func TestCorrectCodeGivesBothSidesTheSameKey(t *testing.T) {
	host := newHostFixture(t)
	inputs := host.requestCode(apitest.NewPhone())
	attempt, err := host.exchangeShares(inputs)
	require.NoError(t, err)

	require.NoError(t, host.confirmTag(inputs, attempt.derivePlayerTag()))

	assert.Equal(t, attempt.deriveSecret(), host.storedKeys[0].Secret)
}

func TestWrongCodeReportsRemainingAttemptsAndStoresNothing(t *testing.T) {
	host := newHostFixture(t)

	err := host.submitWrongCode(host.requestCode(apitest.NewPhone()))

	assert.Equal(t, new(4), apitest.RequireErrorCode(t, api.ErrorCodeWrongCode, err).RemainingAttemptCount)
	assert.Empty(t, host.storedKeys)
}

func TestCodeExpiresAfterFiveAttempts(t *testing.T) {
	host := newHostFixture(t)

	apitest.RequireErrorCode(t, api.ErrorCodePairingExpired, host.submitCode(host.exhaustNewCode()))
}

func TestCodeExpiresAfterTwoMinutes(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		host := newHostFixture(t)
		inputs := host.requestCode(apitest.NewPhone())

		time.Sleep(2 * time.Minute)

		apitest.RequireErrorCode(t, api.ErrorCodePairingExpired, host.submitCode(inputs))
	})
}

func TestCodePairsOnlyOnce(t *testing.T) {
	host := newHostFixture(t)
	inputs := host.requestCode(apitest.NewPhone())
	require.NoError(t, host.submitCode(inputs))

	apitest.RequireErrorCode(t, api.ErrorCodePairingExpired, host.submitCode(inputs))
}

func TestOneExchangeAllowsOneTag(t *testing.T) {
	host := newHostFixture(t)
	inputs := host.requestCode(apitest.NewPhone())
	attempt, err := host.exchangeShares(inputs)
	require.NoError(t, err)
	require.Error(t, host.confirmTag(inputs, strings.Repeat("0", 64)))

	apitest.RequireErrorCode(t, api.ErrorCodeInvalidMessage, host.confirmTag(inputs, attempt.derivePlayerTag()))
}

func TestFailuresOfOtherPlayersDelayEveryone(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		host := newHostFixture(t)
		inputs := host.requestCode(apitest.NewPhone())
		host.exhaustNewCode()
		host.exhaustNewCode()

		refusal := apitest.RequireErrorCode(t, api.ErrorCodeRateLimited, host.submitCode(inputs))

		time.Sleep(time.Duration(*refusal.RetryAfterSeconds) * time.Second)
		assert.NoError(t, host.submitCode(inputs))
	})
}

func TestBackoffAllowsFewGuessesPerDayAtAnyRate(t *testing.T) {
	for _, guessInterval := range []time.Duration{0, time.Minute, failureDecayInterval} {
		synctest.Test(t, func(t *testing.T) {
			var delays backoff
			guessCount := 0

			for start := time.Now(); time.Since(start) < 24*time.Hour; guessCount++ {
				delays.addFailure()
				time.Sleep(max(guessInterval, delays.getRemainingDelay()))
			}

			assert.Less(t, guessCount, 400)
		})
	}
}

func TestRepeatedRequestKeepsTheShownCode(t *testing.T) {
	host, player := newHostFixture(t), apitest.NewPhone()

	assert.Equal(t, host.requestCode(player), host.requestCode(player))
	assert.Len(t, host.shownPrompts, 1)
}

func TestOneSourceCannotTakeEveryPendingCode(t *testing.T) {
	host := newHostFixture(t)
	for range maxPendingCountPerSource {
		host.requestCode(apitest.NewPhone())
	}

	_, sameSourceError := host.StartPairing(apitest.NewPhone(), source)
	_, otherSourceError := host.StartPairing(apitest.NewPhone(), source.Next())

	apitest.RequireErrorCode(t, api.ErrorCodeRateLimited, sameSourceError)
	assert.NoError(t, otherSourceError)
}

func TestShownNameHasNoTerminalEscapes(t *testing.T) {
	host, player := newHostFixture(t), apitest.NewPhone()
	player.Name = "a\x1b[2J\nb"

	host.requestCode(player)

	assert.Equal(t, "a [2J b", host.shownPrompts[0].PlayerName)
}
