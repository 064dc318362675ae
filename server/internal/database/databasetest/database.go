// Package databasetest gives tests scratch databases on the PostgreSQL server that DATABASE_URL names.
package databasetest

import (
	"context"
	"crypto/rand"
	"log"
	"net/url"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"plughop/server/internal/database"
)

// sharedName is the database of all tests in this process. Each test has its own host id, which
// scopes every table.
var sharedName = generateName()

// RunTests is the TestMain of a package that uses GetSharedURL. It drops that database afterwards.
func RunTests(m *testing.M) {
	m.Run()
	if err := dropDatabase(sharedName); err != nil {
		log.Printf("cannot drop the database %s: %v", sharedName, err)
	}
}

// GetSharedURL returns the address of this process's database. database.Open creates it.
func GetSharedURL() string {
	return getURL(sharedName)
}

// ReserveURL returns the address of a database that does not exist yet, and drops it after the test.
func ReserveURL(t *testing.T) string {
	name := generateName()
	t.Cleanup(func() { require.NoError(t, dropDatabase(name)) })
	return getURL(name)
}

// OpenPool returns a pool for the migrated database at databaseURL.
func OpenPool(t testing.TB, databaseURL string) *pgxpool.Pool {
	t.Helper()
	pool, err := database.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

func generateName() string {
	return "plughop_test_" + strings.ToLower(rand.Text())
}

func getURL(databaseName string) string {
	address, err := url.Parse(database.GetURL())
	if err != nil || address.Scheme == "" {
		log.Fatal("tests need DATABASE_URL in the form postgres://...")
	}
	address.Path = "/" + databaseName
	return address.String()
}

func dropDatabase(name string) error {
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, getURL("postgres"))
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, "DROP DATABASE IF EXISTS "+name+" WITH (FORCE)")
	return err
}
