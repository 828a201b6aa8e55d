package application

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"lontar/server/api"
	"lontar/server/internal/problem"
)

// Approve freezes the fee and moves the application to AwaitingPayment, or to Paid when it is 0.
func (s *Service) Approve(ctx context.Context, command Command, input api.ApproveInput) (api.Application, error) {
	command.expectedVersion = &input.ExpectedVersion
	return s.runAction(ctx, command, api.ActionApprove, func(t *transition) error {
		typeFee := t.row.Fee
		if input.Fee != nil {
			t.row.Fee = *input.Fee
		}
		if input.Note != nil {
			t.note = strings.TrimSpace(*input.Note)
		}

		if t.row.Fee > 0 && !s.PaymentsEnabled {
			return problem.New(api.ErrorCodePaymentsUnavailable, "fee is %d, but no payment gateway is configured", t.row.Fee)
		}
		if t.row.Fee > typeFee && t.note == "" {
			return problem.NewValidation(problem.Fields{"note": api.FieldErrorCodeRequired})
		}
		return nil
	})
}

// Return sends the application back to the resident, who may then change the listed items only.
func (s *Service) Return(ctx context.Context, command Command, input api.ReturnInput) (api.Application, error) {
	command.expectedVersion = &input.ExpectedVersion
	return s.runAction(ctx, command, api.ActionReturn, func(t *transition) error {
		if err := t.checkItemsExist(ctx, input.ReturnedItems); err != nil {
			return err
		}
		data, err := s.decryptPersonalData(t.row)
		if err != nil {
			return err
		}
		t.note = strings.TrimSpace(input.Note)
		t.row.ReturnedItems = addDependentItems(input.ReturnedItems)
		t.row.ReturnedVersion = t.row.Version
		t.row.PreviousValuesCiphertext, err = s.Keyring.EncryptJSON(mapItemValues(data))
		return err
	})
}

// Reject closes the application with a reason that the resident sees.
func (s *Service) Reject(ctx context.Context, command Command, input api.RejectInput) (api.Application, error) {
	command.expectedVersion = &input.ExpectedVersion
	return s.runAction(ctx, command, api.ActionReject, func(t *transition) error {
		t.note = strings.TrimSpace(input.RejectReason)
		t.row.RejectReason = new(t.note)
		return nil
	})
}

func (t *transition) checkItemsExist(ctx context.Context, returnedItems []string) error {
	revision, err := loadTypeRevision(ctx, t.tx, t.row)
	if err != nil {
		return err
	}
	knownItems := listItems(revision.Definition, t.row.Reason)
	fieldErrors := problem.Fields{}
	for index, item := range returnedItems {
		if !slices.Contains(knownItems, item) {
			fieldErrors[fmt.Sprintf("returnedItems.%d", index)] = api.FieldErrorCodeUnknownOption
		}
	}
	if len(fieldErrors) > 0 {
		return problem.NewValidation(fieldErrors)
	}
	return nil
}
