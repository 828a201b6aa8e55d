package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"lontar/server/api"
)

func TestAccessTokenExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	for age, expectedStatus := range map[time.Duration]int{
		10*time.Minute - time.Second: http.StatusOK,
		10 * time.Minute:             http.StatusUnauthorized,
	} {
		tokens := s.obtainTokens(emailAddress)
		s.Clock.Advance(age)

		s.getProfile(tokens).RequireStatus(expectedStatus)
	}
}

func TestRefreshTokenIsRefusedAsAccessToken(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	tokens := s.obtainTokens(emailAddress)

	s.getProfile(api.TokenPair{AccessToken: tokens.RefreshToken}).RequireStatus(http.StatusUnauthorized)
}

func TestAccessTokenIsRefusedAsRefreshToken(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	tokens := s.obtainTokens(emailAddress)

	s.refreshTokens(api.TokenPair{RefreshToken: tokens.AccessToken}).RequireStatus(http.StatusUnauthorized)
}

func TestAccessTokenWithoutSignatureIsRefused(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	accessToken := s.obtainTokens(emailAddress).AccessToken

	unsignedToken := accessToken[:strings.LastIndex(accessToken, ".")+1]

	s.getProfile(api.TokenPair{AccessToken: unsignedToken}).RequireStatus(http.StatusUnauthorized)
}
