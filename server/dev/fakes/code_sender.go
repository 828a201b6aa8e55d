package fakes

import (
	"context"
	"log/slog"
	"sync"

	"lontar/server/api"
)

// CodeSender logs sign-in codes and keeps the latest one per identifier.
type CodeSender struct {
	Logger *slog.Logger
	codes  sync.Map
}

// SendCode records code.
func (s *CodeSender) SendCode(ctx context.Context, identifier, code string, _ api.Language) error {
	s.codes.Store(identifier, code)
	s.Logger.InfoContext(ctx, "sign-in code", "identifier", identifier, "code", code)
	return nil
}

// GetLatestCode returns the last code sent to a normalized identifier, or "".
func (s *CodeSender) GetLatestCode(identifier string) string {
	value, _ := s.codes.Load(identifier)
	code, _ := value.(string)
	return code
}
