package httpapi

import (
	"context"

	"lontar/server/api"
)

// ListQueue handles GET /queue.
func (h *Handlers) ListQueue(ctx context.Context, request api.ListQueueRequestObject) (api.ListQueueResponseObject, error) {
	page, err := h.Applications.ListQueue(ctx, getActor(ctx), request.Params)
	return api.ListQueue200JSONResponse(page), err
}

// SearchApplications handles POST /queue/search.
func (h *Handlers) SearchApplications(ctx context.Context, request api.SearchApplicationsRequestObject) (api.SearchApplicationsResponseObject, error) {
	page, err := h.Applications.Search(ctx, getActor(ctx), *request.Body)
	return api.SearchApplications200JSONResponse(page), err
}

// LeaseNextApplication handles POST /queue/next.
func (h *Handlers) LeaseNextApplication(ctx context.Context, request api.LeaseNextApplicationRequestObject) (api.LeaseNextApplicationResponseObject, error) {
	result, err := h.Applications.LeaseNext(ctx, getActor(ctx), *request.Body)
	if result == nil {
		return api.LeaseNextApplication204Response{}, err
	}
	return api.LeaseNextApplication200JSONResponse(*result), nil
}

// StartReview handles POST /applications/{id}/review.
func (h *Handlers) StartReview(ctx context.Context, request api.StartReviewRequestObject) (api.StartReviewResponseObject, error) {
	result, err := h.Applications.StartReview(ctx, getActor(ctx), request.ID)
	return api.StartReview200JSONResponse(result), err
}

// AcquireLease handles PUT /applications/{id}/lease.
func (h *Handlers) AcquireLease(ctx context.Context, request api.AcquireLeaseRequestObject) (api.AcquireLeaseResponseObject, error) {
	lease, err := h.Applications.AcquireLease(ctx, getActor(ctx), request.ID)
	return api.AcquireLease200JSONResponse(lease), err
}

// ReleaseLease handles DELETE /applications/{id}/lease.
func (h *Handlers) ReleaseLease(ctx context.Context, request api.ReleaseLeaseRequestObject) (api.ReleaseLeaseResponseObject, error) {
	return api.ReleaseLease204Response{}, h.Applications.ReleaseLease(ctx, getActor(ctx), request.ID)
}

// LookUpPickupCode handles POST /pickup-codes/lookup.
func (h *Handlers) LookUpPickupCode(ctx context.Context, request api.LookUpPickupCodeRequestObject) (api.LookUpPickupCodeResponseObject, error) {
	result, err := h.Applications.LookUpPickupCode(ctx, getActor(ctx), *request.Body)
	return api.LookUpPickupCode200JSONResponse(result), err
}
