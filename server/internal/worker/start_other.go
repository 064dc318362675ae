//go:build !linux

package worker

import (
	"os"
	"os/exec"
)

func startWithSockets(*exec.Cmd, ...socketKind) ([]*os.File, error) {
	return nil, errUnsupportedSystem
}
