package remote

import (
	"context"
	"net/netip"
	"slices"
	"time"

	"plughop/server/api"
	"plughop/server/internal/control"
	"plughop/server/internal/printable"
)

const (
	typedAddressTimeout = 4 * time.Second
	// maxDeviceCount bounds the peers, and the pending probes, that a flood of announcements can cause.
	maxDeviceCount = 128
)

// AddAddress lists and stores the device that answers at address. The messages of its errors, whose
// codes are invalid_address and unreachable, are written for the user.
func (d *Directory) AddAddress(ctx context.Context, address netip.AddrPort) (*Peer, error) {
	if !findLocalAddress(d.config.Interfaces, address).IsValid() {
		return nil, api.Errorf(ErrorCodeInvalidAddress, "That address is not on this computer’s network or cable.")
	}
	result, err := probeHost(ctx, address, typedAddressTimeout)
	if err != nil {
		return nil, api.Errorf(ErrorCodeUnreachable, "Plughop did not answer at %s. Check that it is open there.", address)
	}
	if result.info.ID == d.ownID {
		return nil, api.Errorf(ErrorCodeInvalidAddress, "That is this computer’s own address.")
	}
	peer, answered := d.recordProbe(result)
	peer.mutex.Lock()
	answered.IsTyped = true
	peer.mutex.Unlock()
	return peer, peer.saveRecord()
}

// ProbeAddress lists the device that answers at address, if one does. It does not wait for the answer.
func (d *Directory) ProbeAddress(address netip.AddrPort) {
	peers, _ := d.WatchPeers()
	isKnown := slices.ContainsFunc(peers, func(peer *Peer) bool { return peer.isReachableAt(address) })
	if isKnown || !findLocalAddress(d.config.Interfaces, address).IsValid() {
		return
	}
	d.mutex.Lock()
	defer d.mutex.Unlock()
	if d.ctx.Err() == nil && !d.probedAddresses[address] && len(d.probedAddresses) < maxDeviceCount {
		d.probedAddresses[address] = true
		go d.probeUnknownAddress(d.ctx, address)
	}
}

func (d *Directory) probeUnknownAddress(ctx context.Context, address netip.AddrPort) {
	result, err := probeHost(ctx, address, PingInterval)
	d.mutex.Lock()
	delete(d.probedAddresses, address)
	hasCapacity := d.peersByID[result.info.ID] != nil || len(d.peersByID) < maxDeviceCount
	d.mutex.Unlock()
	if err == nil && hasCapacity && result.info.ID != d.ownID {
		d.recordProbe(result)
	}
}

func (d *Directory) recordProbe(result probeResult) (*Peer, *route) {
	info := result.info
	peer := d.findOrAddPeer(deviceRecord{
		identity:  api.DeviceIdentity{ID: info.ID, Name: printable.SanitizeText(info.Name), Kind: info.Kind},
		addresses: []knownAddress{{Address: result.address, InterfaceKind: info.InterfaceKind}},
	})
	answered := peer.recordProbe(result)
	go peer.connectIfPaired(answered)
	return peer, answered
}

func (p *Peer) isReachableAt(address netip.AddrPort) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	known := p.routes.findRoute(address)
	return known != nil && known.isReachable
}

// RefreshPeers sends this computer's description to each connected device, and checks every link now.
// Call it after a change of the name or the preferred link.
func (d *Directory) RefreshPeers() {
	peers, _ := d.WatchPeers()
	for _, peer := range peers {
		if connection := peer.connection.Get(); connection != nil {
			connection.Send(control.Message{Type: api.MessageTypeHello, Body: connection.socket.dialer.getPlayerInfo()})
		}
		peer.ReportStall()
		peer.requestCheck()
	}
}

func (d *Directory) followInterfaces(ctx context.Context) {
	for {
		_, changed := d.config.Interfaces.Watch()
		select {
		case <-ctx.Done():
			return
		case <-changed:
			d.RefreshPeers()
		}
	}
}
