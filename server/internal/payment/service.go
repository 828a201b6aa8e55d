// Package payment collects fees through a payment gateway.
package payment

import (
	"log/slog"

	"lontar/server/internal/application"
	"lontar/server/internal/clock"
	"lontar/server/internal/database"
	"lontar/server/internal/encryption"
)

// Service creates charges and records their outcomes.
type Service struct {
	DB           *database.DB
	Clock        clock.Clock
	Logger       *slog.Logger
	Keyring      *encryption.Keyring
	Applications *application.Service
	// Gateway is nil when none is configured.
	Gateway Gateway
}
