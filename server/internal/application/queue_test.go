package application_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

func listQueue(officer *apitest.Client, query string) api.QueuePage {
	return apitest.Decode[api.QueuePage](officer.Get("/queue?" + query))
}

func TestEachSegmentContainsItsStates(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for state := range expectedTransitions {
		server.NewApplicationInState(state)
	}

	for segment, expectedStates := range map[string][]api.State{
		"review":     {api.StateSubmitted, api.StateResubmitted},
		"production": {api.StateAwaitingPayment, api.StatePaid},
		"delivery":   {api.StatePrinted, api.StateDispatched},
	} {
		var states []api.State
		for _, item := range listQueue(server.NewUser(api.RoleOfficer), "segment="+segment).Items {
			states = append(states, item.State)
		}
		require.ElementsMatch(t, expectedStates, states, segment)
	}
}

func TestCountsCoverWholeOfficeRegardlessOfFilter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for state := range expectedTransitions {
		server.NewApplicationInState(state)
	}
	readyToPrint := server.NewApplicationInState(api.StatePaid, apitest.WithFulfilment(api.FulfilmentPickup))

	page := listQueue(readyToPrint.Officer, "segment=delivery&flagged=true")

	require.Equal(t, api.QueueCounts{Review: 2, Production: 3, ReadyToPrint: 1, Delivery: 2}, page.Counts)
}

func TestCorrectionKeepsItsPositionInQueue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	corrected := newActionableApplication(server, api.StateReturned)
	second, third := newLaterApplication(server, api.StateSubmitted), newLaterApplication(server, api.StateSubmitted)

	performAction(corrected, api.ActionResubmit)

	requireQueueItems(t, listQueue(corrected.Officer, "").Items, corrected, second, third)
}

func TestProductionListsReadyToPrintFirstAcrossPages(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	unpaid := newLaterApplication(server, api.StateAwaitingPayment)
	withoutFulfilment := newLaterApplication(server, api.StatePaid)
	readyToPrint := newLaterApplication(server, api.StatePaid, apitest.WithFulfilment(api.FulfilmentPickup))

	firstPage := listQueue(unpaid.Officer, "segment=production&limit=1")
	secondPage := listQueue(unpaid.Officer, "segment=production&cursor="+*firstPage.NextCursor)

	requireQueueItems(t, firstPage.Items, readyToPrint)
	requireQueueItems(t, secondPage.Items, unpaid, withoutFulfilment)
}

func TestQueueCursorSeparatesApplicationsSubmittedAtSameTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	officer := server.NewUser(api.RoleOfficer)
	for range 3 {
		server.NewApplicationInState(api.StateSubmitted)
	}

	secondPage := listQueue(officer, "cursor="+*listQueue(officer, "limit=1").NextCursor)

	require.Equal(t, listQueue(officer, "").Items[1:], secondPage.Items)
}

func TestQueueFiltersByType(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewApplicationInState(api.StateSubmitted)
	familyCard := server.NewApplicationInState(api.StateSubmitted, apitest.WithDocumentCode(api.DocumentCodeKK))

	requireQueueItems(t, listQueue(familyCard.Officer, "typeId="+familyCard.TypeID.String()).Items, familyCard)
}

func TestFlaggedFilterFindsEachFailedCheck(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	unflagged := newLaterApplication(server, api.StateSubmitted, withNIK(server, sharedNIK))
	duplicate := newLaterApplication(server, api.StateSubmitted, withNIK(server, sharedNIK))
	mismatched := newLaterApplication(server, api.StateSubmitted, withFailedNIKCheck(server))
	tooOld := newLaterApplication(server, api.StateSubmitted,
		apitest.WithDocumentCode(api.DocumentCodeKIA), apitest.WithFormData(api.FormData{"childBirthDate": "2005-01-01"}))

	requireQueueItems(t, listQueue(unflagged.Officer, "flagged=true").Items, duplicate, mismatched, tooOld)
}

func TestQueueReturnsEitherApostropheUnchanged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	names := []string{"Nur'aini Contoh", "Nur’aini Contoh"}
	for _, name := range names {
		newLaterApplication(server, api.StateSubmitted, withFullName(server, name))
	}

	items := listQueue(server.NewUser(api.RoleOfficer), "").Items

	require.Equal(t, names, []string{items[0].ApplicantName, items[1].ApplicantName})
}

func TestQueueRefusesUnknownSegment(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewUser(api.RoleOfficer).Get("/queue?segment=archive")

	response.RequireFieldErrors(problem.Fields{"segment": api.FieldErrorCodeInvalid})
}

func TestAheadCountCountsEarlierApplicationsInReviewOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, state := range []api.State{api.StateSubmitted, api.StateResubmitted, api.StateReturned, api.StatePaid, api.StateDraft} {
		newLaterApplication(server, state)
	}
	application := newLaterApplication(server, api.StateSubmitted)
	newLaterApplication(server, api.StateSubmitted)

	require.Equal(t, 2, *application.GetAs(application.Resident).AheadCount)
}

func TestAheadCountIsAbsentOutsideReview(t *testing.T) {
	t.Parallel()
	require.Nil(t, apitest.NewServer(t).NewApplicationInState(api.StateReturned).AheadCount)
}
