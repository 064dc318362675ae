package testenv

import (
	"os"
	"os/exec"
	"path/filepath"
	"runtime"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

var (
	// buildEnvironment is captured before a test replaces HOME, which would hide Go's build cache.
	buildEnvironment = os.Environ()

	// buildMutex guards completedBuilds, the command lines that this process has already run.
	buildMutex      sync.Mutex
	completedBuilds = map[string]bool{}
)

// BuildCommand builds cmd/<name> into build/bin and returns the executable's path.
func BuildCommand(t testing.TB, name string) string {
	t.Helper()
	requireHostingLibraries(t)
	path := filepath.Join(getBuildDirectory(), "bin", name)
	runBuild(t, "go", "build", "-o", path, "./cmd/"+name)
	return path
}

// BuildTestPlugins builds a make target of testdata/plugins and returns the output directory.
func BuildTestPlugins(t testing.TB, target string) string {
	t.Helper()
	requireHostingLibraries(t)
	RequireCommand(t, "make", "build-essential")
	outputDirectory := filepath.Join(getBuildDirectory(), "test-plugins")
	runBuild(t, "make", "-C", "testdata/plugins", "OUTPUT_DIRECTORY="+outputDirectory, target)
	return outputDirectory
}

var checkHostingLibraries = sync.OnceValue(func() error {
	return exec.Command("pkg-config", "--exists", "lilv-0", "suil-0", "x11").Run()
})

func requireHostingLibraries(t testing.TB) {
	t.Helper()
	if err := checkHostingLibraries(); err != nil {
		SkipOutsideCI(t, "install the Debian packages pkg-config, liblilv-dev, libsuil-dev and libx11-dev: %v", err)
	}
}

// runBuild runs commandLine once per process. A file lock named after the last argument serializes it
// with the tests of other packages, which `go test` runs as parallel processes.
func runBuild(t testing.TB, commandLine ...string) {
	t.Helper()
	buildMutex.Lock()
	defer buildMutex.Unlock()
	key := strings.Join(commandLine, " ")
	if completedBuilds[key] {
		return
	}
	require.NoError(t, os.MkdirAll(getBuildDirectory(), 0o755))
	lockPath := filepath.Join(getBuildDirectory(), filepath.Base(commandLine[len(commandLine)-1])+".lock")
	command := exec.Command("flock", append([]string{lockPath}, commandLine...)...)
	command.Dir = getModuleDirectory()
	command.Env = buildEnvironment
	output, err := command.CombinedOutput()
	require.NoError(t, err, "%s:\n%s", key, output)
	completedBuilds[key] = true
}

func getModuleDirectory() string {
	_, sourcePath, _, _ := runtime.Caller(0)
	return filepath.Join(filepath.Dir(sourcePath), "..", "..")
}

func getBuildDirectory() string {
	return filepath.Join(getModuleDirectory(), "..", "build")
}
