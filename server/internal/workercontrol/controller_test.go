package workercontrol

import (
	"encoding/gob"
	"encoding/json"
	"errors"
	"math"
	"net"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/engine"
	"plughop/server/internal/plugin"
	"plughop/server/internal/workerprotocol"
)

// fakePlugin covers the behavior that no installed plugin shows on demand. It is also its own loader.
type fakePlugin struct {
	plugin.Plugin
	plugin.Loader
	parameters []api.Parameter
	// polls holds functions that PollChanges runs on the main thread.
	polls chan func() plugin.Changes
}

func (p *fakePlugin) LoadPlugin(plugin.Descriptor, plugin.Config) (plugin.Plugin, error) {
	return p, nil
}
func (p *fakePlugin) ListParameters() []api.Parameter       { return p.parameters }
func (p *fakePlugin) SetParameter(index int, value float64) { p.parameters[index].Value = value }
func (p *fakePlugin) ListPresetNames() []string             { return nil }
func (p *fakePlugin) LatencyFrames() int                    { return 0 }
func (p *fakePlugin) LoadState([]byte) error                { return errors.New("unknown version") }
func (p *fakePlugin) Close()                                {}

func (p *fakePlugin) Restart() error {
	p.parameters = append(p.parameters, api.Parameter{Index: 1, ID: "added", Max: 1})
	return nil
}

func (p *fakePlugin) PollChanges() plugin.Changes {
	select {
	case poll := <-p.polls:
		return poll()
	default:
		return plugin.Changes{}
	}
}

// failingAudioLoop opens a sound card that has already failed.
type failingAudioLoop struct{}

func (l failingAudioLoop) OpenSoundCard(string) (SoundCard, error)     { return l, nil }
func (failingAudioLoop) MeasureRender() (time.Duration, time.Duration) { return 0, 0 }
func (failingAudioLoop) HasFailed() bool                               { return true }
func (failingAudioLoop) Close()                                        {}

type testServer struct {
	t       *testing.T
	plugin  *fakePlugin
	encoder *gob.Encoder
	decoder *gob.Decoder
}

var levelParameter = api.Parameter{ID: "level", Kind: api.ParameterKindContinuous, Max: 1}

func startController(t *testing.T, parameters ...api.Parameter) *testServer {
	serverSocket, workerSocket := net.Pipe()
	require.NoError(t, serverSocket.SetDeadline(time.Now().Add(30*time.Second)))
	t.Cleanup(func() { serverSocket.Close() })
	fake := &fakePlugin{parameters: parameters, polls: make(chan func() plugin.Changes, 1)}
	go Run(Config{
		Socket:         workerSocket,
		NewLoader:      func(api.PluginFormat) (plugin.Loader, error) { return fake, nil },
		StartAudioLoop: func(*engine.Engine) (AudioLoop, error) { return failingAudioLoop{}, nil },
	})
	return &testServer{t: t, plugin: fake, encoder: gob.NewEncoder(serverSocket), decoder: gob.NewDecoder(serverSocket)}
}

func (s *testServer) receiveMessage() workerprotocol.Message {
	for {
		var message workerprotocol.Message
		require.NoError(s.t, s.decoder.Decode(&message))
		if !message.IsHeartbeat {
			return message
		}
	}
}

func (s *testServer) callWorker(commandType string, body any) workerprotocol.Message {
	encoded, err := json.Marshal(body)
	require.NoError(s.t, err)
	require.NoError(s.t, s.encoder.Encode(workerprotocol.Command{Type: commandType, Body: encoded, States: workerprotocol.States{0: {1}}}))
	return s.receiveMessage()
}

func decodeBody[Body any](t *testing.T, message workerprotocol.Message) Body {
	require.Nil(t, message.Error)
	var body Body
	require.NoError(t, json.Unmarshal(message.Body, &body))
	return body
}

func TestPluginWithTooManyParametersIsRefused(t *testing.T) {
	reply := startController(t, make([]api.Parameter, api.MaxParameterCount+1)...).callWorker("open", api.OpenRequest{})
	require.NotNil(t, reply.Error)
	assert.Equal(t, api.ErrorCodeLimitExceeded, reply.Error.Code)
	assert.Contains(t, reply.Error.Message, "20000")
}

func TestNonFiniteNumbersOfAPluginAreReplaced(t *testing.T) {
	server := startController(t, api.Parameter{Min: 1, Max: math.Inf(1), DefaultValue: math.NaN(), Value: math.NaN()})
	chain := decodeBody[api.ChainUpdate](t, server.callWorker("open", api.OpenRequest{}))
	assert.Equal(t, []api.Parameter{{Min: 1, Max: math.MaxFloat32, DefaultValue: 1, Value: 1}}, chain.Instances[0].Parameters)
}

func TestValuesAreRestoredWhenThePluginRefusesItsState(t *testing.T) {
	request := api.OpenRequest{Sounds: []api.Sound{{Values: map[string]api.Value{"level": 0.25}}}}
	chain := decodeBody[api.ChainUpdate](t, startController(t, levelParameter).callWorker("open", request))
	assert.Equal(t, 0.25, chain.Instances[0].Parameters[0].Value)
	require.Len(t, chain.Problems, 1)
	assert.NotContains(t, chain.Problems[0].Message, "unknown version")
	assert.Contains(t, chain.Problems[0].Detail, "unknown version")
}

func TestRestartAnnouncesTheNewParametersAndKeepsUnrenderedValues(t *testing.T) {
	server := startController(t, levelParameter)
	server.callWorker("open", api.OpenRequest{})
	server.callWorker("param", api.ParamBody{Changes: []api.ParameterChange{{Value: 0.75}}})
	server.plugin.polls <- func() plugin.Changes { return plugin.Changes{NeedsRestart: true} }

	message := server.receiveMessage()
	assert.Equal(t, "instance", message.Type)
	assert.Equal(t, map[api.InstanceID]int{0: 2}, message.ParameterCounts)
	assert.Equal(t, 0.75, decodeBody[api.Instance](t, message).Parameters[0].Value)
}

func TestFailedSoundCardReturnsTheRouteToHere(t *testing.T) {
	server := startController(t)
	server.callWorker("open", api.OpenRequest{})
	server.callWorker("output", api.OutputBody{Route: api.OutputRouteThere})

	message := server.receiveMessage()
	assert.Equal(t, "output", message.Type)
	assert.Equal(t, api.OutputRouteHere, decodeBody[api.OutputBody](t, message).Route)
}
