package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

func listDeletionBlockers(resident *apitest.Client) []api.DeletionBlocker {
	return apitest.Decode[api.DeletionBlockerList](resident.Get("/me/deletion-blockers")).Items
}

// cancelWithPendingPayment closes an application in AwaitingPayment while its charge is open.
func cancelWithPendingPayment(application *apitest.Application) {
	application.Resident.StartPayment(application.ID)
	application.PostAction(application.Resident, api.ActionCancel, nil)
}

func requireDeletionBlockedBy(t *testing.T, application *apitest.Application, expectedPaymentStatus *api.PaymentStatus) {
	t.Helper()
	application.Resident.Delete("/me").RequireProblem(http.StatusConflict, api.ErrorCodeAccountDeletionBlocked)
	require.Equal(t, []api.DeletionBlocker{{
		ApplicationID: application.ID,
		Reference:     *application.Reference,
		TypeCode:      application.DocumentType.Code,
		TypeName:      application.DocumentType.Name,
		State:         application.State,
		PaymentStatus: expectedPaymentStatus,
	}}, listDeletionBlockers(application.Resident))
}

func TestOpenApplicationBlocksDeletion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, state := range []api.State{
		api.StateSubmitted, api.StateReturned, api.StateResubmitted, api.StateAwaitingPayment,
		api.StatePaid, api.StatePrinted, api.StateReadyForPickup, api.StateDispatched,
	} {
		requireDeletionBlockedBy(t, server.NewApplicationInState(state), nil)
	}
}

func TestDraftOrFinishedApplicationDoesNotBlockDeletion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, state := range []api.State{api.StateDraft, api.StateRejected, api.StateCancelled, api.StateCollected, api.StateDelivered} {
		resident := server.NewApplicationInState(state, apitest.WithFee(apitest.DefaultFee)).Resident

		require.Empty(t, listDeletionBlockers(resident), state)
		resident.Delete("/me").RequireStatus(http.StatusNoContent)
	}
}

func TestPendingPaymentBlocksDeletion(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateAwaitingPayment)

	cancelWithPendingPayment(application)

	requireDeletionBlockedBy(t, application, new(api.PaymentStatusPending))
}

func TestRefundDueBlocksDeletion(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateAwaitingPayment)

	application.CreateRefundDue()

	requireDeletionBlockedBy(t, application, new(api.PaymentStatusRefundDue))
}

func TestExpiredPaymentDoesNotBlockDeletion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateAwaitingPayment)
	cancelWithPendingPayment(application)
	server.Clock.Advance(24 * time.Hour)
	application.Resident.RenewTokens()

	application.Resident.Delete("/me").RequireStatus(http.StatusNoContent)
}
