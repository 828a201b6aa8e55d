package account

import (
	"context"

	"lontar/server/internal/auth"
	"lontar/server/internal/database"
)

func (s *Service) runWithUserLock(ctx context.Context, actor auth.Actor, run func(tx *database.Tx) error) error {
	return auth.RunWithUserLock(ctx, s.DB, actor, run)
}
