package migrations_test

import (
	"io/fs"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"lontar/server/migrations"
	"lontar/server/testkit/testdb"
)

// migrateWithRows applies every migration, and runs insertSQL just before the one in fileName.
func migrateWithRows(t *testing.T, fileName, insertSQL string) *pgx.Conn {
	t.Helper()
	conn, err := pgx.Connect(t.Context(), testdb.CreateEmptyDatabase(t))
	require.NoError(t, err)
	t.Cleanup(func() { conn.Close(t.Context()) })
	migrationNames, err := fs.Glob(migrations.Files, "*.up.sql")
	require.NoError(t, err)
	require.Contains(t, migrationNames, fileName)
	for _, migrationName := range migrationNames {
		if migrationName == fileName {
			_, err := conn.Exec(t.Context(), insertSQL)
			require.NoError(t, err)
		}
		migrationSQL, err := fs.ReadFile(migrations.Files, migrationName)
		require.NoError(t, err)
		_, err = conn.Exec(t.Context(), string(migrationSQL))
		require.NoError(t, err, migrationName)
	}
	return conn
}

const insertTypeSQL = `
	INSERT INTO document_types (id, revision) VALUES (md5('type')::uuid, 3);
	INSERT INTO document_type_revisions VALUES (md5('type')::uuid, 3, '{"code": "KTP", "name": {"id": "KTP"}, "fee": 0}');`

func TestStoredDefinitionReceivesItsRevision(t *testing.T) {
	t.Parallel()

	conn := migrateWithRows(t, "0011_catalog_revisions.up.sql", insertTypeSQL)

	var revision int
	require.NoError(t, conn.QueryRow(t.Context(), "SELECT definition -> 'revision' FROM document_type_revisions").Scan(&revision))
	require.Equal(t, 3, revision)
}

func TestSearchNamesMoveToTheirOwnTable(t *testing.T) {
	t.Parallel()

	conn := migrateWithRows(t, "0012_applicant_names.up.sql", insertTypeSQL+`
		INSERT INTO users (id, role, created_at) VALUES (md5('user')::uuid, 'resident', now());
		INSERT INTO applications (id, uid, type_id, reason, state, created_at, updated_at, submitted_at, search_name) VALUES
			(gen_random_uuid(), md5('user')::uuid, md5('type')::uuid, 'new', 'Submitted', now(), now(), now(), 'siti rahma'),
			(gen_random_uuid(), md5('user')::uuid, md5('type')::uuid, 'new', 'Draft', now(), now(), NULL, NULL)`)

	var searchNames []string
	require.NoError(t, conn.QueryRow(t.Context(), "SELECT array_agg(search_name) FROM applicant_names").Scan(&searchNames))
	require.Equal(t, []string{"siti rahma"}, searchNames)
}
