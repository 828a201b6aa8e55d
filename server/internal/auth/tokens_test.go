package auth_test

import (
	"encoding/base64"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"lontar/server/api"
)

func TestTokenPairReportsAccessTokenLifetime(t *testing.T) {
	t.Parallel()

	tokens := newSignInServer(t).obtainTokens(emailAddress)

	require.Equal(t, 600, tokens.ExpiresInSeconds)
}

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

func TestStoredRefreshHashIsBcryptOf256BitTokenID(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(s.obtainTokens(emailAddress).RefreshToken, &claims)
	require.NoError(t, err)

	var currentHash []byte
	require.NoError(t, s.DB.Pool.QueryRow(t.Context(), "SELECT current_hash FROM token_families").Scan(&currentHash))

	require.Len(t, claims.ID, base64.RawURLEncoding.EncodedLen(256/8))
	require.NoError(t, bcrypt.CompareHashAndPassword(currentHash, []byte(claims.ID)))
}
