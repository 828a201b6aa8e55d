package httpapi

import (
	"context"

	"lontar/server/api"
)

// ListApplications handles GET /applications.
func (h *Handlers) ListApplications(ctx context.Context, request api.ListApplicationsRequestObject) (api.ListApplicationsResponseObject, error) {
	page, err := h.Applications.ListApplications(ctx, getActor(ctx), request.Params)
	return api.ListApplications200JSONResponse(page), err
}

// GetApplication handles GET /applications/{id}.
func (h *Handlers) GetApplication(ctx context.Context, request api.GetApplicationRequestObject) (api.GetApplicationResponseObject, error) {
	result, err := h.Applications.GetApplication(ctx, getActor(ctx), request.ID)
	return api.GetApplication200JSONResponse(result), err
}

// CreateDraft handles POST /applications.
func (h *Handlers) CreateDraft(ctx context.Context, request api.CreateDraftRequestObject) (api.CreateDraftResponseObject, error) {
	draft, err := h.Applications.CreateDraft(ctx, getActor(ctx), *request.Body)
	return api.CreateDraft201JSONResponse(draft), err
}

// UpdateDraft handles PATCH /applications/{id}.
func (h *Handlers) UpdateDraft(ctx context.Context, request api.UpdateDraftRequestObject) (api.UpdateDraftResponseObject, error) {
	draft, err := h.Applications.UpdateDraft(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateDraft200JSONResponse(draft), err
}

// DeleteDraft handles DELETE /applications/{id}.
func (h *Handlers) DeleteDraft(ctx context.Context, request api.DeleteDraftRequestObject) (api.DeleteDraftResponseObject, error) {
	return api.DeleteDraft204Response{}, h.Applications.DeleteDraft(ctx, getActor(ctx), request.ID)
}
