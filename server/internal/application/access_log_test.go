package application_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

func TestEachResponseThatShowsApplicationToStaffIsLogged(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		state       api.State
		sendRequest func(*apitest.Application) *apitest.Response
	}{
		"detail":        {api.StateSubmitted, func(a *apitest.Application) *apitest.Response { return a.Officer.Get(a.GetPath()) }},
		"review":        {api.StateSubmitted, func(a *apitest.Application) *apitest.Response { return startReview(a.Officer, a) }},
		"review next":   {api.StateSubmitted, func(a *apitest.Application) *apitest.Response { return requestNextReview(a.Officer) }},
		"decision":      {api.StateSubmitted, func(a *apitest.Application) *apitest.Response { return sendAction(a, api.ActionApprove) }},
		"pickup lookup": {api.StateReadyForPickup, func(a *apitest.Application) *apitest.Response { return lookUpPickupCode(a.Officer, *a.PickupCode) }},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			application := apitest.NewServer(t).NewApplicationInState(testCase.state)
			previousEntryCount := len(application.Resident.ListAccessLog())

			testCase.sendRequest(application).RequireStatus(http.StatusOK)

			require.Len(t, application.Resident.ListAccessLog(), previousEntryCount+1)
		})
	}
}

func TestOwnersReadIsNotLogged(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateSubmitted)

	application.GetAs(application.Resident)

	require.Empty(t, application.Resident.ListAccessLog())
}
