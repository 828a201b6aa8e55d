// Package auth signs users in with one-time codes and issues, rotates and verifies their tokens.
package auth

import (
	"context"
	"log/slog"

	"lontar/server/api"
	"lontar/server/internal/clock"
	"lontar/server/internal/database"
	"lontar/server/internal/encryption"
)

// CodeSender delivers a sign-in code to a normalized identifier.
// Its errors are logged, so they must hold neither the identifier nor the code.
type CodeSender interface {
	SendCode(ctx context.Context, identifier, code string, language api.Language) error
}

// Service implements sign-in and tokens.
type Service struct {
	DB      *database.DB
	Keyring *encryption.Keyring
	Clock   clock.Clock
	Logger  *slog.Logger
	// CodeSenders has an entry for each enabled sign-in method.
	CodeSenders map[api.SignInMethod]CodeSender
	// SMSCodesPerHour caps the codes sent by SMS to all identifiers. Zero selects the default.
	SMSCodesPerHour int
}
