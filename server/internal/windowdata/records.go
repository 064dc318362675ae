// Package windowdata keeps the desktop window's records and recordings, so that the browser holds none.
package windowdata

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"plughop/server/internal/database"
)

// listTimeout turns a database that does not answer into an error that the window can show.
const listTimeout = 10 * time.Second

// Records stores text by key. It is safe for concurrent use.
type Records struct {
	Pool   *pgxpool.Pool
	HostID string
}

// ListRecords returns every value by its key.
func (r Records) ListRecords(ctx context.Context) (map[string]string, error) {
	ctx, cancel := context.WithTimeout(ctx, listTimeout)
	defer cancel()
	valuesByKey := map[string]string{}
	rows, _ := r.Pool.Query(ctx, `SELECT key, value FROM window_records WHERE host_id = $1`, r.HostID)
	var key, value []byte
	_, err := pgx.ForEachRow(rows, []any{&key, &value}, func() error {
		valuesByKey[string(key)] = string(value)
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("%w (%w)", database.ErrUnavailable, err)
	}
	return valuesByKey, nil
}

// WriteRecord creates or replaces the record of key.
func (r Records) WriteRecord(ctx context.Context, key, value string) error {
	return database.ExecuteStatement(ctx, r.Pool, `
		INSERT INTO window_records (host_id, key, value) VALUES ($1, $2, $3)
		ON CONFLICT (host_id, key) DO UPDATE SET value = $3`, r.HostID, []byte(key), []byte(value))
}

// DeleteRecord does nothing if key has no record.
func (r Records) DeleteRecord(ctx context.Context, key string) error {
	return database.ExecuteStatement(ctx, r.Pool, `DELETE FROM window_records WHERE host_id = $1 AND key = $2`, r.HostID, []byte(key))
}
