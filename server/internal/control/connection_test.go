package control

import (
	"math"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"plughop/server/api"
	"plughop/server/internal/securesocket"
)

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

func connectPeers(t *testing.T) (player, host *Connection) {
	t.Helper()
	config := securesocket.NewControlConfig(securesocket.Credentials{PresharedKey: make([]byte, 32)})
	accepted := make(chan *securesocket.Socket, 1)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		socket, _, err := securesocket.Accept(writer, request, config)
		assert.NoError(t, err)
		accepted <- socket
	}))
	defer server.Close()
	socket, err := securesocket.Dial(t.Context(), server.URL, config)
	require.NoError(t, err)
	require.NoError(t, socket.WriteMessage(nil))

	player, host = NewConnection(socket, nil), NewConnection(<-accepted, playerMessageDecoder)
	t.Cleanup(func() {
		for _, connection := range []*Connection{player, host} {
			connection.socket.Abort()
			connection.Close(websocket.StatusNormalClosure, "")
		}
	})
	return player, host
}

func newPaddedMessage(messageType string, id, paddingBytes int) Message {
	return Message{Type: messageType, ID: id, Body: api.EmptyBody{"padding": strings.Repeat("x", paddingBytes)}}
}

func TestOnlyPingOvertakesLargeMessageInSendQueue(t *testing.T) {
	player, host := connectPeers(t)

	player.Send(newPaddedMessage(api.MessageTypeList, 1, 2<<20))
	player.Send(newPaddedMessage(api.MessageTypeList, 2, 0))
	player.Send(newPaddedMessage(api.MessageTypePing, 3, 0))

	for _, expectedPrefix := range []string{`{"type":"ping","id":3`, `{"type":"list","id":1`, `{"type":"list","id":2`} {
		message, err := host.socket.ReadMessage()
		require.NoError(t, err)
		assert.Equal(t, expectedPrefix, string(message[:len(expectedPrefix)]))
	}
}

func TestOnlyPingOvertakesLargeMessageThatIsBeingHandled(t *testing.T) {
	player, host := connectPeers(t)
	player.Send(newPaddedMessage(api.MessageTypeList, 1, 2*maxInlineBytes))
	player.Send(newPaddedMessage(api.MessageTypeList, 2, 0))
	handled := make(chan int, 3)
	pingHandled := make(chan struct{})

	go func() {
		_ = host.ReadMessages(Throttle{}, func(envelope Envelope, _ error) {
			switch envelope.ID {
			case 1:
				player.Send(newPaddedMessage(api.MessageTypePing, 3, 0))
				<-pingHandled
			case 3:
				defer close(pingHandled)
			}
			handled <- envelope.ID
		})
	}()

	assert.Equal(t, []int{3, 1, 2}, []int{<-handled, <-handled, <-handled})
}

func TestUnencodableReplyBecomesErrorReply(t *testing.T) {
	player, host := connectPeers(t)

	host.Send(Message{Type: "param-parse", ID: 4, Body: api.ParamParseResponse{Value: new(math.NaN())}})

	message, err := player.socket.ReadMessage()
	require.NoError(t, err)
	assert.Contains(t, string(message), `{"type":"error","id":4`)
}

func TestPeerThatNeverReadsIsDisconnected(t *testing.T) {
	_, host := connectPeers(t)

	for range 5 {
		host.Send(newPaddedMessage(api.MessageTypePing, 1, maxQueuedUrgentBytes/2))
	}

	assert.Error(t, host.ReadMessages(Throttle{}, func(Envelope, error) {}))
}
