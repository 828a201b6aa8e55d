package application

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lontar/server/api"
	"lontar/server/internal/database"
	"lontar/server/internal/problem"
)

// ChooseFulfilment sets or changes how the resident receives the document.
func (s *Service) ChooseFulfilment(ctx context.Context, command Command, input api.FulfilmentInput) (api.Application, error) {
	return s.runAction(ctx, command, api.ActionFulfilment, func(t *transition) error {
		// A due date that passed while the office waited for this choice must not read as overdue.
		if t.row.Fulfilment == nil && t.row.DueAt.Before(t.now) {
			if err := t.restartServicePeriod(ctx); err != nil {
				return err
			}
		}
		t.row.Fulfilment = &input.Fulfilment
		if input.Fulfilment == api.FulfilmentDelivery {
			return t.snapshotAddress(ctx, input.AddressID)
		}
		t.row.AddressID, t.row.AddressCiphertext = nil, nil
		return nil
	})
}

// MarkPrinted moves a pickup to ReadyForPickup. A delivery stays Printed until Dispatch.
func (s *Service) MarkPrinted(ctx context.Context, command Command) (api.Application, error) {
	return s.runAction(ctx, command, api.ActionPrinted, applyNoInput)
}

// Dispatch records the handover to a courier.
func (s *Service) Dispatch(ctx context.Context, command Command, input api.TrackingInput) (api.Application, error) {
	return s.runAction(ctx, command, api.ActionDispatch, applyTracking(input))
}

// CorrectTracking replaces the courier and the tracking number of a Dispatched application.
func (s *Service) CorrectTracking(ctx context.Context, command Command, input api.TrackingInput) (api.Application, error) {
	return s.runAction(ctx, command, api.ActionTracking, applyTracking(input))
}

// MarkDelivered records that the courier delivered the document.
func (s *Service) MarkDelivered(ctx context.Context, command Command) (api.Application, error) {
	return s.runAction(ctx, command, api.ActionDeliver, applyNoInput)
}

func applyTracking(input api.TrackingInput) applyFunc {
	return func(t *transition) error {
		t.row.Courier = new(strings.TrimSpace(input.Courier))
		t.row.TrackingNo = new(strings.TrimSpace(input.TrackingNo))
		return nil
	}
}

func (t *transition) snapshotAddress(ctx context.Context, addressID *uuid.UUID) error {
	if addressID == nil {
		return problem.NewValidation(problem.Fields{"addressId": api.FieldErrorCodeRequired})
	}
	ciphertext, err := t.tx.GetAddressCiphertext(ctx, database.GetAddressCiphertextParams{ID: *addressID, UID: t.row.UID})
	if errors.Is(err, pgx.ErrNoRows) {
		return problem.NewValidation(problem.Fields{"addressId": api.FieldErrorCodeUnknownOption})
	}
	if err != nil {
		return fmt.Errorf("get address %s: %w", addressID, err)
	}
	t.row.AddressID, t.row.AddressCiphertext = addressID, ciphertext
	return nil
}
