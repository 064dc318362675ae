package interfaces

import (
	"context"
	"fmt"
	"net"
	"net/netip"
	"reflect"
	"time"

	"plughop/server/internal/observable"
)

const (
	// pollInterval leaves most of the 1 s in which a session must return to a restored link.
	pollInterval = 250 * time.Millisecond
	linuxSysfs   = sysfs("/sys/class/net")
)

// Watcher is the read side of a Monitor.
type Watcher interface {
	// Watch returns the current interfaces and a channel that their next change closes.
	Watch() (List, <-chan struct{})
}

// Monitor tracks the selected interfaces. It polls, which works alike on every system.
type Monitor struct {
	selection Selection
	list      observable.Value[List]
}

// NewMonitor reads the interfaces once.
func NewMonitor(selection Selection) (*Monitor, error) {
	list, err := readInterfaces(selection)
	if err != nil {
		return nil, fmt.Errorf("list the network interfaces: %w", err)
	}
	monitor := &Monitor{selection: selection}
	monitor.list.Set(list)
	return monitor, nil
}

// Watch implements Watcher.
func (m *Monitor) Watch() (List, <-chan struct{}) {
	return m.list.Watch()
}

// Run keeps the list current until ctx ends.
func (m *Monitor) Run(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(pollInterval):
		}
		// A read can fail while an interface is being removed. The next one corrects it.
		if list, err := readInterfaces(m.selection); err == nil && !reflect.DeepEqual(list, m.list.Get()) {
			m.list.Set(list)
		}
	}
}

func readInterfaces(selection Selection) (List, error) {
	candidates, err := net.Interfaces()
	if err != nil {
		return nil, err
	}
	var list List
	for _, candidate := range candidates {
		if !selection.isSelected(candidate, linuxSysfs) {
			continue
		}
		prefixes, err := readPrefixes(candidate)
		if err != nil {
			return nil, err
		}
		list = append(list, Interface{
			Name:         candidate.Name,
			Kind:         selection.classifyInterface(candidate, linuxSysfs),
			HasCarrier:   candidate.Flags&net.FlagRunning != 0,
			HasMulticast: candidate.Flags&(net.FlagMulticast|net.FlagLoopback) == net.FlagMulticast,
			Prefixes:     prefixes,
		})
	}
	return list, nil
}

func readPrefixes(candidate net.Interface) ([]netip.Prefix, error) {
	addresses, err := candidate.Addrs()
	var prefixes []netip.Prefix
	for _, address := range addresses {
		if prefix, err := netip.ParsePrefix(address.String()); err == nil {
			prefixes = append(prefixes, prefix)
		}
	}
	return prefixes, err
}
