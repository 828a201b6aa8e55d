package application

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"lontar/server/api"
	"lontar/server/internal/database"
)

// ChangeChannel is the PostgreSQL notification channel that carries each Change as JSON.
const ChangeChannel = "application_changes"

// Change tells every replica that an application changed, and who may know it.
type Change struct {
	ApplicationID uuid.UUID `json:"applicationId"`
	Version       int       `json:"version"`
	// OwnerUID is nil for a change that the owner cannot see.
	OwnerUID         *uuid.UUID `json:"ownerUid"`
	IsVisibleToStaff bool       `json:"isVisibleToStaff"`
}

// NotifyChange announces a change to row, its attachments or its payments when tx commits.
func NotifyChange(ctx context.Context, tx *database.Tx, row database.Application) error {
	return publishChange(ctx, tx, Change{
		ApplicationID:    row.ID,
		Version:          row.Version,
		OwnerUID:         &row.UID,
		IsVisibleToStaff: row.State != api.StateDraft,
	})
}

func publishChange(ctx context.Context, tx *database.Tx, change Change) error {
	payload, err := json.Marshal(change)
	if err != nil {
		return fmt.Errorf("encode change of application %s: %w", change.ApplicationID, err)
	}
	err = tx.NotifyListeners(ctx, database.NotifyListenersParams{Channel: ChangeChannel, Payload: string(payload)})
	if err != nil {
		return fmt.Errorf("publish change of application %s: %w", change.ApplicationID, err)
	}
	return nil
}
