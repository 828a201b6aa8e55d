package httpapi

import (
	"bytes"
	"context"

	"lontar/server/api"
)

// GetReceipt handles GET /applications/{id}/receipt.
func (h *Handlers) GetReceipt(ctx context.Context, request api.GetReceiptRequestObject) (api.GetReceiptResponseObject, error) {
	content, err := h.Receipts.GetReceipt(ctx, getActor(ctx), request.ID, request.Params.Language)
	return api.GetReceipt200ApplicationPdfResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, err
}
