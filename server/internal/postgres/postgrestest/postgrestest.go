// Package postgrestest creates temporary databases on the PostgreSQL server at DATABASE_URL.
package postgrestest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/postgres"
	"mimosa/server/internal/tcptest"
)

const defaultServerURL = "postgres://localhost:5432/postgres"

// NewDatabaseURL returns the address of a new, migrated database that is dropped after the test.
func NewDatabaseURL(tb testing.TB) string {
	tb.Helper()
	databaseURL := NewEmptyDatabaseURL(tb)
	expect.NoError(tb, postgres.Migrate(tb.Context(), databaseURL))
	return databaseURL
}

// NewEmptyDatabaseURL is NewDatabaseURL without the migrations.
func NewEmptyDatabaseURL(tb testing.TB) string {
	tb.Helper()
	name := "mimosa_test_" + strings.ToLower(rand.Text())
	Exec(tb, getServerURL(), "CREATE DATABASE "+name)
	tb.Cleanup(func() { Exec(tb, getServerURL(), "DROP DATABASE "+name+" WITH (FORCE)") })
	address := parseURL(tb, getServerURL())
	address.Path = "/" + name
	return address.String()
}

// NewStore opens the database of NewDatabaseURL.
func NewStore(tb testing.TB) *postgres.Store {
	tb.Helper()
	return OpenStore(tb, NewDatabaseURL(tb))
}

// OpenStore returns a Store that is closed after the test.
func OpenStore(tb testing.TB, databaseURL string) *postgres.Store {
	tb.Helper()
	store, err := postgres.Open(context.Background(), databaseURL)
	expect.NoError(tb, err)
	tb.Cleanup(store.Close)
	return store
}

// BeginOutage terminates a temporary database's connections and refuses new ones, as PostgreSQL
// does while it shuts down, until endOutage is called.
func BeginOutage(tb testing.TB, databaseURL string) (endOutage func()) {
	tb.Helper()
	name := strings.TrimPrefix(parseURL(tb, databaseURL).Path, "/")
	Exec(tb, getServerURL(), "ALTER DATABASE "+name+" ALLOW_CONNECTIONS false")
	Exec(tb, getServerURL(), "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1", name)
	return func() { Exec(tb, getServerURL(), "ALTER DATABASE "+name+" ALLOW_CONNECTIONS true") }
}

// NewProxy returns a proxy in front of a database, and the database's address through that proxy.
func NewProxy(tb testing.TB, databaseURL string) (proxy *tcptest.Proxy, proxiedURL string) {
	tb.Helper()
	config, err := pgconn.ParseConfig(databaseURL)
	expect.NoError(tb, err)
	targetNetwork, targetAddress := pgconn.NetworkAddress(config.Host, config.Port)
	proxy = tcptest.NewProxy(tb, targetNetwork, targetAddress)
	address := parseURL(tb, databaseURL)
	query := address.Query()
	query.Del("host")
	query.Del("port")
	address.Host, address.RawQuery = proxy.Address, query.Encode()
	return proxy, address.String()
}

// Exec runs one statement on a connection of its own.
func Exec(tb testing.TB, databaseURL, statement string, arguments ...any) {
	tb.Helper()
	connection := connect(tb, databaseURL)
	defer connection.Close(context.Background())
	if _, err := connection.Exec(context.Background(), statement, arguments...); err != nil {
		tb.Fatalf("%s: %v", statement, err)
	}
}

// QueryValue returns the single value that a query selects.
func QueryValue[Value any](tb testing.TB, databaseURL, query string, arguments ...any) Value {
	tb.Helper()
	connection := connect(tb, databaseURL)
	defer connection.Close(context.Background())
	var value Value
	if err := connection.QueryRow(context.Background(), query, arguments...).Scan(&value); err != nil {
		tb.Fatalf("%s: %v", query, err)
	}
	return value
}

func getServerURL() string { return cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL) }

func parseURL(tb testing.TB, databaseURL string) *url.URL {
	tb.Helper()
	address, err := url.Parse(databaseURL)
	if err != nil || address.Scheme == "" {
		tb.Fatal("DATABASE_URL is not a postgres:// address")
	}
	return address
}

// connect does not use the test's context, which is cancelled before cleanup functions run.
func connect(tb testing.TB, databaseURL string) *pgx.Conn {
	tb.Helper()
	connection, err := pgx.Connect(context.Background(), databaseURL)
	if err != nil {
		tb.Fatalf("the tests need PostgreSQL at DATABASE_URL (default %s): %v", defaultServerURL, err)
	}
	return connection
}
