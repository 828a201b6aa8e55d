// Package notification holds the inbox and sends email and SMS updates.
package notification

import (
	"context"
	"log/slog"

	"lontar/server/api"
	"lontar/server/internal/catalog"
	"lontar/server/internal/clock"
	"lontar/server/internal/database"
)

// Sender delivers a plain-text message to a normalized identifier.
// The body is complete without the subject, so an SMS sender ignores the subject.
type Sender interface {
	SendMessage(ctx context.Context, identifier, subject, body string) error
}

// Service lists and delivers notifications.
type Service struct {
	DB      *database.DB
	Clock   clock.Clock
	Logger  *slog.Logger
	Catalog *catalog.Service
	// Senders has an entry for each enabled sign-in method.
	Senders map[api.SignInMethod]Sender
}
