package desktop

import (
	"net/http"
	"net/netip"
	"time"

	"plughop/server/api"
	"plughop/server/api/desktopapi"
	"plughop/server/internal/httpjson"
	"plughop/server/internal/remote"
)

func (r *routes) AddPeer(writer http.ResponseWriter, request *http.Request) {
	httpjson.HandleBody(writer, request, func(body desktopapi.PeerAddress) (any, error) {
		address, err := netip.ParseAddr(body.Address)
		if err != nil {
			return nil, api.Errorf(api.ErrorCodeInvalidMessage, "address %q is not an IP address", body.Address)
		}
		defer r.directory.Acquire()()
		peer, err := r.directory.AddAddress(request.Context(), netip.AddrPortFrom(address, uint16(body.Port)))
		if err != nil {
			return nil, err
		}
		return describePeer(peer), nil
	})
}

func (r *routes) RefreshPeers(writer http.ResponseWriter, _ *http.Request) {
	r.directory.RefreshPeers()
	writer.WriteHeader(http.StatusNoContent)
}

func (r *routes) ForgetPeer(writer http.ResponseWriter, request *http.Request, deviceID api.UUID) {
	httpjson.WriteResult(writer, nil, r.directory.ForgetDevice(request.Context(), deviceID))
}

func (r *routes) ListPeerPlugins(writer http.ResponseWriter, _ *http.Request, deviceID api.UUID) {
	r.handlePeer(writer, deviceID, func(peer *remote.Peer) (any, error) {
		if list, _ := peer.WatchPluginList(); list != nil {
			return list, nil
		}
		return nil, api.Errorf(api.ErrorCodeNotFound, "the plugin list of device %s has not arrived", deviceID)
	})
}

func (r *routes) ConnectPeer(writer http.ResponseWriter, request *http.Request, deviceID api.UUID) {
	r.handlePeer(writer, deviceID, func(peer *remote.Peer) (any, error) {
		_, err := peer.Connect(request.Context())
		return describePeer(peer), err
	})
}

func (r *routes) ReportPeerStall(writer http.ResponseWriter, _ *http.Request, deviceID api.UUID) {
	r.handlePeer(writer, deviceID, func(peer *remote.Peer) (any, error) {
		peer.ReportStall()
		return nil, nil
	})
}

func (r *routes) StartPeerPairing(writer http.ResponseWriter, request *http.Request, deviceID api.UUID) {
	r.handlePeer(writer, deviceID, func(peer *remote.Peer) (any, error) {
		pairing, err := peer.StartPairing(request.Context())
		if err != nil {
			return nil, err
		}
		r.mutex.Lock()
		defer r.mutex.Unlock()
		r.pairingsByDeviceID[deviceID] = pairing
		return desktopapi.PendingPairing{ExpiresAt: pairing.ExpiresAt.UTC()}, nil
	})
}

func (r *routes) SubmitPairingCode(writer http.ResponseWriter, request *http.Request, deviceID api.UUID) {
	r.mutex.Lock()
	pairing := r.pairingsByDeviceID[deviceID]
	r.mutex.Unlock()
	httpjson.HandleBody(writer, request, func(body desktopapi.TypedCode) (any, error) {
		peer := r.directory.FindPeer(deviceID)
		if pairing == nil || peer == nil {
			return nil, api.Errorf(api.ErrorCodePairingExpired, "That code has expired")
		}
		err := pairing.SubmitCode(request.Context(), body.Code)
		return describePeer(peer), err
	})
}

func (r *routes) handlePeer(writer http.ResponseWriter, deviceID api.UUID, handle func(*remote.Peer) (any, error)) {
	peer := r.directory.FindPeer(deviceID)
	if peer == nil {
		httpjson.WriteError(writer, remote.ErrUnreachable)
		return
	}
	result, err := handle(peer)
	httpjson.WriteResult(writer, result, err)
}

func describePeer(peer *remote.Peer) desktopapi.PeerState {
	// The connection is read first, so that a state with a new connection also has that connection's link.
	connection, _ := peer.WatchConnection()
	device := peer.GetDevice()
	state := desktopapi.PeerState{
		ID:              device.ID,
		Name:            device.Name,
		Kind:            device.Kind,
		Link:            desktopapi.PeerStateLink(device.Link),
		Address:         device.Address.Addr().String(),
		Port:            int(device.Address.Port()),
		Status:          desktopapi.PeerStateStatus(device.Status),
		HelperPresent:   device.IsHelperPresent,
		IsPaired:        device.IsPaired,
		ProtocolVersion: device.ProtocolVersion,
	}
	if device.Latency > 0 {
		// Whole milliseconds, so that a steady link causes no event.
		state.LatencyMs = new(max(1, int(device.Latency.Round(time.Millisecond).Milliseconds())))
	}
	if list, _ := peer.WatchPluginList(); list != nil {
		state.CatalogRevision = &list.Revision
	}
	if connection != nil {
		state.ConnectionID = &connection.ID
	}
	return state
}
