//go:build !linux

package dawprotocol

import (
	"errors"
	"net"
)

func readWithSocket(*net.UnixConn, []byte) (net.Conn, error) {
	return nil, errors.ErrUnsupported
}
