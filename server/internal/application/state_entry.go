package application

import (
	"context"
	"fmt"
	"slices"

	"lontar/server/api"
	"lontar/server/internal/database"
	"lontar/server/internal/normalize"
)

// notifiedStates are those in which the resident must act, and the outcomes that they wait for.
var notifiedStates = []api.State{
	api.StateReturned, api.StateAwaitingPayment, api.StatePaid,
	api.StateReadyForPickup, api.StateDispatched, api.StateRejected,
}

// enterState moves the transition's row to state, writes the StageEvent and enqueues its notification.
func (s *Service) enterState(ctx context.Context, t *transition, state api.State) error {
	previousState := t.row.State
	t.row.State = state
	if err := t.applyEntryEffects(ctx); err != nil {
		return err
	}
	eventID, err := t.insertStageEvent(ctx, previousState)
	if err != nil {
		return fmt.Errorf("insert stage event: %w", err)
	}
	t.note = ""

	if !slices.Contains(notifiedStates, state) {
		return nil
	}
	return s.Jobs.Enqueue(ctx, t.tx, NotificationArgs{StageEventID: eventID})
}

// applyEntryEffects sets the columns that depend on the state alone, whichever action led to it.
func (t *transition) applyEntryEffects(ctx context.Context) error {
	t.row.LeaseOfficerUID, t.row.LeaseExpiresAt = nil, nil

	switch t.row.State {
	case api.StateSubmitted, api.StateResubmitted, api.StatePaid:
		return t.restartServicePeriod(ctx)
	case api.StateApproved, api.StateRejected, api.StateCancelled:
		t.row.ReturnedItems, t.row.PreviousValuesCiphertext = []string{}, nil
	case api.StateDispatched:
		t.row.ReadyAt = &t.now
	case api.StateReadyForPickup:
		t.row.ReadyAt = &t.now
		return t.assignPickupCode(ctx)
	}
	return nil
}

func (t *transition) insertStageEvent(ctx context.Context, previousState api.State) (int64, error) {
	event := database.InsertStageEventParams{
		ApplicationID:  t.row.ID,
		FromState:      previousState,
		ToState:        t.row.State,
		Note:           t.note,
		ReturnedItems:  []string{},
		IdempotencyKey: normalize.ConvertEmptyToNil(t.command.IdempotencyKey),
		At:             t.now,
	}
	if t.command.Actor != nil {
		event.ActorUID = &t.command.Actor.UID
	}
	if t.row.State == api.StateReturned {
		event.ReturnedItems = t.row.ReturnedItems
	}
	return t.tx.InsertStageEvent(ctx, event)
}
