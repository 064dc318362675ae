package database

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
)

// statementTimeout turns a database that does not answer into an error before a peer's request times out.
const statementTimeout = 3 * time.Second

// ExecuteStatement runs a short statement that returns no rows. Its error wraps ErrUnavailable.
func ExecuteStatement(ctx context.Context, pool *pgxpool.Pool, statement string, arguments ...any) error {
	ctx, cancel := context.WithTimeout(ctx, statementTimeout)
	defer cancel()
	if _, err := pool.Exec(ctx, statement, arguments...); err != nil {
		// Only the first error reaches a peer. The second names the database's address and role.
		return fmt.Errorf("%w (%w)", ErrUnavailable, err)
	}
	return nil
}
