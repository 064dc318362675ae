// Package servertest runs the real plughop programs for tests, and plays them as a phone would.
package servertest

import (
	"bufio"
	"encoding/json"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// Timeout ends a wait only when the test has failed. It asserts nothing about speed.
const Timeout = time.Minute

// maxUnreadCount exceeds the log records or messages that any test leaves unread.
const maxUnreadCount = 4096

// LogRecord is one line of a program's JSON log.
type LogRecord struct {
	Message            string `json:"msg"`
	Port               int    `json:"port"`
	DeviceID           string `json:"deviceId"`
	Code               string `json:"code"`
	ScannedBundleCount int    `json:"scannedBundleCount"`
}

// Process is a running plughop or plughop-helper.
type Process struct {
	t       testing.TB
	command *exec.Cmd
	// records is closed when the process closes its stderr. Only then may log be read.
	records chan LogRecord
	log     strings.Builder
}

// StartProcess starts command with a JSON log. After the test it stops the process, and prints the
// log if the test failed.
func StartProcess(t testing.TB, command *exec.Cmd) *Process {
	t.Helper()
	command.Args = append(command.Args, "--log-format=json")
	stderr, err := command.StderrPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())

	process := &Process{t: t, command: command, records: make(chan LogRecord, maxUnreadCount)}
	go process.readLog(bufio.NewScanner(stderr))
	t.Cleanup(func() {
		if command.ProcessState == nil {
			assert.NoError(t, process.Stop(syscall.SIGTERM))
		}
		if t.Failed() {
			t.Logf("log of %s:\n%s", filepath.Base(command.Path), process.log.String())
		}
	})
	return process
}

func (p *Process) readLog(lines *bufio.Scanner) {
	defer close(p.records)
	for lines.Scan() {
		p.log.WriteString(lines.Text() + "\n")
		var record LogRecord
		if json.Unmarshal(lines.Bytes(), &record) == nil {
			p.records <- record
		}
	}
}

// WaitForLog returns the next record with message, and discards the records before it.
func (p *Process) WaitForLog(message string) LogRecord {
	p.t.Helper()
	return waitForMatch(p.t, p.records, "the log record "+message, func(record LogRecord) bool { return record.Message == message })
}

// Stop sends signal and returns the process's exit error.
func (p *Process) Stop(signal os.Signal) error {
	if err := p.command.Process.Signal(signal); err != nil {
		return err
	}
	// Wait closes the pipe, so the log is read to its end first.
	for range p.records {
	}
	return p.command.Wait()
}

func waitForMatch[Item any](t testing.TB, items <-chan Item, description string, isMatch func(Item) bool) Item {
	t.Helper()
	timeout := time.After(Timeout)
	for {
		select {
		case item, isOpen := <-items:
			require.True(t, isOpen, "the source closed before %s", description)
			if isMatch(item) {
				return item
			}
		case <-timeout:
			t.Fatalf("timed out waiting for %s", description)
		}
	}
}
