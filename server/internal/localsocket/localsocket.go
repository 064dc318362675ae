// Package localsocket opens the Unix sockets through which Plughop's programs talk to each other.
package localsocket

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"net"
	"os"
	"path/filepath"
)

// maxPathBytes is the size of sun_path on macOS, the smallest of the supported systems, less its NUL.
const maxPathBytes = 103

// ErrInUse reports that a running process listens on the socket.
var ErrInUse = errors.New("another process listens on the socket")

// Listen creates the socket at path with mode, and replaces one that a killed process left behind.
// A missing directory is created, and is accessible to the same users as the socket.
func Listen(ctx context.Context, path string, mode fs.FileMode) (*net.UnixListener, error) {
	if len(path) > maxPathBytes {
		return nil, fmt.Errorf("socket path %s exceeds the limit of %d bytes", path, maxPathBytes)
	}
	const readBits = 0o444
	if err := os.MkdirAll(filepath.Dir(path), 0o700|(mode&readBits)>>2); err != nil {
		return nil, err
	}
	if connection, err := Dial(ctx, path); err == nil {
		connection.Close()
		return nil, fmt.Errorf("%w %s", ErrInUse, path)
	}
	if info, err := os.Lstat(path); err == nil && info.Mode().Type() == fs.ModeSocket {
		if err := os.Remove(path); err != nil {
			return nil, err
		}
	}

	listener, err := net.ListenUnix("unix", &net.UnixAddr{Name: path, Net: "unix"})
	if err != nil {
		return nil, err
	}
	if err := os.Chmod(path, mode); err != nil {
		listener.Close()
		return nil, err
	}
	return listener, nil
}

// Dial connects to the socket at path.
func Dial(ctx context.Context, path string) (*net.UnixConn, error) {
	var dialer net.Dialer
	return dialer.DialUnix(ctx, "unix", nil, &net.UnixAddr{Name: path, Net: "unix"})
}
