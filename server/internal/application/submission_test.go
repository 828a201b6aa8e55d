package application_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

func listAttachmentKinds(application *apitest.Application) []string {
	var kinds []string
	for _, attachment := range application.Attachments {
		kinds = append(kinds, attachment.Kind)
	}
	return kinds
}

func TestSubmitNamesEachMissingOrInvalidItem(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewApplicationInState(api.StateDraft,
		apitest.WithReason(api.ReasonLost), apitest.WithFormData(api.FormData{"birthPlace": " ", "maritalStatus": "engaged"}))
	draft.Resident.UploadAttachment(draft.ID, "familyCard")

	sendAction(draft, api.ActionSubmit).RequireFieldErrors(problem.Fields{
		"field:birthPlace":          api.FieldErrorCodeRequired,
		"field:maritalStatus":       api.FieldErrorCodeUnknownOption,
		"attachment:applicantPhoto": api.FieldErrorCodeRequired,
		"attachment:policeReport":   api.FieldErrorCodeRequired,
	})
}

func TestUnfinishedUploadBlocksSubmit(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewApplicationInState(api.StateDraft)
	draft.Resident.UploadAttachment(draft.ID, "applicantPhoto")
	draft.Resident.CreateAttachment(draft.ID, "familyCard")

	sendAction(draft, api.ActionSubmit).RequireFieldErrors(problem.Fields{"attachment:familyCard": api.FieldErrorCodeRequired})
}

func TestAmendmentRequiresAmendedFieldAndNewValue(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewApplicationInState(api.StateDraft,
		apitest.WithReason(api.ReasonAmendment), apitest.WithFormData(api.FormData{"amendedField": "", "newValue": ""}))
	draft.UploadRequiredAttachments()

	sendAction(draft, api.ActionSubmit).RequireFieldErrors(problem.Fields{
		"field:amendedField": api.FieldErrorCodeRequired,
		"field:newValue":     api.FieldErrorCodeRequired,
	})
}

func TestSubmitKeepsOnlyFieldsOfItsReason(t *testing.T) {
	t.Parallel()
	formData := api.FormData{"birthPlace": "Sleman", "maritalStatus": "single", "occupation": "Guru", "newValue": "Siti", "removedField": "1"}

	application := apitest.NewServer(t).NewApplicationInState(api.StateSubmitted, apitest.WithFormData(formData))

	require.Equal(t, api.FormData{"birthPlace": "Sleman", "maritalStatus": "single", "occupation": "Guru"}, application.FormData)
}

func TestSubmitTrimsValues(t *testing.T) {
	t.Parallel()
	formData := api.FormData{"birthPlace": " Kulon Progo\n"}

	application := apitest.NewServer(t).NewApplicationInState(api.StateSubmitted, apitest.WithFormData(formData))

	require.Equal(t, "Kulon Progo", application.FormData["birthPlace"])
}

func TestSubmitDetachesAttachmentsOfOtherReasons(t *testing.T) {
	t.Parallel()
	application := newActionableApplication(apitest.NewServer(t), api.StateDraft)
	application.Resident.UploadAttachment(application.ID, "policeReport")

	performAction(application, api.ActionSubmit)

	require.ElementsMatch(t, []string{"familyCard", "applicantPhoto"}, listAttachmentKinds(application))
}

func TestSubmitDetachesUnfinishedReplacement(t *testing.T) {
	t.Parallel()
	application := newActionableApplication(apitest.NewServer(t), api.StateDraft)
	application.Resident.CreateAttachment(application.ID, "familyCard")

	performAction(application, api.ActionSubmit)

	require.ElementsMatch(t, []string{"familyCard", "applicantPhoto"}, listAttachmentKinds(application))
}

func TestSubmitKeepsOptionalAttachment(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateDraft, apitest.WithDocumentCode(api.DocumentCodeKIA))
	application.UploadRequiredAttachments()
	application.Resident.UploadAttachment(application.ID, "childPhoto")

	performAction(application, api.ActionSubmit)

	require.Contains(t, listAttachmentKinds(application), "childPhoto")
}
