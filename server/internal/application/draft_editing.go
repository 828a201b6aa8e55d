package application

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/catalog"
	"lontar/server/internal/database"
	"lontar/server/internal/problem"
)

// maxClockSkew bounds how long an edit from a device with a fast clock can outrank later edits.
const maxClockSkew = time.Minute

// UpdateDraft edits a Draft, or the flagged fields of a Returned application. A patch that is not
// newer than the stored copy changes nothing.
func (s *Service) UpdateDraft(ctx context.Context, actor auth.Actor, applicationID uuid.UUID, patch api.DraftPatch) (api.Application, error) {
	err := s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		row, err := lockEditable(ctx, tx, actor, applicationID)
		if err != nil {
			return err
		}
		return s.applyPatch(ctx, tx, row, patch)
	})
	if err != nil {
		return api.Application{}, err
	}
	return s.GetApplication(ctx, actor, applicationID)
}

// DeleteDraft deletes a draft, which detaches its attachments for the cleanup job.
func (s *Service) DeleteDraft(ctx context.Context, actor auth.Actor, applicationID uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		row, err := Lock(ctx, tx, &actor, applicationID)
		if err != nil {
			return err
		}
		if err := CheckAction(row, api.ActionDelete); err != nil {
			return err
		}
		if err := tx.DeleteDraft(ctx, applicationID); err != nil {
			return fmt.Errorf("delete draft %s: %w", applicationID, err)
		}
		return NotifyChange(ctx, tx, row)
	})
}

// LockForAttachmentChange locks an application until tx ends, and refuses unless its owner may
// now add or replace the attachment of kind.
func LockForAttachmentChange(ctx context.Context, tx *database.Tx, ownerUID, applicationID uuid.UUID, kind string) (database.Application, error) {
	row, err := lockEditable(ctx, tx, auth.Actor{UID: ownerUID, Role: api.RoleResident}, applicationID)
	if err != nil {
		return row, err
	}
	revision, err := loadTypeRevision(ctx, tx, row)
	if err != nil {
		return row, err
	}
	// The reason is not checked, because an upload can arrive before the patch that changes it.
	if !slices.Contains(listKinds(catalog.ListAttachments(revision.Definition)), kind) {
		return row, problem.NewValidation(problem.Fields{"kind": api.FieldErrorCodeUnknownOption})
	}
	if row.State == api.StateReturned && !slices.Contains(row.ReturnedItems, attachmentItemPrefix+kind) {
		return row, problem.NewValidation(problem.Fields{"kind": api.FieldErrorCodeNotReturned})
	}
	return row, nil
}

func lockEditable(ctx context.Context, tx *database.Tx, actor auth.Actor, applicationID uuid.UUID) (database.Application, error) {
	row, err := Lock(ctx, tx, &actor, applicationID)
	if err != nil {
		return row, err
	}
	if CheckAction(row, api.ActionEdit) != nil {
		return row, problem.New(api.ErrorCodeApplicationNotEditable, "application cannot be edited in state %s", row.State).
			WithParam("state", row.State)
	}
	return row, nil
}

func (s *Service) applyPatch(ctx context.Context, tx *database.Tx, row database.Application, patch api.DraftPatch) (err error) {
	if !patch.UpdatedAt.Truncate(updatedAtPrecision).After(row.UpdatedAt) {
		return nil
	}
	if row.State == api.StateReturned {
		if err := s.checkCorrection(row, patch); err != nil {
			return err
		}
	}
	if patch.Reason != nil {
		row.Reason = *patch.Reason
	}
	if patch.FormData != nil {
		if row.FormCiphertext, err = s.Keyring.EncryptJSON(*patch.FormData); err != nil {
			return err
		}
	}
	return saveRow(ctx, tx, row, s.clampEditTime(patch.UpdatedAt))
}

// clampEditTime also has a lower bound, because JSON cannot represent a time before the year 0.
func (s *Service) clampEditTime(editedAt time.Time) time.Time {
	earliest, latest := time.Unix(0, 0), s.Clock.Now().Add(maxClockSkew)
	switch {
	case editedAt.Before(earliest):
		return earliest
	case editedAt.After(latest):
		return latest
	default:
		return editedAt
	}
}
