package states

import (
	"context"
	"errors"
	"maps"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"plughop/server/api"
	"plughop/server/internal/session"
)

// slotCondition takes the four arguments of slotTransaction.slot.
const slotCondition = `(host_id, device_id, plugin_id, slot) = ($1, $2, $3, $4)`

// tables holds the queries on plugin_states and state_references.
type tables struct {
	pool   *pgxpool.Pool
	hostID string
}

func (t tables) hasReference(ctx context.Context, deviceID string, hash api.Hex32) (exists bool, err error) {
	err = t.pool.QueryRow(ctx, `SELECT EXISTS (SELECT FROM state_references WHERE (host_id, device_id, hash) = ($1, $2, $3))`,
		t.hostID, deviceID, hash).Scan(&exists)
	return exists, err
}

func (t tables) readState(ctx context.Context, deviceID string, hash api.Hex32) (content []byte, err error) {
	err = t.pool.QueryRow(ctx, `
		SELECT content FROM plugin_states JOIN state_references USING (host_id, hash)
		WHERE (host_id, device_id, hash) = ($1, $2, $3) LIMIT 1`, t.hostID, deviceID, hash).Scan(&content)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, session.ErrStateNotFound
	}
	return content, err
}

func (t tables) writeUpdate(ctx context.Context, key slotKey, update *slotUpdate) error {
	return pgx.BeginFunc(ctx, t.pool, func(tx pgx.Tx) error {
		transaction := slotTransaction{Tx: tx, hostID: t.hostID, deviceID: key.deviceID, slot: []any{t.hostID, key.deviceID, key.pluginID, key.name}}
		return transaction.applyUpdate(ctx, update)
	})
}

// slotTransaction changes the references of one slot.
type slotTransaction struct {
	pgx.Tx
	hostID   string
	deviceID string
	slot     []any
}

func (t slotTransaction) applyUpdate(ctx context.Context, update *slotUpdate) error {
	formerHashes, err := t.queryHashes(ctx, `SELECT hash FROM state_references WHERE `+slotCondition, t.slot...)
	if err != nil {
		return err
	}
	if update.shouldClear {
		if _, err := t.Exec(ctx, `DELETE FROM state_references WHERE `+slotCondition, t.slot...); err != nil {
			return err
		}
	}
	for _, added := range update.generations {
		if err := t.addGeneration(ctx, added); err != nil {
			return err
		}
	}
	_, err = t.Exec(ctx, `
		DELETE FROM plugin_states AS state WHERE host_id = $1 AND hash = ANY($2)
		AND NOT EXISTS (SELECT FROM state_references WHERE (host_id, hash) = (state.host_id, state.hash))`,
		t.hostID, formerHashes)
	return err
}

func (t slotTransaction) addGeneration(ctx context.Context, added generation) error {
	added, err := t.removeForeignStates(ctx, added)
	if err != nil {
		return err
	}
	addedHashes := added.listHashes()
	currentHashes, err := t.queryHashes(ctx, `SELECT hash FROM state_references WHERE is_current AND `+slotCondition, t.slot...)
	if err != nil || slices.Equal(currentHashes, addedHashes) {
		return err
	}
	storedHashes, err := t.queryHashes(ctx, `SELECT hash FROM plugin_states WHERE host_id = $1 AND hash = ANY($2)`, t.hostID, addedHashes)
	if err != nil {
		return err
	}

	var batch pgx.Batch
	for hash, content := range added {
		if !slices.Contains(storedHashes, hash) {
			batch.Queue(`INSERT INTO plugin_states (host_id, hash, content) VALUES ($1, $2, $3)`, t.hostID, hash, content)
		}
	}
	batch.Queue(`DELETE FROM state_references WHERE NOT is_current AND `+slotCondition, t.slot...)
	batch.Queue(`UPDATE state_references SET is_current = false WHERE `+slotCondition, t.slot...)
	batch.Queue(`
		INSERT INTO state_references (host_id, device_id, plugin_id, slot, is_current, hash)
		VALUES ($1, $2, $3, $4, true, unnest($5::text[]))`, slices.Concat(t.slot, []any{addedHashes})...)
	return t.SendBatch(ctx, &batch).Close()
}

// removeForeignStates drops the retained states that the device does not refer to, so that knowing a hash
// gives no access to a state.
func (t slotTransaction) removeForeignStates(ctx context.Context, added generation) (generation, error) {
	ownHashes, err := t.queryHashes(ctx, `SELECT hash FROM state_references WHERE (host_id, device_id) = ($1, $2) AND hash = ANY($3)`,
		t.hostID, t.deviceID, added.listHashes())
	added = maps.Clone(added)
	maps.DeleteFunc(added, func(hash api.Hex32, state []byte) bool { return state == nil && !slices.Contains(ownHashes, hash) })
	return added, err
}

// queryHashes returns the query's one column, sorted.
func (t slotTransaction) queryHashes(ctx context.Context, query string, arguments ...any) ([]api.Hex32, error) {
	rows, _ := t.Query(ctx, query, arguments...)
	hashes, err := pgx.CollectRows(rows, pgx.RowTo[api.Hex32])
	slices.Sort(hashes)
	return hashes, err
}
