package session_test

import (
	"net"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/audiomessage"
	"plughop/server/internal/plugin"
	"plughop/server/internal/testenv"
)

const (
	levelIndex  = 0
	signalIndex = 1

	transportSignal = 2

	monosynthID = "lv2:http://calf.sourceforge.net/plugins/Monosynth"
)

func (h *testHost) installSystemBundle(bundleName, debianPackage string) api.PluginID {
	return h.installBundle(api.PluginFormatLv2, testenv.RequirePath(h.t, "/usr/lib/lv2/"+bundleName, debianPackage))
}

func TestRealInstrumentSoundsOnlyAfterNoteOn(t *testing.T) {
	t.Parallel()
	host := startHost(t)
	player := host.openPlugin(installMonosynth(host))

	assert.Zero(t, slices.Max(player.renderFrames(1024)))
	player.playNote()
	assert.Greater(t, slices.Max(player.renderFrames(8192)), float32(0.05))
}

func TestEventsApplyAtTheirFrameInTheRequestThatFollows(t *testing.T) {
	t.Parallel()
	player := startHost(t).openPlugin(probeID)

	for range 200 {
		startFrame := int(player.nextFrame)
		player.setParameter(0, levelIndex, 0.5)
		player.sendRequest("midi", api.MidiBody{Frame: new(startFrame + 1), Data: []int{0x90, 60, 127}})
		player.sendRequest("param", api.ParamBody{Frame: new(startFrame + 3), Changes: []api.ParameterChange{{Index: levelIndex, Value: 0.25}}})
		player.sendRequest("midi", api.MidiBody{Frame: new(startFrame + 4), Data: []int{0x80, 60, 0}})
		require.Equal(t, []float32{0, 0.5, 0.5, 0.25, 0, 0}, player.renderFrames(6))
	}
}

func TestEventsDoNotWaitBehindASlowSave(t *testing.T) {
	t.Parallel()
	host := startHost(t)
	host.storageHook = func() error {
		<-t.Context().Done()
		return nil
	}
	player := host.openPlugin(probeID)

	player.sendRequest("snapshot", api.SnapshotRequest{Action: api.SnapshotActionSave, Slot: new("0")})
	player.setParameter(0, levelIndex, 0.75)
	player.playNote()
	assert.Equal(t, 0.75, player.renderLevel())
}

func TestEventsSentWhileLoadingApplyAfterTheOpen(t *testing.T) {
	t.Parallel()
	player := startHost(t).connectPlayer()
	player.beginOpen(probeRequest)
	player.setParameter(0, levelIndex, 0.75)
	player.playNote()

	assert.Equal(t, 0.75, player.saveSounds()[0].Values["level"])
	player.openAudioSocket()
	assert.Equal(t, 0.75, player.renderLevel())
}

func TestTempoReachesThePlugin(t *testing.T) {
	t.Parallel()
	player := startHost(t).openPlugin(probeID)
	player.setParameter(0, signalIndex, transportSignal)
	player.sendRequest("tempo", api.TempoBody{BeatsPerMinute: 90})
	assert.InDelta(t, 0.09, player.renderLevel(), 1e-6)
}

func TestVolumeScalesTheOutput(t *testing.T) {
	t.Parallel()
	player := startHost(t).openPlugin(probeID)
	player.playNote()
	player.sendRequest("volume", api.VolumeBody{GainDB: -20})
	assert.InDelta(t, 0.05, player.renderLevel(), 1e-6)
}

func TestEffectAsMainPluginProcessesTheRequestInput(t *testing.T) {
	t.Parallel()
	player := startHost(t).openPlugin(gainID)
	player.sendRenderRequest(audiomessage.Request{
		FrameCount: 3,
		IsOffline:  true,
		Events:     audiomessage.AppendEvent(nil, audiomessage.Event{Kind: audiomessage.EventParameter, FrameOffset: 2, Value: 2}),
		Input:      audiomessage.AppendSamples(nil, plugin.StereoBuffer{{1, 0.5, 0.25}, {-1, 0, 1}}),
	})
	_, output := player.receiveBlock()
	assert.Equal(t, plugin.StereoBuffer{{0.5, 0.25, 0.5}, {-0.5, 0, 2}}, output)
}

func TestMalformedRequestEndsOnlyTheAudioSocket(t *testing.T) {
	t.Parallel()
	player := startHost(t).openPlugin(probeID)
	player.sendRenderRequest(audiomessage.Request{FrameCount: api.MaxFrameCount + 1})
	assert.ErrorIs(t, receiveValue(t, player.socket.result), audiomessage.ErrMalformed)

	player.openAudioSocket()
	player.playNote()
	assert.Equal(t, 0.5, player.renderLevel())
}

func TestNewAudioSocketReceivesNoBlockOfThePreviousOne(t *testing.T) {
	t.Parallel()
	player := startHost(t).openPlugin(probeID)
	for range 5 {
		player.sendRenderRequest(audiomessage.Request{FrameCount: 128})
	}
	previousSocket := player.socket

	player.openAudioSocket()
	assert.Len(t, player.renderFrames(7), 7)
	assert.ErrorIs(t, receiveValue(t, previousSocket.result), net.ErrClosed)
}

func TestPlayerThatFloodsAndNeverReadsBlocksNeitherItsControlMessagesNorOthers(t *testing.T) {
	t.Parallel()
	host := startHost(t)
	floodingPlayer, otherPlayer := host.openPlugin(probeID), host.openPlugin(probeID)
	request := audiomessage.AppendRequest(nil, audiomessage.Request{FrameCount: api.MaxFrameCount})
	go func() {
		for {
			select {
			case floodingPlayer.socket.requests <- request:
			case <-floodingPlayer.socket.closed:
				return
			}
		}
	}()

	waitUntil(t, "the event queue overflows", func() bool {
		for range 2000 {
			floodingPlayer.playNote()
		}
		return floodingPlayer.hasMessage("error")
	})
	assert.Equal(t, api.ErrorCodeLimitExceeded, waitForBody[api.ErrorBody](floodingPlayer, 0, "error").Code)
	otherPlayer.playNote()
	assert.Equal(t, 0.5, otherPlayer.renderLevel())
}

// countingSocket signals each block without copying it.
type countingSocket struct {
	*testSocket
}

func (s countingSocket) WriteMessage([]byte) error {
	s.blocks <- nil
	return nil
}

func TestRelayDoesNotAllocate(t *testing.T) {
	player := startHost(t).openPlugin(probeID)
	player.renderFrames(1)
	socket := countingSocket{&testSocket{requests: make(chan []byte), blocks: make(chan []byte), closed: make(chan struct{})}}
	go func() { _ = player.host.ServeAudio(player, player.sessionID, socket) }()
	request := audiomessage.AppendRequest(nil, audiomessage.Request{FrameCount: 128})

	assert.Zero(t, testing.AllocsPerRun(300, func() {
		socket.requests <- request
		<-socket.blocks
	}))
}
