package application

import (
	"context"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/catalog"
	"lontar/server/internal/database"
)

// Submit validates a draft, snapshots the applicant and the type, and records the resident's consent.
func (s *Service) Submit(ctx context.Context, command Command) (api.Application, error) {
	// The user's lock orders two drafts of one type, so the second finds the first open.
	err := auth.RunWithUserLock(ctx, s.DB, *command.Actor, func(tx *database.Tx) error {
		return s.performTransition(ctx, tx, command, api.ActionSubmit, func(t *transition) error {
			return s.applyFirstSubmission(ctx, t)
		})
	})
	if err != nil {
		return api.Application{}, err
	}
	return s.GetApplication(ctx, *command.Actor, command.ApplicationID)
}

// Resubmit validates the corrections and returns the application to its position in the queue.
func (s *Service) Resubmit(ctx context.Context, command Command) (api.Application, error) {
	return s.runAction(ctx, command, api.ActionResubmit, func(t *transition) error {
		revision, err := loadTypeRevision(ctx, t.tx, t.row)
		if err != nil {
			return err
		}
		content, err := s.buildSubmission(ctx, t, revision.Definition)
		if err != nil {
			return err
		}
		if err := s.storeSubmission(ctx, t, content); err != nil {
			return err
		}
		return t.runAutoChecks(ctx, content)
	})
}

// Cancel withdraws an application that is not paid yet.
func (s *Service) Cancel(ctx context.Context, command Command) (api.Application, error) {
	return s.runAction(ctx, command, api.ActionCancel, applyNoInput)
}

func (s *Service) applyFirstSubmission(ctx context.Context, t *transition) error {
	revision, err := loadTypeRevision(ctx, t.tx, t.row)
	if err != nil {
		return err
	}
	if err := checkTypeAvailable(ctx, t.tx, t.row.UID, revision.Definition); err != nil {
		return err
	}
	content, err := s.buildSubmission(ctx, t, revision.Definition)
	if err != nil {
		return err
	}
	t.row.TypeRevision = new(int32(revision.Revision))
	t.row.Fee = revision.Definition.Fee
	t.row.ConsentNoticeVersion = new(catalog.PrivacyNoticeVersion)
	t.row.SubmittedAt = &t.now
	if err := s.storeSubmission(ctx, t, content); err != nil {
		return err
	}

	// The reference counter stays locked until commit, so the duplicate check that follows sees
	// every earlier submission of this type.
	if err := t.assignReference(ctx, content); err != nil {
		return err
	}
	return t.runAutoChecks(ctx, content)
}
