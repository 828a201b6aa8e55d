package httpapi

import (
	"context"
	"net/http"

	"lontar/server/api"
)

// ListAccessLog handles GET /me/access-log.
func (h *Handlers) ListAccessLog(ctx context.Context, request api.ListAccessLogRequestObject) (api.ListAccessLogResponseObject, error) {
	page, err := h.Accounts.ListAccessLog(ctx, getActor(ctx), request.Params)
	return api.ListAccessLog200JSONResponse(page), err
}

// ListDeletionBlockers handles GET /me/deletion-blockers.
func (h *Handlers) ListDeletionBlockers(ctx context.Context, _ api.ListDeletionBlockersRequestObject) (api.ListDeletionBlockersResponseObject, error) {
	blockers, err := h.Accounts.ListDeletionBlockers(ctx, getActor(ctx))
	return api.ListDeletionBlockers200JSONResponse(blockers), err
}

// DeleteAccount handles DELETE /me.
func (h *Handlers) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.Accounts.DeleteAccount(ctx, getActor(ctx))
}

// ExportAccount handles GET /me/export.
func (h *Handlers) ExportAccount(ctx context.Context, _ api.ExportAccountRequestObject) (api.ExportAccountResponseObject, error) {
	export, err := h.Accounts.LoadExport(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return streamedExportResponse(func(w http.ResponseWriter) {
		w.Header().Set("Content-Type", "application/zip")
		w.Header().Set("Content-Disposition", `attachment; filename="lontar-data.zip"`)
		if err := h.Accounts.WriteExport(ctx, w, export); err != nil {
			h.abortResponse(ctx, w, err)
		}
	}), nil
}

type streamedExportResponse func(w http.ResponseWriter)

func (writeBody streamedExportResponse) VisitExportAccountResponse(w http.ResponseWriter) error {
	writeBody(w)
	return nil
}

// abortResponse reports a failure after the status line was sent. It closes the connection, so
// the client cannot mistake the truncated body for a complete one.
func (h *Handlers) abortResponse(ctx context.Context, w http.ResponseWriter, err error) {
	if ctx.Err() == nil {
		h.Logger.ErrorContext(ctx, "response aborted", "requestId", w.Header().Get(requestIDHeader), "error", err)
	}
	panic(http.ErrAbortHandler)
}
