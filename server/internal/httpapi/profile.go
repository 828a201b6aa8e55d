package httpapi

import (
	"context"

	"lontar/server/api"
)

// GetProfile handles GET /me.
func (h *Handlers) GetProfile(ctx context.Context, _ api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	profile, err := h.Accounts.GetProfile(ctx, getActor(ctx))
	return api.GetProfile200JSONResponse(profile), err
}

// UpdateProfile handles PUT /me.
func (h *Handlers) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	profile, err := h.Accounts.UpdateProfile(ctx, getActor(ctx), *request.Body)
	return api.UpdateProfile200JSONResponse(profile), err
}

// UpdateLanguage handles PUT /me/language.
func (h *Handlers) UpdateLanguage(ctx context.Context, request api.UpdateLanguageRequestObject) (api.UpdateLanguageResponseObject, error) {
	return api.UpdateLanguage204Response{}, h.Accounts.UpdateLanguage(ctx, getActor(ctx), request.Body.Language)
}
