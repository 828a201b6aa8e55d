package application

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lontar/server/internal/auth"
	"lontar/server/internal/database"
	"lontar/server/internal/problem"
)

// updatedAtPrecision is that of a JavaScript date, so the app can echo updatedAt exactly.
const updatedAtPrecision = time.Millisecond

// Lock locks an application until tx ends. A resident reaches only their own applications; staff
// and a nil actor reach every application except a draft.
func Lock(ctx context.Context, tx *database.Tx, actor *auth.Actor, applicationID uuid.UUID) (database.Application, error) {
	row, err := tx.LockApplication(ctx, database.LockApplicationParams{ID: applicationID, OwnerUID: getOwnerFilter(actor)})
	if errors.Is(err, pgx.ErrNoRows) {
		return row, problem.NewNotFound("application")
	}
	if err != nil {
		return row, fmt.Errorf("lock application %s: %w", applicationID, err)
	}
	return row, nil
}

func getOwnerFilter(actor *auth.Actor) *uuid.UUID {
	if actor == nil || actor.IsStaff() {
		return nil
	}
	return &actor.UID
}

// loadTypeRevision returns the current revision for a draft, otherwise the one stored at submit.
func loadTypeRevision(ctx context.Context, tx *database.Tx, row database.Application) (database.DocumentTypeRevision, error) {
	revision, err := tx.GetApplicationType(ctx, database.GetApplicationTypeParams{TypeID: row.TypeID, TypeRevision: row.TypeRevision})
	if err != nil {
		return revision, fmt.Errorf("load document type of application %s: %w", row.ID, err)
	}
	return revision, nil
}

// saveRow writes a locked row as its next version and announces the change.
func saveRow(ctx context.Context, tx *database.Tx, row database.Application, updatedAt time.Time) error {
	row.Version++
	err := tx.UpdateApplication(ctx, database.UpdateApplicationParams{
		ID:                       row.ID,
		TypeRevision:             row.TypeRevision,
		Reference:                row.Reference,
		Reason:                   row.Reason,
		State:                    row.State,
		Version:                  row.Version,
		ConsentNoticeVersion:     row.ConsentNoticeVersion,
		NIKFormatOk:              row.NIKFormatOk,
		AgeOk:                    row.AgeOk,
		DuplicateReference:       row.DuplicateReference,
		ReturnedItems:            row.ReturnedItems,
		ReturnedVersion:          row.ReturnedVersion,
		Fee:                      row.Fee,
		Fulfilment:               row.Fulfilment,
		PickupCode:               row.PickupCode,
		LeaseOfficerUID:          row.LeaseOfficerUID,
		LeaseExpiresAt:           row.LeaseExpiresAt,
		IdempotencyKey:           row.IdempotencyKey,
		DueAt:                    row.DueAt,
		SubmittedAt:              row.SubmittedAt,
		ReadyAt:                  row.ReadyAt,
		UpdatedAt:                updatedAt.Truncate(updatedAtPrecision),
		FormCiphertext:           row.FormCiphertext,
		ApplicantCiphertext:      row.ApplicantCiphertext,
		AddressCiphertext:        row.AddressCiphertext,
		PreviousValuesCiphertext: row.PreviousValuesCiphertext,
		NIKIndex:                 row.NIKIndex,
		AddressID:                row.AddressID,
		Courier:                  row.Courier,
		TrackingNo:               row.TrackingNo,
		CollectedBy:              row.CollectedBy,
		RejectReason:             row.RejectReason,
	})
	if err != nil {
		return fmt.Errorf("update application %s: %w", row.ID, err)
	}
	return NotifyChange(ctx, tx, row)
}
