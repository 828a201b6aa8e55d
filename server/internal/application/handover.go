package application

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/normalize"
	"lontar/server/internal/problem"
)

// LookUpPickupCode returns the application of an unused code, without consuming the code.
func (s *Service) LookUpPickupCode(ctx context.Context, actor auth.Actor, input api.PickupCodeInput) (api.Application, error) {
	applicationID, err := s.findUnusedPickupCode(ctx, input.PickupCode)
	if err != nil {
		return api.Application{}, err
	}
	return s.GetApplication(ctx, actor, applicationID)
}

// Collect consumes the application's pickup code.
func (s *Service) Collect(ctx context.Context, command Command, input api.CollectInput) (api.Application, error) {
	application, err := s.runAction(ctx, command, api.ActionCollect, func(t *transition) error {
		if code, _ := parsePickupCode(input.PickupCode); code != *t.row.PickupCode {
			return newUnknownPickupCodeError()
		}
		t.row.CollectedBy = normalize.TrimOptional(input.CollectedBy)
		return nil
	})
	// The state table refuses a second confirmation; the officer needs to know who made the first.
	if problem.HasCode(err, api.ErrorCodeIllegalTransition) {
		if _, codeErr := s.findUnusedPickupCode(ctx, input.PickupCode); problem.HasCode(codeErr, api.ErrorCodePickupCodeUsed) {
			return api.Application{}, codeErr
		}
	}
	return application, err
}

func (s *Service) findUnusedPickupCode(ctx context.Context, input string) (applicationID uuid.UUID, err error) {
	code, isValid := parsePickupCode(input)
	if !isValid {
		return uuid.Nil, newUnknownPickupCodeError()
	}
	usage, err := s.DB.GetPickupCodeUsage(ctx, code)
	if errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, newUnknownPickupCodeError()
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("look up pickup code: %w", err)
	}
	if usage.CollectedAt != nil {
		return uuid.Nil, problem.New(api.ErrorCodePickupCodeUsed, "pickupCode is already used").
			WithParam("applicationId", usage.ApplicationID).
			WithParam("collectedAt", usage.CollectedAt.UTC().Format(time.RFC3339)).
			WithParam("officerName", *usage.OfficerName)
	}
	return usage.ApplicationID, nil
}

// assignPickupCode never reissues a code, so a used one keeps reading as used.
func (t *transition) assignPickupCode(ctx context.Context) error {
	for {
		code := generatePickupCode()
		isIssued, err := t.tx.IsPickupCodeIssued(ctx, code)
		if err != nil {
			return fmt.Errorf("check pickup code uniqueness: %w", err)
		}
		if !isIssued {
			t.row.PickupCode = &code
			return nil
		}
	}
}

func newUnknownPickupCodeError() error {
	return problem.New(api.ErrorCodePickupCodeUnknown, "pickupCode is unknown")
}
