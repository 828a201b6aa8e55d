package attachment

import (
	"context"
	"fmt"
	"io"
	"net/http"

	"github.com/google/uuid"

	"lontar/server/api"
	"lontar/server/internal/application"
	"lontar/server/internal/database"
	"lontar/server/internal/problem"
)

// UploadAttachment stores body as the file of a signed request. It holds no database connection
// while it reads body or writes the blob, so it checks the upload before the transfer and again after.
func (s *Service) UploadAttachment(ctx context.Context, request SignedRequest, body io.Reader) (api.Attachment, error) {
	if err := s.verifyRequest(http.MethodPut, request); err != nil {
		return api.Attachment{}, err
	}
	ownerUID, err := s.startTransfer(ctx, request.AttachmentID)
	if err != nil {
		return api.Attachment{}, fmt.Errorf("start transfer of attachment %s: %w", request.AttachmentID, err)
	}
	row, err := s.transferFile(ctx, request.AttachmentID, ownerUID, body)
	if err != nil {
		s.markFailed(ctx, request.AttachmentID)
		return api.Attachment{}, fmt.Errorf("store attachment %s: %w", request.AttachmentID, err)
	}
	return application.ConvertAttachment(row), nil
}

func (s *Service) startTransfer(ctx context.Context, attachmentID uuid.UUID) (ownerUID uuid.UUID, err error) {
	err = s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		parent, _, err := lockUpload(ctx, tx, attachmentID)
		if err != nil {
			return err
		}
		ownerUID = parent.UID
		return tx.SetUnfinishedUploadStatus(ctx, database.SetUnfinishedUploadStatusParams{
			ID:     attachmentID,
			Status: api.AttachmentStatusUploading,
		})
	})
	return ownerUID, err
}

func (s *Service) transferFile(ctx context.Context, attachmentID, ownerUID uuid.UUID, body io.Reader) (database.Attachment, error) {
	memory := s.memory.newReservation(ownerUID)
	defer memory.release()
	file, err := readFile(body, memory)
	if err != nil {
		return database.Attachment{}, err
	}
	storageKey, err := s.stageBlob(ctx, file)
	if err != nil {
		return database.Attachment{}, err
	}
	var row database.Attachment
	err = s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		row, err = s.completeUpload(ctx, tx, attachmentID, storageKey, file)
		return err
	})
	return row, err
}

func (s *Service) completeUpload(ctx context.Context, tx *database.Tx, attachmentID, storageKey uuid.UUID, file receivedFile) (database.Attachment, error) {
	parent, row, err := lockUpload(ctx, tx, attachmentID)
	if err != nil {
		return row, err
	}
	if err := checkStorageLimit(ctx, tx, parent, row.Kind, len(file.content)); err != nil {
		return row, err
	}
	if err := unstageBlob(ctx, tx, storageKey); err != nil {
		return row, err
	}
	err = tx.DetachUploadedAttachment(ctx, database.DetachUploadedAttachmentParams{ApplicationID: &parent.ID, Kind: row.Kind})
	if err != nil {
		return row, err
	}
	row, err = tx.CompleteUpload(ctx, database.CompleteUploadParams{
		ID:                 attachmentID,
		StorageKey:         &storageKey,
		Mime:               file.mediaType,
		SizeBytes:          len(file.content),
		UploadedAt:         new(s.Clock.Now()),
		ApplicationVersion: parent.Version,
	})
	if err != nil {
		return row, err
	}
	return row, application.NotifyChange(ctx, tx, parent)
}

// lockUpload locks an unfinished upload whose slot is editable. It locks the application first,
// as every other writer does, which prevents deadlocks.
func lockUpload(ctx context.Context, tx *database.Tx, attachmentID uuid.UUID) (parent database.Application, row database.Attachment, err error) {
	unlocked, err := tx.GetAttachmentWithOwner(ctx, attachmentID)
	if err != nil {
		return parent, row, convertLoadError(err, attachmentID)
	}
	parent, err = application.LockForAttachmentChange(ctx, tx, unlocked.OwnerUID, *unlocked.Attachment.ApplicationID, unlocked.Attachment.Kind)
	if err != nil {
		return parent, row, err
	}
	row, err = tx.LockAttachment(ctx, attachmentID)
	if err != nil {
		return parent, row, convertLoadError(err, attachmentID)
	}
	if row.Status == api.AttachmentStatusUploaded {
		return parent, row, problem.New(api.ErrorCodeUploadCompleted, "attachment %s is already uploaded", attachmentID)
	}
	return parent, row, nil
}

func (s *Service) markFailed(ctx context.Context, attachmentID uuid.UUID) {
	// The usual cause is a dropped connection, which has cancelled ctx.
	err := s.DB.SetUnfinishedUploadStatus(context.WithoutCancel(ctx), database.SetUnfinishedUploadStatusParams{
		ID:     attachmentID,
		Status: api.AttachmentStatusFailed,
	})
	if err != nil {
		s.Logger.ErrorContext(ctx, "mark upload as failed", "attachmentId", attachmentID, "error", err)
	}
}
