package application_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/catalog"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

func TestSubmitRecordsConsent(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateSubmitted)

	require.Equal(t, catalog.PrivacyNoticeVersion, application.Consent.NoticeVersion)
	require.Equal(t, apitest.StartTime, application.Consent.AcceptedAt.UTC())
}

func TestSubmitRequiresConsent(t *testing.T) {
	t.Parallel()
	draft := newActionableApplication(apitest.NewServer(t), api.StateDraft)

	response := draft.Resident.Post(draft.GetPath("submit"), api.SubmitInput{ConsentAccepted: false})

	response.RequireFieldErrors(problem.Fields{"consentAccepted": api.FieldErrorCodeRequired})
}

func TestSubmitRequiresProfile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.NewApplicationInState(api.StateDraft, apitest.WithResident(server.NewUser(api.RoleResident)))

	sendAction(draft, api.ActionSubmit).RequireProblem(http.StatusConflict, api.ErrorCodeProfileRequired)
}

func TestSubmitRefusesTypeDeactivatedAfterDraftCreation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := newActionableApplication(server, api.StateDraft)
	server.EditDocumentType(api.DocumentCodeKTP, func(input *api.DocumentTypeInput) { input.Active = false })

	sendAction(draft, api.ActionSubmit).RequireProblem(http.StatusConflict, api.ErrorCodeDocumentTypeInactive)
}

func TestSubmitSucceedsWhenEditTimeIsAheadOfServer(t *testing.T) {
	t.Parallel()
	draft := newActionableApplication(apitest.NewServer(t), api.StateDraft)
	draft.Resident.Patch(draft.GetPath(), api.DraftPatch{UpdatedAt: apitest.StartTime.Add(time.Hour)}).RequireStatus(http.StatusOK)

	performAction(draft, api.ActionSubmit)

	require.Equal(t, api.StateSubmitted, draft.State)
}

func TestConcurrentSubmitsOfOneTypeOpenOneApplication(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	resident := server.NewResident()
	drafts := make([]*apitest.Application, 4)
	for index := range drafts {
		drafts[index] = server.NewApplicationInState(api.StateDraft, apitest.WithResident(resident))
		drafts[index].UploadRequiredAttachments()
	}

	responses := apitest.SendConcurrently(len(drafts), func(index int) *apitest.Response { return sendAction(drafts[index], api.ActionSubmit) })

	requireOneSuccess(t, responses, api.ErrorCodeOpenApplicationExists)
}

func TestProfileEditDoesNotChangeSubmittedApplication(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateSubmitted, withFullName(server, "Wulan Sari"))

	application.Resident.Put("/me", apitest.NewProfileInput()).RequireStatus(http.StatusOK)

	require.Equal(t, "Wulan Sari", application.GetAs(application.Resident).Applicant.FullName)
}

func TestEachDocumentCodeHasItsOwnReferenceSequence(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	var references []string
	for _, code := range []api.DocumentCode{api.DocumentCodeKTP, api.DocumentCodeKK, api.DocumentCodeKTP, api.DocumentCodeOTHER} {
		references = append(references, *server.NewApplicationInState(api.StateSubmitted, apitest.WithDocumentCode(code)).Reference)
	}

	require.Equal(t, []string{"KTP-27-00001", "KK-27-00001", "KTP-27-00002", "DOK-27-00001"}, references)
}

func TestReferencesRestartAtNewYearInOfficeTimeZone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewApplicationInState(api.StateSubmitted)
	newYearInJakarta := time.Date(2027, time.December, 31, 17, 0, 0, 0, time.UTC)
	server.Clock.Advance(newYearInJakarta.Sub(apitest.StartTime))

	require.Equal(t, "KTP-28-00001", *server.NewApplicationInState(api.StateSubmitted).Reference)
}
