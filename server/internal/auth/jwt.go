package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"lontar/server/api"
	"lontar/server/internal/problem"
)

// tokenKind selects the signing key, so a token of one kind never verifies as the other.
type tokenKind string

const (
	accessTokenKind  tokenKind = "access token"
	refreshTokenKind tokenKind = "refresh token"
)

type tokenClaims struct {
	jwt.RegisteredClaims
	FamilyID uuid.UUID `json:"fid"`
}

func (s *Service) signToken(kind tokenKind, familyID uuid.UUID, tokenID string, expiresAt time.Time) (string, error) {
	claims := tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{ID: tokenID, ExpiresAt: jwt.NewNumericDate(expiresAt)},
		FamilyID:         familyID,
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.Keyring.DeriveKey(string(kind)))
	if err != nil {
		return "", fmt.Errorf("sign %s: %w", kind, err)
	}
	return token, nil
}

func (s *Service) parseToken(kind tokenKind, token string) (tokenClaims, error) {
	var claims tokenClaims
	getKey := func(*jwt.Token) (any, error) { return s.Keyring.DeriveKey(string(kind)), nil }
	_, err := jwt.ParseWithClaims(token, &claims, getKey,
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Clock.Now),
	)
	if err != nil {
		return claims, problem.New(api.ErrorCodeUnauthorized, "%s is invalid or expired", kind)
	}
	return claims, nil
}
