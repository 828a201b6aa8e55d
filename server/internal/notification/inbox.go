package notification

import (
	"context"
	"fmt"
	"math"
	"strconv"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/database"
	"lontar/server/internal/pagination"
	"lontar/server/internal/problem"
)

// ListNotifications returns a page of actor's inbox, newest first, and the unread count of all pages.
func (s *Service) ListNotifications(ctx context.Context, actor auth.Actor, params api.ListNotificationsParams) (api.NotificationPage, error) {
	request, err := pagination.ParseRequest(params.Cursor, params.Limit, int64(math.MaxInt64))
	if err != nil {
		return api.NotificationPage{}, err
	}
	rows, err := s.DB.ListNotifications(ctx, database.ListNotificationsParams{
		UID:           actor.UID,
		BeforeEventID: request.After,
		RowLimit:      request.RowLimit(),
	})
	if err != nil {
		return api.NotificationPage{}, fmt.Errorf("list notifications of user %s: %w", actor.UID, err)
	}
	rows, nextCursor, err := pagination.TrimRows(request, rows, func(row database.ListNotificationsRow) int64 { return row.ID })
	if err != nil {
		return api.NotificationPage{}, err
	}
	unreadCount, err := s.DB.CountUnreadNotifications(ctx, actor.UID)
	if err != nil {
		return api.NotificationPage{}, fmt.Errorf("count unread notifications of user %s: %w", actor.UID, err)
	}

	items := make([]api.Notification, len(rows))
	for index, row := range rows {
		items[index] = convertNotification(row)
	}
	return api.NotificationPage{Items: items, NextCursor: nextCursor, UnreadCount: unreadCount}, nil
}

// MarkNotificationsRead marks the notification input.LastID and every older one as read.
func (s *Service) MarkNotificationsRead(ctx context.Context, actor auth.Actor, input api.NotificationReadInput) error {
	lastEventID, err := strconv.ParseInt(input.LastID, 10, 64)
	if err != nil {
		return problem.NewValidation(problem.Fields{"lastId": api.FieldErrorCodeInvalid})
	}
	err = s.DB.MarkNotificationsRead(ctx, database.MarkNotificationsReadParams{UID: actor.UID, LastEventID: lastEventID})
	if err != nil {
		return fmt.Errorf("mark notifications of user %s as read: %w", actor.UID, err)
	}
	return nil
}

func convertNotification(row database.ListNotificationsRow) api.Notification {
	return api.Notification{
		ID:            strconv.FormatInt(row.ID, 10),
		ApplicationID: row.ApplicationID,
		Reference:     *row.Reference,
		TypeCode:      row.TypeCode,
		TypeName:      row.TypeName,
		State:         row.ToState,
		Fee:           row.Fee,
		Note:          row.Note,
		Read:          row.IsRead,
		At:            row.At,
	}
}
