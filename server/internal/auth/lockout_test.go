package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

func TestFifthAttemptCanSucceed(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	code := s.receiveCode(emailAddress)
	s.sendWrongCodes(emailAddress, 4)

	s.verifyCode(emailAddress, code).RequireStatus(http.StatusOK)
}

func TestLockoutRefusesCorrectCodeWithRemainingTime(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	code := s.receiveCode(emailAddress)
	s.sendWrongCodes(emailAddress, 5)
	s.Clock.Advance(4 * time.Minute)

	requireRetryAfter(t, s.verifyCode(emailAddress, code), api.ErrorCodeTooManyAttempts, 11*time.Minute)
}

func TestResendDoesNotResetFailureCount(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	s.receiveCode(emailAddress)
	s.sendWrongCodes(emailAddress, 4)
	s.Clock.Advance(time.Minute)
	code := s.receiveCode(emailAddress)
	s.sendWrongCodes(emailAddress, 1)

	requireRetryAfter(t, s.verifyCode(emailAddress, code), api.ErrorCodeTooManyAttempts, 15*time.Minute)
}

func TestSpellingsOfOneIdentifierShareFailureCount(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)

	s.sendWrongCodes("0812-3456-7890", 3)
	s.sendWrongCodes("62812 3456 7890", 2)

	requireRetryAfter(t, s.verifyCode(phoneNumber, wrongCode), api.ErrorCodeTooManyAttempts, 15*time.Minute)
}

func TestConcurrentWrongCodesGetFiveAttempts(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	s.receiveCode(emailAddress)

	responses := apitest.SendConcurrently(20, func(int) *apitest.Response { return s.verifyCode(emailAddress, wrongCode) })

	require.Equal(t, map[int]int{http.StatusBadRequest: 5, http.StatusTooManyRequests: 15}, apitest.CountStatuses(responses))
}

func TestLockoutRefusesNewCodes(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	s.sendWrongCodes(emailAddress, 5)

	requireRetryAfter(t, s.requestCode(emailAddress), api.ErrorCodeTooManyAttempts, 15*time.Minute)
}

func TestLockoutDoesNotAffectOtherIdentifiers(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	s.sendWrongCodes(emailAddress, 5)

	s.SignIn(phoneNumber).RequireStatus(http.StatusOK)
}

func TestCodeFromBeforeLockoutIsRefusedAfterIt(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	code := s.receiveCode(emailAddress)
	s.sendWrongCodes(emailAddress, 5)
	s.Clock.Advance(15 * time.Minute)

	s.verifyCode(emailAddress, code).RequireProblem(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestFailureCountResetsAfterLockout(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	s.sendWrongCodes(emailAddress, 5)
	s.Clock.Advance(15 * time.Minute)
	s.sendWrongCodes(emailAddress, 4)

	s.SignIn(emailAddress).RequireStatus(http.StatusOK)
}

func TestSignInResetsFailureCount(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	s.sendWrongCodes(emailAddress, 4)
	s.obtainTokens(emailAddress)
	s.sendWrongCodes(emailAddress, 4)

	s.SignIn(emailAddress).RequireStatus(http.StatusOK)
}
