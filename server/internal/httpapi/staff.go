package httpapi

import (
	"context"

	"lontar/server/api"
)

// ListStaff handles GET /staff.
func (h *Handlers) ListStaff(ctx context.Context, _ api.ListStaffRequestObject) (api.ListStaffResponseObject, error) {
	staff, err := h.Accounts.ListStaff(ctx)
	return api.ListStaff200JSONResponse(staff), err
}

// CreateStaffMember handles POST /staff.
func (h *Handlers) CreateStaffMember(ctx context.Context, request api.CreateStaffMemberRequestObject) (api.CreateStaffMemberResponseObject, error) {
	member, err := h.Accounts.CreateStaffMember(ctx, getActor(ctx), *request.Body)
	return api.CreateStaffMember201JSONResponse(member), err
}

// UpdateStaffMember handles PATCH /staff/{uid}.
func (h *Handlers) UpdateStaffMember(ctx context.Context, request api.UpdateStaffMemberRequestObject) (api.UpdateStaffMemberResponseObject, error) {
	member, err := h.Accounts.UpdateStaffMember(ctx, getActor(ctx), request.UID, *request.Body)
	return api.UpdateStaffMember200JSONResponse(member), err
}
