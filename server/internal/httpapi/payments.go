package httpapi

import (
	"context"
	_ "embed"
	"strings"

	"lontar/server/api"
)

//go:embed payment_return.html
var paymentReturnPage string

// StartPayment handles POST /applications/{id}/payments.
func (h *Handlers) StartPayment(ctx context.Context, request api.StartPaymentRequestObject) (api.StartPaymentResponseObject, error) {
	payment, err := h.Payments.StartPayment(ctx, getActor(ctx), request.ID)
	return api.StartPayment200JSONResponse(payment), err
}

// SyncPayment handles POST /payments/{id}/sync.
func (h *Handlers) SyncPayment(ctx context.Context, request api.SyncPaymentRequestObject) (api.SyncPaymentResponseObject, error) {
	payment, err := h.Payments.SyncPayment(ctx, getActor(ctx), request.ID)
	return api.SyncPayment200JSONResponse(payment), err
}

// MarkRefunded handles POST /payments/{id}/refund.
func (h *Handlers) MarkRefunded(ctx context.Context, request api.MarkRefundedRequestObject) (api.MarkRefundedResponseObject, error) {
	payment, err := h.Payments.MarkRefunded(ctx, getActor(ctx), request.ID, *request.Body)
	return api.MarkRefunded200JSONResponse(payment), err
}

// ListRefunds handles GET /refunds.
func (h *Handlers) ListRefunds(ctx context.Context, request api.ListRefundsRequestObject) (api.ListRefundsResponseObject, error) {
	page, err := h.Payments.ListRefunds(ctx, getActor(ctx), request.Params)
	return api.ListRefunds200JSONResponse(page), err
}

// GetPaymentReturnPage handles GET /payment-return.
func (h *Handlers) GetPaymentReturnPage(context.Context, api.GetPaymentReturnPageRequestObject) (api.GetPaymentReturnPageResponseObject, error) {
	return api.GetPaymentReturnPage200TextHTMLResponse{Body: strings.NewReader(paymentReturnPage)}, nil
}
