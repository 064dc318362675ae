package admin

import (
	"context"
	"net/netip"
	"strings"

	"plughop/server/api"
	"plughop/server/api/local"
	"plughop/server/internal/endpoint"
	"plughop/server/internal/pairing"
	"plughop/server/internal/printable"
	"plughop/server/internal/remote"
	"plughop/server/internal/session"
	"plughop/server/internal/settings"
)

// Server holds the parts of a running server.
type Server struct {
	Service   Service
	Endpoint  *endpoint.Endpoint
	Pairing   *pairing.Host
	Sessions  *session.Manager
	Settings  *settings.Store
	Directory *remote.Directory
	// CreateWindowURL returns an address that opens the desktop window once.
	CreateWindowURL func() (string, error)
	// StartShutdown does not wait for the shutdown.
	StartShutdown func()
}

// GetStatus describes the server to its owner.
func (s Server) GetStatus() local.ServerStatus {
	device := s.Endpoint.DescribeDevice(netip.Addr{})
	status := local.ServerStatus{
		DeviceID:      device.ID,
		Name:          device.Name,
		Port:          s.Endpoint.Port(),
		HelperPresent: device.HelperPresent,
		Addresses:     []string{},
		PairingCodes:  []local.PairingCode{},
	}
	for _, address := range device.Addresses {
		status.Addresses = append(status.Addresses, address.Address)
	}
	for _, prompt := range s.Pairing.ListPrompts() {
		status.PairingCodes = append(status.PairingCodes, local.PairingCode{
			PairingID:  prompt.PairingID,
			Code:       prompt.Code,
			PlayerID:   prompt.PlayerID,
			PlayerName: prompt.PlayerName,
			PlayerKind: local.PlayerKind(prompt.PlayerKind),
			ExpiresAt:  prompt.ExpiresAt.UTC(),
		})
	}
	return status
}

// ListSessions returns the oldest session first.
func (s Server) ListSessions() []local.HostedSession {
	sessions := []local.HostedSession{}
	for _, info := range s.Sessions.ListSessions() {
		sessions = append(sessions, local.HostedSession{
			ID:              info.ID,
			PlayerID:        info.Player.DeviceID,
			PlayerName:      info.Player.Name,
			PluginID:        info.PluginID,
			PluginName:      info.PluginName,
			StartedAt:       info.StartedAt.UTC(),
			IsAttached:      info.IsAttached,
			IsOwn:           info.Player.KeyID == s.Service.Devices.GetOwnKey().ID,
			WorkerProcessID: info.WorkerProcessID,
		})
	}
	return sessions
}

// GetSettings returns every setting.
func (s Server) GetSettings() local.ServerSettings {
	values := s.Settings.GetValues()
	return local.ServerSettings{Name: &values.Name, PrefersWifi: &values.PrefersWifi, SoundOutputName: &values.SoundOutputName}
}

func (s Server) applySettings(ctx context.Context, changes local.ServerSettings) error {
	if name := changes.Name; name != nil && *name != "" && !printable.HasVisibleCharacter(*name) {
		return api.Errorf(api.ErrorCodeInvalidMessage, "name %+q has no visible character", *name)
	}
	defer s.Directory.RefreshPeers()
	return s.Settings.UpdateValues(ctx, func(values *settings.Values) {
		if changes.Name != nil {
			values.Name = strings.TrimSpace(printable.SanitizeText(*changes.Name))
		}
		if changes.PrefersWifi != nil {
			values.PrefersWifi = *changes.PrefersWifi
		}
		if changes.SoundOutputName != nil {
			values.SoundOutputName = printable.SanitizeText(*changes.SoundOutputName)
		}
	})
}
