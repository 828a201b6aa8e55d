package application_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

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
	require.Equal(t, listApplicationIDs(expected), actualIDs)
}

func listApplicationIDs(applications []*apitest.Application) []uuid.UUID {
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
