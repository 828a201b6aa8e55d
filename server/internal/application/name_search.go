package application

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lontar/server/internal/database"
	"lontar/server/internal/normalize"
	"lontar/server/internal/pagination"
)

// recentNameCount names fill a page for a term that matches about 1% of applicants.
const recentNameCount = 3000

// storeApplicantName makes the application searchable by fullName.
func (t *transition) storeApplicantName(ctx context.Context, fullName string) error {
	err := t.tx.UpsertApplicantName(ctx, database.UpsertApplicantNameParams{
		ApplicationID: t.row.ID, SubmittedAt: *t.row.SubmittedAt, SearchName: normalize.FoldName(fullName),
	})
	if err != nil {
		return fmt.Errorf("store applicant name of application %s: %w", t.row.ID, err)
	}
	return nil
}

// findIDsByName returns one page of matching applications. The trigram index reads every match in
// the history, so a common term is first sought among the recent names, where it soon fills a page.
func (s *Service) findIDsByName(ctx context.Context, term string, request pagination.Request[searchKey]) ([]uuid.UUID, error) {
	patterns, isSearchable := buildNamePatterns(term)
	if !isSearchable {
		return nil, nil
	}
	recentIDs, err := s.DB.SearchRecentNames(ctx, database.SearchRecentNamesParams{
		CompletePattern: patterns.complete, ScanLimit: recentNameCount,
		AfterSubmittedAt: request.After.SubmittedAt, AfterID: request.After.ID, RowLimit: request.RowLimit(),
	})
	if err != nil || len(recentIDs) == request.RowLimit() {
		return recentIDs, err
	}
	return s.DB.SearchNamesByTrigram(ctx, database.SearchNamesByTrigramParams{
		IndexPattern: patterns.index, CompletePattern: patterns.complete,
		AfterSubmittedAt: request.After.SubmittedAt, AfterID: request.After.ID, RowLimit: request.RowLimit(),
	})
}
