package admin

import (
	"net/http"

	"plughop/server/api"
	"plughop/server/api/local"
	"plughop/server/internal/httpjson"
	"plughop/server/internal/schema"
	"plughop/server/internal/worker"
)

// NewHandler returns the API's routes. They trust every caller, so serve them only to the owner.
func NewHandler(server Server) http.Handler {
	handler := local.HandlerWithOptions(routes{server}, local.StdHTTPServerOptions{ErrorHandlerFunc: httpjson.RejectParameter})
	return httpjson.ValidateRequests(schema.MustLoadDocument(api.LocalDocument), handler)
}

// routes implements local.ServerInterface.
type routes struct {
	Server
}

func (r routes) GetServerStatus(writer http.ResponseWriter, _ *http.Request) {
	httpjson.WriteResult(writer, r.GetStatus(), nil)
}

func (r routes) ListPairedDevices(writer http.ResponseWriter, request *http.Request) {
	paired, err := r.Service.ListPairedDevices(request.Context())
	httpjson.WriteResult(writer, paired, err)
}

func (r routes) UnpairDevice(writer http.ResponseWriter, request *http.Request, deviceID string) {
	if err := r.Service.UnpairDevice(request.Context(), deviceID); err != nil {
		httpjson.WriteError(writer, err)
		return
	}
	r.ListPairedDevices(writer, request)
}

func (r routes) GetScanReport(writer http.ResponseWriter, request *http.Request) {
	report, err := r.Service.GetScanReport(request.Context())
	httpjson.WriteResult(writer, report, err)
}

func (r routes) ScanPlugins(writer http.ResponseWriter, request *http.Request, parameters local.ScanPluginsParams) {
	report, err := r.Service.ScanPlugins(request.Context(), parameters.Scope)
	httpjson.WriteResult(writer, report, err)
}

func (r routes) ListHostedSessions(writer http.ResponseWriter, _ *http.Request) {
	httpjson.WriteResult(writer, r.ListSessions(), nil)
}

func (r routes) StopHostedSession(writer http.ResponseWriter, _ *http.Request, sessionID string) {
	err := r.Sessions.StopSession(sessionID)
	httpjson.WriteResult(writer, r.ListSessions(), err)
}

func (r routes) DismissPairingCode(writer http.ResponseWriter, _ *http.Request, pairingID string) {
	r.Pairing.DismissPairing(pairingID)
	writer.WriteHeader(http.StatusNoContent)
}

func (r routes) UpdateSettings(writer http.ResponseWriter, request *http.Request) {
	httpjson.HandleBody(writer, request, func(changes local.ServerSettings) (local.ServerSettings, error) {
		err := r.applySettings(request.Context(), changes)
		return r.GetSettings(), err
	})
}

func (r routes) ListSoundOutputs(writer http.ResponseWriter, request *http.Request) {
	names, err := worker.ListSoundOutputs(request.Context())
	httpjson.WriteResult(writer, names, err)
}

func (r routes) CreateWindowAddress(writer http.ResponseWriter, _ *http.Request) {
	url, err := r.CreateWindowURL()
	httpjson.WriteResult(writer, local.WindowAddress{URL: url}, err)
}

func (r routes) ShutDownServer(writer http.ResponseWriter, _ *http.Request) {
	writer.WriteHeader(http.StatusNoContent)
	// The shutdown closes this connection. The flush fails only if the client has disconnected.
	_ = http.NewResponseController(writer).Flush()
	r.StartShutdown()
}
