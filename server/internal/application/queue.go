package application

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/database"
	"lontar/server/internal/pagination"
	"lontar/server/internal/problem"
)

type queueKey struct {
	IsWaitingForResident bool
	SubmittedAt          time.Time
	ID                   uuid.UUID
}

// ListQueue returns one segment by first submission. Applications that wait for the resident come last.
func (s *Service) ListQueue(ctx context.Context, actor auth.Actor, params api.ListQueueParams) (api.QueuePage, error) {
	var page api.QueuePage
	request, err := pagination.ParseRequest(params.Cursor, params.Limit, queueKey{})
	if err != nil {
		return page, err
	}
	segment := api.QueueSegmentReview
	if params.Segment != nil {
		segment = *params.Segment
	}
	if !segment.Valid() {
		return page, problem.NewValidation(problem.Fields{"segment": api.FieldErrorCodeInvalid})
	}

	entries, err := s.DB.ListQueue(ctx, database.ListQueueParams{
		Segment:          string(segment),
		TypeID:           params.TypeID,
		FlaggedOnly:      params.Flagged != nil && *params.Flagged,
		AfterIsWaiting:   request.After.IsWaitingForResident,
		AfterSubmittedAt: request.After.SubmittedAt,
		AfterID:          request.After.ID,
		RowLimit:         request.RowLimit(),
	})
	if err != nil {
		return page, fmt.Errorf("list queue segment %s: %w", segment, err)
	}
	if entries, page.NextCursor, err = pagination.TrimRows(request, entries, getQueueKey); err != nil {
		return page, err
	}
	page.Items = make([]api.QueueItem, len(entries))
	for index, entry := range entries {
		if page.Items[index], err = s.convertQueueItem(entry, actor); err != nil {
			return page, err
		}
	}
	page.Counts, err = s.countQueue(ctx)
	return page, err
}

func getQueueKey(entry database.ListQueueRow) queueKey {
	row := entry.Application
	return queueKey{IsWaitingForResident: row.IsWaitingForResident, SubmittedAt: *row.SubmittedAt, ID: row.ID}
}

func (s *Service) countQueue(ctx context.Context) (api.QueueCounts, error) {
	counts, err := s.DB.CountQueue(ctx, s.Clock.Now())
	if err != nil {
		return api.QueueCounts{}, fmt.Errorf("count queue segments: %w", err)
	}
	return api.QueueCounts{
		Review:       counts.Review,
		Overdue:      counts.Overdue,
		Production:   counts.Production,
		ReadyToPrint: counts.ReadyToPrint,
		Delivery:     counts.Delivery,
	}, nil
}

func (s *Service) convertQueueItem(entry database.ListQueueRow, actor auth.Actor) (api.QueueItem, error) {
	row := entry.Application
	var applicant api.Applicant
	if err := s.Keyring.DecryptJSON(row.ApplicantCiphertext, &applicant); err != nil {
		return api.QueueItem{}, fmt.Errorf("decrypt applicant of application %s: %w", row.ID, err)
	}
	now := s.Clock.Now()
	dueAt := getVisibleDueAt(row)
	return api.QueueItem{
		ID:             row.ID,
		TypeID:         row.TypeID,
		TypeCode:       entry.TypeCode,
		TypeName:       entry.TypeName,
		Reference:      *row.Reference,
		ApplicantName:  applicant.FullName,
		Reason:         row.Reason,
		State:          row.State,
		Version:        row.Version,
		AutoCheck:      getAutoCheck(row),
		Fee:            row.Fee,
		Fulfilment:     row.Fulfilment,
		Courier:        row.Courier,
		Lease:          getActiveLease(row, entry.LeaseOfficerName, now),
		DueAt:          dueAt,
		Overdue:        dueAt != nil && dueAt.Before(now),
		AllowedActions: listAllowedActions(row, actor),
		SubmittedAt:    *row.SubmittedAt,
	}, nil
}
