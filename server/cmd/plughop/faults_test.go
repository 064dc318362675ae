package main

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/apitest"
	"plughop/server/internal/audiomessage"
	"plughop/server/internal/control"
	"plughop/server/internal/securesocket"
	"plughop/server/internal/servertest"
)

func TestFaultGetsClearErrorWhileAnotherSessionKeepsPlaying(t *testing.T) {
	t.Parallel()
	for name, causeFault := range map[string]func(*testing.T, *servertest.Server){
		"unpaired peer":              connectWithUnknownKey,
		"wrong code":                 submitWrongCode,
		"replayed handshake":         replayHandshake,
		"malformed JSON":             sendMalformedJSON,
		"oversized frame":            sendOversizedFrame,
		"crashing plugin":            crashPlugin,
		"malformed render request":   sendMalformedRenderRequest,
		"hello of another device":    sendHelloOfAnotherDevice,
		"message before hello":       sendMessageBeforeHello,
		"oversized first message":    sendOversizedFirstMessage,
		"audio of another handshake": openAudioFromAnotherControlSocket,
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := servertest.NewInstallation(t, "faults").StartServer()
			otherSession := server.ConnectPlayer(server.PairDevice()).OpenPlugin(faultsID)
			otherSession.RequireNoteLevel(servertest.NoteLevel)

			causeFault(t, server)

			otherSession.RequireNoteLevel(servertest.NoteLevel)
		})
	}
}

func connectWithUnknownKey(t *testing.T, server *servertest.Server) {
	_, err := server.DialControlSocket(servertest.Device{KeyID: uuid.NewString()})

	apitest.RequireErrorCode(t, api.ErrorCodeNotPaired, err)
}

func submitWrongCode(t *testing.T, server *servertest.Server) {
	pending, code := server.RequestCode(apitest.NewPhone())
	wrongCode := []byte(code)
	wrongCode[0] ^= 1

	_, err := pending.SubmitCode(t.Context(), string(wrongCode))

	apitest.RequireErrorCode(t, api.ErrorCodeWrongCode, err)
}

func replayHandshake(t *testing.T, server *servertest.Server) {
	device := server.PairDevice()
	handshake, hello := recordFirstFrames(t, server, device)
	connection := dialWebSocket(t, server.GetControlURL(device.KeyID))
	_, err := exchangeFrames(t.Context(), connection, handshake)
	require.NoError(t, err)

	_, err = exchangeFrames(t.Context(), connection, hello)

	assertClosed(t, err, websocket.StatusPolicyViolation, "decryption failed")
}

func sendMalformedJSON(t *testing.T, server *servertest.Server) {
	player := server.ConnectPlayer(server.PairDevice())

	require.NoError(t, player.Socket.WriteMessage([]byte(`{"type":`)))

	assert.Contains(t, servertest.WaitForMessage[api.ErrorBody](player, api.MessageTypeError).Message, "not valid JSON")
	_, err := servertest.Request[api.PluginList](player, control.Message{Type: api.MessageTypeList, Body: api.EmptyBody{}})
	assert.NoError(t, err, "the socket stays open")
}

func sendOversizedFrame(t *testing.T, server *servertest.Server) {
	connection := dialWebSocket(t, server.GetControlURL(server.PairDevice().KeyID))

	_, err := exchangeFrames(t.Context(), connection, make([]byte, 70_000))

	assertClosed(t, err, websocket.StatusMessageTooBig, "limit of 65535 bytes")
}

func crashPlugin(t *testing.T, server *servertest.Server) {
	const crashNote = 0
	session := server.ConnectPlayer(server.PairDevice()).OpenPlugin(faultsID)

	session.SendMIDI(0x90, crashNote, 127)
	require.Eventually(t, func() bool {
		_, err := session.RenderBlock()
		return err != nil
	}, servertest.Timeout, time.Millisecond)

	assert.Equal(t, api.ErrorCodePluginCrashed, servertest.WaitForMessage[api.ErrorBody](session.Player, api.MessageTypeError).Code)
}

func sendMalformedRenderRequest(t *testing.T, server *servertest.Server) {
	session := server.ConnectPlayer(server.PairDevice()).OpenPlugin(faultsID)

	require.NoError(t, session.AudioSocket.WriteMessage(audiomessage.AppendRequest(nil, audiomessage.Request{FrameCount: 8193})))

	_, err := session.AudioSocket.ReadMessage()
	assertClosed(t, err, websocket.StatusInvalidFramePayloadData, "8193")
}

func sendHelloOfAnotherDevice(t *testing.T, server *servertest.Server) {
	player := server.ConnectPlayer(server.PairDevice())
	otherDevice := servertest.Device{Identity: apitest.NewPhone()}

	_, err := servertest.Request[api.DeviceInfo](player, control.Message{Type: api.MessageTypeHello, Body: otherDevice.Describe()})

	apitest.RequireErrorCode(t, api.ErrorCodeForbidden, err)
}

func sendMessageBeforeHello(t *testing.T, server *servertest.Server) {
	socket, err := server.DialControlSocket(server.PairDevice())
	require.NoError(t, err)
	defer socket.Abort()

	require.NoError(t, socket.WriteMessage([]byte(`{"type":"list","id":1,"body":{}}`)))

	_, err = socket.ReadMessage()
	assertClosed(t, err, websocket.StatusPolicyViolation, "must be a valid hello")
}

func sendOversizedFirstMessage(t *testing.T, server *servertest.Server) {
	socket, err := server.DialControlSocket(server.PairDevice())
	require.NoError(t, err)
	defer socket.Abort()

	require.NoError(t, socket.WriteMessage(make([]byte, 10_000)))

	_, err = socket.ReadMessage()
	assertClosed(t, err, websocket.StatusPolicyViolation, "limit of 8192 bytes")
}

func openAudioFromAnotherControlSocket(t *testing.T, server *servertest.Server) {
	device := server.PairDevice()
	session := server.ConnectPlayer(device).OpenPlugin(faultsID)

	_, err := server.ConnectPlayer(device).DialAudioSocket(session.ID)

	assertClosed(t, err, websocket.StatusPolicyViolation, "prologue differs")
}

// recordFirstFrames relays a connection that the server accepts, and returns what the player sent.
func recordFirstFrames(t *testing.T, server *servertest.Server, device servertest.Device) (handshake, hello []byte) {
	upstream := dialWebSocket(t, server.GetControlURL(device.KeyID))
	frames := make(chan []byte, 2)
	relay := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		downstream, err := websocket.Accept(writer, request, nil)
		if !assert.NoError(t, err) {
			return
		}
		defer func() { _ = downstream.CloseNow() }()
		for range cap(frames) {
			_, frame, readError := downstream.Read(t.Context())
			reply, relayError := exchangeFrames(t.Context(), upstream, frame)
			assert.NoError(t, errors.Join(readError, relayError, downstream.Write(t.Context(), websocket.MessageBinary, reply)))
			frames <- frame
		}
	}))
	defer relay.Close()

	socket, err := securesocket.Dial(t.Context(), relay.URL, securesocket.NewControlConfig(device.Credentials))
	require.NoError(t, err)
	defer socket.Abort()
	message, err := json.Marshal(control.Message{Type: api.MessageTypeHello, ID: 1, Body: device.Describe()})
	require.NoError(t, err)
	require.NoError(t, socket.WriteMessage(message))
	return <-frames, <-frames
}

func dialWebSocket(t *testing.T, url string) *websocket.Conn {
	connection, _, err := websocket.Dial(t.Context(), url, nil)
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.CloseNow() })
	return connection
}

func exchangeFrames(ctx context.Context, connection *websocket.Conn, frame []byte) ([]byte, error) {
	if err := connection.Write(ctx, websocket.MessageBinary, frame); err != nil {
		return nil, err
	}
	_, reply, err := connection.Read(ctx)
	return reply, err
}

func assertClosed(t *testing.T, err error, expectedStatus websocket.StatusCode, expectedReason string) {
	t.Helper()
	assert.Equal(t, expectedStatus, websocket.CloseStatus(err))
	assert.ErrorContains(t, err, expectedReason)
}
