package workerprotocol

import "plughop/server/api"

// NewUnknownInstanceError reports an instance id that is not in the session's chain.
func NewUnknownInstanceError(id api.InstanceID) error {
	return api.Errorf(api.ErrorCodeInvalidMessage, "instanceId %d is not in the session", id)
}

// ValidateParameterIndex returns an error unless an instance with parameterCount parameters has index.
func ValidateParameterIndex(id api.InstanceID, index, parameterCount int) error {
	if index < 0 || index >= parameterCount {
		return api.Errorf(api.ErrorCodeInvalidMessage, "parameter index %d is unknown: instance %d has %d parameters", index, id, parameterCount)
	}
	return nil
}
