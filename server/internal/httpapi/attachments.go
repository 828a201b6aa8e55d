package httpapi

import (
	"context"

	"lontar/server/api"
	"lontar/server/internal/attachment"
)

// CreateAttachment handles POST /applications/{id}/attachments.
func (h *Handlers) CreateAttachment(ctx context.Context, request api.CreateAttachmentRequestObject) (api.CreateAttachmentResponseObject, error) {
	upload, err := h.Attachments.CreateAttachment(ctx, getActor(ctx), request.ID, *request.Body)
	return api.CreateAttachment201JSONResponse(upload), err
}

// DeleteAttachment handles DELETE /attachments/{id}.
func (h *Handlers) DeleteAttachment(ctx context.Context, request api.DeleteAttachmentRequestObject) (api.DeleteAttachmentResponseObject, error) {
	return api.DeleteAttachment204Response{}, h.Attachments.DeleteAttachment(ctx, getActor(ctx), request.ID)
}

// GetAttachmentURL handles GET /attachments/{id}/url.
func (h *Handlers) GetAttachmentURL(ctx context.Context, request api.GetAttachmentURLRequestObject) (api.GetAttachmentURLResponseObject, error) {
	signedURL, err := h.Attachments.GetAttachmentURL(ctx, getActor(ctx), request.ID)
	return api.GetAttachmentURL200JSONResponse(signedURL), err
}

// UploadAttachment handles PUT /attachments/{id}/content.
func (h *Handlers) UploadAttachment(ctx context.Context, request api.UploadAttachmentRequestObject) (api.UploadAttachmentResponseObject, error) {
	signedRequest := attachment.SignedRequest{AttachmentID: request.ID, Expires: request.Params.Expires, Signature: request.Params.Signature}
	uploaded, err := h.Attachments.UploadAttachment(ctx, signedRequest, request.Body)
	return api.UploadAttachment200JSONResponse(uploaded), err
}

// DownloadAttachment handles GET /attachments/{id}/content.
func (h *Handlers) DownloadAttachment(ctx context.Context, request api.DownloadAttachmentRequestObject) (api.DownloadAttachmentResponseObject, error) {
	signedRequest := attachment.SignedRequest{AttachmentID: request.ID, Expires: request.Params.Expires, Signature: request.Params.Signature}
	download, err := h.Attachments.OpenSignedAttachment(ctx, signedRequest)
	if err != nil {
		return nil, err
	}
	// The generated response closes Body.
	return api.DownloadAttachment200AsteriskResponse{Body: download, ContentType: download.Mime, ContentLength: download.Size()}, nil
}
