package main

import (
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/apitest"
	"plughop/server/internal/control"
	"plughop/server/internal/database/databasetest"
	"plughop/server/internal/servertest"
)

const (
	probeID = servertest.TestPluginPrefix + "probe"
	// defaultGain is what the effect Test Gain multiplies by.
	defaultGain = 0.5
)

var gainChain = api.EffectsRequest{Effects: []api.EffectSlot{{InstanceID: 1, PluginID: servertest.TestPluginPrefix + "gain"}}}

func TestMain(m *testing.M) {
	databasetest.RunTests(m)
}

// newHelperInstallation has its own search path, and the default socket of serverInstallation.
func newHelperInstallation(t *testing.T, serverInstallation *servertest.Installation, pluginNames ...string) *servertest.Installation {
	installation := servertest.NewInstallation(t, pluginNames...)
	installation.DataDirectory = serverInstallation.DataDirectory
	return installation
}

func waitForHelperPresence(player *servertest.Player, isExpected bool) {
	for servertest.WaitForMessage[api.DeviceInfo](player, api.MessageTypeHello).HelperPresent != isExpected {
	}
}

func requireInstallMessage(t *testing.T, player *servertest.Player, pluginID api.PluginID) {
	t.Helper()
	_, err := player.OpenSession(uuid.NewString(), api.OpenRequest{PluginID: pluginID})
	require.Equal(t, "Install the desktop helper to open this plugin", apitest.RequireErrorCode(t, api.ErrorCodeHelperRequired, err).Message)
}

// connectWithHelper starts a server and a helper that each see only their own plugins.
func connectWithHelper(t *testing.T, serverPluginNames, helperPluginNames []string) *servertest.Player {
	installation := servertest.NewInstallation(t, serverPluginNames...)
	server := installation.StartServer()
	player := server.ConnectPlayer(server.PairDevice())
	newHelperInstallation(t, installation, helperPluginNames...).StartHelper()
	waitForHelperPresence(player, true)
	return player
}

func TestInstrumentThatOnlyHelperSeesPlays(t *testing.T) {
	t.Parallel()
	player := connectWithHelper(t, nil, []string{"probe"})

	player.OpenPlugin(probeID).RequireNoteLevel(servertest.NoteLevel)
}

func TestGatedEffectProcessesOrdinaryInstrument(t *testing.T) {
	t.Parallel()
	session := connectWithHelper(t, []string{"probe"}, []string{"probe", "gain"}).OpenPlugin(probeID)

	servertest.RequireReply[api.ChainUpdate](session, "effects", gainChain)

	session.RequireNoteLevel(servertest.NoteLevel * defaultGain)
}

func TestHelperRefusesPluginOutsideItsOwnScan(t *testing.T) {
	t.Parallel()
	session := connectWithHelper(t, []string{"probe"}, []string{"gain"}).OpenPlugin(probeID)

	_, err := servertest.Request[api.ChainUpdate](session.Player, control.Message{Type: "effects", SessionID: session.ID, Body: gainChain})

	assert.ErrorContains(t, err, "helper")
	session.RequireNoteLevel(servertest.NoteLevel)
}

func TestCatalogRemembersGatedPluginWhileHelperIsOff(t *testing.T) {
	t.Parallel()
	installation := servertest.NewInstallation(t)
	helper := newHelperInstallation(t, installation, "probe").StartHelper()
	server := installation.StartServer()
	device := server.PairDevice()
	require.Eventually(t, func() bool { return len(server.ListPlugins().Plugins) == 1 }, servertest.Timeout, 20*time.Millisecond)
	player := server.ConnectPlayer(device)

	require.NoError(t, helper.Stop(syscall.SIGTERM))
	waitForHelperPresence(player, false)
	require.NoError(t, server.Stop(syscall.SIGTERM))
	server = installation.StartServer()

	listed := server.ListPlugins().Plugins[0]
	assert.Equal(t, "Test Probe", listed.Name)
	assert.True(t, listed.NeedsHelper)
	requireInstallMessage(t, server.ConnectPlayer(device), probeID)
}

func TestUnknownAllowedUserIsNamed(t *testing.T) {
	_, err := resolveUserIDs([]string{"root", "1000", "no-such-user"})

	assert.ErrorContains(t, err, `"no-such-user"`)
}
