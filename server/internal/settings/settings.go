// Package settings stores the choices of a desktop's owner that the server itself applies.
package settings

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"os"
	"strings"
	"sync"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"plughop/server/api"
	"plughop/server/internal/database"
	"plughop/server/internal/observable"
)

// Values are the settings at one moment. The zero value of each field selects its default.
type Values struct {
	Name string
	// PrefersWifi makes this computer play through Wi-Fi although there is a cable.
	PrefersWifi bool
	// SoundOutputName is the output of the route `there`.
	SoundOutputName string
}

// Store is safe for concurrent use.
type Store struct {
	pool        *pgxpool.Pool
	hostID      api.UUID
	defaultName string
	values      observable.Value[Values]
	// writeMutex is held during each update.
	writeMutex sync.Mutex
}

// LoadStore reads the settings of hostID.
func LoadStore(ctx context.Context, pool *pgxpool.Pool, hostID api.UUID) (*Store, error) {
	var values Values
	err := pool.QueryRow(ctx, `SELECT name, prefers_wifi, sound_output_name FROM host_settings WHERE host_id = $1`, hostID).
		Scan(&values.Name, &values.PrefersWifi, &values.SoundOutputName)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return nil, fmt.Errorf("load the settings: %w", err)
	}
	store := &Store{pool: pool, hostID: hostID, defaultName: getDefaultName()}
	store.values.Set(values)
	return store, nil
}

func getDefaultName() string {
	hostName, _ := os.Hostname()
	firstLabel, _, _ := strings.Cut(hostName, ".")
	return cmp.Or(firstLabel, "Computer")
}

// GetValues returns the current settings.
func (s *Store) GetValues() Values {
	return s.values.Get()
}

// WatchIdentity returns what other devices show for this computer, and a channel that closes when it
// may have changed.
func (s *Store) WatchIdentity() (api.DeviceIdentity, <-chan struct{}) {
	values, changed := s.values.Watch()
	return api.DeviceIdentity{ID: s.hostID, Name: cmp.Or(values.Name, s.defaultName), Kind: api.DeviceKindDesktop}, changed
}

// UpdateValues stores what update changes. On failure the settings stay as they were.
func (s *Store) UpdateValues(ctx context.Context, update func(*Values)) error {
	s.writeMutex.Lock()
	defer s.writeMutex.Unlock()
	values := s.GetValues()
	if update(&values); values == s.GetValues() {
		return nil
	}
	err := database.ExecuteStatement(ctx, s.pool, `
		INSERT INTO host_settings (host_id, name, prefers_wifi, sound_output_name) VALUES ($1, $2, $3, $4)
		ON CONFLICT (host_id) DO UPDATE SET name = $2, prefers_wifi = $3, sound_output_name = $4`,
		s.hostID, values.Name, values.PrefersWifi, values.SoundOutputName)
	if err == nil {
		s.values.Set(values)
	}
	return err
}
