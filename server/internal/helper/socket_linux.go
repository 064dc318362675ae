package helper

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net"
	"os"

	"golang.org/x/sys/unix"

	"plughop/server/internal/localsocket"
	"plughop/server/internal/worker"
)

func getPeerUserID(connection *net.UnixConn) (int, error) {
	rawConnection, err := connection.SyscallConn()
	if err != nil {
		return 0, err
	}
	var credentials *unix.Ucred
	controlError := rawConnection.Control(func(descriptor uintptr) {
		credentials, err = unix.GetsockoptUcred(int(descriptor), unix.SOL_SOCKET, unix.SO_PEERCRED)
	})
	if err := errors.Join(controlError, err); err != nil {
		return 0, fmt.Errorf("read the peer's credentials: %w", err)
	}
	return int(credentials.Uid), nil
}

// listSocketFields fixes the order in which a worker's sockets travel.
func listSocketFields(sockets *worker.Sockets) []**os.File {
	return []**os.File{&sockets.Supervisor, &sockets.Control, &sockets.Audio, &sockets.Events}
}

// sendSockets closes this process's copy of each socket.
func sendSockets(connection *net.UnixConn, sockets worker.Sockets) error {
	var descriptors []int
	for _, field := range listSocketFields(&sockets) {
		defer (*field).Close()
		descriptors = append(descriptors, int((*field).Fd()))
	}
	message, err := json.Marshal(response{})
	if err != nil {
		return err
	}
	_, _, err = connection.WriteMsgUnix(message, unix.UnixRights(descriptors...), nil)
	return err
}

func receiveSockets(connection *net.UnixConn) (worker.Sockets, error) {
	var sockets worker.Sockets
	fields := listSocketFields(&sockets)
	// The descriptors arrive with the response's first byte.
	firstByte := make([]byte, 1)
	_, descriptors, err := localsocket.ReadWithDescriptors(connection, firstByte, len(fields))
	if err != nil {
		return sockets, err
	}
	if len(descriptors) == len(fields) {
		for index, field := range fields {
			*field = os.NewFile(uintptr(descriptors[index]), "worker socket")
		}
		return sockets, nil
	}

	for _, descriptor := range descriptors {
		unix.Close(descriptor)
	}
	refusal := response{Error: fmt.Sprintf("expected %d sockets, received %d", len(fields), len(descriptors))}
	if err := json.NewDecoder(io.MultiReader(bytes.NewReader(firstByte), connection)).Decode(&refusal); err != nil {
		return sockets, err
	}
	return sockets, errors.New(refusal.Error)
}
