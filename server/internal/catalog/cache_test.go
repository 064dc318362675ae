package catalog

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/internal/database/databasetest"
	"plughop/server/internal/scan"
)

func TestMain(m *testing.M) {
	databasetest.RunTests(m)
}

// saveAndLoad saves each of versions in turn, and returns what the next start loads.
func saveAndLoad(t *testing.T, versions ...sources) sources {
	t.Helper()
	table := &cache{pool: databasetest.OpenPool(t, databasetest.GetSharedURL()), hostID: uuid.NewString()}
	for _, version := range versions {
		require.NoError(t, table.saveSources(t.Context(), version))
	}
	loaded, err := table.loadSources(t.Context())
	require.NoError(t, err)
	return loaded
}

func TestCacheFollowsAddedChangedAndRemovedBundles(t *testing.T) {
	earlier := sources{server: scan.Snapshot{Bundles: []scan.Bundle{newBundle("/changed.clap", "old"), newBundle("/removed.clap")}}}
	expected := sources{
		server:        scan.Snapshot{Bundles: []scan.Bundle{newBundle("/changed.clap", "new"), deniedBundle}},
		helperBundles: []scan.Bundle{newBundle(deniedBundle.Path, "gated")},
	}

	assert.Equal(t, expected, saveAndLoad(t, earlier, expected))
}

func TestCacheAcceptsBytesThatAreNotText(t *testing.T) {
	bundle := newBundle("/caf\xe9.clap", "name\x00")
	bundle.Failure = "output \x00\xff"

	loaded := saveAndLoad(t, sources{helperBundles: []scan.Bundle{bundle}})

	assert.Equal(t, bundle.Plugins, loaded.helperBundles[0].Plugins)
}
