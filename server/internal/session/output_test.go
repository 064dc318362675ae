package session_test

import (
	"encoding/binary"
	"io"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/audiomessage"
	"plughop/server/internal/testenv"
)

// hideSoundOutputs keeps workers from the user's sound systems, and returns where they look for PulseAudio.
func hideSoundOutputs(t *testing.T) (socketPath string) {
	socketPath = filepath.Join(os.Getenv("HOME"), "pulse.socket")
	t.Setenv("PULSE_SERVER", "unix:"+socketPath)
	t.Setenv("ALSA_CONFIG_PATH", os.DevNull)
	t.Setenv("JACK_DEFAULT_SERVER", "plughop-test")
	t.Setenv("DBUS_SESSION_BUS_ADDRESS", "disabled:")
	return socketPath
}

func startProgram(t *testing.T, name, debianPackage string, arguments ...string) io.Reader {
	command := exec.CommandContext(t.Context(), testenv.RequireCommand(t, name, debianPackage), arguments...)
	output, err := command.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	t.Cleanup(func() { _ = command.Wait() })
	return output
}

// recordNullSink starts a private PulseAudio, and returns a function that reads its next left samples.
func recordNullSink(t *testing.T) (readSamples func() []float32) {
	socketPath := hideSoundOutputs(t)
	startProgram(t, "pulseaudio", "pulseaudio", "-n", "--daemonize=no", "--exit-idle-time=-1", "--disable-shm=yes", "--use-pid-file=no",
		"--realtime=no", "--high-priority=no",
		"--load=module-null-sink format=float32le rate=48000 norewinds=1",
		"--load=module-native-protocol-unix auth-anonymous=1 socket="+socketPath)
	t.Cleanup(func() { os.Remove(socketPath) })
	waitUntil(t, "PulseAudio listens", func() bool {
		_, err := os.Stat(socketPath)
		return err == nil
	})
	recording := startProgram(t, "parec", "pulseaudio-utils", "--device=null.monitor", "--format=float32le", "--rate=48000",
		"--channels=1", "--channel-map=front-left", "--no-remix", "--latency-msec=20")
	return func() []float32 {
		samples := make([]float32, settleFrameCount)
		require.NoError(t, binary.Read(recording, binary.LittleEndian, samples))
		return samples
	}
}

func TestOutputTherePlaysOnTheHostAndPushesBlocks(t *testing.T) {
	host := startHost(t)
	readSamples := recordNullSink(t)
	player := host.openPlugin(probeID)
	player.renderFrames(100)

	requestReply[api.OutputBody](player, "output", api.OutputBody{Route: api.OutputRouteThere})
	header, _ := player.receiveBlock()
	assert.Equal(t, audiomessage.BlockHeader{IsPushed: true, StartFrame: 100}, header)
	// The player reads no further block, which must not stop the sound card.
	player.playNote()
	waitUntil(t, "the host plays the note", func() bool { return slices.Contains(readSamples(), 0.5) })
}

func TestOutputThereReleasesNotesWhenAcknowledgementsStop(t *testing.T) {
	host := startHost(t)
	readSamples := recordNullSink(t)
	player := host.openPlugin(probeID)
	requestReply[api.OutputBody](player, "output", api.OutputBody{Route: api.OutputRouteThere})
	player.playNote()
	waitUntil(t, "the host plays the note", func() bool { return slices.Contains(readSamples(), 0.5) })

	player.sendRenderRequest(audiomessage.Request{FrameCount: 1})

	waitUntil(t, "the host is silent", func() bool { return slices.Max(readSamples()) == 0 })
}

func TestSwitchingTheOutputFadesTheHostInAndOut(t *testing.T) {
	host := startHost(t)
	readSamples := recordNullSink(t)
	player := host.openPlugin(gainID)
	player.setParameter(0, offsetIndex, 0.5)
	recordUntil := func(level float32) (intermediateLevels []float32) {
		waitUntil(t, "the fade ends", func() bool {
			samples := readSamples()
			lastSample := samples[len(samples)-1]
			intermediateLevels = append(intermediateLevels, slices.DeleteFunc(samples, func(sample float32) bool { return sample == 0 || sample == 0.5 })...)
			return lastSample == level && len(intermediateLevels) > 0
		})
		return intermediateLevels
	}

	requestReply[api.OutputBody](player, "output", api.OutputBody{Route: api.OutputRouteThere})
	fadeIn := recordUntil(0.5)
	requestReply[api.OutputBody](player, "output", api.OutputBody{Route: api.OutputRouteHere})
	fadeOut := recordUntil(0)
	assert.IsIncreasing(t, fadeIn)
	assert.IsDecreasing(t, fadeOut)
}

func TestRenderRequestsAreAnsweredAgainAfterOutputThere(t *testing.T) {
	host := startHost(t)
	recordNullSink(t)
	player := host.openPlugin(probeID)
	requestReply[api.OutputBody](player, "output", api.OutputBody{Route: api.OutputRouteThere})
	requestReply[api.OutputBody](player, "output", api.OutputBody{Route: api.OutputRouteHere})

	player.sendRenderRequest(audiomessage.Request{FrameCount: 1})

	waitUntil(t, "the request is answered", func() bool {
		header, _ := player.receiveBlock()
		return !header.IsPushed
	})
}

func TestHostWithoutSoundOutputStaysOnHere(t *testing.T) {
	hideSoundOutputs(t)
	player := startHost(t).openPlugin(probeID)

	assert.Equal(t, api.ErrorCodeOutputUnavailable, player.requestError("output", api.OutputBody{Route: api.OutputRouteThere}).Code)
	player.playNote()
	assert.Equal(t, 0.5, player.renderLevel())
}
