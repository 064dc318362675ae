package host

import (
	"cmp"
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"plughop/server/internal/admin"
	"plughop/server/internal/catalog"
	"plughop/server/internal/database"
	"plughop/server/internal/datadirectory"
	"plughop/server/internal/devices"
	"plughop/server/internal/helper"
	"plughop/server/internal/remote"
	"plughop/server/internal/scan"
	"plughop/server/internal/settings"
	"plughop/server/internal/states"
	"plughop/server/internal/worker"
)

// closeTimeout bounds the last writes, so that a database that hangs does not block the exit.
const closeTimeout = 5 * time.Second

// StorageConfig holds the settings that every subcommand shares.
type StorageConfig struct {
	DataDirectory datadirectory.Directory
	DatabaseURL   string
	// HelperSocketPath defaults to the data directory's.
	HelperSocketPath string
	ScanTimeout      time.Duration
	Logger           *slog.Logger
}

// Storage is a host's persistent data. It uses no network interface.
type Storage struct {
	deviceID string
	pool     *pgxpool.Pool
	devices  *devices.Store
	catalog  *catalog.Catalog
	states   *states.Store
	settings *settings.Store
	// remoteDevices holds the devices that this server plays.
	remoteDevices *remote.Store
}

// OpenStorage loads the identity, the pairings and the cached catalog. The caller must call Close.
func OpenStorage(ctx context.Context, config StorageConfig) (*Storage, error) {
	identity, err := config.DataDirectory.LoadIdentity()
	if err != nil {
		return nil, err
	}
	pool, err := database.Open(ctx, config.DatabaseURL)
	if err != nil {
		return nil, err
	}
	storage := &Storage{deviceID: identity.DeviceID, pool: pool, states: states.NewStore(pool, identity.DeviceID, config.Logger)}
	storage.devices, err = devices.LoadStore(ctx, pool, identity)
	if err == nil {
		storage.remoteDevices, err = remote.LoadStore(ctx, pool, identity)
	}
	if err == nil {
		storage.settings, err = settings.LoadStore(ctx, pool, identity.DeviceID)
	}
	if err == nil {
		storage.catalog, err = storage.loadCatalog(ctx, config)
	}
	if err != nil {
		pool.Close()
		return nil, err
	}
	return storage, nil
}

func (s *Storage) loadCatalog(ctx context.Context, config StorageConfig) (*catalog.Catalog, error) {
	executable, hostingError := worker.FindExecutable()
	executable.Logger = config.Logger
	return catalog.Load(ctx, catalog.Config{
		DeviceID:     s.deviceID,
		Pool:         s.pool,
		Scan:         scan.Config{SearchPaths: scan.ListSearchPaths(), Worker: executable, Timeout: config.ScanTimeout, Logger: config.Logger},
		Launcher:     executable,
		Helper:       helper.Client{SocketPath: cmp.Or(config.HelperSocketPath, config.DataDirectory.HelperSocketPath()), Logger: config.Logger},
		HostingError: hostingError,
	})
}

// NewAdminService returns the owner's operations on this storage.
func (s *Storage) NewAdminService(players admin.Players) admin.Service {
	return admin.Service{Devices: s.devices, Catalog: s.catalog, Players: players}
}

// Close writes what is still unsaved and disconnects from the database.
func (s *Storage) Close() error {
	ctx, cancel := context.WithTimeout(context.Background(), closeTimeout)
	defer cancel()
	err := errors.Join(s.states.Flush(ctx), s.catalog.SaveCache(ctx))
	// pgxpool waits 15 s for each connection that hangs.
	go func() {
		s.pool.Close()
		cancel()
	}()
	<-ctx.Done()
	return err
}
