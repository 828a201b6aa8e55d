package application

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/database"
	"lontar/server/internal/pagination"
)

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

type searchKey struct {
	SubmittedAt time.Time
	ID          uuid.UUID
}

// Search returns the submitted applications that match a reference, a NIK or part of a name, newest first.
func (s *Service) Search(ctx context.Context, actor auth.Actor, input api.SearchInput) (api.SearchPage, error) {
	var page api.SearchPage
	request, err := pagination.ParseRequest(input.Cursor, nil, searchKey{SubmittedAt: maxTime})
	if err != nil {
		return page, err
	}
	params := s.parseSearchTerm(input.Term)
	params.AfterSubmittedAt, params.AfterID = request.After.SubmittedAt, request.After.ID
	params.RowLimit = request.RowLimit()

	entries, err := s.findMatches(ctx, params)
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

// parseSearchTerm sets the one criterion that has the form of term. Punctuation alone sets none.
func (s *Service) parseSearchTerm(term string) database.SearchApplicationsParams {
	if reference, isReference := parseReference(term); isReference {
		return database.SearchApplicationsParams{Reference: &reference}
	}
	if nik := removeSeparators(term); nikPattern.MatchString(nik) {
		return database.SearchApplicationsParams{NIKIndex: s.ComputeNIKIndex(nik)}
	}
	if name := normalizeName(term); name != "" {
		return database.SearchApplicationsParams{NamePattern: new("%" + likeEscaper.Replace(name) + "%")}
	}
	return database.SearchApplicationsParams{}
}

// findMatches plans each search for its term: a rare name needs the trigram index, and a common
// one is found sooner by reading the newest applications first.
func (s *Service) findMatches(ctx context.Context, params database.SearchApplicationsParams) ([]database.SearchApplicationsRow, error) {
	var entries []database.SearchApplicationsRow
	err := s.DB.RunInTransaction(ctx, func(tx *database.Tx) (err error) {
		if err := tx.ForceCustomPlans(ctx); err != nil {
			return err
		}
		entries, err = tx.SearchApplications(ctx, params)
		return err
	})
	return entries, err
}

func getSearchKey(entry database.SearchApplicationsRow) searchKey {
	return searchKey{SubmittedAt: *entry.Application.SubmittedAt, ID: entry.Application.ID}
}
