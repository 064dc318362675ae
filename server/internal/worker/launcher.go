// Package worker starts plughop-worker processes and talks to them. It is pure Go.
package worker

import (
	"bytes"
	"context"
	"encoding/json"
	"log/slog"
	"os"
	"os/exec"
	"path/filepath"
	"runtime"
	"slices"
	"strings"

	"plughop/server/api"
	"plughop/server/internal/workerprotocol"
)

const executableName = "plughop-worker"

var errUnsupportedSystem = api.Errorf(api.ErrorCodeHostingUnavailable, "Plughop hosts desktop plugins on Linux only")

// Sockets holds the server's ends of a session worker's sockets. Closing them ends the worker.
type Sockets struct {
	Supervisor, Control, Audio, Events *os.File
}

// Launcher starts session workers.
type Launcher interface {
	// LaunchWorker gives the sockets to the caller. The worker outlives ctx.
	LaunchWorker(ctx context.Context) (Sockets, error)
}

// Executable is a plughop-worker program that runs as the current user. It implements Launcher.
type Executable struct {
	Path string
	// AllowedBundlePaths lists the bundles that its session workers may load. Nil allows every bundle.
	AllowedBundlePaths []string
	// Logger, unless nil, receives what plugins print, at debug level.
	Logger *slog.Logger
}

// FindExecutable returns the plughop-worker beside the running program. If none can run, the error is
// hosting_unavailable, with a message for the user.
func FindExecutable() (Executable, error) {
	programPath, err := os.Executable()
	if err != nil {
		return Executable{}, api.Errorf(api.ErrorCodeHostingUnavailable, "Plughop cannot locate its own program: %v", err)
	}
	return findExecutableIn(filepath.Dir(programPath))
}

func findExecutableIn(directory string) (Executable, error) {
	if runtime.GOOS != "linux" {
		return Executable{}, errUnsupportedSystem
	}
	path := filepath.Join(directory, executableName)
	if _, err := os.Stat(path); err != nil {
		return Executable{}, api.Errorf(api.ErrorCodeHostingUnavailable, "%s is missing. It belongs in the same folder as plughop.", executableName)
	}
	if output, err := exec.Command(path, workerprotocol.ModeCheck).CombinedOutput(); err != nil {
		// Unpaired players see this message, so it holds no path.
		reason := strings.TrimSpace(strings.ReplaceAll(string(output), path, executableName))
		return Executable{}, api.Errorf(api.ErrorCodeHostingUnavailable, "%s cannot run. %s", executableName, reason)
	}
	return Executable{Path: path}, nil
}

// LaunchWorker implements Launcher.
func (e Executable) LaunchWorker(context.Context) (Sockets, error) {
	options, err := json.Marshal(workerprotocol.SessionOptions{AllowedBundlePaths: e.AllowedBundlePaths})
	if err != nil {
		return Sockets{}, err
	}
	command := e.newCommand(workerprotocol.ModeSession)
	command.Stdin = bytes.NewReader(options)
	files, err := startWithSockets(command, streamSocket, streamSocket, packetSocket, packetSocket)
	if err != nil {
		return Sockets{}, err
	}
	return Sockets{Supervisor: files[0], Control: files[1], Audio: files[2], Events: files[3]}, nil
}

type socketKind int

const (
	streamSocket socketKind = iota
	packetSocket
)

func (e Executable) newCommand(arguments ...string) *exec.Cmd {
	command := exec.Command(e.Path, append([]string{workerprotocol.ModeSupervise}, arguments...)...)
	command.Env = slices.DeleteFunc(os.Environ(), isDatabaseVariable)
	if e.Logger != nil && e.Logger.Enabled(context.Background(), slog.LevelDebug) {
		output := slog.NewLogLogger(e.Logger.With("source", executableName).Handler(), slog.LevelDebug).Writer()
		command.Stdout, command.Stderr = output, output
	}
	return command
}

// isDatabaseVariable selects what a plugin's crash reporter or log could otherwise disclose.
func isDatabaseVariable(variable string) bool {
	return strings.HasPrefix(variable, "DATABASE_URL=") || strings.HasPrefix(variable, "PG")
}

func closeFiles(files []*os.File) {
	for _, file := range files {
		file.Close()
	}
}
