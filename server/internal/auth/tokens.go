package auth

import (
	"context"
	"crypto/rand"
	"encoding/base64"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"lontar/server/api"
	"lontar/server/internal/database"
	"lontar/server/internal/problem"
)

const (
	accessTokenLifetime     = 10 * time.Minute
	residentRefreshLifetime = 30 * 24 * time.Hour
	staffRefreshLifetime    = 12 * time.Hour
	refreshTokenIDSize      = 32
)

// IssueTokens starts a token family for actor.
func (s *Service) IssueTokens(ctx context.Context, actor Actor) (api.TokenPair, error) {
	lifetime := residentRefreshLifetime
	if actor.IsStaff() {
		lifetime = staffRefreshLifetime
	}
	family := database.InsertTokenFamilyParams{
		ID:        uuid.New(),
		UID:       actor.UID,
		ExpiresAt: s.Clock.Now().Add(lifetime),
	}
	tokens, refreshHash, err := s.signTokenPair(family.UID, family.ID, family.ExpiresAt)
	if err != nil {
		return api.TokenPair{}, err
	}
	family.CurrentHash = refreshHash
	if err := s.DB.InsertTokenFamily(ctx, family); err != nil {
		return api.TokenPair{}, fmt.Errorf("insert token family for user %s: %w", actor.UID, err)
	}
	return tokens, nil
}

// SignAccessToken returns an access token that Authenticate accepts while the token family exists.
func (s *Service) SignAccessToken(familyID uuid.UUID) (string, error) {
	return s.signToken(accessTokenKind, familyID, "", s.Clock.Now().Add(accessTokenLifetime))
}

// Authenticate verifies accessToken and reads the role from the database, so that sign-out,
// deactivation and role changes apply to the next request.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Actor, error) {
	claims, err := s.parseToken(accessTokenKind, accessToken)
	if err != nil {
		return Actor{}, err
	}
	user, err := s.DB.GetActorByTokenFamily(ctx, database.GetActorByTokenFamilyParams{
		ID:  claims.FamilyID,
		Now: s.Clock.Now(),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return Actor{}, problem.New(api.ErrorCodeUnauthorized, "access token is revoked")
	}
	if err != nil {
		return Actor{}, fmt.Errorf("get user of token family %s: %w", claims.FamilyID, err)
	}
	return Actor{UID: user.ID, Role: user.Role}, nil
}

// GetAccessTokenExpiry returns the time until which Authenticate can accept accessToken.
func (s *Service) GetAccessTokenExpiry(accessToken string) (time.Time, error) {
	claims, err := s.parseToken(accessTokenKind, accessToken)
	if err != nil {
		return time.Time{}, err
	}
	return claims.ExpiresAt.Time, nil
}

// signTokenPair hashes the refresh token's random ID, not the JWT, because bcrypt reads 72 bytes.
func (s *Service) signTokenPair(uid, familyID uuid.UUID, expiresAt time.Time) (api.TokenPair, []byte, error) {
	randomBytes := make([]byte, refreshTokenIDSize)
	rand.Read(randomBytes)
	tokenID := base64.RawURLEncoding.EncodeToString(randomBytes)

	refreshHash, err := bcrypt.GenerateFromPassword([]byte(tokenID), bcrypt.MinCost)
	if err != nil {
		return api.TokenPair{}, nil, fmt.Errorf("hash refresh token ID: %w", err)
	}
	accessToken, err := s.SignAccessToken(familyID)
	if err != nil {
		return api.TokenPair{}, nil, err
	}
	refreshToken, err := s.signToken(refreshTokenKind, familyID, tokenID, expiresAt)
	if err != nil {
		return api.TokenPair{}, nil, err
	}
	return api.TokenPair{
		UID:              uid,
		AccessToken:      accessToken,
		ExpiresInSeconds: int(accessTokenLifetime.Seconds()),
		RefreshToken:     refreshToken,
	}, refreshHash, nil
}
