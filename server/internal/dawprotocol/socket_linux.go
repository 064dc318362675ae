package dawprotocol

import (
	"errors"
	"io"
	"net"
	"os"

	"golang.org/x/sys/unix"
)

const descriptorBytes = 4

// readWithSocket fills message, and returns the socket that was sent with it.
func readWithSocket(connection *net.UnixConn, message []byte) (net.Conn, error) {
	ancillaryData := make([]byte, unix.CmsgLen(descriptorBytes))
	byteCount, ancillaryByteCount, _, _, err := connection.ReadMsgUnix(message, ancillaryData)
	if err != nil {
		return nil, err
	}
	controlMessages, err := unix.ParseSocketControlMessage(ancillaryData[:ancillaryByteCount])
	if err != nil || len(controlMessages) == 0 {
		return nil, errors.New("the message carries no descriptor")
	}
	descriptors, err := unix.ParseUnixRights(&controlMessages[0])
	if err != nil {
		return nil, err
	}
	file := os.NewFile(uintptr(descriptors[0]), "audio socket")
	defer file.Close()
	if _, err := io.ReadFull(connection, message[byteCount:]); err != nil {
		return nil, err
	}
	return net.FileConn(file)
}
