package admin

import (
	"net/http"
	"net/netip"

	"plughop/server/api"
	"plughop/server/api/local"
	"plughop/server/internal/endpoint"
	"plughop/server/internal/httpjson"
	"plughop/server/internal/pairing"
	"plughop/server/internal/schema"
	"plughop/server/internal/session"
)

// HandlerConfig holds the parts of a running server.
type HandlerConfig struct {
	Service  Service
	Endpoint *endpoint.Endpoint
	Pairing  *pairing.Host
	Sessions *session.Manager
}

// NewHandler returns the API's routes. They trust every caller, so serve them only to the owner.
func NewHandler(config HandlerConfig) http.Handler {
	handler := local.HandlerWithOptions(routes(config), local.StdHTTPServerOptions{ErrorHandlerFunc: httpjson.RejectParameter})
	return httpjson.ValidateRequests(schema.MustLoadDocument(api.LocalDocument), handler)
}

// routes implements local.ServerInterface.
type routes HandlerConfig

func (r routes) GetServerStatus(writer http.ResponseWriter, _ *http.Request) {
	device := r.Endpoint.DescribeDevice(netip.Addr{})
	status := local.ServerStatus{
		DeviceID:      device.ID,
		Name:          device.Name,
		Port:          r.Endpoint.Port(),
		HelperPresent: device.HelperPresent,
		Addresses:     []string{},
		PairingCodes:  []local.PairingCode{},
	}
	for _, address := range device.Addresses {
		status.Addresses = append(status.Addresses, address.Address)
	}
	for _, prompt := range r.Pairing.ListPrompts() {
		code := local.PairingCode{Code: prompt.Code, PlayerName: prompt.PlayerName, ExpiresAt: prompt.ExpiresAt.UTC()}
		status.PairingCodes = append(status.PairingCodes, code)
	}
	httpjson.WriteResult(writer, status, nil)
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
	sessions := []local.HostedSession{}
	for _, info := range r.Sessions.ListSessions() {
		sessions = append(sessions, local.HostedSession{
			ID:              info.ID,
			PlayerID:        info.Player.DeviceID,
			PlayerName:      info.Player.Name,
			PluginID:        info.PluginID,
			PluginName:      info.PluginName,
			StartedAt:       info.StartedAt.UTC(),
			IsAttached:      info.IsAttached,
			WorkerProcessID: info.WorkerProcessID,
		})
	}
	httpjson.WriteResult(writer, sessions, nil)
}

func (r routes) StopHostedSession(writer http.ResponseWriter, request *http.Request, sessionID string) {
	if err := r.Sessions.StopSession(sessionID); err != nil {
		httpjson.WriteError(writer, err)
		return
	}
	r.ListHostedSessions(writer, request)
}
