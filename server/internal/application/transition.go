package application

import (
	"context"
	"fmt"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/database"
	"lontar/server/internal/normalize"
	"lontar/server/internal/problem"
)

const maxIdempotencyKeyLength = 100

// Command identifies one request to act on an application.
type Command struct {
	ApplicationID uuid.UUID
	// Actor is nil when the server acts, as it does when a payment settles.
	Actor *auth.Actor
	// IdempotencyKey is optional. A command that repeats a recorded key writes nothing.
	IdempotencyKey string

	expectedVersion *int
}

// transition is an action in progress. Its row is locked, and is saved when the action succeeds.
type transition struct {
	tx      *database.Tx
	command Command
	row     database.Application
	now     time.Time
	// note is stored on the first StageEvent of the transition.
	note string
}

// applyFunc validates the input of one action and writes it to the transition's row.
type applyFunc func(t *transition) error

// Transition performs an action that takes no input, inside the caller's transaction.
func (s *Service) Transition(ctx context.Context, tx *database.Tx, command Command, action api.Action) error {
	return s.performTransition(ctx, tx, command, action, applyNoInput)
}

func applyNoInput(*transition) error { return nil }

// runAction performs an action in its own transaction and returns the result as the actor sees it.
func (s *Service) runAction(ctx context.Context, command Command, action api.Action, apply applyFunc) (api.Application, error) {
	err := s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		return s.performTransition(ctx, tx, command, action, apply)
	})
	if err != nil {
		return api.Application{}, err
	}
	return s.GetApplication(ctx, *command.Actor, command.ApplicationID)
}

// performTransition is the only function that changes the state of an application.
func (s *Service) performTransition(ctx context.Context, tx *database.Tx, command Command, action api.Action, apply applyFunc) error {
	row, err := Lock(ctx, tx, command.Actor, command.ApplicationID)
	if err != nil {
		return err
	}
	t := &transition{tx: tx, command: command, row: row, now: s.Clock.Now()}

	if isRepeat, err := t.isRepeat(ctx); err != nil || isRepeat {
		return err
	}
	if err := t.checkVersion(); err != nil {
		return err
	}
	if err := CheckAction(row, action); err != nil {
		return err
	}
	if err := apply(t); err != nil {
		return err
	}

	target := getStateRule(action).target
	if target == "" {
		t.row.IdempotencyKey = normalize.ConvertEmptyToNil(command.IdempotencyKey)
	}
	for state := target; state != ""; state = getAutomaticTarget(t.row) {
		if err := s.enterState(ctx, t, state); err != nil {
			return fmt.Errorf("move application %s to %s: %w", row.ID, state, err)
		}
	}
	return saveRow(ctx, tx, t.row, t.now)
}

func (t *transition) isRepeat(ctx context.Context) (bool, error) {
	key := t.command.IdempotencyKey
	if key == "" {
		return false, nil
	}
	if utf8.RuneCountInString(key) > maxIdempotencyKeyLength {
		fields := problem.Fields{"Idempotency-Key": api.FieldErrorCodeTooLong}
		return false, problem.NewValidation(fields).WithParam("limit", maxIdempotencyKeyLength)
	}
	if t.row.IdempotencyKey != nil && *t.row.IdempotencyKey == key {
		return true, nil
	}
	hasEvent, err := t.tx.HasStageEventWithKey(ctx, database.HasStageEventWithKeyParams{
		ApplicationID:  t.row.ID,
		IdempotencyKey: &key,
	})
	if err != nil {
		return false, fmt.Errorf("find idempotency key of application %s: %w", t.row.ID, err)
	}
	return hasEvent, nil
}

func (t *transition) checkVersion() error {
	expectedVersion := t.command.expectedVersion
	if expectedVersion == nil || *expectedVersion == t.row.Version {
		return nil
	}
	return problem.New(api.ErrorCodeVersionConflict, "expectedVersion is %d, but version is %d", *expectedVersion, t.row.Version).
		WithParam("state", t.row.State)
}
