package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
)

func countSignInRows(t *testing.T, s signInServer) int {
	const query = `SELECT (SELECT count(*) FROM sign_in_throttles) + (SELECT count(*) FROM sign_in_codes)
		+ (SELECT count(*) FROM sms_counters) + (SELECT count(*) FROM token_families)`
	var rowCount int
	require.NoError(t, s.DB.Pool.QueryRow(t.Context(), query).Scan(&rowCount))
	return rowCount
}

func TestPeriodicJobDeletesExpiredRows(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	s.obtainTokens(emailAddress)
	s.receiveCode(phoneNumber)
	require.Equal(t, 4, countSignInRows(t, s))
	s.Clock.Advance(30 * 24 * time.Hour)

	s.StartBackgroundWork()
	s.WaitForJobs("delete_expired_sign_in_rows")

	require.Zero(t, countSignInRows(t, s))
}

func TestCleanupKeepsValidTokenFamily(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	tokens := s.obtainTokens(emailAddress)
	s.Clock.Advance(29 * 24 * time.Hour)

	require.NoError(t, s.Auth.DeleteExpiredRows(t.Context()))

	s.refreshTokens(tokens).RequireStatus(http.StatusOK)
}

func TestCleanupKeepsLockout(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	s.sendWrongCodes(emailAddress, 5)
	s.Clock.Advance(14 * time.Minute)

	require.NoError(t, s.Auth.DeleteExpiredRows(t.Context()))

	requireRetryAfter(t, s.requestCode(emailAddress), api.ErrorCodeTooManyAttempts, time.Minute)
}

func TestCleanupKeepsHourlyCapOfIdentifier(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	s.reachHourlyCap(emailAddress)
	s.Clock.Advance(55 * time.Minute)

	require.NoError(t, s.Auth.DeleteExpiredRows(t.Context()))

	requireRetryAfter(t, s.requestCode(emailAddress), api.ErrorCodeRateLimited, time.Minute)
}

func TestCleanupKeepsGlobalSMSCap(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t, withSMSCodesPerHour(1))
	s.receiveCode(phoneNumber)
	s.Clock.Advance(59 * time.Minute)

	require.NoError(t, s.Auth.DeleteExpiredRows(t.Context()))

	requireRetryAfter(t, s.requestCode(phoneNumber), api.ErrorCodeRateLimited, time.Minute)
}
