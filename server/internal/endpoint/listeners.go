package endpoint

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/netip"
	"slices"
	"time"

	"plughop/server/api"
	"plughop/server/internal/interfaces"
	"plughop/server/internal/observable"
)

const (
	// listenRetryInterval covers a new IPv6 address, which cannot be bound during duplicate detection.
	listenRetryInterval = time.Second
	// maxAddressCount is the maxItems of DeviceInfo.addresses.
	maxAddressCount = 32
)

// listenerSet keeps one listener on each address of the selected interfaces. After start, only
// followInterfaces changes it.
type listenerSet struct {
	server  *http.Server
	logger  *slog.Logger
	sources *sourceTable
	// port is fixed before the first listener serves.
	port               uint16
	listenersByAddress map[netip.Addr]net.Listener
	// addresses holds the listening addresses that are worth telling a peer.
	addresses observable.Value[[]api.DeviceAddress]
}

type localAddress struct {
	address netip.Addr
	owner   interfaces.Interface
}

func newListenerSet(server *http.Server, sources *sourceTable, logger *slog.Logger) *listenerSet {
	return &listenerSet{
		server:             server,
		logger:             logger,
		sources:            sources,
		listenersByAddress: map[netip.Addr]net.Listener{},
	}
}

// start fails unless it can listen on the first address, which is normally 127.0.0.1.
func (s *listenerSet) start(list interfaces.List, port int) error {
	locals := listLocalAddresses(list)
	if len(locals) == 0 {
		return errors.New("no network interface has an address, not even loopback")
	}
	listener, err := listenOnAddress(locals[0].address, uint16(port))
	if err != nil {
		return fmt.Errorf("cannot use port %d; choose another with --port: %w", port, err)
	}
	s.port = listener.Addr().(*net.TCPAddr).AddrPort().Port()
	s.serveListener(locals[0].address, listener)
	s.updateListeners(list)
	return nil
}

func (s *listenerSet) followInterfaces(ctx context.Context, watcher interfaces.Watcher) {
	for {
		list, changed := watcher.Watch()
		previous := removeLoopback(s.addresses.Get())
		s.updateListeners(list)
		if current := removeLoopback(s.addresses.Get()); !slices.Equal(current, previous) {
			s.logger.Info("addresses changed", "addresses", FormatAddresses(current))
		}
		select {
		case <-ctx.Done():
			return
		case <-changed:
		case <-time.After(listenRetryInterval):
		}
	}
}

func (s *listenerSet) updateListeners(list interfaces.List) {
	locals := listLocalAddresses(list)
	for address, listener := range s.listenersByAddress {
		if !slices.ContainsFunc(locals, func(local localAddress) bool { return local.address == address }) {
			listener.Close()
			delete(s.listenersByAddress, address)
		}
	}

	addresses := []api.DeviceAddress{}
	for _, local := range locals {
		if s.listenersByAddress[local.address] == nil {
			listener, err := listenOnAddress(local.address, s.port)
			if err != nil {
				s.logger.Debug("cannot listen yet", "error", err)
				continue
			}
			s.serveListener(local.address, listener)
		}
		// A zone names one of this computer's interfaces, so it means nothing to a peer.
		if local.owner.HasCarrier && local.address.Zone() == "" && len(addresses) < maxAddressCount {
			addresses = append(addresses, api.DeviceAddress{Address: local.address.String(), Port: int(s.port), InterfaceKind: local.owner.Kind})
		}
	}
	if !slices.Equal(addresses, s.addresses.Get()) {
		s.addresses.Set(addresses)
	}
}

func (s *listenerSet) serveListener(address netip.Addr, listener *net.TCPListener) {
	s.listenersByAddress[address] = listener
	go func() {
		err := s.server.Serve(limitedListener{TCPListener: listener, sources: s.sources})
		if !errors.Is(err, net.ErrClosed) && !errors.Is(err, http.ErrServerClosed) {
			s.logger.Error("listener failed", "address", address, "error", err)
		}
	}()
}

// listenOnAddress returns a listener whose connections have TCP_NODELAY, which is Go's default.
func listenOnAddress(address netip.Addr, port uint16) (*net.TCPListener, error) {
	return net.ListenTCP("tcp", net.TCPAddrFromAddrPort(netip.AddrPortFrom(address, port)))
}

// listLocalAddresses returns the IPv4 addresses before the IPv6 ones.
func listLocalAddresses(list interfaces.List) []localAddress {
	var locals []localAddress
	for _, owner := range list {
		for _, prefix := range owner.Prefixes {
			address := prefix.Addr()
			if address.Is6() && address.IsLinkLocalUnicast() {
				address = address.WithZone(owner.Name)
			}
			locals = append(locals, localAddress{address: address, owner: owner})
		}
	}
	slices.SortStableFunc(locals, func(a, b localAddress) int { return a.address.BitLen() - b.address.BitLen() })
	return locals
}

// removeLoopback never returns nil, which would marshal to null.
func removeLoopback(addresses []api.DeviceAddress) []api.DeviceAddress {
	return slices.DeleteFunc(append([]api.DeviceAddress{}, addresses...), func(address api.DeviceAddress) bool {
		return net.ParseIP(address.Address).IsLoopback()
	})
}

// FormatAddresses returns each address as a user would type it, with a note if it is a cable's.
func FormatAddresses(addresses []api.DeviceAddress) []string {
	texts := make([]string, len(addresses))
	for index, address := range addresses {
		texts[index] = address.Address
		if address.InterfaceKind == api.InterfaceKindCable {
			texts[index] += "(cable)"
		}
	}
	return texts
}
