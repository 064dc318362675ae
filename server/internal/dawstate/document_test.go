package dawstate_test

import (
	"bytes"
	"encoding/json"
	"math"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/dawstate"
)

var (
	cutoff = api.Parameter{ID: "cutoff", Name: "Cutoff", Unit: "Hz", Kind: api.ParameterKindContinuous, Min: 10, Max: 16_000, DefaultValue: 33, Value: 33}
	mute   = api.Parameter{ID: "mute", Name: "Mute", Kind: api.ParameterKindToggle, Max: 1}
)

// readVersion1 returns a document as users' projects hold it. The file must never change.
func readVersion1(t testing.TB) []byte {
	data, err := os.ReadFile("testdata/version1.document")
	require.NoError(t, err)
	return bytes.TrimSpace(data)
}

func parseVersion1(t *testing.T) *dawstate.PluginState {
	document, err := dawstate.ParseDocument(readVersion1(t))
	require.NoError(t, err)
	return document.PluginState
}

func TestVersion1RestoresItsSound(t *testing.T) {
	expected := api.Sound{PluginID: "lv2:urn:synth", Values: map[string]api.Value{"cutoff": 600, "mute": 1}, PresetIndex: 3, StateBlob: []byte("state")}

	assert.Equal(t, expected, parseVersion1(t).CreateSound())
}

func TestVersion1EncodesAsItWasRead(t *testing.T) {
	encoded, err := dawstate.Document{PluginState: parseVersion1(t)}.Encode()

	require.NoError(t, err)
	assert.Equal(t, string(readVersion1(t)), string(encoded))
}

func TestParseDocumentRejectsWhatItCannotFullyRead(t *testing.T) {
	for name, replacement := range map[string][2]string{
		"a later version":  {`"version":1`, `"version":2`},
		"no content":       {`"pluginState"`, `"other"`},
		"a bad device id":  {`"hostDeviceId":"`, `"hostDeviceId":"x`},
		"a bad blob":       {`"stateBlob":"`, `"stateBlob":"!`},
		"no values":        {`"values"`, `"other"`},
		"a short paramMap": {`[0,1,-1,`, `[0,1,`},
		"too many slots":   {`null]`, `null,null]`},
	} {
		_, err := dawstate.ParseDocument(bytes.Replace(readVersion1(t), []byte(replacement[0]), []byte(replacement[1]), 1))

		assert.ErrorIs(t, err, dawstate.ErrUnreadable, name)
	}
}

func TestAdoptInstanceReportsNoChangeForAnUnchangedPlugin(t *testing.T) {
	assert.False(t, parseVersion1(t).AdoptInstance(api.Instance{Name: "Synth", Parameters: []api.Parameter{cutoff, mute}}))
}

func TestAdoptInstanceKeepsAParameterThatOneVersionLacks(t *testing.T) {
	state := parseVersion1(t)

	state.AdoptInstance(api.Instance{Parameters: []api.Parameter{mute}})
	paramMapWithoutCutoff := state.ParamMap
	state.AdoptInstance(api.Instance{Parameters: []api.Parameter{mute, cutoff}})

	assert.Equal(t, []int{dawstate.NoParameter, 0}, paramMapWithoutCutoff[:2])
	assert.Equal(t, []int{1, 0}, state.ParamMap[:2])
	assert.Equal(t, 600.0, state.Values["cutoff"])
}

func FuzzParseDocument(f *testing.F) {
	f.Add(readVersion1(f), 0.5)
	f.Add([]byte(`{"version":1,"share":{"channelId":"0b8f5c3e-6a51-4c0e-9d57-3f1a2b4c5d6e","name":"Lead","isAfterSynth":true}}`), 0.0)
	f.Add(bytes.Replace(readVersion1(f), []byte(`"min":10,"max":16000`), []byte(`"min":-1e308,"max":1e308`), 1), math.NaN())

	f.Fuzz(func(t *testing.T, data []byte, position float64) {
		document, err := dawstate.ParseDocument(data)
		if err != nil || len(data) == 0 {
			require.Zero(t, document)
			return
		}
		if state := document.PluginState; state != nil {
			for _, slot := range state.Slots {
				if slot != nil {
					require.InDelta(t, 0.5, slot.Describe().DefaultValue, 0.5)
					state.Values[slot.ParameterID] = slot.ConvertToValue(position)
				}
			}
			state.AdoptInstance(api.Instance{Parameters: []api.Parameter{mute}})
			_, err = json.Marshal(state.CreateSound())
			require.NoError(t, err)
		}
		encoded, err := document.Encode()
		require.NoError(t, err)
		_, err = dawstate.ParseDocument(encoded)
		require.NoError(t, err)
	})
}
