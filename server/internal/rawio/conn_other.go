//go:build !linux

package rawio

import "net"

// WrapConn returns connection itself, because only Linux hosts plugins.
func WrapConn(connection net.Conn) net.Conn {
	return connection
}
