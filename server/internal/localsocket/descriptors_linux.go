package localsocket

import (
	"net"

	"golang.org/x/sys/unix"
)

const descriptorBytes = 4

// ReadWithDescriptors reads into buffer, and returns at most maxDescriptorCount descriptors that were sent
// with those bytes. The caller closes them.
func ReadWithDescriptors(connection *net.UnixConn, buffer []byte, maxDescriptorCount int) (byteCount int, descriptors []int, err error) {
	ancillaryData := make([]byte, unix.CmsgLen(maxDescriptorCount*descriptorBytes))
	byteCount, ancillaryByteCount, _, _, err := connection.ReadMsgUnix(buffer, ancillaryData)
	if err != nil {
		return 0, nil, err
	}
	messages, err := unix.ParseSocketControlMessage(ancillaryData[:ancillaryByteCount])
	if err == nil && len(messages) > 0 {
		descriptors, err = unix.ParseUnixRights(&messages[0])
	}
	return byteCount, descriptors, err
}
