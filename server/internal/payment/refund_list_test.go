package payment_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/payment"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

// createRefundsDue returns the IDs of the payments, oldest first.
func (f *fixture) createRefundsDue(refundCount int) []uuid.UUID {
	f.t.Helper()
	paymentIDs := make([]uuid.UUID, refundCount)
	for index := range paymentIDs {
		paymentIDs[index] = f.server.NewApplicationInState(api.StateAwaitingPayment).CreateRefundDue().ID
		f.advanceClock(time.Second)
	}
	return paymentIDs
}

// listRefundIDs follows the cursor to the last page.
func listRefundIDs(administrator *apitest.Client, query string) []uuid.UUID {
	var paymentIDs []uuid.UUID
	for cursor := new(""); cursor != nil; {
		page := apitest.Decode[api.RefundPage](administrator.Get("/refunds?" + query + "&cursor=" + *cursor))
		for _, refund := range page.Items {
			paymentIDs = append(paymentIDs, refund.Payment.ID)
		}
		cursor = page.NextCursor
	}
	return paymentIDs
}

func TestRefundNamesItsApplicationAndApplicant(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.application.CreateRefundDue()

	refund := apitest.Decode[api.RefundPage](f.server.NewUser(api.RoleAdmin).Get("/refunds")).Items[0]

	require.Equal(t, *f.application.Reference, refund.Reference)
	require.Equal(t, api.DocumentCodeKTP, refund.TypeCode)
	require.Equal(t, f.application.DocumentType.Name, refund.TypeName)
	require.Equal(t, "Siti Rahayu", refund.ApplicantName)
}

func TestRefundsDueAreListedOldestFirstWithoutCompletedOnes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paymentIDs := f.createRefundsDue(4)
	administrator := f.server.NewUser(api.RoleAdmin)
	administrator.PostRefund(paymentIDs[0], refundNote).RequireStatus(http.StatusOK)

	require.Equal(t, paymentIDs[1:], listRefundIDs(administrator, "limit=2"))
}

func TestCompletedRefundsAreListedNewestFirstWithoutDueOnes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	refundedIDs := f.createRefundsDue(4)[:3]
	administrator := f.server.NewUser(api.RoleAdmin)
	for _, paymentID := range slices.Backward(refundedIDs) {
		administrator.PostRefund(paymentID, refundNote).RequireStatus(http.StatusOK)
		f.advanceClock(time.Second)
	}

	require.Equal(t, refundedIDs, listRefundIDs(administrator, "refunded=true&limit=2"))
}

func TestSettlementAfterAccountDeletionIsListedWithoutAName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	failedPayment := f.syncOutcome(f.startPayment(), payment.OutcomeFailed)
	f.cancelApplication()
	f.resident.Delete("/me").RequireStatus(http.StatusNoContent)
	f.setOutcome(failedPayment.ProviderRef, payment.OutcomePaid)
	f.pollPayments()

	refund := apitest.Decode[api.RefundPage](f.server.NewUser(api.RoleAdmin).Get("/refunds")).Items[0]

	require.Equal(t, failedPayment.ID, refund.Payment.ID)
	require.Empty(t, refund.ApplicantName)
}

func TestRefundListRejectsAMalformedCursor(t *testing.T) {
	t.Parallel()

	response := apitest.NewServer(t).NewUser(api.RoleAdmin).Get("/refunds?cursor=not-a-cursor")

	response.RequireFieldErrors(problem.Fields{"cursor": api.FieldErrorCodeInvalid})
}
