package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

func deleteAccount(resident *apitest.Client) {
	resident.Delete("/me").RequireStatus(http.StatusNoContent)
}

func searchApplications(officer *apitest.Client, term string) []api.QueueItem {
	return apitest.Decode[api.SearchPage](officer.Post("/queue/search", api.SearchInput{Term: term})).Items
}

func TestDeletionRevokesTokens(t *testing.T) {
	t.Parallel()
	resident := apitest.NewServer(t).NewResident()

	deleteAccount(resident)

	resident.Get("/me/addresses").RequireStatus(http.StatusUnauthorized)
	resident.Post("/auth/refresh", api.RefreshTokenInput{RefreshToken: resident.Tokens.RefreshToken}).RequireStatus(http.StatusUnauthorized)
}

func TestSignInAfterDeletionCreatesNewAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	resident := server.NewResident()
	deleteAccount(resident)

	resident.Tokens = apitest.Decode[api.TokenPair](server.SignIn(resident.Identifier))

	require.NotEqual(t, resident.Actor.UID, getProfile(resident).UID)
}

func TestAccountWithoutProfileCanBeDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	resident := server.NewUser(api.RoleResident)

	deleteAccount(resident)

	resident.Tokens = apitest.Decode[api.TokenPair](server.SignIn(resident.Identifier))
	require.NotEqual(t, resident.Actor.UID, getProfile(resident).UID)
}

func TestDeletionKeepsReferenceTypeDatesAndAmounts(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateDelivered, apitest.WithFee(apitest.DefaultFee))

	deleteAccount(application.Resident)

	record := application.GetAs(application.Officer)
	require.Equal(t, application.Reference, record.Reference)
	require.JSONEq(t, string(application.Application.DocumentType), string(record.DocumentType))
	require.Equal(t, application.SubmittedAt, record.SubmittedAt)
	require.Equal(t, application.Fee, record.Fee)
	require.Equal(t, application.Payments, record.Payments)
	require.Len(t, record.Events, len(application.Events))
}

func TestApplicationOfDeletedAccountIsFoundOnlyByReference(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateCollected)

	deleteAccount(application.Resident)

	require.Len(t, searchApplications(application.Officer, *application.Reference), 1)
	require.Empty(t, searchApplications(application.Officer, application.Applicant.FullName))
	require.Empty(t, searchApplications(application.Officer, application.Applicant.NIK))
}

func TestDeletionInvalidatesSignedDownloadURL(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateCollected)
	url := application.Officer.GetAttachmentURL(application.Attachments[0].ID)

	deleteAccount(application.Resident)

	server.NewAnonymousClient().Get(url).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDeletionKeepsDataOfOtherResidents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	otherResident := server.NewApplicationInState(api.StateDelivered, apitest.WithFee(apitest.DefaultFee)).Resident
	otherResident.CreateDraft()
	expectedExport := otherResident.Get("/me/export").Body

	deleteAccount(server.NewApplicationInState(api.StateDelivered).Resident)

	require.Equal(t, expectedExport, otherResident.Get("/me/export").Body)
}

func TestRequestAuthenticatedBeforeDeletionCannotWrite(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	resident := server.NewResident()
	deleteAccount(resident)

	_, profileErr := server.Accounts.UpdateProfile(t.Context(), resident.Actor, apitest.NewProfileInput())
	_, addressErr := server.Accounts.CreateAddress(t.Context(), resident.Actor, apitest.NewAddressInput())
	_, draftErr := server.Applications.CreateDraft(t.Context(), resident.Actor, server.NewDraftInput(api.DocumentCodeKTP, api.ReasonNew, nil))

	for _, err := range []error{profileErr, addressErr, draftErr} {
		require.True(t, problem.HasCode(err, api.ErrorCodeUnauthorized), err)
	}
}
