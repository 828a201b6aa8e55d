package auth_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

// reachHourlyCap requests five codes a minute apart, and returns the last one.
func (s signInServer) reachHourlyCap(identifier string) string {
	for range 4 {
		s.receiveCode(identifier)
		s.Clock.Advance(time.Minute)
	}
	return s.receiveCode(identifier)
}

func TestResendDuringCooldownReturnsRemainingTime(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	s.receiveCode(phoneNumber)
	s.Clock.Advance(45 * time.Second)

	requireRetryAfter(t, s.requestCode("0812-3456-7890"), api.ErrorCodeResendCooldown, 15*time.Second)
}

func TestConcurrentRequestsSendOneCode(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)

	responses := apitest.SendConcurrently(10, func(int) *apitest.Response { return s.requestCode(emailAddress) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusTooManyRequests: 9}, apitest.CountStatuses(responses))
}

func TestSixthCodeInOneHourIsRefused(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	s.reachHourlyCap(emailAddress)
	s.Clock.Advance(time.Minute)

	requireRetryAfter(t, s.requestCode(emailAddress), api.ErrorCodeRateLimited, 55*time.Minute)
}

func TestHourlyCapEndsOneHourAfterOldestCode(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	s.reachHourlyCap(emailAddress)
	s.Clock.Advance(56 * time.Minute)

	s.requestCode(emailAddress).RequireStatus(http.StatusOK)
}

func TestSignInResetsCooldownAndHourlyCap(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	s.verifyCode(emailAddress, s.reachHourlyCap(emailAddress)).RequireStatus(http.StatusOK)

	s.requestCode(emailAddress).RequireStatus(http.StatusOK)
}

func TestGlobalSMSCapHoldsUnderConcurrency(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t, withSMSCodesPerHour(3))

	responses := apitest.SendConcurrently(10, func(index int) *apitest.Response {
		return s.requestCode(fmt.Sprintf("+628123456789%d", index))
	})

	require.Equal(t, map[int]int{http.StatusOK: 3, http.StatusTooManyRequests: 7}, apitest.CountStatuses(responses))
}

func TestSignInDoesNotResetGlobalSMSCap(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t, withSMSCodesPerHour(1))
	s.obtainTokens(phoneNumber)
	s.Clock.Advance(20 * time.Minute)

	requireRetryAfter(t, s.requestCode(phoneNumber), api.ErrorCodeRateLimited, 40*time.Minute)
}

func TestGlobalSMSCapResetsEachHour(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t, withSMSCodesPerHour(1))
	s.receiveCode(phoneNumber)
	s.Clock.Advance(time.Hour)

	s.requestCode(phoneNumber).RequireStatus(http.StatusOK)
}

func TestGlobalSMSCapDoesNotLimitEmail(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t, withSMSCodesPerHour(1))
	s.receiveCode(phoneNumber)

	s.requestCode(emailAddress).RequireStatus(http.StatusOK)
}
