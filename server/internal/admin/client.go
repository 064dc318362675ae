package admin

import (
	"context"
	"net"
	"net/http"

	"plughop/server/api/local"
	"plughop/server/internal/httpjson"
	"plughop/server/internal/localsocket"
)

// Client implements Operations through a running server.
type Client struct {
	// API has the remaining routes.
	API *local.Client
}

// Connect fails if no server listens on socketPath.
func Connect(ctx context.Context, socketPath string) (Client, error) {
	probe, err := localsocket.Dial(ctx, socketPath)
	if err != nil {
		return Client{}, err
	}
	probe.Close()

	transport := &http.Transport{
		DisableKeepAlives: true,
		DialContext: func(ctx context.Context, _, _ string) (net.Conn, error) {
			return localsocket.Dial(ctx, socketPath)
		},
	}
	generated, err := local.NewClient("http://localhost", local.WithHTTPClient(&http.Client{Transport: transport}))
	return Client{API: generated}, err
}

func (c Client) ListPairedDevices(ctx context.Context) ([]local.PairedDevice, error) {
	return httpjson.ReadResponse[[]local.PairedDevice](c.API.ListPairedDevices(ctx))
}

func (c Client) UnpairDevice(ctx context.Context, deviceID string) error {
	_, err := httpjson.ReadResponse[[]local.PairedDevice](c.API.UnpairDevice(ctx, deviceID))
	return err
}

func (c Client) GetScanReport(ctx context.Context) (local.ScanReport, error) {
	return httpjson.ReadResponse[local.ScanReport](c.API.GetScanReport(ctx))
}

func (c Client) ScanPlugins(ctx context.Context, scope local.ScanScope) (local.ScanReport, error) {
	return httpjson.ReadResponse[local.ScanReport](c.API.ScanPlugins(ctx, &local.ScanPluginsParams{Scope: scope}))
}
