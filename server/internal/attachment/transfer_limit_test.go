package attachment_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

const maxLargestTransferCount = 20

// startLargestDownloads uploads a file of the largest size and leaves downloadCount downloads of it open.
func (s slot) startLargestDownloads(downloadCount int) (attachmentID uuid.UUID) {
	uploaded := s.uploadFile(newJPEGOfSize(maxFileBytes))
	for range downloadCount {
		_, err := s.server.Attachments.OpenAttachment(s.t.Context(), s.Resident.Actor, uploaded.ID)
		require.NoError(s.t, err)
	}
	return uploaded.ID
}

func TestUploadAboveResidentTransferLimitReturns429WithRetryAfter(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	slot.startLargestDownloads(maxLargestTransferCount)

	response := slot.putFile(slot.createUpload().UploadURL, apitest.NewJPEG("photo"))

	response.RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	require.Equal(t, "30", response.Header.Get("Retry-After"))
}

func TestDownloadAboveResidentTransferLimitReturns429(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	attachmentID := slot.startLargestDownloads(maxLargestTransferCount)

	response := slot.getFile(slot.Resident.GetAttachmentURL(attachmentID))

	response.RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestFinishedDownloadDoesNotCountAgainstTransferLimit(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	downloadURL := slot.Resident.GetAttachmentURL(slot.startLargestDownloads(maxLargestTransferCount - 1))

	slot.getFile(downloadURL).RequireStatus(http.StatusOK)

	slot.getFile(downloadURL).RequireStatus(http.StatusOK)
}

func TestRefusedUploadDoesNotCountAgainstTransferLimit(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	slot.startLargestDownloads(maxLargestTransferCount - 1)
	uploadURL := slot.createUpload().UploadURL

	slot.putFile(uploadURL, []byte("plain text")).RequireStatus(http.StatusUnsupportedMediaType)

	slot.putFile(uploadURL, newJPEGOfSize(maxFileBytes)).RequireStatus(http.StatusOK)
}
