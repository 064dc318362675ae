package pairing

import (
	"bytes"
	"encoding/hex"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/apitest"
	"plughop/server/internal/cpace"
)

func TestExchangeMatchesSharedVector(t *testing.T) {
	var vector struct {
		Code, PairingID, PlayerID, PlayerName, HostID, KeyID string
		PlayerScalar, HostScalar, PlayerShare, HostShare     string
		PlayerTag, HostTag, PairingKey                       string
	}
	apitest.LoadVectors(t, "pairing.json", &vector)
	player := api.DeviceIdentity{ID: vector.PlayerID, Name: vector.PlayerName}
	inputs := exchangeInputs{code: vector.Code, pairingID: vector.PairingID, player: player, hostID: vector.HostID}

	for name, side := range map[string]struct {
		role                     cpace.Role
		scalar, share, peerShare string
	}{
		"player": {cpace.Initiator, vector.PlayerScalar, vector.PlayerShare, vector.HostShare},
		"host":   {cpace.Responder, vector.HostScalar, vector.HostShare, vector.PlayerShare},
	} {
		t.Run(name, func(t *testing.T) {
			seed := make([]byte, 64)
			_, err := hex.Decode(seed, []byte(side.scalar))
			require.NoError(t, err)

			attempt, err := startExchange(side.role, inputs, bytes.NewReader(seed))
			require.NoError(t, err)
			require.NoError(t, attempt.receiveShare(side.peerShare))

			assert.Equal(t, side.share, attempt.getShare())
			assert.Equal(t, vector.PlayerTag, attempt.derivePlayerTag())
			assert.Equal(t, vector.HostTag, attempt.deriveHostTag(vector.KeyID))
			assert.Equal(t, vector.PairingKey, hex.EncodeToString(attempt.deriveSecret()))
		})
	}
}
