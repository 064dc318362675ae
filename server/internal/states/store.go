// Package states stores plugin states by content hash, with the slots that refer to them.
package states

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"sync"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"plughop/server/api"
	"plughop/server/internal/database"
	"plughop/server/internal/session"
)

const (
	// saveWaitTimeout is how long a save waits for the database before it answers from memory.
	saveWaitTimeout = 2 * time.Second
	// referenceTimeout keeps the restart of a crashed plugin under 1 s while the database hangs.
	referenceTimeout = 300 * time.Millisecond
	// loadTimeout reads the largest state within a player's 15 s open timeout.
	loadTimeout = 8 * time.Second
	// writeTimeout ends a write on a connection that died silently.
	writeTimeout  = 30 * time.Second
	retryInterval = time.Second

	maxUnsavedBytes = 8 * api.MaxStateBytes
	maxRecentBytes  = 2 * api.MaxStateBytes
)

// Store implements session.StateStore. During a database outage it keeps new states in memory, serves
// recent ones from there, and writes the new ones when the database returns.
type Store struct {
	tables tables
	logger *slog.Logger
	recent *recentStates
	// referenceTimeout is a field so that a test does not depend on the machine's load.
	referenceTimeout time.Duration
	// wake has capacity 1 and tells Run that there is an update.
	wake chan struct{}

	// mutex guards unsavedUpdates. It is never held during a query.
	mutex          sync.Mutex
	unsavedUpdates map[slotKey]*slotUpdate
}

// NewStore returns the store of hostID. It writes to the database only while Run runs.
func NewStore(pool *pgxpool.Pool, hostID string, logger *slog.Logger) *Store {
	return &Store{
		tables:           tables{pool: pool, hostID: hostID},
		logger:           logger,
		recent:           newRecentStates(maxRecentBytes),
		referenceTimeout: referenceTimeout,
		wake:             make(chan struct{}, 1),
		unsavedUpdates:   map[slotKey]*slotUpdate{},
	}
}

// SaveStates takes ownership of states. Unless there is an outage, they are durable on return.
func (s *Store) SaveStates(ctx context.Context, slot session.StateSlot, states [][]byte) ([]api.Hex32, error) {
	var hashes []api.Hex32
	added := generation{}
	for _, state := range states {
		hash := fmt.Sprintf("%x", sha256.Sum256(state))
		hashes = append(hashes, hash)
		added[hash] = state
	}
	key := slotKey{deviceID: slot.Player.DeviceID, pluginID: slot.PluginID, name: slot.Name}
	referenced := generation{}
	for _, hash := range slot.RetainedHashes {
		referenced[hash] = s.findUnsavedState(key.deviceID, hash)
	}
	maps.Copy(referenced, added)
	update, err := s.queueUpdate(key, referenced)
	if err != nil {
		return nil, err
	}
	s.recent.addSavedStates(key, added)
	select {
	case <-update.attempted:
	case <-time.After(saveWaitTimeout):
	case <-ctx.Done():
	}
	return hashes, nil
}

func (s *Store) queueUpdate(key slotKey, added generation) (*slotUpdate, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	update := mergeUpdate(s.unsavedUpdates[key], added)
	byteCount := update.countBytes()
	for otherKey, other := range s.unsavedUpdates {
		if otherKey != key {
			byteCount += other.countBytes()
		}
	}
	if byteCount > maxUnsavedBytes {
		return nil, database.ErrUnavailable
	}
	s.unsavedUpdates[key] = update
	select {
	case s.wake <- struct{}{}:
	default:
	}
	return update, nil
}

// LoadState returns session.ErrStateNotFound unless a slot of player's device refers to hash. The
// caller must not modify the result.
func (s *Store) LoadState(ctx context.Context, player session.Player, hash api.Hex32) ([]byte, error) {
	if state := s.findUnsavedState(player.DeviceID, hash); state != nil {
		return state, nil
	}
	if state, isRecent := s.recent.findState(player.DeviceID, hash); isRecent {
		ctx, cancel := context.WithTimeout(ctx, s.referenceTimeout)
		defer cancel()
		if isReferenced, err := s.tables.hasReference(ctx, player.DeviceID, hash); err == nil && !isReferenced {
			return nil, session.ErrStateNotFound
		}
		return state, nil
	}

	ctx, cancel := context.WithTimeout(ctx, loadTimeout)
	defer cancel()
	state, err := s.tables.readState(ctx, player.DeviceID, hash)
	if errors.Is(err, session.ErrStateNotFound) {
		return nil, err
	}
	if err != nil {
		s.logger.Warn("cannot load a plugin state", "error", err)
		return nil, database.ErrUnavailable
	}
	s.recent.addLoadedState(player.DeviceID, hash, state)
	return state, nil
}

// findUnsavedState returns nil if no unsaved update of deviceID holds the state.
func (s *Store) findUnsavedState(deviceID string, hash api.Hex32) []byte {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for key, update := range s.unsavedUpdates {
		for _, unsaved := range update.generations {
			if state := unsaved[hash]; state != nil && key.deviceID == deviceID {
				return state
			}
		}
	}
	return nil
}

// Run writes each update, and retries during an outage, until ctx ends.
func (s *Store) Run(ctx context.Context) {
	var retry <-chan time.Time
	for {
		select {
		case <-ctx.Done():
			return
		case <-s.wake:
		case <-retry:
		}
		wasFailing := retry != nil
		if err := s.Flush(ctx); err != nil {
			retry = time.After(retryInterval)
			if !wasFailing && ctx.Err() == nil {
				s.logger.Warn("database does not answer; keeping plugin states in memory", "error", err)
			}
		} else if wasFailing {
			retry = nil
			s.logger.Info("database answers again; plugin states are saved")
		}
	}
}

// Flush writes the unsaved updates. Outside Run, call it only after Run has returned.
func (s *Store) Flush(ctx context.Context) error {
	s.mutex.Lock()
	updates := maps.Clone(s.unsavedUpdates)
	s.mutex.Unlock()

	var err error
	for key, update := range updates {
		if err == nil {
			err = s.writeUpdate(ctx, key, update)
		}
		update.markAttempted()
	}
	return err
}

func (s *Store) writeUpdate(ctx context.Context, key slotKey, update *slotUpdate) error {
	ctx, cancel := context.WithTimeout(ctx, writeTimeout)
	defer cancel()
	if err := s.tables.writeUpdate(ctx, key, update); err != nil {
		return err
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.unsavedUpdates[key] == update {
		delete(s.unsavedUpdates, key)
	}
	return nil
}
