package attachment_test

import (
	"context"
	"errors"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/blobstore"
	"lontar/server/internal/server"
	"lontar/server/testkit/apitest"
)

var errOutage = errors.New("blob store is unreachable")

// faultyStore fails each call while hasOutage is set.
type faultyStore struct {
	next      blobstore.Store
	hasOutage atomic.Bool
}

// Put writes the blob even when it fails, as a request whose response is lost does.
func (s *faultyStore) Put(ctx context.Context, key uuid.UUID, content []byte) error {
	err := s.next.Put(ctx, key, content)
	if s.hasOutage.Load() {
		return errOutage
	}
	return err
}

func (s *faultyStore) Get(ctx context.Context, key uuid.UUID) ([]byte, error) {
	if s.hasOutage.Load() {
		return nil, errOutage
	}
	return s.next.Get(ctx, key)
}

func (s *faultyStore) Delete(ctx context.Context, key uuid.UUID) error {
	if s.hasOutage.Load() {
		return errOutage
	}
	return s.next.Delete(ctx, key)
}

// newSlotInOutage returns a slot that was filled with NewJPEG("acknowledged") before the outage began.
func newSlotInOutage(t *testing.T) (slot, *faultyStore) {
	t.Helper()
	store := &faultyStore{}
	slot := newSlot(t, api.StateDraft, func(deps *server.Dependencies) { store.next, deps.Blobs = deps.Blobs, store })
	slot.uploadFile(apitest.NewJPEG("acknowledged"))
	store.hasOutage.Store(true)
	return slot, store
}

func TestUploadDuringOutageKeepsAcknowledgedFile(t *testing.T) {
	t.Parallel()
	slot, store := newSlotInOutage(t)

	response := slot.putFile(slot.createUpload().UploadURL, apitest.NewJPEG("replacement"))
	store.hasOutage.Store(false)

	response.RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	require.Equal(t, apitest.NewJPEG("acknowledged"), slot.downloadFile())
}

func TestUploadRetrySucceedsAfterOutage(t *testing.T) {
	t.Parallel()
	slot, store := newSlotInOutage(t)
	uploadURL := slot.createUpload().UploadURL
	slot.putFile(uploadURL, apitest.NewJPEG("replacement")).RequireStatus(http.StatusServiceUnavailable)
	store.hasOutage.Store(false)

	slot.putFile(uploadURL, apitest.NewJPEG("replacement")).RequireStatus(http.StatusOK)

	require.Equal(t, apitest.NewJPEG("replacement"), slot.downloadFile())
}

func TestDownloadDuringOutageReturns503(t *testing.T) {
	t.Parallel()
	slot, _ := newSlotInOutage(t)
	downloadURL := slot.Resident.GetAttachmentURL(slot.listAttachments(api.AttachmentStatusUploaded)[0].ID)

	slot.getFile(downloadURL).RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestCleanupErasesBlobOfUploadThatNeverCommitted(t *testing.T) {
	t.Parallel()
	slot, store := newSlotInOutage(t)
	acknowledgedBlobs := slot.server.ReadBlobs()
	slot.putFile(slot.createUpload().UploadURL, apitest.NewJPEG("uncommitted")).RequireStatus(http.StatusServiceUnavailable)
	store.hasOutage.Store(false)
	slot.server.Clock.Advance(time.Hour)

	slot.runCleanup()

	require.Equal(t, acknowledgedBlobs, slot.server.ReadBlobs())
}

func TestCleanupResumesAfterOutage(t *testing.T) {
	t.Parallel()
	slot, store := newSlotInOutage(t)
	slot.Resident.Delete(slot.GetPath()).RequireStatus(http.StatusNoContent)
	require.ErrorIs(t, slot.server.Attachments.DeleteUnusedAttachments(t.Context()), errOutage)
	store.hasOutage.Store(false)

	slot.runCleanup()

	require.Empty(t, slot.server.ReadBlobs())
}
