package states

import (
	"context"
	"log/slog"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/apitest"
	"plughop/server/internal/database/databasetest"
	"plughop/server/internal/session"
)

var player = session.Player{DeviceID: uuid.NewString()}

func TestMain(m *testing.M) {
	databasetest.RunTests(m)
}

func newStore(t *testing.T, databaseURL string) *Store {
	return NewStore(databasetest.OpenPool(t, databaseURL), uuid.NewString(), slog.New(slog.DiscardHandler))
}

// restartStore returns the same host's store with nothing in memory.
func restartStore(store *Store) *Store {
	return NewStore(store.tables.pool, store.tables.hostID, store.logger)
}

// queueStates returns the first state's hash without waiting for the database.
func queueStates(t *testing.T, store *Store, slotName string, contents ...string) api.Hex32 {
	t.Helper()
	var states [][]byte
	for _, content := range contents {
		states = append(states, []byte(content))
	}
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	hashes, err := store.SaveStates(ctx, session.StateSlot{Player: player, PluginID: "lv2:synth", Name: slotName}, states)
	require.NoError(t, err)
	require.Len(t, hashes, len(contents))
	return append(hashes, "")[0]
}

func writeStates(t *testing.T, store *Store, slotName string, contents ...string) api.Hex32 {
	t.Helper()
	hash := queueStates(t, store, slotName, contents...)
	require.NoError(t, store.Flush(t.Context()))
	return hash
}

func loadState(t *testing.T, store *Store, hash api.Hex32) string {
	t.Helper()
	state, err := store.LoadState(t.Context(), player, hash)
	require.NoError(t, err)
	return string(state)
}

func listStoredContents(t *testing.T, store *Store) []string {
	t.Helper()
	var contents []string
	query := "SELECT array_agg(encode(content, 'escape') ORDER BY content) FROM plugin_states WHERE host_id = $1"
	require.NoError(t, store.tables.pool.QueryRow(t.Context(), query, store.tables.hostID).Scan(&contents))
	return contents
}

func TestStateSurvivesRestart(t *testing.T) {
	store := newStore(t, databasetest.GetSharedURL())
	hash := writeStates(t, store, "0", "instrument", "effect")

	assert.Equal(t, "instrument", loadState(t, restartStore(store), hash))
}

func TestEqualStatesAreStoredOnce(t *testing.T) {
	store := newStore(t, databasetest.GetSharedURL())

	writeStates(t, store, "0", "a", "a")
	writeStates(t, store, "1", "a")

	assert.Equal(t, []string{"a"}, listStoredContents(t, store))
}

func TestSlotKeepsItsLastTwoDistinctGenerations(t *testing.T) {
	for name, save := range map[string]func(*testing.T, *Store, string, ...string) api.Hex32{
		"written one by one": writeStates,
		"written together":   queueStates,
	} {
		t.Run(name, func(t *testing.T) {
			store := newStore(t, databasetest.GetSharedURL())

			for _, content := range []string{"a", "b", "c", "c"} {
				save(t, store, "last", content)
			}

			require.NoError(t, store.Flush(t.Context()))
			assert.Equal(t, []string{"b", "c"}, listStoredContents(t, store))
		})
	}
}

func TestDeletingSlotDeletesOnlyUnreferencedStates(t *testing.T) {
	store := newStore(t, databasetest.GetSharedURL())
	writeStates(t, store, "0", "previous")
	writeStates(t, store, "0", "shared", "unshared")
	writeStates(t, store, "1", "shared")

	writeStates(t, store, "0")

	assert.Equal(t, []string{"shared"}, listStoredContents(t, store))
}

func TestDeletedStateIsNotServedFromMemory(t *testing.T) {
	store := newStore(t, databasetest.GetSharedURL())
	store.referenceTimeout = time.Minute
	hash := writeStates(t, store, "0", "a")
	writeStates(t, store, "0")

	_, err := store.LoadState(t.Context(), player, hash)

	assert.ErrorIs(t, err, session.ErrStateNotFound)
}

func TestDeviceCannotLoadStateOfAnotherDevice(t *testing.T) {
	store := newStore(t, databasetest.GetSharedURL())

	for _, hash := range []api.Hex32{writeStates(t, store, "0", "written"), queueStates(t, store, "1", "unsaved")} {
		_, err := store.LoadState(t.Context(), session.Player{DeviceID: uuid.NewString()}, hash)

		assert.ErrorIs(t, err, session.ErrStateNotFound)
	}
}

func TestRecentStatesLoadDuringOutage(t *testing.T) {
	for _, outage := range []databasetest.Outage{databasetest.Refusing, databasetest.Hanging} {
		t.Run(string(outage), func(t *testing.T) {
			proxy := databasetest.StartProxy(t)
			store := newStore(t, proxy.URL)
			loadedHash := writeStates(t, store, "0", "loaded")
			store = restartStore(store)
			loadState(t, store, loadedHash)
			savedHash := writeStates(t, store, "last", "saved")

			proxy.SetOutage(outage)

			assert.Equal(t, "loaded", loadState(t, store, loadedHash))
			assert.Equal(t, "saved", loadState(t, store, savedHash))
		})
	}
}

func TestOutageIsNotReportedAsMissingState(t *testing.T) {
	proxy := databasetest.StartProxy(t)
	store := newStore(t, proxy.URL)
	hash := writeStates(t, store, "0", "a")
	proxy.SetOutage(databasetest.Refusing)

	_, err := restartStore(store).LoadState(t.Context(), player, hash)

	apitest.RequireErrorCode(t, api.ErrorCodeStorageUnavailable, err)
}

func TestStateSavedDuringOutageIsWrittenAfterIt(t *testing.T) {
	proxy := databasetest.StartProxy(t)
	store := newStore(t, proxy.URL)
	go store.Run(t.Context())
	proxy.SetOutage(databasetest.Refusing)
	hashes, err := store.SaveStates(t.Context(), session.StateSlot{Player: player, Name: "0"}, [][]byte{[]byte("a")})
	require.NoError(t, err)

	proxy.SetOutage(databasetest.NoOutage)

	assert.EventuallyWithT(t, func(collect *assert.CollectT) {
		_, err := restartStore(store).LoadState(t.Context(), player, hashes[0])
		assert.NoError(collect, err)
	}, time.Minute, 50*time.Millisecond)
}

func retainState(t *testing.T, store *Store, owner session.Player, hash api.Hex32, content string) {
	t.Helper()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	slot := session.StateSlot{Player: owner, PluginID: "lv2:synth", Name: "last", RetainedHashes: []api.Hex32{hash}}
	_, err := store.SaveStates(ctx, slot, [][]byte{[]byte(content)})
	require.NoError(t, err)
}

func TestRetainedStateOutlastsLaterSaves(t *testing.T) {
	for name, saveState := range map[string]func(*testing.T, *Store, string, ...string) api.Hex32{"written": writeStates, "queued": queueStates} {
		t.Run(name, func(t *testing.T) {
			store := newStore(t, databasetest.GetSharedURL())
			hash := saveState(t, store, "last", "effect")

			for _, content := range []string{"a", "b", "c"} {
				retainState(t, store, player, hash, content)
			}
			require.NoError(t, store.Flush(t.Context()))

			assert.Equal(t, "effect", loadState(t, restartStore(store), hash))
		})
	}
}

func TestRetainingAnotherDevicesStateGivesNoAccess(t *testing.T) {
	store := newStore(t, databasetest.GetSharedURL())
	hash := writeStates(t, store, "0", "private")
	otherPlayer := session.Player{DeviceID: uuid.NewString()}

	retainState(t, store, otherPlayer, hash, "a")
	require.NoError(t, store.Flush(t.Context()))

	_, err := store.LoadState(t.Context(), otherPlayer, hash)
	assert.ErrorIs(t, err, session.ErrStateNotFound)
}
