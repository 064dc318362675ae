package database

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"plughop/server/api"
)

// ErrUnavailable is what a player is told about a request that an outage made fail.
var ErrUnavailable = api.Errorf(api.ErrorCodeStorageUnavailable, "The computer's database does not answer. Start PostgreSQL and try again.")

// Refusal explains to the user why the database cannot be opened.
type Refusal struct {
	Cause string
	Fix   string
	Err   error
}

func (r *Refusal) Error() string {
	return fmt.Sprintf("%s\n%s\nDetails: %v", r.Cause, r.Fix, r.Err)
}

func (r *Refusal) Unwrap() error {
	return r.Err
}

func explainConnectionError(config *pgx.ConnConfig, err error) error {
	if errors.Is(err, context.Canceled) {
		return err
	}
	_, address := pgconn.NetworkAddress(config.Host, config.Port)
	refusal := &Refusal{Err: err}
	switch state := getSQLState(err); {
	case state == "":
		refusal.Cause = fmt.Sprintf("PostgreSQL does not answer at %s.", address)
		refusal.Fix = "Start it (on Debian: sudo systemctl start postgresql), or set DATABASE_URL to a server that is running."
	case state == pgerrcode.InvalidPassword:
		refusal.Cause = fmt.Sprintf("PostgreSQL rejected the password of the role %q.", config.User)
		if config.Password == "" {
			refusal.Cause = fmt.Sprintf("PostgreSQL at %s needs a password for the role %q.", address, config.User)
		}
		refusal.Fix = "Set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE, or unset it to use the local socket."
	// The message may be translated, but the file name is not.
	case state == pgerrcode.InvalidAuthorizationSpecification && strings.Contains(err.Error(), "pg_hba.conf"):
		refusal.Cause = fmt.Sprintf("PostgreSQL does not allow the role %q to connect at %s.", config.User, address)
		refusal.Fix = "Allow it in pg_hba.conf, or unset DATABASE_URL to use the local socket."
	case state == pgerrcode.InvalidAuthorizationSpecification:
		refusal.Cause = fmt.Sprintf("PostgreSQL has no role %q that this user may log in as.", config.User)
		refusal.Fix = fmt.Sprintf("On the local socket the role must have your user name. To create it: sudo -u postgres createuser --createdb %s", config.User)
	case state == pgerrcode.InsufficientPrivilege && isConnectError(err):
		refusal.Cause = fmt.Sprintf("The role %q may not connect to the database %q.", config.User, config.Database)
		refusal.Fix = describeOwnershipFix(config)
	case state == pgerrcode.InsufficientPrivilege:
		refusal.Cause = fmt.Sprintf("The database %q does not exist, and the role %q may not create it.", config.Database, config.User)
		refusal.Fix = fmt.Sprintf("To create it: sudo -u postgres createdb --owner %s %s", config.User, config.Database)
	default:
		refusal.Cause = fmt.Sprintf("PostgreSQL at %s refused the connection.", address)
		refusal.Fix = "If it is starting up or busy, try again in a moment. Otherwise see its log."
	}
	return refusal
}

func explainMigrationError(config *pgx.ConnConfig, err error) error {
	switch {
	// migrate's error type does not unwrap to the driver's error.
	case strings.Contains(err.Error(), "SQLSTATE "+pgerrcode.InsufficientPrivilege):
		return &Refusal{
			Cause: fmt.Sprintf("The role %q may not create or use tables in the database %q.", config.User, config.Database),
			Fix:   describeOwnershipFix(config),
			Err:   err,
		}
	case errors.Is(err, fs.ErrNotExist):
		return &Refusal{
			Cause: fmt.Sprintf("The database %q was set up by a newer version of Plughop.", config.Database),
			Fix:   "Update Plughop, or set DATABASE_URL to another database.",
			Err:   err,
		}
	default:
		return fmt.Errorf("migrate the database %q: %w", config.Database, err)
	}
}

func describeOwnershipFix(config *pgx.ConnConfig) string {
	return fmt.Sprintf("Use a database that the role owns or may create, for example DATABASE_URL=postgres:///plughop_%s", config.User)
}

// getSQLState returns the empty string unless PostgreSQL itself reported err.
func getSQLState(err error) string {
	if postgresError, found := errors.AsType[*pgconn.PgError](err); found {
		return postgresError.Code
	}
	return ""
}

func isConnectError(err error) bool {
	_, found := errors.AsType[*pgconn.ConnectError](err)
	return found
}
