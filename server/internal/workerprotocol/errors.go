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

// ValidateStateSize returns an error if state exceeds api.MaxStateBytes.
func ValidateStateSize(state []byte) error {
	if len(state) > api.MaxStateBytes {
		return api.Errorf(api.ErrorCodeLimitExceeded, "plugin state of %d bytes exceeds the limit of %d MiB", len(state), api.MaxStateBytes>>20)
	}
	return nil
}
