package application

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/database"
	"lontar/server/internal/normalize"
	"lontar/server/internal/pagination"
)

type searchKey struct {
	SubmittedAt time.Time
	ID          uuid.UUID
}

// Search returns the submitted applications that match a reference, a NIK or part of a name, newest first.
func (s *Service) Search(ctx context.Context, actor auth.Actor, input api.SearchInput) (api.SearchPage, error) {
	var page api.SearchPage
	request, err := pagination.ParseRequest(input.Cursor, nil, searchKey{SubmittedAt: pagination.MaxTime})
	if err != nil {
		return page, err
	}
	entries, err := s.findMatches(ctx, input.Term, request)
	if err != nil {
		return page, fmt.Errorf("search applications: %w", err)
	}
	if entries, page.NextCursor, err = pagination.TrimRows(request, entries, getSearchKey); err != nil {
		return page, err
	}
	page.Items = make([]api.QueueItem, len(entries))
	for index, entry := range entries {
		if page.Items[index], err = s.convertQueueItem(database.ListQueueRow(entry), actor); err != nil {
			return page, err
		}
	}
	return page, nil
}

// findMatches selects by the form that term has.
func (s *Service) findMatches(ctx context.Context, term string, request pagination.Request[searchKey]) ([]database.SearchApplicationsRow, error) {
	params := database.SearchApplicationsParams{
		AfterSubmittedAt: request.After.SubmittedAt, AfterID: request.After.ID, RowLimit: request.RowLimit(),
	}
	if reference, isReference := parseReference(term); isReference {
		params.Reference = &reference
	} else if nik := normalize.RemoveSeparators(term); nikPattern.MatchString(nik) {
		params.NIKIndex = s.ComputeNIKIndex(nik)
	} else {
		applicationIDs, err := s.findIDsByName(ctx, term, request)
		if err != nil {
			return nil, err
		}
		params.ApplicationIDs = applicationIDs
	}
	return s.DB.SearchApplications(ctx, params)
}

func getSearchKey(entry database.SearchApplicationsRow) searchKey {
	return searchKey{SubmittedAt: *entry.Application.SubmittedAt, ID: entry.Application.ID}
}
