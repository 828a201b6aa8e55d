package payment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/payment"
	"lontar/server/testkit/apitest"
)

func TestPayCreatesAPendingPaymentForTheFee(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	pendingPayment := f.startPayment()

	require.Equal(t, api.Payment{
		ID:            pendingPayment.ID,
		ApplicationID: f.application.ID,
		Amount:        apitest.DefaultFee,
		Currency:      "IDR",
		ProviderRef:   pendingPayment.ProviderRef,
		Status:        api.PaymentStatusPending,
		CheckoutURL:   new("/dev/charges/" + pendingPayment.ProviderRef + "/checkout"),
		CreatedAt:     apitest.StartTime,
		ExpiresAt:     apitest.StartTime.Add(24 * time.Hour),
	}, convertTimesToUTC(pendingPayment))
}

func convertTimesToUTC(target api.Payment) api.Payment {
	target.CreatedAt, target.ExpiresAt = target.CreatedAt.UTC(), target.ExpiresAt.UTC()
	return target
}

func TestPayCreatesAChargeThatMatchesThePayment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	pendingPayment := f.startPayment()

	charge := f.gateway.listCreatedCharges()[0]
	require.Equal(t, pendingPayment.ProviderRef, charge.ProviderRef)
	require.Equal(t, f.application.ID, charge.ApplicationID)
	require.Equal(t, apitest.DefaultFee, charge.Amount)
	require.WithinDuration(t, pendingPayment.ExpiresAt, charge.ExpiresAt, 0)
}

func TestProviderRefFitsThe32CharactersThatProvidersAccept(t *testing.T) {
	t.Parallel()

	require.Regexp(t, `^[A-Z0-9]{1,32}$`, newFixture(t).startPayment().ProviderRef)
}

func TestPayAfterAFailedPaymentCreatesAnother(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.syncOutcome(f.startPayment(), payment.OutcomeFailed)

	f.startPayment()

	f.requireState(api.StateAwaitingPayment, api.PaymentStatusFailed, api.PaymentStatusPending)
}

func TestPayOutsideAwaitingPaymentReturns409(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, state := range []api.State{api.StateDraft, api.StateSubmitted, api.StatePaid, api.StateCancelled} {
		application := server.NewApplicationInState(state)

		response := application.Resident.Post(application.GetPath("payments"), nil)

		response.RequireProblem(http.StatusConflict, api.ErrorCodeIllegalTransition)
	}
}

func TestPayReturns404ForAnotherResidentsOrAnUnknownApplication(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherResident := f.server.NewResident()
	for _, applicationID := range []uuid.UUID{f.application.ID, uuid.New()} {
		response := otherResident.Post("/applications/"+applicationID.String()+"/payments", nil)

		response.RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}
