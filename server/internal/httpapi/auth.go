package httpapi

import (
	"context"

	"lontar/server/api"
)

// RequestCode handles POST /auth/request-code.
func (h *Handlers) RequestCode(ctx context.Context, request api.RequestCodeRequestObject) (api.RequestCodeResponseObject, error) {
	delivery, err := h.Auth.RequestCode(ctx, *request.Body)
	return api.RequestCode200JSONResponse(delivery), err
}

// VerifyCode handles POST /auth/verify.
func (h *Handlers) VerifyCode(ctx context.Context, request api.VerifyCodeRequestObject) (api.VerifyCodeResponseObject, error) {
	tokens, err := h.Auth.VerifyCode(ctx, *request.Body)
	return api.VerifyCode200JSONResponse(tokens), err
}

// RefreshTokens handles POST /auth/refresh.
func (h *Handlers) RefreshTokens(ctx context.Context, request api.RefreshTokensRequestObject) (api.RefreshTokensResponseObject, error) {
	tokens, err := h.Auth.RefreshTokens(ctx, request.Body.RefreshToken)
	return api.RefreshTokens200JSONResponse(tokens), err
}

// SignOut handles POST /auth/sign-out.
func (h *Handlers) SignOut(ctx context.Context, request api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.Auth.SignOut(ctx, request.Body.RefreshToken)
}
