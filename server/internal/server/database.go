package server

import (
	"context"

	"lontar/server/internal/database"
)

// OpenDatabase connects to databaseURL and applies pending migrations.
// Any number of processes may call it at once.
func OpenDatabase(ctx context.Context, databaseURL string) (*database.DB, error) {
	db, err := database.Open(ctx, databaseURL)
	if err != nil {
		return nil, err
	}
	if err := db.Migrate(ctx); err != nil {
		db.Pool.Close()
		return nil, err
	}
	return db, nil
}
