package httpjson

import (
	"context"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"reflect"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	middleware "github.com/oapi-codegen/nethttp-middleware"

	"plughop/server/api"
	"plughop/server/internal/schema"
)

// ValidateRequests passes next only the requests that match document and api.MaxRequestBodyBytes.
func ValidateRequests(document *openapi3.T, next http.Handler) http.Handler {
	return ValidateLargeRequests(document, api.MaxRequestBodyBytes, next)
}

// ValidateLargeRequests is ValidateRequests with another limit.
func ValidateLargeRequests(document *openapi3.T, maxBodyBytes int64, next http.Handler) http.Handler {
	validate := middleware.OapiRequestValidatorWithOptions(document, &middleware.Options{ErrorHandlerWithOpts: rejectRequest})
	return http.MaxBytesHandler(validate(next), maxBodyBytes)
}

func rejectRequest(_ context.Context, err error, writer http.ResponseWriter, request *http.Request, options middleware.ErrorHandlerOpts) {
	tooLarge, isTooLarge := errors.AsType[*http.MaxBytesError](err)
	switch {
	case options.MatchedRoute == nil:
		WriteError(writer, api.Errorf(api.ErrorCodeNotFound, "there is no route %s %.80s", request.Method, request.URL.Path))
	case isTooLarge:
		WriteError(writer, api.Errorf(api.ErrorCodeLimitExceeded, "the request body exceeds the limit of %d bytes", tooLarge.Limit))
	default:
		WriteError(writer, api.Errorf(api.ErrorCodeInvalidMessage, "%s", schema.DescribeError(err)))
	}
}

// RejectParameter is the ErrorHandlerFunc of a generated server.
func RejectParameter(writer http.ResponseWriter, _ *http.Request, err error) {
	WriteError(writer, api.Errorf(api.ErrorCodeInvalidMessage, "%v", err))
}

// HandleBody decodes the request's body and writes the result of handle.
func HandleBody[Body, Result any](writer http.ResponseWriter, request *http.Request, handle func(Body) (Result, error)) {
	var body Body
	if err := decodeExactNames(request.Body, &body); err != nil {
		WriteError(writer, api.Errorf(api.ErrorCodeInvalidMessage, "%v", err))
		return
	}
	result, err := handle(body)
	WriteResult(writer, result, err)
}

// decodeExactNames fills the flat struct at body. encoding/json alone would also accept "ID" for "id",
// although validation ignores it as an unknown property.
func decodeExactNames(reader io.Reader, body any) error {
	var properties map[string]json.RawMessage
	if err := json.NewDecoder(reader).Decode(&properties); err != nil {
		return err
	}
	for field, value := range reflect.ValueOf(body).Elem().Fields() {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		if property, exists := properties[name]; exists {
			if err := json.Unmarshal(property, value.Addr().Interface()); err != nil {
				return err
			}
		}
	}
	return nil
}
