package remote

import (
	"net/netip"
	"slices"
	"time"

	"plughop/server/api"
	"plughop/server/internal/interfaces"
)

const (
	// latencyWindowSize is ten seconds of pings: two outliers do not move the median.
	latencyWindowSize = 5
	// routeRetention keeps an unlisted address for longer than a session reconnects.
	routeRetention = time.Minute
	// maxRouteCount is twice the maxItems of DeviceInfo.addresses.
	maxRouteCount = 64
)

// latencyWindow holds the latest round trips.
type latencyWindow []time.Duration

func (w *latencyWindow) addSample(roundTrip time.Duration) {
	*w = append((*w)[max(len(*w)-latencyWindowSize+1, 0):], roundTrip)
}

// getMedian returns 0 if there is no sample.
func (w latencyWindow) getMedian() time.Duration {
	if len(w) == 0 {
		return 0
	}
	return slices.Sorted(slices.Values(w))[len(w)/2]
}

// route is one address of a device. Its Peer's mutex guards every field but Address, which is constant.
type route struct {
	knownAddress
	latency      latencyWindow
	lastAnswerAt time.Time
	// isReachable is true if the latest probe was answered.
	isReachable bool
	// hasRefusedKeys is kept per address, because whoever answers there has not proved its identity.
	hasRefusedKeys bool
}

func (r *route) recordAnswer(roundTrip time.Duration) {
	r.isReachable, r.lastAnswerAt = true, time.Now()
	r.latency.addSample(roundTrip)
}

// routeTable holds the known addresses of one device.
type routeTable []*route

func (t routeTable) findRoute(address netip.AddrPort) *route {
	if index := slices.IndexFunc(t, func(candidate *route) bool { return candidate.Address == address }); index >= 0 {
		return t[index]
	}
	return nil
}

// addRoute returns the existing route if there is one. A full table does not keep a new one.
func (t *routeTable) addRoute(address netip.AddrPort, remoteKind api.InterfaceKind) *route {
	added := t.findRoute(address)
	if added == nil {
		added = &route{knownAddress: knownAddress{Address: address}}
		if len(*t) < maxRouteCount {
			*t = append(*t, added)
		}
	}
	added.InterfaceKind = remoteKind
	return added
}

// applyAddressList adds the addresses that the device lists, and drops each other one that was not typed
// and no longer answers.
func (t *routeTable) applyAddressList(addresses []api.DeviceAddress) {
	var listed []*route
	for _, entry := range addresses {
		// The other device's loopback address would lead to this computer.
		if address, err := netip.ParseAddr(entry.Address); err == nil && address.Is4() && !address.IsLoopback() {
			listed = append(listed, t.addRoute(netip.AddrPortFrom(address, uint16(entry.Port)), entry.InterfaceKind))
		}
	}
	*t = slices.DeleteFunc(*t, func(candidate *route) bool {
		return !slices.Contains(listed, candidate) && !candidate.IsTyped && time.Since(candidate.lastAnswerAt) > routeRetention
	})
}

func (t routeTable) listAddresses() []knownAddress {
	addresses := make([]knownAddress, len(t))
	for index, known := range t {
		addresses[index] = known.knownAddress
	}
	return addresses
}

// findLocalAddress returns this computer's address on the link of remoteAddress. The result is invalid
// for an address whose packets would leave through a router.
func findLocalAddress(watcher interfaces.Watcher, remoteAddress netip.AddrPort) netip.Addr {
	list, _ := watcher.Watch()
	for _, candidate := range list {
		for _, prefix := range candidate.Prefixes {
			if prefix.Contains(remoteAddress.Addr()) {
				return prefix.Addr()
			}
		}
	}
	return netip.Addr{}
}
