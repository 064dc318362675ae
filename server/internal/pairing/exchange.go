// Package pairing turns a six-digit code into a key that a player and a host share.
// docs/protocol.md defines the exchange.
package pairing

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"io"

	"plughop/server/api"
	"plughop/server/internal/cpace"
)

// Key is the result of a pairing. Secret is the pre-shared key of the encrypted sockets.
type Key struct {
	ID     string
	Secret []byte
}

// exchangeInputs are the values that an exchange binds its key to.
type exchangeInputs struct {
	code      string
	pairingID string
	player    api.DeviceIdentity
	hostID    string
}

// exchange is one side of one pairing attempt. Shares and tags are hexadecimal, as on the wire.
type exchange struct {
	party      *cpace.Party
	sessionKey []byte
}

func startExchange(role cpace.Role, inputs exchangeInputs, random io.Reader) (*exchange, error) {
	party, err := cpace.NewParty(role, cpace.Inputs{
		Password:      []byte(inputs.code),
		ChannelID:     fmt.Appendf(nil, "plughop/%d/%s/%s", api.ProtocolVersion, inputs.player.ID, inputs.hostID),
		SessionID:     []byte(inputs.pairingID),
		InitiatorData: []byte(inputs.player.Name),
	}, random)
	if err != nil {
		return nil, err
	}
	return &exchange{party: party}, nil
}

func (e *exchange) getShare() string {
	return hex.EncodeToString(e.party.Share)
}

// receiveShare must succeed before a tag or the secret is derived.
func (e *exchange) receiveShare(peerShare string) error {
	share, err := hex.DecodeString(peerShare)
	if err == nil {
		e.sessionKey, err = e.party.DeriveKey(share)
	}
	if err != nil {
		return api.Errorf(api.ErrorCodeInvalidMessage, "%v", err)
	}
	return nil
}

func (e *exchange) derivePlayerTag() string {
	return hex.EncodeToString(e.deriveBytes("plughop player tag"))
}

func (e *exchange) deriveHostTag(keyID string) string {
	return hex.EncodeToString(e.deriveBytes("plughop host tag " + keyID))
}

func (e *exchange) deriveSecret() []byte {
	return e.deriveBytes("plughop pairing key")
}

func (e *exchange) deriveBytes(label string) []byte {
	mac := hmac.New(sha256.New, e.sessionKey)
	mac.Write([]byte(label))
	return mac.Sum(nil)
}

func areTagsEqual(actual, expected string) bool {
	return hmac.Equal([]byte(actual), []byte(expected))
}
