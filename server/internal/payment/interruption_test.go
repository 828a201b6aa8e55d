package payment_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/payment"
)

// simulateCrash stands in for the end of the process: no later step of the request runs.
func simulateCrash(context.Context) error { panic("simulated crash") }

var crashHooksByStep = map[string]gatewayHooks{
	"before the charge is created":      {beforeCreate: simulateCrash},
	"before the checkout URL is stored": {afterCreate: simulateCrash},
}

// crashDuringPay interrupts one Pay request, and advances the clock by the duration of a restart.
func (f *fixture) crashDuringPay(hooks gatewayHooks) {
	f.t.Helper()
	f.gateway.setHooks(hooks)
	require.Panics(f.t, func() { _, _ = f.server.Payments.StartPayment(f.t.Context(), f.resident.Actor, f.application.ID) })
	f.gateway.clearHooks()
	f.advanceClock(10 * time.Second)
}

func TestNextPayReplacesAPaymentInterruptedByACrash(t *testing.T) {
	t.Parallel()
	for step, hooks := range crashHooksByStep {
		t.Run(step, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			f.crashDuringPay(hooks)

			f.resident.PayApplication(f.application.ID)

			f.requireState(api.StatePaid, api.PaymentStatusFailed, api.PaymentStatusPaid)
		})
	}
}

func TestPollingFailsAPaymentInterruptedByACrash(t *testing.T) {
	t.Parallel()
	for step, hooks := range crashHooksByStep {
		t.Run(step, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			f.crashDuringPay(hooks)

			f.pollPayments()

			require.Equal(t, new(api.PaymentFailureReasonNotCreated), f.getApplication().Payments[0].FailureReason)
		})
	}
}

func TestChargeReplacedAfterACrashIsStillPolled(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.crashDuringPay(gatewayHooks{afterCreate: simulateCrash})
	f.resident.PayApplication(f.application.ID)
	f.setOutcome(f.gateway.listCreatedCharges()[0].ProviderRef, payment.OutcomePaid)

	f.pollPayments()

	f.requireState(api.StatePaid, api.PaymentStatusRefundDue, api.PaymentStatusPaid)
}

func TestCheckoutURLIsStoredAfterTheClientDisconnects(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestContext, disconnectClient := context.WithCancel(t.Context())
	f.gateway.setHooks(gatewayHooks{afterCreate: func(ctx context.Context) error {
		disconnectClient()
		return ctx.Err()
	}})

	_, err := f.server.Payments.StartPayment(requestContext, f.resident.Actor, f.application.ID)

	require.NoError(t, err)
	require.NotNil(t, f.getApplication().Payments[0].CheckoutURL)
}

func TestPollingRepeatsASettlementWhoseTransitionFailed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setOutcome(f.startPayment().ProviderRef, payment.OutcomePaid)
	f.server.ExecuteSQL("ALTER TABLE stage_events ADD CONSTRAINT simulated_fault CHECK (to_state <> 'Paid')")
	require.ErrorContains(t, f.server.Payments.PollPayments(t.Context()), "simulated_fault")
	f.requireState(api.StateAwaitingPayment, api.PaymentStatusPending)
	f.server.ExecuteSQL("ALTER TABLE stage_events DROP CONSTRAINT simulated_fault")
	f.advanceClock(15 * time.Second)

	f.pollPayments()

	f.requireState(api.StatePaid, api.PaymentStatusPaid)
}

func TestPollingRepeatsARunThatStoppedAfterTheStatusQuery(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setOutcome(f.startPayment().ProviderRef, payment.OutcomePaid)
	jobContext, stopJob := context.WithCancel(t.Context())
	f.gateway.setHooks(gatewayHooks{afterStatus: func(context.Context) error {
		stopJob()
		return nil
	}})
	require.ErrorIs(t, f.server.Payments.PollPayments(jobContext), context.Canceled)
	f.advanceClock(15 * time.Second)

	f.pollPayments()

	f.requireState(api.StatePaid, api.PaymentStatusPaid)
}
