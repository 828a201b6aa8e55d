package payment_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

const refundNote = "Ditransfer ke rekening 0123456789"

func TestResidentSeesACompletedRefundWithItsTrimmedNote(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.server.NewUser(api.RoleAdmin).PostRefund(f.application.CreateRefundDue().ID, " "+refundNote+"\n").RequireStatus(http.StatusOK)

	refundedPayment := f.getApplication().Payments[0]
	require.Equal(t, api.PaymentStatusRefunded, refundedPayment.Status)
	require.Equal(t, new(refundNote), refundedPayment.RefundNote)
	require.WithinDuration(t, apitest.StartTime, *refundedPayment.RefundedAt, 0)
}

func TestRefundIsLoggedWithItsActorAndAmount(t *testing.T) {
	t.Parallel()
	logs := &apitest.LogRecorder{}
	f := newFixture(t, apitest.WithLogRecorder(logs))
	administrator, paymentID := f.server.NewUser(api.RoleAdmin), f.application.CreateRefundDue().ID

	administrator.PostRefund(paymentID, refundNote).RequireStatus(http.StatusOK)

	records := logs.FindRecords(t, "payment refunded")
	require.Len(t, records, 1)
	require.Subset(t, records[0], map[string]any{
		"actorUid":  administrator.Actor.UID.String(),
		"paymentId": paymentID.String(),
		"amount":    float64(apitest.DefaultFee),
	})
}

func TestRefundNoteIsNotLogged(t *testing.T) {
	t.Parallel()
	logs := &apitest.LogRecorder{}
	f := newFixture(t, apitest.WithLogRecorder(logs))

	f.server.NewUser(api.RoleAdmin).PostRefund(f.application.CreateRefundDue().ID, refundNote).RequireStatus(http.StatusOK)

	require.NotEmpty(t, logs.FindRecords(t, "payment refunded"))
	require.NotContains(t, logs.String(), refundNote)
}

func TestSecondRefundReturns409AndKeepsTheFirstNote(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	administrator, paymentID := f.server.NewUser(api.RoleAdmin), f.application.CreateRefundDue().ID
	administrator.PostRefund(paymentID, refundNote).RequireStatus(http.StatusOK)

	administrator.PostRefund(paymentID, "Tunai").RequireProblem(http.StatusConflict, api.ErrorCodeRefundNotDue)

	require.Equal(t, new(refundNote), f.getApplication().Payments[0].RefundNote)
}

func TestRefundOfAPaidPaymentReturns409(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paidPayment := f.resident.PayApplication(f.application.ID)

	response := f.server.NewUser(api.RoleAdmin).PostRefund(paidPayment.ID, refundNote)

	response.RequireProblem(http.StatusConflict, api.ErrorCodeRefundNotDue)
}

func TestRefundOfAnUnknownPaymentReturns404(t *testing.T) {
	t.Parallel()

	response := apitest.NewServer(t).NewUser(api.RoleAdmin).PostRefund(uuid.New(), refundNote)

	response.RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRefundRequiresANote(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.server.NewUser(api.RoleAdmin).PostRefund(f.application.CreateRefundDue().ID, " ")

	response.RequireFieldErrors(problem.Fields{"note": api.FieldErrorCodeRequired})
}

func TestSyncDoesNotMakeACompletedRefundDueAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paymentID := f.application.CreateRefundDue().ID
	f.server.NewUser(api.RoleAdmin).PostRefund(paymentID, refundNote).RequireStatus(http.StatusOK)

	require.Equal(t, api.PaymentStatusRefunded, f.resident.SyncPayment(paymentID).Status)
}
