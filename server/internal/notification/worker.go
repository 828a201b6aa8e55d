package notification

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"lontar/server/internal/application"
	"lontar/server/internal/catalog"
	"lontar/server/internal/identifier"
	"lontar/server/internal/jobs"
)

// RegisterJobs adds the worker for the jobs that transitions enqueue.
func (s *Service) RegisterJobs(queue *jobs.Queue) {
	jobs.AddWorker(queue, s.sendStateMessage)
}

// sendStateMessage sends nothing for an obsolete event, so a retry after an outage never asks the
// resident for something that they have done since.
func (s *Service) sendStateMessage(ctx context.Context, args application.NotificationArgs) error {
	event, err := s.DB.GetNotificationEvent(ctx, args.StageEventID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("load stage event %d: %w", args.StageEventID, err)
	}
	method := identifier.GetMethod(*event.Identifier)
	sender, ok := s.Senders[method]
	if !ok {
		s.Logger.WarnContext(ctx, "notification has no sender", "stageEventId", args.StageEventID, "method", method)
		return nil
	}
	office, err := catalog.LoadOffice(ctx, s.DB.Queries)
	if err != nil {
		return err
	}
	subject, body := composeStateMessage(event, office, method)
	if err := sender.SendMessage(ctx, *event.Identifier, subject, body); err != nil {
		return fmt.Errorf("send notification of stage event %d: %w", args.StageEventID, err)
	}
	return nil
}
