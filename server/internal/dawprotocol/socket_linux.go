package dawprotocol

import (
	"errors"
	"io"
	"net"
	"os"

	"plughop/server/internal/localsocket"
)

// readWithSocket fills message, and returns the socket that was sent with it.
func readWithSocket(connection *net.UnixConn, message []byte) (net.Conn, error) {
	byteCount, descriptors, err := localsocket.ReadWithDescriptors(connection, message, 1)
	if err != nil {
		return nil, err
	}
	if len(descriptors) == 0 {
		return nil, errors.New("the message carries no descriptor")
	}
	file := os.NewFile(uintptr(descriptors[0]), "audio socket")
	defer file.Close()
	if _, err := io.ReadFull(connection, message[byteCount:]); err != nil {
		return nil, err
	}
	return net.FileConn(file)
}
