package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lontar/server/internal/database"
	"lontar/server/internal/jobs"
)

const cleanupInterval = 15 * time.Minute

// RegisterJobs schedules DeleteExpiredRows.
func (s *Service) RegisterJobs(queue *jobs.Queue) {
	queue.AddPeriodicTask("delete_expired_sign_in_rows", cleanupInterval, s.DeleteExpiredRows)
}

// DeleteExpiredRows removes the codes, throttles, SMS counters and token families that no limit or
// token refers to any longer. An hour covers the hourly caps, a lockout and a code's lifetime.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	now := s.Clock.Now()
	cutoffTime := now.Add(-time.Hour)
	err := errors.Join(
		s.DB.DeleteSignInThrottlesUsedBefore(ctx, cutoffTime),
		s.DB.DeleteSignInCodesCreatedBefore(ctx, cutoffTime),
		s.DB.DeleteSMSCountersBefore(ctx, cutoffTime),
		s.DB.DeleteExpiredTokenFamilies(ctx, now),
	)
	if err != nil {
		return fmt.Errorf("delete expired sign-in rows: %w", err)
	}
	return nil
}

// DeleteSignInRows removes the tokens, codes and throttle of a user who still has an identifier.
func (s *Service) DeleteSignInRows(ctx context.Context, tx *database.Tx, uid uuid.UUID) error {
	user, err := tx.GetUser(ctx, uid)
	if err != nil {
		return fmt.Errorf("get user %s: %w", uid, err)
	}
	if err := tx.DeleteSignInThrottle(ctx, s.computeIdentifierIndex(*user.Identifier)); err != nil {
		return fmt.Errorf("delete sign-in throttle of user %s: %w", uid, err)
	}
	if err := tx.DeleteTokenFamiliesOfUser(ctx, uid); err != nil {
		return fmt.Errorf("delete token families of user %s: %w", uid, err)
	}
	return nil
}
