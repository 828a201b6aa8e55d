package payment_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
)

func TestPaymentIsPendingUntil24HoursHavePassed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startPayment()

	f.advanceClock(24*time.Hour - time.Second)
	f.pollPayments()

	f.requireState(api.StateAwaitingPayment, api.PaymentStatusPending)
}

func TestPaymentReadsAsExpiredBeforeTheJobRuns(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startPayment()

	f.advanceClock(24 * time.Hour)

	f.requireState(api.StateAwaitingPayment, api.PaymentStatusExpired)
	require.Nil(t, f.getApplication().Payments[0].CheckoutURL)
}

func TestJobStoresTheExpiryDuringAGatewayOutage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pendingPayment := f.startPayment()
	f.gateway.setHooks(outageHooks)
	f.advanceClock(24 * time.Hour)

	f.pollPayments()

	require.Equal(t, api.PaymentStatusExpired, f.getStoredStatus(pendingPayment))
}

func TestPayAfterExpiryCreatesAnotherPayment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startPayment()
	f.advanceClock(24 * time.Hour)

	f.startPayment()

	f.requireState(api.StateAwaitingPayment, api.PaymentStatusExpired, api.PaymentStatusPending)
}
