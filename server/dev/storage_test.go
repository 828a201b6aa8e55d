package main

import (
	"context"
	"crypto/rand"
	"errors"
	"io"
	"net/url"
	"os"
	"path/filepath"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"lontar/server/testkit/testdb"
)

// newSettingsWithMissingDatabase drops the database, which the dev server creates, when the test ends.
func newSettingsWithMissingDatabase(t *testing.T) devSettings {
	existingDatabaseURL := testdb.AcquireDatabase(t)
	conn, err := pgx.Connect(t.Context(), existingDatabaseURL)
	require.NoError(t, err)
	databaseName := "lontar_dev_test_" + rand.Text()
	t.Cleanup(func() {
		ctx := context.Background()
		require.NoError(t, errors.Join(dropDatabase(ctx, conn, databaseName), conn.Close(ctx)))
	})
	databaseURL, err := url.Parse(existingDatabaseURL)
	require.NoError(t, err)
	databaseURL.Path = "/" + databaseName
	return devSettings{DatabaseURL: databaseURL.String(), DataDirectory: t.TempDir()}
}

func countStaffAfterRestart(t *testing.T, resetDatabase bool) int {
	settings := newSettingsWithMissingDatabase(t)
	_, err := startDevServer(t, settings).Accounts.CreateAdministrator(t.Context(), "budi@example.com", "Budi Santoso")
	require.NoError(t, err)
	settings.ResetDatabase = resetDatabase
	staff, err := startDevServer(t, settings).Accounts.ListStaff(t.Context())
	require.NoError(t, err)
	return len(staff.Items)
}

func TestRestartKeepsData(t *testing.T) {
	t.Parallel()
	require.Equal(t, 1, countStaffAfterRestart(t, false))
}

func TestResetEmptiesDatabase(t *testing.T) {
	t.Parallel()
	require.Zero(t, countStaffAfterRestart(t, true))
}

func TestResetRemovesOnlyTheBlobsOfItsDatabase(t *testing.T) {
	t.Parallel()
	settings := newSettingsWithMissingDatabase(t)
	settings.ResetDatabase = true
	ownDirectory, err := prepareStorage(t.Context(), settings)
	require.NoError(t, err)
	otherDirectory := filepath.Join(settings.DataDirectory, "other_database")
	require.NoError(t, errors.Join(os.Mkdir(ownDirectory, 0o700), os.Mkdir(otherDirectory, 0o700)))

	_, err = prepareStorage(t.Context(), settings)

	require.NoError(t, err)
	require.NoDirExists(t, ownDirectory)
	require.DirExists(t, otherDirectory)
}

func TestUnreachablePostgreSQLNamesDatabaseURL(t *testing.T) {
	t.Parallel()
	emptySocketDirectory := t.TempDir()

	_, err := newDevServer(t.Context(), devSettings{DatabaseURL: "postgres:///lontar?host=" + emptySocketDirectory}, io.Discard)

	require.ErrorContains(t, err, "PostgreSQL is unreachable; start it or set DATABASE_URL")
}
