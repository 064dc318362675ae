//go:build linux

// Package workersupervisor is the parent of a process that loads plugins. It runs no plugin code, so it
// can always end that process, its display and every process that a plugin started.
package workersupervisor

import (
	"encoding/json"
	"fmt"
	"io"
	"os"
	"os/exec"
	"os/signal"
	"syscall"
	"time"

	"golang.org/x/sys/unix"

	"plughop/server/internal/display"
	"plughop/server/internal/workerprotocol"
)

// closeTimeout is how long a session's plugins may take to close after the server has disconnected.
const closeTimeout = time.Second

// Run starts this executable with arguments, and returns once no descendant process is left. The calling
// goroutine must be locked to its thread, because the children are killed when that thread exits.
func Run(arguments []string) error {
	// Orphaned descendants become children of this process, even if they left its process group.
	if err := unix.Prctl(unix.PR_SET_CHILD_SUBREAPER, 1, 0, 0, 0); err != nil {
		return fmt.Errorf("become a subreaper: %w", err)
	}
	socket := os.NewFile(workerprotocol.SupervisorDescriptor, "supervisor")
	status, err := superviseChild(socket, arguments)
	killDescendants()
	if err != nil {
		return err
	}
	return json.NewEncoder(socket).Encode(workerprotocol.ExitReport{Status: status})
}

func superviseChild(socket *os.File, arguments []string) (status string, err error) {
	signals := make(chan os.Signal, 1)
	signal.Notify(signals, syscall.SIGTERM, syscall.SIGINT, syscall.SIGHUP)

	var report workerprotocol.StartReport
	var displayServer *display.Server
	lastDescriptor, killDelay := workerprotocol.ControlDescriptor, time.Duration(0)
	if arguments[0] == workerprotocol.ModeSession {
		lastDescriptor, killDelay = workerprotocol.EventsDescriptor, closeTimeout
		if displayServer, err = display.StartServer(); err != nil {
			report.DisplayError = err.Error()
		} else {
			defer displayServer.Close()
			report.Display = displayServer.Address
		}
	}

	child, err := startChild(arguments, display.BuildEnvironment(os.Environ(), displayServer), lastDescriptor)
	if err != nil {
		return "", err
	}
	report.ProcessID = child.Process.Pid
	deadline := make(chan struct{})
	go func() {
		// The server sends nothing, so any result of either call means that it has disconnected.
		_ = json.NewEncoder(socket).Encode(report)
		_, _ = io.Copy(io.Discard, socket)
		time.Sleep(killDelay)
		close(deadline)
	}()
	go func() {
		select {
		case <-deadline:
		case <-signals:
		}
		_ = child.Process.Kill()
	}()
	if err := child.Wait(); child.ProcessState == nil {
		return "", err
	}
	return child.ProcessState.String(), nil
}

// startChild passes on the sockets from the control socket up to lastDescriptor, under the same numbers.
func startChild(arguments, environment []string, lastDescriptor int) (*exec.Cmd, error) {
	executablePath, err := os.Executable()
	if err != nil {
		return nil, err
	}
	child := exec.Command(executablePath, arguments...)
	child.Env = environment
	child.Stdin, child.Stdout, child.Stderr = os.Stdin, os.Stdout, os.Stderr
	child.SysProcAttr = &syscall.SysProcAttr{Pdeathsig: syscall.SIGKILL}
	child.ExtraFiles = []*os.File{nil}
	for descriptor := workerprotocol.ControlDescriptor; descriptor <= lastDescriptor; descriptor++ {
		file := os.NewFile(uintptr(descriptor), "socket")
		defer file.Close()
		child.ExtraFiles = append(child.ExtraFiles, file)
	}
	setTimerSlack(inheritedTimerSlack)
	return child, child.Start()
}
