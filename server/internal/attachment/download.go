package attachment

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/database"
	"lontar/server/internal/problem"
)

// GetAttachmentURL returns a signed download URL. A staff read is logged.
func (s *Service) GetAttachmentURL(ctx context.Context, actor auth.Actor, attachmentID uuid.UUID) (api.SignedURL, error) {
	if _, err := s.authorizeRead(ctx, actor, attachmentID); err != nil {
		return api.SignedURL{}, err
	}
	return s.signURL(http.MethodGet, attachmentID), nil
}

// DownloadAttachment returns the file of a signed request.
func (s *Service) DownloadAttachment(ctx context.Context, request SignedRequest) (File, error) {
	if err := s.verifyRequest(http.MethodGet, request); err != nil {
		return File{}, err
	}
	// Only an uploaded attachment gets a download URL, but it may have been detached since.
	row, err := s.DB.GetAttachmentWithOwner(ctx, request.AttachmentID)
	if err != nil {
		return File{}, convertLoadError(err, request.AttachmentID)
	}
	return s.loadFile(ctx, row.Attachment)
}

// ReadAttachment returns the file of an uploaded attachment. A staff read is logged.
func (s *Service) ReadAttachment(ctx context.Context, actor auth.Actor, attachmentID uuid.UUID) (File, error) {
	row, err := s.authorizeRead(ctx, actor, attachmentID)
	if err != nil {
		return File{}, err
	}
	return s.loadFile(ctx, row)
}

func (s *Service) authorizeRead(ctx context.Context, actor auth.Actor, attachmentID uuid.UUID) (database.Attachment, error) {
	row, err := s.getVisibleAttachment(ctx, actor, attachmentID)
	if err != nil {
		return row, err
	}
	if row.Status != api.AttachmentStatusUploaded {
		return row, problem.NewNotFound("attachment")
	}
	return row, s.Applications.LogStaffRead(ctx, actor, *row.ApplicationID, &row.Kind)
}

// getVisibleAttachment returns a resident's own attachment or, for staff, one that is not in a draft.
func (s *Service) getVisibleAttachment(ctx context.Context, actor auth.Actor, attachmentID uuid.UUID) (database.Attachment, error) {
	row, err := s.DB.GetVisibleAttachment(ctx, database.GetVisibleAttachmentParams{
		ID:       attachmentID,
		ActorUID: actor.UID,
		IsStaff:  actor.IsStaff(),
	})
	if err != nil {
		return row, convertLoadError(err, attachmentID)
	}
	return row, nil
}

func (s *Service) loadFile(ctx context.Context, row database.Attachment) (File, error) {
	content, err := s.readBlob(ctx, *row.StorageKey)
	if err != nil {
		return File{}, fmt.Errorf("read attachment %s: %w", row.ID, err)
	}
	return File{Mime: row.Mime, Content: content}, nil
}

func convertLoadError(err error, attachmentID uuid.UUID) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return problem.NewNotFound("attachment")
	}
	return fmt.Errorf("load attachment %s: %w", attachmentID, err)
}
