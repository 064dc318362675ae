package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"strings"
	"time"

	"github.com/pkg/browser"
	"github.com/spf13/cobra"
	"github.com/spf13/pflag"
	"golang.org/x/term"

	"plughop/server/api"
	"plughop/server/api/local"
	"plughop/server/internal/admin"
	"plughop/server/internal/cli"
	"plughop/server/internal/datadirectory"
	"plughop/server/internal/desktop"
	"plughop/server/internal/httpjson"
)

const (
	startPollInterval = 50 * time.Millisecond
	// startTimeout covers the creation of the database on a slow disk.
	startTimeout = time.Minute
)

func newOpenUICommand(options *cli.Options) *cobra.Command {
	var shouldPrintURL bool
	command := &cobra.Command{
		Use:   "open-ui",
		Short: "Open the desktop window in your browser",
		Long: `Open the desktop window in your browser.

If no server is running, this starts one in the background with the given flags. It runs until you
choose Quit in the window, and logs to server.log in the data directory.`,
		Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			ctx, cancel := context.WithTimeout(command.Context(), startTimeout)
			defer cancel()
			url, err := requestWindowURL(ctx, options.DataDirectory)
			if hasServerAnswered(err) {
				reportIgnoredFlags(command)
			} else {
				url, err = startServerAndGetURL(ctx, options.DataDirectory, listServeArguments(command.Flags()))
			}
			switch {
			case err == nil && shouldPrintURL:
				fmt.Fprintln(command.OutOrStdout(), url)
			case err == nil:
				if err = browser.OpenURL(url); err != nil {
					err = fmt.Errorf("cannot start a browser (%w); open %s within two minutes", err, url)
				}
			}
			notifyLauncherUser(err)
			return err
		},
	}
	command.Flags().BoolVar(&shouldPrintURL, "print-url", false, "print the window's address, which works once, instead of opening it")
	(&serveFlags{}).addFlags(command.Flags())
	return command
}

func listServeArguments(flags *pflag.FlagSet) []string {
	arguments := []string{"serve"}
	flags.Visit(func(flag *pflag.Flag) {
		if flag.Name != "print-url" {
			arguments = append(arguments, "--"+flag.Name+"="+flag.Value.String())
		}
	})
	return arguments
}

func reportIgnoredFlags(command *cobra.Command) {
	command.Flags().Visit(func(flag *pflag.Flag) {
		if flag.Name != "print-url" && flag.Name != "data-directory" {
			command.PrintErrf("--%s is ignored, because the server is already running. Choose Quit in the window's Settings first.\n", flag.Name)
		}
	})
}

func startServerAndGetURL(ctx context.Context, directory datadirectory.Directory, serveArguments []string) (string, error) {
	if _, err := desktop.OpenWindowFiles(); err != nil {
		return "", err
	}
	exited, err := startServerProcess(directory, serveArguments)
	if err != nil {
		return "", err
	}
	// After an exit it asks once more, because a second launch may have started a server first.
	for hasExited := false; !hasExited; {
		select {
		case <-ctx.Done():
			return "", fmt.Errorf("the server did not answer; see %s: %w", directory.LogPath(), ctx.Err())
		case <-exited:
			hasExited = true
		case <-time.After(startPollInterval):
		}
		if url, err := requestWindowURL(ctx, directory); hasServerAnswered(err) {
			return url, err
		}
	}
	log, _ := os.ReadFile(directory.LogPath())
	return "", fmt.Errorf("the server did not start: %s", strings.TrimPrefix(strings.TrimSpace(string(log)), "Error: "))
}

func requestWindowURL(ctx context.Context, directory datadirectory.Directory) (string, error) {
	client, err := admin.Connect(ctx, directory.AdminSocketPath())
	if err != nil {
		return "", err
	}
	address, err := httpjson.ReadResponse[local.WindowAddress](client.API.CreateWindowAddress(ctx))
	if err != nil {
		return "", fmt.Errorf("the running server cannot open its window: %w", err)
	}
	return address.URL, nil
}

func hasServerAnswered(err error) bool {
	_, isRefusal := errors.AsType[*api.ErrorBody](err)
	return err == nil || isRefusal
}

// startServerProcess starts a server that outlives this process and its terminal.
func startServerProcess(directory datadirectory.Directory, arguments []string) (exited <-chan struct{}, err error) {
	executablePath, err := os.Executable()
	if err != nil {
		return nil, err
	}
	if err := os.MkdirAll(string(directory), 0o700); err != nil {
		return nil, err
	}
	// The log holds pairing codes.
	logFile, err := os.OpenFile(directory.LogPath(), os.O_WRONLY|os.O_CREATE|os.O_TRUNC|os.O_APPEND, 0o600)
	if err != nil {
		return nil, err
	}
	defer logFile.Close()

	command := exec.Command(executablePath, arguments...)
	command.Stdout, command.Stderr, command.SysProcAttr = logFile, logFile, &detachedProcessAttributes
	if err := command.Start(); err != nil {
		return nil, err
	}
	exit := make(chan struct{})
	go func() {
		// The log tells more than the exit status.
		_ = command.Wait()
		close(exit)
	}()
	return exit, nil
}

// notifyLauncherUser shows a failure to a user who started Plughop from a menu, and so sees no output.
func notifyLauncherUser(failure error) {
	if failure != nil && !term.IsTerminal(int(os.Stderr.Fd())) && hasDesktopSession() {
		// The failure is printed too.
		_ = showNotification("Plughop couldn’t open", failure.Error())
	}
}
