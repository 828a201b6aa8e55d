package application_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

// expectedTransitions holds the state after each allowed action. Approved is transient, so it is absent.
var expectedTransitions = map[api.State]map[api.Action]api.State{
	api.StateDraft: {api.ActionEdit: api.StateDraft, api.ActionDelete: "", api.ActionSubmit: api.StateSubmitted},
	api.StateSubmitted: {
		api.ActionCancel: api.StateCancelled, api.ActionApprove: api.StatePaid,
		api.ActionReturn: api.StateReturned, api.ActionReject: api.StateRejected,
	},
	api.StateReturned: {
		api.ActionEdit: api.StateReturned, api.ActionResubmit: api.StateResubmitted, api.ActionCancel: api.StateCancelled,
	},
	api.StateResubmitted: {
		api.ActionCancel: api.StateCancelled, api.ActionApprove: api.StatePaid,
		api.ActionReturn: api.StateReturned, api.ActionReject: api.StateRejected,
	},
	// The pay route only starts a charge; the gateway's confirmation moves the application.
	api.StateAwaitingPayment: {api.ActionPay: api.StateAwaitingPayment, api.ActionCancel: api.StateCancelled},
	api.StatePaid:            {api.ActionFulfilment: api.StatePaid, api.ActionPrinted: api.StateReadyForPickup},
	api.StatePrinted:         {api.ActionDispatch: api.StateDispatched},
	api.StateReadyForPickup:  {api.ActionCollect: api.StateCollected},
	api.StateDispatched:      {api.ActionTracking: api.StateDispatched, api.ActionDeliver: api.StateDelivered},
	api.StateCollected:       {},
	api.StateDelivered:       {},
	api.StateRejected:        {},
	api.StateCancelled:       {},
}

func TestExpectedTransitionsCoverEveryStateOfContract(t *testing.T) {
	t.Parallel()
	states := append(slices.Collect(maps.Keys(expectedTransitions)), api.StateApproved)

	require.ElementsMatch(t, listEnumValues[api.State](t, "State"), states)
}

func TestActionListsCoverEveryActionOfContract(t *testing.T) {
	t.Parallel()

	require.ElementsMatch(t, listEnumValues[api.Action](t, "Action"), slices.Concat(residentActions, staffActions))
}

func TestEachAllowedActionReachesItsState(t *testing.T) {
	t.Parallel()
	runForEachState(t, func(t *testing.T, server *apitest.Server, state api.State) {
		for action, expectedState := range expectedTransitions[state] {
			application := newActionableApplication(server, state)

			response := sendAction(application, action)

			require.Less(t, response.Status, http.StatusMultipleChoices, "%s: %s", action, response.Body)
			if action != api.ActionDelete {
				require.Equal(t, expectedState, application.GetAs(application.Resident).State, action)
			}
		}
	})
}

func TestEveryOtherActionIsRefusedAndChangesNothing(t *testing.T) {
	t.Parallel()
	runForEachState(t, func(t *testing.T, server *apitest.Server, state api.State) {
		application := newActionableApplication(server, state)
		for _, action := range slices.Concat(residentActions, staffActions) {
			if isActionAllowed(state, action) {
				continue
			}
			expectedStatus := http.StatusConflict
			if state == api.StateDraft && slices.Contains(staffActions, action) {
				expectedStatus = http.StatusNotFound
			}
			require.Equal(t, expectedStatus, sendAction(application, action).Status, action)
		}
		require.Equal(t, application.Application, application.GetAs(application.Resident))
	})
}

func TestAllowedActionsDependOnStateAndRole(t *testing.T) {
	t.Parallel()
	runForEachState(t, func(t *testing.T, server *apitest.Server, state api.State) {
		application := newActionableApplication(server, state)

		require.ElementsMatch(t, selectAllowedActions(state, residentActions), application.AllowedActions)
		if state != api.StateDraft {
			require.ElementsMatch(t, selectAllowedActions(state, staffActions), application.GetAs(application.Officer).AllowedActions)
		}
	})
}

func TestEventsFormUnbrokenChainToCurrentState(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for state := range expectedTransitions {
		reachedState := api.StateDraft
		for _, event := range server.NewApplicationInState(state).Events {
			require.Equal(t, reachedState, event.FromState)
			reachedState = event.ToState
		}
		require.Equal(t, state, reachedState)
	}
}

func runForEachState(t *testing.T, test func(t *testing.T, server *apitest.Server, state api.State)) {
	for state := range expectedTransitions {
		t.Run(string(state), func(t *testing.T) {
			t.Parallel()
			test(t, apitest.NewServer(t), state)
		})
	}
}

func isActionAllowed(state api.State, action api.Action) bool {
	_, ok := expectedTransitions[state][action]
	return ok
}

func selectAllowedActions(state api.State, actions []api.Action) []api.Action {
	return slices.DeleteFunc(slices.Clone(actions), func(action api.Action) bool { return !isActionAllowed(state, action) })
}

func listEnumValues[Enum ~string](t *testing.T, schemaName string) []Enum {
	t.Helper()
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	var values []Enum
	for _, value := range spec.Components.Schemas[schemaName].Value.Enum {
		values = append(values, Enum(value.(string)))
	}
	return values
}
