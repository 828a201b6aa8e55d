package application_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

func newDraftInput(server *apitest.Server) api.DraftInput {
	return server.NewDraftInput(api.DocumentCodeKTP, api.ReasonNew, nil)
}

func TestDraftKeepsIncompleteInvalidAndUnknownValues(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := server.NewDraftInput(api.DocumentCodeKIA, api.ReasonNew, nil)
	input.FormData = api.FormData{"childName": "Bima ", "childBirthDate": "2020-1", "removedField": "a\x00b"}

	draft := apitest.Decode[api.Application](server.NewResident().Post("/applications", input))

	require.Equal(t, input.FormData, draft.FormData)
}

func TestDraftWithoutFormDataHasEmptyForm(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := newDraftInput(server)
	input.FormData = nil

	draft := apitest.Decode[api.Application](server.NewResident().Post("/applications", input))

	require.Equal(t, api.FormData{}, draft.FormData)
}

func TestDraftCreatedOfflineKeepsItsEditTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := newDraftInput(server)
	input.UpdatedAt = new(apitest.StartTime.Add(-time.Hour))

	draft := apitest.Decode[api.Application](server.NewResident().Post("/applications", input))

	require.Equal(t, *input.UpdatedAt, draft.UpdatedAt.UTC())
}

func TestEditTimeOutsideJSONDateRangeIsClamped(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := newDraftInput(server)
	input.UpdatedAt = new(time.Date(0, time.January, 1, 0, 0, 0, 0, time.FixedZone("", 14*60*60)))

	draft := apitest.Decode[api.Application](server.NewResident().Post("/applications", input))

	require.Equal(t, time.Unix(0, 0).UTC(), draft.UpdatedAt.UTC())
}

func TestConcurrentPostsOfOneIDCreateOneDraft(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	resident, input := server.NewResident(), newDraftInput(server)

	responses := apitest.SendConcurrently(5, func(int) *apitest.Response { return resident.Post("/applications", input) })

	require.Equal(t, map[int]int{http.StatusCreated: 5}, apitest.CountStatuses(responses))
	require.Len(t, listApplications(resident, "").Items, 1)
}

func TestRepeatedPostAppliesNewerEdits(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	resident, input := server.NewResident(), newDraftInput(server)
	resident.Post("/applications", input).RequireStatus(http.StatusCreated)
	input.FormData["occupation"] = "Petani"
	input.UpdatedAt = new(apitest.StartTime.Add(time.Second))

	draft := apitest.Decode[api.Application](resident.Post("/applications", input))

	require.Equal(t, "Petani", draft.FormData["occupation"])
}

func TestRepeatedPostReturnsSubmittedApplicationUnchanged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateSubmitted)
	input := server.NewDraftInput(api.DocumentCodeKTP, api.ReasonLost, nil)
	input.ID, input.UpdatedAt = application.ID, new(apitest.StartTime.Add(time.Second))

	response := application.Resident.Post("/applications", input)

	require.Equal(t, application.Application, apitest.Decode[api.Application](response))
}

func TestPostRefusesOwnIDWithAnotherType(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	resident, input := server.NewResident(), newDraftInput(server)
	input.ID = resident.CreateDraft(apitest.WithDocumentCode(api.DocumentCodeKK)).ID

	resident.Post("/applications", input).RequireFieldErrors(problem.Fields{"id": api.FieldErrorCodeDuplicate})
}

func TestPostWithAnotherResidentsIDReturns404(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := newDraftInput(server)
	input.ID = server.NewResident().CreateDraft().ID

	server.NewResident().Post("/applications", input).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDraftOfUnknownTypeIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := newDraftInput(server)
	input.TypeID = uuid.New()

	server.NewResident().Post("/applications", input).RequireFieldErrors(problem.Fields{"typeId": api.FieldErrorCodeUnknownOption})
}

func TestDraftOfInactiveTypeIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.EditDocumentType(api.DocumentCodeKTP, func(input *api.DocumentTypeInput) { input.Active = false })

	response := server.NewResident().Post("/applications", newDraftInput(server))

	response.RequireProblem(http.StatusConflict, api.ErrorCodeDocumentTypeInactive)
}

func TestOpenApplicationBlocksNewDraftOfItsType(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, state := range []api.State{
		api.StateSubmitted, api.StateReturned, api.StateResubmitted, api.StateAwaitingPayment,
		api.StatePaid, api.StatePrinted, api.StateReadyForPickup, api.StateDispatched,
	} {
		application := server.NewApplicationInState(state)

		response := application.Resident.Post("/applications", newDraftInput(server))

		document := response.RequireProblem(http.StatusConflict, api.ErrorCodeOpenApplicationExists)
		require.Equal(t, application.ID.String(), (*document.Params)["applicationId"], state)
	}
}

func TestApplicationThatIsNotOpenAllowsNewDraft(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, state := range []api.State{api.StateDraft, api.StateRejected, api.StateCancelled, api.StateCollected, api.StateDelivered} {
		resident := server.NewApplicationInState(state).Resident

		require.Equal(t, http.StatusCreated, resident.Post("/applications", newDraftInput(server)).Status, state)
	}
}

func TestTwentyFirstDraftIsRefusedWithLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	resident := server.NewResident()
	for range 20 {
		resident.CreateDraft()
	}

	response := resident.Post("/applications", newDraftInput(server))

	document := response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeDraftLimitReached)
	require.Equal(t, "20", (*document.Params)["limit"])
}

func TestConcurrentPostsDoNotExceedDraftLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	resident := server.NewResident()

	responses := apitest.SendConcurrently(25, func(int) *apitest.Response { return resident.Post("/applications", newDraftInput(server)) })

	require.Equal(t, map[int]int{http.StatusCreated: 20, http.StatusUnprocessableEntity: 5}, apitest.CountStatuses(responses))
}
