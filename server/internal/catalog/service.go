// Package catalog holds the office, its regions and its document types.
package catalog

import (
	"log/slog"

	"lontar/server/api"
	"lontar/server/internal/clock"
	"lontar/server/internal/database"
)

// Service reads and edits the catalogue.
type Service struct {
	DB     *database.DB
	Clock  clock.Clock
	Logger *slog.Logger
	// SignInMethods are the methods that have a code sender.
	SignInMethods []api.SignInMethod
	// PaymentsEnabled is true when a payment gateway is configured.
	PaymentsEnabled bool
}
