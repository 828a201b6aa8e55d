package notification_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

func getInbox(resident *apitest.Client) api.NotificationPage {
	return apitest.Decode[api.NotificationPage](resident.Get("/notifications"))
}

func markNotificationsRead(resident *apitest.Client, lastID string) {
	resident.Post("/notifications/read", api.NotificationReadInput{LastID: lastID}).RequireStatus(http.StatusNoContent)
}

func listStates(page api.NotificationPage) []api.State {
	states := []api.State{}
	for _, item := range page.Items {
		states = append(states, item.State)
	}
	return states
}

// newResidentWithDelivery returns a resident whose inbox is Delivered, Dispatched, Printed and Paid.
func newResidentWithDelivery(t *testing.T) *apitest.Client {
	t.Helper()
	return apitest.NewServer(t).NewApplicationInState(api.StateDelivered).Resident
}

func TestInboxHasOneEntryPerTransitionNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for state, expectedStates := range map[api.State][]api.State{
		api.StateRejected:        {api.StateRejected},
		api.StateAwaitingPayment: {api.StateAwaitingPayment},
		api.StateCollected:       {api.StateCollected, api.StateReadyForPickup, api.StatePaid},
		api.StateDelivered:       {api.StateDelivered, api.StateDispatched, api.StatePrinted, api.StatePaid},
	} {
		application := server.NewApplicationInState(state)

		require.Equal(t, expectedStates, listStates(getInbox(application.Resident)))
	}
}

func TestInboxIncludesSettlementByGateway(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateAwaitingPayment)

	application.Resident.PayApplication(application.ID)

	require.Equal(t, []api.State{api.StatePaid, api.StateAwaitingPayment}, listStates(getInbox(application.Resident)))
}

func TestInboxOmitsActionsOfResident(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateResubmitted)

	application.Resident.Post(application.GetPath("cancel"), nil).RequireStatus(http.StatusOK)

	require.Equal(t, []api.State{api.StateReturned}, listStates(getInbox(application.Resident)))
}

func TestInboxOmitsOtherResidents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewApplicationInState(api.StateReturned)

	require.Equal(t, api.NotificationPage{Items: []api.Notification{}}, getInbox(server.NewResident()))
}

func TestInboxEntryDescribesApprovalWithItsNote(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateSubmitted)
	input := api.ApproveInput{ExpectedVersion: application.Version, Fee: new(50_000), Note: new("Terlambat melapor.")}
	approved := apitest.Decode[api.Application](application.Officer.Post(application.GetPath("approve"), input))

	require.Equal(t, []api.Notification{{
		ID:            approved.Events[len(approved.Events)-1].ID,
		ApplicationID: application.ID,
		Reference:     *application.Reference,
		TypeCode:      api.DocumentCodeKTP,
		TypeName:      application.DocumentType.Name,
		State:         api.StateAwaitingPayment,
		Fee:           50_000,
		Note:          "Terlambat melapor.",
		At:            apitest.StartTime,
	}}, getInbox(application.Resident).Items)
}

func TestInboxCursorContinuesAfterPreviousPage(t *testing.T) {
	t.Parallel()
	resident := newResidentWithDelivery(t)
	firstPage := apitest.Decode[api.NotificationPage](resident.Get("/notifications?limit=3"))

	secondPage := apitest.Decode[api.NotificationPage](resident.Get("/notifications?limit=3&cursor=" + *firstPage.NextCursor))

	require.Equal(t, []api.State{api.StatePaid}, listStates(secondPage))
	require.Nil(t, secondPage.NextCursor)
}

func TestUnreadCountCoversEveryPage(t *testing.T) {
	t.Parallel()
	page := apitest.Decode[api.NotificationPage](newResidentWithDelivery(t).Get("/notifications?limit=1"))

	require.Equal(t, 4, page.UnreadCount)
}

func TestMarkReadAppliesToEntryAndOlderOnes(t *testing.T) {
	t.Parallel()
	resident := newResidentWithDelivery(t)

	markNotificationsRead(resident, getInbox(resident).Items[1].ID)

	page := getInbox(resident)
	require.Equal(t, 1, page.UnreadCount)
	for index, expectedRead := range []bool{false, true, true, true} {
		require.Equal(t, expectedRead, page.Items[index].Read, "entry %d", index)
	}
}

func TestMarkReadWithOlderIDKeepsNewerEntriesRead(t *testing.T) {
	t.Parallel()
	resident := newResidentWithDelivery(t)
	items := getInbox(resident).Items
	markNotificationsRead(resident, items[0].ID)

	markNotificationsRead(resident, items[3].ID)

	require.Zero(t, getInbox(resident).UnreadCount)
}

func TestMarkReadWithFutureIDLeavesLaterEntriesUnread(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateDispatched)

	markNotificationsRead(application.Resident, "999999999")
	application.Officer.Post(application.GetPath("deliver"), nil).RequireStatus(http.StatusOK)

	require.Equal(t, 1, getInbox(application.Resident).UnreadCount)
}

func TestMarkReadRefusesNonNumericID(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewResident().Post("/notifications/read", api.NotificationReadInput{LastID: "latest"})

	response.RequireFieldErrors(problem.Fields{"lastId": api.FieldErrorCodeInvalid})
}
