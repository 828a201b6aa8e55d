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
		if page.Items[index], err = s.convertQueueItem(entry, actor); err != nil {
			return page, err
		}
	}
	return page, nil
}

// findMatches runs the query for the form that term has.
func (s *Service) findMatches(ctx context.Context, term string, request pagination.Request[searchKey]) ([]database.ListQueueRow, error) {
	params := database.SearchApplicationsByKeyParams{
		AfterSubmittedAt: request.After.SubmittedAt, AfterID: request.After.ID, RowLimit: request.RowLimit(),
	}
	if reference, isReference := parseReference(term); isReference {
		params.Reference = &reference
	} else if nik := normalize.RemoveSeparators(term); nikPattern.MatchString(nik) {
		params.NIKIndex = s.ComputeNIKIndex(nik)
	} else {
		return s.findNameMatches(ctx, term, request)
	}
	rows, err := s.DB.SearchApplicationsByKey(ctx, params)
	return convertToQueueRows(rows), err
}

// findNameMatches plans each search for its term: a rare name needs the trigram index, and a common
// one is found sooner by reading the newest applications first.
func (s *Service) findNameMatches(ctx context.Context, term string, request pagination.Request[searchKey]) ([]database.ListQueueRow, error) {
	patterns, isSearchable := buildNamePatterns(term)
	if !isSearchable {
		return nil, nil
	}
	var rows []database.SearchApplicationsByNameRow
	err := s.DB.RunInTransaction(ctx, func(tx *database.Tx) (err error) {
		if err := tx.ForceCustomPlans(ctx); err != nil {
			return err
		}
		rows, err = tx.SearchApplicationsByName(ctx, database.SearchApplicationsByNameParams{
			IndexPattern: patterns.index, FilterPattern: patterns.filter,
			AfterSubmittedAt: request.After.SubmittedAt, AfterID: request.After.ID, RowLimit: request.RowLimit(),
		})
		return err
	})
	return convertToQueueRows(rows), err
}

func convertToQueueRows[Row database.SearchApplicationsByKeyRow | database.SearchApplicationsByNameRow](rows []Row) []database.ListQueueRow {
	queueRows := make([]database.ListQueueRow, len(rows))
	for index, row := range rows {
		queueRows[index] = database.ListQueueRow(row)
	}
	return queueRows
}

func getSearchKey(entry database.ListQueueRow) searchKey {
	return searchKey{SubmittedAt: *entry.Application.SubmittedAt, ID: entry.Application.ID}
}
