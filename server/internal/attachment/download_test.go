package attachment_test

import (
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

func requireURLNotFound(client *apitest.Client, attachmentID uuid.UUID) {
	client.Get("/attachments/"+attachmentID.String()+"/url").RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDownloadURLLastsFiveMinutes(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateSubmitted)
	downloadURL := slot.Resident.GetAttachmentURL(slot.Attachments[0].ID)

	slot.server.Clock.Advance(5*time.Minute - time.Second)
	slot.getFile(downloadURL).RequireStatus(http.StatusOK)

	slot.server.Clock.Advance(time.Second)
	slot.getFile(downloadURL).RequireProblem(http.StatusForbidden, api.ErrorCodeSignedURLExpired)
}

func TestSignedURLIsRelativeAndContainsOnlyIDExpiryAndSignature(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	downloadURL := slot.Resident.GetAttachmentURL(slot.uploadFile(apitest.NewJPEG("photo")).ID)

	for _, signedURL := range []string{downloadURL, slot.createUpload().UploadURL} {
		require.Regexp(t, `^/attachments/[0-9a-f-]{36}/content\?expires=\d+&signature=[\w-]+$`, signedURL)
	}
}

func TestDownloadURLCannotUpload(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	downloadURL := slot.Resident.GetAttachmentURL(slot.uploadFile(apitest.NewJPEG("photo")).ID)

	slot.putFile(downloadURL, apitest.NewJPEG("other")).RequireProblem(http.StatusForbidden, api.ErrorCodeSignedURLInvalid)
}

func TestDownloadURLOfReplacedFileReturns404(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	downloadURL := slot.Resident.GetAttachmentURL(slot.uploadFile(apitest.NewJPEG("previous")).ID)

	slot.uploadFile(apitest.NewJPEG("replacement"))

	slot.getFile(downloadURL).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestUnfinishedUploadHasNoDownloadURL(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)

	requireURLNotFound(slot.Resident, slot.createUpload().ID)
}

func TestOtherResidentGetsNoDownloadURL(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateSubmitted)

	requireURLNotFound(slot.server.NewResident(), slot.Attachments[0].ID)
}

func TestOfficerGetsNoDownloadURLForDraft(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)

	requireURLNotFound(slot.Officer, slot.uploadFile(apitest.NewJPEG("photo")).ID)
}

func TestOfficerDownloadsSubmittedFile(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateSubmitted)
	submitted := slot.Attachments[0]

	require.Equal(t, apitest.NewJPEG(submitted.Kind), slot.Officer.DownloadAttachment(submitted.ID))
}

func TestStaffReadIsLogged(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateSubmitted)

	slot.Officer.GetAttachmentURL(slot.listAttachments(api.AttachmentStatusUploaded)[0].ID)

	entries := slot.Resident.ListAccessLog()
	require.Len(t, entries, 1)
	require.Equal(t, &slot.DocumentType.RequiredAttachments[0].Label, entries[0].AttachmentLabel)
}

func TestOwnerReadIsNotLogged(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateSubmitted)

	slot.downloadFile()

	require.Empty(t, slot.Resident.ListAccessLog())
}

func TestOpenAttachmentReturnsPlaintextToOwner(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	uploaded := slot.uploadFile(apitest.NewJPEG("photo"))

	download, err := slot.server.Attachments.OpenAttachment(t.Context(), slot.Resident.Actor, uploaded.ID)

	require.NoError(t, err)
	content, err := io.ReadAll(download)
	require.NoError(t, err)
	require.Equal(t, apitest.NewJPEG("photo"), content)
}

func TestOpenAttachmentRefusesOtherResident(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateSubmitted)

	_, err := slot.server.Attachments.OpenAttachment(t.Context(), slot.server.NewResident().Actor, slot.Attachments[0].ID)

	require.True(t, problem.HasCode(err, api.ErrorCodeNotFound), "error: %v", err)
}
