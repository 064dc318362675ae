package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/internal/servertest"
)

func TestProgramWithoutAWindowSaysSoAndStartsNoServer(t *testing.T) {
	t.Parallel()
	installation := servertest.NewInstallation(t)

	output, err := installation.RunSubcommand("open-ui")

	require.Error(t, err)
	assert.Contains(t, output, "built without the desktop window")
	assert.NoFileExists(t, installation.DataDirectory.LogPath())
}

func TestOpenUINamesTheFlagsThatARunningServerIgnores(t *testing.T) {
	t.Parallel()
	installation := servertest.NewInstallation(t)
	installation.StartServer()

	// The command then fails, because the test build has no window.
	output, _ := installation.RunSubcommand("open-ui", "--print-url", "--name=Laptop")

	assert.Contains(t, output, "--name is ignored")
	assert.NotContains(t, output, "--data-directory")
}
