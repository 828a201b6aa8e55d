package pagination_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/pagination"
	"lontar/server/internal/problem"
)

func getCursorAfterTwoRows(t *testing.T, rows ...int) *string {
	t.Helper()
	request, err := pagination.ParseRequest(nil, new(2), 0)
	require.NoError(t, err)
	_, cursor, err := pagination.TrimRows(request, rows, func(row int) int { return row })
	require.NoError(t, err)
	return cursor
}

func TestCursorResumesAfterLastRow(t *testing.T) {
	request, err := pagination.ParseRequest(getCursorAfterTwoRows(t, 10, 20, 30), nil, 0)
	require.NoError(t, err)
	require.Equal(t, 20, request.After)
}

func TestLastPageHasNoCursor(t *testing.T) {
	require.Nil(t, getCursorAfterTwoRows(t, 10, 20))
}

func TestLimitFrom1To100IsAccepted(t *testing.T) {
	for _, limit := range []int{1, 100} {
		_, err := pagination.ParseRequest(nil, &limit, 0)

		require.NoError(t, err, "limit %d", limit)
	}
}

func TestLimitOutsideRangeIsRejected(t *testing.T) {
	for _, limit := range []int{-1, 0, 101} {
		_, err := pagination.ParseRequest(nil, &limit, 0)
		require.True(t, problem.HasCode(err, api.ErrorCodeValidationFailed), "limit %d", limit)
	}
}

func FuzzCursorIsAcceptedOrFailsValidation(f *testing.F) {
	f.Add("MjA")
	f.Add("not base64")
	f.Fuzz(func(t *testing.T, cursor string) {
		if _, err := pagination.ParseRequest(&cursor, nil, int64(0)); err != nil {
			require.True(t, problem.HasCode(err, api.ErrorCodeValidationFailed))
		}
	})
}
