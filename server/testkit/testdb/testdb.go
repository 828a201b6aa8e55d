// Package testdb gives each test its own migrated PostgreSQL database.
package testdb

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"lontar/server/internal/database"
	"lontar/server/migrations"
)

const (
	defaultDatabaseURL = "postgres:///postgres"
	// Parallel tests must together stay below PostgreSQL's default limit of 100 connections.
	poolSizeParameter = "&pool_max_conns=4"
)

// Open returns a pool on a new database that is dropped when the test passes.
func Open(t testing.TB) *database.DB {
	t.Helper()
	db, err := database.Open(t.Context(), CreateDatabase(t))
	require.NoError(t, err)
	t.Cleanup(db.Pool.Close)
	return db
}

// CreateDatabase clones the migrated template database and returns the clone's URL.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	return pgtestdb.Custom(t, loadConfig(t), migrator{}).URL() + poolSizeParameter
}

// CreateEmptyDatabase returns the URL of a new database without any migration.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	return pgtestdb.Custom(t, loadConfig(t), pgtestdb.NoopMigrator{}).URL()
}

func loadConfig(t testing.TB) pgtestdb.Config {
	t.Helper()
	config, err := pgconn.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	require.NoError(t, err, "parse DATABASE_URL")
	conn, err := pgconn.ConnectConfig(t.Context(), config)
	require.NoError(t, err, "PostgreSQL is unreachable; start it or set DATABASE_URL")
	require.NoError(t, conn.Close(t.Context()))

	// pgtestdb does not escape URL parts, so a socket path and the password go in the query string.
	options := url.Values{"host": {config.Host}, "password": {config.Password}}
	return pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      "localhost",
		Port:                      strconv.Itoa(int(config.Port)),
		User:                      config.User,
		Database:                  config.Database,
		Options:                   options.Encode(),
		TestRole:                  &pgtestdb.Role{Username: config.User},
		ForceTerminateConnections: true,
	}
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, config pgtestdb.Config) error {
	db, err := database.Open(ctx, config.URL())
	if err != nil {
		return err
	}
	defer db.Pool.Close()
	return db.Migrate(ctx)
}
