//go:build slowplugins && linux

package main

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/control"
	"plughop/server/internal/helper"
	"plughop/server/internal/servertest"
	"plughop/server/internal/testenv"
)

const helperUserID = 65534

// twoUsers is a server and a helper with one search path, in which only the helper's user may read bundles.
type twoUsers struct {
	server, helper *servertest.Installation
}

func newTwoUsers(t *testing.T) twoUsers {
	if os.Getuid() != 0 {
		testenv.SkipOutsideCI(t, "starting the helper as another user needs root")
	}
	users := twoUsers{server: servertest.NewInstallation(t), helper: servertest.NewInstallation(t)}
	// In a user namespace the server keeps its database role, but may not read another user's files.
	onlyRoot := []syscall.SysProcIDMap{{Size: 1}}
	users.server.ProcessAttributes = &syscall.SysProcAttr{Cloneflags: syscall.CLONE_NEWUSER, UidMappings: onlyRoot, GidMappings: onlyRoot}
	users.server.PluginDirectory = users.helper.PluginDirectory

	users.helper.ProcessAttributes = &syscall.SysProcAttr{Credential: &syscall.Credential{Uid: helperUserID, Gid: helperUserID}}
	users.helper.CopyPrograms("plughop-helper", "plughop-worker")
	require.NoError(t, os.Chown(users.helper.HomeDirectory, helperUserID, helperUserID))
	require.NoError(t, os.Chmod(users.helper.HomeDirectory, 0o755))
	require.NoError(t, os.Mkdir(users.helper.PluginDirectory, 0o755))
	return users
}

func (u twoUsers) installGatedBundle(t *testing.T, sourcePath string) {
	bundlePath := filepath.Join(u.helper.PluginDirectory, filepath.Base(sourcePath))
	require.NoError(t, exec.Command("cp", "-r", sourcePath, bundlePath).Run())
	require.NoError(t, os.Chown(bundlePath, helperUserID, helperUserID))
	require.NoError(t, os.Chmod(bundlePath, 0o700))
}

func (u twoUsers) startServer() *servertest.Server {
	return u.server.StartServer(fmt.Sprint("--helper-socket=", u.helper.DataDirectory.HelperSocketPath()))
}

func TestGatedPluginOpensOnceTheHelperRuns(t *testing.T) {
	t.Parallel()
	users := newTwoUsers(t)
	users.installGatedBundle(t, filepath.Join(testenv.BuildTestPlugins(t, "lv2"), "lv2", "probe.lv2"))
	server := users.startServer()
	player := server.ConnectPlayer(server.PairDevice())

	unread := server.ListPlugins().Plugins[0]
	assert.Equal(t, "probe", unread.Name)
	assert.Equal(t, api.PluginKindUnknown, unread.Kind)
	assert.True(t, unread.NeedsHelper)
	requireInstallMessage(t, player, unread.ID)

	users.helper.StartHelper("--allow-users=root")
	waitForHelperPresence(player, true)

	player.OpenPlugin(unread.ID).RequireNoteLevel(servertest.NoteLevel)
	player.OpenPlugin(probeID).RequireNoteLevel(servertest.NoteLevel)
}

func TestWindowOfGatedPluginIsStreamed(t *testing.T) {
	t.Parallel()
	testenv.RequireCommand(t, "Xvfb", "xvfb")
	users := newTwoUsers(t)
	users.installGatedBundle(t, filepath.Join(testenv.BuildTestPlugins(t, "dpf"), "clap", "dpf_synth.clap"))
	server := users.startServer()
	player := server.ConnectPlayer(server.PairDevice())
	users.helper.StartHelper("--allow-users=root")
	waitForHelperPresence(player, true)
	session := player.OpenPlugin(server.ListPlugins().Plugins[0].ID)

	player.Send(control.Message{Type: "window", SessionID: session.ID, Body: api.WindowRequest{InstanceID: new(0)}})

	frame := servertest.WaitForMessage[api.WindowFrame](player, "window-frame")
	assert.Equal(t, 400, frame.Width)
	assert.NotEmpty(t, frame.Tiles)
}

func TestHelperRefusesUserWhoIsNotAllowed(t *testing.T) {
	t.Parallel()
	users := newTwoUsers(t)
	users.helper.StartHelper("--allow-users=1")

	_, err := helper.Client{SocketPath: users.helper.DataDirectory.HelperSocketPath()}.LaunchWorker(t.Context())

	assert.ErrorContains(t, err, "user id 0 is not permitted")
}
