// Package testdb gives each test exclusive use of a PostgreSQL database. Creating and dropping one
// costs more than a typical test, so the databases, named lontar_test_N, are emptied and reused.
package testdb

import (
	"context"
	"math"
	"net/url"
	"os"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"lontar/server/internal/database"
)

// PoolSizeParameter is a suffix for a database URL. It gives the pool a size that suits parallel tests.
const PoolSizeParameter = "&pool_max_conns=4"

const (
	// maxLeaseCount keeps any number of parallel tests below PostgreSQL's default of 100 connections.
	maxLeaseCount      = 10
	leaseRetryInterval = 500 * time.Millisecond
)

// leaseHolders has each test of this process that acquired a lease.
var leaseHolders sync.Map

// Open returns a pool on the result of AcquireDatabase.
func Open(t testing.TB) *database.DB {
	t.Helper()
	db, err := database.Open(t.Context(), AcquireDatabase(t)+PoolSizeParameter)
	require.NoError(t, err)
	t.Cleanup(db.Pool.Close)
	return db
}

// AcquireDatabase returns the URL of a migrated database that has no rows.
func AcquireDatabase(t testing.TB) string {
	t.Helper()
	lease := acquireLease(t)
	isReset, err := resetDatabase(t.Context(), lease.getURL())
	require.NoError(t, err, "reset database %s", lease.databaseName)
	if !isReset {
		lease.recreateDatabase(t)
		require.NoError(t, migrateDatabase(t.Context(), lease.getURL()))
	}
	return lease.getURL()
}

// CreateEmptyDatabase returns the URL of a database without any migration.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	lease := acquireLease(t)
	lease.recreateDatabase(t)
	return lease.getURL()
}

// lease reserves a database name across processes. Its advisory lock ends with conn, even after a crash.
type lease struct {
	conn         *pgx.Conn
	databaseName string
}

func acquireLease(t testing.TB) lease {
	t.Helper()
	config, err := pgx.ParseConfig(os.Getenv("DATABASE_URL"))
	require.NoError(t, err, "parse DATABASE_URL")
	// An advisory lock belongs to one database, so every process must connect to the same one.
	config.Database = "postgres"

	// A test that holds a lease never waits for another, which could deadlock.
	nameCount := maxLeaseCount
	if _, isHolder := leaseHolders.Load(t); isHolder {
		nameCount = math.MaxInt
	}

	for retryTicks := time.Tick(leaseRetryInterval); ; <-retryTicks {
		conn, err := pgx.ConnectConfig(t.Context(), config)
		require.NoError(t, err, "PostgreSQL is unreachable; start it or set DATABASE_URL")
		if databaseName, isLocked := lockDatabaseName(t, conn, nameCount); isLocked {
			leaseHolders.Store(t, true)
			t.Cleanup(func() { conn.Close(context.Background()) })
			return lease{conn: conn, databaseName: databaseName}
		}
		require.NoError(t, conn.Close(t.Context()))
	}
}

// lockDatabaseName locks the first unused one of nameCount names.
func lockDatabaseName(t testing.TB, conn *pgx.Conn, nameCount int) (databaseName string, isLocked bool) {
	t.Helper()
	for index := range nameCount {
		databaseName = "lontar_test_" + strconv.Itoa(index)
		require.NoError(t, conn.QueryRow(t.Context(), "SELECT pg_try_advisory_lock(hashtext($1))", databaseName).Scan(&isLocked))
		if isLocked {
			return databaseName, true
		}
	}
	return "", false
}

func (l lease) getURL() string {
	config := l.conn.Config()
	parameters := url.Values{
		"host":     {config.Host},
		"port":     {strconv.Itoa(int(config.Port))},
		"user":     {config.User},
		"password": {config.Password},
	}
	return "postgres:///" + l.databaseName + "?" + parameters.Encode()
}

func (l lease) recreateDatabase(t testing.TB) {
	t.Helper()
	_, err := l.conn.Exec(t.Context(), "DROP DATABASE IF EXISTS "+l.databaseName+" WITH (FORCE)")
	require.NoError(t, err)
	_, err = l.conn.Exec(t.Context(), "CREATE DATABASE "+l.databaseName)
	require.NoError(t, err)
	// No test stops PostgreSQL, so no commit needs to wait for the disk.
	_, err = l.conn.Exec(t.Context(), "ALTER DATABASE "+l.databaseName+" SET synchronous_commit = off")
	require.NoError(t, err)
}
