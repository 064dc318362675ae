// Package worker starts plughop-worker processes and talks to them. It is pure Go.
package worker

import (
	"context"
	"errors"
	"os"
	"time"

	"plughop/server/api"
	"plughop/server/internal/plugin"
)

// Sockets holds the server's ends of a session worker's sockets.
type Sockets struct {
	Supervisor, Control, Audio, Events *os.File
}

// Launcher starts session workers.
type Launcher interface {
	LaunchWorker(ctx context.Context) (Sockets, error)
}

// Executable is a plughop-worker program that runs as the current user. It implements Launcher.
type Executable struct{ Path string }

// FindExecutable returns the plughop-worker beside the running program.
func FindExecutable() (Executable, error) { return Executable{}, errors.ErrUnsupported }

// LaunchWorker implements Launcher.
func (e Executable) LaunchWorker(context.Context) (Sockets, error) {
	return Sockets{}, errors.ErrUnsupported
}

// ScanBundle lists the plugins of one bundle in a child process.
func (e Executable) ScanBundle(ctx context.Context, format api.PluginFormat, bundlePath string, timeout time.Duration) (ScanResult, error) {
	return ScanResult{}, errors.ErrUnsupported
}

// ScanResult is the outcome of scanning one bundle.
type ScanResult struct {
	Plugins       []plugin.Descriptor
	FailureReason string
}
