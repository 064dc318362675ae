package worker

import (
	"fmt"
	"os"
	"os/exec"
	"syscall"

	"golang.org/x/sys/unix"

	"plughop/server/api"
)

// startWithSockets starts command with one socket per kind from descriptor 3 on, and returns the other ends.
func startWithSockets(command *exec.Cmd, kinds ...socketKind) ([]*os.File, error) {
	var files []*os.File
	defer func() { closeFiles(command.ExtraFiles) }()
	for _, kind := range kinds {
		socketType := unix.SOCK_STREAM
		if kind == packetSocket {
			socketType = unix.SOCK_SEQPACKET
		}
		descriptors, err := unix.Socketpair(unix.AF_UNIX, socketType|unix.SOCK_CLOEXEC, 0)
		if err != nil {
			closeFiles(files)
			return nil, fmt.Errorf("create a socket pair: %w", err)
		}
		files = append(files, os.NewFile(uintptr(descriptors[0]), "worker socket"))
		command.ExtraFiles = append(command.ExtraFiles, os.NewFile(uintptr(descriptors[1]), "server socket"))
	}

	// In its own session, the worker does not receive the terminal's Ctrl-C before the server has told the players.
	command.SysProcAttr = &syscall.SysProcAttr{Setsid: true}
	if err := command.Start(); err != nil {
		closeFiles(files)
		return nil, api.Errorf(api.ErrorCodeHostingUnavailable, "%s did not start: %v", executableName, err)
	}
	// This only reaps the supervisor. The exit status that matters arrives on its socket.
	go func() { _ = command.Wait() }()
	return files, nil
}
