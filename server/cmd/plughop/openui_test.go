package main

import (
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/api/local"
	"plughop/server/internal/control"
	"plughop/server/internal/httpjson"
	"plughop/server/internal/servertest"
)

func TestProgramWithoutAWindowSaysSoAndStartsNoServer(t *testing.T) {
	t.Parallel()
	installation := servertest.NewInstallation(t)

	output, err := installation.RunSubcommand("open-ui")

	require.Error(t, err)
	assert.Contains(t, output, "built without the desktop window")
	assert.NoFileExists(t, installation.DataDirectory.LogPath())
}

func TestNewNameReachesPlayersAndSurvivesARestart(t *testing.T) {
	t.Parallel()
	installation := servertest.NewInstallation(t)
	server := installation.StartServer()
	player := server.ConnectPlayer(server.PairDevice())

	changes := local.ServerSettings{Name: new("Stage rig")}
	_, err := httpjson.ReadResponse[local.ServerSettings](server.ConnectAdministration().UpdateSettings(t.Context(), changes))
	require.NoError(t, err)

	assert.Equal(t, "Stage rig", servertest.WaitForMessage[api.DeviceInfo](player, control.TypeHello).Name)
	require.NoError(t, server.Stop(syscall.SIGTERM))
	info, err := httpjson.ReadResponse[api.DeviceInfo](installation.StartServer().API.GetDeviceInfo(t.Context()))
	require.NoError(t, err)
	assert.Equal(t, "Stage rig", info.Name)
}
