package application_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

// copyWithIdempotencyKey returns a copy of application whose users send key with each request.
func copyWithIdempotencyKey(application *apitest.Application, key string) *apitest.Application {
	return &apitest.Application{
		Application: application.Application,
		Resident:    application.Resident.WithHeader("Idempotency-Key", key),
		Officer:     application.Officer.WithHeader("Idempotency-Key", key),
	}
}

func TestFiveParallelSubmitsWithOneKeyWriteOneEvent(t *testing.T) {
	t.Parallel()
	draft := copyWithIdempotencyKey(newActionableApplication(apitest.NewServer(t), api.StateDraft), "submit-1")

	responses := apitest.SendConcurrently(5, func(int) *apitest.Response { return sendAction(draft, api.ActionSubmit) })

	require.Equal(t, map[int]int{http.StatusOK: 5}, apitest.CountStatuses(responses))
	require.Equal(t, []api.State{api.StateSubmitted}, listEventStates(draft.GetAs(draft.Resident)))
}

func TestRepeatOfEachActionReturnsSameApplication(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for action, state := range map[api.Action]api.State{
		api.ActionSubmit: api.StateDraft, api.ActionResubmit: api.StateReturned, api.ActionCancel: api.StateSubmitted,
		api.ActionApprove: api.StateSubmitted, api.ActionReturn: api.StateSubmitted, api.ActionReject: api.StateSubmitted,
		api.ActionFulfilment: api.StatePaid, api.ActionPrinted: api.StatePaid, api.ActionCollect: api.StateReadyForPickup,
		api.ActionDispatch: api.StatePrinted, api.ActionTracking: api.StateDispatched, api.ActionDeliver: api.StateDispatched,
	} {
		application := copyWithIdempotencyKey(newActionableApplication(server, state), "key-1")
		first := apitest.Decode[api.Application](sendAction(application, action))

		repeat := apitest.Decode[api.Application](sendAction(application, action))

		require.Equal(t, application.Version+1, repeat.Version, action)
		require.Equal(t, first, repeat, action)
	}
}

func TestRepeatAfterLaterTransitionReturnsCurrentState(t *testing.T) {
	t.Parallel()
	application := newActionableApplication(apitest.NewServer(t), api.StatePaid)
	sendAction(copyWithIdempotencyKey(application, "fulfilment-1"), api.ActionFulfilment).RequireStatus(http.StatusOK)
	performAction(application, api.ActionPrinted)

	repeat := apitest.Decode[api.Application](sendAction(copyWithIdempotencyKey(application, "fulfilment-1"), api.ActionFulfilment))

	require.Equal(t, api.StateReadyForPickup, repeat.State)
}

func TestSecondSubmitWithAnotherKeyIsIllegal(t *testing.T) {
	t.Parallel()
	draft := newActionableApplication(apitest.NewServer(t), api.StateDraft)
	sendAction(copyWithIdempotencyKey(draft, "submit-1"), api.ActionSubmit).RequireStatus(http.StatusOK)

	response := sendAction(copyWithIdempotencyKey(draft, "submit-2"), api.ActionSubmit)

	document := response.RequireProblem(http.StatusConflict, api.ErrorCodeIllegalTransition)
	require.Equal(t, "Submitted", (*document.Params)["state"])
}

func TestIdempotencyKeyAbove100CharactersIsRefused(t *testing.T) {
	t.Parallel()
	application := copyWithIdempotencyKey(apitest.NewServer(t).NewApplicationInState(api.StateSubmitted), strings.Repeat("k", 101))

	sendAction(application, api.ActionCancel).RequireFieldErrors(problem.Fields{"Idempotency-Key": api.FieldErrorCodeTooLong})
}

func TestDecisionOnStaleVersionReturns409(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateResubmitted)
	application.Version--

	for _, action := range []api.Action{api.ActionApprove, api.ActionReturn, api.ActionReject} {
		sendAction(application, action).RequireProblem(http.StatusConflict, api.ErrorCodeVersionConflict)
	}
}

func TestOneOfTwoSimultaneousDecisionsSucceeds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateSubmitted)
	officers := []*apitest.Client{server.NewUser(api.RoleOfficer), server.NewUser(api.RoleOfficer)}
	actions := []api.Action{api.ActionApprove, api.ActionReject}

	responses := apitest.SendConcurrently(2, func(index int) *apitest.Response {
		return officers[index].Post(application.GetPath(string(actions[index])), newActionBody(application, actions[index]))
	})

	requireOneSuccess(t, responses, api.ErrorCodeVersionConflict)
}

func TestVersionConflictNamesCurrentState(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateSubmitted)
	sendAction(application, api.ActionApprove).RequireStatus(http.StatusOK)

	document := sendAction(application, api.ActionReject).RequireProblem(http.StatusConflict, api.ErrorCodeVersionConflict)

	require.Equal(t, "Paid", (*document.Params)["state"])
}

func TestEventRecordsActorUID(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StatePaid, apitest.WithFee(25_000))

	submitted, approved, paid := application.Events[0], application.Events[1], getLastEvent(application.Application)

	require.Equal(t, &application.Resident.Actor.UID, submitted.ActorUID)
	require.Equal(t, &application.Officer.Actor.UID, approved.ActorUID)
	require.Nil(t, paid.ActorUID)
}

func TestTransitionThatCannotEnqueueItsNotificationWritesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateSubmitted)
	server.ExecuteSQL("ALTER TABLE river_job ADD CONSTRAINT simulated_fault CHECK (false)")
	// A database with an altered schema must be created again for the next test, which is slow.
	defer server.ExecuteSQL("ALTER TABLE river_job DROP CONSTRAINT simulated_fault")

	sendAction(application, api.ActionApprove).RequireStatus(http.StatusInternalServerError)

	require.Equal(t, application.Application, application.GetAs(application.Resident))
}
