package database

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"

	"lontar/server/migrations"
)

// Migrate applies the application's and River's migrations. Concurrent callers run one at a time.
func (db *DB) Migrate(ctx context.Context) (err error) {
	// River's migrator takes no lock. Closing this connection releases the advisory lock.
	lockConn, err := pgx.ConnectConfig(ctx, db.Pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("open migration lock connection: %w", err)
	}
	defer func() { err = errors.Join(err, lockConn.Close(ctx)) }()
	if _, err := lockConn.Exec(ctx, "SELECT pg_advisory_lock(hashtext('lontar.migrate'))"); err != nil {
		return fmt.Errorf("acquire migration lock: %w", err)
	}

	if err := db.migrateSchema(); err != nil {
		return fmt.Errorf("apply schema migrations: %w", err)
	}
	if err := db.migrateRiver(ctx); err != nil {
		return fmt.Errorf("apply River migrations: %w", err)
	}
	return nil
}

func (db *DB) migrateSchema() (err error) {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDB(*db.Pool.Config().ConnConfig), &migratepgx.Config{})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, driver.Close()) }()

	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return err
	}
	if err := migrator.Up(); !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}

func (db *DB) migrateRiver(ctx context.Context) error {
	migrator, err := rivermigrate.New(riverpgxv5.New(db.Pool), &rivermigrate.Config{
		Logger: slog.New(slog.DiscardHandler),
	})
	if err != nil {
		return err
	}
	_, err = migrator.Migrate(ctx, rivermigrate.DirectionUp, nil)
	return err
}
