package scan

import (
	"context"
	"crypto/rand"
	"errors"
	"log/slog"
	"os"
	"path/filepath"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"plughop/server/api"
	"plughop/server/internal/observable"
	"plughop/server/internal/plugin"
	"plughop/server/internal/worker"
)

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

// fixture is a search directory and a fake worker, for which a bundle's name decides the result.
type fixture struct {
	t         *testing.T
	directory string
	scanner   *Scanner
	snapshot  observable.Value[Snapshot]

	mutex        sync.Mutex
	scannedNames []string
}

func newFixture(t *testing.T, relativePaths ...string) *fixture {
	f := &fixture{t: t, directory: filepath.Join(t.TempDir(), "missing", "plugins")}
	for _, variableName := range []string{"LV2_PATH", "VST3_PATH", "CLAP_PATH"} {
		t.Setenv(variableName, f.directory)
	}
	f.scanner = NewScanner(Config{SearchPaths: ListSearchPaths(), Worker: f, Logger: slog.New(slog.DiscardHandler)}, nil, f.snapshot.Set)
	for _, relativePath := range relativePaths {
		f.writeFile(relativePath, "")
	}
	return f
}

func (f *fixture) ScanBundle(_ context.Context, _ api.PluginFormat, bundlePath string, _ time.Duration) (worker.ScanResult, error) {
	name := filepath.Base(bundlePath)
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.scannedNames = append(f.scannedNames, name)
	switch name {
	case "failing.clap":
		return worker.ScanResult{FailureReason: "crashed"}, nil
	case "logging.vst3":
		return worker.ScanResult{}, os.WriteFile(filepath.Join(bundlePath, rand.Text()), nil, 0o600)
	case "unstarted.clap":
		return worker.ScanResult{}, errors.New("the worker did not start")
	default:
		return worker.ScanResult{Plugins: []plugin.Descriptor{{ID: name}}}, nil
	}
}

func (f *fixture) writeFile(relativePath, content string) {
	path := filepath.Join(f.directory, relativePath)
	require.NoError(f.t, os.MkdirAll(filepath.Dir(path), 0o700))
	require.NoError(f.t, os.WriteFile(path, []byte(content), 0o600))
}

// scanBundles returns the sorted names of the bundles that the worker read.
func (f *fixture) scanBundles(scope Scope) []string {
	f.scannedNames = nil
	require.NoError(f.t, f.scanner.ScanBundles(f.t.Context(), scope))
	slices.Sort(f.scannedNames)
	return f.scannedNames
}

func (f *fixture) waitForBundleCount(expectedCount int) {
	f.t.Helper()
	require.Eventually(f.t, func() bool { return len(f.snapshot.Get().Bundles) == expectedCount }, time.Minute, 10*time.Millisecond)
}

func TestScanFindsBundlesByEachFormatsRule(t *testing.T) {
	f := newFixture(t, "b_synth/manifest.ttl", "empty.lv2/readme.txt", "vendor/nested.lv2/manifest.ttl",
		"vendor/synth.vst3/Contents/x86_64-linux/synth.so", "vendor/synth.clap", "vendor/manual.pdf")

	assert.Equal(t, []string{"b_synth", "synth.clap", "synth.vst3"}, f.scanBundles(ScopeChanged))
}

func TestScanEndsAtSymbolicLinkCycle(t *testing.T) {
	f := newFixture(t, "synth.clap")
	require.NoError(t, os.Symlink(f.directory, filepath.Join(f.directory, "cycle")))

	assert.Equal(t, []string{"synth.clap"}, f.scanBundles(ScopeChanged))
}

func TestScopeSelectsBundlesToRead(t *testing.T) {
	const changedBinary = "changed.vst3/Contents/x86_64-linux/changed.so"
	for scope, expectedNames := range map[Scope][]string{
		ScopeChanged: {"changed.vst3"},
		ScopeFailed:  {"changed.vst3", "failing.clap"},
		ScopeAll:     {"changed.vst3", "failing.clap", "unchanged.clap"},
	} {
		f := newFixture(t, changedBinary, "failing.clap", "unchanged.clap")
		f.scanBundles(ScopeChanged)

		f.writeFile(changedBinary, "new version")

		assert.Equal(t, expectedNames, f.scanBundles(scope))
	}
}

func TestPluginThatWritesIntoItsBundleIsScannedOnlyTwice(t *testing.T) {
	f := newFixture(t, "logging.vst3/plugin.so")

	assert.NotEmpty(t, f.scanBundles(ScopeChanged))
	assert.NotEmpty(t, f.scanBundles(ScopeChanged))
	assert.Empty(t, f.scanBundles(ScopeChanged))
}

func TestWorkerThatDoesNotStartIsNotCachedAsBundleFailure(t *testing.T) {
	f := newFixture(t, "unstarted.clap")

	assert.Error(t, f.scanner.ScanBundles(t.Context(), ScopeChanged))
	assert.Empty(t, f.snapshot.Get().Bundles)
}

func TestDeniedBundleKeepsPluginsOfItsLastScan(t *testing.T) {
	f := newFixture(t, "synth.clap")
	f.scanBundles(ScopeChanged)
	denied := Bundle{Path: filepath.Join(f.directory, "synth.clap"), Fingerprint: "denied", IsDenied: true}

	require.NoError(t, f.scanner.updateResults(t.Context(), []Bundle{denied}, ScopeChanged))

	denied.Plugins = []plugin.Descriptor{{ID: "synth.clap"}}
	assert.Equal(t, []Bundle{denied}, f.snapshot.Get().Bundles)
}

func TestRunFollowsDirectoryThatIsDeletedAndCreatedAgain(t *testing.T) {
	f := newFixture(t, "first.clap")
	go f.scanner.Run(t.Context())
	f.waitForBundleCount(1)

	require.NoError(t, os.RemoveAll(filepath.Dir(f.directory)))
	f.waitForBundleCount(0)
	f.writeFile("vendor/second.clap", "")
	f.waitForBundleCount(1)
	f.writeFile("vendor/third.clap", "")
	f.waitForBundleCount(2)
}
