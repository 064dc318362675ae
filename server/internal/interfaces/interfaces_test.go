package interfaces

import (
	"net"
	"net/netip"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
)

func createSysfs(t *testing.T) sysfs {
	root := t.TempDir()
	for name, driver := range map[string]string{"eth0": "e1000e", "wlan0": "iwlwifi", "usb0": "rndis_host", "enx0": "cdc_ncm", "eth1": "ipheth"} {
		require.NoError(t, os.MkdirAll(filepath.Join(root, name, "device"), 0o700))
		require.NoError(t, os.Symlink("../../bus/usb/drivers/"+driver, filepath.Join(root, name, "device", "driver")))
	}
	for _, attribute := range []string{"wlan0/wireless", "tap0/tun_flags"} {
		require.NoError(t, os.MkdirAll(filepath.Join(root, attribute), 0o700))
	}
	return sysfs(root)
}

func newEthernet(name string) net.Interface {
	return net.Interface{Name: name, Flags: net.FlagUp, HardwareAddr: make([]byte, 6)}
}

func listSelectedNames(t *testing.T, selection Selection) []string {
	system := createSysfs(t)
	var names []string
	for _, candidate := range []net.Interface{
		{Name: "lo", Flags: net.FlagUp | net.FlagLoopback},
		newEthernet("eth0"),
		newEthernet("tap0"),
		{Name: "wg0", Flags: net.FlagUp | net.FlagPointToPoint},
		{Name: "down0", HardwareAddr: make([]byte, 6)},
	} {
		if selection.isSelected(candidate, system) {
			names = append(names, candidate.Name)
		}
	}
	return names
}

func TestInterfaceIsClassifiedByDriver(t *testing.T) {
	system, selection := createSysfs(t), Selection{CableNames: []string{"veth0"}}

	for name, expectedKind := range map[string]api.InterfaceKind{
		"usb0":  api.InterfaceKindCable,
		"enx0":  api.InterfaceKindCable,
		"eth1":  api.InterfaceKindCable,
		"veth0": api.InterfaceKindCable,
		"wlan0": api.InterfaceKindWifi,
		"eth0":  api.InterfaceKindOther,
	} {
		assert.Equal(t, expectedKind, selection.classifyInterface(newEthernet(name), system), name)
	}
}

func TestDefaultSelectionLeavesOutTunnels(t *testing.T) {
	assert.Equal(t, []string{"lo", "eth0"}, listSelectedNames(t, Selection{}))
}

func TestNamedSelectionHasOnlyThoseInterfacesAndLoopback(t *testing.T) {
	assert.Equal(t, []string{"lo", "wg0"}, listSelectedNames(t, Selection{Names: []string{"wg0", "down0"}}))
}

func TestMonitorReadsRealLoopbackWithoutMulticast(t *testing.T) {
	monitor, err := NewMonitor(Selection{Names: []string{"lo"}})
	require.NoError(t, err)

	list, _ := monitor.Watch()

	require.Len(t, list, 1)
	assert.False(t, list[0].HasMulticast)
	assert.Equal(t, api.InterfaceKindLoopback, list.FindKind(netip.MustParseAddr("127.0.0.1")))
}
