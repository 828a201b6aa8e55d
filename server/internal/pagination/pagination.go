// Package pagination implements the opaque cursors and page limits of keyset pagination.
package pagination

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"lontar/server/api"
	"lontar/server/internal/problem"
)

const (
	defaultLimit = 20
	maxLimit     = 100
)

// MaxTime is the initial key of a list that is sorted newest first.
var MaxTime = time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)

// Request selects one page. Key is the sort key of the list.
type Request[Key any] struct {
	// After is the key of the last row on the previous page.
	After Key
	limit int
}

// ParseRequest validates the cursor and limit parameters. Without a cursor, After is initialKey.
func ParseRequest[Key any](cursor *string, limit *int, initialKey Key) (Request[Key], error) {
	request := Request[Key]{After: initialKey, limit: defaultLimit}
	if limit != nil {
		request.limit = *limit
	}
	if request.limit < 1 {
		return request, problem.NewValidation(problem.Fields{"limit": api.FieldErrorCodeTooSmall})
	}
	if request.limit > maxLimit {
		fields := problem.Fields{"limit": api.FieldErrorCodeTooLarge}
		return request, problem.NewValidation(fields).WithParam("limit", maxLimit)
	}
	if cursor == nil || *cursor == "" {
		return request, nil
	}
	encodedKey, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(encodedKey, &request.After) != nil {
		return request, problem.NewValidation(problem.Fields{"cursor": api.FieldErrorCodeInvalid})
	}
	return request, nil
}

// RowLimit is the SQL LIMIT: one row more than the page, which shows whether another page follows.
func (r Request[Key]) RowLimit() int {
	return r.limit + 1
}

// TrimRows drops the extra row of RowLimit and returns the next cursor, or nil on the last page.
func TrimRows[Row, Key any](request Request[Key], rows []Row, getKey func(Row) Key) ([]Row, *string, error) {
	if len(rows) <= request.limit {
		return rows, nil, nil
	}
	rows = rows[:request.limit]
	encodedKey, err := json.Marshal(getKey(rows[len(rows)-1]))
	if err != nil {
		return nil, nil, fmt.Errorf("encode cursor: %w", err)
	}
	return rows, new(base64.RawURLEncoding.EncodeToString(encodedKey)), nil
}
