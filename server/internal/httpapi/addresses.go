package httpapi

import (
	"context"

	"lontar/server/api"
)

// ListAddresses handles GET /me/addresses.
func (h *Handlers) ListAddresses(ctx context.Context, _ api.ListAddressesRequestObject) (api.ListAddressesResponseObject, error) {
	addresses, err := h.Accounts.ListAddresses(ctx, getActor(ctx))
	return api.ListAddresses200JSONResponse(addresses), err
}

// CreateAddress handles POST /me/addresses.
func (h *Handlers) CreateAddress(ctx context.Context, request api.CreateAddressRequestObject) (api.CreateAddressResponseObject, error) {
	address, err := h.Accounts.CreateAddress(ctx, getActor(ctx), *request.Body)
	return api.CreateAddress201JSONResponse(address), err
}

// UpdateAddress handles PUT /me/addresses/{id}.
func (h *Handlers) UpdateAddress(ctx context.Context, request api.UpdateAddressRequestObject) (api.UpdateAddressResponseObject, error) {
	address, err := h.Accounts.UpdateAddress(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateAddress200JSONResponse(address), err
}

// DeleteAddress handles DELETE /me/addresses/{id}.
func (h *Handlers) DeleteAddress(ctx context.Context, request api.DeleteAddressRequestObject) (api.DeleteAddressResponseObject, error) {
	return api.DeleteAddress204Response{}, h.Accounts.DeleteAddress(ctx, getActor(ctx), request.ID)
}
