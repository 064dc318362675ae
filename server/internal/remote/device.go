package remote

import (
	"net/netip"
	"slices"
	"time"

	"plughop/server/api"
)

// The codes of failures that the player detects itself. No host sends them.
const (
	ErrorCodeUnreachable         api.ErrorCode = "unreachable"
	ErrorCodeConnectionClosed    api.ErrorCode = "connection_closed"
	ErrorCodeIncompatibleVersion api.ErrorCode = "incompatible_version"
	ErrorCodeInvalidAddress      api.ErrorCode = "invalid_address"
)

var (
	// ErrUnreachable reports that the device answered at none of its addresses.
	ErrUnreachable = api.Errorf(ErrorCodeUnreachable, "Host did not respond")
	// ErrConnectionClosed reports that a Connection closed before a reply arrived.
	ErrConnectionClosed = api.Errorf(ErrorCodeConnectionClosed, "The connection closed")
	// ErrNotPaired reports that this server holds no key that the device accepts.
	ErrNotPaired = api.Errorf(api.ErrorCodeNotPaired, "This computer is not paired with the host")
)

// Status tells how far a device can be reached.
type Status string

const (
	// StatusFound means that the device answers over HTTP.
	StatusFound Status = "found"
	// StatusConnected means that the device has a Connection.
	StatusConnected Status = "connected"
	// StatusLost means that the device missed three pings, or has not answered yet.
	StatusLost Status = "lost"
)

// Link is the kind of network between two devices.
type Link string

const (
	LinkCable    Link = "cable"
	LinkWifi     Link = "wifi"
	LinkLoopback Link = "loopback"
)

// Device describes a Peer at one moment.
type Device struct {
	api.DeviceIdentity
	Link    Link
	Address netip.AddrPort
	// Latency is the rolling median of the ping's round trip, or 0 until the first answer.
	Latency         time.Duration
	Status          Status
	IsHelperPresent bool
	// IsPaired is true while this server holds a key that the device has not refused.
	IsPaired        bool
	ProtocolVersion int
}

// classifyLink combines how the two ends classify their own interfaces.
func classifyLink(localKind, remoteKind api.InterfaceKind) Link {
	for _, link := range []Link{LinkWifi, LinkCable, LinkLoopback} {
		if link == Link(localKind) || link == Link(remoteKind) {
			return link
		}
	}
	return LinkWifi
}

// rankLink returns a lower rank for a better link.
func rankLink(link Link, prefersWifi bool) int {
	if prefersWifi {
		return slices.Index([]Link{LinkLoopback, LinkWifi, LinkCable}, link)
	}
	return slices.Index([]Link{LinkLoopback, LinkCable, LinkWifi}, link)
}

func checkProtocolVersion(device Device) error {
	switch {
	case device.ProtocolVersion < api.ProtocolVersion:
		return api.Errorf(ErrorCodeIncompatibleVersion, "Update Plughop on %s to connect.", device.Name)
	case device.ProtocolVersion > api.ProtocolVersion:
		return api.Errorf(ErrorCodeIncompatibleVersion, "Update Plughop on this computer to connect.")
	default:
		return nil
	}
}

func hasErrorCode(err error, codes ...api.ErrorCode) bool {
	return err != nil && slices.Contains(codes, api.ToErrorBody(err).Code)
}
