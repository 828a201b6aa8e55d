package auth

import (
	"context"
	"fmt"
	"regexp"
	"slices"

	"github.com/google/uuid"

	"lontar/server/api"
	"lontar/server/internal/database"
	"lontar/server/internal/identifier"
	"lontar/server/internal/problem"
)

var nonDigitPattern = regexp.MustCompile(`\D`)

// VerifyCode exchanges a code for tokens. The first sign-in creates a resident account.
func (s *Service) VerifyCode(ctx context.Context, input api.CodeVerification) (api.TokenPair, error) {
	normalizedIdentifier, err := identifier.Normalize(input.Identifier)
	if err != nil {
		return api.TokenPair{}, err
	}
	isAccepted, err := s.consumeCode(ctx, normalizedIdentifier, nonDigitPattern.ReplaceAllString(input.Code, ""))
	if err != nil {
		return api.TokenPair{}, fmt.Errorf("consume sign-in code: %w", err)
	}
	if !isAccepted {
		return api.TokenPair{}, problem.New(api.ErrorCodeInvalidCode, "code is wrong or expired")
	}

	user, err := s.DB.UpsertUserAtSignIn(ctx, database.UpsertUserAtSignInParams{
		ID:         uuid.New(),
		Identifier: &normalizedIdentifier,
		Language:   (*string)(input.Language),
		CreatedAt:  s.Clock.Now(),
	})
	if err != nil {
		return api.TokenPair{}, fmt.Errorf("upsert user at sign-in: %w", err)
	}
	if !user.Active {
		return api.TokenPair{}, problem.New(api.ErrorCodeAccountDeactivated, "account is deactivated")
	}
	return s.IssueTokens(ctx, Actor{UID: user.ID, Role: user.Role})
}

// consumeCode reports a wrong code as false, not as an error, so that its failure count commits.
func (s *Service) consumeCode(ctx context.Context, normalizedIdentifier, code string) (isAccepted bool, err error) {
	identifierIndex := s.computeIdentifierIndex(normalizedIdentifier)
	codeHMAC := s.computeCodeHMAC(code)
	now := s.Clock.Now()
	err = s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		throttle, err := acquireThrottle(ctx, tx, identifierIndex, now)
		if err != nil {
			return err
		}
		validCodes, err := tx.ListSignInCodes(ctx, database.ListSignInCodesParams{
			IdentifierIndex: identifierIndex,
			CreatedAfter:    now.Add(-CodeLifetime),
		})
		if err != nil {
			return err
		}
		isAccepted = slices.ContainsFunc(validCodes, func(row database.SignInCode) bool { return matchesHash(row.CodeHash, codeHMAC) })
		if !isAccepted {
			return recordFailure(ctx, tx, throttle, now)
		}
		// The delete cascades to the codes, which also resets the cooldown and the hourly cap.
		return tx.DeleteSignInThrottle(ctx, identifierIndex)
	})
	return isAccepted, err
}
