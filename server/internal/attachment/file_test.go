package attachment_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

var heicContent = []byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic")

func TestFileAtSizeLimitIsStored(t *testing.T) {
	t.Parallel()
	uploaded := newSlot(t, api.StateDraft).uploadFile(newJPEGOfSize(maxFileBytes))

	require.Equal(t, maxFileBytes, uploaded.SizeBytes)
}

func TestDeclaredSizeAboveLimitReturns413(t *testing.T) {
	t.Parallel()
	response := newSlot(t, api.StateDraft).postAttachment("image/jpeg", maxFileBytes+1)

	document := response.RequireProblem(http.StatusRequestEntityTooLarge, api.ErrorCodeFileTooLarge)
	require.Equal(t, "File must be JPEG, PNG or PDF under 5 MB", document.Detail)
}

func TestContentAboveLimitReturns413RegardlessOfDeclaredSize(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)

	response := slot.putFile(slot.createUpload().UploadURL, newJPEGOfSize(maxFileBytes+1))

	response.RequireProblem(http.StatusRequestEntityTooLarge, api.ErrorCodeFileTooLarge)
}

func TestUnsupportedDeclaredTypeReturns415(t *testing.T) {
	t.Parallel()
	response := newSlot(t, api.StateDraft).postAttachment("image/heic", 100)

	response.RequireProblem(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedFileType)
}

func TestDeclaredTypeIgnoresCaseSpacesAndParameters(t *testing.T) {
	t.Parallel()
	newSlot(t, api.StateDraft).postAttachment(" Application/PDF; name=kk.pdf", 100).RequireStatus(http.StatusCreated)
}

func TestUnsupportedContentDeclaredAsJPEGReturns415(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	for _, content := range [][]byte{heicContent, []byte("GIF89a"), []byte("<html>%PDF-1.7"), {}} {
		response := slot.putFile(slot.createUpload().UploadURL, content)

		response.RequireProblem(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedFileType)
	}
}

func TestContentTypeIsDetectedFromContent(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	for expectedType, content := range map[string][]byte{
		"image/jpeg":      apitest.NewJPEG("photo"),
		"image/png":       []byte("\x89PNG\r\n\x1a\nphoto"),
		"application/pdf": []byte("%PDF-1.7 scan"),
	} {
		uploaded := slot.uploadFile(content)

		require.Equal(t, expectedType, uploaded.Mime)
		require.Equal(t, expectedType, slot.getFile(slot.Resident.GetAttachmentURL(uploaded.ID)).Header.Get("Content-Type"))
	}
}

func TestRefusedFileKeepsPreviousFile(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	slot.uploadFile(apitest.NewJPEG("previous"))

	slot.putFile(slot.createUpload().UploadURL, heicContent).RequireStatus(http.StatusUnsupportedMediaType)

	require.Equal(t, apitest.NewJPEG("previous"), slot.downloadFile())
}
