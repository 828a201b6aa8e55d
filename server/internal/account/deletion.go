package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/database"
	"lontar/server/internal/problem"
)

// ListDeletionBlockers returns the applications that are open, or have a pending or refund_due Payment.
func (s *Service) ListDeletionBlockers(ctx context.Context, actor auth.Actor) (api.DeletionBlockerList, error) {
	rows, err := s.DB.ListDeletionBlockers(ctx, database.ListDeletionBlockersParams{UID: actor.UID, Now: s.Clock.Now()})
	if err != nil {
		return api.DeletionBlockerList{}, fmt.Errorf("list deletion blockers of user %s: %w", actor.UID, err)
	}
	blockers := make([]api.DeletionBlocker, len(rows))
	for index, row := range rows {
		blockers[index] = api.DeletionBlocker{
			ApplicationID: row.ID,
			Reference:     *row.Reference,
			TypeCode:      row.TypeCode,
			TypeName:      row.TypeName,
			State:         row.State,
		}
		if row.PaymentStatus != "" {
			blockers[index].PaymentStatus = new(api.PaymentStatus(row.PaymentStatus))
		}
	}
	return api.DeletionBlockerList{Items: blockers}, nil
}

// DeleteAccount erases the resident's personal data in one transaction. References, types, dates,
// amounts and the access log remain for the office's records, under a UID that identifies nobody.
func (s *Service) DeleteAccount(ctx context.Context, actor auth.Actor) error {
	// Submit takes the same user lock, so no application can become open after the check.
	err := auth.RunWithUserLock(ctx, s.DB, actor, func(tx *database.Tx) error {
		// Uploads and payments lock only their application.
		if err := tx.LockApplicationsOfUser(ctx, actor.UID); err != nil {
			return err
		}
		blockers, err := tx.ListDeletionBlockers(ctx, database.ListDeletionBlockersParams{UID: actor.UID, Now: s.Clock.Now()})
		if err != nil {
			return err
		}
		if len(blockers) > 0 {
			return problem.New(api.ErrorCodeAccountDeletionBlocked, "%d applications are open or have an unsettled payment", len(blockers))
		}
		return s.erasePersonalData(ctx, tx, actor.UID)
	})
	if err != nil {
		return fmt.Errorf("delete account %s: %w", actor.UID, err)
	}
	s.Logger.InfoContext(ctx, "account deleted", "actorUid", actor.UID)
	return nil
}

func (s *Service) erasePersonalData(ctx context.Context, tx *database.Tx, uid uuid.UUID) error {
	if err := s.Auth.DeleteSignInRows(ctx, tx, uid); err != nil {
		return err
	}
	if err := tx.EraseUser(ctx, database.EraseUserParams{ID: uid, DeletedAt: s.Clock.Now()}); err != nil {
		return err
	}
	for _, runQuery := range []func(context.Context, uuid.UUID) error{
		tx.DeleteAddressesOfUser,
		// The attachment cleanup job deletes the blobs of detached rows, and retries after an outage.
		tx.DetachAttachmentsOfUser,
		tx.DeleteDraftsOfUser,
		tx.EraseApplicationsOfUser,
		tx.DeleteApplicantNamesOfUser,
		tx.EraseStageEventNotesOfUser,
		tx.ErasePaymentDetailsOfUser,
	} {
		if err := runQuery(ctx, uid); err != nil {
			return err
		}
	}
	return nil
}
