package attachment

import (
	"context"
	"fmt"

	"lontar/server/api"
	"lontar/server/internal/database"
	"lontar/server/internal/problem"
)

const maxMegabytesPerResident = 200

// checkStorageLimit refuses a file of sizeBytes that would take the owner of parent past the limit.
// The file that it replaces in the slot of kind is not counted.
func checkStorageLimit(ctx context.Context, tx *database.Tx, parent database.Application, kind string, sizeBytes int) error {
	// The lock on parent does not serialize uploads to the owner's other applications.
	if err := tx.LockResidentStorage(ctx, parent.UID); err != nil {
		return fmt.Errorf("lock storage of user %s: %w", parent.UID, err)
	}
	usedBytes, err := tx.SumBytesInOtherSlots(ctx, database.SumBytesInOtherSlotsParams{
		UID:           parent.UID,
		ApplicationID: parent.ID,
		Kind:          kind,
	})
	if err != nil {
		return fmt.Errorf("sum attachment sizes of user %s: %w", parent.UID, err)
	}
	if usedBytes+int64(sizeBytes) > maxMegabytesPerResident<<20 {
		return problem.New(api.ErrorCodeStorageLimitReached, "attachments of one resident are limited to %d MB", maxMegabytesPerResident).
			WithParam("limit", maxMegabytesPerResident)
	}
	return nil
}
