package fakes_test

import (
	"net/http"
	"net/http/httptest"
	"regexp"
	"strings"
	"testing"

	"github.com/go-chi/chi/v5"
	"github.com/stretchr/testify/require"

	"lontar/server/dev/fakes"
	"lontar/server/internal/payment"
)

const providerRef = "CHARGE1"

var buttonPattern = regexp.MustCompile(`>([^<]+)</button>`)

func createCharge(t *testing.T) (gateway *fakes.PaymentGateway, checkoutURL string) {
	t.Helper()
	gateway = fakes.NewPaymentGateway()
	checkoutURL, err := gateway.CreateCharge(t.Context(), payment.Charge{ProviderRef: providerRef, Amount: 1_250_000})
	require.NoError(t, err)
	return gateway, checkoutURL
}

func sendRequest(gateway *fakes.PaymentGateway, method, path, body string) *httptest.ResponseRecorder {
	router := chi.NewRouter()
	router.Mount(fakes.ChargesPath, gateway.NewHandler())
	response := httptest.NewRecorder()
	router.ServeHTTP(response, httptest.NewRequest(method, path, strings.NewReader(body)))
	return response
}

func listButtonNames(page *httptest.ResponseRecorder) []string {
	var names []string
	for _, match := range buttonPattern.FindAllStringSubmatch(page.Body.String(), -1) {
		names = append(names, match[1])
	}
	return names
}

func TestCheckoutShowsTheAmountInRupiah(t *testing.T) {
	t.Parallel()
	gateway, checkoutURL := createCharge(t)

	require.Contains(t, sendRequest(gateway, http.MethodGet, checkoutURL, "").Body.String(), "Rp1.250.000")
}

func TestCheckoutOfAPendingChargeOffersPayCancelAndFail(t *testing.T) {
	t.Parallel()
	gateway, checkoutURL := createCharge(t)

	require.Equal(t, []string{"Pay", "Cancel", "Fail"}, listButtonNames(sendRequest(gateway, http.MethodGet, checkoutURL, "")))
}

func TestCheckoutOfAPaidChargeOffersOnlyTheReturn(t *testing.T) {
	t.Parallel()
	gateway, checkoutURL := createCharge(t)
	require.NoError(t, gateway.SetOutcome(providerRef, payment.OutcomePaid))

	require.Equal(t, []string{"Return to Lontar"}, listButtonNames(sendRequest(gateway, http.MethodGet, checkoutURL, "")))
}

func TestOutcomeRouteReplacesTheOutcomeAtAnyTime(t *testing.T) {
	t.Parallel()
	gateway, _ := createCharge(t)
	for _, outcome := range []string{"cancelled", "failed", "paid"} {
		sendRequest(gateway, http.MethodPost, "/dev/charges/"+providerRef, `{"outcome":"`+outcome+`"}`)

		status, err := gateway.GetStatus(t.Context(), providerRef)
		require.NoError(t, err)
		require.Equal(t, payment.Outcome(outcome), status.Outcome)
	}
}

func TestOutcomeRouteRejectsAnInvalidBody(t *testing.T) {
	t.Parallel()
	gateway, _ := createCharge(t)
	for _, body := range []string{"", "{}", `{"outcome":"settled"}`} {
		response := sendRequest(gateway, http.MethodPost, "/dev/charges/"+providerRef, body)

		require.Equal(t, http.StatusBadRequest, response.Code, "body %q", body)
	}
}

func TestUnknownChargeReturns404(t *testing.T) {
	t.Parallel()
	gateway := fakes.NewPaymentGateway()

	require.Equal(t, http.StatusNotFound, sendRequest(gateway, http.MethodGet, "/dev/charges/UNKNOWN/checkout", "").Code)
	require.Equal(t, http.StatusNotFound, sendRequest(gateway, http.MethodPost, "/dev/charges/UNKNOWN", `{"outcome":"paid"}`).Code)
}
