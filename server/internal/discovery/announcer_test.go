package discovery

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"

	"plughop/server/internal/interfaces"
)

func TestOnlyConnectedMulticastInterfacesWithIPv4AreAnnouncedOn(t *testing.T) {
	ipv4, ipv6 := netip.MustParsePrefix("192.0.2.1/24"), netip.MustParsePrefix("fe80::1/64")

	selected := selectLinks(interfaces.List{
		{Name: "wlan0", HasCarrier: true, HasMulticast: true, Prefixes: []netip.Prefix{ipv4, ipv6}},
		{Name: "no multicast", HasCarrier: true, Prefixes: []netip.Prefix{ipv4}},
		{Name: "no carrier", HasMulticast: true, Prefixes: []netip.Prefix{ipv4}},
		{Name: "no lease", HasCarrier: true, HasMulticast: true, Prefixes: []netip.Prefix{ipv6}},
	})

	assert.Equal(t, links{"wlan0": {ipv4.Addr()}}, selected)
}
