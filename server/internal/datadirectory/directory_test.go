package datadirectory

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func loadIdentity(t *testing.T, directory string) Identity {
	t.Helper()
	identity, err := Directory(directory).LoadIdentity()
	require.NoError(t, err)
	return identity
}

func TestIdentitySurvivesRestart(t *testing.T) {
	directory := filepath.Join(t.TempDir(), "new")

	assert.Equal(t, loadIdentity(t, directory), loadIdentity(t, directory))
}

func TestEachDirectoryIsAnotherDevice(t *testing.T) {
	assert.NotEqual(t, loadIdentity(t, t.TempDir()).DeviceID, loadIdentity(t, t.TempDir()).DeviceID)
}

func TestOnlyTheUserCanReadTheKeyFile(t *testing.T) {
	directory := t.TempDir()
	loadIdentity(t, directory)

	info, err := os.Stat(filepath.Join(directory, "sealing.key"))

	require.NoError(t, err)
	assert.Equal(t, os.FileMode(0o600), info.Mode())
}

func TestDamagedFileIsReportedAndNotReplaced(t *testing.T) {
	for _, fileName := range []string{"device-id", "sealing.key"} {
		t.Run(fileName, func(t *testing.T) {
			directory := t.TempDir()
			require.NoError(t, os.WriteFile(filepath.Join(directory, fileName), []byte("damaged"), 0o600))

			_, err := Directory(directory).LoadIdentity()

			assert.ErrorContains(t, err, fileName+" is damaged")
		})
	}
}
