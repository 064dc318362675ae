package securesocket

import (
	"bytes"
	"crypto/rand"
	"net/http"
	"net/http/httptest"
	"os"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var testConfig = Config{PresharedKey: bytes.Repeat([]byte{1}, 32), Prologue: "test", MaxMessageBytes: 4 * maxFragmentBytes}

func startHost(t *testing.T) (url string, accepted chan *Socket) {
	accepted = make(chan *Socket, 1)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if socket, _, err := Accept(writer, request, testConfig); err == nil {
			accepted <- socket
		}
	}))
	t.Cleanup(server.Close)
	return server.URL, accepted
}

func connectSockets(t *testing.T) (player, host *Socket) {
	t.Helper()
	url, accepted := startHost(t)
	player, err := Dial(t.Context(), url, testConfig)
	require.NoError(t, err)
	require.NoError(t, player.WriteMessage(nil))
	host = <-accepted
	t.Cleanup(player.Abort)
	t.Cleanup(host.Abort)
	return player, host
}

func readText(t *testing.T, socket *Socket) string {
	t.Helper()
	message, err := socket.ReadMessage()
	require.NoError(t, err)
	return string(message)
}

func TestMessagesOfEveryFragmentCountArriveIntact(t *testing.T) {
	player, host := connectSockets(t)

	for _, byteCount := range []int{0, 1, maxFragmentBytes, maxFragmentBytes + 1, 2 * maxFragmentBytes, testConfig.MaxMessageBytes} {
		message := make([]byte, byteCount)
		rand.Read(message)
		go func() { assert.NoError(t, host.WriteMessage(message)) }()

		assert.Equal(t, string(message), readText(t, player))
	}
}

func TestWholeMessageArrivesBetweenFragments(t *testing.T) {
	player, host := connectSockets(t)

	require.NoError(t, player.writeFragment([]byte("large "), markerFragment))
	require.NoError(t, player.writeFragment([]byte("ping"), markerWhole))
	require.NoError(t, player.writeFragment([]byte("message"), markerLastFragment))

	assert.Equal(t, "ping", readText(t, host))
	assert.Equal(t, "large message", readText(t, host))
}

func TestViolationClosesSocketWithStatusAndReason(t *testing.T) {
	for name, testCase := range map[string]struct {
		violate        func(*Socket) error
		expectedStatus websocket.StatusCode
		expectedReason string
	}{
		"forged ciphertext": {
			func(s *Socket) error { return s.writeFrame(make([]byte, 32)) },
			websocket.StatusPolicyViolation, "decryption failed",
		},
		"oversized frame": {
			func(s *Socket) error { return s.writeFrame(make([]byte, maxNoiseMessageBytes+1)) },
			websocket.StatusMessageTooBig, "limit of 65535 bytes",
		},
		"oversized message": {
			func(s *Socket) error { return s.WriteMessage(make([]byte, testConfig.MaxMessageBytes+1)) },
			websocket.StatusMessageTooBig, "limit of 65536 bytes",
		},
		"unknown marker": {
			func(s *Socket) error { return s.writeFragment(nil, 3) },
			websocket.StatusInvalidFramePayloadData, "fragment marker",
		},
	} {
		t.Run(name, func(t *testing.T) {
			player, host := connectSockets(t)
			hostErrors := make(chan error, 1)
			go func() {
				_, err := host.ReadMessage()
				hostErrors <- err
			}()

			require.NoError(t, testCase.violate(player))

			_, err := player.ReadMessage()
			assert.Equal(t, testCase.expectedStatus, websocket.CloseStatus(err))
			assert.ErrorContains(t, err, testCase.expectedReason)
			assert.Error(t, <-hostErrors)
		})
	}
}

func TestReadFailsAfterIdleTimeout(t *testing.T) {
	_, host := connectSockets(t)
	host.SetIdleTimeout(time.Millisecond)

	_, err := host.ReadMessage()

	assert.ErrorIs(t, err, os.ErrDeadlineExceeded)
}

func TestAudioMessageAllocatesOnlyTheCipherNonces(t *testing.T) {
	player, host := connectSockets(t)
	block := make([]byte, 1048)

	allocationCount := testing.AllocsPerRun(100, func() {
		if err := host.WriteMessage(block); err != nil {
			t.Error(err)
		}
		if _, err := player.ReadMessage(); err != nil {
			t.Error(err)
		}
	})

	assert.LessOrEqual(t, allocationCount, 2.0)
}

// Each byte of markers is also the payload of its fragment.
func FuzzFragmentsAreReassembledInOrder(f *testing.F) {
	f.Add([]byte{markerFragment, markerWhole, markerFragment, markerLastFragment, markerLastFragment, 3})
	f.Fuzz(func(t *testing.T, markers []byte) {
		player, host := connectSockets(t)
		pending := ""
		for _, marker := range markers[:min(len(markers), 64)] {
			require.NoError(t, player.writeFragment([]byte{marker}, marker))
			switch marker {
			case markerWhole:
				require.Equal(t, "\x00", readText(t, host))
			case markerFragment:
				pending += "\x01"
			case markerLastFragment:
				require.Equal(t, pending+"\x02", readText(t, host))
				pending = ""
			default:
				player.Abort()
				_, err := host.ReadMessage()
				require.ErrorContains(t, err, "fragment marker")
				return
			}
		}
	})
}
