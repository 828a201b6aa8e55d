package attachment

import (
	"context"
	"fmt"
	"time"

	"lontar/server/internal/database"
	"lontar/server/internal/jobs"
)

const (
	cleanupInterval  = time.Minute
	cleanupBatchSize = 100
	// abandonedUploadAge exceeds signedURLLifetime plus the longest transfer that the listener allows.
	abandonedUploadAge = time.Hour
)

// RegisterJobs schedules DeleteUnusedAttachments.
func (s *Service) RegisterJobs(queue *jobs.Queue) {
	queue.AddPeriodicTask("delete_unused_attachments", cleanupInterval, s.DeleteUnusedAttachments)
}

// DeleteUnusedAttachments erases detached attachments and abandoned uploads, with their blobs.
// A row whose blob cannot be deleted stays for the next run, and does not block the other rows.
func (s *Service) DeleteUnusedAttachments(ctx context.Context) error {
	batch := database.ListUnusedAttachmentsParams{
		AbandonedBefore: s.Clock.Now().Add(-abandonedUploadAge),
		RowLimit:        cleanupBatchSize,
	}
	var lastErr error
	for {
		rows, err := s.DB.ListUnusedAttachments(ctx, batch)
		if err != nil {
			return fmt.Errorf("list unused attachments: %w", err)
		}
		if len(rows) == 0 {
			return lastErr
		}
		for _, row := range rows {
			if err := s.deleteBlobAndRow(ctx, row); err != nil {
				lastErr = fmt.Errorf("delete attachment %s: %w", row.ID, err)
			}
			batch.AfterID = row.ID
		}
	}
}

// deleteBlobAndRow deletes the row last, because it is the only record of the blob.
func (s *Service) deleteBlobAndRow(ctx context.Context, row database.ListUnusedAttachmentsRow) error {
	if row.StorageKey != nil {
		if err := s.Blobs.Delete(ctx, *row.StorageKey); err != nil {
			return err
		}
	}
	_, err := s.DB.DeleteUnusedAttachment(ctx, row.ID)
	return err
}
