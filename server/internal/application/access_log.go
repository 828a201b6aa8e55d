package application

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lontar/server/internal/auth"
	"lontar/server/internal/database"
)

// LogStaffRead records that actor read an application or, when attachmentKind is not nil, one of
// its attachments. It records nothing for a resident.
func (s *Service) LogStaffRead(ctx context.Context, actor auth.Actor, applicationID uuid.UUID, attachmentKind *string) error {
	if !actor.IsStaff() {
		return nil
	}
	err := s.DB.InsertAccessLogEntry(ctx, database.InsertAccessLogEntryParams{
		StaffUID:       actor.UID,
		ApplicationID:  applicationID,
		AttachmentKind: attachmentKind,
		At:             s.Clock.Now(),
	})
	if err != nil {
		return fmt.Errorf("log staff read of application %s: %w", applicationID, err)
	}
	return nil
}
