// Package httpjson carries JSON bodies and api.ErrorBody over HTTP, for servers and clients.
package httpjson

import (
	"cmp"
	"encoding/json"
	"fmt"
	"io"
	"net/http"

	"plughop/server/api"
)

// maxResponseBytes holds a list of api.MaxPluginCount plugins.
const maxResponseBytes = 64 << 20

var statusByCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidMessage:     http.StatusBadRequest,
	api.ErrorCodeNotPaired:          http.StatusUnauthorized,
	api.ErrorCodeForbidden:          http.StatusForbidden,
	api.ErrorCodeWrongCode:          http.StatusForbidden,
	api.ErrorCodeNotFound:           http.StatusNotFound,
	api.ErrorCodeSessionNotFound:    http.StatusNotFound,
	api.ErrorCodePairingExpired:     http.StatusGone,
	api.ErrorCodeLimitExceeded:      http.StatusRequestEntityTooLarge,
	api.ErrorCodeRateLimited:        http.StatusTooManyRequests,
	api.ErrorCodeHostingUnavailable: http.StatusServiceUnavailable,
	api.ErrorCodeStorageUnavailable: http.StatusServiceUnavailable,
}

// WriteResult writes err if it is set, and body otherwise. A nil body is the status 204.
func WriteResult(writer http.ResponseWriter, body any, err error) {
	switch {
	case err != nil:
		WriteError(writer, err)
	case body == nil:
		writer.WriteHeader(http.StatusNoContent)
	default:
		writeBody(writer, http.StatusOK, body)
	}
}

// WriteError writes err as an api.ErrorBody, with the HTTP status of its code.
func WriteError(writer http.ResponseWriter, err error) {
	body := api.ToErrorBody(err)
	writeBody(writer, cmp.Or(statusByCode[body.Code], http.StatusInternalServerError), body)
}

func writeBody(writer http.ResponseWriter, status int, body any) {
	writer.Header().Set("Content-Type", "application/json")
	// A phone's HTTP stack would otherwise answer a ping from its cache.
	writer.Header().Set("Cache-Control", "no-store")
	writer.WriteHeader(status)
	// It fails only if the client has disconnected.
	_ = json.NewEncoder(writer).Encode(body)
}

// ReadResponse decodes and closes the result of a generated client's call. If the server refused the
// request, the error is its *api.ErrorBody.
func ReadResponse[Body any](response *http.Response, err error) (Body, error) {
	var body Body
	if err != nil {
		return body, err
	}
	defer response.Body.Close()
	decoder := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes))
	if response.StatusCode == http.StatusOK {
		err := decoder.Decode(&body)
		return body, err
	}
	var refusal api.ErrorBody
	if decoder.Decode(&refusal) != nil || refusal.Code == "" {
		return body, fmt.Errorf("unexpected HTTP status %s", response.Status)
	}
	return body, &refusal
}
