package application

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/catalog"
	"lontar/server/internal/database"
	"lontar/server/internal/normalize"
	"lontar/server/internal/pagination"
	"lontar/server/internal/problem"
)

type listKey struct {
	IsUnfinished bool
	CreatedAt    time.Time
	ID           uuid.UUID
}

// ListApplications returns the resident's applications: unfinished first, then newest first.
func (s *Service) ListApplications(ctx context.Context, actor auth.Actor, params api.ListApplicationsParams) (api.ApplicationPage, error) {
	var page api.ApplicationPage
	request, err := pagination.ParseRequest(params.Cursor, params.Limit, listKey{IsUnfinished: true, CreatedAt: pagination.MaxTime})
	if err != nil {
		return page, err
	}
	states, err := parseStateFilter(params.State)
	if err != nil {
		return page, err
	}
	list, err := s.DB.GetApplicationList(ctx, database.ListApplicationsOfOwnerParams{
		UID:               actor.UID,
		States:            states,
		AfterIsUnfinished: request.After.IsUnfinished,
		AfterCreatedAt:    request.After.CreatedAt,
		AfterID:           request.After.ID,
		RowLimit:          request.RowLimit(),
	})
	if err != nil {
		return page, fmt.Errorf("list applications of user %s: %w", actor.UID, err)
	}
	if list.Entries, page.NextCursor, err = pagination.TrimRows(request, list.Entries, getListKey); err != nil {
		return page, err
	}
	page.Items = make([]api.ApplicationSummary, len(list.Entries))
	for index, entry := range list.Entries {
		if page.Items[index], err = s.convertSummary(entry, actor); err != nil {
			return page, err
		}
	}
	page.StateCounts = map[string]int{}
	for _, group := range list.StateCounts {
		page.StateCounts[string(group.State)] = group.ApplicationCount
	}
	return page, nil
}

func parseStateFilter(filter *[]api.State) ([]string, error) {
	states := []string{}
	if filter == nil {
		return states, nil
	}
	for _, state := range *filter {
		if !state.Valid() {
			return nil, problem.NewValidation(problem.Fields{"state": api.FieldErrorCodeInvalid})
		}
		states = append(states, string(state))
	}
	return states, nil
}

func getListKey(entry database.ListApplicationsOfOwnerRow) listKey {
	return listKey{IsUnfinished: entry.IsOpen || entry.State == api.StateDraft, CreatedAt: entry.CreatedAt, ID: entry.ID}
}

func (s *Service) convertSummary(entry database.ListApplicationsOfOwnerRow, actor auth.Actor) (api.ApplicationSummary, error) {
	// These are the columns that determine the fee, the due date and the allowed actions.
	row := database.Application{
		State: entry.State, Fee: entry.Fee, Fulfilment: entry.Fulfilment, DueAt: entry.DueAt, ReadyAt: entry.ReadyAt,
		IsOpen: entry.IsOpen, IsWaitingForResident: entry.IsWaitingForResident,
	}
	var formData api.FormData
	if err := s.Keyring.DecryptJSON(entry.FormCiphertext, &formData); err != nil {
		return api.ApplicationSummary{}, fmt.Errorf("decrypt form of application %s: %w", entry.ID, err)
	}
	return api.ApplicationSummary{
		ID:             entry.ID,
		TypeID:         entry.TypeID,
		TypeCode:       entry.TypeCode,
		TypeName:       entry.TypeName,
		Reference:      entry.Reference,
		ChildName:      normalize.ConvertEmptyToNil(formData[catalog.FieldKeyChildName]),
		Reason:         entry.Reason,
		State:          entry.State,
		Version:        entry.Version,
		Fee:            getFee(row, entry.TypeFee),
		Fulfilment:     entry.Fulfilment,
		DueAt:          getVisibleDueAt(row),
		AheadCount:     getVisibleAheadCount(row, entry.AheadCount),
		AllowedActions: listAllowedActions(row, actor),
		CreatedAt:      entry.CreatedAt,
		SubmittedAt:    entry.SubmittedAt,
		UpdatedAt:      entry.UpdatedAt,
	}, nil
}
