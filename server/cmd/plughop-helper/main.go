// Command plughop-helper opens the plugins whose files the server may not read. It has no database
// and no network port.
package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"os/user"
	"strconv"

	"github.com/spf13/cobra"

	"plughop/server/internal/cli"
	"plughop/server/internal/helper"
	"plughop/server/internal/scan"
	"plughop/server/internal/worker"
)

type helperFlags struct {
	cli.Options
	socketPath   string
	allowedUsers []string
}

func main() {
	var values helperFlags
	root := &cobra.Command{
		Use:   "plughop-helper",
		Short: "Open the plugins that the Plughop server may not read",
		Long: `Open the plugins that the Plughop server may not read.

Run it outside the server's sandbox, or as the user who owns the plugins. It opens only the plugins
that it finds itself, in the standard directories or in LV2_PATH, VST3_PATH and CLAP_PATH.`,
		Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error { return runHelper(command.Context(), values) },
	}
	values.AddFlags(root)
	root.Flags().StringVar(&values.socketPath, "helper-socket", "", "socket to listen on (default helper.sock in the data directory)")
	root.Flags().StringSliceVar(&values.allowedUsers, "allow-users", nil, "names or ids of other users whose servers may connect")
	cli.RunCommand(root)
}

func runHelper(ctx context.Context, values helperFlags) error {
	allowedUserIDs, err := resolveUserIDs(values.allowedUsers)
	if err != nil {
		return fmt.Errorf("--allow-users: %w", err)
	}
	executable, err := worker.FindExecutable()
	if err != nil {
		return err
	}
	executable.Logger = values.NewLogger(slog.LevelInfo)
	return helper.Serve(ctx, helper.ServerConfig{
		SocketPath:     cmp.Or(values.socketPath, values.DataDirectory.HelperSocketPath()),
		AllowedUserIDs: allowedUserIDs,
		Worker:         executable,
		SearchPaths:    scan.ListSearchPaths(),
		ScanTimeout:    values.ScanTimeout,
		Logger:         executable.Logger,
	})
}

func resolveUserIDs(namesOrIDs []string) ([]int, error) {
	var userIDs []int
	for _, nameOrID := range namesOrIDs {
		if account, err := user.Lookup(nameOrID); err == nil {
			nameOrID = account.Uid
		}
		userID, err := strconv.Atoi(nameOrID)
		if err != nil {
			return nil, fmt.Errorf("user %q does not exist", nameOrID)
		}
		userIDs = append(userIDs, userID)
	}
	return userIDs, nil
}
