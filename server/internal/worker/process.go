package worker

import (
	"context"
	"encoding/json"
	"fmt"
	"net"
	"os"
	"time"

	"plughop/server/api"
	"plughop/server/internal/workerprotocol"
)

const (
	// startTimeout exceeds the supervisor's own timeout for Xvfb.
	startTimeout = 15 * time.Second
	// exitTimeout exceeds the time that the supervisor gives plugins to close.
	exitTimeout = 5 * time.Second
)

// process is a supervised child process, reached only through its sockets.
type process struct {
	supervisor *net.UnixConn
	// sockets starts with the control socket.
	sockets []*net.UnixConn
	report  workerprotocol.StartReport
	// exited is closed once exitStatus is set.
	exited     chan struct{}
	exitStatus string
}

// attachProcess takes ownership of files, of which the first is the supervisor's, and waits for the start.
func attachProcess(ctx context.Context, files []*os.File) (*process, error) {
	sockets, err := convertSockets(files)
	if err != nil {
		return nil, err
	}
	p := &process{supervisor: sockets[0], sockets: sockets[1:], exited: make(chan struct{})}

	ctx, cancel := context.WithTimeout(ctx, startTimeout)
	defer cancel()
	defer context.AfterFunc(ctx, func() { closeSockets(sockets) })()
	decoder := json.NewDecoder(p.supervisor)
	if err := decoder.Decode(&p.report); err != nil {
		closeSockets(sockets)
		return nil, api.Errorf(api.ErrorCodeHostingUnavailable, "%s did not start: %v", executableName, err)
	}

	go func() {
		var report workerprotocol.ExitReport
		if decoder.Decode(&report) != nil {
			report.Status = "terminated"
		}
		p.supervisor.Close()
		p.exitStatus = report.Status
		close(p.exited)
	}()
	return p, nil
}

// stop disconnects, waits until the supervisor has ended every process, and returns the exit status.
func (p *process) stop() string {
	closeSockets(p.sockets)
	// Both calls fail only if the supervisor has already exited.
	_ = p.supervisor.CloseWrite()
	_ = p.supervisor.SetReadDeadline(time.Now().Add(exitTimeout))
	<-p.exited
	return p.exitStatus
}

func convertSockets(files []*os.File) ([]*net.UnixConn, error) {
	defer closeFiles(files)
	var sockets []*net.UnixConn
	for _, file := range files {
		connection, err := net.FileConn(file)
		if err != nil {
			closeSockets(sockets)
			return nil, err
		}
		socket, isUnix := connection.(*net.UnixConn)
		if !isUnix {
			connection.Close()
			closeSockets(sockets)
			return nil, fmt.Errorf("worker socket is a %T, expected a Unix socket", connection)
		}
		sockets = append(sockets, socket)
	}
	return sockets, nil
}

func closeSockets(sockets []*net.UnixConn) {
	for _, socket := range sockets {
		socket.Close()
	}
}
