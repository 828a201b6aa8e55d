package httpapi

import (
	"context"

	"lontar/server/api"
)

// GetStartupData handles GET /startup.
func (h *Handlers) GetStartupData(ctx context.Context, _ api.GetStartupDataRequestObject) (api.GetStartupDataResponseObject, error) {
	data, err := h.Startup.GetStartupData(ctx, getActor(ctx))
	return api.GetStartupData200JSONResponse(data), err
}
