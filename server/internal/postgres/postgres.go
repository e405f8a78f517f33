// Package postgres stores the imported data and the riders' diagnostic reports.
package postgres

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"io/fs"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"

	"mimosa/server/migrations"
)

// Store is a pool of connections to one database. It is safe for concurrent use.
type Store struct {
	pool *pgxpool.Pool
}

// Open returns a Store that connects on first use, and again after PostgreSQL restarts.
func Open(ctx context.Context, databaseURL string) (*Store, error) {
	pool, err := pgxpool.New(ctx, databaseURL)
	if err != nil {
		return nil, fmt.Errorf("open database: %w", err)
	}
	return &Store{pool}, nil
}

// Close closes every connection.
func (s *Store) Close() { s.pool.Close() }

// Migrate applies the migrations that the database lacks. Several processes can call it at once.
// ctx cancels only the connection, since an interrupted migration would need a manual repair.
func Migrate(ctx context.Context, databaseURL string) error {
	// ParseConfig removes the pool_* parameters, which the server would refuse.
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("migrate database: %w", err)
	}
	database := stdlib.OpenDB(*config.ConnConfig)
	defer database.Close()
	if err := database.PingContext(ctx); err != nil {
		return fmt.Errorf("connect to the database: %w", err)
	}
	if err := applyMigrations(database); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("migrate database: %w", err)
	}
	return nil
}

func applyMigrations(database *sql.DB) error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	driver, err := migratepgx.WithInstance(database, &migratepgx.Config{})
	if err != nil {
		return err
	}
	defer driver.Close()
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return err
	}
	return migrator.Up()
}

// checkSchemaVersion fails when the database lacks an embedded migration. It accepts a later schema, since
// the replicas of one release keep running after the next release's migration.
func checkSchemaVersion(ctx context.Context, tx pgx.Tx) error {
	names, err := fs.Glob(migrations.Files, "*.up.sql")
	if err != nil {
		return err
	}
	var version int
	// A dirty version is a migration that has not finished.
	if err := tx.QueryRow(ctx, "SELECT CASE WHEN dirty THEN version - 1 ELSE version END FROM schema_migrations").Scan(&version); err != nil {
		return err
	}
	if version < len(names) {
		return fmt.Errorf("the database has schema version %d and this release needs %d, run `mimosa migrate`", version, len(names))
	}
	return nil
}

// wrapError prefixes a non-nil err with the operation, and names the remedy for a missing table or column.
func wrapError(operation string, err error) error {
	if err == nil {
		return nil
	}
	serverError, isServerError := errors.AsType[*pgconn.PgError](err)
	if isServerError && (serverError.Code == pgerrcode.UndefinedTable || serverError.Code == pgerrcode.UndefinedColumn) {
		return fmt.Errorf("%s: the database is not migrated, run `mimosa migrate`: %w", operation, err)
	}
	return fmt.Errorf("%s: %w", operation, err)
}
