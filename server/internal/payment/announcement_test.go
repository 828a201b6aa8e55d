package payment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/payment"
)

// requireAnnounced starts listening only now, so no earlier change can satisfy the assertion.
func (f *fixture) requireAnnounced(changePayment func()) {
	f.t.Helper()
	f.server.StartBackgroundWork()
	socket := f.resident.SubscribeToUpdates()

	changePayment()

	require.Equal(f.t, f.application.ID, socket.ReadUpdate().ApplicationID)
}

func TestNewPaymentIsAnnouncedToTheOwner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.requireAnnounced(func() { f.startPayment() })
}

func TestOutcomeIsAnnouncedToTheOwner(t *testing.T) {
	t.Parallel()
	for _, outcome := range []payment.Outcome{payment.OutcomePaid, payment.OutcomeCancelled} {
		t.Run(string(outcome), func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			pendingPayment := f.startPayment()

			f.requireAnnounced(func() { f.syncOutcome(pendingPayment, outcome) })
		})
	}
}

func TestExpiryIsAnnouncedToTheOwner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startPayment()
	f.advanceClock(24*time.Hour - time.Minute)

	f.requireAnnounced(func() {
		f.advanceClock(time.Minute)
		f.pollPayments()
	})
}

func TestRefundDueIsAnnouncedToTheOwner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pendingPayment := f.startPayment()
	f.cancelApplication()

	f.requireAnnounced(func() { f.syncOutcome(pendingPayment, payment.OutcomePaid) })
}

func TestCompletedRefundIsAnnouncedToTheOwner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	administrator, paymentID := f.server.NewUser(api.RoleAdmin), f.createRefundDue().ID

	f.requireAnnounced(func() { postRefund(administrator, paymentID, refundNote).RequireStatus(http.StatusOK) })
}
