package pairing

import (
	"context"
	"crypto/rand"
	"time"

	"plughop/server/api"
	"plughop/server/internal/cpace"
	"plughop/server/internal/httpjson"
)

// Player is the player's side of one pairing.
type Player struct {
	ExpiresAt time.Time

	client *api.Client
	inputs exchangeInputs
}

// RequestCode makes the host behind client show a code.
func RequestCode(ctx context.Context, client *api.Client, player api.DeviceIdentity, hostID string) (*Player, error) {
	offer, err := httpjson.ReadResponse[api.PairingOffer](client.StartPairing(ctx, player))
	if err != nil {
		return nil, err
	}
	return &Player{
		ExpiresAt: time.Now().Add(time.Duration(offer.ExpiresInSeconds) * time.Second),
		client:    client,
		inputs:    exchangeInputs{pairingID: offer.PairingID, player: player, hostID: hostID},
	}, nil
}

// SubmitCode makes one attempt. It returns a key only if the host proved that it knows code too.
func (p *Player) SubmitCode(ctx context.Context, code string) (Key, error) {
	inputs := p.inputs
	inputs.code = code
	attempt, err := startExchange(cpace.Initiator, inputs, rand.Reader)
	if err != nil {
		return Key{}, err
	}

	share := api.PairingShare{Share: attempt.getShare()}
	hostShare, err := httpjson.ReadResponse[api.PairingShare](p.client.ExchangePairingShares(ctx, inputs.pairingID, share))
	if err != nil {
		return Key{}, err
	}
	if err := attempt.receiveShare(hostShare.Share); err != nil {
		return Key{}, err
	}

	confirmation := api.PairingConfirmation{Tag: attempt.derivePlayerTag()}
	result, err := httpjson.ReadResponse[api.PairingResult](p.client.ConfirmPairing(ctx, inputs.pairingID, confirmation))
	if err != nil {
		return Key{}, err
	}
	if !areTagsEqual(result.Tag, attempt.deriveHostTag(result.KeyID)) {
		return Key{}, api.Errorf(api.ErrorCodeWrongCode, "The other device does not know that code")
	}
	return Key{ID: result.KeyID, Secret: attempt.deriveSecret()}, nil
}
