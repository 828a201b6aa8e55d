package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"lontar/server/api"
	"lontar/server/internal/database"
	"lontar/server/internal/problem"
)

// RefreshTokens rotates a token family. It accepts the current refresh token, and also the previous
// one, which a client sends again after a lost response. Any other token of the family shows that
// two parties hold it, and revokes the family. A refresh does not extend the family's lifetime.
func (s *Service) RefreshTokens(ctx context.Context, refreshToken string) (api.TokenPair, error) {
	claims, err := s.parseToken(refreshTokenKind, refreshToken)
	if err != nil {
		return api.TokenPair{}, err
	}

	var tokens api.TokenPair
	var isReused bool
	err = s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		family, err := tx.LockTokenFamily(ctx, claims.FamilyID)
		if err != nil {
			return err
		}
		switch tokenID := []byte(claims.ID); {
		case matchesHash(family.CurrentHash, tokenID):
			tokens, err = s.rotateTokens(ctx, tx, family, family.CurrentHash)
		case matchesHash(family.PreviousHash, tokenID):
			tokens, err = s.rotateTokens(ctx, tx, family, family.PreviousHash)
		default:
			// The refusal is returned after the transaction, so that the revocation commits.
			isReused = true
			s.Logger.WarnContext(ctx, "refresh token reused; revoking its family", "uid", family.UID)
			err = tx.DeleteTokenFamily(ctx, family.ID)
		}
		return err
	})
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return api.TokenPair{}, fmt.Errorf("refresh token family %s: %w", claims.FamilyID, err)
	}
	if isReused || errors.Is(err, pgx.ErrNoRows) {
		return api.TokenPair{}, problem.New(api.ErrorCodeUnauthorized, "refresh token is revoked")
	}
	return tokens, nil
}

// SignOut revokes the family of refreshToken, and with it the family's access tokens.
func (s *Service) SignOut(ctx context.Context, refreshToken string) error {
	claims, err := s.parseToken(refreshTokenKind, refreshToken)
	if err != nil {
		return err
	}
	if err := s.DB.DeleteTokenFamily(ctx, claims.FamilyID); err != nil {
		return fmt.Errorf("delete token family %s: %w", claims.FamilyID, err)
	}
	return nil
}

func (s *Service) rotateTokens(ctx context.Context, tx *database.Tx, family database.TokenFamily, presentedHash []byte) (api.TokenPair, error) {
	tokens, refreshHash, err := s.signTokenPair(family.UID, family.ID, family.ExpiresAt)
	if err != nil {
		return api.TokenPair{}, err
	}
	return tokens, tx.UpdateTokenFamilyHashes(ctx, database.UpdateTokenFamilyHashesParams{
		ID:           family.ID,
		CurrentHash:  refreshHash,
		PreviousHash: presentedHash,
	})
}
