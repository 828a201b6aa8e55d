package payment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/payment"
)

// failPayRequest sends one Pay request while hooks make the gateway fail.
func (f *fixture) failPayRequest(hooks gatewayHooks) {
	f.t.Helper()
	f.gateway.setHooks(hooks)
	f.postPayment().RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeGatewayUnavailable)
	f.gateway.clearHooks()
}

func TestPayDuringAnOutageRecordsThatNoChargeWasCreated(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.failPayRequest(outageHooks)

	f.requireState(api.StateAwaitingPayment, api.PaymentStatusFailed)
	require.Equal(t, new(api.PaymentFailureReasonNotCreated), f.getApplication().Payments[0].FailureReason)
}

func TestPaySucceedsAsSoonAsAnOutageEnds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.failPayRequest(outageHooks)

	f.resident.PayApplication(f.application.ID)

	f.requireState(api.StatePaid, api.PaymentStatusFailed, api.PaymentStatusPaid)
}

func TestChargeWhoseCreationTimedOutIsStillPolled(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.failPayRequest(gatewayHooks{afterCreate: returnTimeoutError})
	f.setOutcome(f.gateway.listCreatedCharges()[0].ProviderRef, payment.OutcomePaid)

	f.pollPayments()

	f.requireState(api.StatePaid, api.PaymentStatusPaid)
}

func TestSettlementIsFoundAfterAnOutageLongerThanThePollingPeriod(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setOutcome(f.startPayment().ProviderRef, payment.OutcomePaid)
	f.gateway.setHooks(outageHooks)
	f.advanceClock(2 * pollingPeriod)
	f.pollPayments()
	f.gateway.clearHooks()
	f.advanceClock(time.Hour)

	f.pollPayments()

	f.requireState(api.StatePaid, api.PaymentStatusPaid)
}
