package states

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"plughop/server/api"
)

func listRecentHashes(recent *recentStates) []api.Hex32 {
	var hashes []api.Hex32
	for _, entry := range recent.entries {
		hashes = append(hashes, entry.hash)
	}
	return hashes
}

func TestLeastRecentlyUsedStateIsEvicted(t *testing.T) {
	recent := newRecentStates(2)
	recent.addLoadedState("phone", "used", []byte{1})
	recent.addLoadedState("phone", "unused", []byte{2})
	recent.findState("phone", "used")

	recent.addLoadedState("phone", "new", []byte{3})

	assert.Equal(t, []api.Hex32{"used", "new"}, listRecentHashes(recent))
}

func TestFrequentSavesDoNotEvictStateOfIdleSession(t *testing.T) {
	recent := newRecentStates(3)
	recent.addSavedStates(slotKey{deviceID: "idle phone", name: "last"}, generation{"idle": {0}})

	for _, hash := range []api.Hex32{"a", "b", "c", "d"} {
		recent.addSavedStates(slotKey{deviceID: "busy phone", name: "last"}, generation{hash: {1}})
	}

	assert.ElementsMatch(t, []api.Hex32{"idle", "c", "d"}, listRecentHashes(recent))
}

func TestRepeatedSavesKeepTwoGenerationsAndSharedStates(t *testing.T) {
	recent := newRecentStates(1 << 20)
	recent.addSavedStates(slotKey{name: "0"}, generation{"a": {1}})

	for _, hash := range []string{"a", "b", "c", "d", "e"} {
		recent.addSavedStates(slotKey{name: "last"}, generation{hash: {1}})
	}

	assert.ElementsMatch(t, []string{"a", "d", "e"}, listRecentHashes(recent))
}
