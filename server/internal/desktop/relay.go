package desktop

import (
	"context"
	"encoding/json"
	"math"
	"net/http"
	"sync"
	"time"

	"github.com/coder/websocket"

	"plughop/server/api"
	"plughop/server/api/desktopapi"
	"plughop/server/internal/control"
	"plughop/server/internal/httpjson"
	"plughop/server/internal/remote"
	"plughop/server/internal/securesocket"
)

const (
	// keepAliveMessageID is beyond the ids that a window uses, so the window ignores the reply.
	keepAliveMessageID = math.MaxInt32
	// drainTimeout lets a host that closes all of this computer's sockets at once still tell the window why.
	drainTimeout = 250 * time.Millisecond
)

// controlRelay is a control socket that belongs to the window. Because it is not shared, the host
// releases the window's notes as soon as the page closes.
type controlRelay struct {
	socket *remote.ControlSocket
	// ctx ends when the relay closes.
	ctx context.Context
}

func (r *routes) OpenControlRelay(writer http.ResponseWriter, request *http.Request, relayID api.UUID, parameters desktopapi.OpenControlRelayParams) {
	connection, socket, err := r.dialDevice(request.Context(), parameters.DeviceID)
	if err != nil {
		httpjson.WriteError(writer, err)
		return
	}
	ctx, cancel := context.WithCancel(connection.Context())
	defer cancel()
	r.mutex.Lock()
	r.relaysByID[relayID] = controlRelay{socket: socket, ctx: ctx}
	r.mutex.Unlock()

	go sendKeepAlives(ctx, socket)
	relayMessages(ctx, writer, request, socket.Socket)

	r.mutex.Lock()
	defer r.mutex.Unlock()
	delete(r.relaysByID, relayID)
}

func (r *routes) dialDevice(ctx context.Context, deviceID api.UUID) (*remote.Connection, *remote.ControlSocket, error) {
	peer := r.directory.FindPeer(deviceID)
	if peer == nil {
		return nil, nil, remote.ErrUnreachable
	}
	connection, err := peer.Connect(ctx)
	if err != nil {
		return nil, nil, err
	}
	socket, err := connection.OpenControlSocket(ctx)
	return connection, socket, err
}

// sendKeepAlives pings for the window, because a browser slows the timers of a hidden page.
func sendKeepAlives(ctx context.Context, socket *remote.ControlSocket) {
	ping, err := json.Marshal(control.Message{Type: api.MessageTypePing, ID: keepAliveMessageID, Body: api.EmptyBody{}})
	for err == nil {
		select {
		case <-ctx.Done():
			return
		case <-time.After(remote.PingInterval):
			err = socket.WriteMessage(ping)
		}
	}
}

func (r *routes) OpenAudioRelay(writer http.ResponseWriter, request *http.Request, relayID api.UUID, parameters desktopapi.OpenAudioRelayParams) {
	r.mutex.Lock()
	relay, isOpen := r.relaysByID[relayID]
	r.mutex.Unlock()
	if !isOpen {
		httpjson.WriteError(writer, api.Errorf(api.ErrorCodeNotFound, "relay %s is not open", relayID))
		return
	}
	socket, err := relay.socket.OpenAudioSocket(request.Context(), parameters.SessionID)
	if err != nil {
		httpjson.WriteError(writer, err)
		return
	}
	relayMessages(relay.ctx, writer, request, socket)
}

// relayMessages upgrades request, and copies messages both ways until either side closes or ctx ends.
// It closes hostSocket.
func relayMessages(ctx context.Context, writer http.ResponseWriter, request *http.Request, hostSocket *securesocket.Socket) {
	defer hostSocket.Abort()
	windowSocket, err := AcceptSocket(writer, request)
	if err != nil {
		return
	}
	defer context.AfterFunc(ctx, func() { time.AfterFunc(drainTimeout, hostSocket.Abort) })()

	var tasks sync.WaitGroup
	defer tasks.Wait()
	tasks.Go(func() {
		copyMessages(hostSocket.WriteMessage, windowSocket.ReadMessage)
		hostSocket.Close(websocket.StatusNormalClosure, "the window closed the socket")
	})
	copyMessages(windowSocket.WriteMessage, hostSocket.ReadMessage)
	// A close handshake, so that the browser delivers the host's last messages. It closes whatever the result.
	_ = windowSocket.connection.Close(websocket.StatusNormalClosure, "")
}

// copyMessages has no queue, so a slow reader holds back the writer. It returns when either fails.
func copyMessages(write func([]byte) error, read func() ([]byte, error)) {
	for {
		if message, err := read(); err != nil || write(message) != nil {
			return
		}
	}
}
