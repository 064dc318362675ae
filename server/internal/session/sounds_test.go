package session_test

import (
	"errors"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/audiomessage"
	"plughop/server/internal/testenv"
)

const (
	quietPresetIndex = 1
	quietLevel       = 0.125
)

// newSquareKnob returns a knob that raises the level by 0.25 for its first 50 s.
func newSquareKnob(slot int) api.Knob {
	return api.Knob{Slot: slot, Index: levelIndex, Max: 1, Modulation: api.Modulation{
		Type: api.ModulationTypeLfo, Shape: api.LfoShapeSquare, Depth: 0.25, RateHz: 0.01, AttackMs: 1, ReleaseMs: 1, TimeMs: 1,
	}}
}

func (p *testPlayer) recallSounds(sounds []api.Sound) api.SnapshotResponse {
	p.t.Helper()
	return requestReply[api.SnapshotResponse](p, "snapshot", api.SnapshotRequest{Action: api.SnapshotActionRecall, Sounds: sounds})
}

// installDPFSynth installs the test synth that has text conversion and a window.
func (h *testHost) installDPFSynth(format api.PluginFormat) api.PluginID {
	return h.installBundle(format, filepath.Join(testenv.BuildTestPlugins(h.t, "dpf"), string(format), "dpf_synth."+string(format)))
}

func TestPresetIsAudibleAndReportsItsChanges(t *testing.T) {
	t.Parallel()
	player := startHost(t).openPlugin(probeID)
	player.setParameter(0, levelIndex, 0.75)
	response := requestReply[api.PresetResponse](player, "preset", api.PresetRequest{PresetIndex: quietPresetIndex})

	assert.Equal(t, []api.ParameterChange{{Index: levelIndex, Value: quietLevel}}, response.Changes)
	player.playNote()
	assert.Equal(t, quietLevel, player.renderLevel())
}

func TestParameterSentAfterAPresetWinsAlthoughItArrivesFirst(t *testing.T) {
	t.Parallel()
	player := startHost(t).openPlugin(probeID)
	player.sendRequest("preset", api.PresetRequest{PresetIndex: quietPresetIndex})
	player.setParameter(0, levelIndex, 0.75)

	assert.Equal(t, 0.75, player.saveSounds()[0].Values["level"])
	player.playNote()
	assert.Equal(t, 0.75, player.renderLevel())
}

func TestModulationDoesNotReachASavedSound(t *testing.T) {
	t.Parallel()
	player := startHost(t).openPlugin(stateID)
	requestReply[api.EmptyBody](player, "knobs", api.KnobsBody{Knobs: []api.Knob{newSquareKnob(0)}})
	player.playNote()
	require.Equal(t, 0.75, player.renderLevel())

	restored := player.host.connectPlayer().openSession(api.OpenRequest{PluginID: stateID, SampleRate: sampleRate, Sounds: player.saveSounds()})
	restored.playNote()
	assert.Equal(t, 0.5, restored.renderLevel())
}

func TestAutomationInARenderRequestReachesTheSavedSound(t *testing.T) {
	t.Parallel()
	player := startHost(t).openPlugin(probeID)
	events := audiomessage.AppendEvent(nil, audiomessage.Event{Kind: audiomessage.EventParameter, Index: levelIndex, Value: 0.75})
	player.sendRenderRequest(audiomessage.Request{FrameCount: 1, Events: events})
	player.receiveBlock()
	assert.Equal(t, 0.75, player.saveSounds()[0].Values["level"])
}

func TestRecallRestoresStateThatParametersDoNotHold(t *testing.T) {
	t.Parallel()
	for _, action := range []api.SnapshotAction{api.SnapshotActionSave, api.SnapshotActionExport} {
		player := startHost(t).openPlugin(stateID)
		player.sendMIDI(0xB0, 7, 50)
		player.renderFrames(1)
		sounds := requestReply[api.SnapshotResponse](player, "snapshot", api.SnapshotRequest{Action: action, Slot: new("3")}).Sounds
		assert.Equal(t, action == api.SnapshotActionExport, sounds[0].StateBlob != nil)

		player.sendMIDI(0xB0, 7, 127)
		player.setParameter(0, levelIndex, 1)
		player.renderFrames(1)
		assert.Equal(t, []api.ParameterChange{{Index: levelIndex, Value: 0.5}}, player.recallSounds(sounds).Changes)
		player.playNote()
		assert.InDelta(t, 0.5*50/127, player.renderLevel(), 1e-6, action)
	}
}

func TestMissingStateIsReportedAndTheValuesAreRestored(t *testing.T) {
	t.Parallel()
	player := startHost(t).openPlugin(stateID)
	response := player.recallSounds([]api.Sound{{PluginID: stateID, StateHash: new("0"), Values: map[string]api.Value{"level": 7, "removed": 1}}})

	require.Len(t, response.Problems, 1)
	assert.Equal(t, api.RestoreProblemKindStateMissing, response.Problems[0].Kind)
	player.playNote()
	assert.Equal(t, 1.0, player.renderLevel())
}

func TestSoundOfAnotherPluginIsSkipped(t *testing.T) {
	t.Parallel()
	player := startHost(t).openPlugin(probeID)
	assert.Empty(t, player.recallSounds([]api.Sound{{PluginID: stateID, Values: map[string]api.Value{"level": 1}}}).Changes)
}

func TestStorageOutageFailsOnlyTheSave(t *testing.T) {
	t.Parallel()
	host := startHost(t)
	host.storageHook = func() error { return errors.New("connection refused") }
	player := host.openPlugin(stateID)

	refusal := player.requestError("snapshot", api.SnapshotRequest{Action: api.SnapshotActionSave, Slot: new("0")})
	assert.Equal(t, api.ErrorCodeStorageUnavailable, refusal.Code)
	player.playNote()
	assert.Equal(t, 0.5, player.renderLevel())
}

func TestOneMessageChangesThousandsOfParameters(t *testing.T) {
	t.Parallel()
	player := startHost(t).openPlugin(testPluginPrefix + "many_parameters")
	var changes []api.ParameterChange
	for index := range slices.Backward(player.opened.Chain.Instances[0].Parameters) {
		changes = append(changes, api.ParameterChange{Index: index, Value: 0.25})
	}
	player.sendRequest("param", api.ParamBody{Changes: changes})
	player.playNote()
	assert.Equal(t, 0.25, player.renderLevel())
}

func TestPluginTextIsSentForAValueAndParsedBack(t *testing.T) {
	t.Parallel()
	host := startHost(t)
	player := host.openPlugin(host.installDPFSynth(api.PluginFormatClap))
	const trimIndex = 0
	player.setParameter(0, trimIndex, 0.25)
	display := *waitForBody[api.ParamBody](player, 0, "param-display").Changes[0].Display

	parsed := requestReply[api.ParamParseResponse](player, "param-parse", api.ParamParseRequest{Index: trimIndex, Text: display})
	assert.Equal(t, new(0.25), parsed.Value)
}

func TestInvalidRequestsGetAnErrorThatNamesTheCause(t *testing.T) {
	t.Parallel()
	player := startHost(t).openPlugin(probeID)
	unknownParameterKnob := newSquareKnob(0)
	unknownParameterKnob.Index = 99
	const invalid, limit = api.ErrorCodeInvalidMessage, api.ErrorCodeLimitExceeded
	for _, testCase := range []struct {
		messageType  string
		body         any
		expectedCode api.ErrorCode
		expectedText string
	}{
		{"param", api.ParamBody{Changes: []api.ParameterChange{{Value: 1}, {Index: 99}}}, invalid, "parameter index 99"},
		{"param", api.ParamBody{Changes: []api.ParameterChange{{InstanceID: 9}}}, invalid, "instanceId 9"},
		{"param-curve", api.ParamCurveRequest{Spans: []api.ParameterSpan{{Index: 99}}}, invalid, "parameter index 99"},
		{"midi", api.MidiBody{Data: []int{0xF0, 1, 2}}, invalid, "0xf0"},
		{"preset", api.PresetRequest{PresetIndex: 2}, invalid, "presetIndex 2"},
		{"snapshot", api.SnapshotRequest{Action: api.SnapshotActionSave}, invalid, "requires slot"},
		{"snapshot", api.SnapshotRequest{Action: api.SnapshotActionRecall}, invalid, "requires sounds"},
		{"knobs", api.KnobsBody{Knobs: []api.Knob{newSquareKnob(8)}}, limit, "limit of 8 knobs"},
		{"knobs", api.KnobsBody{Knobs: []api.Knob{newSquareKnob(1), newSquareKnob(1)}}, invalid, "slot 1"},
		{"knobs", api.KnobsBody{Knobs: []api.Knob{unknownParameterKnob}}, invalid, "parameter index 99"},
		{"effects", api.EffectsRequest{Effects: make([]api.EffectSlot, 5)}, limit, "limit of 4 effects"},
		{"effects", api.EffectsRequest{Effects: []api.EffectSlot{firstGain, firstGain}}, invalid, "instanceId 1"},
		{"effects", api.EffectsRequest{Effects: []api.EffectSlot{{InstanceID: 1, PluginID: probeID}}}, invalid, "is an instrument"},
		{"open", api.OpenRequest{PluginID: probeID, SampleRate: 44100}, invalid, "sampleRate 48000"},
		{"window", api.WindowRequest{InstanceID: new(0)}, api.ErrorCodeWindowUnavailable, "has no window"},
	} {
		refusal := player.requestError(testCase.messageType, testCase.body)
		assert.Equal(t, testCase.expectedCode, refusal.Code, refusal.Message)
		assert.Contains(t, refusal.Message, testCase.expectedText)
	}
	player.playNote()
	assert.Equal(t, 0.5, player.renderLevel())
}
