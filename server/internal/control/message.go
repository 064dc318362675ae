// Package control implements both ends of the control socket: its JSON messages and their priorities.
package control

import (
	"encoding/json"

	"plughop/server/api"
)

// Message is a control message to send.
type Message struct {
	Type      string        `json:"type"`
	ID        api.MessageID `json:"id"`
	SessionID api.UUID      `json:"sessionId,omitempty"`
	Body      any           `json:"body"`
}

// Envelope is a received control message. Body matches the schema of Type in api/openapi.yaml.
type Envelope struct {
	Type      string
	ID        api.MessageID
	SessionID api.UUID
	Body      json.RawMessage
}

// NewReply returns the reply to e that carries body.
func (e Envelope) NewReply(body any) Message {
	return Message{Type: e.Type, ID: e.ID, SessionID: e.SessionID, Body: body}
}

// NewErrorReply returns the `error` reply to e.
func (e Envelope) NewErrorReply(err error) Message {
	return Message{Type: api.MessageTypeError, ID: e.ID, SessionID: e.SessionID, Body: api.ToErrorBody(err)}
}

// isUrgent reports whether messageType overtakes queued messages.
func isUrgent(messageType string) bool {
	return messageType == api.MessageTypePing || messageType == api.MessageTypeMIDI
}
