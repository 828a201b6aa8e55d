// Package report computes and exports the office report.
package report

import (
	"log/slog"

	"lontar/server/internal/catalog"
	"lontar/server/internal/clock"
	"lontar/server/internal/database"
)

// Service builds reports.
type Service struct {
	DB      *database.DB
	Clock   clock.Clock
	Logger  *slog.Logger
	Catalog *catalog.Service
}
