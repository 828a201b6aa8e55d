package payment_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"lontar/server/api"
	"lontar/server/internal/payment"
)

const pollingPeriod = 4 * 24 * time.Hour

func TestBackgroundJobCompletesAPaymentWhileTheAppIsClosed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setOutcome(f.startPayment().ProviderRef, payment.OutcomePaid)

	f.server.StartBackgroundWork()
	f.server.WaitForJobs("poll_payments")

	f.requireState(api.StatePaid, api.PaymentStatusPaid)
}

func TestPollingFindsALateSettlement(t *testing.T) {
	t.Parallel()
	for _, firstOutcome := range []payment.Outcome{payment.OutcomeExpired, payment.OutcomeCancelled, payment.OutcomeFailed} {
		t.Run(string(firstOutcome), func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			latePayment := f.syncOutcome(f.startPayment(), firstOutcome)
			f.advanceClock(pollingPeriod - time.Hour)
			f.pollPayments()
			f.setOutcome(latePayment.ProviderRef, payment.OutcomePaid)
			f.advanceClock(time.Hour)

			f.pollPayments()

			f.requireState(api.StatePaid, api.PaymentStatusPaid)
		})
	}
}

func TestPollDelayDependsOnTheAgeOfThePayment(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct{ age, expectedDelay time.Duration }{
		"minimum":            {0, 15 * time.Second},
		"quarter of the age": {20 * time.Minute, 5 * time.Minute},
		"maximum":            {10 * time.Hour, time.Hour},
		"capped at expiry":   {24*time.Hour - time.Minute, time.Minute},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			f.startPayment()
			f.advanceClock(testCase.age)
			f.pollPayments()

			f.advanceClock(testCase.expectedDelay - time.Second)
			require.Empty(t, f.pollPayments())
			f.advanceClock(time.Second)
			require.Len(t, f.pollPayments(), 1)
		})
	}
}

func TestReopeningResetsThePollDelay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startPayment()
	f.advanceClock(10 * time.Hour)

	f.startPayment()
	f.pollPayments()
	f.advanceClock(15 * time.Second)

	require.Len(t, f.pollPayments(), 1)
}

func TestSettledPaymentIsNotPolled(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.resident.PayApplication(f.application.ID)

	require.Empty(t, f.pollPayments())
}

func TestPollingEndsAfterFourDays(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startPayment()
	f.advanceClock(pollingPeriod)
	f.pollPayments()

	f.advanceClock(24 * time.Hour)

	require.Empty(t, f.pollPayments())
}

func TestNotificationDuringAnOutageRestartsEndedPolling(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	providerRef := f.startPayment().ProviderRef
	f.advanceClock(pollingPeriod)
	f.pollPayments()
	f.gateway.setHooks(outageHooks)

	require.NoError(t, f.server.Payments.SyncCharge(t.Context(), providerRef))

	require.Equal(t, []string{providerRef}, f.pollPayments())
}

// createFailedPayments returns the providerRef of each new Payment.
func (f *fixture) createFailedPayments(paymentCount int) []string {
	f.t.Helper()
	providerRefs := make([]string, paymentCount)
	for index := range providerRefs {
		providerRefs[index] = f.syncOutcome(f.startPayment(), payment.OutcomeFailed).ProviderRef
	}
	return providerRefs
}

func TestEachRunPollsTheNext50Payments(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	providerRefs := f.createFailedPayments(52)

	firstBatch, secondBatch := f.pollPayments(), f.pollPayments()

	require.Len(t, firstBatch, 50)
	require.ElementsMatch(t, providerRefs, append(firstBatch, secondBatch...))
}

func TestOverlappingRunsPollEachPaymentOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	providerRefs := f.createFailedPayments(5)
	f.gateway.drainQueriedRefs()

	var group errgroup.Group
	for range 4 {
		group.Go(func() error { return f.server.Payments.PollPayments(t.Context()) })
	}

	require.NoError(t, group.Wait())
	require.ElementsMatch(t, providerRefs, f.gateway.drainQueriedRefs())
}
