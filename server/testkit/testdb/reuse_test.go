package testdb

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

func executeSQL(t *testing.T, databaseURL, statement string) (rowCount int64) {
	conn, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	defer conn.Close(t.Context())
	result, err := conn.Exec(t.Context(), statement)
	require.NoError(t, err)
	return result.RowsAffected()
}

func TestResetDeletesRows(t *testing.T) {
	t.Parallel()
	databaseURL := AcquireDatabase(t)
	executeSQL(t, databaseURL, "INSERT INTO reference_counters VALUES ('KTP-27', 1)")

	isReset, err := resetDatabase(t.Context(), databaseURL)

	require.NoError(t, err)
	require.True(t, isReset)
	require.Zero(t, executeSQL(t, databaseURL, "SELECT FROM reference_counters"))
}

func TestDatabaseWithAlteredSchemaIsNotReused(t *testing.T) {
	t.Parallel()
	databaseURL := AcquireDatabase(t)
	executeSQL(t, databaseURL, "ALTER TABLE users ADD CHECK (false)")

	isReset, err := resetDatabase(t.Context(), databaseURL)

	require.NoError(t, err)
	require.False(t, isReset)
}
