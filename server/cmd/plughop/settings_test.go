package main

import (
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/api/local"
	"plughop/server/internal/httpjson"
	"plughop/server/internal/servertest"
)

func renameServer(t *testing.T, server *servertest.Server, name string) {
	t.Helper()
	changes := local.ServerSettings{Name: &name}
	_, err := httpjson.ReadResponse[local.ServerSettings](server.ConnectAdministration().UpdateSettings(t.Context(), changes))
	require.NoError(t, err)
}

func TestNewNameReachesConnectedPlayers(t *testing.T) {
	t.Parallel()
	server := servertest.NewInstallation(t).StartServer()
	player := server.ConnectPlayer(server.PairDevice())

	renameServer(t, server, "Stage rig")

	assert.Equal(t, "Stage rig", servertest.WaitForMessage[api.DeviceInfo](player, api.MessageTypeHello).Name)
}

func TestNewNameSurvivesARestart(t *testing.T) {
	t.Parallel()
	installation := servertest.NewInstallation(t)
	server := installation.StartServer()
	renameServer(t, server, "Stage rig")
	require.NoError(t, server.Stop(syscall.SIGTERM))

	info, err := httpjson.ReadResponse[api.DeviceInfo](installation.StartServer().API.GetDeviceInfo(t.Context()))

	require.NoError(t, err)
	assert.Equal(t, "Stage rig", info.Name)
}
