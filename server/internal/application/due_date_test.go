package application_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

// newServerWithServiceDays returns a server whose clock starts on Monday 4 January 2027.
func newServerWithServiceDays(t *testing.T, serviceDays int) *apitest.Server {
	server := apitest.NewServer(t)
	server.EditDocumentType(api.DocumentCodeKTP, func(input *api.DocumentTypeInput) { input.ServiceDays = serviceDays })
	return server
}

// getClosingTime returns 15:00 in Jakarta on a day of January 2027.
func getClosingTime(dayOfMonth int) time.Time {
	return time.Date(2027, time.January, dayOfMonth, 8, 0, 0, 0, time.UTC)
}

func TestDueDateCountsWorkingDaysFromSubmit(t *testing.T) {
	t.Parallel()
	application := newServerWithServiceDays(t, 5).NewApplicationInState(api.StateSubmitted)

	require.Equal(t, getClosingTime(11), application.DueAt.UTC())
}

func TestDueDateFollowsSavedHoursAndHolidays(t *testing.T) {
	t.Parallel()
	server := newServerWithServiceDays(t, 1)
	server.SaveOffice(func(office *api.OfficeInput) {
		office.Hours = []api.OpeningHours{{Weekday: 3, Opens: "08:00", Closes: "15:00"}}
		office.Holidays = []api.Holiday{{Date: "2027-01-06", Name: "Cuti bersama"}}
	})

	application := server.NewApplicationInState(api.StateSubmitted)

	require.Equal(t, getClosingTime(13), application.DueAt.UTC())
}

func TestResubmitRestartsDueDate(t *testing.T) {
	t.Parallel()
	server := newServerWithServiceDays(t, 2)
	application := newActionableApplication(server, api.StateReturned)
	advanceClock(server, 7*day, application.Resident)

	performAction(application, api.ActionResubmit)

	require.Equal(t, getClosingTime(13), application.DueAt.UTC())
}

func TestPaymentRestartsDueDate(t *testing.T) {
	t.Parallel()
	server := newServerWithServiceDays(t, 2)
	application := server.NewApplicationInState(api.StateAwaitingPayment)
	advanceClock(server, 7*day, application.Resident)
	application.Resident.PayApplication(application.ID)
	advanceClock(server, day, application.Resident)

	performAction(application, api.ActionFulfilment)

	require.Equal(t, getClosingTime(13), application.DueAt.UTC())
}

func TestFulfilmentChosenAfterDueDateRestartsIt(t *testing.T) {
	t.Parallel()
	server := newServerWithServiceDays(t, 2)
	application := server.NewApplicationInState(api.StatePaid)
	advanceClock(server, 7*day, application.Resident)

	performAction(application, api.ActionFulfilment)

	require.Equal(t, getClosingTime(13), application.DueAt.UTC())
}

func TestChangeOfFulfilmentKeepsDueDate(t *testing.T) {
	t.Parallel()
	server := newServerWithServiceDays(t, 2)
	application := server.NewApplicationInState(api.StatePaid, apitest.WithFulfilment(api.FulfilmentDelivery))
	advanceClock(server, 7*day, application.Resident)

	performAction(application, api.ActionFulfilment)

	require.Equal(t, getClosingTime(6), application.DueAt.UTC())
}

func TestDueDateIsShownOnlyWhileOfficePreparesDocument(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	// Paid is absent because its application has no fulfilment yet, so the office is waiting.
	statesWithDueDate := []api.State{api.StateSubmitted, api.StateResubmitted, api.StatePrinted}

	for state := range expectedTransitions {
		hasDueDate := server.NewApplicationInState(state).DueAt != nil

		require.Equal(t, slices.Contains(statesWithDueDate, state), hasDueDate, state)
	}
}

func TestApplicationBecomesOverdueAfterItsDueDate(t *testing.T) {
	t.Parallel()
	server := newServerWithServiceDays(t, 1)
	officer := server.NewApplicationInState(api.StateSubmitted).Officer
	advanceClock(server, 2*day, officer)
	server.NewApplicationInState(api.StateSubmitted)

	page := listQueue(officer, "")

	require.Equal(t, []bool{true, false}, []bool{page.Items[0].Overdue, page.Items[1].Overdue})
	require.Equal(t, 1, page.Counts.Overdue)
}

func TestNothingIsOverdueWhileOfficeWaitsForResident(t *testing.T) {
	t.Parallel()
	server := newServerWithServiceDays(t, 1)
	for _, state := range []api.State{api.StateReturned, api.StateAwaitingPayment, api.StatePaid} {
		application := server.NewApplicationInState(state)

		advanceClock(server, 7*day, application.Officer)

		require.False(t, searchApplications(application.Officer, *application.Reference).Items[0].Overdue, state)
	}
}
