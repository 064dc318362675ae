package session_test

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"log/slog"
	"os"
	"path/filepath"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"plughop/server/api"
	"plughop/server/internal/session"
	"plughop/server/internal/testenv"
	"plughop/server/internal/worker"
)

const (
	// waitTimeout only bounds a failing test. It is generous because other tests load the machine.
	waitTimeout  = 30 * time.Second
	pollInterval = 10 * time.Millisecond

	testPluginPrefix = "lv2:urn:plughop:test:"
	probeID          = testPluginPrefix + "probe"
	faultsID         = testPluginPrefix + "faults"
	stateID          = testPluginPrefix + "state"
	gainID           = testPluginPrefix + "gain"
)

func TestMain(m *testing.M) {
	// Plugins write to HOME.
	homeDirectory, err := os.MkdirTemp("", "plughop-test-home-")
	if err != nil {
		panic(err)
	}
	for _, name := range []string{"HOME", "XDG_CONFIG_HOME", "XDG_DATA_HOME", "XDG_CACHE_HOME", "XDG_RUNTIME_DIR"} {
		os.Setenv(name, homeDirectory)
	}
	goleak.VerifyTestMain(m, goleak.Cleanup(func(exitCode int) {
		os.RemoveAll(homeDirectory)
		os.Exit(exitCode)
	}))
}

// testHost is a Manager with real workers, and with its catalog and states in memory.
type testHost struct {
	*session.Manager
	t          testing.TB
	executable worker.Executable

	mutex   sync.Mutex
	plugins map[api.PluginID]session.InstalledPlugin
	states  map[api.Hex32][]byte
	// storageHook runs at the start of each storage call, which fails with its error.
	storageHook func() error
}

func startHost(t testing.TB, options ...func(*session.Config)) *testHost {
	host := &testHost{
		t:           t,
		executable:  worker.Executable{Path: testenv.BuildCommand(t, "plughop-worker")},
		plugins:     map[api.PluginID]session.InstalledPlugin{},
		states:      map[api.Hex32][]byte{},
		storageHook: func() error { return nil },
	}
	config := session.Config{Catalog: host, States: host, Logger: slog.New(slog.DiscardHandler)}
	for _, option := range options {
		option(&config)
	}
	host.Manager = session.NewManager(config)
	t.Cleanup(func() { require.NoError(t, host.Shutdown(context.Background())) })
	return host
}

// scanResults caches a worker.ScanResult per bundle path for the whole test process.
var scanResults sync.Map

func (h *testHost) installBundle(format api.PluginFormat, bundlePath string) (firstPluginID api.PluginID) {
	cached, found := scanResults.Load(bundlePath)
	if !found {
		result, err := h.executable.ScanBundle(h.t.Context(), format, bundlePath, waitTimeout)
		require.NoError(h.t, err)
		require.NotEmpty(h.t, result.Plugins, result.FailureReason)
		cached, _ = scanResults.LoadOrStore(bundlePath, result)
	}
	descriptors := cached.(worker.ScanResult).Plugins
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, descriptor := range descriptors {
		if _, isInstalled := h.plugins[descriptor.ID]; !isInstalled {
			h.plugins[descriptor.ID] = session.InstalledPlugin{Descriptor: descriptor, Launcher: h.executable}
		}
	}
	return descriptors[0].ID
}

// installTestPlugin does nothing unless pluginID names an LV2 plugin of testdata/plugins.
func (h *testHost) installTestPlugin(pluginID api.PluginID) (bundlePath string) {
	if name, isTestPlugin := strings.CutPrefix(pluginID, testPluginPrefix); isTestPlugin {
		bundlePath = filepath.Join(testenv.BuildTestPlugins(h.t, "lv2"), "lv2", name+".lv2")
		h.installBundle(api.PluginFormatLv2, bundlePath)
	}
	return bundlePath
}

func (h *testHost) editPlugin(pluginID api.PluginID, edit func(*session.InstalledPlugin)) {
	h.installTestPlugin(pluginID)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	installed := h.plugins[pluginID]
	edit(&installed)
	h.plugins[pluginID] = installed
}

func (h *testHost) FindPlugin(_ context.Context, pluginID api.PluginID) (session.InstalledPlugin, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	installed, found := h.plugins[pluginID]
	if !found {
		return installed, api.Errorf(api.ErrorCodePluginNotFound, "%s is not installed", pluginID)
	}
	return installed, nil
}

func (h *testHost) SaveStates(_ context.Context, _ session.StateSlot, states [][]byte) ([]api.Hex32, error) {
	if err := h.storageHook(); err != nil {
		return nil, err
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	hashes := make([]api.Hex32, len(states))
	for index, state := range states {
		digest := sha256.Sum256(state)
		hashes[index] = hex.EncodeToString(digest[:])
		h.states[hashes[index]] = state
	}
	return hashes, nil
}

func (h *testHost) LoadState(_ context.Context, _ session.Player, hash api.Hex32) ([]byte, error) {
	if err := h.storageHook(); err != nil {
		return nil, err
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	state, found := h.states[hash]
	if !found {
		return nil, session.ErrStateNotFound
	}
	return state, nil
}

func receiveValue[Value any](t testing.TB, channel <-chan Value) Value {
	t.Helper()
	select {
	case value := <-channel:
		return value
	case <-time.After(waitTimeout):
		require.FailNow(t, "nothing was received before the timeout")
		panic("unreachable")
	}
}

// waitUntil calls isMet on the test's goroutine, so isMet may fail the test.
func waitUntil(t testing.TB, condition string, isMet func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isMet(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", condition)
	}
}
