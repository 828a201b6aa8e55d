package attachment_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

const freeBytes = 1000

// newSlotNearStorageLimit returns an empty slot whose resident has freeBytes left of 200 MB.
func newSlotNearStorageLimit(t *testing.T) slot {
	t.Helper()
	slot := newSlot(t, api.StateDraft)
	existing := slot.Resident.UploadAttachment(slot.Resident.CreateDraft().ID, slot.kind)
	slot.server.ExecuteSQL("UPDATE attachments SET size_bytes = $1 WHERE id = $2", 200<<20-freeBytes, existing.ID)
	return slot
}

func TestDeclaredSizePastStorageLimitReturns422WithLimit(t *testing.T) {
	t.Parallel()
	response := newSlotNearStorageLimit(t).postAttachment("image/jpeg", freeBytes+1)

	document := response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeStorageLimitReached)
	require.Equal(t, &map[string]string{"limit": "200"}, document.Params)
}

func TestContentPastStorageLimitReturns422RegardlessOfDeclaredSize(t *testing.T) {
	t.Parallel()
	slot := newSlotNearStorageLimit(t)

	response := slot.putFile(slot.createUpload().UploadURL, newJPEGOfSize(freeBytes+1))

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeStorageLimitReached)
}

func TestStorageLimitExcludesFileBeingReplaced(t *testing.T) {
	t.Parallel()
	slot := newSlotNearStorageLimit(t)
	slot.uploadFile(newJPEGOfSize(freeBytes))

	slot.putFile(slot.createUpload().UploadURL, newJPEGOfSize(freeBytes)).RequireStatus(http.StatusOK)
}

func TestStorageLimitExcludesOtherResidents(t *testing.T) {
	t.Parallel()
	slot := newSlotNearStorageLimit(t)
	slot.Application = slot.server.NewApplicationInState(api.StateDraft)

	slot.postAttachment("image/jpeg", freeBytes+1).RequireStatus(http.StatusCreated)
}

func TestStorageLimitHoldsForConcurrentUploadsToSeparateDrafts(t *testing.T) {
	t.Parallel()
	slot := newSlotNearStorageLimit(t)
	uploadURLs := make([]string, 8)
	for index := range uploadURLs {
		uploadURLs[index] = slot.Resident.CreateAttachment(slot.Resident.CreateDraft().ID, slot.kind).UploadURL
	}

	responses := apitest.SendConcurrently(len(uploadURLs), func(index int) *apitest.Response {
		return slot.putFile(uploadURLs[index], newJPEGOfSize(freeBytes))
	})

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 7}, apitest.CountStatuses(responses))
}
