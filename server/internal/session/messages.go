package session

import (
	"encoding/json"

	"plughop/server/api"
	"plughop/server/internal/workerprotocol"
)

func decodeBody[Body any](request Request) (Body, error) {
	var body Body
	if err := json.Unmarshal(request.Body, &body); err != nil {
		return body, api.Errorf(api.ErrorCodeInvalidMessage, "%s body: %v", request.Type, err)
	}
	return body, nil
}

func sendReply(connection Connection, request Request, body any) {
	connection.Send(Message{Type: request.Type, ID: request.ID, SessionID: request.SessionID, Body: body})
}

func sendError(connection Connection, request Request, err error) {
	connection.Send(Message{Type: workerprotocol.TypeError, ID: request.ID, SessionID: request.SessionID, Body: api.ToErrorBody(err)})
}

func newNotFoundError(sessionID api.UUID) error {
	return api.Errorf(api.ErrorCodeSessionNotFound, "session %s is not open", sessionID)
}
