package attachment_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

const maxFileBytes = 5_242_880

// slot is the first required attachment of an application.
type slot struct {
	*apitest.Application
	kind   string
	server *apitest.Server
	t      *testing.T
}

func newSlot(t *testing.T, state api.State, options ...apitest.Option) slot {
	t.Helper()
	server := apitest.NewServer(t, options...)
	application := server.NewApplicationInState(state)
	return slot{Application: application, kind: application.DocumentType.RequiredAttachments[0].Kind, server: server, t: t}
}

func newJPEGOfSize(sizeBytes int) []byte {
	return apitest.NewJPEG(strings.Repeat("x", sizeBytes))[:sizeBytes]
}

func (s slot) postAttachment(mime string, sizeBytes int) *apitest.Response {
	return s.Resident.Post(s.GetPath("attachments"), api.AttachmentInput{Kind: s.kind, Mime: mime, SizeBytes: sizeBytes})
}

func (s slot) createUpload() api.AttachmentUpload {
	return s.Resident.CreateAttachment(s.ID, s.kind)
}

// putFile sends no bearer token.
func (s slot) putFile(uploadURL string, content []byte) *apitest.Response {
	return s.server.NewAnonymousClient().WithHeader("Content-Type", "image/jpeg").Put(uploadURL, content)
}

func (s slot) getFile(downloadURL string) *apitest.Response {
	return s.server.NewAnonymousClient().Get(downloadURL)
}

func (s slot) uploadFile(content []byte) api.Attachment {
	return s.Resident.UploadFile(s.ID, s.kind, content)
}

func (s slot) listAttachments(status api.AttachmentStatus) []api.Attachment {
	var attachments []api.Attachment
	for _, attachment := range s.GetAs(s.Resident).Attachments {
		if attachment.Kind == s.kind && attachment.Status == status {
			attachments = append(attachments, attachment)
		}
	}
	return attachments
}

func (s slot) downloadFile() []byte {
	s.t.Helper()
	uploaded := s.listAttachments(api.AttachmentStatusUploaded)
	require.Len(s.t, uploaded, 1)
	return s.Resident.DownloadAttachment(uploaded[0].ID)
}

func (s slot) runCleanup() {
	s.t.Helper()
	require.NoError(s.t, s.server.Attachments.DeleteUnusedAttachments(s.t.Context()))
}
