package pairing

import (
	"crypto/rand"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/apitest"
	"plughop/server/internal/cpace"
	"plughop/server/internal/httpjson"
)

func TestPlayerRejectsHostThatAcceptsAnyCode(t *testing.T) {
	hostAttempt, err := startExchange(cpace.Responder, exchangeInputs{code: "000000"}, rand.Reader)
	require.NoError(t, err)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		httpjson.WriteResult(writer, map[string]string{
			"pairingId": uuid.NewString(),
			"share":     hostAttempt.getShare(),
			"keyId":     uuid.NewString(),
			"tag":       strings.Repeat("0", 64),
		}, nil)
	}))
	defer server.Close()
	client, err := api.NewClient(server.URL)
	require.NoError(t, err)
	player, err := RequestCode(t.Context(), client, apitest.NewPhone(), uuid.NewString())
	require.NoError(t, err)

	_, err = player.SubmitCode(t.Context(), "123456")

	apitest.RequireErrorCode(t, api.ErrorCodeWrongCode, err)
}
