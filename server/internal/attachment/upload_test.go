package attachment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

func TestBlobIsEncrypted(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)

	slot.uploadFile(apitest.NewJPEG("plaintext marker"))

	blobs := slot.server.ReadBlobs()
	require.Len(t, blobs, 1)
	require.NotContains(t, string(blobs[0]), "plaintext marker")
}

func TestUploadKeepsUpdatedAtOfDraft(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	slot.server.Clock.Advance(time.Minute)

	slot.uploadFile(apitest.NewJPEG("photo"))

	require.Equal(t, slot.UpdatedAt, slot.GetAs(slot.Resident).UpdatedAt)
}

func TestUploadReplacesPreviousFile(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	slot.uploadFile(apitest.NewJPEG("previous"))

	slot.uploadFile(apitest.NewJPEG("replacement"))

	require.Equal(t, apitest.NewJPEG("replacement"), slot.downloadFile())
}

func TestUploadURLStopsWorkingAfterSuccess(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	uploadURL := slot.createUpload().UploadURL
	slot.putFile(uploadURL, apitest.NewJPEG("first")).RequireStatus(http.StatusOK)

	response := slot.putFile(uploadURL, apitest.NewJPEG("second"))

	response.RequireProblem(http.StatusConflict, api.ErrorCodeUploadCompleted)
	require.Equal(t, apitest.NewJPEG("first"), slot.downloadFile())
}

func TestUploadURLWorksAfterFailure(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	uploadURL := slot.createUpload().UploadURL
	slot.putFile(uploadURL, heicContent).RequireStatus(http.StatusUnsupportedMediaType)

	slot.putFile(uploadURL, apitest.NewJPEG("photo")).RequireStatus(http.StatusOK)
}

func TestUploadURLExpiresAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	uploadURL := slot.createUpload().UploadURL

	slot.server.Clock.Advance(5 * time.Minute)

	slot.putFile(uploadURL, apitest.NewJPEG("photo")).RequireProblem(http.StatusForbidden, api.ErrorCodeSignedURLExpired)
}

func TestUploadURLOfDeletedDraftReturns404(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	uploadURL := slot.createUpload().UploadURL

	slot.Resident.Delete(slot.GetPath()).RequireStatus(http.StatusNoContent)

	slot.putFile(uploadURL, apitest.NewJPEG("photo")).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestUploadURLOfCancelledApplicationReturns409(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateReturned)
	uploadURL := slot.createUpload().UploadURL

	slot.Resident.Post(slot.GetPath("cancel"), nil).RequireStatus(http.StatusOK)

	slot.putFile(uploadURL, apitest.NewJPEG("photo")).RequireProblem(http.StatusConflict, api.ErrorCodeApplicationNotEditable)
}

func TestUploadURLCannotDownload(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	uploadURL := slot.createUpload().UploadURL
	slot.putFile(uploadURL, apitest.NewJPEG("photo")).RequireStatus(http.StatusOK)

	slot.getFile(uploadURL).RequireProblem(http.StatusForbidden, api.ErrorCodeSignedURLInvalid)
}
