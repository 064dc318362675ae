package securesocket

import (
	"bytes"
	"encoding/hex"
	"testing"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/internal/apitest"
)

type socketVector struct {
	PlayerEphemeralPrivateKey, HostEphemeralPrivateKey string
	PlayerHandshakeMessage, HostHandshakeMessage       string
	PlayerPlaintext, PlayerCiphertext                  string
	HostPlaintext, HostCiphertext                      string
}

// assertVector returns the handshake hash.
func assertVector(t *testing.T, config Config, vector socketVector) []byte {
	t.Helper()
	player, err := newHandshake(config, true, bytes.NewReader(apitest.DecodeHex(t, vector.PlayerEphemeralPrivateKey)))
	require.NoError(t, err)
	host, err := newHandshake(config, false, bytes.NewReader(apitest.DecodeHex(t, vector.HostEphemeralPrivateKey)))
	require.NoError(t, err)

	request, _, _, err := player.WriteMessage(nil, nil)
	require.NoError(t, err)
	_, _, _, err = host.ReadMessage(nil, request)
	require.NoError(t, err)
	response, playerCipher, hostCipher, err := host.WriteMessage(nil, nil)
	require.NoError(t, err)
	playerCiphertext, err := playerCipher.Encrypt(nil, nil, apitest.DecodeHex(t, vector.PlayerPlaintext))
	require.NoError(t, err)
	hostCiphertext, err := hostCipher.Encrypt(nil, nil, apitest.DecodeHex(t, vector.HostPlaintext))
	require.NoError(t, err)

	assert.Equal(t, vector.PlayerHandshakeMessage, hex.EncodeToString(request))
	assert.Equal(t, vector.HostHandshakeMessage, hex.EncodeToString(response))
	assert.Equal(t, vector.PlayerCiphertext, hex.EncodeToString(playerCiphertext))
	assert.Equal(t, vector.HostCiphertext, hex.EncodeToString(hostCiphertext))
	return host.ChannelBinding()
}

// The vector is Noise_NNpsk0_25519_ChaChaPoly_SHA256 in flynn/noise's vectors.txt.
func TestHandshakeMatchesPublishedNoiseVector(t *testing.T) {
	assertVector(t, Config{Prologue: "notsecret", PresharedKey: []byte("!verysecretverysecretverysecret!")}, socketVector{
		PlayerEphemeralPrivateKey: "202122232425262728292a2b2c2d2e2f303132333435363738393a3b3c3d3e3f",
		HostEphemeralPrivateKey:   "4142434445464748494a4b4c4d4e4f505152535455565758595a5b5c5d5e5f60",
		PlayerHandshakeMessage:    "358072d6365880d1aeea329adf9121383851ed21a28e3b75e965d0d2cd1662546e96a20116b68fd776478e81d11779ca",
		HostHandshakeMessage:      "64b101b1d0be5a8704bd078f9895001fc03e8e9f9522f188dd128d9846d4846666f51bc44f88917daa53fb4529499b55",
		PlayerPlaintext:           "79656c6c6f777375626d6172696e65",
		PlayerCiphertext:          "b349a522c145762c7c737ac1d1425ce1fb25c7cca626177ee4ceed3cd6fb3d",
		HostPlaintext:             "7375626d6172696e6579656c6c6f77",
		HostCiphertext:            "b41e24399dc3f1ad2faf82868700e4bf31bb89f6616e1d6a92802bb8ad80d6",
	})
}

func TestProloguesMatchSharedVector(t *testing.T) {
	var vector struct {
		PlayerID, HostID, SessionID, PairingKey string
		ControlSocket, AudioSocket              socketVector
	}
	apitest.LoadVectors(t, "pairing.json", &vector)
	credentials := Credentials{PlayerID: vector.PlayerID, HostID: vector.HostID, PresharedKey: apitest.DecodeHex(t, vector.PairingKey)}

	controlHash := assertVector(t, NewControlConfig(credentials), vector.ControlSocket)
	assertVector(t, NewAudioConfig(credentials, vector.SessionID, controlHash), vector.AudioSocket)
}

func TestHandshakeFailsUnlessKeyAndPrologueMatch(t *testing.T) {
	for name, config := range map[string]Config{
		"key":      {PresharedKey: make([]byte, 32), Prologue: testConfig.Prologue},
		"prologue": {PresharedKey: testConfig.PresharedKey, Prologue: "other"},
	} {
		t.Run(name, func(t *testing.T) {
			url, _ := startHost(t)

			_, err := Dial(t.Context(), url, config)

			assert.Equal(t, websocket.StatusPolicyViolation, websocket.CloseStatus(err))
			assert.ErrorContains(t, err, "the key or prologue differs")
		})
	}
}

func TestHostClosesSocketThatSendsNoTransportMessage(t *testing.T) {
	t.Parallel()
	url, accepted := startHost(t)
	player, err := Dial(t.Context(), url, testConfig)
	require.NoError(t, err)

	_, err = player.ReadMessage()

	assert.Error(t, err)
	assert.Empty(t, accepted)
}
