package server

import (
	"context"

	"lontar/server/internal/catalog"
	"lontar/server/internal/database"
)

// OpenDatabase connects to databaseURL, applies pending migrations and installs the default
// catalogue. Any number of processes may call it at once.
func OpenDatabase(ctx context.Context, databaseURL string) (*database.DB, error) {
	db, err := database.Open(ctx, databaseURL)
	if err != nil {
		return nil, err
	}
	if err := upgradeDatabase(ctx, db); err != nil {
		db.Pool.Close()
		return nil, err
	}
	return db, nil
}

func upgradeDatabase(ctx context.Context, db *database.DB) error {
	if err := db.Migrate(ctx); err != nil {
		return err
	}
	catalogService := catalog.Service{DB: db}
	return catalogService.InstallDefaults(ctx)
}
