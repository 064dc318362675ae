package catalog

import (
	"context"
	"fmt"
	"reflect"
	"strings"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"plughop/server/internal/scan"
)

const (
	sourceServer = "server"
	sourceHelper = "helper"
	// saveTimeout ends a write on a connection that died silently.
	saveTimeout = 30 * time.Second
)

type rowKey struct {
	source string
	path   string
}

// cache mirrors the scan results in the plugin_bundles table.
type cache struct {
	pool   *pgxpool.Pool
	hostID string

	// mutex guards savedRows, the table's content.
	mutex     sync.Mutex
	savedRows map[rowKey]scan.Bundle
}

func (c *cache) loadSources(ctx context.Context) (sources, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	rows, _ := c.pool.Query(ctx, `
		SELECT source, path, format, fingerprint, is_denied, plugins, failure
		FROM plugin_bundles WHERE host_id = $1 ORDER BY path`, c.hostID)
	var loaded sources
	var source string
	var path []byte
	var bundle scan.Bundle
	columns := []any{&source, &path, &bundle.Format, &bundle.Fingerprint, &bundle.IsDenied, &bundle.Plugins, &bundle.Failure}
	_, err := pgx.ForEachRow(rows, columns, func() error {
		bundle.Path = string(path)
		// JSON replaces the bytes of a path that are not UTF-8.
		for index := range bundle.Plugins {
			bundle.Plugins[index].BundlePath = bundle.Path
		}
		if source == sourceHelper {
			loaded.helperBundles = append(loaded.helperBundles, bundle)
		} else {
			loaded.server.Bundles = append(loaded.server.Bundles, bundle)
		}
		bundle = scan.Bundle{}
		return nil
	})
	if err != nil {
		return sources{}, fmt.Errorf("load the plugin catalog: %w", err)
	}
	c.savedRows = convertToRows(loaded)
	return loaded, nil
}

// saveSources writes only the rows that differ, in one transaction.
func (c *cache) saveSources(ctx context.Context, current sources) error {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	rows := convertToRows(current)
	var batch pgx.Batch
	for key := range c.savedRows {
		if _, exists := rows[key]; !exists {
			batch.Queue(`DELETE FROM plugin_bundles WHERE (host_id, source, path) = ($1, $2, $3)`, c.hostID, key.source, []byte(key.path))
		}
	}
	for key, bundle := range rows {
		if reflect.DeepEqual(bundle, c.savedRows[key]) {
			continue
		}
		batch.Queue(`
			INSERT INTO plugin_bundles (host_id, source, path, format, fingerprint, is_denied, plugins, failure)
			VALUES ($1, $2, $3, $4, $5, $6, coalesce($7::json, 'null'), $8)
			ON CONFLICT (host_id, source, path) DO UPDATE
			SET (format, fingerprint, is_denied, plugins, failure) = ($4, $5, $6, excluded.plugins, $8)`,
			c.hostID, key.source, []byte(key.path), bundle.Format, bundle.Fingerprint, bundle.IsDenied, bundle.Plugins,
			convertToSQLText(bundle.Failure))
	}
	if batch.Len() == 0 {
		return nil
	}

	ctx, cancel := context.WithTimeout(ctx, saveTimeout)
	defer cancel()
	if err := c.pool.SendBatch(ctx, &batch).Close(); err != nil {
		return fmt.Errorf("save the plugin catalog: %w", err)
	}
	c.savedRows = rows
	return nil
}

func convertToRows(current sources) map[rowKey]scan.Bundle {
	rows := map[rowKey]scan.Bundle{}
	for source, bundles := range map[string][]scan.Bundle{sourceServer: current.server.Bundles, sourceHelper: current.helperBundles} {
		for _, bundle := range bundles {
			rows[rowKey{source: source, path: bundle.Path}] = bundle
		}
	}
	return rows
}

// convertToSQLText drops the bytes that PostgreSQL rejects. A failure may quote a plugin's output.
func convertToSQLText(text string) string {
	return strings.ToValidUTF8(strings.ReplaceAll(text, "\x00", ""), "")
}
