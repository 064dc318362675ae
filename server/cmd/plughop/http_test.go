package main

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/apitest"
	"plughop/server/internal/httpjson"
	"plughop/server/internal/securesocket"
	"plughop/server/internal/servertest"
)

func TestInvalidHTTPRequestGetsErrorThatNamesTheCause(t *testing.T) {
	t.Parallel()
	server := servertest.NewInstallation(t).StartServer()
	formatIdentity := func(name, kind string) string {
		return fmt.Sprintf(`{"id":%q,"name":%q,"kind":%q}`, uuid.NewString(), name, kind)
	}

	for _, testCase := range []struct {
		route, body, origin string
		expectedCode        api.ErrorCode
		expectedText        string
	}{
		{"GET /v1/device", "", "http://localhost:8081", api.ErrorCodeForbidden, "web page"},
		{"GET /local/v1/paired-devices", "", "", api.ErrorCodeNotFound, "no route"},
		{"GET /v1/control?keyId=7", "", "", api.ErrorCodeInvalidMessage, `keyId is "7"`},
		{"GET /v1/control", "", "", api.ErrorCodeInvalidMessage, "keyId"},
		{"POST /v1/pairings", `{"id":`, "", api.ErrorCodeInvalidMessage, "request body"},
		{"POST /v1/pairings", formatIdentity("a", "watch"), "", api.ErrorCodeInvalidMessage, `kind is "watch"`},
		{"POST /v1/pairings", formatIdentity(strings.Repeat("a", 4096), "phone"), "", api.ErrorCodeLimitExceeded, "4096 bytes"},
	} {
		t.Run(testCase.expectedText, func(t *testing.T) {
			method, path, _ := strings.Cut(testCase.route, " ")
			request, err := http.NewRequest(method, server.URL+path, strings.NewReader(testCase.body))
			require.NoError(t, err)
			request.Header.Set("Content-Type", "application/json")
			if testCase.origin != "" {
				request.Header.Set("Origin", testCase.origin)
			}

			_, err = httpjson.ReadResponse[any](securesocket.DirectClient.Do(request))

			assert.Contains(t, apitest.RequireErrorCode(t, testCase.expectedCode, err).Message, testCase.expectedText)
		})
	}
}
