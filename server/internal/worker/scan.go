package worker

import (
	"context"
	"encoding/gob"
	"errors"
	"fmt"
	"os"
	"time"

	"plughop/server/api"
	"plughop/server/internal/workerprotocol"
)

// ScanResult is the outcome of scanning one bundle.
type ScanResult = workerprotocol.ScanResult

// ScanBundle lists the plugins of one bundle in a child process, which has ended when it returns. A crash
// or timeout is the bundle's FailureReason. An error means that ctx ended or the worker did not start.
func (e Executable) ScanBundle(ctx context.Context, format api.PluginFormat, bundlePath string, timeout time.Duration) (ScanResult, error) {
	files, err := startWithSockets(e.newCommand(workerprotocol.ModeScan, string(format), bundlePath), streamSocket, streamSocket)
	if err != nil {
		return ScanResult{}, err
	}
	child, err := attachProcess(ctx, files)
	if err != nil {
		return ScanResult{}, errors.Join(ctx.Err(), err)
	}
	control := child.sockets[0]
	defer context.AfterFunc(ctx, func() { control.Close() })()

	var result ScanResult
	if err = control.SetReadDeadline(time.Now().Add(timeout)); err == nil {
		err = gob.NewDecoder(control).Decode(&result)
	}
	exitStatus := child.stop()
	switch {
	case err == nil:
		return result, nil
	case ctx.Err() != nil:
		return ScanResult{}, ctx.Err()
	case errors.Is(err, os.ErrDeadlineExceeded):
		return ScanResult{FailureReason: fmt.Sprintf("the scan timed out after %v", timeout)}, nil
	default:
		return ScanResult{FailureReason: fmt.Sprintf("the plugin crashed during the scan (%s)", exitStatus)}, nil
	}
}
