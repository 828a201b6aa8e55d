package payment_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/payment"
	"lontar/server/testkit/apitest"
)

func TestSyncOfAPaidChargePaysTheApplication(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	paidPayment := f.syncOutcome(f.startPayment(), payment.OutcomePaid)

	require.WithinDuration(t, apitest.StartTime, *paidPayment.PaidAt, 0)
	f.requireState(api.StatePaid, api.PaymentStatusPaid)
}

func TestSyncOfAnUnpaidChargeRecordsItAndKeepsPayAvailable(t *testing.T) {
	t.Parallel()
	testCases := []struct {
		outcome        payment.Outcome
		expectedStatus api.PaymentStatus
		expectedReason *api.PaymentFailureReason
	}{
		{payment.OutcomePending, api.PaymentStatusPending, nil},
		{payment.OutcomeNotFound, api.PaymentStatusPending, nil},
		{payment.OutcomeCancelled, api.PaymentStatusFailed, new(api.PaymentFailureReasonCancelled)},
		{payment.OutcomeFailed, api.PaymentStatusFailed, new(api.PaymentFailureReasonDeclined)},
		{payment.OutcomeExpired, api.PaymentStatusExpired, nil},
		{payment.OutcomeRefunded, api.PaymentStatusRefunded, nil},
	}
	for _, testCase := range testCases {
		t.Run(string(testCase.outcome), func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)

			syncedPayment := f.syncOutcome(f.startPayment(), testCase.outcome)

			require.Equal(t, testCase.expectedReason, syncedPayment.FailureReason)
			f.requireState(api.StateAwaitingPayment, testCase.expectedStatus)
			require.Contains(t, f.getApplication().AllowedActions, api.ActionPay)
		})
	}
}

func TestStatusTimeoutLeavesThePaymentPending(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pendingPayment := f.startPayment()
	f.gateway.setHooks(gatewayHooks{afterStatus: returnTimeoutError})

	require.Equal(t, pendingPayment, f.syncOutcome(pendingPayment, payment.OutcomePaid))
}

func TestSyncOfASettledPaymentDoesNotQueryTheGateway(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paidPayment := f.resident.PayApplication(f.application.ID)
	f.gateway.drainQueriedRefs()

	f.resident.SyncPayment(paidPayment.ID)

	require.Empty(t, f.gateway.drainQueriedRefs())
}

func TestSimultaneousSyncsWriteOnePaidEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pendingPayment := f.startPayment()
	f.setOutcome(pendingPayment.ProviderRef, payment.OutcomePaid)

	responses := apitest.SendConcurrently(8, func(int) *apitest.Response {
		return f.resident.Post("/payments/"+pendingPayment.ID.String()+"/sync", nil)
	})

	require.Equal(t, map[int]int{http.StatusOK: 8}, apitest.CountStatuses(responses))
	f.requireState(api.StatePaid, api.PaymentStatusPaid)
	require.Equal(t, 1, countPaidEvents(f.getApplication()))
}

func TestDelayedFailureReportDoesNotUndoASettlement(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pendingPayment := f.startPayment()
	f.gateway.setHooks(gatewayHooks{afterStatus: func(context.Context) error {
		f.gateway.clearHooks()
		f.syncOutcome(pendingPayment, payment.OutcomePaid)
		return nil
	}})

	f.syncOutcome(pendingPayment, payment.OutcomeFailed)

	f.requireState(api.StatePaid, api.PaymentStatusPaid)
}

func TestSyncReturns404ForAnotherResidentsOrAnUnknownPayment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherResident := f.server.NewResident()
	for _, paymentID := range []uuid.UUID{f.startPayment().ID, uuid.New()} {
		response := otherResident.Post("/payments/"+paymentID.String()+"/sync", nil)

		response.RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}
