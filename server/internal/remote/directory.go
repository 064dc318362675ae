// Package remote is the desktop's player: it finds other devices, pairs with them and keeps a control
// connection to each paired one. The desktop window and the DAW plugins share it.
package remote

import (
	"cmp"
	"context"
	"log/slog"
	"maps"
	"net/netip"
	"slices"
	"sync"
	"time"

	"plughop/server/api"
	"plughop/server/internal/interfaces"
	"plughop/server/internal/observable"
	"plughop/server/internal/pairing"
)

// idleTimeout keeps devices listed and connected while a window reloads or a DAW changes projects.
const idleTimeout = time.Minute

// Config holds the dependencies of a Directory.
type Config struct {
	Store      *Store
	Interfaces interfaces.Watcher
	// Browse reports announced addresses until ctx ends, as discovery.Browser.Run does.
	Browse func(ctx context.Context, report func(netip.AddrPort))
	// DescribeDevice describes this computer to a device on the link of localAddress.
	DescribeDevice func(localAddress netip.Addr) api.DeviceInfo
	// OwnKey is a key that this computer's endpoint accepts.
	OwnKey      pairing.Key
	GetOwnPort  func() int
	PrefersWifi func() bool
	Logger      *slog.Logger
}

// PairedHost is a device for which this server holds a key.
type PairedHost struct {
	api.DeviceIdentity
	PairedAt time.Time
}

// Directory holds the devices that this computer can play, itself included. It has peers, and causes
// network traffic, only while it is acquired. It is safe for concurrent use.
type Directory struct {
	config  Config
	ownID   api.UUID
	changes observable.Value[struct{}]

	// mutex guards the fields below. It is taken before a Peer's mutex.
	mutex     sync.Mutex
	userCount int
	isClosed  bool
	// ctx ends when the Directory becomes idle.
	ctx       context.Context
	cancel    context.CancelFunc
	peersByID map[api.UUID]*Peer
	// probedAddresses holds the announced addresses whose probe is pending.
	probedAddresses map[netip.AddrPort]bool
}

// NewDirectory returns an idle Directory. The caller must call Close.
func NewDirectory(config Config) *Directory {
	ctx, cancel := context.WithCancel(context.Background())
	cancel()
	return &Directory{
		config:          config,
		ownID:           config.Store.hostID,
		ctx:             ctx,
		cancel:          cancel,
		peersByID:       map[api.UUID]*Peer{},
		probedAddresses: map[netip.AddrPort]bool{},
	}
}

// Acquire makes the Directory search, ping and connect until a minute after the last release. On return,
// it lists this computer and every stored device.
func (d *Directory) Acquire() (release func()) {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	if d.userCount++; d.userCount == 1 && !d.isClosed {
		d.startLocked()
	}
	return sync.OnceFunc(func() { time.AfterFunc(idleTimeout, d.removeUser) })
}

func (d *Directory) startLocked() {
	d.ctx, d.cancel = context.WithCancel(context.Background())
	ownAddress := netip.AddrPortFrom(netip.MustParseAddr("127.0.0.1"), uint16(d.config.GetOwnPort()))
	d.addPeerLocked(deviceRecord{
		identity:  d.describeOwnDevice(ownAddress).Identity(),
		addresses: []knownAddress{{Address: ownAddress, InterfaceKind: api.InterfaceKindLoopback}},
	})
	for _, record := range d.config.Store.listRecords() {
		d.addPeerLocked(record)
	}
	go d.config.Browse(d.ctx, d.ProbeAddress)
	go d.followInterfaces(d.ctx)
}

func (d *Directory) removeUser() {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	if d.userCount--; d.userCount == 0 {
		d.stopLocked()
	}
}

func (d *Directory) stopLocked() {
	d.cancel()
	clear(d.peersByID)
	d.reportChange()
}

// Close sends each connection's queued messages and closes it.
func (d *Directory) Close() {
	peers, _ := d.WatchPeers()
	d.mutex.Lock()
	d.isClosed = true
	d.stopLocked()
	d.mutex.Unlock()
	for _, peer := range peers {
		if connection := peer.connection.Get(); connection != nil {
			<-connection.ctx.Done()
		}
	}
}

// WatchPeers returns every Peer in the order of their ids, and a channel that closes when the list, or
// any Peer's device, plugin list or connection, may have changed.
func (d *Directory) WatchPeers() ([]*Peer, <-chan struct{}) {
	_, changed := d.changes.Watch()
	d.mutex.Lock()
	defer d.mutex.Unlock()
	return slices.SortedFunc(maps.Values(d.peersByID), func(a, b *Peer) int { return cmp.Compare(a.id, b.id) }), changed
}

// FindPeer returns nil if the device is not listed. A device that leaves and returns has a new Peer.
func (d *Directory) FindPeer(deviceID api.UUID) *Peer {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	return d.peersByID[deviceID]
}

// ListPairedHosts returns the most recently paired device first.
func (d *Directory) ListPairedHosts() []PairedHost {
	var hosts []PairedHost
	for _, record := range d.config.Store.listRecords() {
		if len(record.keys) > 0 {
			hosts = append(hosts, PairedHost{DeviceIdentity: record.identity, PairedAt: record.pairedAt})
		}
	}
	slices.SortFunc(hosts, func(a, b PairedHost) int { return b.PairedAt.Compare(a.PairedAt) })
	return hosts
}

// ForgetDevice deletes the device's keys and addresses, and closes its connection.
func (d *Directory) ForgetDevice(ctx context.Context, deviceID api.UUID) error {
	if deviceID == d.ownID {
		return api.Errorf(api.ErrorCodeForbidden, "this computer cannot forget itself")
	}
	// The Peer goes first, so that it cannot store its addresses again.
	if peer := d.FindPeer(deviceID); peer != nil {
		d.removePeer(peer)
	}
	err := d.config.Store.deleteDevice(ctx, deviceID)
	if record, isKept := d.config.Store.findRecord(deviceID); isKept {
		d.findOrAddPeer(record)
	} else if rediscovered := d.FindPeer(deviceID); rediscovered != nil {
		// It may have connected with a key that is now deleted.
		d.removePeer(rediscovered)
	}
	d.reportChange()
	return err
}

func (d *Directory) findOrAddPeer(record deviceRecord) *Peer {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	if peer := d.peersByID[record.identity.ID]; peer != nil {
		return peer
	}
	return d.addPeerLocked(record)
}

// addPeerLocked does not list the Peer if the Directory is idle.
func (d *Directory) addPeerLocked(record deviceRecord) *Peer {
	identity := record.identity
	peer := &Peer{
		directory:     d,
		id:            identity.ID,
		checkRequests: make(chan struct{}, 1),
		info:          api.DeviceInfo{ID: identity.ID, Name: identity.Name, Kind: identity.Kind, ProtocolVersion: api.ProtocolVersion},
		currentRoute:  &route{},
	}
	for _, address := range record.addresses {
		peer.currentRoute = &route{knownAddress: address}
		peer.routes = append(peer.routes, peer.currentRoute)
	}
	peer.ctx, peer.cancel = context.WithCancel(d.ctx)
	if d.ctx.Err() == nil {
		d.peersByID[peer.id] = peer
		go peer.monitorDevice()
	}
	return peer
}

func (d *Directory) removePeer(peer *Peer) {
	defer d.reportChange()
	d.mutex.Lock()
	defer d.mutex.Unlock()
	peer.cancel()
	if d.peersByID[peer.id] == peer {
		delete(d.peersByID, peer.id)
	}
}

// listKeys returns the newest key first.
func (d *Directory) listKeys(deviceID api.UUID) []pairing.Key {
	if deviceID == d.ownID {
		return []pairing.Key{d.config.OwnKey}
	}
	record, _ := d.config.Store.findRecord(deviceID)
	return record.keys
}

func (d *Directory) describeOwnDevice(remoteAddress netip.AddrPort) api.DeviceInfo {
	return d.config.DescribeDevice(findLocalAddress(d.config.Interfaces, remoteAddress))
}

func (d *Directory) reportChange() {
	d.changes.Set(struct{}{})
}
