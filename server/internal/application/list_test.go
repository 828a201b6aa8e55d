package application_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

func listApplications(resident *apitest.Client, query string) api.ApplicationPage {
	return apitest.Decode[api.ApplicationPage](resident.Get("/applications?" + query))
}

func requireSummaries(t *testing.T, page api.ApplicationPage, expected ...*apitest.Application) {
	t.Helper()
	var actualIDs []uuid.UUID
	for _, item := range page.Items {
		actualIDs = append(actualIDs, item.ID)
	}
	require.Equal(t, listApplicationIDs(expected), actualIDs)
}

// applicationHistory is one resident's applications, oldest first.
type applicationHistory struct {
	resident                              *apitest.Client
	draft, rejected, cancelled, submitted *apitest.Application
}

func newApplicationHistory(t *testing.T) applicationHistory {
	server := apitest.NewServer(t)
	resident := server.NewResident()
	return applicationHistory{
		resident:  resident,
		draft:     newLaterApplication(server, api.StateDraft, apitest.WithResident(resident)),
		rejected:  newLaterApplication(server, api.StateRejected, apitest.WithResident(resident)),
		cancelled: newLaterApplication(server, api.StateCancelled, apitest.WithResident(resident)),
		submitted: newLaterApplication(server, api.StateSubmitted, apitest.WithResident(resident)),
	}
}

func TestListShowsUnfinishedFirstThenNewestFirst(t *testing.T) {
	t.Parallel()
	history := newApplicationHistory(t)

	requireSummaries(t, listApplications(history.resident, ""), history.submitted, history.draft, history.cancelled, history.rejected)
}

func TestListCursorContinuesFromUnfinishedToFinished(t *testing.T) {
	t.Parallel()
	history := newApplicationHistory(t)
	firstPage := listApplications(history.resident, "limit=2")

	secondPage := listApplications(history.resident, "limit=2&cursor="+*firstPage.NextCursor)

	requireSummaries(t, secondPage, history.cancelled, history.rejected)
	require.Nil(t, secondPage.NextCursor)
}

func TestListFiltersByStates(t *testing.T) {
	t.Parallel()
	history := newApplicationHistory(t)

	requireSummaries(t, listApplications(history.resident, "state=Draft&state=Rejected"), history.draft, history.rejected)
}

func TestStateCountsIgnoreFilter(t *testing.T) {
	t.Parallel()
	page := listApplications(newApplicationHistory(t).resident, "state=Draft")

	require.Equal(t, map[string]int{"Draft": 1, "Rejected": 1, "Cancelled": 1, "Submitted": 1}, page.StateCounts)
}

func TestListRefusesUnknownState(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewResident().Get("/applications?state=Lost")

	response.RequireFieldErrors(problem.Fields{"state": api.FieldErrorCodeInvalid})
}

func TestListOmitsOtherResidentsApplications(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewApplicationInState(api.StateSubmitted)

	page := listApplications(server.NewResident(), "")

	require.Equal(t, api.ApplicationPage{Items: []api.ApplicationSummary{}, StateCounts: map[string]int{}}, page)
}

func TestSummaryAgreesWithDetail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewApplicationInState(api.StateSubmitted)
	server.EditDocumentType(api.DocumentCodeKIA, func(input *api.DocumentTypeInput) { input.Fee = 5_000 })
	application := newLaterApplication(server, api.StateSubmitted,
		apitest.WithDocumentCode(api.DocumentCodeKIA), apitest.WithFormData(api.FormData{"childName": "Bima Pratama"}))

	require.Equal(t, []api.ApplicationSummary{{
		ID:             application.ID,
		TypeID:         application.TypeID,
		TypeCode:       api.DocumentCodeKIA,
		TypeName:       application.DocumentType.Name,
		Reference:      new("KIA-27-00001"),
		ChildName:      new("Bima Pratama"),
		Reason:         api.ReasonNew,
		State:          api.StateSubmitted,
		Version:        application.Version,
		Fee:            5_000,
		DueAt:          application.DueAt,
		AheadCount:     new(1),
		AllowedActions: []api.Action{api.ActionCancel},
		CreatedAt:      application.CreatedAt,
		SubmittedAt:    application.SubmittedAt,
		UpdatedAt:      application.UpdatedAt,
	}}, listApplications(application.Resident, "").Items)
}
