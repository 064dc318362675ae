package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"plughop/server/internal/database"
	"plughop/server/internal/database/databasetest"
)

func requireRefusal(t *testing.T, url string) *database.Refusal {
	t.Helper()
	_, err := database.Open(t.Context(), url)
	var refusal *database.Refusal
	require.ErrorAs(t, err, &refusal)
	return refusal
}

func TestTwoServersCreateAndMigrateOneDatabaseTogether(t *testing.T) {
	url := databasetest.ReserveURL(t)

	var servers errgroup.Group
	for range 2 {
		servers.Go(func() error {
			pool, err := database.Open(t.Context(), url)
			if err != nil {
				return err
			}
			defer pool.Close()
			_, err = pool.Exec(t.Context(), "SELECT FROM pairings, plugin_bundles, plugin_states, state_references")
			return err
		})
	}

	assert.NoError(t, servers.Wait())
}

func TestOpenExplainsThatPostgreSQLIsNotRunning(t *testing.T) {
	socketDirectory := t.TempDir()

	refusal := requireRefusal(t, "postgres:///plughop?host="+socketDirectory)

	assert.Contains(t, refusal.Cause, "does not answer at "+socketDirectory)
	assert.Contains(t, refusal.Fix, "systemctl start postgresql")
}

func TestOpenExplainsMalformedURLWithoutItsPassword(t *testing.T) {
	refusal := requireRefusal(t, "postgres://user:secret@localhost:port/plughop")

	assert.Contains(t, refusal.Cause, "DATABASE_URL")
	assert.NotContains(t, refusal.Error(), "secret")
}

func TestOpenExplainsSchemaOfNewerVersion(t *testing.T) {
	url := databasetest.ReserveURL(t)
	_, err := databasetest.OpenPool(t, url).Exec(t.Context(), "UPDATE schema_migrations SET version = 9999")
	require.NoError(t, err)

	assert.Contains(t, requireRefusal(t, url).Cause, "newer version")
}
