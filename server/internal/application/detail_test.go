package application_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

func TestAnotherResidentsIDReturnsSame404AsUnknownID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application, otherResident := server.NewApplicationInState(api.StateSubmitted), server.NewResident()

	existing := otherResident.Get(application.GetPath()).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	unknown := otherResident.Get("/applications/"+uuid.NewString()).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)

	require.Equal(t, unknown.Detail, existing.Detail)
}

func TestAnotherResidentCannotActOnApplication(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateSubmitted)
	application.Resident = server.NewResident()

	for _, action := range residentActions {
		require.Equal(t, http.StatusNotFound, sendAction(application, action).Status, action)
	}
}

func TestSameNIKAndFamilyCardNumberGrantNoAccess(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateSubmitted)

	otherResident := server.NewResident(func(profile *api.ProfileInput) {
		profile.NIK, profile.KKNumber = application.Applicant.NIK, application.Applicant.KKNumber
	})

	otherResident.Get(application.GetPath()).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	require.Empty(t, listApplications(otherResident, "").Items)
}

func TestStaffCannotReadDraft(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.NewApplicationInState(api.StateDraft)

	for _, role := range []api.Role{api.RoleOfficer, api.RoleAdmin} {
		server.NewUser(role).Get(draft.GetPath()).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestOnlyStaffSeeReviewProperties(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateResubmitted)
	acquireLease(application.Officer, application)

	staffBody := string(application.Officer.Get(application.GetPath()).Body)
	ownerBody := string(application.Resident.Get(application.GetPath()).Body)

	for _, property := range []string{`"autoCheck":`, `"lease":`, `"changes":`, `"actorName":`} {
		require.Contains(t, staffBody, property)
		require.NotContains(t, ownerBody, property)
	}
}

func TestOnlyOwnerSeesPickupCode(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateReadyForPickup)

	require.NotNil(t, application.GetAs(application.Resident).PickupCode)
	require.Nil(t, application.GetAs(application.Officer).PickupCode)
}

func TestNoResponseToStaffContainsPickupCode(t *testing.T) {
	t.Parallel()
	application := newActionableApplication(apitest.NewServer(t), api.StatePaid)
	printedResponse := sendAction(application, api.ActionPrinted)
	code := *application.GetAs(application.Resident).PickupCode

	for _, response := range []*apitest.Response{
		printedResponse,
		startReview(application.Officer, application),
		application.Officer.Post("/queue/search", api.SearchInput{Term: *application.Reference}),
		lookUpPickupCode(application.Officer, code),
		application.Officer.Post(application.GetPath("collect"), api.CollectInput{PickupCode: code}),
	} {
		require.Contains(t, string(response.Body), *application.Reference)
		require.NotContains(t, string(response.Body), code)
	}
}

func TestUsedPickupCodeIsNotShown(t *testing.T) {
	t.Parallel()
	require.Nil(t, apitest.NewServer(t).NewApplicationInState(api.StateCollected).PickupCode)
}

func TestOnlyOwnerSeesCheckoutURL(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateAwaitingPayment)

	application.Resident.StartPayment(application.ID)

	require.NotNil(t, application.GetAs(application.Resident).Payments[0].CheckoutURL)
	require.Nil(t, application.GetAs(application.Officer).Payments[0].CheckoutURL)
}
