package application_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

const day = 24 * time.Hour

// performAction sends action with a valid body and stores the response in application.
func performAction(application *apitest.Application, action api.Action) {
	application.Application = apitest.Decode[api.Application](sendAction(application, action))
}

// patchForm replaces the form with an edit that is newer than application.
func patchForm(application *apitest.Application, formData api.FormData) *apitest.Response {
	patch := api.DraftPatch{UpdatedAt: application.UpdatedAt.Add(time.Second), FormData: &formData}
	return application.Resident.Patch(application.GetPath(), patch)
}

// advanceClock renews the tokens of clients, which the advance may have expired.
func advanceClock(server *apitest.Server, duration time.Duration, clients ...*apitest.Client) {
	server.Clock.Advance(duration)
	for _, client := range clients {
		client.RenewTokens()
	}
}

// newLaterApplication returns an application that is one second newer than the previous one.
func newLaterApplication(server *apitest.Server, state api.State, options ...apitest.ApplicationOption) *apitest.Application {
	server.Clock.Advance(time.Second)
	return server.NewApplicationInState(state, options...)
}

// withProfile makes a new resident with the overridden profile the owner.
func withProfile(server *apitest.Server, override func(*api.ProfileInput)) apitest.ApplicationOption {
	return apitest.WithResident(server.NewResident(override))
}

func withFullName(server *apitest.Server, fullName string) apitest.ApplicationOption {
	return withProfile(server, func(profile *api.ProfileInput) { profile.FullName = fullName })
}

func withNIK(server *apitest.Server, nik string) apitest.ApplicationOption {
	return withProfile(server, func(profile *api.ProfileInput) { profile.NIK = nik })
}

func withBirthDate(server *apitest.Server, birthDate string) apitest.ApplicationOption {
	return withProfile(server, func(profile *api.ProfileInput) { profile.BirthDate = birthDate })
}

// withFailedCheck gives the owner a birth date that their NIK does not encode.
func withFailedCheck(server *apitest.Server) apitest.ApplicationOption {
	return withBirthDate(server, "1985-03-03")
}

func getLastEvent(application api.Application) api.StageEvent {
	return application.Events[len(application.Events)-1]
}

func listEventStates(application api.Application) []api.State {
	var states []api.State
	for _, event := range application.Events {
		states = append(states, event.ToState)
	}
	return states
}

func requireQueueItems(t *testing.T, items []api.QueueItem, expected ...*apitest.Application) {
	t.Helper()
	var actualIDs []uuid.UUID
	for _, item := range items {
		actualIDs = append(actualIDs, item.ID)
	}
	require.Equal(t, listIDs(expected), actualIDs)
}

func listIDs(applications []*apitest.Application) []uuid.UUID {
	var ids []uuid.UUID
	for _, application := range applications {
		ids = append(ids, application.ID)
	}
	return ids
}

// requireOneSuccess requires one 200, and a 409 with expectedCode for every other response.
func requireOneSuccess(t *testing.T, responses []*apitest.Response, expectedCode api.ErrorCode) {
	t.Helper()
	require.Equal(t, 1, apitest.CountStatuses(responses)[http.StatusOK])
	for _, response := range responses {
		if response.Status != http.StatusOK {
			response.RequireProblem(http.StatusConflict, expectedCode)
		}
	}
}
