//go:build linux && cgo

package soundcard

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/gen2brain/malgo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/internal/testenv"
)

// In alsaConfig, "pipewire" opens as a running sound server does, and "jack" fails as a stopped one does.
const alsaConfig = `
pcm.null { type null; hint.description "Discard all samples" }
pcm.lavrate { type null; hint.description "Rate Converter Plugin Using Libav/FFmpeg Library" }
pcm.jack { type plug; slave.pcm "missing"; hint.description "JACK Audio Connection Kit" }
pcm.pipewire { type null; hint.description "PipeWire Sound Server" }
pcm.monitors { type null; hint.description "Studio monitors" }
`

func TestListOmitsPseudoDevicesAndStoppedSoundServers(t *testing.T) {
	configPath := filepath.Join(t.TempDir(), "alsa.conf")
	require.NoError(t, os.WriteFile(configPath, []byte(alsaConfig), 0o600))
	t.Setenv("ALSA_CONFIG_PATH", configPath)
	t.Setenv("PULSE_SERVER", "unix:"+os.DevNull)
	context, err := malgo.InitContext([]malgo.Backend{malgo.BackendAlsa}, malgo.ContextConfig{}, nil)
	if err != nil {
		testenv.SkipOutsideCI(t, "install libasound2: %v", err)
	}
	(&Output{context: context}).Close()

	names, err := ListOutputNames()

	require.NoError(t, err)
	assert.Equal(t, []string{"PipeWire Sound Server", "Studio monitors"}, names)
}
