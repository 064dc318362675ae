package desktop

import (
	"bytes"
	"context"
	"encoding/json"
	"net/http"
	"time"

	"plughop/server/api/desktopapi"
)

const (
	// statePollInterval applies to the parts of the state that report no change, such as scan progress.
	statePollInterval = 200 * time.Millisecond
	// handoverTimeout is how long a replaced window may take to store its sound and finish a recording.
	handoverTimeout = 5 * time.Second
)

func (r *routes) OpenEventSocket(writer http.ResponseWriter, request *http.Request, parameters desktopapi.OpenEventSocketParams) {
	socket, err := AcceptSocket(writer, request)
	if err != nil {
		return
	}
	ctx := socket.connection.CloseRead(request.Context())
	replaced, err := r.lease.acquire(ctx, parameters.WindowID)
	if err != nil {
		return
	}
	defer r.lease.release()
	defer r.directory.Acquire()()

	// A frozen page does not read, so the writes must not delay the handover.
	go r.sendEvents(ctx, socket, replaced)
	select {
	case <-ctx.Done():
	case <-replaced:
		handoverContext, cancel := context.WithTimeout(ctx, handoverTimeout)
		defer cancel()
		<-handoverContext.Done()
	}
}

// sendEvents sends each change of the state, until the window is replaced or gone.
func (r *routes) sendEvents(ctx context.Context, socket *Socket, replaced <-chan struct{}) {
	var sentMessage []byte
	sendEvent := func(event desktopapi.WindowEvent) {
		message, err := json.Marshal(event)
		if err != nil || !bytes.Equal(message, sentMessage) && socket.WriteMessage(message) != nil {
			socket.Abort()
		}
		sentMessage = message
	}
	for {
		state, peersChanged := r.watchState(ctx)
		sendEvent(desktopapi.WindowEvent{Type: desktopapi.WindowEventTypeState, State: &state})
		select {
		case <-ctx.Done():
			return
		case <-replaced:
			sendEvent(desktopapi.WindowEvent{Type: desktopapi.WindowEventTypeReplaced})
			return
		case <-peersChanged:
		case <-time.After(statePollInterval):
		}
	}
}

func (r *routes) watchState(ctx context.Context) (state desktopapi.DesktopState, peersChanged <-chan struct{}) {
	// Only an admin.Client can fail these two operations.
	scan, _ := r.Admin.Service.GetScanReport(ctx)
	pairedPlayers, _ := r.Admin.Service.ListPairedDevices(ctx)
	state = desktopapi.DesktopState{
		Server:        r.Admin.GetStatus(),
		Settings:      r.Admin.GetSettings(),
		Sessions:      r.Admin.ListSessions(),
		Scan:          scan,
		PairedPlayers: pairedPlayers,
		Peers:         []desktopapi.PeerState{},
		PairedHosts:   []desktopapi.PairedHost{},
	}
	peers, peersChanged := r.directory.WatchPeers()
	for _, peer := range peers {
		state.Peers = append(state.Peers, describePeer(peer))
	}
	for _, host := range r.directory.ListPairedHosts() {
		state.PairedHosts = append(state.PairedHosts, desktopapi.PairedHost{ID: host.ID, Name: host.Name, Kind: host.Kind, PairedAt: host.PairedAt.UTC()})
	}
	return state, peersChanged
}
