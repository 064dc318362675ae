package remote

import (
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"net/netip"
	"slices"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"plughop/server/api"
	"plughop/server/internal/database"
	"plughop/server/internal/datadirectory"
	"plughop/server/internal/pairing"
	"plughop/server/internal/sealing"
)

type knownAddress struct {
	Address netip.AddrPort `json:"address"`
	// InterfaceKind is how the other device classifies its end.
	InterfaceKind api.InterfaceKind `json:"interfaceKind"`
	IsTyped       bool              `json:"isTyped"`
}

// deviceRecord is a device that was paired or added by address.
type deviceRecord struct {
	identity  api.DeviceIdentity
	addresses []knownAddress
	// keys has the newest first. pairedAt is that key's time.
	keys     []pairing.Key
	pairedAt time.Time
}

// Store holds the devices that this server plays, with their keys. It keeps them in memory as well, so
// that the server can connect during a database outage. It is safe for concurrent use.
type Store struct {
	pool   *pgxpool.Pool
	hostID api.UUID
	sealer sealing.Sealer

	// writeMutex is held during each change, so that memory and database see changes in the same order.
	writeMutex sync.Mutex
	// mutex guards recordsByID. It is never held during a query.
	mutex       sync.Mutex
	recordsByID map[api.UUID]deviceRecord
}

// LoadStore reads the devices of identity. It skips a key that was sealed with another key file.
func LoadStore(ctx context.Context, pool *pgxpool.Pool, identity datadirectory.Identity) (*Store, error) {
	sealer, err := sealing.NewSealer(identity.SealingKey)
	if err != nil {
		return nil, err
	}
	store := &Store{pool: pool, hostID: identity.DeviceID, sealer: sealer, recordsByID: map[api.UUID]deviceRecord{}}

	rows, _ := pool.Query(ctx, `
		SELECT device_id, name, kind, addresses::text, coalesce(key_id::text, ''), sealed_secret, paired_at
		FROM remote_devices LEFT JOIN remote_keys USING (host_id, device_id)
		WHERE host_id = $1 ORDER BY paired_at`, store.hostID)
	var device api.DeviceIdentity
	var addressesText, keyID string
	var sealedSecret []byte
	var pairedAt *time.Time
	columns := []any{&device.ID, &device.Name, &device.Kind, &addressesText, &keyID, &sealedSecret, &pairedAt}
	_, err = pgx.ForEachRow(rows, columns, func() error {
		record := store.recordsByID[device.ID]
		record.identity = device
		if secret := sealer.UnsealSecret(sealedSecret, getRowLabel(device.ID, keyID)); secret != nil {
			record.addKey(pairing.Key{ID: keyID, Secret: secret}, *pairedAt)
		}
		err := json.Unmarshal([]byte(addressesText), &record.addresses)
		store.recordsByID[device.ID] = record
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("load the devices that this computer plays: %w", err)
	}
	return store, nil
}

func (r *deviceRecord) addKey(key pairing.Key, pairedAt time.Time) {
	r.keys, r.pairedAt = append([]pairing.Key{key}, r.keys...), pairedAt
}

func getRowLabel(deviceID, keyID api.UUID) string {
	return "remote/" + keyID + "/" + deviceID
}

func (s *Store) listRecords() []deviceRecord {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Collect(maps.Values(s.recordsByID))
}

func (s *Store) findRecord(deviceID api.UUID) (deviceRecord, bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	record, exists := s.recordsByID[deviceID]
	return record, exists
}

func (s *Store) setRecord(record deviceRecord) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.recordsByID[record.identity.ID] = record
}

// saveDevice creates or updates a record, and leaves its keys unchanged.
func (s *Store) saveDevice(ctx context.Context, identity api.DeviceIdentity, addresses []knownAddress) error {
	s.writeMutex.Lock()
	defer s.writeMutex.Unlock()
	record, _ := s.findRecord(identity.ID)
	if record.identity == identity && slices.Equal(record.addresses, addresses) {
		return nil
	}
	err := database.ExecuteStatement(ctx, s.pool, `
		INSERT INTO remote_devices (host_id, device_id, name, kind, addresses) VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (host_id, device_id) DO UPDATE SET name = $3, kind = $4, addresses = $5`,
		s.hostID, identity.ID, identity.Name, identity.Kind, addresses)
	if err == nil {
		record.identity, record.addresses = identity, addresses
		s.setRecord(record)
	}
	return err
}

// addKey must follow saveDevice. It never replaces an earlier key.
func (s *Store) addKey(ctx context.Context, deviceID api.UUID, key pairing.Key) error {
	s.writeMutex.Lock()
	defer s.writeMutex.Unlock()
	now := time.Now()
	err := database.ExecuteStatement(ctx, s.pool, `
		INSERT INTO remote_keys (host_id, key_id, device_id, sealed_secret, paired_at) VALUES ($1, $2, $3, $4, $5)`,
		s.hostID, key.ID, deviceID, s.sealer.SealSecret(key.Secret, getRowLabel(deviceID, key.ID)), now)
	if err == nil {
		record, _ := s.findRecord(deviceID)
		record.addKey(key, now)
		s.setRecord(record)
	}
	return err
}

// deleteDevice deletes the device's keys and addresses, if it has any.
func (s *Store) deleteDevice(ctx context.Context, deviceID api.UUID) error {
	s.writeMutex.Lock()
	defer s.writeMutex.Unlock()
	err := database.ExecuteStatement(ctx, s.pool, `DELETE FROM remote_devices WHERE host_id = $1 AND device_id = $2`, s.hostID, deviceID)
	if err != nil {
		return err
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	delete(s.recordsByID, deviceID)
	return nil
}
