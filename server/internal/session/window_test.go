package session_test

import (
	"image"
	"image/color"
	"os"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/testenv"
	"plughop/server/internal/window/windowtest"
)

// gestureInterval is longer than a toolkit's double-click time, so that a repeated gesture resets no knob.
const gestureInterval = 600 * time.Millisecond

// windowPlayer is a player that renders audio and draws the main plugin's window.
type windowPlayer struct {
	*testPlayer
	windowtest.Viewer
	// editedValues holds what the plugin reported, by parameter name.
	editedValues map[string]api.Value
}

func (h *testHost) openWindow(pluginID api.PluginID) *windowPlayer {
	testenv.RequireCommand(h.t, "Xvfb", "xvfb")
	player := &windowPlayer{testPlayer: h.openPlugin(pluginID), editedValues: map[string]api.Value{}}
	requestReply[api.EmptyBody](player.testPlayer, "window", api.WindowRequest{InstanceID: new(0)})
	player.playUntil("the picture is complete", player.IsComplete)
	return player
}

func (p *windowPlayer) playUntil(condition string, isMet func() bool) {
	p.t.Helper()
	waitUntil(p.t, condition, func() bool {
		p.renderFrames(128)
		for p.hasMessage("window-frame") {
			frame := waitForBody[api.WindowFrame](p.testPlayer, 0, "window-frame")
			p.DrawFrame(p.t, frame)
			p.sendRequest("window-frame", api.WindowFrameAcknowledgement{Sequence: frame.Sequence})
		}
		for p.hasMessage("param") {
			for _, change := range waitForBody[api.ParamBody](p.testPlayer, 0, "param").Changes {
				p.editedValues[p.opened.Chain.Instances[0].Parameters[change.Index].Name] = change.Value
			}
		}
		return isMet()
	})
}

// repeatGesture allows for a window that draws before it takes input.
func (p *windowPlayer) repeatGesture(gesture func(), condition string, isMet func() bool) {
	p.t.Helper()
	var lastGestureTime time.Time
	p.playUntil(condition, func() bool {
		if !isMet() && time.Since(lastGestureTime) > gestureInterval {
			lastGestureTime = time.Now()
			gesture()
		}
		return isMet()
	})
}

func (p *windowPlayer) setPointer(position image.Point, buttonMask int) {
	p.sendRequest("window-pointer", api.WindowPointerBody{X: position.X, Y: position.Y, ButtonMask: buttonMask})
}

func (p *windowPlayer) clickPointer(position image.Point, buttonMask int) {
	p.setPointer(position, buttonMask)
	p.setPointer(position, 0)
}

func (p *windowPlayer) dragPointer(start, distance image.Point) {
	const stepCount = 5
	for step := range stepCount + 1 {
		p.setPointer(start.Add(distance.Mul(step).Div(stepCount)), 1)
	}
	p.setPointer(start.Add(distance), 0)
}

func (p *windowPlayer) findParameter(name string) api.Parameter {
	parameters := p.opened.Chain.Instances[0].Parameters
	index := slices.IndexFunc(parameters, func(parameter api.Parameter) bool { return parameter.Name == name })
	require.GreaterOrEqual(p.t, index, 0, "no parameter is named %s", name)
	return parameters[index]
}

func installMonosynth(h *testHost) api.PluginID {
	h.installSystemBundle("calf.lv2", "calf-plugins")
	return monosynthID
}

func installSynthv1(h *testHost) api.PluginID {
	return h.installSystemBundle("synthv1.lv2", "synthv1-lv2")
}

func TestDraggingAKnobInARealWindowChangesTheParameterAndTheSavedSound(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		name          string
		install       func(*testHost) api.PluginID
		parameterName string
		knobPosition  image.Point
	}{
		{"Calf Monosynth", installMonosynth, "Volume", image.Pt(146, 98)},
		{"Nekobi", func(h *testHost) api.PluginID { return h.installSystemBundle("Nekobi.lv2", "dpf-plugins-lv2") }, "Cutoff", image.Pt(209, 67)},
		{"synthv1", installSynthv1, "DCO1 Wave Width 1", image.Pt(167, 97)},
		{"VST3", func(h *testHost) api.PluginID { return h.installDPFSynth(api.PluginFormatVst3) }, "Level", image.Pt(300, 80)},
		{"CLAP", func(h *testHost) api.PluginID { return h.installDPFSynth(api.PluginFormatClap) }, "Level", image.Pt(300, 80)},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			host := startHost(t)
			player := host.openWindow(testCase.install(host))
			parameter := player.findParameter(testCase.parameterName)

			player.repeatGesture(func() { player.dragPointer(testCase.knobPosition, image.Pt(-15, 15)) }, "the parameter changes", func() bool {
				value, isEdited := player.editedValues[parameter.Name]
				return isEdited && value != parameter.Value
			})
			assert.NotEqual(t, parameter.Value, player.saveSounds()[0].Values[parameter.ID])
		})
	}
}

func TestParameterChangeShowsInTheWindow(t *testing.T) {
	t.Parallel()
	host := startHost(t)
	player := host.openWindow(host.installDPFSynth(api.PluginFormatClap))
	player.setParameter(0, player.findParameter("Level").Index, 1)
	player.playUntil("the slider fills", func() bool { return player.Picture.RGBAAt(350, 50) == color.RGBA{R: 0xFF, G: 0x80, A: 0xFF} })
}

func TestWindowThatResizesItselfResizesTheFrame(t *testing.T) {
	t.Parallel()
	host := startHost(t)
	player := host.openWindow(host.installDPFSynth(api.PluginFormatVst3))
	player.clickPointer(image.Pt(10, 10), 2)
	player.playUntil("the picture doubles", func() bool { return player.IsComplete() && player.Picture.Rect.Max == image.Pt(800, 200) })
}

func TestResumeDismissesADialogThatBlocksTheMainThread(t *testing.T) {
	t.Parallel()
	host := startHost(t)
	player := host.openWindow(installSynthv1(host))
	openButton, envelopeGraph := image.Pt(43, 13), image.Pt(800, 200)
	isGraphVisible := func() bool {
		const minGray, maxGray = 64, 192
		gray := player.Picture.RGBAAt(envelopeGraph.X, envelopeGraph.Y).G
		return gray > minGray && gray < maxGray
	}
	player.playUntil("the graph is drawn", isGraphVisible)
	player.repeatGesture(func() { player.clickPointer(openButton, 1) }, "the file dialog covers the graph", func() bool { return !isGraphVisible() })

	host.DetachConnection(player.testPlayer)
	assert.True(t, *player.reconnect().opened.IsResumed)
}

func TestMissingXvfbCostsOnlyTheWindow(t *testing.T) {
	host := startHost(t)
	pluginID := installSynthv1(host)
	t.Setenv("PATH", filepath.Join(os.Getenv("HOME"), "empty"))
	player := host.openPlugin(pluginID)

	refusal := player.requestError("window", api.WindowRequest{InstanceID: new(0)})
	assert.Equal(t, api.ErrorCodeWindowUnavailable, refusal.Code)
	assert.Contains(t, refusal.Message, "Xvfb is not installed")
	player.playNote()
	assert.Positive(t, slices.Max(player.renderFrames(settleFrameCount)))
}
