package states

import (
	"slices"
	"sync"

	"plughop/server/api"
)

// maxRecentCount holds several saves of every instance of every session.
const maxRecentCount = 8 * api.MaxSessionCount * (1 + api.MaxEffectCount)

// recentStates is a least-recently-used cache of the states that each device saved or loaded. It is
// safe for concurrent use.
type recentStates struct {
	maxBytes int

	mutex sync.Mutex
	// entries is ordered from least to most recently used.
	entries   []recentState
	byteCount int
}

type recentState struct {
	// slot is where the state was last saved. For one that came from the database, only its deviceID is set.
	slot    slotKey
	hash    api.Hex32
	content []byte
	// isSuperseded marks the previous generation of slot.
	isSuperseded bool
	// isShared marks a state that another slot may refer to as well.
	isShared bool
}

func newRecentStates(maxBytes int) *recentStates {
	return &recentStates{maxBytes: maxBytes}
}

// addSavedStates makes the states that it supersedes the first to be evicted, so that a session that
// saves often does not displace the last state of an idle one. It drops the generation before them, which
// slot no longer refers to.
func (r *recentStates) addSavedStates(slot slotKey, states generation) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	var superseded, others []recentState
	for _, entry := range r.entries {
		switch {
		case entry.slot != slot:
			others = append(others, entry)
		case entry.isSuperseded && !entry.isShared:
			r.byteCount -= len(entry.content)
		default:
			entry.isSuperseded = true
			superseded = append(superseded, entry)
		}
	}
	r.entries = append(superseded, others...)
	for hash, content := range states {
		r.putEntry(recentState{slot: slot, hash: hash, content: content})
	}
}

func (r *recentStates) addLoadedState(deviceID string, hash api.Hex32, content []byte) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.putEntry(recentState{slot: slotKey{deviceID: deviceID}, hash: hash, content: content})
}

func (r *recentStates) findState(deviceID string, hash api.Hex32) ([]byte, bool) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	index := r.findIndex(deviceID, hash)
	if index < 0 {
		return nil, false
	}
	entry := r.entries[index]
	r.putEntry(entry)
	return entry.content, true
}

// putEntry makes entry the most recently used one, and evicts what no longer fits.
func (r *recentStates) putEntry(entry recentState) {
	if index := r.findIndex(entry.slot.deviceID, entry.hash); index >= 0 {
		entry.isShared = r.entries[index].isShared || r.entries[index].slot != entry.slot
		r.removeEntry(index)
	}
	r.entries = append(r.entries, entry)
	r.byteCount += len(entry.content)
	for r.byteCount > r.maxBytes || len(r.entries) > maxRecentCount {
		r.removeEntry(0)
	}
}

func (r *recentStates) removeEntry(index int) {
	r.byteCount -= len(r.entries[index].content)
	r.entries = slices.Delete(r.entries, index, index+1)
}

func (r *recentStates) findIndex(deviceID string, hash api.Hex32) int {
	return slices.IndexFunc(r.entries, func(entry recentState) bool { return entry.hash == hash && entry.slot.deviceID == deviceID })
}
