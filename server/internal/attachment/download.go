package attachment

import (
	"bytes"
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

// Download is the plaintext of an attachment. It counts against the memory budget until Close.
type Download struct {
	*bytes.Reader
	Mime   string
	memory *reservation
}

// Close releases the download's memory reservation.
func (d *Download) Close() error {
	d.memory.release()
	return nil
}

// GetAttachmentURL returns a signed download URL. A staff read is logged.
func (s *Service) GetAttachmentURL(ctx context.Context, actor auth.Actor, attachmentID uuid.UUID) (api.SignedURL, error) {
	if err := s.authorizeRead(ctx, actor, attachmentID); err != nil {
		return api.SignedURL{}, err
	}
	return s.signURL(http.MethodGet, attachmentID), nil
}

// OpenSignedAttachment opens the file of a signed request.
func (s *Service) OpenSignedAttachment(ctx context.Context, request SignedRequest) (*Download, error) {
	if err := s.verifyRequest(http.MethodGet, request); err != nil {
		return nil, err
	}
	return s.openDownload(ctx, request.AttachmentID)
}

// OpenAttachment opens the file of an uploaded attachment. A staff read is logged.
func (s *Service) OpenAttachment(ctx context.Context, actor auth.Actor, attachmentID uuid.UUID) (*Download, error) {
	if err := s.authorizeRead(ctx, actor, attachmentID); err != nil {
		return nil, err
	}
	return s.openDownload(ctx, attachmentID)
}

func (s *Service) authorizeRead(ctx context.Context, actor auth.Actor, attachmentID uuid.UUID) error {
	row, err := s.getVisibleAttachment(ctx, actor, attachmentID)
	if err != nil {
		return err
	}
	if row.Status != api.AttachmentStatusUploaded {
		return problem.NewNotFound("attachment")
	}
	return s.Applications.LogStaffRead(ctx, actor, *row.ApplicationID, &row.Kind)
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

// openDownload requires an attachment that was uploaded. It may have been detached since.
func (s *Service) openDownload(ctx context.Context, attachmentID uuid.UUID) (*Download, error) {
	row, err := s.DB.GetAttachmentWithOwner(ctx, attachmentID)
	if err != nil {
		return nil, convertLoadError(err, attachmentID)
	}
	memory := s.memory.newReservation(row.OwnerUID)
	if err := memory.addBytes(row.Attachment.SizeBytes); err != nil {
		return nil, err
	}
	content, err := s.readBlob(ctx, *row.Attachment.StorageKey)
	if err != nil {
		memory.release()
		return nil, fmt.Errorf("read attachment %s: %w", attachmentID, err)
	}
	return &Download{Reader: bytes.NewReader(content), Mime: row.Attachment.Mime, memory: memory}, nil
}

func convertLoadError(err error, attachmentID uuid.UUID) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return problem.NewNotFound("attachment")
	}
	return fmt.Errorf("load attachment %s: %w", attachmentID, err)
}
