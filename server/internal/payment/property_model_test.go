package payment_test

import (
	"slices"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"lontar/server/api"
	"lontar/server/internal/application"
	"lontar/server/internal/auth"
	"lontar/server/internal/payment"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

// paymentModel drives one application. Each exported method except Check is a random action.
type paymentModel struct {
	server        *apitest.Server
	gateway       *spyGateway
	resident      auth.Actor
	administrator auth.Actor
	// application is the result of the latest Check.
	application api.Application
	// collectedAmounts holds the rupiah that the gateway took, by providerRef.
	collectedAmounts map[string]int
}

func newPaymentModel(t *rapid.T, f *fixture) *paymentModel {
	f.gateway.clearHooks()
	initialState := rapid.SampledFrom([]api.State{api.StateAwaitingPayment, api.StateAwaitingPayment, api.StateSubmitted}).Draw(t, "initialState")
	created := f.server.NewApplicationInState(initialState, apitest.WithOfficer(f.server.NewUser(api.RoleAdmin)))
	return &paymentModel{
		server:           f.server,
		gateway:          f.gateway,
		resident:         created.Resident.Actor,
		administrator:    created.Officer.Actor,
		application:      created.Application,
		collectedAmounts: map[string]int{},
	}
}

// PerformTransition attempts an action whether or not the state allows it.
func (m *paymentModel) PerformTransition(t *rapid.T) {
	ctx, service, version := t.Context(), m.server.Applications, m.application.Version
	asResident := application.Command{ApplicationID: m.application.ID, Actor: &m.resident}
	asStaff := application.Command{ApplicationID: m.application.ID, Actor: &m.administrator}
	actions := []api.Action{
		api.ActionApprove, api.ActionReturn, api.ActionResubmit, api.ActionFulfilment, api.ActionPrinted, api.ActionCancel, api.ActionReject,
	}
	var err error
	switch rapid.SampledFrom(actions).Draw(t, "action") {
	case api.ActionApprove:
		_, err = service.Approve(ctx, asStaff, api.ApproveInput{ExpectedVersion: version, Fee: new(apitest.DefaultFee), Note: new("Denda")})
	case api.ActionReturn:
		_, err = service.Return(ctx, asStaff, api.ReturnInput{ExpectedVersion: version, ReturnedItems: []string{"profile:nik"}, Note: "Periksa"})
	case api.ActionResubmit:
		_, err = service.Resubmit(ctx, asResident)
	case api.ActionFulfilment:
		_, err = service.ChooseFulfilment(ctx, asResident, api.FulfilmentInput{Fulfilment: api.FulfilmentPickup})
	case api.ActionPrinted:
		_, err = service.MarkPrinted(ctx, asStaff)
	case api.ActionCancel:
		_, err = service.Cancel(ctx, asResident)
	case api.ActionReject:
		_, err = service.Reject(ctx, asStaff, api.RejectInput{ExpectedVersion: version, RejectReason: "Tidak sesuai"})
	}
	requireSuccessOrRefusal(t, err, api.ErrorCodeIllegalTransition, api.ErrorCodeFulfilmentRequired)
}

func (m *paymentModel) StartPayment(t *rapid.T) {
	_, err := m.server.Payments.StartPayment(t.Context(), m.resident, m.application.ID)
	requireSuccessOrRefusal(t, err, api.ErrorCodeIllegalTransition, api.ErrorCodeGatewayUnavailable)
}

func (m *paymentModel) SyncPayment(t *rapid.T) {
	_, err := m.server.Payments.SyncPayment(t.Context(), m.resident, drawElement(t, m.application.Payments).ID)
	require.NoError(t, err)
}

func (m *paymentModel) MarkRefunded(t *rapid.T) {
	paymentID := drawElement(t, m.application.Payments).ID
	_, err := m.server.Payments.MarkRefunded(t.Context(), m.administrator, paymentID, api.RefundInput{Note: refundNote})
	requireSuccessOrRefusal(t, err, api.ErrorCodeRefundNotDue)
}

func (m *paymentModel) PollPayments(t *rapid.T) {
	require.NoError(t, m.server.Payments.PollPayments(t.Context()))
}

func (m *paymentModel) SettleCharge(t *rapid.T) {
	charge := m.drawUnsettledCharge(t)
	amount := charge.Amount + rapid.SampledFrom([]int{0, 0, 0, -1000, 1000}).Draw(t, "amountDifference")
	m.collectedAmounts[charge.ProviderRef] = amount
	m.gateway.setCollectedAmount(charge.ProviderRef, amount)
	require.NoError(t, m.server.PaymentGateway.SetOutcome(charge.ProviderRef, payment.OutcomePaid))

	// After the polling period, only the gateway's notification can reveal a settlement.
	isPolled := m.server.Clock.Now().Sub(charge.ExpiresAt) < pollingPeriod-24*time.Hour
	if !isPolled || rapid.Bool().Draw(t, "sendsNotification") {
		require.NoError(t, m.server.Payments.SyncCharge(t.Context(), charge.ProviderRef))
	}
}

// FailChargeAndRetry leaves several charges that can each settle later.
func (m *paymentModel) FailChargeAndRetry(t *rapid.T) {
	charge := m.drawUnsettledCharge(t)
	outcome := rapid.SampledFrom([]payment.Outcome{payment.OutcomeCancelled, payment.OutcomeFailed, payment.OutcomeExpired}).Draw(t, "outcome")
	require.NoError(t, m.server.PaymentGateway.SetOutcome(charge.ProviderRef, outcome))
	m.StartPayment(t)
}

func (m *paymentModel) SetGatewayFault(t *rapid.T) {
	hooksByFault := map[string]gatewayHooks{"none": {}, "outage": outageHooks, "lost response": {afterCreate: returnTimeoutError}}
	m.gateway.setHooks(hooksByFault[rapid.SampledFrom([]string{"none", "outage", "lost response"}).Draw(t, "fault")])
}

func (m *paymentModel) AdvanceClock(t *rapid.T) {
	durations := []time.Duration{15 * time.Second, time.Hour, 24 * time.Hour, pollingPeriod}
	m.server.Clock.Advance(rapid.SampledFrom(durations).Draw(t, "duration"))
}

func (m *paymentModel) drawUnsettledCharge(t *rapid.T) payment.Charge {
	return drawElement(t, slices.DeleteFunc(m.gateway.listCreatedCharges(), func(charge payment.Charge) bool {
		return charge.ApplicationID != m.application.ID || m.collectedAmounts[charge.ProviderRef] > 0
	}))
}

// drawElement makes rapid choose another action when elements is empty.
func drawElement[Element any](t *rapid.T, elements []Element) Element {
	if len(elements) == 0 {
		t.Skip("the action has no target")
	}
	return elements[rapid.IntRange(0, len(elements)-1).Draw(t, "index")]
}

func requireSuccessOrRefusal(t *rapid.T, err error, allowedCodes ...api.ErrorCode) {
	if !slices.ContainsFunc(allowedCodes, func(code api.ErrorCode) bool { return problem.HasCode(err, code) }) {
		require.NoError(t, err)
	}
}
