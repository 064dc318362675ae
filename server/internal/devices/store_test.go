package devices

import (
	"bytes"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/apitest"
	"plughop/server/internal/database/databasetest"
	"plughop/server/internal/datadirectory"
	"plughop/server/internal/pairing"
)

func TestMain(m *testing.M) {
	databasetest.RunTests(m)
}

func newIdentity() datadirectory.Identity {
	return datadirectory.Identity{DeviceID: uuid.NewString(), SealingKey: bytes.Repeat([]byte{1}, 32)}
}

func loadStore(t *testing.T, databaseURL string, identity datadirectory.Identity) *Store {
	t.Helper()
	store, err := LoadStore(t.Context(), databasetest.OpenPool(t, databaseURL), identity)
	require.NoError(t, err)
	return store
}

func addPairing(t *testing.T, store *Store, player api.DeviceIdentity) pairing.Key {
	t.Helper()
	key := pairing.Key{ID: uuid.NewString(), Secret: []byte(uuid.NewString()[:32])}
	require.NoError(t, store.AddPairing(t.Context(), player, key))
	return key
}

func TestPairingSurvivesRestartWithItsLatestName(t *testing.T) {
	identity := newIdentity()
	store := loadStore(t, databasetest.GetSharedURL(), identity)
	key := addPairing(t, store, apitest.NewPhone())
	require.NoError(t, store.RecordConnection(t.Context(), key.ID, "Renamed"))

	found, err := loadStore(t, databasetest.GetSharedURL(), identity).FindPairing(key.ID)

	require.NoError(t, err)
	assert.Equal(t, key, found.Key)
	assert.Equal(t, "Renamed", found.Player.Name)
}

func TestDatabaseDoesNotHoldTheSecret(t *testing.T) {
	store := loadStore(t, databasetest.GetSharedURL(), newIdentity())
	key := addPairing(t, store, apitest.NewPhone())

	var stored []byte
	require.NoError(t, store.pool.QueryRow(t.Context(), "SELECT sealed_secret FROM pairings WHERE key_id = $1", key.ID).Scan(&stored))

	assert.NotContains(t, string(stored), string(key.Secret))
}

func TestKeyIsUnusableWithAnotherKeyFile(t *testing.T) {
	identity := newIdentity()
	key := addPairing(t, loadStore(t, databasetest.GetSharedURL(), identity), apitest.NewPhone())
	identity.SealingKey = bytes.Repeat([]byte{2}, 32)

	_, err := loadStore(t, databasetest.GetSharedURL(), identity).FindPairing(key.ID)

	apitest.RequireErrorCode(t, api.ErrorCodeNotPaired, err)
}

func TestServersThatShareDatabaseDoNotSharePairings(t *testing.T) {
	addPairing(t, loadStore(t, databasetest.GetSharedURL(), newIdentity()), apitest.NewPhone())

	assert.Empty(t, loadStore(t, databasetest.GetSharedURL(), newIdentity()).ListPairings())
}

func TestNewPairingKeepsEarlierKeyOfSameDevice(t *testing.T) {
	store, player := loadStore(t, databasetest.GetSharedURL(), newIdentity()), apitest.NewPhone()
	earlierKey := addPairing(t, store, player)

	addPairing(t, store, player)

	_, err := store.FindPairing(earlierKey.ID)
	assert.NoError(t, err)
}

func TestDeleteDeviceRemovesEveryKeyOfThatDeviceOnly(t *testing.T) {
	identity, player := newIdentity(), apitest.NewPhone()
	store := loadStore(t, databasetest.GetSharedURL(), identity)
	expectedKeyIDs := []string{addPairing(t, store, player).ID, addPairing(t, store, player).ID}
	addPairing(t, store, apitest.NewPhone())

	keyIDs, err := store.DeleteDevice(t.Context(), player.ID)

	require.NoError(t, err)
	assert.ElementsMatch(t, expectedKeyIDs, keyIDs)
	assert.Len(t, loadStore(t, databasetest.GetSharedURL(), identity).ListPairings(), 1)
}

func TestDeleteDeviceFailsVisiblyDuringOutage(t *testing.T) {
	proxy, player := databasetest.StartProxy(t), apitest.NewPhone()
	store := loadStore(t, proxy.URL, newIdentity())
	addPairing(t, store, player)
	proxy.SetOutage(databasetest.Refusing)

	_, err := store.DeleteDevice(t.Context(), player.ID)

	apitest.RequireErrorCode(t, api.ErrorCodeStorageUnavailable, err)
	assert.Len(t, store.ListPairings(), 1)
}
