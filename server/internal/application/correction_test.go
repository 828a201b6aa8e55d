package application_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

func newReturnedApplication(t *testing.T, items ...string) *apitest.Application {
	return apitest.NewServer(t).NewApplicationInState(api.StateReturned,
		apitest.WithFormData(api.FormData{"birthPlace": "Slemn"}), apitest.WithReturnedItems(items...))
}

func patchField(application *apitest.Application, key, value string) *apitest.Response {
	formData := maps.Clone(application.FormData)
	formData[key] = value
	return patchForm(application, formData)
}

func TestReturnedApplicationAcceptsChangeToFlaggedField(t *testing.T) {
	t.Parallel()
	application := newReturnedApplication(t, "field:birthPlace")

	stored := apitest.Decode[api.Application](patchField(application, "birthPlace", "Sleman"))

	require.Equal(t, "Sleman", stored.FormData["birthPlace"])
}

func TestReturnedApplicationRefusesChangeToOtherField(t *testing.T) {
	t.Parallel()
	application := newReturnedApplication(t, "field:birthPlace")

	patchField(application, "occupation", "Guru").RequireFieldErrors(problem.Fields{"formData.occupation": api.FieldErrorCodeNotReturned})
}

func TestReturnedApplicationRefusesRemovalOfOtherField(t *testing.T) {
	t.Parallel()
	application := newReturnedApplication(t, "field:birthPlace")
	formData := maps.Clone(application.FormData)
	delete(formData, "occupation")

	patchForm(application, formData).RequireFieldErrors(problem.Fields{"formData.occupation": api.FieldErrorCodeNotReturned})
}

func TestReturnedApplicationRefusesAnotherReason(t *testing.T) {
	t.Parallel()
	application := newReturnedApplication(t, "field:birthPlace")
	patch := api.DraftPatch{UpdatedAt: application.UpdatedAt.Add(time.Second), Reason: new(api.ReasonLost)}

	application.Resident.Patch(application.GetPath(), patch).RequireFieldErrors(problem.Fields{"reason": api.FieldErrorCodeNotReturned})
}

func TestResubmitValidatesCorrectedField(t *testing.T) {
	t.Parallel()
	application := newReturnedApplication(t, "field:birthPlace")
	patchField(application, "birthPlace", "").RequireStatus(http.StatusOK)

	sendAction(application, api.ActionResubmit).RequireFieldErrors(problem.Fields{"field:birthPlace": api.FieldErrorCodeRequired})
}

func TestResubmitRequiresEachFlaggedAttachmentToBeReplaced(t *testing.T) {
	t.Parallel()
	application := newReturnedApplication(t, "attachment:familyCard", "attachment:applicantPhoto")
	application.Resident.UploadAttachment(application.ID, "applicantPhoto")

	sendAction(application, api.ActionResubmit).RequireFieldErrors(problem.Fields{"attachment:familyCard": api.FieldErrorCodeNotReplaced})
}

func TestAttachmentReturnedAgainMustBeReplacedAgain(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateResubmitted, apitest.WithReturnedItems("attachment:familyCard"))
	returnItems(application, "attachment:familyCard").RequireStatus(http.StatusOK)

	sendAction(application, api.ActionResubmit).RequireFieldErrors(problem.Fields{"attachment:familyCard": api.FieldErrorCodeNotReplaced})
}

func TestResubmitCopiesOnlyFlaggedProfileFields(t *testing.T) {
	t.Parallel()
	application := newReturnedApplication(t, "profile:fullName")
	expectedApplicant := *application.Applicant
	expectedApplicant.FullName = "Siti Rahayu Putri"
	application.Resident.Put("/me", apitest.NewProfileInput(func(profile *api.ProfileInput) {
		profile.FullName, profile.AddressLine = "Siti Rahayu Putri", "Jl. Kenanga 3"
	})).RequireStatus(http.StatusOK)

	performAction(application, api.ActionResubmit)

	require.Equal(t, expectedApplicant, *application.Applicant)
}

func TestSearchFindsResubmissionByCorrectedNameAndNIK(t *testing.T) {
	t.Parallel()
	application := newReturnedApplication(t, "profile:fullName", "profile:nik")
	application.Resident.Put("/me", apitest.NewProfileInput(func(profile *api.ProfileInput) {
		profile.FullName, profile.NIK = "Wulan Sari", "3471015708900002"
	})).RequireStatus(http.StatusOK)

	performAction(application, api.ActionResubmit)

	requireOnlyMatch(t, application, "Wulan Sari", "3471015708900002")
}

func TestReturningDistrictAlsoReturnsVillageOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, items := range [][]string{{"profile:district"}, {"profile:district", "profile:village"}} {
		application := server.NewApplicationInState(api.StateReturned, apitest.WithReturnedItems(items...))

		require.Equal(t, []string{"profile:district", "profile:village"}, application.ReturnedItems)
	}
}

func TestResubmitCopiesVillageWithCorrectedDistrict(t *testing.T) {
	t.Parallel()
	application := newReturnedApplication(t, "profile:district")
	application.Resident.Put("/me", apitest.NewProfileInput(func(profile *api.ProfileInput) {
		profile.District, profile.Village = "Gamping", "Balecatur"
	})).RequireStatus(http.StatusOK)

	performAction(application, api.ActionResubmit)

	require.Equal(t, "Gamping", application.Applicant.District)
	require.Equal(t, "Balecatur", application.Applicant.Village)
}

func TestResubmitRunsChecksAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateReturned, withFailedNIKCheck(server), apitest.WithReturnedItems("profile:birthDate"))
	application.Resident.Put("/me", apitest.NewProfileInput()).RequireStatus(http.StatusOK)

	performAction(application, api.ActionResubmit)

	require.True(t, application.GetAs(application.Officer).AutoCheck.NIKFormat)
}

func TestResubmitIgnoresLaterEditsOfType(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := newActionableApplication(server, api.StateReturned)
	server.EditDocumentType(api.DocumentCodeKTP, func(input *api.DocumentTypeInput) {
		input.Active = false
		input.FormFields = append(input.FormFields, api.FieldDef{Label: api.LocalizedText{ID: "Agama"}, Type: api.FieldTypeText, Required: true})
	})

	performAction(application, api.ActionResubmit)

	require.Equal(t, api.StateResubmitted, application.State)
}

func TestStaffSeeChangedItemsWithPreviousValues(t *testing.T) {
	t.Parallel()
	application := newReturnedApplication(t, "field:birthPlace", "field:occupation", "profile:nik", "attachment:familyCard")
	previousNIK := application.Applicant.NIK
	patchField(application, "birthPlace", "Sleman").RequireStatus(http.StatusOK)
	application.Resident.Put("/me", apitest.NewProfileInput()).RequireStatus(http.StatusOK)
	application.Resident.UploadAttachment(application.ID, "familyCard")

	performAction(application, api.ActionResubmit)

	require.Equal(t, &[]api.ItemChange{
		{Item: "field:birthPlace", PreviousValue: new("Slemn")},
		{Item: "profile:nik", PreviousValue: &previousNIK},
		{Item: "attachment:familyCard"},
	}, application.GetAs(application.Officer).Changes)
}
