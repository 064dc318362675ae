package session

import (
	json "github.com/go-json-experiment/json/v1"

	"plughop/server/api"
	"plughop/server/internal/control"
)

func decodeBody[Body any](request control.Envelope) (Body, error) {
	var body Body
	if err := json.Unmarshal(request.Body, &body); err != nil {
		return body, api.Errorf(api.ErrorCodeInvalidMessage, "%s body: %v", request.Type, err)
	}
	return body, nil
}

func newNotFoundError(sessionID api.UUID) error {
	return api.Errorf(api.ErrorCodeSessionNotFound, "session %s is not open", sessionID)
}
