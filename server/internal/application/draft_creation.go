package application

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/catalog"
	"lontar/server/internal/database"
	"lontar/server/internal/problem"
)

const maxDraftCount = 20

// CreateDraft stores a draft without validating its form, so that an autosave never fails on a
// half-typed value. It is idempotent on input.ID.
func (s *Service) CreateDraft(ctx context.Context, actor auth.Actor, input api.DraftInput) (api.Application, error) {
	err := auth.RunWithUserLock(ctx, s.DB, actor, func(tx *database.Tx) error {
		row, err := Lock(ctx, tx, &actor, input.ID)
		if problem.HasCode(err, api.ErrorCodeNotFound) {
			return s.insertDraft(ctx, tx, actor, input)
		}
		if err != nil {
			return err
		}
		return s.repeatDraftCreation(ctx, tx, row, input)
	})
	if err != nil {
		return api.Application{}, err
	}
	return s.GetApplication(ctx, actor, input.ID)
}

// repeatDraftCreation handles a retry after a lost response, which can carry newer edits.
func (s *Service) repeatDraftCreation(ctx context.Context, tx *database.Tx, row database.Application, input api.DraftInput) error {
	if row.TypeID != input.TypeID {
		return problem.NewValidation(problem.Fields{"id": api.FieldErrorCodeDuplicate})
	}
	if row.State != api.StateDraft || input.UpdatedAt == nil {
		return nil
	}
	return s.applyPatch(ctx, tx, row, api.DraftPatch{UpdatedAt: *input.UpdatedAt, Reason: &input.Reason, FormData: &input.FormData})
}

func (s *Service) insertDraft(ctx context.Context, tx *database.Tx, actor auth.Actor, input api.DraftInput) error {
	revision, err := catalog.LoadDocumentType(ctx, tx.Queries, input.TypeID)
	if problem.HasCode(err, api.ErrorCodeNotFound) {
		return problem.NewValidation(problem.Fields{"typeId": api.FieldErrorCodeUnknownOption})
	}
	if err != nil {
		return err
	}
	if err := checkTypeAvailable(ctx, tx, actor.UID, revision.Definition); err != nil {
		return err
	}
	if err := checkDraftLimit(ctx, tx, actor.UID); err != nil {
		return err
	}

	draft := database.InsertDraftParams{ID: input.ID, UID: actor.UID, TypeID: input.TypeID, Reason: input.Reason, CreatedAt: s.Clock.Now()}
	editedAt := draft.CreatedAt
	if input.UpdatedAt != nil {
		editedAt = *input.UpdatedAt
	}
	draft.UpdatedAt = s.clampEditTime(editedAt).Truncate(updatedAtPrecision)
	if draft.FormCiphertext, err = s.Keyring.EncryptJSON(input.FormData); err != nil {
		return err
	}
	row, err := tx.InsertDraft(ctx, draft)
	// The ID belongs to another resident.
	if database.IsUniqueViolation(err, "applications_pkey") {
		return problem.NewNotFound("application")
	}
	if err != nil {
		return fmt.Errorf("insert draft %s: %w", input.ID, err)
	}
	return NotifyChange(ctx, tx, row)
}

// checkTypeAvailable refuses a type that is inactive, or of which the resident has an open application.
func checkTypeAvailable(ctx context.Context, tx *database.Tx, uid uuid.UUID, documentType api.DocumentType) error {
	if !documentType.Active {
		return problem.New(api.ErrorCodeDocumentTypeInactive, "document type %s is inactive", documentType.ID)
	}
	openApplication, err := tx.GetOpenApplication(ctx, database.GetOpenApplicationParams{UID: uid, TypeID: documentType.ID})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find open application of user %s: %w", uid, err)
	}
	return problem.New(api.ErrorCodeOpenApplicationExists, "open application exists for document type %s", documentType.ID).
		WithParam("applicationId", openApplication.ID).
		WithParam("reference", *openApplication.Reference)
}

func checkDraftLimit(ctx context.Context, tx *database.Tx, uid uuid.UUID) error {
	draftCount, err := tx.CountDrafts(ctx, uid)
	if err != nil {
		return fmt.Errorf("count drafts of user %s: %w", uid, err)
	}
	if draftCount >= maxDraftCount {
		return problem.New(api.ErrorCodeDraftLimitReached, "a resident can keep at most %d drafts", maxDraftCount).
			WithParam("limit", maxDraftCount)
	}
	return nil
}
