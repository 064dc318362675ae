package helper

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"net"
	"time"

	"plughop/server/api"
	"plughop/server/internal/localsocket"
	"plughop/server/internal/scan"
	"plughop/server/internal/worker"
)

// reconnectInterval is how soon the server notices that the helper has started.
const reconnectInterval = 500 * time.Millisecond

// ErrRequired is the answer to opening a gated plugin while the helper is not running.
var ErrRequired = api.Errorf(api.ErrorCodeHelperRequired, "Install the desktop helper to open this plugin")

// Status is what the server knows about the helper.
type Status struct {
	IsPresent bool
	Snapshot  scan.Snapshot
}

// Client is the server's end. It implements worker.Launcher.
type Client struct {
	SocketPath string
	Logger     *slog.Logger
}

// WatchStatus calls publish with the first status, and whenever the helper starts, stops or rescans,
// until ctx ends.
func (c Client) WatchStatus(ctx context.Context, publish func(Status)) {
	loggedRefusal := ""
	for isFirstAttempt := true; ctx.Err() == nil; isFirstAttempt = false {
		wasPresent := false
		err := c.receiveSnapshots(ctx, func(snapshot scan.Snapshot) {
			publish(Status{IsPresent: true, Snapshot: snapshot})
			if !wasPresent {
				wasPresent = true
				c.Logger.Info("helper connected")
			}
		})
		if wasPresent || isFirstAttempt {
			publish(Status{})
		}
		if wasPresent {
			c.Logger.Info("helper disconnected")
		}
		if err != nil && err.Error() != loggedRefusal {
			loggedRefusal = err.Error()
			c.Logger.Warn("helper refused the connection", "reason", loggedRefusal)
		}
		select {
		case <-ctx.Done():
		case <-time.After(reconnectInterval):
		}
	}
}

// receiveSnapshots returns an error only for a refusal. A helper that is absent or exits is normal.
func (c Client) receiveSnapshots(ctx context.Context, handle func(scan.Snapshot)) error {
	connection, err := c.sendRequest(ctx, actionWatch)
	if errors.Is(err, fs.ErrPermission) {
		return fmt.Errorf("%w: start plughop-helper with --allow-users", err)
	}
	if err != nil {
		return nil
	}
	defer connection.Close()
	defer context.AfterFunc(ctx, func() { connection.Close() })()

	for decoder := json.NewDecoder(connection); ; {
		var received response
		if decoder.Decode(&received) != nil {
			return nil
		}
		if received.Error != "" {
			return errors.New(received.Error)
		}
		handle(received.Snapshot)
	}
}

// LaunchWorker makes the helper start a worker, which opens only the plugins of the helper's scan.
func (c Client) LaunchWorker(ctx context.Context) (worker.Sockets, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	connection, err := c.sendRequest(ctx, actionLaunch)
	if err != nil {
		return worker.Sockets{}, ErrRequired
	}
	defer connection.Close()
	defer context.AfterFunc(ctx, func() { connection.Close() })()

	sockets, err := receiveSockets(connection)
	if err != nil {
		return worker.Sockets{}, api.WrapError(api.ErrorCodePluginFailed, "The desktop helper could not open this plugin", err)
	}
	return sockets, nil
}

func (c Client) sendRequest(ctx context.Context, action string) (*net.UnixConn, error) {
	connection, err := localsocket.Dial(ctx, c.SocketPath)
	if err != nil {
		return nil, err
	}
	if err := json.NewEncoder(connection).Encode(request{Version: protocolVersion, Action: action}); err != nil {
		connection.Close()
		return nil, err
	}
	return connection, nil
}
