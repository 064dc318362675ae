package api

import (
	"errors"
	"fmt"
)

// Error makes *ErrorBody an error, so that a code travels up the call stack to the reply.
func (e *ErrorBody) Error() string {
	if e.Detail == "" {
		return e.Message
	}
	return e.Message + ": " + e.Detail
}

// Errorf returns an error that a peer receives with code and the formatted message.
func Errorf(code ErrorCode, format string, arguments ...any) *ErrorBody {
	return &ErrorBody{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// WrapError returns an error with message for the user and the text of cause as its detail.
func WrapError(code ErrorCode, message string, cause error) *ErrorBody {
	return &ErrorBody{Code: code, Message: message, Detail: cause.Error()}
}

// NewEffectProblem returns the problem of the effect instanceID, which err kept from loading.
func NewEffectProblem(instanceID InstanceID, err error) RestoreProblem {
	body := ToErrorBody(err)
	return RestoreProblem{InstanceID: instanceID, Kind: RestoreProblemKindEffectFailed, Message: body.Message, Detail: body.Detail}
}

// ToErrorBody returns the ErrorBody in err's chain, or one with ErrorCodeInternal if there is none.
func ToErrorBody(err error) *ErrorBody {
	if body, found := errors.AsType[*ErrorBody](err); found {
		return body
	}
	return &ErrorBody{Code: ErrorCodeInternal, Message: err.Error()}
}
