package attachment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

func (s slot) countAttachmentRows() (rowCount int) {
	s.t.Helper()
	require.NoError(s.t, s.server.DB.Pool.QueryRow(s.t.Context(), "SELECT count(*) FROM attachments").Scan(&rowCount))
	return rowCount
}

func TestCleanupErasesEveryReplacedFile(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	for range 3 {
		slot.uploadFile(apitest.NewJPEG("photo"))
	}

	slot.runCleanup()

	require.Len(t, slot.server.ReadBlobs(), 1)
	require.Equal(t, 1, slot.countAttachmentRows())
}

func TestCleanupKeepsOldUploadedFile(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	slot.uploadFile(apitest.NewJPEG("photo"))
	slot.server.Clock.Advance(365 * 24 * time.Hour)
	slot.Resident.RenewTokens()

	slot.runCleanup()

	require.Equal(t, apitest.NewJPEG("photo"), slot.downloadFile())
}

func TestCleanupDeletesUploadAbandonedForAnHour(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	slot.createUpload()
	slot.server.Clock.Advance(time.Hour)

	slot.runCleanup()

	require.Zero(t, slot.countAttachmentRows())
}

func TestCleanupContinuesPastOneBatch(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	slot.server.ExecuteSQL(`
		INSERT INTO attachments (id, kind, storage_key, mime, size_bytes, status, created_at)
		SELECT gen_random_uuid(), 'photo', gen_random_uuid(), 'image/jpeg', 100, 'uploaded', $1
		FROM generate_series(1, 101)`, apitest.StartTime)

	slot.runCleanup()

	require.Zero(t, slot.countAttachmentRows())
}

func TestBackgroundWorkErasesFilesOfDeletedDraft(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	slot.UploadRequiredAttachments()
	slot.Resident.Delete(slot.GetPath()).RequireStatus(http.StatusNoContent)

	slot.server.StartBackgroundWork()
	slot.server.WaitForJobs("delete_unused_attachments")

	require.Empty(t, slot.server.ReadBlobs())
}
