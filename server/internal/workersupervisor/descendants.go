//go:build linux

package workersupervisor

import (
	"errors"
	"fmt"
	"os"
	"strconv"
	"strings"

	"golang.org/x/sys/unix"
)

// killDescendants kills and reaps one generation at a time, because a subreaper inherits the children of
// each process that it kills. The id of an unreaped child cannot be reused, so no other process is hit.
func killDescendants() {
	for hasChildren() {
		killedCount := 0
		for _, processID := range listChildren() {
			if unix.Kill(processID, unix.SIGKILL) == nil {
				killedCount++
				// After an interrupted wait, the next round lists the child again.
				_, _ = unix.Wait4(processID, nil, 0, nil)
			}
		}
		if killedCount == 0 {
			return
		}
	}
}

func hasChildren() bool {
	err := unix.Waitid(unix.P_ALL, 0, new(unix.Siginfo), unix.WEXITED|unix.WNOHANG|unix.WNOWAIT, nil)
	return !errors.Is(err, unix.ECHILD)
}

// listChildren skips each entry of /proc that it cannot read, because processes end during the search.
func listChildren() []int {
	parentLine := fmt.Sprintf("\nPPid:\t%d\n", os.Getpid())
	entries, _ := os.ReadDir("/proc")
	var processIDs []int
	for _, entry := range entries {
		processID, err := strconv.Atoi(entry.Name())
		if err != nil {
			continue
		}
		if status, err := os.ReadFile("/proc/" + entry.Name() + "/status"); err == nil && strings.Contains(string(status), parentLine) {
			processIDs = append(processIDs, processID)
		}
	}
	return processIDs
}
