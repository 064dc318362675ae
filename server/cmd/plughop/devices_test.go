package main

import (
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/api/local"
	"plughop/server/internal/apitest"
	"plughop/server/internal/servertest"
)

func TestListDevicesShowsConnectedDevice(t *testing.T) {
	t.Parallel()
	installation := servertest.NewInstallation(t)
	server := installation.StartServer()
	device := server.PairDevice()
	server.ConnectPlayer(device)

	output, err := installation.RunSubcommand("list-devices")

	require.NoError(t, err, output)
	assert.Regexp(t, device.Identity.Name+" +phone .* connected +"+device.Identity.ID, output)
}

func TestUnpairDeviceClosesItsSessionAndRevokesItsKey(t *testing.T) {
	t.Parallel()
	installation := servertest.NewInstallation(t, "probe")
	server := installation.StartServer()
	device := server.PairDevice()
	player := server.ConnectPlayer(device).OpenPlugin(probeID).Player

	output, err := installation.RunSubcommand("unpair-device", device.Identity.Name)

	require.NoError(t, err, output)
	assert.Equal(t, api.CloseReasonUnpaired, servertest.WaitForMessage[api.CloseBody](player, "close").Reason)
	assert.ErrorContains(t, player.WaitForClose(), "unpaired")
	_, err = server.DialControlSocket(device)
	apitest.RequireErrorCode(t, api.ErrorCodeNotPaired, err)
}

func TestUnpairDeviceWorksWithoutRunningServer(t *testing.T) {
	t.Parallel()
	installation := servertest.NewInstallation(t)
	server := installation.StartServer()
	device := server.PairDevice()
	require.NoError(t, server.Stop(syscall.SIGTERM))

	output, err := installation.RunSubcommand("unpair-device", device.Identity.ID)

	require.NoError(t, err, output)
	_, err = installation.StartServer().DialControlSocket(device)
	apitest.RequireErrorCode(t, api.ErrorCodeNotPaired, err)
}

func TestFindDeviceRefusesAmbiguousName(t *testing.T) {
	_, err := findDevice([]local.PairedDevice{{ID: "a", Name: "iPhone"}, {ID: "b", Name: "iPhone"}}, "iphone")

	assert.ErrorContains(t, err, "2 paired devices")
}
