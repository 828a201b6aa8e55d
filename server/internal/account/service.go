// Package account holds profiles, addresses, staff accounts and the resident's privacy rights.
package account

import (
	"log/slog"

	"lontar/server/internal/application"
	"lontar/server/internal/attachment"
	"lontar/server/internal/auth"
	"lontar/server/internal/catalog"
	"lontar/server/internal/clock"
	"lontar/server/internal/database"
	"lontar/server/internal/encryption"
)

// Service reads and edits accounts.
type Service struct {
	DB           *database.DB
	Clock        clock.Clock
	Logger       *slog.Logger
	Keyring      *encryption.Keyring
	Auth         *auth.Service
	Catalog      *catalog.Service
	Applications *application.Service
	Attachments  *attachment.Service
}
