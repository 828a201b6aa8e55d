package application_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

func lookUpPickupCode(officer *apitest.Client, code string) *apitest.Response {
	return officer.Post("/pickup-codes/lookup", api.PickupCodeInput{PickupCode: code})
}

func TestLookupAcceptsCodeAsTypedOrScanned(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateReadyForPickup)
	code := *application.PickupCode

	for _, input := range []string{code, strings.ToLower(code), " " + code[:4] + " " + code[4:], code[:4] + "-" + code[4:], "LONTAR:PICKUP:" + code} {
		require.Equal(t, application.ID, apitest.Decode[api.Application](lookUpPickupCode(application.Officer, input)).ID, input)
	}
}

func TestLookupDoesNotConsumeCode(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateReadyForPickup)

	lookUpPickupCode(application.Officer, *application.PickupCode).RequireStatus(http.StatusOK)

	require.Equal(t, application.Application, application.GetAs(application.Resident))
}

func TestLookupOfUnknownCodeReturns404(t *testing.T) {
	t.Parallel()
	officer := apitest.NewServer(t).NewUser(api.RoleOfficer)

	for _, input := range []string{"7KQ4M9XD", "7KQ4", "WIFI:S:Kantor;;", "7KQ4M9X\x00"} {
		lookUpPickupCode(officer, input).RequireProblem(http.StatusNotFound, api.ErrorCodePickupCodeUnknown)
	}
}

func TestLookupOfUsedCodeReturnsCollectionTimeAndOfficer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateReadyForPickup)
	server.Clock.Advance(5 * time.Minute)
	sendAction(application, api.ActionCollect).RequireStatus(http.StatusOK)

	response := lookUpPickupCode(application.Officer, *application.PickupCode)

	require.Equal(t, &map[string]string{
		"applicationId": application.ID.String(),
		"collectedAt":   "2027-01-04T02:05:00Z",
		"officerName":   "Budi Santoso",
	}, response.RequireProblem(http.StatusConflict, api.ErrorCodePickupCodeUsed).Params)
}

func TestCollectAcceptsQRPayload(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateReadyForPickup)
	input := api.CollectInput{PickupCode: "LONTAR:PICKUP:" + *application.PickupCode}

	collected := apitest.Decode[api.Application](application.Officer.Post(application.GetPath("collect"), input))

	require.Equal(t, api.StateCollected, collected.State)
}

func TestCollectRefusesCodeOfAnotherApplication(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateReadyForPickup)
	input := api.CollectInput{PickupCode: *server.NewApplicationInState(api.StateReadyForPickup).PickupCode}

	response := application.Officer.Post(application.GetPath("collect"), input)

	response.RequireProblem(http.StatusNotFound, api.ErrorCodePickupCodeUnknown)
}

func TestCollectStoresTrimmedCollectedBy(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateReadyForPickup)
	input := api.CollectInput{PickupCode: *application.PickupCode, CollectedBy: new(" Agus Ma’ruf ")}

	application.Officer.Post(application.GetPath("collect"), input).RequireStatus(http.StatusOK)

	require.Equal(t, "Agus Ma’ruf", *application.GetAs(application.Resident).CollectedBy)
}

func TestTwentyConcurrentConfirmationsCollectOnce(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateReadyForPickup)

	responses := apitest.SendConcurrently(20, func(int) *apitest.Response { return sendAction(application, api.ActionCollect) })

	requireOneSuccess(t, responses, api.ErrorCodePickupCodeUsed)
	expectedStates := append(listEventStates(application.Application), api.StateCollected)
	require.Equal(t, expectedStates, listEventStates(application.GetAs(application.Resident)))
}
