package payment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/payment"
	"lontar/server/internal/server"
	"lontar/server/testkit/apitest"
)

// fixture is a server with one application in AwaitingPayment.
type fixture struct {
	t           *testing.T
	server      *apitest.Server
	gateway     *spyGateway
	application *apitest.Application
	resident    *apitest.Client
}

func newFixture(t *testing.T, options ...apitest.Option) *fixture {
	t.Helper()
	gateway := &spyGateway{collectedAmounts: map[string]int{}}
	wrapGateway := func(deps *server.Dependencies) {
		gateway.delegate = deps.PaymentGateway
		deps.PaymentGateway = gateway
	}
	testServer := apitest.NewServer(t, append(options, wrapGateway)...)
	application := testServer.NewApplicationInState(api.StateAwaitingPayment)
	return &fixture{t: t, server: testServer, gateway: gateway, application: application, resident: application.Resident}
}

func (f *fixture) postPayment() *apitest.Response {
	f.t.Helper()
	return f.resident.Post(f.application.GetPath("payments"), nil)
}

func (f *fixture) startPayment() api.Payment {
	f.t.Helper()
	return f.resident.StartPayment(f.application.ID)
}

// setOutcome changes the charge at the gateway only.
func (f *fixture) setOutcome(providerRef string, outcome payment.Outcome) {
	f.t.Helper()
	require.NoError(f.t, f.server.PaymentGateway.SetOutcome(providerRef, outcome))
}

// syncOutcome changes the charge at the gateway and returns the Payment after a sync.
func (f *fixture) syncOutcome(target api.Payment, outcome payment.Outcome) api.Payment {
	f.t.Helper()
	f.setOutcome(target.ProviderRef, outcome)
	return f.resident.SyncPayment(target.ID)
}

func (f *fixture) cancelApplication() {
	f.t.Helper()
	f.resident.Post(f.application.GetPath("cancel"), nil).RequireStatus(http.StatusOK)
}

func (f *fixture) advanceClock(duration time.Duration) {
	f.t.Helper()
	f.server.Clock.Advance(duration)
	f.resident.RenewTokens()
}

// pollPayments runs the polling job once and returns the providerRef of each charge that it queried.
func (f *fixture) pollPayments() []string {
	f.t.Helper()
	f.gateway.drainQueriedRefs()
	require.NoError(f.t, f.server.Payments.PollPayments(f.t.Context()))
	return f.gateway.drainQueriedRefs()
}

func (f *fixture) getApplication() api.Application {
	f.t.Helper()
	return f.application.GetAs(f.resident)
}

// getStoredStatus reads the row, because the API derives expiry from the time.
func (f *fixture) getStoredStatus(target api.Payment) api.PaymentStatus {
	f.t.Helper()
	row, err := f.server.DB.GetPayment(f.t.Context(), target.ID)
	require.NoError(f.t, err)
	return row.Status
}

// requireState checks the application's state and the status of each Payment, oldest first.
func (f *fixture) requireState(expectedState api.State, expectedStatuses ...api.PaymentStatus) {
	f.t.Helper()
	application := f.getApplication()
	var statuses []api.PaymentStatus
	for _, recordedPayment := range application.Payments {
		statuses = append(statuses, recordedPayment.Status)
	}
	require.Equal(f.t, expectedStatuses, statuses)
	require.Equal(f.t, expectedState, application.State)
}

func countPaidEvents(application api.Application) int {
	eventCount := 0
	for _, event := range application.Events {
		if event.ToState == api.StatePaid {
			eventCount++
		}
	}
	return eventCount
}
