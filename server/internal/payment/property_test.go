package payment_test

import (
	"errors"
	"flag"
	"log"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

// TestMain makes the property test repeatable and quick. The command line overrides each default.
func TestMain(m *testing.M) {
	if err := errors.Join(flag.Set("rapid.seed", "1"), flag.Set("rapid.checks", "50"), flag.Set("rapid.nofailfile", "true")); err != nil {
		log.Fatal(err)
	}
	m.Run()
}

func TestRandomSequencesKeepEventsAndMoneyConsistent(t *testing.T) {
	t.Parallel()
	f := newFixture(t, apitest.WithLogRecorder(&apitest.LogRecorder{}))

	rapid.Check(t, func(t *rapid.T) {
		model := newPaymentModel(t, f)
		t.Repeat(rapid.StateMachineActions(model))

		model.pollUntilIdle(t)
		require.Equal(t, model.collectedAmounts, mapRecordedAmounts(model.application))
	})
}

// Check runs after every action, and verifies the invariants that hold at all times.
func (m *paymentModel) Check(t *rapid.T) {
	var err error
	m.application, err = m.server.Applications.GetApplication(t.Context(), m.resident, m.application.ID)
	require.NoError(t, err)

	requireUnbrokenEventChain(t, m.application)
	requireOnePaidPaymentPerPaidEvent(t, m.application)
	// Between polls the gateway can hold a settlement that is not yet recorded, but never the reverse.
	require.Subset(t, m.collectedAmounts, mapRecordedAmounts(m.application))
}

// pollUntilIdle ends any outage and lets only the background job catch up. It advances past the
// polling period, so no Payment of this sequence is polled during the next one.
func (m *paymentModel) pollUntilIdle(t *rapid.T) {
	m.gateway.clearHooks()
	m.server.Clock.Advance(pollingPeriod)
	for hasQueries := true; hasQueries; hasQueries = len(m.gateway.drainQueriedRefs()) > 0 {
		m.PollPayments(t)
	}
	m.Check(t)
}

func requireUnbrokenEventChain(t *rapid.T, application api.Application) {
	state := api.StateDraft
	for _, event := range application.Events {
		require.Equal(t, state, event.FromState)
		state = event.ToState
	}
	require.Equal(t, state, application.State)
}

func requireOnePaidPaymentPerPaidEvent(t *rapid.T, application api.Application) {
	paidCount := 0
	for _, recordedPayment := range application.Payments {
		if recordedPayment.Status == api.PaymentStatusPaid {
			paidCount++
			require.Equal(t, apitest.DefaultFee, recordedPayment.Amount)
		}
	}
	require.LessOrEqual(t, paidCount, 1)
	require.Equal(t, countPaidEvents(application), paidCount)
}

// mapRecordedAmounts returns the rupiah that the server records as collected, by providerRef.
func mapRecordedAmounts(application api.Application) map[string]int {
	amounts := map[string]int{}
	for _, recordedPayment := range application.Payments {
		switch recordedPayment.Status {
		case api.PaymentStatusPaid, api.PaymentStatusRefundDue, api.PaymentStatusRefunded:
			amounts[recordedPayment.ProviderRef] = recordedPayment.Amount
		}
	}
	return amounts
}
