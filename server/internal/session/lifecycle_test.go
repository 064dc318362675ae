package session_test

import (
	"context"
	"net"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/audiomessage"
	"plughop/server/internal/session"
	"plughop/server/internal/worker"
)

const (
	crashNote = 0
	hangNote  = 1
)

var probeRequest = api.OpenRequest{PluginID: probeID, SampleRate: sampleRate}

// stalledCatalog keeps each session in the state loading.
type stalledCatalog struct{}

func (stalledCatalog) FindPlugin(ctx context.Context, _ api.PluginID) (session.InstalledPlugin, error) {
	<-ctx.Done()
	return session.InstalledPlugin{}, ctx.Err()
}

func useStalledCatalog(config *session.Config) { config.Catalog = stalledCatalog{} }

func TestUnknownPluginFailsAndLeavesNoSession(t *testing.T) {
	t.Parallel()
	player := startHost(t).connectPlayer()
	id := player.beginOpen(api.OpenRequest{PluginID: "lv2:missing", SampleRate: sampleRate})
	assert.Equal(t, api.ErrorCodePluginNotFound, waitForBody[api.ErrorBody](player, id, "error").Code)
	assert.Empty(t, player.host.ListSessions())
}

func TestResumeKeepsTheWorkerAndAnUnrenderedEdit(t *testing.T) {
	t.Parallel()
	host := startHost(t)
	player := host.openPlugin(probeID)
	sessions := host.ListSessions()
	player.setParameter(0, levelIndex, 0.75)
	host.DetachConnection(player)
	assert.False(t, host.ListSessions()[0].IsAttached)

	player = player.reconnect()
	assert.True(t, *player.opened.IsResumed)
	assert.Equal(t, 0.75, player.opened.Chain.Instances[0].Parameters[levelIndex].Value)
	assert.Equal(t, sessions, host.ListSessions())
}

func TestResumeReleasesKeysAndSustain(t *testing.T) {
	t.Parallel()
	player := startHost(t).openPlugin(probeID)
	player.sendMIDI(0xB0, 64, 127)
	player.playNote()
	require.Equal(t, 0.5, player.renderLevel())

	assert.Zero(t, player.reconnect().renderLevel())
}

func TestNotesAreReleasedWhenRenderRequestsStopForOneSecond(t *testing.T) {
	t.Parallel()
	player := startHost(t).openPlugin(probeID)
	player.playNote()
	require.Equal(t, 0.5, player.renderLevel())
	waitUntil(t, "a pause releases the note", func() bool {
		time.Sleep(1200 * time.Millisecond)
		return player.renderLevel() == 0
	})
}

func TestPreviousConnectionLosesTheSessionAfterAHandover(t *testing.T) {
	t.Parallel()
	previous := startHost(t).openPlugin(probeID)
	previous.renderFrames(1)
	current := previous.reconnect()

	assert.ErrorIs(t, receiveValue(t, previous.socket.result), net.ErrClosed)
	assert.Equal(t, api.ErrorCodeSessionNotFound, previous.requestError("volume", api.VolumeBody{GainDB: -60}).Code)
	previous.host.DetachConnection(previous)
	current.playNote()
	assert.Equal(t, 0.5, current.renderLevel())
}

func TestAnotherKeyCannotReachASession(t *testing.T) {
	t.Parallel()
	host := startHost(t, useStalledCatalog)
	owner, other := host.connectPlayer(), host.connectPlayer()
	owner.beginOpen(probeRequest)
	other.sessionID = owner.sessionID

	assert.Equal(t, api.ErrorCodeSessionNotFound, other.requestError("close", api.EmptyBody{}).Code)
	_, err := host.FindConnection(other.identity.KeyID, owner.sessionID)
	assert.Error(t, err)
}

func TestDetachedSessionEndsAfterItsTimeout(t *testing.T) {
	t.Parallel()
	host := startHost(t, func(config *session.Config) { config.DetachTimeout = time.Millisecond })
	host.DetachConnection(host.openPlugin(probeID))
	waitUntil(t, "the session ends", func() bool { return len(host.ListSessions()) == 0 })
}

func TestCloseWaitsForAnEarlierSave(t *testing.T) {
	t.Parallel()
	player := startHost(t).openPlugin(stateID)
	saveID := player.sendRequest("snapshot", api.SnapshotRequest{Action: api.SnapshotActionSave, Slot: new("last")})

	assert.Equal(t, api.CloseReasonRequested, requestReply[api.CloseBody](player, "close", api.EmptyBody{}).Reason)
	assert.NotNil(t, waitForBody[api.SnapshotResponse](player, saveID, "snapshot").Sounds[0].StateHash)
	assert.Empty(t, player.host.ListSessions())
}

func TestCloseCancelsALoadingPlugin(t *testing.T) {
	t.Parallel()
	player := startHost(t, useStalledCatalog).connectPlayer()
	openID := player.beginOpen(probeRequest)
	requestReply[api.CloseBody](player, "close", api.EmptyBody{})
	assert.Equal(t, api.ErrorCodeSessionNotFound, waitForBody[api.ErrorBody](player, openID, "error").Code)
}

func TestHostTellsThePlayerWhyItClosedASession(t *testing.T) {
	t.Parallel()
	for reason, closeSession := range map[api.CloseReason]func(*testPlayer){
		api.CloseReasonStoppedByOwner: func(p *testPlayer) { require.NoError(t, p.host.StopSession(p.sessionID)) },
		api.CloseReasonUnpaired:       func(p *testPlayer) { p.host.CloseUnpairedSessions(p.identity.KeyID) },
		api.CloseReasonShutdown:       func(p *testPlayer) { require.NoError(t, p.host.Shutdown(t.Context())) },
	} {
		player := startHost(t).openPlugin(probeID)
		closeSession(player)
		assert.Equal(t, reason, waitForBody[api.CloseBody](player, 0, "close").Reason)
		assert.Error(t, receiveValue(t, player.socket.result))
		assert.False(t, player.hasMessage("error"))
	}
}

func TestSessionsPastTheLimitAreRefused(t *testing.T) {
	t.Parallel()
	host := startHost(t, useStalledCatalog)
	for range api.MaxSessionCount {
		host.connectPlayer().sendRequest("open", probeRequest)
	}
	refusal := host.connectPlayer().requestError("open", probeRequest)
	assert.Equal(t, api.ErrorCodeLimitExceeded, refusal.Code)
	assert.Contains(t, refusal.Message, "64 sessions")
}

func TestWaitingRequestsPastTheLimitAreRefused(t *testing.T) {
	t.Parallel()
	player := startHost(t, useStalledCatalog).connectPlayer()
	player.beginOpen(probeRequest)
	for !player.hasMessage("error") {
		require.Less(t, player.sendRequest("preset", api.PresetRequest{}), 1000)
	}
	assert.Equal(t, api.ErrorCodeLimitExceeded, waitForBody[api.ErrorBody](player, player.lastID, "error").Code)
}

// crashNewSession returns once the session's player has been told of the crash.
func (h *testHost) crashNewSession() *testPlayer {
	h.t.Helper()
	player := h.openPlugin(faultsID)
	player.sendMIDI(0x90, crashNote, 127)
	player.sendRenderRequest(audiomessage.Request{FrameCount: 1})
	require.Equal(h.t, api.ErrorCodePluginCrashed, waitForBody[api.ErrorBody](player, 0, "error").Code)
	return player
}

func TestCrashEndsOnlyItsSession(t *testing.T) {
	t.Parallel()
	host := startHost(t)
	otherPlayer := host.openPlugin(probeID)

	host.crashNewSession()

	otherPlayer.playNote()
	assert.Equal(t, 0.5, otherPlayer.renderLevel())
}

func TestOpenAfterACrashStartsANewWorker(t *testing.T) {
	t.Parallel()
	player := startHost(t).crashNewSession()

	assert.False(t, *player.reconnect().opened.IsResumed)
}

func TestHungRenderEndsTheSession(t *testing.T) {
	t.Parallel()
	player := startHost(t, func(config *session.Config) {
		config.HangTimeouts = worker.HangTimeouts{Render: time.Millisecond, Operation: waitTimeout, Heartbeat: waitTimeout}
	}).openPlugin(faultsID)
	player.sendMIDI(0x90, hangNote, 127)
	player.sendRenderRequest(audiomessage.Request{FrameCount: 1})

	expected := api.ErrorBody{Code: api.ErrorCodePluginCrashed, Message: "The plugin stopped responding"}
	assert.Equal(t, expected, waitForBody[api.ErrorBody](player, 0, "error"))
}

func TestCrashWhileRestoringFailsTheOpen(t *testing.T) {
	t.Parallel()
	const pluginID = testPluginPrefix + "crash_on_restore"
	host := startHost(t)
	sounds := host.openPlugin(pluginID).saveSounds()

	player := host.connectPlayer()
	id := player.beginOpen(api.OpenRequest{PluginID: pluginID, SampleRate: sampleRate, Sounds: sounds})
	assert.Equal(t, api.ErrorCodePluginCrashed, waitForBody[api.ErrorBody](player, id, "error").Code)
}
