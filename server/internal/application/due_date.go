package application

import (
	"context"
	"time"

	"lontar/server/internal/catalog"
	"lontar/server/internal/database"
)

// restartServicePeriod sets the due date to the type's service days from now.
func (t *transition) restartServicePeriod(ctx context.Context) error {
	revision, err := loadTypeRevision(ctx, t.tx, t.row)
	if err != nil {
		return err
	}
	office, err := catalog.LoadOffice(ctx, t.tx.Queries)
	if err != nil {
		return err
	}
	t.row.DueAt = new(catalog.AddWorkingDays(office, t.now, revision.Definition.ServiceDays))
	return nil
}

// getVisibleDueAt returns the due date while the next step is the office's, and nil otherwise.
func getVisibleDueAt(row database.Application) *time.Time {
	if !row.IsOpen || row.IsWaitingForResident || row.ReadyAt != nil {
		return nil
	}
	return row.DueAt
}
