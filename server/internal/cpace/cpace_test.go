package cpace

import (
	"bytes"
	"encoding/hex"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/internal/apitest"
)

// The ristretto255 test vector of draft-irtf-cfrg-cpace.
const (
	initiatorScalar = "da3d23700a9e5699258aef94dc060dfda5ebb61f02a5ea77fad53f4ff0976d08"
	initiatorShare  = "d6bac480f2c386c394efc7c47adb9925dcd2630b64f240c50f8d0eec482b9157"
	responderScalar = "d2316b454718c35362d83d69df6320f38578ed5984651435e2949762d900b80d"
	responderShare  = "3ea7e0b19560d7c0b0f5734f63b955286dfa8232b5ebe63324e2d9e7433f7258"
	sessionKey      = "b69effbf61b51d56401c0f65601abe428de8206feaaf0e32198896dcae7b35cd" +
		"2b38950a39dfd5d4a79164614c2984f7daa460b588c1e80c3fa2068af7900447"
)

func createVectorParty(t *testing.T, role Role, scalar string) *Party {
	t.Helper()
	seed := make([]byte, scalarSeedBytes)
	copy(seed, apitest.DecodeHex(t, scalar))
	party, err := NewParty(role, Inputs{
		Password:      []byte("Password"),
		ChannelID:     []byte("\x0bA_initiator\x0bB_responder"),
		SessionID:     apitest.DecodeHex(t, "7e4b4791d6a8ef019b936c79fb7f2c57"),
		InitiatorData: []byte("ADa"),
		ResponderData: []byte("ADb"),
	}, bytes.NewReader(seed))
	require.NoError(t, err)
	return party
}

func TestPartiesMatchPublishedVector(t *testing.T) {
	for name, testCase := range map[string]struct {
		role                     Role
		scalar, share, peerShare string
	}{
		"initiator": {Initiator, initiatorScalar, initiatorShare, responderShare},
		"responder": {Responder, responderScalar, responderShare, initiatorShare},
	} {
		t.Run(name, func(t *testing.T) {
			party := createVectorParty(t, testCase.role, testCase.scalar)

			key, err := party.DeriveKey(apitest.DecodeHex(t, testCase.peerShare))

			require.NoError(t, err)
			assert.Equal(t, testCase.share, hex.EncodeToString(party.Share))
			assert.Equal(t, sessionKey, hex.EncodeToString(key))
		})
	}
}

func TestDeriveKeyRejectsInvalidShare(t *testing.T) {
	for name, share := range map[string]string{
		"not on the curve": "2b3c6b8c4f3800e7aef6864025b4ed79bd599117e427c41bd47d93d654b4a51c",
		"identity":         "0000000000000000000000000000000000000000000000000000000000000000",
		"truncated":        responderShare[:62],
	} {
		t.Run(name, func(t *testing.T) {
			_, err := createVectorParty(t, Initiator, initiatorScalar).DeriveKey(apitest.DecodeHex(t, share))

			assert.ErrorIs(t, err, ErrInvalidShare)
		})
	}
}
