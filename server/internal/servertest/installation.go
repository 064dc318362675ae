package servertest

import (
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"plughop/server/internal/database/databasetest"
	"plughop/server/internal/datadirectory"
	"plughop/server/internal/testenv"
)

// TestPluginPrefix and the name of a source file in testdata/plugins/lv2 make that plugin's id.
const TestPluginPrefix = "lv2:urn:plughop:test:"

// Installation is what the programs run in: a HOME, a data directory and a plugin directory of their own.
type Installation struct {
	BinaryDirectory string
	HomeDirectory   string
	DataDirectory   datadirectory.Directory
	// PluginDirectory is the only search path of every format.
	PluginDirectory string
	DatabaseURL     string
	// ProcessAttributes is nil to run as the test's user.
	ProcessAttributes *syscall.SysProcAttr

	t testing.TB
}

// NewInstallation installs the named LV2 test plugins. It uses databasetest's shared database.
func NewInstallation(t testing.TB, pluginNames ...string) *Installation {
	t.Helper()
	testenv.BuildCommand(t, "plughop-worker")
	// t.TempDir is too long for a Unix socket's path.
	homeDirectory, err := os.MkdirTemp("", "plughop-")
	require.NoError(t, err)
	t.Cleanup(func() { os.RemoveAll(homeDirectory) })

	installation := &Installation{
		BinaryDirectory: filepath.Dir(testenv.BuildCommand(t, "plughop")),
		HomeDirectory:   homeDirectory,
		DataDirectory:   datadirectory.Directory(filepath.Join(homeDirectory, "data")),
		PluginDirectory: filepath.Join(homeDirectory, "plugins"),
		DatabaseURL:     databasetest.GetSharedURL(),
		t:               t,
	}
	for _, name := range pluginNames {
		installation.InstallTestPlugin("lv2", name)
	}
	return installation
}

// InstallTestPlugin copies a bundle from an output directory of the make target lv2, and returns the copy's path.
func (i *Installation) InstallTestPlugin(outputDirectory, name string) string {
	i.t.Helper()
	return i.InstallBundle(filepath.Join(testenv.BuildTestPlugins(i.t, "lv2"), outputDirectory, name+".lv2"))
}

// InstallBundle copies the directory at sourcePath, and returns the copy's path.
func (i *Installation) InstallBundle(sourcePath string) string {
	i.t.Helper()
	bundlePath := filepath.Join(i.PluginDirectory, filepath.Base(sourcePath))
	require.NoError(i.t, os.CopyFS(bundlePath, os.DirFS(sourcePath)))
	return bundlePath
}

// CopyPrograms gives the installation a BinaryDirectory with only the named programs.
func (i *Installation) CopyPrograms(programNames ...string) {
	i.t.Helper()
	i.BinaryDirectory = i.HomeDirectory
	for _, name := range programNames {
		// Writing it in this process would race with a parallel test's fork, and fail with "text file busy".
		require.NoError(i.t, exec.Command("cp", testenv.BuildCommand(i.t, name), i.BinaryDirectory).Run())
	}
}

// NewCommand returns a program that uses only loopback and shows no desktop notification.
func (i *Installation) NewCommand(programName string, arguments ...string) *exec.Cmd {
	command := exec.Command(filepath.Join(i.BinaryDirectory, programName), arguments...)
	command.Args = append(command.Args, "--data-directory", string(i.DataDirectory))
	command.Dir = i.HomeDirectory
	command.SysProcAttr = i.ProcessAttributes
	command.Env = append(os.Environ(),
		"HOME="+i.HomeDirectory,
		"DATABASE_URL="+i.DatabaseURL,
		"PLUGHOP_INTERFACES=lo",
		"DBUS_SESSION_BUS_ADDRESS=",
		"LV2_PATH="+i.PluginDirectory,
		"VST3_PATH="+i.PluginDirectory,
		"CLAP_PATH="+i.PluginDirectory,
	)
	return command
}

// RunSubcommand returns what a plughop subcommand printed.
func (i *Installation) RunSubcommand(arguments ...string) (string, error) {
	output, err := i.NewCommand("plughop", arguments...).CombinedOutput()
	return string(output), err
}

// StartHelper returns when plughop-helper has finished its first scan.
func (i *Installation) StartHelper(arguments ...string) *Process {
	i.t.Helper()
	testenv.BuildCommand(i.t, "plughop-helper")
	process := StartProcess(i.t, i.NewCommand("plughop-helper", arguments...))
	process.WaitForLog("scan finished")
	return process
}
