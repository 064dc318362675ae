package helper

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"log/slog"
	"net"
	"os"
	"slices"
	"sync"
	"time"

	"plughop/server/api"
	"plughop/server/internal/localsocket"
	"plughop/server/internal/observable"
	"plughop/server/internal/scan"
	"plughop/server/internal/worker"
)

// ServerConfig holds the settings of plughop-helper.
type ServerConfig struct {
	SocketPath string
	// AllowedUserIDs may connect besides the helper's own user.
	AllowedUserIDs []int
	Worker         worker.Executable
	SearchPaths    []scan.SearchPath
	ScanTimeout    time.Duration
	Logger         *slog.Logger
}

type server struct {
	config   ServerConfig
	snapshot observable.Value[scan.Snapshot]
}

// Serve scans for plugins and answers servers until ctx ends.
func Serve(ctx context.Context, config ServerConfig) error {
	socketMode := fs.FileMode(0o600)
	if len(config.AllowedUserIDs) > 0 {
		// Mode bits cannot name users, so authorizePeer does the check.
		socketMode = 0o666
	}
	listener, err := localsocket.Listen(ctx, config.SocketPath, socketMode)
	if err != nil {
		return err
	}
	config.Logger.Info("listening", "socketPath", config.SocketPath)

	var tasks sync.WaitGroup
	defer tasks.Wait()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	context.AfterFunc(ctx, func() { listener.Close() })

	helper := &server{config: config}
	helper.snapshot.Set(scan.Snapshot{IsScanning: true})
	scanConfig := scan.Config{SearchPaths: config.SearchPaths, Worker: config.Worker, Timeout: config.ScanTimeout, Logger: config.Logger}
	tasks.Go(func() { scan.NewScanner(scanConfig, nil, helper.snapshot.Set).Run(ctx) })
	for {
		connection, err := listener.AcceptUnix()
		if errors.Is(err, net.ErrClosed) {
			return nil
		}
		if err != nil {
			return err
		}
		tasks.Go(func() { helper.serveConnection(ctx, connection) })
	}
}

func (s *server) serveConnection(ctx context.Context, connection *net.UnixConn) {
	defer connection.Close()
	defer context.AfterFunc(ctx, func() { connection.Close() })()
	if err := s.handleRequest(ctx, connection); err != nil {
		// It fails only if the peer has disconnected.
		_ = json.NewEncoder(connection).Encode(response{Error: err.Error()})
	}
}

func (s *server) handleRequest(ctx context.Context, connection *net.UnixConn) error {
	timeout := time.AfterFunc(requestTimeout, func() { connection.Close() })
	var received request
	err := json.NewDecoder(io.LimitReader(connection, api.MaxRequestBodyBytes)).Decode(&received)
	timeout.Stop()
	if err != nil {
		return fmt.Errorf("decode the request: %w", err)
	}
	if err := s.authorizePeer(connection); err != nil {
		return err
	}
	switch {
	case received.Version != protocolVersion:
		return fmt.Errorf("the helper has protocol version %d and the server has %d: install the same release of both",
			protocolVersion, received.Version)
	case received.Action == actionWatch:
		return s.sendSnapshots(connection)
	case received.Action == actionLaunch:
		return s.launchWorker(ctx, connection)
	default:
		return fmt.Errorf("action %q is unknown", received.Action)
	}
}

func (s *server) authorizePeer(connection *net.UnixConn) error {
	userID, err := getPeerUserID(connection)
	if err != nil {
		return err
	}
	if userID != os.Getuid() && !slices.Contains(s.config.AllowedUserIDs, userID) {
		return fmt.Errorf("user id %d is not permitted: start plughop-helper with --allow-users %d", userID, userID)
	}
	return nil
}

// sendSnapshots returns when either end closes the connection.
func (s *server) sendSnapshots(connection *net.UnixConn) error {
	closed := make(chan error, 1)
	go func() {
		_, err := io.Copy(io.Discard, connection)
		closed <- err
	}()
	for {
		snapshot, changed := s.snapshot.Watch()
		if err := json.NewEncoder(connection).Encode(response{Snapshot: snapshot}); err != nil {
			return err
		}
		select {
		case err := <-closed:
			return err
		case <-changed:
		}
	}
}

func (s *server) launchWorker(ctx context.Context, connection *net.UnixConn) error {
	executable := s.config.Worker
	// It must not be nil, which allows any bundle.
	executable.AllowedBundlePaths = []string{}
	for _, bundle := range s.snapshot.Get().Bundles {
		if len(bundle.Plugins) > 0 {
			executable.AllowedBundlePaths = append(executable.AllowedBundlePaths, bundle.Path)
		}
	}
	sockets, err := executable.LaunchWorker(ctx)
	if err != nil {
		return err
	}
	return sendSockets(connection, sockets)
}
