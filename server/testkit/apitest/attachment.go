package apitest

import (
	"io/fs"
	"net/http"
	"os"
	"path/filepath"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
)

// NewJPEG returns payload behind the JPEG signature, which is all that the server inspects.
func NewJPEG(payload string) []byte {
	return []byte("\xFF\xD8\xFF" + payload)
}

// CreateAttachment starts the upload of a small JPEG and sends no bytes.
func (c *Client) CreateAttachment(applicationID uuid.UUID, kind string) api.AttachmentUpload {
	c.server.t.Helper()
	input := api.AttachmentInput{Kind: kind, Mime: "image/jpeg", SizeBytes: 100}
	return Decode[api.AttachmentUpload](c.Post("/applications/"+applicationID.String()+"/attachments", input))
}

// UploadAttachment fills the slot of kind with NewJPEG(kind).
func (c *Client) UploadAttachment(applicationID uuid.UUID, kind string) api.Attachment {
	c.server.t.Helper()
	return c.UploadFile(applicationID, kind, NewJPEG(kind))
}

// UploadFile fills the slot of kind with content.
func (c *Client) UploadFile(applicationID uuid.UUID, kind string, content []byte) api.Attachment {
	c.server.t.Helper()
	upload := c.CreateAttachment(applicationID, kind)
	return Decode[api.Attachment](c.server.NewAnonymousClient().Put(upload.UploadURL, content))
}

// GetAttachmentURL returns the signed download URL of an attachment.
func (c *Client) GetAttachmentURL(attachmentID uuid.UUID) string {
	c.server.t.Helper()
	return Decode[api.SignedURL](c.Get("/attachments/" + attachmentID.String() + "/url")).URL
}

// DownloadAttachment returns the bytes behind the signed URL of an attachment.
func (c *Client) DownloadAttachment(attachmentID uuid.UUID) []byte {
	c.server.t.Helper()
	response := c.server.NewAnonymousClient().Get(c.GetAttachmentURL(attachmentID))
	response.RequireStatus(http.StatusOK)
	return response.Body
}

// ReadBlobs returns the raw content of every file in BlobDirectory.
func (s *Server) ReadBlobs() [][]byte {
	s.t.Helper()
	var blobs [][]byte
	err := filepath.WalkDir(s.BlobDirectory, func(path string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		blob, err := os.ReadFile(path)
		blobs = append(blobs, blob)
		return err
	})
	require.NoError(s.t, err)
	return blobs
}
