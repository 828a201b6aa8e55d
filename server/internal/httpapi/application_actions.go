package httpapi

import (
	"context"

	"lontar/server/api"
	"lontar/server/internal/application"
)

func newCommand(ctx context.Context, applicationID api.ID, idempotencyKey *api.IdempotencyKey) application.Command {
	command := application.Command{ApplicationID: applicationID, Actor: new(getActor(ctx))}
	if idempotencyKey != nil {
		command.IdempotencyKey = *idempotencyKey
	}
	return command
}

// SubmitApplication handles POST /applications/{id}/submit.
func (h *Handlers) SubmitApplication(ctx context.Context, request api.SubmitApplicationRequestObject) (api.SubmitApplicationResponseObject, error) {
	result, err := h.Applications.Submit(ctx, newCommand(ctx, request.ID, request.Params.IdempotencyKey))
	return api.SubmitApplication200JSONResponse(result), err
}

// ResubmitApplication handles POST /applications/{id}/resubmit.
func (h *Handlers) ResubmitApplication(ctx context.Context, request api.ResubmitApplicationRequestObject) (api.ResubmitApplicationResponseObject, error) {
	result, err := h.Applications.Resubmit(ctx, newCommand(ctx, request.ID, request.Params.IdempotencyKey))
	return api.ResubmitApplication200JSONResponse(result), err
}

// CancelApplication handles POST /applications/{id}/cancel.
func (h *Handlers) CancelApplication(ctx context.Context, request api.CancelApplicationRequestObject) (api.CancelApplicationResponseObject, error) {
	result, err := h.Applications.Cancel(ctx, newCommand(ctx, request.ID, request.Params.IdempotencyKey))
	return api.CancelApplication200JSONResponse(result), err
}

// ChooseFulfilment handles POST /applications/{id}/fulfilment.
func (h *Handlers) ChooseFulfilment(ctx context.Context, request api.ChooseFulfilmentRequestObject) (api.ChooseFulfilmentResponseObject, error) {
	result, err := h.Applications.ChooseFulfilment(ctx, newCommand(ctx, request.ID, request.Params.IdempotencyKey), *request.Body)
	return api.ChooseFulfilment200JSONResponse(result), err
}

// ApproveApplication handles POST /applications/{id}/approve.
func (h *Handlers) ApproveApplication(ctx context.Context, request api.ApproveApplicationRequestObject) (api.ApproveApplicationResponseObject, error) {
	result, err := h.Applications.Approve(ctx, newCommand(ctx, request.ID, request.Params.IdempotencyKey), *request.Body)
	return api.ApproveApplication200JSONResponse(result), err
}

// ReturnApplication handles POST /applications/{id}/return.
func (h *Handlers) ReturnApplication(ctx context.Context, request api.ReturnApplicationRequestObject) (api.ReturnApplicationResponseObject, error) {
	result, err := h.Applications.Return(ctx, newCommand(ctx, request.ID, request.Params.IdempotencyKey), *request.Body)
	return api.ReturnApplication200JSONResponse(result), err
}

// RejectApplication handles POST /applications/{id}/reject.
func (h *Handlers) RejectApplication(ctx context.Context, request api.RejectApplicationRequestObject) (api.RejectApplicationResponseObject, error) {
	result, err := h.Applications.Reject(ctx, newCommand(ctx, request.ID, request.Params.IdempotencyKey), *request.Body)
	return api.RejectApplication200JSONResponse(result), err
}

// MarkPrinted handles POST /applications/{id}/printed.
func (h *Handlers) MarkPrinted(ctx context.Context, request api.MarkPrintedRequestObject) (api.MarkPrintedResponseObject, error) {
	result, err := h.Applications.MarkPrinted(ctx, newCommand(ctx, request.ID, request.Params.IdempotencyKey))
	return api.MarkPrinted200JSONResponse(result), err
}

// DispatchApplication handles POST /applications/{id}/dispatch.
func (h *Handlers) DispatchApplication(ctx context.Context, request api.DispatchApplicationRequestObject) (api.DispatchApplicationResponseObject, error) {
	result, err := h.Applications.Dispatch(ctx, newCommand(ctx, request.ID, request.Params.IdempotencyKey), *request.Body)
	return api.DispatchApplication200JSONResponse(result), err
}

// CorrectTracking handles POST /applications/{id}/tracking.
func (h *Handlers) CorrectTracking(ctx context.Context, request api.CorrectTrackingRequestObject) (api.CorrectTrackingResponseObject, error) {
	result, err := h.Applications.CorrectTracking(ctx, newCommand(ctx, request.ID, request.Params.IdempotencyKey), *request.Body)
	return api.CorrectTracking200JSONResponse(result), err
}

// MarkDelivered handles POST /applications/{id}/deliver.
func (h *Handlers) MarkDelivered(ctx context.Context, request api.MarkDeliveredRequestObject) (api.MarkDeliveredResponseObject, error) {
	result, err := h.Applications.MarkDelivered(ctx, newCommand(ctx, request.ID, request.Params.IdempotencyKey))
	return api.MarkDelivered200JSONResponse(result), err
}

// CollectApplication handles POST /applications/{id}/collect.
func (h *Handlers) CollectApplication(ctx context.Context, request api.CollectApplicationRequestObject) (api.CollectApplicationResponseObject, error) {
	result, err := h.Applications.Collect(ctx, newCommand(ctx, request.ID, request.Params.IdempotencyKey), *request.Body)
	return api.CollectApplication200JSONResponse(result), err
}
