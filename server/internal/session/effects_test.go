package session_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/session"
)

const (
	offsetIndex = 1
	delayIndex  = 2
)

var (
	firstGain  = api.EffectSlot{InstanceID: 1, PluginID: gainID}
	secondGain = api.EffectSlot{InstanceID: 2, PluginID: gainID}
	inverter   = api.EffectSlot{InstanceID: 3, PluginID: testPluginPrefix + "mono"}
)

func removeBundle(installed *session.InstalledPlugin) { installed.Descriptor.BundlePath += ".removed" }

func TestEffectsProcessInOrderAndKeepTheirValuesWhenReordered(t *testing.T) {
	t.Parallel()
	player := startHost(t).openPlugin(probeID)
	require.Len(t, player.setEffects(firstGain, secondGain).Instances, 2)
	player.setParameter(firstGain.InstanceID, offsetIndex, 0.5)
	assert.Equal(t, 0.25, player.renderLevel())

	assert.Empty(t, player.setEffects(secondGain, firstGain).Instances)
	assert.Equal(t, 0.5, player.renderLevel())
}

func TestRemovedEffectIsRestoredFromItsSound(t *testing.T) {
	t.Parallel()
	player := startHost(t).openPlugin(probeID)
	player.setEffects(firstGain)
	player.setParameter(firstGain.InstanceID, offsetIndex, 0.5)
	sounds := player.saveSounds()
	player.setEffects()
	require.Zero(t, player.renderLevel())

	requestReply[api.ChainUpdate](player, "effects", api.EffectsRequest{Effects: []api.EffectSlot{firstGain}, Sounds: sounds})
	assert.Equal(t, 0.5, player.renderLevel())
}

func TestEffectThatFailsToLoadLeavesTheChainUnchanged(t *testing.T) {
	t.Parallel()
	host := startHost(t)
	host.editPlugin(inverter.PluginID, removeBundle)
	player := host.openPlugin(probeID)
	player.setEffects(firstGain)

	refusal := player.requestError("effects", api.EffectsRequest{Effects: []api.EffectSlot{firstGain, secondGain, inverter}})
	assert.Equal(t, api.ErrorCodePluginFailed, refusal.Code)
	player.playNote()
	assert.Equal(t, 0.25, player.renderLevel())
}

func TestOpenReportsUnavailableEffectsAndRestoresTheRest(t *testing.T) {
	t.Parallel()
	host := startHost(t)
	host.editPlugin(inverter.PluginID, removeBundle)
	effects := []api.EffectSlot{inverter, firstGain, {InstanceID: 4, PluginID: "lv2:missing"}}
	chain := host.connectPlayer().openSession(api.OpenRequest{PluginID: probeID, SampleRate: sampleRate, Effects: effects}).opened.Chain

	assert.Equal(t, []api.EffectSlot{firstGain}, chain.Effects)
	assert.Len(t, chain.Problems, 2)
}

func TestLatencyChangeIsAnnounced(t *testing.T) {
	t.Parallel()
	player := startHost(t).openPlugin(gainID)
	player.setParameter(0, delayIndex, 100)
	player.renderFrames(1)
	assert.Equal(t, 100, waitForBody[api.Instance](player, 0, "instance").LatencyFrames)
}

func TestGatedEffectMovesTheSessionToAHelperWorkerWithItsSoundAndSettings(t *testing.T) {
	t.Parallel()
	host := startHost(t)
	host.editPlugin(inverter.PluginID, func(installed *session.InstalledPlugin) { installed.NeedsHelper = true })
	player := host.openPlugin(stateID)
	player.setEffects(firstGain)
	player.setParameter(0, levelIndex, 0.75)
	player.sendMIDI(0xB0, 7, 50)
	player.sendRequest("volume", api.VolumeBody{GainDB: -20})
	player.sendRequest("knobs", api.KnobsBody{Knobs: []api.Knob{newSquareKnob(0)}})
	player.renderFrames(1)
	previousProcessID := host.ListSessions()[0].WorkerProcessID

	assert.Len(t, player.setEffects(firstGain, inverter).Instances, 1)
	assert.NotEqual(t, previousProcessID, host.ListSessions()[0].WorkerProcessID)
	player.playNote()
	assert.InDelta(t, -(0.75+0.25)*50/127*0.5*0.1, player.renderLevel(), 1e-6)
}
