package application_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

func requestNextReview(officer *apitest.Client, skippedIDs ...uuid.UUID) *apitest.Response {
	return officer.Post("/queue/next", api.NextReviewInput{SkippedIDs: skippedIDs})
}

func TestReviewNextLeasesOldestApplication(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	oldest := newLaterApplication(server, api.StateResubmitted)
	newLaterApplication(server, api.StateSubmitted)

	next := apitest.Decode[api.Application](requestNextReview(oldest.Officer))

	require.Equal(t, oldest.ID, next.ID)
	require.Equal(t, oldest.Officer.Actor.UID, next.Lease.OfficerUID)
}

func TestReviewNextSkipsColleaguesLease(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	newLeasedApplication(server)
	unleased := newLaterApplication(server, api.StateSubmitted)

	require.Equal(t, unleased.ID, apitest.Decode[api.Application](requestNextReview(unleased.Officer)).ID)
}

func TestReviewNextReopensOwnLease(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	leased := newLeasedApplication(server)
	newLaterApplication(server, api.StateSubmitted)

	require.Equal(t, leased.ID, apitest.Decode[api.Application](requestNextReview(leased.Officer)).ID)
}

func TestReviewNextTakesExpiredLease(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	leased := newLeasedApplication(server)
	server.Clock.Advance(10 * time.Minute)

	require.Equal(t, leased.ID, apitest.Decode[api.Application](requestNextReview(server.NewUser(api.RoleOfficer))).ID)
}

func TestReviewNextAppliesQueueFilters(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	newLaterApplication(server, api.StateSubmitted, withFailedNIKCheck(server))
	newLaterApplication(server, api.StateSubmitted, apitest.WithDocumentCode(api.DocumentCodeKK))
	expected := newLaterApplication(server, api.StateSubmitted, apitest.WithDocumentCode(api.DocumentCodeKK), withFailedNIKCheck(server))

	response := expected.Officer.Post("/queue/next", api.NextReviewInput{TypeID: &expected.TypeID, Flagged: new(true)})

	require.Equal(t, expected.ID, apitest.Decode[api.Application](response).ID)
}

func TestReviewNextReturns204WhenNothingIsWaiting(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateReturned)

	requestNextReview(application.Officer).RequireStatus(http.StatusNoContent)
}

func TestReviewNextExcludesSkippedApplications(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := newLaterApplication(server, api.StateSubmitted)
	second := newLaterApplication(server, api.StateSubmitted)
	third := newLaterApplication(server, api.StateSubmitted)

	require.Equal(t, third.ID, apitest.Decode[api.Application](requestNextReview(first.Officer, first.ID, second.ID)).ID)
}

func TestSkippedApplicationIsNextForColleague(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	skipped := newLeasedApplication(server)
	newLaterApplication(server, api.StateSubmitted)

	requestNextReview(skipped.Officer, skipped.ID).RequireStatus(http.StatusOK)

	require.Equal(t, skipped.ID, apitest.Decode[api.Application](requestNextReview(server.NewUser(api.RoleOfficer))).ID)
}

func TestSkippingLastApplicationReleasesItsLease(t *testing.T) {
	t.Parallel()
	skipped := newLeasedApplication(apitest.NewServer(t))

	requestNextReview(skipped.Officer, skipped.ID).RequireStatus(http.StatusNoContent)

	require.Nil(t, skipped.GetAs(skipped.Officer).Lease)
}

func TestSkipKeepsColleaguesLease(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	leased := newLeasedApplication(server)

	requestNextReview(server.NewUser(api.RoleOfficer), leased.ID).RequireStatus(http.StatusNoContent)

	require.NotNil(t, leased.GetAs(leased.Officer).Lease)
}

func TestSkipIsAnnouncedToColleagues(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	skipped := newLeasedApplication(server)
	server.StartLiveUpdates()
	socket := server.NewUser(api.RoleOfficer).SubscribeToUpdates()

	requestNextReview(skipped.Officer, skipped.ID).RequireStatus(http.StatusNoContent)

	require.Equal(t, skipped.ID, socket.ReadUpdate().ApplicationID)
}

func TestReviewNextRefusesMoreThan100SkippedIDs(t *testing.T) {
	t.Parallel()
	officer := apitest.NewServer(t).NewUser(api.RoleOfficer)

	response := requestNextReview(officer, make([]uuid.UUID, 101)...)

	response.RequireFieldErrors(problem.Fields{"skippedIds": api.FieldErrorCodeTooMany})
}

func TestSixOfficersDecide300ApplicationsExactlyOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	// Uploads, and an officer for each application, would take most of the test's time.
	server.EditDocumentType(api.DocumentCodeKTP, func(input *api.DocumentTypeInput) { input.RequiredAttachments = nil })
	withSharedOfficer := apitest.WithOfficer(server.NewUser(api.RoleOfficer))
	applications := make([]*apitest.Application, 300)
	for index := range applications {
		applications[index] = server.NewApplicationInState(api.StateSubmitted, withSharedOfficer)
	}

	decidedIDsByOfficer := make([][]uuid.UUID, 6)
	var officers sync.WaitGroup
	for index := range decidedIDsByOfficer {
		officer := server.NewUser(api.RoleOfficer)
		officers.Go(func() { decidedIDsByOfficer[index] = approveUntilQueueIsEmpty(officer) })
	}
	officers.Wait()

	require.ElementsMatch(t, listApplicationIDs(applications), slices.Concat(decidedIDsByOfficer...))
}

// approveUntilQueueIsEmpty fails the test when a colleague has decided the leased application first.
func approveUntilQueueIsEmpty(officer *apitest.Client) []uuid.UUID {
	var approvedIDs []uuid.UUID
	for {
		response := requestNextReview(officer)
		if response.Status == http.StatusNoContent {
			return approvedIDs
		}
		application := &apitest.Application{Application: apitest.Decode[api.Application](response), Officer: officer}
		performAction(application, api.ActionApprove)
		approvedIDs = append(approvedIDs, application.ID)
	}
}
