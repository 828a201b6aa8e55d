package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

func (s signInServer) requireTokensRevoked(tokens api.TokenPair) {
	s.getProfile(tokens).RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	s.refreshTokens(tokens).RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestRefreshReplacesExpiredAccessToken(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	tokens := s.obtainTokens(emailAddress)
	s.Clock.Advance(time.Hour)

	s.getProfile(s.rotateTokens(tokens)).RequireStatus(http.StatusOK)
}

func TestRefreshCanBeRepeatedAfterLostResponses(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	tokens := s.obtainTokens(emailAddress)
	s.rotateTokens(tokens)
	s.rotateTokens(tokens)

	receivedTokens := s.rotateTokens(tokens)

	s.refreshTokens(receivedTokens).RequireStatus(http.StatusOK)
}

func TestStolenTokenUsedAfterTwoRotationsRevokesFamily(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	stolenTokens := s.obtainTokens(emailAddress)
	ownerTokens := s.rotateTokens(s.rotateTokens(stolenTokens))

	s.refreshTokens(stolenTokens).RequireStatus(http.StatusUnauthorized)

	s.requireTokensRevoked(ownerTokens)
}

func TestStolenTokenRotatedByBothPartiesRevokesFamily(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	stolenTokens := s.obtainTokens(emailAddress)
	ownerTokens := s.rotateTokens(stolenTokens)
	attackerTokens := s.rotateTokens(stolenTokens)

	s.refreshTokens(ownerTokens).RequireStatus(http.StatusUnauthorized)

	s.requireTokensRevoked(attackerTokens)
}

func TestConcurrentRefreshesDoNotRevokeFamily(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	tokens := s.obtainTokens(emailAddress)

	responses := apitest.SendConcurrently(8, func(int) *apitest.Response { return s.refreshTokens(tokens) })

	for _, response := range responses {
		s.getProfile(apitest.Decode[api.TokenPair](response)).RequireStatus(http.StatusOK)
	}
}

func TestConcurrentUseOfCurrentAndPreviousTokenIsDetected(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	for range 10 {
		previousTokens := s.obtainTokens(emailAddress)
		tokenPairs := []api.TokenPair{previousTokens, s.rotateTokens(previousTokens)}

		responses := apitest.SendConcurrently(2, func(index int) *apitest.Response { return s.refreshTokens(tokenPairs[index]) })

		require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 1}, apitest.CountStatuses(responses))
	}
}

func TestFamilyLifetimeDependsOnRole(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	for role, lifetime := range map[api.Role]time.Duration{
		api.RoleResident: 30 * 24 * time.Hour,
		api.RoleOfficer:  12 * time.Hour,
		api.RoleAdmin:    12 * time.Hour,
	} {
		tokens := s.obtainTokens(s.NewUser(role).Identifier)
		s.Clock.Advance(lifetime - time.Second)
		tokens = s.rotateTokens(tokens)

		s.Clock.Advance(time.Second)

		s.requireTokensRevoked(tokens)
	}
}

func TestDatabaseFailureIsNotReportedAsRefusedToken(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	tokens := s.obtainTokens(emailAddress)
	s.DB.Pool.Close()

	require.GreaterOrEqual(t, s.refreshTokens(tokens).Status, http.StatusInternalServerError)
}

func TestSignOutRevokesBothTokensImmediately(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	tokens := s.obtainTokens(emailAddress)

	s.signOut(tokens).RequireStatus(http.StatusNoContent)

	s.requireTokensRevoked(tokens)
}

func TestSignOutKeepsOtherDevicesSignedIn(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	otherDeviceTokens := s.obtainTokens(emailAddress)

	s.signOut(s.obtainTokens(emailAddress)).RequireStatus(http.StatusNoContent)

	s.getProfile(otherDeviceTokens).RequireStatus(http.StatusOK)
}

func TestSignOutIsIdempotent(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	tokens := s.obtainTokens(emailAddress)
	s.signOut(tokens).RequireStatus(http.StatusNoContent)

	s.signOut(tokens).RequireStatus(http.StatusNoContent)
}
