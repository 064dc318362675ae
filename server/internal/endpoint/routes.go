package endpoint

import (
	"errors"
	"net/http"
	"net/netip"

	"github.com/coder/websocket"

	"plughop/server/api"
	"plughop/server/internal/audiomessage"
	"plughop/server/internal/control"
	"plughop/server/internal/devices"
	"plughop/server/internal/httpjson"
	"plughop/server/internal/securesocket"
)

// routes implements api.ServerInterface. Its requests have passed the guard and validation.
type routes struct {
	*Endpoint
}

func (r routes) GetDeviceInfo(writer http.ResponseWriter, request *http.Request) {
	httpjson.WriteResult(writer, r.DescribeDevice(getLocalAddress(request)), nil)
}

func (r routes) ListPlugins(writer http.ResponseWriter, request *http.Request) {
	ctx, list := request.Context(), r.config.Catalog.GetView().List
	err := r.sources.getState(request).lists.delayList(ctx, list)
	if err == nil {
		err = r.unpairedLists.delayList(ctx, list)
	}
	httpjson.WriteResult(writer, r.config.Catalog.GetView().List, err)
}

func (r routes) StartPairing(writer http.ResponseWriter, request *http.Request) {
	httpjson.HandleBody(writer, request, func(player api.DeviceIdentity) (api.PairingOffer, error) {
		return r.config.Pairing.StartPairing(player, getSourceAddress(request))
	})
}

func (r routes) ExchangePairingShares(writer http.ResponseWriter, request *http.Request, pairingID api.PairingID) {
	httpjson.HandleBody(writer, request, func(share api.PairingShare) (api.PairingShare, error) {
		return r.config.Pairing.ExchangeShares(pairingID, share)
	})
}

func (r routes) ConfirmPairing(writer http.ResponseWriter, request *http.Request, pairingID api.PairingID) {
	httpjson.HandleBody(writer, request, func(confirmation api.PairingConfirmation) (api.PairingResult, error) {
		return r.config.Pairing.ConfirmPairing(request.Context(), pairingID, confirmation)
	})
}

func (r routes) OpenControlSocket(writer http.ResponseWriter, request *http.Request, parameters api.OpenControlSocketParams) {
	pairing, err := r.config.Devices.FindPairing(parameters.KeyID)
	if err != nil {
		httpjson.WriteError(writer, err)
		return
	}
	if len(r.findPlayers(parameters.KeyID)) >= api.MaxControlSocketCount {
		httpjson.WriteError(writer, errTooManyControlSockets)
		return
	}
	socket, firstMessage, err := securesocket.Accept(writer, request, securesocket.NewControlConfig(r.getCredentials(pairing)))
	if err != nil {
		r.config.Logger.Debug("control socket refused", "source", request.RemoteAddr, "error", err)
		return
	}
	socket.SetIdleTimeout(controlIdleTimeout)
	player := &playerConnection{
		endpoint:      r.Endpoint,
		connection:    control.NewConnection(socket, r.decoder),
		pairing:       pairing,
		limits:        r.getPlayerLimits(parameters.KeyID),
		listRequests:  make(chan control.Envelope, maxWaitingListCount),
		handshakeHash: socket.HandshakeHash(),
		localAddress:  getLocalAddress(request),
		sourceAddress: getSourceAddress(request),
	}
	player.serveMessages(firstMessage)
}

func (r routes) OpenAudioSocket(writer http.ResponseWriter, request *http.Request, parameters api.OpenAudioSocketParams) {
	player, err := r.findSessionPlayer(parameters.KeyID, parameters.SessionID)
	if err != nil {
		httpjson.WriteError(writer, err)
		return
	}
	config := securesocket.NewAudioConfig(r.getCredentials(player.pairing), parameters.SessionID, player.handshakeHash)
	socket, firstMessage, err := securesocket.Accept(writer, request, config)
	if err != nil {
		r.config.Logger.Debug("audio socket refused", "source", request.RemoteAddr, "error", err)
		return
	}
	if len(firstMessage) > 0 {
		socket.Close(websocket.StatusInvalidFramePayloadData, "the first audio message is not empty")
		return
	}

	err = r.config.Sessions.ServeAudio(player, parameters.SessionID, audioSocket{socket})
	if errors.Is(err, audiomessage.ErrMalformed) {
		socket.Close(websocket.StatusInvalidFramePayloadData, err.Error())
		return
	}
	socket.Close(websocket.StatusNormalClosure, "the session ended or moved to another socket")
}

func (r routes) findSessionPlayer(keyID, sessionID api.UUID) (*playerConnection, error) {
	if _, err := r.config.Devices.FindPairing(keyID); err != nil {
		return nil, err
	}
	connection, err := r.config.Sessions.FindConnection(keyID, sessionID)
	if err != nil {
		return nil, err
	}
	return connection.(*playerConnection), nil
}

func (r routes) getCredentials(pairing devices.Pairing) securesocket.Credentials {
	identity, _ := r.config.WatchIdentity()
	return securesocket.Credentials{PlayerID: pairing.Player.ID, HostID: identity.ID, PresharedKey: pairing.Key.Secret}
}

// DescribeDevice returns the host as seen by a player that connected to localAddress.
func (e *Endpoint) DescribeDevice(localAddress netip.Addr) api.DeviceInfo {
	list, _ := e.config.Interfaces.Watch()
	identity, _ := e.config.WatchIdentity()
	view := e.config.Catalog.GetView()
	addresses := e.ListAddresses()
	// To a player on another device, a loopback address would mean that device.
	if localAddress.IsLoopback() {
		addresses = append(addresses[:0], e.listeners.addresses.Get()...)
	}
	return api.DeviceInfo{
		ID:              identity.ID,
		Name:            identity.Name,
		Kind:            identity.Kind,
		ProtocolVersion: api.ProtocolVersion,
		HelperPresent:   view.IsHelperPresent,
		CatalogRevision: view.List.Revision,
		InterfaceKind:   list.FindKind(localAddress),
		Addresses:       addresses,
	}
}

// audioSocket implements session.AudioSocket.
type audioSocket struct {
	*securesocket.Socket
}

func (s audioSocket) Close() error {
	s.Abort()
	return nil
}
