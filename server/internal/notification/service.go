// Package notification holds the inbox and sends email and SMS updates.
package notification

import (
	"log/slog"

	"lontar/server/internal/catalog"
	"lontar/server/internal/clock"
	"lontar/server/internal/database"
)

// Service lists and delivers notifications.
type Service struct {
	DB      *database.DB
	Clock   clock.Clock
	Logger  *slog.Logger
	Catalog *catalog.Service
}
