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
	deviceID string
	hash     api.Hex32
	content  []byte
}

func newRecentStates(maxBytes int) *recentStates {
	return &recentStates{maxBytes: maxBytes}
}

func (r *recentStates) putState(deviceID string, hash api.Hex32, content []byte) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if _, exists := r.markUsed(deviceID, hash); exists {
		return
	}
	r.entries = append(r.entries, recentState{deviceID: deviceID, hash: hash, content: content})
	r.byteCount += len(content)
	for r.byteCount > r.maxBytes || len(r.entries) > maxRecentCount {
		r.byteCount -= len(r.entries[0].content)
		r.entries = slices.Delete(r.entries, 0, 1)
	}
}

func (r *recentStates) findState(deviceID string, hash api.Hex32) ([]byte, bool) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.markUsed(deviceID, hash)
}

func (r *recentStates) markUsed(deviceID string, hash api.Hex32) ([]byte, bool) {
	for index, entry := range r.entries {
		if entry.hash == hash && entry.deviceID == deviceID {
			r.entries = append(slices.Delete(r.entries, index, index+1), entry)
			return entry.content, true
		}
	}
	return nil, false
}
