package main

import (
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/api/local"
	"plughop/server/internal/apitest"
	"plughop/server/internal/cli"
	"plughop/server/internal/httpjson"
	"plughop/server/internal/servertest"
)

// updateSettings returns every setting.
func updateSettings(t *testing.T, server *servertest.Server, changes local.ServerSettings) local.ServerSettings {
	t.Helper()
	settings, err := httpjson.ReadResponse[local.ServerSettings](server.ConnectAdministration().UpdateSettings(t.Context(), changes))
	require.NoError(t, err)
	return settings
}

func TestNewNameReachesConnectedPlayers(t *testing.T) {
	t.Parallel()
	server := servertest.NewInstallation(t).StartServer()
	player := server.ConnectPlayer(server.PairDevice())

	updateSettings(t, server, local.ServerSettings{Name: new("Stage rig")})

	assert.Equal(t, "Stage rig", servertest.WaitForMessage[api.DeviceInfo](player, api.MessageTypeHello).Name)
}

func TestNewNameSurvivesARestart(t *testing.T) {
	t.Parallel()
	installation := servertest.NewInstallation(t)
	server := installation.StartServer()
	updateSettings(t, server, local.ServerSettings{Name: new("Stage rig")})
	require.NoError(t, server.Stop(syscall.SIGTERM))

	info, err := httpjson.ReadResponse[api.DeviceInfo](installation.StartServer().API.GetDeviceInfo(t.Context()))

	require.NoError(t, err)
	assert.Equal(t, "Stage rig", info.Name)
}

func TestInvisibleNameIsRefused(t *testing.T) {
	t.Parallel()
	client := servertest.NewInstallation(t).StartServer().ConnectAdministration()

	_, err := httpjson.ReadResponse[local.ServerSettings](client.UpdateSettings(t.Context(), local.ServerSettings{Name: new("\u200b")}))

	assert.Contains(t, apitest.RequireErrorCode(t, api.ErrorCodeInvalidMessage, err).Message, "no visible character")
}

func TestInvisibleNameFlagIsRefused(t *testing.T) {
	_, err := newHostConfig(&cli.Options{}, serveFlags{name: "\u200b"}, true)

	assert.EqualError(t, err, `--name "\u200b" has no visible character`)
}

func TestWifiPreferenceSurvivesARestart(t *testing.T) {
	t.Parallel()
	installation := servertest.NewInstallation(t)
	server := installation.StartServer()
	updateSettings(t, server, local.ServerSettings{PrefersWifi: new(true)})
	require.NoError(t, server.Stop(syscall.SIGTERM))

	settings := updateSettings(t, installation.StartServer(), local.ServerSettings{})

	assert.Equal(t, new(true), settings.PrefersWifi)
}
