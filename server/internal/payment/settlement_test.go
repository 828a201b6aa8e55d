package payment_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/database"
	"lontar/server/internal/payment"
	"lontar/server/testkit/apitest"
)

func TestSettlementOneMinuteAfterExpiryPaysTheApplication(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	latePayment := f.startPayment()
	f.advanceClock(24 * time.Hour)
	f.pollPayments()
	f.advanceClock(time.Minute)

	f.syncOutcome(latePayment, payment.OutcomePaid)

	f.requireState(api.StatePaid, api.PaymentStatusPaid)
}

func TestPayAfterExpiryFindsAnUnrecordedSettlement(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setOutcome(f.startPayment().ProviderRef, payment.OutcomePaid)
	f.advanceClock(24*time.Hour + time.Minute)

	f.startPayment()

	f.requireState(api.StatePaid, api.PaymentStatusPaid)
}

func TestSettlementOfAFailedPaymentClearsItsFailureReason(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	failedPayment := f.syncOutcome(f.startPayment(), payment.OutcomeCancelled)

	paidPayment := f.syncOutcome(failedPayment, payment.OutcomePaid)

	require.Equal(t, api.PaymentStatusPaid, paidPayment.Status)
	require.Nil(t, paidPayment.FailureReason)
}

func TestSecondSettlementBecomesRefundDue(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	latePayment := f.startPayment()
	f.advanceClock(24 * time.Hour)
	f.resident.PayApplication(f.application.ID)

	f.syncOutcome(latePayment, payment.OutcomePaid)

	f.requireState(api.StatePaid, api.PaymentStatusRefundDue, api.PaymentStatusPaid)
}

func TestTwoSimultaneousSettlementsPayTheApplicationOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	firstPayment := f.startPayment()
	f.advanceClock(24 * time.Hour)
	secondPayment := f.startPayment()
	f.setOutcome(firstPayment.ProviderRef, payment.OutcomePaid)
	f.setOutcome(secondPayment.ProviderRef, payment.OutcomePaid)

	f.pollPayments()

	application := f.getApplication()
	statuses := []api.PaymentStatus{application.Payments[0].Status, application.Payments[1].Status}
	require.ElementsMatch(t, []api.PaymentStatus{api.PaymentStatusPaid, api.PaymentStatusRefundDue}, statuses)
	require.Equal(t, 1, countPaidEvents(application))
}

func TestSettlementAfterCancellationBecomesRefundDue(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pendingPayment := f.startPayment()
	f.cancelApplication()
	f.setOutcome(pendingPayment.ProviderRef, payment.OutcomePaid)

	f.pollPayments()

	f.requireState(api.StateCancelled, api.PaymentStatusRefundDue)
}

func TestSettlementWithAWrongAmountBecomesRefundDueForThatAmount(t *testing.T) {
	t.Parallel()
	for name, collectedAmount := range map[string]int{"below the fee": apitest.DefaultFee - 1, "above the fee": apitest.DefaultFee + 1} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			pendingPayment := f.startPayment()
			f.gateway.setCollectedAmount(pendingPayment.ProviderRef, collectedAmount)

			f.syncOutcome(pendingPayment, payment.OutcomePaid)

			f.requireState(api.StateAwaitingPayment, api.PaymentStatusRefundDue)
			require.Equal(t, collectedAmount, f.getApplication().Payments[0].Amount)
		})
	}
}

func TestDatabaseRefusesASecondPaidOrPendingPayment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.syncOutcome(f.startPayment(), payment.OutcomeFailed)
	f.syncOutcome(f.startPayment(), payment.OutcomeFailed)
	for status, indexName := range map[string]string{"paid": "payments_one_paid", "pending": "payments_one_pending"} {
		_, err := f.server.DB.Pool.Exec(t.Context(), "UPDATE payments SET status = $1", status)

		require.True(t, database.IsUniqueViolation(err, indexName), "status %s gave error %v", status, err)
	}
}
