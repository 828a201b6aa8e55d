// Package database holds the connection pool, the migration runner and the queries that sqlc
// generates from queries/*.sql.
package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

//go:generate go tool -modfile=../../tools/go.mod sqlc generate --file ../../sqlc.yaml

// DB runs queries on a connection pool.
type DB struct {
	*Queries
	Pool *pgxpool.Pool
}

// Tx runs queries in one transaction.
type Tx struct {
	*Queries
	Conn pgx.Tx
}

// Open creates a pool for databaseURL and verifies that the server answers.
func Open(ctx context.Context, databaseURL string) (*DB, error) {
	config, err := parsePoolConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}
	return &DB{Queries: New(pool), Pool: pool}, nil
}

// RunInTransaction commits when run returns nil and rolls back otherwise.
func (db *DB) RunInTransaction(ctx context.Context, run func(tx *Tx) error) error {
	return pgx.BeginFunc(ctx, db.Pool, func(conn pgx.Tx) error {
		return run(&Tx{Queries: New(conn), Conn: conn})
	})
}

// IsUniqueViolation reports whether err violates the named unique constraint or index.
func IsUniqueViolation(err error, constraintName string) bool {
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgErr.Code == pgerrcode.UniqueViolation && pgErr.ConstraintName == constraintName
}
