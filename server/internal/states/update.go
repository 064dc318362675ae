package states

import (
	"maps"
	"slices"
	"sync"

	"plughop/server/api"
)

type slotKey struct {
	deviceID string
	pluginID api.PluginID
	name     string
}

// generation holds the states of one save by their hashes. A nil state is a retained one, whose content
// only the database can have.
type generation map[api.Hex32][]byte

func (g generation) listHashes() []api.Hex32 {
	return slices.Sorted(maps.Keys(g))
}

// slotUpdate is the immutable sum of a slot's unsaved changes. Writing it twice has no further effect.
type slotUpdate struct {
	// shouldClear drops the slot's references before generations are added.
	shouldClear bool
	// generations holds at most two, oldest first. A slot keeps its previous generation because the
	// reply to a save can be lost, which leaves the player with the previous hashes.
	generations []generation

	// attempted is closed after the first attempt to write, whether or not it succeeded.
	attempted     chan struct{}
	markAttempted func()
}

// mergeUpdate returns earlier, which may be nil, followed by added. An empty added clears the slot.
func mergeUpdate(earlier *slotUpdate, added generation) *slotUpdate {
	merged := &slotUpdate{shouldClear: len(added) == 0, attempted: make(chan struct{})}
	merged.markAttempted = sync.OnceFunc(func() { close(merged.attempted) })
	if merged.shouldClear {
		return merged
	}
	merged.generations = []generation{added}
	if earlier == nil {
		return merged
	}
	merged.shouldClear = earlier.shouldClear
	for _, previous := range earlier.generations {
		if !slices.Equal(previous.listHashes(), added.listHashes()) {
			merged.generations = []generation{previous, added}
		}
	}
	return merged
}

func (u *slotUpdate) countBytes() int {
	byteCount := 0
	for _, states := range u.generations {
		for _, state := range states {
			byteCount += len(state)
		}
	}
	return byteCount
}
