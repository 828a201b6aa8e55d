package payment_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/payment"
	"lontar/server/testkit/apitest"
)

func TestPayReopensThePendingPayment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pendingPayment := f.startPayment()

	f.advanceClock(23 * time.Hour)

	require.Equal(t, pendingPayment, f.startPayment())
	require.Len(t, f.gateway.listCreatedCharges(), 1)
}

func TestPayReopensThePendingPaymentWhenTheStatusQueryTimesOut(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pendingPayment := f.startPayment()

	f.gateway.setHooks(gatewayHooks{afterStatus: returnTimeoutError})

	require.Equal(t, pendingPayment, f.startPayment())
}

func TestPayOffersNoCheckoutWhenThePendingChargeHasSettled(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setOutcome(f.startPayment().ProviderRef, payment.OutcomePaid)

	returnedPayment := f.startPayment()

	require.Nil(t, returnedPayment.CheckoutURL)
	f.requireState(api.StatePaid, api.PaymentStatusPaid)
}

func TestPayReplacesAChargeThatWasCancelledAtTheGateway(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setOutcome(f.startPayment().ProviderRef, payment.OutcomeCancelled)

	f.startPayment()

	f.requireState(api.StateAwaitingPayment, api.PaymentStatusFailed, api.PaymentStatusPending)
}

func TestSimultaneousPayRequestsShareOneCharge(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	responses := apitest.SendConcurrently(8, func(int) *apitest.Response { return f.postPayment() })

	require.Len(t, f.gateway.listCreatedCharges(), 1)
	expectedURL := *f.getApplication().Payments[0].CheckoutURL
	for _, response := range responses {
		require.Equal(t, &expectedURL, apitest.Decode[api.Payment](response).CheckoutURL)
	}
}

func TestPayWaitsWhileAnotherRequestCreatesTheCharge(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.gateway.setHooks(gatewayHooks{beforeCreate: func(ctx context.Context) error {
		f.gateway.clearHooks()
		ctx, cancel := context.WithTimeout(ctx, 300*time.Millisecond)
		defer cancel()
		_, err := f.server.Payments.StartPayment(ctx, f.resident.Actor, f.application.ID)
		assert.Error(t, err)
		assert.Error(t, ctx.Err(), "the second request returned before its context ended")
		return nil
	}})

	f.startPayment()

	f.requireState(api.StateAwaitingPayment, api.PaymentStatusPending)
}
