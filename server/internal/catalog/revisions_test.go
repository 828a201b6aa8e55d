package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"lontar/server/api"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

func TestEditLeavesASubmittedApplicationUnchanged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateSubmitted)

	server.EditDocumentType(api.DocumentCodeKTP, func(input *api.DocumentTypeInput) {
		input.Name.ID, input.Fee = "KTP Baru", 50_000
		removeOccupationAndAttachments(input)
	})

	assert.Equal(t, application.Application, application.GetAs(application.Resident))
}

func TestReturnedAttachmentCanBeReplacedAfterTheTypeDropsIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateReturned, apitest.WithReturnedItems("attachment:familyCard"))
	server.EditDocumentType(api.DocumentCodeKTP, removeOccupationAndAttachments)

	application.Resident.UploadAttachment(application.ID, "familyCard")
	response := application.Resident.Post(application.GetPath("resubmit"), nil)

	assert.Equal(t, api.StateResubmitted, apitest.Decode[api.Application](response).State)
}

func TestSubmittedApplicationCanBeApprovedAfterItsTypeIsDeactivated(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateSubmitted)
	server.EditDocumentType(api.DocumentCodeKTP, func(input *api.DocumentTypeInput) { input.Active = false })

	response := application.Officer.Post(application.GetPath("approve"), api.ApproveInput{ExpectedVersion: application.Version})

	assert.Equal(t, api.StatePaid, apitest.Decode[api.Application](response).State)
}

func TestDraftCanBeSubmittedAfterTheTypeDropsSomeOfItsItems(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.NewApplicationInState(api.StateDraft)
	draft.UploadRequiredAttachments()
	server.EditDocumentType(api.DocumentCodeKTP, removeOccupationAndAttachments)

	response := submitDraft(draft)

	assert.Equal(t, api.StateSubmitted, apitest.Decode[api.Application](response).State)
}

func TestSubmitRequiresAFieldAddedAfterDraftCreation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.NewApplicationInState(api.StateDraft)
	draft.UploadRequiredAttachments()
	addedField := newTextField("Golongan darah")
	addedField.Required = true
	server.EditDocumentType(api.DocumentCodeKTP, func(input *api.DocumentTypeInput) {
		input.FormFields = append(input.FormFields, addedField)
	})

	response := submitDraft(draft)

	response.RequireFieldErrors(problem.Fields{"field:golonganDarah": api.FieldErrorCodeRequired})
}

func removeOccupationAndAttachments(input *api.DocumentTypeInput) {
	removeField(input, "occupation")
	input.RequiredAttachments = nil
}

func submitDraft(draft *apitest.Application) *apitest.Response {
	return draft.Resident.Post(draft.GetPath("submit"), api.SubmitInput{ConsentAccepted: true})
}
