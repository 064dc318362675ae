// Package host assembles the desktop server from its parts, and starts and stops them in order.
package host

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"net/netip"
	"net/url"
	"sync"
	"time"

	"plughop/server/api"
	"plughop/server/internal/admin"
	"plughop/server/internal/daw"
	"plughop/server/internal/desktop"
	"plughop/server/internal/discovery"
	"plughop/server/internal/endpoint"
	"plughop/server/internal/heaptrim"
	"plughop/server/internal/interfaces"
	"plughop/server/internal/localsocket"
	"plughop/server/internal/pairing"
	"plughop/server/internal/remote"
	"plughop/server/internal/session"
	"plughop/server/internal/settings"
	"plughop/server/internal/windowdata"
)

// sessionShutdownTimeout exceeds the deadline at which a worker that hangs on close is killed.
const sessionShutdownTimeout = 10 * time.Second

// Config holds the settings of `plughop serve`.
type Config struct {
	StorageConfig
	// Name replaces the stored device name, unless it is empty.
	Name       string
	Port       int
	Interfaces interfaces.Selection
	// ShowPairingCode must not block.
	ShowPairingCode func(pairing.Prompt)
}

// Serve runs the server until ctx ends, and then shuts it down gracefully.
func Serve(ctx context.Context, config Config) error {
	adminListener, err := localsocket.Listen(ctx, config.DataDirectory.AdminSocketPath(), 0o600)
	if errors.Is(err, localsocket.ErrInUse) {
		return fmt.Errorf("a server is already running with the data directory %s; a second one needs its own --data-directory and --port",
			config.DataDirectory)
	}
	if err != nil {
		return fmt.Errorf("cannot use the data directory: %w", err)
	}
	defer adminListener.Close()
	dawListener, err := localsocket.Listen(ctx, config.DataDirectory.DawSocketPath(), 0o600)
	if err != nil {
		return fmt.Errorf("cannot use the data directory: %w", err)
	}
	defer dawListener.Close()

	storage, err := OpenStorage(ctx, config.StorageConfig)
	if err != nil {
		return err
	}
	server, err := newServer(ctx, config, storage)
	if err == nil {
		err = server.run(ctx, adminListener, dawListener)
	}
	return errors.Join(err, storage.Close())
}

type server struct {
	config    Config
	storage   *Storage
	monitor   *interfaces.Monitor
	pairing   *pairing.Host
	sessions  *session.Manager
	endpoint  *endpoint.Endpoint
	directory *remote.Directory
	desktop   *desktop.Server
}

func newServer(ctx context.Context, config Config, storage *Storage) (*server, error) {
	err := storage.settings.UpdateValues(ctx, func(values *settings.Values) { values.Name = cmp.Or(config.Name, values.Name) })
	if err != nil {
		return nil, err
	}
	monitor, err := interfaces.NewMonitor(config.Interfaces)
	if err != nil {
		return nil, err
	}
	s := &server{
		config:  config,
		storage: storage,
		monitor: monitor,
		sessions: session.NewManager(session.Config{
			Catalog:            storage.catalog,
			States:             storage.states,
			Logger:             config.Logger,
			GetSoundOutputName: func() string { return storage.settings.GetValues().SoundOutputName },
		}),
	}
	s.pairing = pairing.NewHost(pairing.HostConfig{HostID: storage.deviceID, ShowCode: config.ShowPairingCode, StoreKey: s.storeKey})
	s.directory = s.newDirectory()
	s.endpoint, err = endpoint.Listen(endpoint.Config{
		WatchIdentity:       storage.settings.WatchIdentity,
		Port:                config.Port,
		Interfaces:          monitor,
		Catalog:             storage.catalog,
		Pairing:             s.pairing,
		Devices:             storage.devices,
		Sessions:            s.sessions,
		ReportPlayerAddress: s.directory.ProbeAddress,
		Logger:              config.Logger,
	})
	return s, err
}

// newDirectory uses s.endpoint only once the Directory is acquired.
func (s *server) newDirectory() *remote.Directory {
	return remote.NewDirectory(remote.Config{
		Store:          s.storage.remoteDevices,
		Interfaces:     s.monitor,
		Browse:         discovery.Browser{Interfaces: s.monitor, Logger: s.config.Logger}.Run,
		DescribeDevice: func(localAddress netip.Addr) api.DeviceInfo { return s.endpoint.DescribeDevice(localAddress) },
		OwnKey:         s.storage.devices.GetOwnKey(),
		GetOwnPort:     func() int { return s.endpoint.Port() },
		PrefersWifi:    func() bool { return s.storage.settings.GetValues().PrefersWifi },
		Logger:         s.config.Logger,
	})
}

func (s *server) storeKey(ctx context.Context, player api.DeviceIdentity, key pairing.Key) error {
	if err := s.storage.devices.AddPairing(ctx, player, key); err != nil {
		s.config.Logger.Error("cannot store the pairing", "playerName", player.Name, "error", err)
		return err
	}
	s.config.Logger.Info("device paired", "playerName", player.Name, "playerId", player.ID)
	return nil
}

func (s *server) run(ctx context.Context, adminListener net.Listener, dawListener *net.UnixListener) error {
	ctx, startShutdown := context.WithCancel(ctx)
	defer startShutdown()
	adminServer := s.newAdminServer(startShutdown)
	dawService := s.newDawService()
	s.desktop = s.newDesktopServer(adminServer, dawService)

	logger := s.config.Logger
	identity, _ := s.storage.settings.WatchIdentity()
	logger.Info("listening", "name", identity.Name, "port", s.endpoint.Port(),
		"addresses", endpoint.FormatAddresses(s.endpoint.ListAddresses()), "deviceId", identity.ID)

	announcer := discovery.Announcer{DeviceID: identity.ID, Port: s.endpoint.Port(), Interfaces: s.monitor, Logger: logger}
	var tasks sync.WaitGroup
	defer tasks.Wait()
	tasks.Go(func() { heaptrim.Run(ctx) })
	tasks.Go(func() { s.monitor.Run(ctx) })
	tasks.Go(func() { announcer.Run(ctx) })
	tasks.Go(func() { s.storage.catalog.Run(ctx) })
	tasks.Go(func() { s.storage.states.Run(ctx) })
	tasks.Go(func() { s.serveAdministration(ctx, adminListener, admin.AddProfiles(admin.NewHandler(adminServer))) })
	tasks.Go(func() { dawService.Serve(ctx, dawListener) })
	s.endpoint.Run(ctx)

	logger.Info("shutting down")
	s.desktop.Close()
	s.directory.Close()
	shutdownContext, cancel := context.WithTimeout(context.Background(), sessionShutdownTimeout)
	defer cancel()
	// The sessions queue their `close` messages first.
	defer s.endpoint.Close()
	return s.sessions.Shutdown(shutdownContext)
}

func (s *server) newAdminServer(startShutdown func()) admin.Server {
	return admin.Server{
		Service:         s.storage.NewAdminService(s.endpoint),
		Endpoint:        s.endpoint,
		Pairing:         s.pairing,
		Sessions:        s.sessions,
		Settings:        s.storage.settings,
		Directory:       s.directory,
		CreateWindowURL: func() (string, error) { return s.desktop.CreateWindowURL(nil) },
		StartShutdown:   startShutdown,
	}
}

// newDawService uses s.desktop only once a plugin asks for the window.
func (s *server) newDawService() *daw.Service {
	return daw.NewService(daw.Config{
		Directory:       s.directory,
		PublishChannels: s.storage.catalog.SetSharedChannels,
		OpenWindow:      func(query url.Values) error { return s.desktop.OpenWindow(query) },
		Logger:          s.config.Logger,
	})
}

func (s *server) newDesktopServer(adminServer admin.Server, dawService *daw.Service) *desktop.Server {
	return desktop.NewServer(desktop.Config{
		OpenFiles:  desktop.OpenWindowFiles,
		Admin:      adminServer,
		Records:    windowdata.Records{Pool: s.storage.pool, HostID: s.storage.deviceID},
		Recordings: windowdata.Recordings(s.config.DataDirectory.RecordingsPath()),
		Extensions: map[string]http.Handler{"/daw/": dawService.NewHandler()},
		Logger:     s.config.Logger,
	})
}

func (s *server) serveAdministration(ctx context.Context, listener net.Listener, handler http.Handler) {
	adminServer := &http.Server{Handler: handler}
	context.AfterFunc(ctx, func() { adminServer.Close() })
	if err := adminServer.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
		s.config.Logger.Error("administration socket failed", "error", err)
	}
}
