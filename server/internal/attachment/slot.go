package attachment

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"lontar/server/api"
	"lontar/server/internal/application"
	"lontar/server/internal/auth"
	"lontar/server/internal/database"
	"lontar/server/internal/problem"
)

// CreateAttachment starts an upload to a slot, and voids the slot's earlier unfinished upload.
// The slot keeps its uploaded file until UploadAttachment has stored the replacement.
func (s *Service) CreateAttachment(ctx context.Context, actor auth.Actor, applicationID uuid.UUID, input api.AttachmentInput) (api.AttachmentUpload, error) {
	mediaType, err := validateFile(input.Mime, input.SizeBytes)
	if err != nil {
		return api.AttachmentUpload{}, err
	}
	attachmentID := uuid.New()
	err = s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		parent, err := application.LockForAttachmentChange(ctx, tx, actor.UID, applicationID, input.Kind)
		if err != nil {
			return err
		}
		if err := checkStorageLimit(ctx, tx, parent, input.Kind, input.SizeBytes); err != nil {
			return err
		}
		err = tx.DeleteUnfinishedUpload(ctx, database.DeleteUnfinishedUploadParams{ApplicationID: &applicationID, Kind: input.Kind})
		if err != nil {
			return err
		}
		return tx.InsertUpload(ctx, database.InsertUploadParams{
			ID:            attachmentID,
			ApplicationID: &applicationID,
			Kind:          input.Kind,
			Mime:          mediaType,
			SizeBytes:     input.SizeBytes,
			CreatedAt:     s.Clock.Now(),
		})
	})
	if err != nil {
		return api.AttachmentUpload{}, fmt.Errorf("create attachment of application %s: %w", applicationID, err)
	}
	signedURL := s.signURL(http.MethodPut, attachmentID)
	return api.AttachmentUpload{ID: attachmentID, UploadURL: signedURL.URL, ExpiresAt: signedURL.ExpiresAt}, nil
}

// DeleteAttachment detaches an attachment from its draft. DeleteUnusedAttachments erases its blob.
func (s *Service) DeleteAttachment(ctx context.Context, actor auth.Actor, attachmentID uuid.UUID) error {
	row, err := s.getVisibleAttachment(ctx, actor, attachmentID)
	if err != nil {
		return err
	}
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		parent, err := application.Lock(ctx, tx, &actor, *row.ApplicationID)
		if err != nil {
			return err
		}
		if parent.State != api.StateDraft {
			return problem.New(api.ErrorCodeApplicationNotEditable, "state is %s, expected %s", parent.State, api.StateDraft).
				WithParam("state", parent.State)
		}
		if err := tx.DetachAttachment(ctx, attachmentID); err != nil {
			return fmt.Errorf("detach attachment %s: %w", attachmentID, err)
		}
		return application.NotifyChange(ctx, tx, parent)
	})
}
