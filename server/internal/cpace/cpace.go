// Package cpace implements the CPace password-authenticated key exchange (draft-irtf-cfrg-cpace) on
// ristretto255 with SHA-512, in its initiator-responder setting.
package cpace

import (
	"crypto/sha512"
	"encoding/binary"
	"errors"
	"fmt"
	"io"

	"github.com/gtank/ristretto255"
)

const (
	domainSeparator = "CPaceRistretto255"
	// scalarSeedBytes is twice a scalar's size, which makes the bias of the modular reduction negligible.
	scalarSeedBytes = 64
)

// ErrInvalidShare reports a share that no honest party sends.
var ErrInvalidShare = errors.New("share is not a valid ristretto255 element, or is the identity")

// Role decides the order of the two shares in the transcript.
type Role int

// The two roles.
const (
	Initiator Role = iota
	Responder
)

// Inputs are the values on which both parties must agree to derive the same key.
type Inputs struct {
	Password      []byte // PRS
	ChannelID     []byte // CI
	SessionID     []byte // sid
	InitiatorData []byte // ADa
	ResponderData []byte // ADb
}

// Party is one side of one exchange.
type Party struct {
	// Share is the public value to send to the peer.
	Share []byte

	role   Role
	inputs Inputs
	scalar *ristretto255.Scalar
}

// NewParty draws a secret scalar from random and computes its share.
func NewParty(role Role, inputs Inputs, random io.Reader) (*Party, error) {
	seed := make([]byte, scalarSeedBytes)
	if _, err := io.ReadFull(random, seed); err != nil {
		return nil, fmt.Errorf("read the scalar seed: %w", err)
	}
	scalar := ristretto255.NewScalar().FromUniformBytes(seed)
	share := ristretto255.NewElement().ScalarMult(scalar, calculateGenerator(inputs))
	return &Party{Share: share.Encode(nil), role: role, inputs: inputs, scalar: scalar}, nil
}

// DeriveKey returns the intermediate session key (ISK). It equals the peer's only if the Inputs do.
func (p *Party) DeriveKey(peerShare []byte) ([]byte, error) {
	peerElement := ristretto255.NewElement()
	if peerElement.Decode(peerShare) != nil {
		return nil, ErrInvalidShare
	}
	secret := ristretto255.NewElement().ScalarMult(p.scalar, peerElement)
	if secret.Equal(ristretto255.NewElement().Zero()) == 1 {
		return nil, ErrInvalidShare
	}

	initiatorShare, responderShare := p.Share, peerShare
	if p.role == Responder {
		initiatorShare, responderShare = peerShare, p.Share
	}
	key := sha512.Sum512(joinWithLengths(
		[]byte(domainSeparator+"_ISK"), p.inputs.SessionID, secret.Encode(nil),
		initiatorShare, p.inputs.InitiatorData,
		responderShare, p.inputs.ResponderData,
	))
	return key[:], nil
}

func calculateGenerator(inputs Inputs) *ristretto255.Element {
	// The padding and its one-byte length fill the hash block that holds the password.
	prefix := joinWithLengths([]byte(domainSeparator), inputs.Password)
	padding := make([]byte, max(0, sha512.BlockSize-1-len(prefix)))
	hash := sha512.Sum512(append(prefix, joinWithLengths(padding, inputs.ChannelID, inputs.SessionID)...))
	return ristretto255.NewElement().FromUniformBytes(hash[:])
}

// joinWithLengths is the draft's lv_cat: each field follows its LEB128 length.
func joinWithLengths(fields ...[]byte) []byte {
	var joined []byte
	for _, field := range fields {
		joined = binary.AppendUvarint(joined, uint64(len(field)))
		joined = append(joined, field...)
	}
	return joined
}
