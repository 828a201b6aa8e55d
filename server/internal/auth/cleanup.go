package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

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
