package payment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/payment"
)

// requireUpdateAnnounced starts listening only now, so no earlier change can satisfy the assertion.
func (f *fixture) requireUpdateAnnounced(changePayment func()) {
	f.t.Helper()
	f.server.StartLiveUpdates()
	socket := f.resident.SubscribeToUpdates()

	changePayment()

	require.Equal(f.t, f.application.ID, socket.ReadUpdate().ApplicationID)
}

func TestNewPaymentIsAnnouncedToTheOwner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.requireUpdateAnnounced(func() { f.startPayment() })
}

func TestOutcomeIsAnnouncedToTheOwner(t *testing.T) {
	t.Parallel()
	for _, outcome := range []payment.Outcome{payment.OutcomePaid, payment.OutcomeCancelled} {
		t.Run(string(outcome), func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			pendingPayment := f.startPayment()

			f.requireUpdateAnnounced(func() { f.syncOutcome(pendingPayment, outcome) })
		})
	}
}

func TestExpiryIsAnnouncedToTheOwner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startPayment()
	f.advanceClock(24*time.Hour - time.Minute)

	f.requireUpdateAnnounced(func() {
		f.advanceClock(time.Minute)
		f.pollPayments()
	})
}

func TestRefundDueIsAnnouncedToTheOwner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pendingPayment := f.startPayment()
	f.cancelApplication()

	f.requireUpdateAnnounced(func() { f.syncOutcome(pendingPayment, payment.OutcomePaid) })
}

func TestCompletedRefundIsAnnouncedToTheOwner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	administrator, paymentID := f.server.NewUser(api.RoleAdmin), f.application.CreateRefundDue().ID

	f.requireUpdateAnnounced(func() { administrator.PostRefund(paymentID, refundNote).RequireStatus(http.StatusOK) })
}
