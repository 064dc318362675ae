package desktop

import (
	"io"
	"io/fs"
	"log/slog"
	"net/http"
	"os"
	"strings"
	"testing"
	"testing/fstest"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/apitest"
	"plughop/server/internal/schema"
	"plughop/server/internal/securesocket"
	"plughop/server/internal/windowdata"
)

func startServer(t *testing.T) (server *Server, windowURL string) {
	server = NewServer(Config{
		OpenFiles:  func() (fs.FS, error) { return fstest.MapFS{"index.html": {Data: []byte("window")}}, nil },
		Recordings: windowdata.Recordings(t.TempDir()),
		Extensions: map[string]http.Handler{"/extension/": http.HandlerFunc(func(http.ResponseWriter, *http.Request) {})},
		Logger:     slog.New(slog.DiscardHandler),
	})
	t.Cleanup(server.Close)
	windowURL, err := server.CreateWindowURL(nil)
	require.NoError(t, err)
	return server, windowURL
}

func newRequest(t *testing.T, server *Server, method, path, body string) *http.Request {
	request, err := http.NewRequestWithContext(t.Context(), method, "http://"+server.address+path, strings.NewReader(body))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+server.access.secret)
	return request
}

func sendRequest(t *testing.T, request *http.Request) (status int, body string) {
	response, err := securesocket.DirectClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return response.StatusCode, string(content)
}

func TestAddressHoldsATicketThatYieldsTheSecretOnce(t *testing.T) {
	server, windowURL := startServer(t)
	_, ticket, _ := strings.Cut(windowURL, "#ticket=")
	redeemTicket := func() (int, string) {
		request := newRequest(t, server, http.MethodPost, "/desktop/v1/secret", `{"ticket": "`+ticket+`"}`)
		request.Header.Del("Authorization")
		return sendRequest(t, request)
	}

	_, firstBody := redeemTicket()
	secondStatus, _ := redeemTicket()

	assert.NotContains(t, windowURL, server.access.secret)
	assert.Contains(t, firstBody, server.access.secret)
	assert.Equal(t, http.StatusForbidden, secondStatus)
}

func TestTicketExpires(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		access := newAccessControl()
		ticket := access.createTicket()

		time.Sleep(ticketLifetime + time.Second)

		_, err := access.redeemTicket(ticket)
		apitest.RequireErrorCode(t, api.ErrorCodeForbidden, err)
	})
}

func TestEveryRouteNeedsTheSecret(t *testing.T) {
	server, _ := startServer(t)
	requests := []*http.Request{newRequest(t, server, http.MethodGet, "/extension/", "")}
	for _, source := range [][]byte{api.DesktopDocument, api.LocalDocument} {
		for path, item := range schema.MustLoadDocument(source).Paths.Map() {
			for method, operation := range item.Operations() {
				if operation.OperationID != "redeemTicket" {
					requests = append(requests, newRequest(t, server, method, path, ""))
				}
			}
		}
	}

	for _, request := range requests {
		request.Header.Set("Authorization", "Bearer "+newAccessControl().secret)
		status, _ := sendRequest(t, request)
		assert.Equal(t, http.StatusForbidden, status, "%s %s", request.Method, request.URL.Path)
	}
}

func TestRequestOfAnotherPageIsRefusedDespiteTheSecret(t *testing.T) {
	server, _ := startServer(t)
	for _, testCase := range []struct {
		header, value  string
		expectedStatus int
	}{
		{"Origin", "http://" + server.address, http.StatusOK},
		{"Origin", "http://127.0.0.1:1", http.StatusForbidden},
		{"Origin", "null", http.StatusForbidden},
		{"Sec-Fetch-Site", "same-origin", http.StatusOK},
		{"Sec-Fetch-Site", "same-site", http.StatusForbidden},
		{"Sec-Fetch-Site", "cross-site", http.StatusForbidden},
		{"Host", "rebound.invalid", http.StatusForbidden},
	} {
		request := newRequest(t, server, http.MethodGet, "/extension/", "")
		request.Header.Set(testCase.header, testCase.value)
		request.Host = request.Header.Get("Host")

		status, _ := sendRequest(t, request)

		assert.Equal(t, testCase.expectedStatus, status, "%s: %s", testCase.header, testCase.value)
	}
}

func TestWindowThatIsNotActiveCannotCreateAFile(t *testing.T) {
	server, _ := startServer(t)

	status, _ := sendRequest(t, newRequest(t, server, http.MethodPost, "/desktop/v1/recordings/take.wav?windowId="+uuid.NewString(), ""))

	assert.Equal(t, http.StatusForbidden, status)
	entries, err := os.ReadDir(string(server.config.Recordings))
	require.NoError(t, err)
	assert.Empty(t, entries)
}
