package receipt_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/payment"
	"lontar/server/testkit/apitest"
)

func TestFeeSummaryFollowsStateAndFee(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, testCase := range []struct {
		state           api.State
		fee             int
		expectedPattern string
	}{
		{api.StateSubmitted, 0, "fee Not confirmed yet .* Free"},
		{api.StateAwaitingPayment, 25_000, "fee Unpaid .* Rp25.000"},
		{api.StatePaid, 25_000, "fee Paid in full .* Rp25.000"},
		{api.StatePaid, 0, "fee No charge .* Free"},
		{api.StateRejected, 0, "fee Nothing to pay .* Rp0"},
	} {
		application := server.NewApplicationInState(testCase.state, apitest.WithFee(testCase.fee))

		require.Regexp(t, testCase.expectedPattern, readEnglishReceipt(t, application))
	}
}

func TestReceiptListsSettledPaymentWithItsReference(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StatePaid, apitest.WithFee(25_000))

	text := readEnglishReceipt(t, application)

	require.Contains(t, text, "Payment received Rp25.000 4 January 2027, 09:00 WIB · Transaction "+application.Payments[0].ProviderRef)
}

func TestReceiptOmitsFailedPayment(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateAwaitingPayment)
	failedPayment := application.Resident.StartPayment(application.ID)
	require.NoError(t, server.PaymentGateway.SetOutcome(failedPayment.ProviderRef, payment.OutcomeFailed))
	application.Resident.SyncPayment(failedPayment.ID)

	require.NotContains(t, readEnglishReceipt(t, application), failedPayment.ProviderRef)
}

func TestReceiptListsRefundDue(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateAwaitingPayment, apitest.WithFee(25_000))
	application.CreateRefundDue()

	require.Contains(t, readEnglishReceipt(t, application), "Refund due Rp25.000")
}

func TestReceiptListsCompletedRefundWithItsNote(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateAwaitingPayment)
	refundDue := application.CreateRefundDue()
	server.NewUser(api.RoleAdmin).PostRefund(refundDue.ID, "Bank transfer").RequireStatus(http.StatusOK)

	require.Contains(t, readEnglishReceipt(t, application), "Refunded on 4 January 2027, 09:00 WIB Bank transfer")
}
