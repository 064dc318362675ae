package remote

import (
	"context"
	"errors"
	"fmt"
	"time"

	"plughop/server/api"
	"plughop/server/internal/pairing"
)

// Pairing is a code that a host is showing.
type Pairing struct {
	ExpiresAt time.Time

	peer   *Peer
	player *pairing.Player
}

// StartPairing makes the host show a code.
func (p *Peer) StartPairing(ctx context.Context) (*Pairing, error) {
	if p.id == p.directory.ownID {
		return nil, api.Errorf(api.ErrorCodeForbidden, "this computer needs no pairing with itself")
	}
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	address := p.GetDevice().Address
	if p.connection.Get() == nil {
		reachable, err := p.raceRoutes(ctx, func(*route) error { return checkProtocolVersion(p.GetDevice()) })
		if err != nil {
			return nil, err
		}
		address = reachable.Address
	}

	ownIdentity := p.directory.describeOwnDevice(address).Identity()
	player, err := pairing.RequestCode(ctx, newHostClient(address), ownIdentity, p.id)
	if err != nil {
		return nil, replaceNetworkError(err)
	}
	return &Pairing{ExpiresAt: player.ExpiresAt, peer: p, player: player}, nil
}

// SubmitCode stores the key, after which the Peer connects by itself. The code wrong_code may be retried.
func (p *Pairing) SubmitCode(ctx context.Context, code string) error {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	key, err := p.player.SubmitCode(ctx, code)
	if err != nil {
		return replaceNetworkError(err)
	}
	if !api.IsUUID(key.ID) {
		return api.Errorf(api.ErrorCodeInvalidMessage, "keyId %.80q is not a lower-case UUID", key.ID)
	}
	return p.peer.addKey(key)
}

func (p *Peer) addKey(key pairing.Key) error {
	if err := p.saveRecord(); err != nil {
		return err
	}
	if err := p.directory.config.Store.addKey(p.ctx, p.id, key); err != nil {
		return err
	}
	defer p.directory.reportChange()
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, known := range p.routes {
		known.hasRefusedKeys = false
	}
	p.requestCheck()
	return nil
}

// replaceNetworkError keeps a host's refusal, and turns any other failure into ErrUnreachable.
func replaceNetworkError(err error) error {
	if _, isRefusal := errors.AsType[*api.ErrorBody](err); isRefusal {
		return err
	}
	return fmt.Errorf("%w (%w)", ErrUnreachable, err)
}
