package discovery

import (
	"context"
	"log/slog"
	"net"
	"net/netip"
	"time"

	"github.com/libp2p/zeroconf/v2"

	"plughop/server/api"
	"plughop/server/internal/interfaces"
)

const (
	// roundDuration bounds how long a host's new port goes unnoticed, because zeroconf reports each
	// service once per search.
	roundDuration = 3 * time.Second
	// maxAddressCount bounds the probes that one announcement can cause.
	maxAddressCount = 8
)

// Browser finds the hosts that announce themselves on the selected interfaces.
type Browser struct {
	Interfaces interfaces.Watcher
	Logger     *slog.Logger
}

// Run calls report for each announced IPv4 address, again in every round, until ctx ends. report must
// not block.
func (b Browser) Run(ctx context.Context, report func(netip.AddrPort)) {
	for ctx.Err() == nil {
		roundContext, cancel := context.WithTimeout(ctx, roundDuration)
		if err := b.browseServices(roundContext, report); err != nil && roundContext.Err() == nil {
			b.Logger.Debug("cannot search for devices", "error", err)
		}
		<-roundContext.Done()
		cancel()
	}
}

func (b Browser) browseServices(ctx context.Context, report func(netip.AddrPort)) error {
	list, _ := b.Interfaces.Watch()
	var selected []net.Interface
	for name := range selectLinks(list) {
		if found, err := net.InterfaceByName(name); err == nil {
			selected = append(selected, *found)
		}
	}
	// To zeroconf, an empty list means every interface.
	if len(selected) == 0 {
		return nil
	}

	entries := make(chan *zeroconf.ServiceEntry)
	result := make(chan error, 1)
	go func() {
		result <- zeroconf.Browse(ctx, api.ServiceType, "local", entries, zeroconf.SelectIPTraffic(zeroconf.IPv4), zeroconf.SelectIfaces(selected))
	}()
	for {
		select {
		case err := <-result:
			return err
		case entry, isOpen := <-entries:
			if !isOpen {
				return <-result
			}
			for _, ip := range entry.AddrIPv4[:min(len(entry.AddrIPv4), maxAddressCount)] {
				address, _ := netip.AddrFromSlice(ip.To4())
				report(netip.AddrPortFrom(address, uint16(entry.Port)))
			}
		}
	}
}
