// Package catalog holds the office, its regions and its document types.
package catalog

import (
	"log/slog"

	"lontar/server/internal/clock"
	"lontar/server/internal/database"
)

// Service reads and edits the catalogue.
type Service struct {
	DB     *database.DB
	Clock  clock.Clock
	Logger *slog.Logger
	// PaymentsEnabled is false when no payment gateway is configured, so every fee must be 0.
	PaymentsEnabled bool
}
