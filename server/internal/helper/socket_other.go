//go:build !linux

package helper

import (
	"errors"
	"net"

	"plughop/server/internal/worker"
)

// Plugins are hosted on Linux only, so neither end of the helper's socket starts on another system.

func getPeerUserID(*net.UnixConn) (int, error) {
	return 0, errors.ErrUnsupported
}

func sendSockets(*net.UnixConn, worker.Sockets) error {
	return errors.ErrUnsupported
}

func receiveSockets(*net.UnixConn) (worker.Sockets, error) {
	return worker.Sockets{}, errors.ErrUnsupported
}
