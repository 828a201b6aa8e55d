package report_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

func TestBucketsEndWithTheCurrentDayOrMonth(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	setClock(t, server, "2027-01-31 09:00")

	for period, expected := range map[api.ReportPeriod]struct {
		bucketCount         int
		firstDate, lastDate string
	}{
		api.ReportPeriodWeek:  {7, "2027-01-25", "2027-01-31"},
		api.ReportPeriodMonth: {30, "2027-01-02", "2027-01-31"},
		api.ReportPeriodYear:  {12, "2026-02-01", "2027-01-01"},
	} {
		buckets := getReport(server, period).Buckets

		require.Len(t, buckets, expected.bucketCount)
		assert.Equal(t, expected.firstDate, buckets[0].StartDate)
		assert.Equal(t, expected.lastDate, buckets[len(buckets)-1].StartDate)
	}
}

func TestPeriodStartsAtMidnightInTheOfficeTimeZone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, submitTime := range []string{"2027-01-04 23:59", "2027-01-05 00:00"} {
		setClock(t, server, submitTime)
		server.NewApplicationInState(api.StateSubmitted)
	}
	setClock(t, server, "2027-01-11 00:30")

	report := getReport(server, api.ReportPeriodWeek)

	assert.Equal(t, api.ReportBucket{StartDate: "2027-01-05", ReceivedCount: 1}, report.Buckets[0])
	assert.Equal(t, 1, report.ReceivedCount)
}

func TestApplicationIsReceivedAndCompletedInSeparateBuckets(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	markPrintedAt(t, server, newPrintableApplication(server), "2027-02-01 06:00")

	report := getReport(server, api.ReportPeriodYear)

	assert.Equal(t, []api.ReportBucket{
		{StartDate: "2027-01-01", ReceivedCount: 1},
		{StartDate: "2027-02-01", CompletedCount: 1},
	}, report.Buckets[10:])
}

func TestReportExcludesActivityBeforeThePeriod(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewApplicationInState(api.StateCollected, apitest.WithFee(25_000))
	server.NewApplicationInState(api.StateReturned)
	setClock(t, server, "2027-01-11 09:00")

	report := getReport(server, api.ReportPeriodWeek)

	assert.Equal(t, api.OfficeReport{
		Period:            api.ReportPeriodWeek,
		Buckets:           report.Buckets,
		Backlog:           []api.StateCount{{State: api.StateReturned, Count: 1}},
		MostReturnedItems: []api.ReturnedItemCount{},
	}, report)
}

func TestUnknownPeriodIsRefused(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).NewUser(api.RoleAdmin)

	for _, path := range []string{"/reports/office", "/reports/office/export"} {
		admin.Get(path + "?period=decade").RequireFieldErrors(problem.Fields{"period": api.FieldErrorCodeInvalid})
	}
}
