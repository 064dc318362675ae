package remote

import (
	"context"
	"slices"
	"sync"
	"time"

	"golang.org/x/sync/singleflight"

	"plughop/server/api"
	"plughop/server/internal/control"
	"plughop/server/internal/observable"
	"plughop/server/internal/printable"
)

// Peer is one host, whatever its addresses. While it is paired, it keeps one Connection on the best link
// that works. It is safe for concurrent use.
type Peer struct {
	directory *Directory
	id        api.UUID
	// ctx ends when the Peer leaves its Directory.
	ctx    context.Context
	cancel context.CancelFunc
	// checkRequests starts the next check of the routes early.
	checkRequests chan struct{}
	// pendingTasks merges concurrent dials of one address, and concurrent downloads of the plugin list.
	pendingTasks singleflight.Group
	pluginList   observable.Value[*api.PluginList]

	// mutex guards the fields below, each route, and each change of connection. It is not held during I/O.
	mutex      sync.Mutex
	connection observable.Value[*Connection]
	info       api.DeviceInfo
	routes     routeTable
	// currentRoute is the connection's route, or without a connection the best one that answered last.
	currentRoute *route
	lastAnswerAt time.Time
	// isStalled is true while a ping on the connection is overdue.
	isStalled      bool
	recoveryEndsAt time.Time
}

// GetDevice returns the peer's current description.
func (p *Peer) GetDevice() Device {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	device := Device{
		DeviceIdentity:  p.info.Identity(),
		Link:            p.classifyRouteLocked(p.currentRoute),
		Address:         p.currentRoute.Address,
		Latency:         p.currentRoute.latency.getMedian(),
		Status:          StatusFound,
		IsHelperPresent: p.info.HelperPresent,
		IsPaired:        p.isPairedLocked(),
		ProtocolVersion: p.info.ProtocolVersion,
	}
	if connection := p.connection.Get(); connection != nil {
		device.Status, device.Link = StatusConnected, connection.Link
	}
	if p.isLostLocked() {
		device.Status = StatusLost
	}
	return device
}

// WatchPluginList returns the host's plugins, or nil until they have arrived, and a channel that their
// next change closes.
func (p *Peer) WatchPluginList() (*api.PluginList, <-chan struct{}) {
	return p.pluginList.Watch()
}

// WatchConnection returns the current Connection, or nil, and a channel that its next change closes.
// After a move to another link the previous Connection stays open for 2 s, during which its sessions
// resume on the new one by repeating `open`.
func (p *Peer) WatchConnection() (*Connection, <-chan struct{}) {
	return p.connection.Watch()
}

func (p *Peer) isLostLocked() bool {
	return time.Since(p.lastAnswerAt) > lossTimeout
}

func (p *Peer) isHealthyLocked() bool {
	return p.connection.Get() != nil && !p.isStalled
}

func (p *Peer) isPairedLocked() bool {
	isRefused := slices.ContainsFunc(p.routes, func(known *route) bool { return known.hasRefusedKeys }) &&
		!slices.ContainsFunc(p.routes, func(known *route) bool { return known.isReachable && !known.hasRefusedKeys })
	return len(p.directory.listKeys(p.id)) > 0 && (p.connection.Get() != nil || !isRefused)
}

func (p *Peer) classifyRouteLocked(known *route) Link {
	watcher := p.directory.config.Interfaces
	list, _ := watcher.Watch()
	return classifyLink(list.FindKind(findLocalAddress(watcher, known.Address)), known.InterfaceKind)
}

// isImprovementLocked reports whether a connection on candidate should replace the current one.
func (p *Peer) isImprovementLocked(candidate *route) bool {
	return !p.isHealthyLocked() || p.isBetterLinkLocked(candidate)
}

func (p *Peer) isBetterLinkLocked(candidate *route) bool {
	prefersWifi := p.directory.config.PrefersWifi()
	return rankLink(p.classifyRouteLocked(candidate), prefersWifi) < rankLink(p.classifyRouteLocked(p.currentRoute), prefersWifi)
}

// recordProbe notes that the device answered over HTTP, and returns the route on which it did.
func (p *Peer) recordProbe(result probeResult) *route {
	defer p.directory.reportChange()
	p.mutex.Lock()
	defer p.mutex.Unlock()
	answered := p.routes.addRoute(result.address, result.info.InterfaceKind)
	answered.recordAnswer(result.roundTrip)
	// Anyone can answer over HTTP, so an authenticated connection takes precedence.
	if p.connection.Get() == nil {
		if !p.currentRoute.isReachable || p.isBetterLinkLocked(answered) {
			p.currentRoute = answered
		}
		p.applyInfoLocked(result.info)
	}
	return answered
}

func (p *Peer) applyInfoLocked(info api.DeviceInfo) {
	info.Name = printable.SanitizeText(info.Name)
	p.info = info
	// This computer is always reached through loopback.
	if p.id != p.directory.ownID {
		p.routes.applyAddressList(info.Addresses)
	}
	p.recordAnswerLocked()
}

// recordAnswerLocked also downloads a stale plugin list, so each ping retries a failed download.
func (p *Peer) recordAnswerLocked() {
	p.lastAnswerAt = time.Now()
	list := p.pluginList.Get()
	if p.info.ProtocolVersion == api.ProtocolVersion && (list == nil || list.Revision != p.info.CatalogRevision) {
		p.pendingTasks.DoChan("plugin list", func() (any, error) { return nil, p.refreshPluginList() })
	}
}

func (p *Peer) refreshPluginList() (err error) {
	ctx, cancel := context.WithTimeout(p.ctx, requestTimeout)
	defer cancel()
	var list api.PluginList
	if connection := p.connection.Get(); connection != nil {
		list, err = Request[api.PluginList](ctx, connection, control.Message{Type: api.MessageTypeList, Body: api.EmptyBody{}})
	} else {
		list, err = downloadPluginList(ctx, p.GetDevice().Address)
	}
	if err == nil {
		p.pluginList.Set(&list)
		p.directory.reportChange()
	}
	return err
}

// saveRecord stores the device's name and addresses. It fails once the device has been forgotten.
func (p *Peer) saveRecord() error {
	identity := p.GetDevice().DeviceIdentity
	p.mutex.Lock()
	addresses := p.routes.listAddresses()
	p.mutex.Unlock()
	return p.directory.config.Store.saveDevice(p.ctx, identity, addresses)
}
