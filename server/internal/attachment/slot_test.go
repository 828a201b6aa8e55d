package attachment_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

func TestCreateRefusesKindThatTypeDoesNotDefine(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	slot.kind = "passport"

	slot.postAttachment("image/jpeg", 100).RequireFieldErrors(problem.Fields{"kind": api.FieldErrorCodeUnknownOption})
}

func TestCreateInDraftOfOtherResidentReturns404(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	slot.Resident = slot.server.NewResident()

	slot.postAttachment("image/jpeg", 100).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestCreateInSubmittedApplicationReturns409(t *testing.T) {
	t.Parallel()
	response := newSlot(t, api.StateSubmitted).postAttachment("image/jpeg", 100)

	response.RequireProblem(http.StatusConflict, api.ErrorCodeApplicationNotEditable)
}

func TestCreateInvalidatesEarlierUnfinishedUpload(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	earlierURL := slot.createUpload().UploadURL

	slot.createUpload()

	slot.putFile(earlierURL, apitest.NewJPEG("earlier")).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestConcurrentCreatesLeaveOneUnfinishedUpload(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)

	responses := apitest.SendConcurrently(10, func(int) *apitest.Response { return slot.postAttachment("image/jpeg", 100) })

	require.Equal(t, map[int]int{http.StatusCreated: 10}, apitest.CountStatuses(responses))
	require.Len(t, slot.listAttachments(api.AttachmentStatusUploading), 1)
}

func TestReturnedApplicationAcceptsFlaggedKind(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateReturned)

	slot.uploadFile(apitest.NewJPEG("corrected"))

	require.Equal(t, apitest.NewJPEG("corrected"), slot.downloadFile())
}

func TestReturnedApplicationRefusesUnflaggedKind(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateReturned)
	slot.kind = slot.DocumentType.RequiredAttachments[1].Kind

	slot.postAttachment("image/jpeg", 100).RequireFieldErrors(problem.Fields{"kind": api.FieldErrorCodeNotReturned})
}

func TestDeleteEmptiesSlotOfDraft(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	uploaded := slot.uploadFile(apitest.NewJPEG("photo"))

	slot.Resident.Delete("/attachments/" + uploaded.ID.String()).RequireStatus(http.StatusNoContent)

	require.Empty(t, slot.GetAs(slot.Resident).Attachments)
}

func TestDeleteOutsideDraftReturns409(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateReturned)
	flagged := slot.listAttachments(api.AttachmentStatusUploaded)[0]

	response := slot.Resident.Delete("/attachments/" + flagged.ID.String())

	response.RequireProblem(http.StatusConflict, api.ErrorCodeApplicationNotEditable)
}

func TestDeleteByOtherResidentReturns404(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	uploaded := slot.uploadFile(apitest.NewJPEG("photo"))

	response := slot.server.NewResident().Delete("/attachments/" + uploaded.ID.String())

	response.RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}
