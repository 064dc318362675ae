//go:build linux

package worker

import (
	"context"
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"plughop/server/api"
	"plughop/server/internal/plugin"
	"plughop/server/internal/testenv"
	"plughop/server/internal/workerprotocol"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 10 * time.Millisecond
)

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

func buildExecutable(t *testing.T) Executable {
	executable, err := findExecutableIn(filepath.Dir(testenv.BuildCommand(t, executableName)))
	require.NoError(t, err)
	return executable
}

func scanTestBundle(ctx context.Context, t *testing.T, relativePath string, timeout time.Duration) (ScanResult, error) {
	return buildExecutable(t).ScanBundle(ctx, api.PluginFormatLv2, filepath.Join(testenv.BuildTestPlugins(t, "lv2"), relativePath), timeout)
}

func openTestPlugin(t *testing.T, executable Executable, name string, timeouts HangTimeouts) (*Client, error) {
	result, err := scanTestBundle(t.Context(), t, "lv2/"+name+".lv2", waitTimeout)
	require.NoError(t, err)
	require.Len(t, result.Plugins, 1, result.FailureReason)
	descriptor := result.Plugins[0]
	body, err := json.Marshal(api.OpenRequest{PluginID: descriptor.ID, SampleRate: 48000})
	require.NoError(t, err)

	client, err := StartClient(t.Context(), executable, timeouts)
	require.NoError(t, err)
	t.Cleanup(client.Close)
	command := workerprotocol.Command{Type: api.MessageTypeOpen, Body: body, Plugins: map[api.PluginID]plugin.Descriptor{descriptor.ID: descriptor}}
	_, err = client.Call(command, func(workerprotocol.Message) {})
	return client, err
}

func TestMissingExecutableMakesHostingUnavailable(t *testing.T) {
	_, err := findExecutableIn(t.TempDir())
	require.ErrorContains(t, err, "plughop-worker is missing")
	assert.Equal(t, api.ErrorCodeHostingUnavailable, api.ToErrorBody(err).Code)
}

func TestScanReportsACrash(t *testing.T) {
	result, err := scanTestBundle(t.Context(), t, "lv2-scan-faults/crash_on_scan.lv2", waitTimeout)
	require.NoError(t, err)
	assert.Contains(t, result.FailureReason, "crashed")
}

func TestScanReportsAHang(t *testing.T) {
	result, err := scanTestBundle(t.Context(), t, "lv2-scan-faults/hang_on_scan.lv2", 200*time.Millisecond)
	require.NoError(t, err)
	assert.Contains(t, result.FailureReason, "timed out after 200ms")
}

func TestCanceledScanIsNotABundleFailure(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	result, err := scanTestBundle(ctx, t, "lv2-scan-faults/hang_on_scan.lv2", waitTimeout)
	assert.ErrorIs(t, err, context.Canceled)
	assert.Empty(t, result.FailureReason)
}

func TestRestrictedWorkerRefusesOtherBundles(t *testing.T) {
	executable := buildExecutable(t)
	executable.AllowedBundlePaths = []string{}
	_, err := openTestPlugin(t, executable, "probe", DefaultHangTimeouts)
	require.Error(t, err)
	assert.Equal(t, api.ErrorCodeForbidden, api.ToErrorBody(err).Code)
}

func TestStoppedProcessCountsAsHung(t *testing.T) {
	t.Parallel()
	client, err := StartClient(t.Context(), buildExecutable(t), HangTimeouts{Heartbeat: 2 * workerprotocol.HeartbeatInterval, Operation: waitTimeout})
	require.NoError(t, err)
	defer client.Close()
	require.NoError(t, syscall.Kill(client.StartReport().ProcessID, syscall.SIGSTOP))

	<-client.Notifications()
	assert.Equal(t, errHung, client.Err())
}

// openHangingPlugin opens a plugin that hangs on close, and returns the id of the child process that it started.
func openHangingPlugin(t *testing.T) (*Client, int) {
	processIDPath := filepath.Join(t.TempDir(), "child.pid")
	t.Setenv("PLUGHOP_TEST_CHILD_PID_FILE", processIDPath)
	client, err := openTestPlugin(t, buildExecutable(t), "hang_on_close", DefaultHangTimeouts)
	require.NoError(t, err)
	content, err := os.ReadFile(processIDPath)
	require.NoError(t, err)
	childProcessID, err := strconv.Atoi(strings.TrimSpace(string(content)))
	require.NoError(t, err)
	return client, childProcessID
}

func hasWorkerExited(client *Client, childProcessID int) bool {
	displaySocket, err := client.StartReport().Display.Dial()
	if err == nil {
		displaySocket.Close()
	}
	return err != nil && syscall.Kill(client.StartReport().ProcessID, 0) != nil && syscall.Kill(childProcessID, 0) != nil
}

func TestPluginThatHangsOnCloseIsKilledWithItsChildAndDisplay(t *testing.T) {
	client, childProcessID := openHangingPlugin(t)
	client.Close()
	assert.True(t, hasWorkerExited(client, childProcessID))
}

func TestNoProcessSurvivesTheServer(t *testing.T) {
	client, childProcessID := openHangingPlugin(t)
	// The kernel does exactly this when the server is killed.
	closeSockets(append(client.process.sockets, client.process.supervisor))
	assert.Eventually(t, func() bool { return hasWorkerExited(client, childProcessID) }, waitTimeout, pollInterval)
}

func TestChildOfAPluginInheritsNoSocket(t *testing.T) {
	_, childProcessID := openHangingPlugin(t)

	assert.Eventually(t, func() bool {
		_, err := os.Readlink(fmt.Sprintf("/proc/%d/fd/%d", childProcessID, workerprotocol.AudioDescriptor))
		return os.IsNotExist(err)
	}, waitTimeout, pollInterval)
}

func TestChildOfAPluginDoesNotHideACrash(t *testing.T) {
	client, childProcessID := openHangingPlugin(t)

	require.NoError(t, syscall.Kill(client.StartReport().ProcessID, syscall.SIGKILL))

	<-client.Notifications()
	assert.Equal(t, &api.ErrorBody{Code: api.ErrorCodePluginCrashed, Message: "The plugin crashed", Detail: "signal: killed"}, client.Err())
	assert.True(t, hasWorkerExited(client, childProcessID))
}

func TestWorkerInheritsNoDatabaseCredentials(t *testing.T) {
	t.Setenv("DATABASE_URL", "postgres://musician:db-password@localhost/plughop")
	t.Setenv("PGPASSWORD", "db-password")
	client, err := StartClient(t.Context(), buildExecutable(t), DefaultHangTimeouts)
	require.NoError(t, err)
	defer client.Close()

	environment, err := os.ReadFile(fmt.Sprintf("/proc/%d/environ", client.StartReport().ProcessID))

	require.NoError(t, err)
	assert.False(t, strings.Contains(string(environment), "db-password"))
}
