package report_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"lontar/server/api"
	"lontar/server/internal/locale"
	"lontar/server/testkit/apitest"
)

var familyCardLabel = locale.NewText("Kartu Keluarga", "Family card")

func TestReceivedCountsEachSubmittedApplicationOnce(t *testing.T) {
	t.Parallel()
	server := newServerWithApplications(t, api.StateDraft, api.StateSubmitted, api.StateResubmitted, api.StateRejected)

	assert.Equal(t, 3, getReport(server, api.ReportPeriodWeek).ReceivedCount)
}

func TestCompletedCountsApplicationsThatBecameReadyOrDispatched(t *testing.T) {
	t.Parallel()
	server := newServerWithApplications(t, api.StatePrinted, api.StateRejected, api.StateCollected, api.StateDispatched)

	assert.Equal(t, 2, getReport(server, api.ReportPeriodWeek).CompletedCount)
}

func TestDaysToReadyIsTheMedianSinceSubmission(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first, second, third := newPrintableApplication(server), newPrintableApplication(server), newPrintableApplication(server)
	markPrintedAt(t, server, first, "2027-01-04 10:00")
	markPrintedAt(t, server, second, "2027-01-05 21:00")
	markPrintedAt(t, server, third, "2027-01-25 09:00")

	assert.Equal(t, new(1.5), getReport(server, api.ReportPeriodMonth).MedianDaysToReady)
}

func TestOnTimeMeansReadyByClosingTimeOnTheDueDate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	onTime, late := newPrintableApplication(server), newPrintableApplication(server)
	markPrintedAt(t, server, onTime, "2027-01-07 15:00")
	markPrintedAt(t, server, late, "2027-01-07 15:01")

	assert.Equal(t, new(0.5), getReport(server, api.ReportPeriodWeek).OnTimeShare)
}

func TestBacklogCountsOpenApplicationsInWorkflowOrder(t *testing.T) {
	t.Parallel()
	server := newServerWithApplications(t,
		api.StateDispatched, api.StateSubmitted, api.StatePaid, api.StateSubmitted, api.StateDraft, api.StateCancelled)

	assert.Equal(t, []api.StateCount{
		{State: api.StateSubmitted, Count: 2},
		{State: api.StatePaid, Count: 1},
		{State: api.StateDispatched, Count: 1},
	}, getReport(server, api.ReportPeriodWeek).Backlog)
}

func TestReturnedItemsAreListedMostFrequentFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewApplicationInState(api.StateReturned, apitest.WithReturnedItems("profile:nik", "field:occupation", "attachment:familyCard"))
	server.NewApplicationInState(api.StateResubmitted, apitest.WithReturnedItems("profile:nik", "attachment:familyCard"))
	server.NewApplicationInState(api.StateReturned, apitest.WithReturnedItems("profile:nik"))

	assert.Equal(t, []api.ReturnedItemCount{
		{Item: "profile:nik", Count: 3},
		{Item: "attachment:familyCard", Label: &familyCardLabel, Count: 2},
		{Item: "field:occupation", Label: new(locale.NewText("Pekerjaan", "Occupation")), Count: 1},
	}, getReport(server, api.ReportPeriodWeek).MostReturnedItems)
}

func TestAtMostFiveReturnedItemsAreListed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewApplicationInState(api.StateReturned, apitest.WithReturnedItems(
		"profile:nik", "profile:fullName", "profile:phone", "field:occupation", "field:birthPlace", "attachment:familyCard"))

	assert.Len(t, getReport(server, api.ReportPeriodWeek).MostReturnedItems, 5)
}

func TestReturnedItemKeepsItsLabelAfterTheTypeDropsIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewApplicationInState(api.StateReturned, apitest.WithReturnedItems("attachment:familyCard"))
	server.EditDocumentType(api.DocumentCodeKTP, func(input *api.DocumentTypeInput) { input.RequiredAttachments = nil })

	assert.Equal(t, &familyCardLabel, getReport(server, api.ReportPeriodWeek).MostReturnedItems[0].Label)
}

func TestFeesPaidSumsOnlyPaidPayments(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewApplicationInState(api.StatePaid, apitest.WithFee(10_000))
	server.NewApplicationInState(api.StatePaid, apitest.WithFee(2_500))
	unpaid := server.NewApplicationInState(api.StateAwaitingPayment)
	unpaid.Resident.StartPayment(unpaid.ID)
	server.NewApplicationInState(api.StateAwaitingPayment).CreateRefundDue()

	report := getReport(server, api.ReportPeriodWeek)

	assert.Equal(t, int64(12_500), report.PaidAmount)
	assert.Equal(t, 2, report.PaidCount)
}

func TestRefundsDueAreCountedRegardlessOfPeriod(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewApplicationInState(api.StateAwaitingPayment).CreateRefundDue()
	setClock(t, server, "2027-03-01 09:00")

	assert.Equal(t, 1, getReport(server, api.ReportPeriodWeek).RefundDueCount)
}
