// Package devices stores the players that are paired with this host.
package devices

import (
	"context"
	"crypto/rand"
	"fmt"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"plughop/server/api"
	"plughop/server/internal/database"
	"plughop/server/internal/datadirectory"
	"plughop/server/internal/pairing"
	"plughop/server/internal/sealing"
)

// secretBytes is the length of Noise's pre-shared key.
const secretBytes = 32

// Pairing is one key and the player that holds it. A player that paired twice has two.
type Pairing struct {
	// Key has no Secret if it was sealed with another key file.
	Key        pairing.Key
	Player     api.DeviceIdentity
	PairedAt   time.Time
	LastSeenAt time.Time
}

// Store keeps every pairing in memory as well, so that a player can connect during a database outage.
// It is safe for concurrent use.
type Store struct {
	pool   *pgxpool.Pool
	hostID string
	sealer sealing.Sealer
	// ownPairing lets this server play its own plugins. It is neither stored nor listed.
	ownPairing Pairing

	// mutex guards pairingsByKeyID. It is never held during a query.
	mutex           sync.Mutex
	pairingsByKeyID map[string]Pairing
}

// LoadStore reads the pairings of identity.
func LoadStore(ctx context.Context, pool *pgxpool.Pool, identity datadirectory.Identity) (*Store, error) {
	sealer, err := sealing.NewSealer(identity.SealingKey)
	if err != nil {
		return nil, err
	}
	store := &Store{pool: pool, hostID: identity.DeviceID, sealer: sealer, pairingsByKeyID: map[string]Pairing{}}
	store.ownPairing = Pairing{
		Key:    pairing.Key{ID: uuid.NewString(), Secret: make([]byte, secretBytes)},
		Player: api.DeviceIdentity{ID: identity.DeviceID, Kind: api.DeviceKindDesktop},
	}
	rand.Read(store.ownPairing.Key.Secret)

	rows, _ := pool.Query(ctx, `
		SELECT key_id, sealed_secret, player_id, player_name, player_kind, paired_at, last_seen_at
		FROM pairings WHERE host_id = $1`, store.hostID)
	var row Pairing
	var sealedSecret []byte
	columns := []any{&row.Key.ID, &sealedSecret, &row.Player.ID, &row.Player.Name, &row.Player.Kind, &row.PairedAt, &row.LastSeenAt}
	_, err = pgx.ForEachRow(rows, columns, func() error {
		row.Key.Secret = sealer.UnsealSecret(sealedSecret, getRowLabel(row))
		store.pairingsByKeyID[row.Key.ID] = row
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("load the paired devices: %w", err)
	}
	return store, nil
}

// AddPairing stores key. It never replaces an earlier key of player.
func (s *Store) AddPairing(ctx context.Context, player api.DeviceIdentity, key pairing.Key) error {
	now := time.Now()
	added := Pairing{Key: key, Player: player, PairedAt: now, LastSeenAt: now}
	err := database.ExecuteStatement(ctx, s.pool, `
		INSERT INTO pairings (key_id, host_id, player_id, player_name, player_kind, sealed_secret, paired_at, last_seen_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $7)`,
		key.ID, s.hostID, player.ID, player.Name, player.Kind, s.sealer.SealSecret(key.Secret, getRowLabel(added)), now)
	if err != nil {
		return err
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.pairingsByKeyID[key.ID] = added
	return nil
}

// GetOwnKey returns the key with which this server connects to its own endpoint, until it exits.
func (s *Store) GetOwnKey() pairing.Key {
	return s.ownPairing.Key
}

// FindPairing fails with not_paired unless keyID has a usable secret.
func (s *Store) FindPairing(keyID string) (Pairing, error) {
	if keyID == s.ownPairing.Key.ID {
		return s.ownPairing, nil
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	found := s.pairingsByKeyID[keyID]
	if found.Key.Secret == nil {
		return Pairing{}, api.Errorf(api.ErrorCodeNotPaired, "key %s is not paired with this host", keyID)
	}
	return found, nil
}

// ListPairings returns every pairing, the most recently used first.
func (s *Store) ListPairings() []Pairing {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.SortedFunc(maps.Values(s.pairingsByKeyID), func(a, b Pairing) int {
		return b.LastSeenAt.Compare(a.LastSeenAt)
	})
}

// RecordConnection stores the time at which keyID connected, and the player's current name.
func (s *Store) RecordConnection(ctx context.Context, keyID, playerName string) error {
	now := time.Now()
	s.mutex.Lock()
	if updated, exists := s.pairingsByKeyID[keyID]; exists {
		updated.Player.Name, updated.LastSeenAt = playerName, now
		s.pairingsByKeyID[keyID] = updated
	}
	s.mutex.Unlock()
	return database.ExecuteStatement(ctx, s.pool, `UPDATE pairings SET player_name = $2, last_seen_at = $3 WHERE key_id = $1`, keyID, playerName, now)
}

// DeleteDevice deletes every key of deviceID and returns their ids.
func (s *Store) DeleteDevice(ctx context.Context, deviceID string) ([]string, error) {
	var keyIDs []string
	for _, candidate := range s.ListPairings() {
		if candidate.Player.ID == deviceID {
			keyIDs = append(keyIDs, candidate.Key.ID)
		}
	}
	if len(keyIDs) == 0 {
		return nil, api.Errorf(api.ErrorCodeNotFound, "device %s is not paired", deviceID)
	}
	if err := database.ExecuteStatement(ctx, s.pool, `DELETE FROM pairings WHERE key_id = ANY($1)`, keyIDs); err != nil {
		return nil, err
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, keyID := range keyIDs {
		delete(s.pairingsByKeyID, keyID)
	}
	return keyIDs, nil
}

func getRowLabel(row Pairing) string {
	return row.Key.ID + "/" + row.Player.ID
}
