// Command plughop is the desktop server: it lets other devices play this computer's plugins.
package main

import (
	"context"
	"errors"
	"log/slog"

	"github.com/spf13/cobra"

	"plughop/server/internal/admin"
	"plughop/server/internal/cli"
	"plughop/server/internal/database"
	"plughop/server/internal/host"
)

func main() {
	root := &cobra.Command{
		Use:   "plughop",
		Short: "Play this computer's instrument plugins from your phone or tablet",
		Long: `Play this computer's instrument plugins from your phone or tablet.

Environment:
  DATABASE_URL                     PostgreSQL's address (default postgres:///plughop)
  LV2_PATH, VST3_PATH, CLAP_PATH   directories to search instead of the standard ones`,
	}
	options := &cli.Options{}
	options.AddFlags(root)
	root.AddCommand(newServeCommand(options), newOpenUICommand(options),
		newScanPluginsCommand(options), newListDevicesCommand(options), newUnpairDeviceCommand(options))
	cli.RunCommand(root)
}

func newStorageConfig(options *cli.Options, logger *slog.Logger) host.StorageConfig {
	return host.StorageConfig{DataDirectory: options.DataDirectory, DatabaseURL: database.GetURL(), ScanTimeout: options.ScanTimeout, Logger: logger}
}

// runOperations gives run the server that uses the data directory, or the database if none is running.
func runOperations(ctx context.Context, options *cli.Options, run func(admin.Operations) error) error {
	if client, err := admin.Connect(ctx, options.DataDirectory.AdminSocketPath()); err == nil {
		return run(client)
	}
	storage, err := host.OpenStorage(ctx, newStorageConfig(options, options.NewLogger(slog.LevelError)))
	if err != nil {
		return err
	}
	return errors.Join(run(storage.NewAdminService(admin.NoPlayers{})), storage.Close())
}
