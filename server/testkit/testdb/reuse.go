package testdb

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"lontar/server/internal/database"
	"lontar/server/migrations"
)

// The fingerprint changes with the migrations ($1), and when a test adds or drops a table, index,
// column, constraint or trigger. The database's comment holds its value just after migrating.
const fingerprintSQL = `
	SELECT md5($1 || string_agg(name, ',' ORDER BY name)),
		(SELECT coalesce(shobj_description(oid, 'pg_database'), '') FROM pg_database WHERE datname = current_database())
	FROM (
		SELECT relname FROM pg_class UNION ALL SELECT attname FROM pg_attribute
		UNION ALL SELECT conname FROM pg_constraint UNION ALL SELECT tgname FROM pg_trigger
	) AS objects (name)`

// One statement deletes from every table, so foreign keys impose no order. TRUNCATE would be slower,
// because it replaces the file of each table and index.
const resetSQL = `
	SELECT pg_terminate_backend(pid) FROM pg_stat_activity
	WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid();

	DO $$ BEGIN EXECUTE (
		SELECT 'WITH ' || string_agg(format('%I AS (DELETE FROM public.%1$I)', tablename), ', ') || ' SELECT'
		FROM pg_tables WHERE schemaname = 'public' AND tablename NOT IN ('schema_migrations', 'river_migration')
	); END $$;

	SELECT setval(seqrelid, seqstart, false) FROM pg_sequence`

// resetDatabase deletes every row. It returns false for a database that must be created again.
func resetDatabase(ctx context.Context, databaseURL string) (isReset bool, err error) {
	conn, err := pgx.Connect(ctx, databaseURL)
	// PostgreSQL refuses a database that is missing, or whose DROP was interrupted.
	if _, isRefused := errors.AsType[*pgconn.PgError](err); isRefused {
		return false, nil
	}
	if err != nil {
		return false, err
	}
	defer conn.Close(ctx)

	current, recorded, err := queryFingerprints(ctx, conn)
	if err != nil || current != recorded {
		return false, err
	}
	_, err = conn.Exec(ctx, resetSQL)
	return err == nil, err
}

// migrateDatabase records the fingerprint last, so an interrupted migration is never reused.
func migrateDatabase(ctx context.Context, databaseURL string) error {
	db, err := database.Open(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer db.Pool.Close()
	if err := db.Migrate(ctx); err != nil {
		return err
	}

	fingerprint, _, err := queryFingerprints(ctx, db.Pool)
	if err != nil {
		return err
	}
	_, err = db.Pool.Exec(ctx, fmt.Sprintf("COMMENT ON DATABASE %s IS '%s'", db.Pool.Config().ConnConfig.Database, fingerprint))
	return err
}

func queryFingerprints(ctx context.Context, conn database.DBTX) (current, recorded string, err error) {
	migrationHash, err := hashMigrations()
	if err != nil {
		return "", "", fmt.Errorf("hash migrations: %w", err)
	}
	err = conn.QueryRow(ctx, fingerprintSQL, migrationHash).Scan(&current, &recorded)
	return current, recorded, err
}

func hashMigrations() (string, error) {
	digest := sha256.New()
	for _, files := range []fs.FS{migrations.Files, riverpgxv5.New(nil).GetMigrationFS("main")} {
		err := fs.WalkDir(files, ".", func(path string, entry fs.DirEntry, err error) error {
			if err != nil || entry.IsDir() {
				return err
			}
			content, err := fs.ReadFile(files, path)
			digest.Write(content)
			return err
		})
		if err != nil {
			return "", err
		}
	}
	return fmt.Sprintf("%x", digest.Sum(nil)), nil
}
