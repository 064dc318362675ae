package main

import (
	"bytes"
	"debug/elf"
	"encoding/binary"
	"os"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/api/local"
	"plughop/server/internal/httpjson"
	"plughop/server/internal/servertest"
)

func TestCrashingAndHangingScansGetReasonsAndAreNotRetried(t *testing.T) {
	t.Parallel()
	installation := servertest.NewInstallation(t, "probe")
	installation.InstallTestPlugin("lv2-scan-faults", "crash_on_scan")
	require.NoError(t, installation.StartServer().Stop(syscall.SIGTERM))
	// Only the hanging bundle is scanned with the short timeout, so the machine's load cannot fail another.
	installation.InstallTestPlugin("lv2-scan-faults", "hang_on_scan")
	require.NoError(t, installation.StartServer("--scan-timeout=500ms").Stop(syscall.SIGTERM))

	server := installation.StartServer()

	report, err := httpjson.ReadResponse[local.ScanReport](server.ConnectAdministration().GetScanReport(t.Context()))
	require.NoError(t, err)
	require.Len(t, report.Failures, 2)
	assert.Contains(t, report.Failures[0].Reason, "crashed")
	assert.Contains(t, report.Failures[1].Reason, "timed out")
	assert.Equal(t, probeID, server.ListPlugins().Plugins[0].ID)
	assert.Zero(t, server.FirstScan.ScannedBundleCount)
}

func TestPlayerIsToldOfPluginInstalledIntoNewDirectory(t *testing.T) {
	t.Parallel()
	installation := servertest.NewInstallation(t)
	server := installation.StartServer()
	player := server.ConnectPlayer(server.PairDevice())

	installation.InstallTestPlugin("lv2", "probe")

	for list := (api.PluginList{}); len(list.Plugins) == 0; list = server.ListPlugins() {
		servertest.WaitForMessage[api.DeviceInfo](player, api.MessageTypeHello)
	}
	player.OpenPlugin(probeID).RequireNoteLevel(servertest.NoteLevel)
}

func TestScanPluginsGivesReasonForEachBrokenBinary(t *testing.T) {
	t.Parallel()
	const elfMachineOffset = 18
	installation := servertest.NewInstallation(t, "probe")
	library, err := os.ReadFile(filepath.Join(installation.PluginDirectory, "probe.lv2", "plugin.so"))
	require.NoError(t, err)
	otherArchitecture := bytes.Clone(library)
	binary.LittleEndian.PutUint16(otherArchitecture[elfMachineOffset:], uint16(elf.EM_S390))
	for name, content := range map[string][]byte{
		"a.clap": library[:len(library)/4],
		"b.clap": otherArchitecture,
		"c.clap": bytes.ReplaceAll(library, []byte("libc.so.6"), []byte("libq.so.9")),
	} {
		require.NoError(t, os.WriteFile(filepath.Join(installation.PluginDirectory, name), content, 0o600))
	}

	output, err := installation.RunSubcommand("scan-plugins")

	require.NoError(t, err, output)
	assert.Regexp(t, `a\.clap\n.*truncated`, output)
	assert.Regexp(t, `b\.clap\n.*architecture`, output)
	assert.Regexp(t, `c\.clap\n.*libq\.so\.9`, output)
	assert.Contains(t, output, "Plugins: 1. Bundles with failures: 3.")
}

func TestScanPluginsUsesRunningServer(t *testing.T) {
	t.Parallel()
	installation := servertest.NewInstallation(t, "probe")
	server := installation.StartServer()

	output, err := installation.RunSubcommand("scan-plugins", "--all")

	require.NoError(t, err, output)
	assert.Equal(t, 1, server.WaitForLog("scan finished").ScannedBundleCount)
}

func TestServerReusesResultsOfScanPlugins(t *testing.T) {
	t.Parallel()
	installation := servertest.NewInstallation(t, "probe")
	output, err := installation.RunSubcommand("scan-plugins")
	require.NoError(t, err, output)

	server := installation.StartServer()

	assert.Zero(t, server.FirstScan.ScannedBundleCount)
	assert.Len(t, server.ListPlugins().Plugins, 1)
}
