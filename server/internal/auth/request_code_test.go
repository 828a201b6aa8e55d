package auth_test

import (
	"context"
	"errors"
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

func failFirstDeliveries(failureCount int64) codeSenderFunc {
	var callCount atomic.Int64
	return func(context.Context, api.Language) error {
		if callCount.Add(1) <= failureCount {
			return errors.New("gateway is unreachable")
		}
		return nil
	}
}

func TestRequestCodeSendsSixDigits(t *testing.T) {
	t.Parallel()
	require.Regexp(t, `^\d{6}$`, newSignInServer(t).receiveCode(emailAddress))
}

func TestRequestCodeResponseDoesNotDependOnAccount(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)

	for _, identifier := range []string{"unknown@example.com", s.NewResident().Identifier, s.NewUser(api.RoleOfficer).Identifier} {
		delivery := apitest.Decode[api.CodeDelivery](s.requestCode(identifier))

		require.Equal(t, api.CodeDelivery{ResendAfterSeconds: 60, ExpiresInSeconds: 600}, delivery)
	}
}

func TestRequestCodeRefusesForeignNumber(t *testing.T) {
	t.Parallel()
	response := newSignInServer(t).requestCode("+60123456789")

	response.RequireFieldErrors(problem.Fields{"identifier": api.FieldErrorCodeInvalid})
}

func TestRequestCodeRefusesMethodWithoutSender(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t, apitest.WithoutSMSCodeSender)

	s.requestCode(phoneNumber).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeSignInMethodUnavailable)
}

func TestCodeIsSentInRequestedLanguageOrIndonesian(t *testing.T) {
	t.Parallel()
	for expected, requested := range map[api.Language]*api.Language{api.LanguageID: nil, api.LanguageEn: new(api.LanguageEn)} {
		languages := make(chan api.Language, 1)
		s := newSignInServer(t, withSMSSender(func(_ context.Context, language api.Language) error {
			languages <- language
			return nil
		}))

		response := s.NewAnonymousClient().Post("/auth/request-code", api.CodeRequest{Identifier: phoneNumber, Language: requested})

		response.RequireStatus(http.StatusOK)
		require.Equal(t, expected, <-languages)
	}
}

func TestFailedDeliveryReturns503(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t, withSMSSender(failFirstDeliveries(1)))

	s.requestCode(phoneNumber).RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeCodeDeliveryFailed)
}

func TestFailedDeliveriesCountAgainstNoLimit(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t, withSMSSender(failFirstDeliveries(5)), withSMSCodesPerHour(1))
	for range 5 {
		s.requestCode(phoneNumber).RequireStatus(http.StatusServiceUnavailable)
	}

	s.requestCode(phoneNumber).RequireStatus(http.StatusOK)
}

func TestDisconnectDuringDeliveryKeepsCooldown(t *testing.T) {
	t.Parallel()
	requestCtx, cancelRequest := context.WithCancel(t.Context())
	s := newSignInServer(t, withSMSSender(func(ctx context.Context, _ api.Language) error {
		cancelRequest()
		return ctx.Err()
	}))

	_, err := s.Auth.RequestCode(requestCtx, api.CodeRequest{Identifier: phoneNumber})

	require.NoError(t, err)
	s.requestCode(phoneNumber).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeResendCooldown)
}

func TestDeliveryHoldsNoDatabaseConnection(t *testing.T) {
	t.Parallel()
	var s signInServer
	connectionCounts := make(chan int32, 1)
	s = newSignInServer(t, withSMSSender(func(context.Context, api.Language) error {
		connectionCounts <- s.DB.Pool.Stat().AcquiredConns()
		return nil
	}))

	s.requestCode(phoneNumber).RequireStatus(http.StatusOK)

	require.Zero(t, <-connectionCounts)
}
