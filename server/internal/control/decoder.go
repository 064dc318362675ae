package control

import (
	"bytes"
	"errors"
	"math"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	json "github.com/go-json-experiment/json/v1"

	"plughop/server/api"
	"plughop/server/internal/schema"
)

// maxMessageID is the largest integer that JavaScript and float64 represent exactly.
const maxMessageID = 1<<53 - 1

// maxPlayerValueCount holds a change of every parameter of a full chain. A decoded value takes up to a
// hundred times its encoded size, so the limit on bytes alone would allow gigabytes.
const maxPlayerValueCount = 5 * (1 + api.MaxEffectCount) * api.MaxParameterCount

// Decoder parses and validates the messages of one direction. It is safe for concurrent use.
type Decoder struct {
	schemasByType   map[string]*openapi3.Schema
	sessionIDSchema *openapi3.Schema
	maxValueCount   int
}

// NewPlayerMessageDecoder returns the Decoder that a host uses. document is api.Document.
func NewPlayerMessageDecoder(document *openapi3.T) *Decoder {
	return newDecoder(document, "PlayerMessage", maxPlayerValueCount)
}

// NewHostMessageDecoder returns the Decoder that a player uses. document is api.Document.
func NewHostMessageDecoder(document *openapi3.T) *Decoder {
	return newDecoder(document, "HostMessage", math.MaxInt)
}

func newDecoder(document *openapi3.T, unionName string, maxValueCount int) *Decoder {
	schemas := document.Components.Schemas
	decoder := &Decoder{
		schemasByType:   map[string]*openapi3.Schema{},
		sessionIDSchema: schemas["Uuid"].Value,
		maxValueCount:   maxValueCount,
	}
	for _, variant := range schemas[unionName].Value.OneOf {
		messageType := variant.Value.Properties["type"].Value.Enum[0].(string)
		decoder.schemasByType[messageType] = variant.Value
	}
	return decoder
}

// DecodeMessage does not retain data. On failure the error is invalid_message or limit_exceeded, and the
// Envelope holds the ID and SessionID as far as they are valid, so that the reply can repeat them.
func (d *Decoder) DecodeMessage(data []byte) (Envelope, error) {
	if countValues(data) > d.maxValueCount {
		return d.rejectLargeMessage(data)
	}
	var value any
	parseError := json.Unmarshal(data, &value)
	// Unmarshal reports a number that overflows float64 in this way, and decodes the rest.
	overflow, hasOverflow := errors.AsType[*json.UnmarshalTypeError](parseError)
	if parseError != nil && !hasOverflow {
		return d.rejectMessage(nil, "message is not valid JSON: %v", parseError)
	}
	message, isObject := value.(map[string]any)
	if !isObject {
		return d.rejectMessage(nil, "message is not a JSON object")
	}
	messageType, _ := message["type"].(string)
	messageSchema, isKnown := d.schemasByType[messageType]
	if !isKnown {
		return d.rejectMessage(message, "type %.80q is not a message type", messageType)
	}
	if hasOverflow {
		number := strings.TrimPrefix(overflow.Value, "number ")
		return d.rejectMessage(message, "%.200s is %.80s: value must be a finite number", overflow.Field, number)
	}
	if err := schema.ValidateValue(messageSchema, message); err != nil {
		return d.rejectMessage(message, "%s", schema.DescribeError(err))
	}

	// encoding/json matches names in any letter case and merges repeated ones, so the original text
	// could decode to values that were never validated.
	schema.RemoveUnknownProperties(messageSchema, message)
	body, err := json.Marshal(message["body"])
	sessionID, _ := message["sessionId"].(string)
	return Envelope{Type: messageType, ID: readMessageID(message), SessionID: sessionID, Body: body}, err
}

// countValues returns an upper bound of the number of nested JSON values. Base64 text adds nothing to it.
func countValues(data []byte) int {
	return bytes.Count(data, []byte(",")) + bytes.Count(data, []byte("[")) + bytes.Count(data, []byte("{"))
}

func (d *Decoder) rejectLargeMessage(data []byte) (Envelope, error) {
	var header struct {
		ID        float64
		SessionID string
	}
	// A field that cannot be decoded stays zero.
	_ = json.Unmarshal(data, &header)
	envelope := d.readEnvelope(map[string]any{"id": header.ID, "sessionId": header.SessionID})
	return envelope, api.Errorf(api.ErrorCodeLimitExceeded, "message exceeds the limit of %d JSON values", d.maxValueCount)
}

func (d *Decoder) rejectMessage(message map[string]any, format string, arguments ...any) (Envelope, error) {
	return d.readEnvelope(message), api.Errorf(api.ErrorCodeInvalidMessage, format, arguments...)
}

func (d *Decoder) readEnvelope(message map[string]any) Envelope {
	envelope := Envelope{ID: readMessageID(message)}
	if sessionID, _ := message["sessionId"].(string); d.sessionIDSchema.IsMatchingJSONString(sessionID) {
		envelope.SessionID = sessionID
	}
	return envelope
}

// readMessageID returns 0 unless message has a valid id.
func readMessageID(message map[string]any) api.MessageID {
	id, _ := message["id"].(float64)
	if id < 0 || id > maxMessageID || id != math.Trunc(id) {
		return 0
	}
	return api.MessageID(id)
}
