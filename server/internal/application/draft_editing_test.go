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

// editOccupation sends an edit made at offset from the server's start time, and returns the stored copy.
func editOccupation(draft *apitest.Application, occupation string, offset time.Duration) api.Application {
	patch := api.DraftPatch{UpdatedAt: apitest.StartTime.Add(offset), FormData: &api.FormData{"occupation": occupation}}
	return apitest.Decode[api.Application](draft.Resident.Patch(draft.GetPath(), patch))
}

func TestNewestEditWinsAtMillisecondPrecision(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for offset, expectedOccupation := range map[time.Duration]string{
		time.Millisecond:       "Guru",
		999 * time.Microsecond: "Petani",
		0:                      "Petani",
		-time.Millisecond:      "Petani",
	} {
		draft := server.NewApplicationInState(api.StateDraft, apitest.WithFormData(api.FormData{"occupation": "Petani"}))

		stored := editOccupation(draft, "Guru", offset)

		require.Equal(t, expectedOccupation, stored.FormData["occupation"], offset)
	}
}

func TestPatchReplacesWholeForm(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewApplicationInState(api.StateDraft)

	require.Equal(t, api.FormData{"occupation": "Guru"}, editOccupation(draft, "Guru", time.Second).FormData)
}

func TestFormValueAbove500CharactersIsRefusedWithLimit(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewApplicationInState(api.StateDraft)

	response := patchForm(draft, api.FormData{"occupation": strings.Repeat("a", 501)})

	response.RequireLimitError("formData.occupation", api.FieldErrorCodeTooLong, 500)
}

func TestPatchOfReasonKeepsForm(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewApplicationInState(api.StateDraft)
	patch := api.DraftPatch{UpdatedAt: apitest.StartTime.Add(time.Second), Reason: new(api.ReasonLost)}

	stored := apitest.Decode[api.Application](draft.Resident.Patch(draft.GetPath(), patch))

	require.Equal(t, api.ReasonLost, stored.Reason)
	require.Equal(t, draft.FormData, stored.FormData)
}

func TestEditTimeIsCappedAtOneMinuteAhead(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewApplicationInState(api.StateDraft)

	stored := editOccupation(draft, "Guru", day)

	require.Equal(t, apitest.StartTime.Add(time.Minute), stored.UpdatedAt.UTC())
}

func TestSecondCappedEditIsNotLost(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewApplicationInState(api.StateDraft)
	editOccupation(draft, "Gu", day)

	require.Equal(t, "Guru", editOccupation(draft, "Guru", day+time.Millisecond).FormData["occupation"])
}

func TestPatchOfSubmittedApplicationReturns409(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateSubmitted)

	patchForm(application, api.FormData{}).RequireProblem(http.StatusConflict, api.ErrorCodeApplicationNotEditable)
}

func TestPatchOfDeletedDraftReturns404(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewApplicationInState(api.StateDraft)
	draft.Resident.Delete(draft.GetPath()).RequireStatus(http.StatusNoContent)

	patchForm(draft, api.FormData{}).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDeletingDraftMakesItsAttachmentsUnreachable(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewApplicationInState(api.StateDraft)
	downloadURL := draft.Resident.GetAttachmentURL(draft.Resident.UploadAttachment(draft.ID, "familyCard").ID)

	draft.Resident.Delete(draft.GetPath()).RequireStatus(http.StatusNoContent)

	draft.Resident.Get(downloadURL).RequireStatus(http.StatusNotFound)
}

func TestDraftFollowsEditsOfItsType(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.NewApplicationInState(api.StateDraft)

	editedType := server.EditDocumentType(api.DocumentCodeKTP, func(input *api.DocumentTypeInput) { input.Fee = 10_000 })

	stored := draft.GetAs(draft.Resident)
	storedType, err := stored.DecodeDocumentType()
	require.NoError(t, err)
	require.Equal(t, editedType, storedType)
	require.Equal(t, 10_000, stored.Fee)
}
