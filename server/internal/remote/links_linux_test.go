package remote_test

import (
	"net"
	"net/http"
	"net/http/httputil"
	"net/netip"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/interfaces"
	"plughop/server/internal/remote"
	"plughop/server/internal/servertest"
)

// twoLinks is a desktop that is paired with a host on both a cable and Wi-Fi.
type twoLinks struct {
	desktop
	directory                 *remote.Directory
	peer                      *remote.Peer
	cableAddress, wifiAddress netip.AddrPort
}

// Linux treats all of 127.0.0.0/8 as local, so a proxy on a second loopback address stands in for Wi-Fi.
func pairOnTwoLinks(t *testing.T) twoLinks {
	links := twoLinks{desktop: newDesktop(t)}
	links.interfaces = interfaces.List{newInterface(api.InterfaceKindCable, "127.0.0.1/32"), newInterface(api.InterfaceKindWifi, "127.0.0.2/32")}
	host := servertest.NewInstallation(t).StartServer()
	listener, err := net.Listen("tcp", "127.0.0.2:0")
	require.NoError(t, err)
	links.cableAddress, links.wifiAddress = getLoopbackAddress(host.Port), netip.MustParseAddrPort(listener.Addr().String())
	proxy := &http.Server{Handler: httputil.NewSingleHostReverseProxy(&url.URL{Scheme: "http", Host: links.cableAddress.String()})}
	go func() { _ = proxy.Serve(listener) }()
	t.Cleanup(func() { proxy.Close() })

	links.directory = links.startDirectory()
	links.peer = pairWithHost(t, links.directory, host)
	_, err = links.directory.AddAddress(t.Context(), links.wifiAddress)
	require.NoError(t, err)
	return links
}

func (l twoLinks) setPrefersWifi(prefersWifi bool) {
	l.prefersWifi.Store(prefersWifi)
	l.directory.RefreshPeers()
}

// waitForLink returns the device once it is connected through expectedLink.
func (l twoLinks) waitForLink(expectedLink remote.Link) (device remote.Device) {
	l.t.Helper()
	waitUntil(l.t, func() bool {
		device = l.peer.GetDevice()
		return device.Status == remote.StatusConnected && device.Link == expectedLink
	})
	return device
}

func TestPreferringWifiMovesTheConnectionFromTheCable(t *testing.T) {
	links := pairOnTwoLinks(t)
	links.waitForLink(remote.LinkCable)

	links.setPrefersWifi(true)

	assert.Equal(t, links.wifiAddress, links.waitForLink(remote.LinkWifi).Address)
}

func TestConnectionReturnsToTheCableWithoutThePreference(t *testing.T) {
	links := pairOnTwoLinks(t)
	links.setPrefersWifi(true)
	links.waitForLink(remote.LinkWifi)

	links.setPrefersWifi(false)

	assert.Equal(t, links.cableAddress, links.waitForLink(remote.LinkCable).Address)
}
