// Package attachment stores supporting documents and signs their URLs.
package attachment

import (
	"log/slog"

	"lontar/server/internal/application"
	"lontar/server/internal/blobstore"
	"lontar/server/internal/clock"
	"lontar/server/internal/database"
	"lontar/server/internal/encryption"
)

// Service uploads and serves attachments.
type Service struct {
	DB           *database.DB
	Clock        clock.Clock
	Logger       *slog.Logger
	Keyring      *encryption.Keyring
	Blobs        blobstore.Store
	Applications *application.Service

	memory memoryBudget
}
