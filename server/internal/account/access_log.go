package account

import (
	"context"
	"fmt"
	"math"
	"strconv"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/catalog"
	"lontar/server/internal/database"
	"lontar/server/internal/pagination"
)

// ListAccessLog returns the staff reads of the resident's applications and attachments, newest first.
func (s *Service) ListAccessLog(ctx context.Context, actor auth.Actor, params api.ListAccessLogParams) (api.AccessLogPage, error) {
	request, err := pagination.ParseRequest(params.Cursor, params.Limit, int64(math.MaxInt64))
	if err != nil {
		return api.AccessLogPage{}, err
	}
	rows, err := s.DB.ListAccessLog(ctx, database.ListAccessLogParams{
		ResidentUID: actor.UID,
		BeforeID:    request.After,
		RowLimit:    request.RowLimit(),
	})
	if err != nil {
		return api.AccessLogPage{}, fmt.Errorf("list access log of user %s: %w", actor.UID, err)
	}
	rows, nextCursor, err := pagination.TrimRows(request, rows, func(row database.ListAccessLogRow) int64 { return row.ID })
	if err != nil {
		return api.AccessLogPage{}, err
	}

	page := api.AccessLogPage{Items: make([]api.AccessLogEntry, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		page.Items[index] = convertAccessLogEntry(row)
	}
	return page, nil
}

func convertAccessLogEntry(row database.ListAccessLogRow) api.AccessLogEntry {
	entry := api.AccessLogEntry{
		ID:            strconv.FormatInt(row.ID, 10),
		ApplicationID: row.ApplicationID,
		Reference:     *row.Reference,
		TypeCode:      row.Definition.Code,
		TypeName:      row.Definition.Name,
		OfficerName:   row.OfficerName,
		At:            row.At,
	}
	if row.AttachmentKind != nil {
		entry.AttachmentLabel = catalog.FindAttachmentLabel(row.Definition, *row.AttachmentKind)
	}
	return entry
}
