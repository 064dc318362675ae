// Package interfaces selects, classifies and monitors the computer's network interfaces.
package interfaces

import (
	"net"
	"net/netip"
	"os"
	"path/filepath"
	"slices"

	"plughop/server/api"
)

// cableDrivers carry IP over USB: Android's USB tethering and the iPhone's Personal Hotspot.
var cableDrivers = []string{"rndis_host", "cdc_ncm", "ipheth"}

// Interface is a selected network interface that is up.
type Interface struct {
	Name         string
	Kind         api.InterfaceKind
	HasCarrier   bool
	HasMulticast bool
	// Prefixes holds each of the interface's addresses with the length of its subnet.
	Prefixes []netip.Prefix
}

// List is the selected interfaces at one moment.
type List []Interface

// IsOnLink reports whether address is loopback or in the subnet of an interface.
func (l List) IsOnLink(address netip.Addr) bool {
	return address.IsLoopback() || slices.ContainsFunc(l, func(candidate Interface) bool {
		return slices.ContainsFunc(candidate.Prefixes, func(prefix netip.Prefix) bool {
			return prefix.Contains(address.WithZone(""))
		})
	})
}

// FindKind returns the kind of the interface that has localAddress.
func (l List) FindKind(localAddress netip.Addr) api.InterfaceKind {
	for _, candidate := range l {
		for _, prefix := range candidate.Prefixes {
			if prefix.Addr() == localAddress.WithZone("") {
				return candidate.Kind
			}
		}
	}
	return api.InterfaceKindOther
}

// Selection holds the user's choice of interfaces. A name need not exist yet.
type Selection struct {
	// Names is empty to select all but VPN tunnels. Loopback is always selected.
	Names []string
	// CableNames count as a cable whatever their driver.
	CableNames []string
}

// sysfs is Linux's directory of network interfaces. Other systems have none, so no interface has a
// known driver there.
type sysfs string

func (s Selection) isSelected(candidate net.Interface, system sysfs) bool {
	switch {
	case candidate.Flags&net.FlagUp == 0:
		return false
	case candidate.Flags&net.FlagLoopback != 0:
		return true
	case len(s.Names) > 0:
		return slices.Contains(s.Names, candidate.Name)
	default:
		isTunnel := candidate.Flags&net.FlagPointToPoint != 0 || len(candidate.HardwareAddr) == 0 ||
			system.hasAttribute(candidate.Name, "tun_flags")
		return !isTunnel || slices.Contains(s.CableNames, candidate.Name)
	}
}

func (s Selection) classifyInterface(candidate net.Interface, system sysfs) api.InterfaceKind {
	switch {
	case slices.Contains(s.CableNames, candidate.Name):
		return api.InterfaceKindCable
	case candidate.Flags&net.FlagLoopback != 0:
		return api.InterfaceKindLoopback
	case system.hasAttribute(candidate.Name, "wireless") || system.hasAttribute(candidate.Name, "phy80211"):
		return api.InterfaceKindWifi
	case slices.Contains(cableDrivers, system.getDriverName(candidate.Name)):
		return api.InterfaceKindCable
	default:
		return api.InterfaceKindOther
	}
}

func (s sysfs) hasAttribute(interfaceName, attribute string) bool {
	_, err := os.Lstat(filepath.Join(string(s), interfaceName, attribute))
	return err == nil
}

func (s sysfs) getDriverName(interfaceName string) string {
	target, err := os.Readlink(filepath.Join(string(s), interfaceName, "device", "driver"))
	if err != nil {
		return ""
	}
	return filepath.Base(target)
}
