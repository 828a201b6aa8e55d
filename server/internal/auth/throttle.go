package auth

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"lontar/server/api"
	"lontar/server/internal/database"
	"lontar/server/internal/problem"
)

const (
	maxFailureCount        = 5
	lockoutDuration        = 15 * time.Minute
	resendCooldown         = time.Minute
	maxCodesPerHour        = 5
	defaultSMSCodesPerHour = 500
)

func (s *Service) computeIdentifierIndex(normalizedIdentifier string) []byte {
	return s.Keyring.ComputeHMAC("sign-in identifier", normalizedIdentifier)
}

// acquireThrottle locks the identifier's row until tx ends. It refuses during a lockout.
func acquireThrottle(ctx context.Context, tx *database.Tx, identifierIndex []byte, now time.Time) (database.SignInThrottle, error) {
	throttle, err := tx.LockSignInThrottle(ctx, database.LockSignInThrottleParams{IdentifierIndex: identifierIndex, LastUsedAt: now})
	if err != nil {
		return throttle, fmt.Errorf("lock sign-in throttle: %w", err)
	}
	if throttle.LockedUntil != nil && throttle.LockedUntil.After(now) {
		return throttle, problem.New(api.ErrorCodeTooManyAttempts, "identifier is locked after %d wrong codes", maxFailureCount).
			WithParam("limit", maxFailureCount).
			WithRetryAfter(throttle.LockedUntil.Sub(now))
	}
	return throttle, nil
}

// recordFailure counts a wrong code. The last allowed failure starts a lockout, which voids the
// identifier's codes because it lasts longer than CodeLifetime.
func recordFailure(ctx context.Context, tx *database.Tx, throttle database.SignInThrottle, now time.Time) error {
	if throttle.FailureCount+1 < maxFailureCount {
		return tx.IncrementSignInFailureCount(ctx, throttle.IdentifierIndex)
	}
	return tx.StartSignInLockout(ctx, database.StartSignInLockoutParams{
		IdentifierIndex: throttle.IdentifierIndex,
		LockedUntil:     new(now.Add(lockoutDuration)),
	})
}

func checkResendLimits(ctx context.Context, tx *database.Tx, identifierIndex []byte, now time.Time) error {
	codes, err := tx.ListSignInCodes(ctx, database.ListSignInCodesParams{
		IdentifierIndex: identifierIndex,
		CreatedAfter:    now.Add(-time.Hour),
	})
	if err != nil {
		return fmt.Errorf("list sign-in codes: %w", err)
	}
	if len(codes) == 0 {
		return nil
	}

	oldestTime, newestTime := codes[0].CreatedAt, codes[len(codes)-1].CreatedAt
	if len(codes) >= maxCodesPerHour {
		return problem.New(api.ErrorCodeRateLimited, "identifier received %d codes in the last hour", maxCodesPerHour).
			WithParam("limit", maxCodesPerHour).
			WithRetryAfter(oldestTime.Add(time.Hour).Sub(now))
	}
	if delay := newestTime.Add(resendCooldown).Sub(now); delay > 0 {
		return problem.New(api.ErrorCodeResendCooldown, "identifier received a code less than %s ago", resendCooldown).
			WithRetryAfter(delay)
	}
	return nil
}

// reserveSMS counts one SMS against the global cap. A refusal rolls the count back with tx.
func (s *Service) reserveSMS(ctx context.Context, tx *database.Tx, now time.Time) error {
	hourStart := now.Truncate(time.Hour)
	sentCount, err := tx.AddToSMSCounter(ctx, database.AddToSMSCounterParams{HourStart: hourStart, Delta: 1})
	if err != nil {
		return fmt.Errorf("increment SMS counter: %w", err)
	}
	if limit := cmp.Or(s.SMSCodesPerHour, defaultSMSCodesPerHour); sentCount > limit {
		s.Logger.WarnContext(ctx, "hourly limit of SMS codes reached", "limit", limit)
		return problem.New(api.ErrorCodeRateLimited, "server sent %d SMS codes in this hour", limit).
			WithParam("limit", limit).
			WithRetryAfter(hourStart.Add(time.Hour).Sub(now))
	}
	return nil
}
