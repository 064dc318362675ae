package api

import (
	"errors"
	"fmt"
)

// Error makes *ErrorBody an error, so that a code travels up the call stack to the reply.
func (e *ErrorBody) Error() string {
	return e.Message
}

// Errorf returns an error that a peer receives with code and the formatted message.
func Errorf(code ErrorCode, format string, arguments ...any) *ErrorBody {
	return &ErrorBody{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// ToErrorBody returns the ErrorBody in err's chain, or one with ErrorCodeInternal if there is none.
func ToErrorBody(err error) *ErrorBody {
	if body, found := errors.AsType[*ErrorBody](err); found {
		return body
	}
	return &ErrorBody{Code: ErrorCodeInternal, Message: err.Error()}
}
