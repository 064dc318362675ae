// Package admin implements api/local.yaml: what the owner of a desktop can see and do.
package admin

import (
	"context"
	"slices"

	"plughop/server/api/local"
	"plughop/server/internal/catalog"
	"plughop/server/internal/devices"
	"plughop/server/internal/scan"
)

// Operations are the parts of the API that need no running server. Service performs them on the
// database, and Client asks a running server to.
type Operations interface {
	ListPairedDevices(ctx context.Context) ([]local.PairedDevice, error)
	UnpairDevice(ctx context.Context, deviceID string) error
	GetScanReport(ctx context.Context) (local.ScanReport, error)
	// ScanPlugins returns when the scan has finished.
	ScanPlugins(ctx context.Context, scope local.ScanScope) (local.ScanReport, error)
}

// Players are the control sockets of a running server.
type Players interface {
	IsConnected(keyID string) bool
	DisconnectUnpaired(keyID string)
}

// NoPlayers implements Players for a server that is not running.
type NoPlayers struct{}

func (NoPlayers) IsConnected(string) bool { return false }

func (NoPlayers) DisconnectUnpaired(string) {}

// Service implements Operations.
type Service struct {
	Devices *devices.Store
	Catalog *catalog.Catalog
	Players Players
}

// ListPairedDevices merges the keys of a device that paired more than once.
func (s Service) ListPairedDevices(context.Context) ([]local.PairedDevice, error) {
	paired := []local.PairedDevice{}
	for _, pairing := range s.Devices.ListPairings() {
		isConnected := s.Players.IsConnected(pairing.Key.ID)
		index := slices.IndexFunc(paired, func(device local.PairedDevice) bool { return device.ID == pairing.Player.ID })
		if index >= 0 {
			paired[index].IsConnected = paired[index].IsConnected || isConnected
			continue
		}
		paired = append(paired, local.PairedDevice{
			ID:          pairing.Player.ID,
			Name:        pairing.Player.Name,
			Kind:        local.PlayerKind(pairing.Player.Kind),
			PairedAt:    pairing.PairedAt.UTC(),
			LastSeenAt:  pairing.LastSeenAt.UTC(),
			IsConnected: isConnected,
		})
	}
	return paired, nil
}

func (s Service) UnpairDevice(ctx context.Context, deviceID string) error {
	keyIDs, err := s.Devices.DeleteDevice(ctx, deviceID)
	for _, keyID := range keyIDs {
		s.Players.DisconnectUnpaired(keyID)
	}
	return err
}

func (s Service) GetScanReport(context.Context) (local.ScanReport, error) {
	view, progress := s.Catalog.GetView(), s.Catalog.GetScanProgress()
	report := local.ScanReport{
		IsScanning:         view.List.IsScanning,
		ScannedBundleCount: progress.ScannedCount,
		TotalBundleCount:   progress.TotalCount,
		PluginCount:        len(view.List.Plugins),
		HostingError:       view.List.HostingError,
		SearchDirectories:  scan.ListDirectories(s.Catalog.ListSearchPaths()),
		Failures:           []local.ScanFailure{},
	}
	for _, bundle := range view.FailedBundles {
		report.Failures = append(report.Failures, local.ScanFailure{BundlePath: bundle.Path, Reason: bundle.Failure, NeedsHelper: bundle.IsDenied})
	}
	return report, nil
}

func (s Service) ScanPlugins(ctx context.Context, scope local.ScanScope) (local.ScanReport, error) {
	scanScope := scan.ScopeFailed
	if scope == local.ScanScopeAll {
		scanScope = scan.ScopeAll
	}
	if err := s.Catalog.ScanBundles(ctx, scanScope); err != nil {
		return local.ScanReport{}, err
	}
	return s.GetScanReport(ctx)
}
