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

func submitWithTypeFee(t *testing.T, typeFee int) *apitest.Application {
	server := apitest.NewServer(t)
	server.EditDocumentType(api.DocumentCodeKTP, func(input *api.DocumentTypeInput) { input.Fee = typeFee })
	return server.NewApplicationInState(api.StateSubmitted)
}

func approveWithFee(application *apitest.Application, fee int, note string) *apitest.Response {
	input := api.ApproveInput{ExpectedVersion: application.Version, Fee: &fee, Note: &note}
	return application.Officer.Post(application.GetPath("approve"), input)
}

func returnItems(application *apitest.Application, items ...string) *apitest.Response {
	input := api.ReturnInput{ExpectedVersion: application.Version, ReturnedItems: items, Note: "Foto buram."}
	return application.Officer.Post(application.GetPath("return"), input)
}

func rejectWithReason(application *apitest.Application, reason string) *apitest.Response {
	input := api.RejectInput{ExpectedVersion: application.Version, RejectReason: reason}
	return application.Officer.Post(application.GetPath("reject"), input)
}

func TestApproveWithZeroFeeMovesToPaid(t *testing.T) {
	t.Parallel()
	approved := apitest.Decode[api.Application](approveWithFee(submitWithTypeFee(t, 10_000), 0, ""))

	require.Equal(t, []api.State{api.StateSubmitted, api.StateApproved, api.StatePaid}, listEventStates(approved))
}

func TestApproveWithFeeMovesToAwaitingPayment(t *testing.T) {
	t.Parallel()
	approved := apitest.Decode[api.Application](approveWithFee(submitWithTypeFee(t, 10_000), 5_000, ""))

	require.Equal(t, []api.State{api.StateSubmitted, api.StateApproved, api.StateAwaitingPayment}, listEventStates(approved))
	require.Equal(t, 5_000, approved.Fee)
}

func TestApproveWithoutFeeUsesFeeOfType(t *testing.T) {
	t.Parallel()
	application := submitWithTypeFee(t, 10_000)

	performAction(application, api.ActionApprove)

	require.Equal(t, 10_000, application.Fee)
}

func TestTypeEditAfterApprovalDoesNotChangeChargedAmount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateAwaitingPayment, apitest.WithFee(10_000))

	server.EditDocumentType(api.DocumentCodeKTP, func(input *api.DocumentTypeInput) { input.Fee = 50_000 })

	require.Equal(t, 10_000, application.Resident.StartPayment(application.ID).Amount)
}

func TestFeeAboveTypeFeeNeedsNote(t *testing.T) {
	t.Parallel()
	response := approveWithFee(submitWithTypeFee(t, 10_000), 10_001, " ")

	response.RequireFieldErrors(problem.Fields{"note": api.FieldErrorCodeRequired})
}

func TestResidentSeesApprovalNoteOnce(t *testing.T) {
	t.Parallel()
	application := submitWithTypeFee(t, 0)

	approveWithFee(application, 25_000, " Denda keterlambatan. ").RequireStatus(http.StatusOK)

	events := application.GetAs(application.Resident).Events
	require.Equal(t, "Denda keterlambatan.", events[1].Note)
	require.Empty(t, events[2].Note)
}

func TestFeeIsRefusedWithoutPaymentGateway(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t, apitest.WithoutPaymentGateway).NewApplicationInState(api.StateSubmitted)

	response := approveWithFee(application, 25_000, "Denda keterlambatan.")

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodePaymentsUnavailable)
}

func TestApprovalClearsReturnedItems(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateResubmitted)

	performAction(application, api.ActionApprove)

	require.Empty(t, application.ReturnedItems)
}

func TestResidentSeesReturnedItemsWithNote(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateSubmitted)
	items := []string{"attachment:familyCard", "field:occupation", "profile:kkNumber"}

	returnItems(application, items...).RequireStatus(http.StatusOK)

	returned := application.GetAs(application.Resident)
	require.Equal(t, items, returned.ReturnedItems)
	require.Equal(t, "Foto buram.", getLastEvent(returned).Note)
}

func TestReturnRefusesItemThatApplicationDoesNotHave(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateSubmitted)
	for _, item := range []string{"attachment:policeReport", "field:newValue", "profile:email", "familyCard", ""} {
		response := returnItems(application, "field:occupation", item)

		response.RequireFieldErrors(problem.Fields{"returnedItems.1": api.FieldErrorCodeUnknownOption})
	}
}

func TestResidentSeesRejectReason(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateSubmitted)

	rejectWithReason(application, " Data ganda. ").RequireStatus(http.StatusOK)

	rejected := application.GetAs(application.Resident)
	require.Equal(t, "Data ganda.", *rejected.RejectReason)
	require.Equal(t, "Data ganda.", getLastEvent(rejected).Note)
}

func TestRejectRequiresReason(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateSubmitted)

	rejectWithReason(application, " ").RequireFieldErrors(problem.Fields{"rejectReason": api.FieldErrorCodeRequired})
}

func TestNoteLimitCountsCharactersNotBytes(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateSubmitted)

	rejectWithReason(application, strings.Repeat("é", 1000)).RequireStatus(http.StatusOK)
}

func TestNoteAbove1000CharactersIsRefusedWithLimit(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateSubmitted)

	response := rejectWithReason(application, strings.Repeat("a", 1001))

	response.RequireLimitError("rejectReason", api.FieldErrorCodeTooLong, 1000)
}

func TestNoteWithNULCharacterReturns400(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateSubmitted)

	rejectWithReason(application, "Data\x00ganda").RequireProblem(http.StatusBadRequest, api.ErrorCodeBadRequest)
}
