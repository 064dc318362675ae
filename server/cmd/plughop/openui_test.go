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
