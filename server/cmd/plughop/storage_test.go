package main

import (
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/apitest"
	"plughop/server/internal/database/databasetest"
	"plughop/server/internal/servertest"
)

// Test State keeps this controller's value only in its state, and scales its output by it.
const (
	volumeController = 7
	editedVolume     = 32
	editedLevel      = servertest.NoteLevel * float32(editedVolume) / 127
)

func saveEditedSound(session *servertest.Session) api.Sound {
	session.SendMIDI(0xb0, volumeController, editedVolume)
	session.RequireNoteLevel(editedLevel)
	request := api.SnapshotRequest{Action: api.SnapshotActionSave, Slot: new("last")}
	return servertest.RequireReply[api.SnapshotResponse](session, "snapshot", request).Sounds[0]
}

func startServerBehindProxy(t *testing.T) (*servertest.Server, *databasetest.Proxy) {
	installation, proxy := servertest.NewInstallation(t, "state"), databasetest.StartProxy(t)
	installation.DatabaseURL = proxy.URL
	return installation.StartServer(), proxy
}

func TestPairingAndSavedStateSurviveKilledServer(t *testing.T) {
	t.Parallel()
	installation := servertest.NewInstallation(t, "state")
	server := installation.StartServer()
	device := server.PairDevice()
	sound := saveEditedSound(server.ConnectPlayer(device).OpenPlugin(stateID))

	require.Error(t, server.Stop(syscall.SIGKILL))

	installation.StartServer().ConnectPlayer(device).OpenPlugin(stateID, sound).RequireNoteLevel(editedLevel)
}

func TestPlayerReconnectsAndRestoresStateDuringOutage(t *testing.T) {
	t.Parallel()
	server, proxy := startServerBehindProxy(t)
	device := server.PairDevice()
	session := server.ConnectPlayer(device).OpenPlugin(stateID)
	sound := saveEditedSound(session)

	proxy.SetOutage(databasetest.Hanging)

	session.RequireNoteLevel(editedLevel)
	server.ConnectPlayer(device).OpenPlugin(stateID, sound).RequireNoteLevel(editedLevel)
}

func TestServerRecoversAfterOutage(t *testing.T) {
	t.Parallel()
	server, proxy := startServerBehindProxy(t)
	session := server.ConnectPlayer(server.PairDevice()).OpenPlugin(stateID)
	proxy.SetOutage(databasetest.Refusing)
	saveEditedSound(session)
	pending, code := server.RequestCode(apitest.NewPhone())
	_, err := pending.SubmitCode(t.Context(), code)
	apitest.RequireErrorCode(t, api.ErrorCodeStorageUnavailable, err)

	proxy.SetOutage(databasetest.NoOutage)

	server.WaitForLog("database answers again; plugin states are saved")
	assert.NotEmpty(t, server.PairDevice().KeyID)
}

func TestServeNamesTheFixWhenPostgreSQLIsNotRunning(t *testing.T) {
	t.Parallel()
	installation := servertest.NewInstallation(t)
	installation.DatabaseURL = "postgres:///plughop?host=" + installation.HomeDirectory

	output, err := installation.RunSubcommand("serve", "--port=0")

	assert.Error(t, err)
	assert.Contains(t, output, "sudo systemctl start postgresql")
}
