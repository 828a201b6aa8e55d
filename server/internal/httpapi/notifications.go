package httpapi

import (
	"context"

	"lontar/server/api"
)

// ListNotifications handles GET /notifications.
func (h *Handlers) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	page, err := h.Notifications.ListNotifications(ctx, getActor(ctx), request.Params)
	return api.ListNotifications200JSONResponse(page), err
}

// MarkNotificationsRead handles POST /notifications/read.
func (h *Handlers) MarkNotificationsRead(ctx context.Context, request api.MarkNotificationsReadRequestObject) (api.MarkNotificationsReadResponseObject, error) {
	return api.MarkNotificationsRead204Response{}, h.Notifications.MarkNotificationsRead(ctx, getActor(ctx), *request.Body)
}
