package main

import (
	"fmt"
	"os"
	"path/filepath"
	"syscall"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/api/local"
	"plughop/server/internal/apitest"
	"plughop/server/internal/database/databasetest"
	"plughop/server/internal/httpjson"
	"plughop/server/internal/servertest"
	"plughop/server/internal/testenv"
)

const (
	probeID  = servertest.TestPluginPrefix + "probe"
	faultsID = servertest.TestPluginPrefix + "faults"
	stateID  = servertest.TestPluginPrefix + "state"
)

func TestMain(m *testing.M) {
	databasetest.RunTests(m)
}

func TestPairedPlayerHearsCalfMonosynth(t *testing.T) {
	t.Parallel()
	installation := servertest.NewInstallation(t)
	require.NoError(t, os.Mkdir(installation.PluginDirectory, 0o700))
	calfPath := testenv.RequirePath(t, "/usr/lib/lv2/calf.lv2", "calf-plugins")
	require.NoError(t, os.Symlink(calfPath, filepath.Join(installation.PluginDirectory, "calf.lv2")))
	server := installation.StartServer()
	session := server.ConnectPlayer(server.PairDevice()).OpenPlugin("lv2:http://calf.sourceforge.net/plugins/Monosynth")

	session.HoldNote()

	assert.Eventually(t, func() bool {
		level, err := session.RenderBlock()
		return err == nil && level > 0.01
	}, servertest.Timeout, time.Millisecond)
}

func TestSessionMovesToSecondControlSocket(t *testing.T) {
	t.Parallel()
	server := servertest.NewInstallation(t, "probe").StartServer()
	device := server.PairDevice()
	first := server.ConnectPlayer(device).OpenPlugin(probeID)
	secondPlayer := server.ConnectPlayer(device)
	first.RequireNoteLevel(servertest.NoteLevel)

	second, err := secondPlayer.OpenSession(first.ID, api.OpenRequest{PluginID: probeID})
	require.NoError(t, err)
	first.Player.Socket.Abort()
	server.WaitForLog("player disconnected")

	assert.Equal(t, new(true), second.Opened.IsResumed)
	second.RequireNoteLevel(servertest.NoteLevel)
}

func TestShutdownTellsPlayerAndEndsWorker(t *testing.T) {
	t.Parallel()
	server := servertest.NewInstallation(t, "probe").StartServer()
	player := server.ConnectPlayer(server.PairDevice())
	player.OpenPlugin(probeID)
	sessions, err := httpjson.ReadResponse[[]local.HostedSession](server.ConnectAdministration().ListHostedSessions(t.Context()))
	require.NoError(t, err)

	require.NoError(t, server.Stop(syscall.SIGINT))

	assert.Equal(t, api.CloseReasonShutdown, servertest.WaitForMessage[api.CloseBody](player, "close").Reason)
	assert.Equal(t, websocket.StatusGoingAway, websocket.CloseStatus(player.WaitForClose()))
	assert.NoDirExists(t, fmt.Sprintf("/proc/%d", sessions[0].WorkerProcessID))
}

func TestOwnerStopsSession(t *testing.T) {
	t.Parallel()
	server := servertest.NewInstallation(t, "probe").StartServer()
	session := server.ConnectPlayer(server.PairDevice()).OpenPlugin(probeID)

	remaining, err := httpjson.ReadResponse[[]local.HostedSession](server.ConnectAdministration().StopHostedSession(t.Context(), session.ID))

	require.NoError(t, err)
	assert.Empty(t, remaining)
	assert.Equal(t, api.CloseReasonStoppedByOwner, servertest.WaitForMessage[api.CloseBody](session.Player, "close").Reason)
}

func TestOwnerSeesPendingPairingCode(t *testing.T) {
	t.Parallel()
	server := servertest.NewInstallation(t).StartServer()
	_, code := server.RequestCode(apitest.NewPhone())

	status, err := httpjson.ReadResponse[local.ServerStatus](server.ConnectAdministration().GetServerStatus(t.Context()))

	require.NoError(t, err)
	assert.Equal(t, code, status.PairingCodes[0].Code)
}

func TestServerWithoutWorkerSaysWhyItCannotHost(t *testing.T) {
	t.Parallel()
	installation := servertest.NewInstallation(t, "probe")
	installation.CopyPrograms("plughop")
	server := installation.StartServer()

	_, err := server.ConnectPlayer(server.PairDevice()).OpenSession(uuid.NewString(), api.OpenRequest{PluginID: probeID})

	apitest.RequireErrorCode(t, api.ErrorCodeHostingUnavailable, err)
	assert.Contains(t, *server.ListPlugins().HostingError, "plughop-worker is missing")
}

func TestSecondServerIsToldToUseAnotherDataDirectory(t *testing.T) {
	t.Parallel()
	installation := servertest.NewInstallation(t)
	installation.StartServer()

	output, err := installation.RunSubcommand("serve", "--port=0")

	assert.Error(t, err)
	assert.Contains(t, output, "already running")
}

func TestSecondServerIsToldToUseAnotherPort(t *testing.T) {
	t.Parallel()
	server := servertest.NewInstallation(t).StartServer()

	output, err := servertest.NewInstallation(t).RunSubcommand("serve", fmt.Sprint("--port=", server.Port))

	assert.Error(t, err)
	assert.Contains(t, output, "choose another with --port")
}
