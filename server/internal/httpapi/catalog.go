package httpapi

import (
	"context"

	"lontar/server/api"
)

// GetOffice handles GET /office.
func (h *Handlers) GetOffice(ctx context.Context, _ api.GetOfficeRequestObject) (api.GetOfficeResponseObject, error) {
	office, err := h.Catalog.GetOffice(ctx)
	return api.GetOffice200JSONResponse(office), err
}

// UpdateOffice handles PUT /office.
func (h *Handlers) UpdateOffice(ctx context.Context, request api.UpdateOfficeRequestObject) (api.UpdateOfficeResponseObject, error) {
	office, err := h.Catalog.UpdateOffice(ctx, getActor(ctx), *request.Body)
	return api.UpdateOffice200JSONResponse(office), err
}

// ListRegions handles GET /regions.
func (h *Handlers) ListRegions(ctx context.Context, _ api.ListRegionsRequestObject) (api.ListRegionsResponseObject, error) {
	districts, err := h.Catalog.ListRegions(ctx)
	return api.ListRegions200JSONResponse(districts), err
}

// ListDocumentTypes handles GET /document-types.
func (h *Handlers) ListDocumentTypes(ctx context.Context, _ api.ListDocumentTypesRequestObject) (api.ListDocumentTypesResponseObject, error) {
	documentTypes, err := h.Catalog.ListDocumentTypes(ctx, getActor(ctx))
	return api.ListDocumentTypes200JSONResponse(documentTypes), err
}

// CreateDocumentType handles POST /document-types.
func (h *Handlers) CreateDocumentType(ctx context.Context, request api.CreateDocumentTypeRequestObject) (api.CreateDocumentTypeResponseObject, error) {
	documentType, err := h.Catalog.CreateDocumentType(ctx, getActor(ctx), *request.Body)
	return api.CreateDocumentType201JSONResponse(documentType), err
}

// UpdateDocumentType handles PUT /document-types/{id}.
func (h *Handlers) UpdateDocumentType(ctx context.Context, request api.UpdateDocumentTypeRequestObject) (api.UpdateDocumentTypeResponseObject, error) {
	documentType, err := h.Catalog.UpdateDocumentType(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateDocumentType200JSONResponse(documentType), err
}
