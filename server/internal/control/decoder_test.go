package control

import (
	"encoding/json"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/apitest"
	"plughop/server/internal/schema"
)

const sessionID = "71c3d8a5-6b2e-4f90-8d47-e5a1b09c3f68"

var playerMessageDecoder = NewPlayerMessageDecoder(schema.MustLoadDocument(api.Document))

func formatMessage(messageType, body string) string {
	return fmt.Sprintf(`{"type":%q,"id":7,"sessionId":%q,"body":%s}`, messageType, sessionID, body)
}

func formatParamMessage(value string) string {
	return formatMessage("param", `{"changes":[{"instanceId":0,"index":3,"value":`+value+`}]}`)
}

func TestDecodeMessageReturnsEnvelope(t *testing.T) {
	envelope, err := playerMessageDecoder.DecodeMessage([]byte(formatMessage("midi", `{"data":[144,69,100],"frame":4294967296}`)))

	require.NoError(t, err)
	assert.Equal(t, Envelope{Type: "midi", ID: 7, SessionID: sessionID, Body: []byte(`{"data":[144,69,100],"frame":4294967296}`)}, envelope)
}

func TestErrorNamesOffendingPropertyAndValue(t *testing.T) {
	for message, expectedText := range map[string]string{
		`{"type":"ping"`:               "not valid JSON",
		`[]`:                           "not a JSON object",
		formatMessage("explode", `{}`): `type "explode"`,
		`{"type":"midi","id":1,"body":{"data":[1,2]}}`:                    "sessionId is missing",
		`{"type":"ping","id":-1,"body":{}}`:                               "id is -1",
		formatMessage("midi", `{"data":[144,69,300]}`):                    "body.data.2 is 300",
		formatMessage("open", `{"pluginId":"lv2:a"}`):                     "body.sampleRate is missing",
		formatMessage("output", `{"route":"elsewhere"}`):                  `body.route is "elsewhere"`,
		formatParamMessage("null"):                                        "body.changes.0.value is null",
		formatParamMessage("1e999"):                                       "body.changes.0.value is 1e999",
		formatParamMessage(`"NaN"`):                                       `body.changes.0.value is "NaN"`,
		formatMessage("knobs", `{"knobs":[{"instanceId":0,"index":-1}]}`): "body.knobs.0.index is -1",
	} {
		t.Run(expectedText, func(t *testing.T) {
			_, err := playerMessageDecoder.DecodeMessage([]byte(message))

			assert.Contains(t, apitest.RequireErrorCode(t, api.ErrorCodeInvalidMessage, err).Message, expectedText)
		})
	}
}

func TestInvalidMessageKeepsItsIDsForTheReply(t *testing.T) {
	envelope, err := playerMessageDecoder.DecodeMessage([]byte(formatParamMessage("1e999")))

	require.Error(t, err)
	assert.Equal(t, Envelope{ID: 7, SessionID: sessionID}, envelope)
}

func TestMessageWithTooManyValuesIsRefusedWithoutDecodingThem(t *testing.T) {
	message := []byte(formatMessage("knobs", `{"knobs":[`+strings.Repeat("{},", maxPlayerValueCount)+`{}]}`))

	allocationCount := testing.AllocsPerRun(1, func() {
		envelope, err := playerMessageDecoder.DecodeMessage(message)
		assert.Contains(t, apitest.RequireErrorCode(t, api.ErrorCodeLimitExceeded, err).Message, "500000 JSON values")
		assert.Equal(t, Envelope{ID: 7, SessionID: sessionID}, envelope)
	})

	assert.Less(t, allocationCount, 1000.0)
}

func TestOtherLetterCaseDoesNotBypassValidation(t *testing.T) {
	message := formatMessage("open", `{"pluginId":"lv2:a","sampleRate":48000,"samplerate":1}`)

	envelope, err := playerMessageDecoder.DecodeMessage([]byte(message))

	require.NoError(t, err)
	assert.JSONEq(t, `{"pluginId":"lv2:a","sampleRate":48000}`, string(envelope.Body))
}

func TestValuesKeepEveryParameterID(t *testing.T) {
	body := `{"action":"recall","sounds":[{"instanceId":0,"pluginId":"lv2:a","presetIndex":-1,"values":{"cutoff":0.1,"Cutoff":1e-7}}]}`

	envelope, err := playerMessageDecoder.DecodeMessage([]byte(formatMessage("snapshot", body)))

	require.NoError(t, err)
	assert.JSONEq(t, body, string(envelope.Body))
}

func FuzzErrorReplyIsValidHostMessage(f *testing.F) {
	hostMessageDecoder := NewHostMessageDecoder(schema.MustLoadDocument(api.Document))
	f.Add(formatParamMessage("1e999"))
	f.Add(formatMessage("knobs", `{"knobs":[{"instanceId":0,"index":1,"modulation":[{}]}]}`))
	f.Add(`{"type":"ping","id":1.5,"sessionId":"x","body":{"a":[[]]}}`)
	f.Fuzz(func(t *testing.T, message string) {
		envelope, err := playerMessageDecoder.DecodeMessage([]byte(message))
		if err == nil {
			assert.True(t, json.Valid(envelope.Body))
			return
		}
		reply, err := encodeMessage(envelope.NewErrorReply(err))
		require.NoError(t, err)
		_, err = hostMessageDecoder.DecodeMessage(reply)
		assert.NoError(t, err)
	})
}

func BenchmarkDecodeMIDIMessage(b *testing.B) {
	message := []byte(formatMessage("midi", `{"data":[144,69,100],"frame":480000}`))
	for b.Loop() {
		if _, err := playerMessageDecoder.DecodeMessage(message); err != nil {
			b.Fatal(err)
		}
	}
}
