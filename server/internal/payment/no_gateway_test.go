package payment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
)

// removeGateway stands in for a restart without a gateway, after a fee was already set.
func (f *fixture) removeGateway() {
	f.server.Payments.Gateway = nil
}

func TestPayWithoutAGatewayIsRefusedAndCreatesNoPayment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.removeGateway()

	f.postPayment().RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodePaymentsUnavailable)

	require.Empty(t, f.getApplication().Payments)
}

func TestSyncWithoutAGatewayLeavesThePaymentPending(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pendingPayment := f.startPayment()
	f.removeGateway()

	require.Equal(t, pendingPayment, f.resident.SyncPayment(pendingPayment.ID))
}

func TestJobStoresTheExpiryWithoutAGateway(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pendingPayment := f.startPayment()
	f.removeGateway()
	f.advanceClock(24 * time.Hour)

	f.pollPayments()

	require.Equal(t, api.PaymentStatusExpired, f.getStoredStatus(pendingPayment))
}
