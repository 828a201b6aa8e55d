package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"lontar/server/api"
	"lontar/server/internal/database"
	"lontar/server/internal/problem"
)

// RunWithUserLock calls run in a transaction that holds the lock on the actor's row, so a request
// that was authenticated just before account deletion or a role change cannot write after it.
func RunWithUserLock(ctx context.Context, db *database.DB, actor Actor, run func(tx *database.Tx) error) error {
	return db.RunInTransaction(ctx, func(tx *database.Tx) error {
		user, err := tx.LockActiveUser(ctx, actor.UID)
		if errors.Is(err, pgx.ErrNoRows) {
			return problem.New(api.ErrorCodeUnauthorized, "account is deleted")
		}
		if err != nil {
			return fmt.Errorf("lock user %s: %w", actor.UID, err)
		}
		if user.Role != actor.Role {
			return problem.New(api.ErrorCodeUnauthorized, "role changed from %s to %s", actor.Role, user.Role)
		}
		return run(tx)
	})
}
