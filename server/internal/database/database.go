// Package database connects to PostgreSQL and keeps its schema current.
package database

import (
	"cmp"
	"context"
	"errors"
	"os"
	"time"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"

	"plughop/server/migrations"
)

const (
	// defaultURL uses the local Unix socket, where Debian's PostgreSQL needs no password.
	defaultURL = "postgres:///plughop"
	// maintenanceDatabase exists in every cluster. CREATE DATABASE needs a connection to one.
	maintenanceDatabase   = "postgres"
	defaultConnectTimeout = 5 * time.Second
)

// GetURL returns DATABASE_URL or its default.
func GetURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

// Open connects to url, creates the database if it is absent and applies the migrations. An error
// names the cause and the fix. The pool reconnects by itself after an outage.
func Open(ctx context.Context, url string) (*pgxpool.Pool, error) {
	config, err := pgxpool.ParseConfig(url)
	if err != nil {
		return nil, &Refusal{
			Cause: "DATABASE_URL is not a PostgreSQL address.",
			Fix:   "Use the form postgres://USER:PASSWORD@HOST:PORT/DATABASE, or unset it to use the local socket.",
			Err:   err,
		}
	}
	config.ConnConfig.ConnectTimeout = cmp.Or(config.ConnConfig.ConnectTimeout, defaultConnectTimeout)
	config.ConnConfig.Database = cmp.Or(config.ConnConfig.Database, config.ConnConfig.User)

	if err := ensureDatabase(ctx, config.ConnConfig); err != nil {
		return nil, explainConnectionError(config.ConnConfig, err)
	}
	if err := applyMigrations(config.ConnConfig); err != nil {
		return nil, explainMigrationError(config.ConnConfig, err)
	}
	return pgxpool.NewWithConfig(ctx, config)
}

func ensureDatabase(ctx context.Context, config *pgx.ConnConfig) error {
	connection, err := pgx.ConnectConfig(ctx, config)
	if getSQLState(err) == pgerrcode.InvalidCatalogName {
		return createDatabase(ctx, config)
	}
	if err != nil {
		return err
	}
	return connection.Close(ctx)
}

func createDatabase(ctx context.Context, config *pgx.ConnConfig) error {
	maintenanceConfig := config.Copy()
	maintenanceConfig.Database = maintenanceDatabase
	connection, err := pgx.ConnectConfig(ctx, maintenanceConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{config.Database}.Sanitize())
	// Another server that starts at the same time may have created it first.
	if state := getSQLState(err); state == pgerrcode.DuplicateDatabase || state == pgerrcode.UniqueViolation {
		return nil
	}
	return err
}

// applyMigrations uses its own connection, because migrate holds one until it is closed.
func applyMigrations(config *pgx.ConnConfig) error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	connections := stdlib.OpenDB(*config)
	defer connections.Close()
	driver, err := migratepgx.WithInstance(connections, &migratepgx.Config{})
	if err != nil {
		return err
	}
	defer driver.Close()
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return err
	}
	if err := migrator.Up(); !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}
