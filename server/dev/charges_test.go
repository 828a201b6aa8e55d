package main

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/dev/fakes"
	"lontar/server/internal/payment"
	"lontar/server/testkit/apitest"
)

func TestPendingChargeIsRestoredIntoANewGateway(t *testing.T) {
	t.Parallel()
	previousServer := apitest.NewServer(t)
	application := previousServer.NewApplicationInState(api.StateAwaitingPayment)
	pendingPayment := application.Resident.StartPayment(application.ID)
	restartedServer := &devServer{db: previousServer.DB, gateway: fakes.NewPaymentGateway()}

	require.NoError(t, restartedServer.restoreCharges(t.Context()))

	status, err := restartedServer.gateway.GetStatus(t.Context(), pendingPayment.ProviderRef)
	require.NoError(t, err)
	require.Equal(t, payment.ChargeStatus{Outcome: payment.OutcomePending, Amount: apitest.DefaultFee}, status)
}
