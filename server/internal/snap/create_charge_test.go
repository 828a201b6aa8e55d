package snap_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/internal/payment"
	"lontar/server/internal/snap"
	"lontar/server/testkit/apitest"
)

var sampleCharge = payment.Charge{ProviderRef: providerRef, Amount: 25000, ExpiresAt: apitest.StartTime.Add(24 * time.Hour)}

func (p *provider) createCharge(gateway *snap.Gateway) string {
	p.t.Helper()
	p.setResponse(http.StatusOK, createdBody)
	returnedURL, err := gateway.CreateCharge(p.t.Context(), sampleCharge)
	require.NoError(p.t, err)
	return returnedURL
}

func TestCreateChargeReturnsTheCheckoutURL(t *testing.T) {
	t.Parallel()
	provider := startProvider(t)

	require.Equal(t, checkoutURL, provider.createCharge(provider.newGateway()))
}

func TestCreateChargeSendsReferenceAmountExpiryAndCallbackURLs(t *testing.T) {
	t.Parallel()
	provider := startProvider(t)

	provider.createCharge(provider.newGateway())

	require.JSONEq(t, `{
		"partnerReferenceNo": "PAY0000000000000001",
		"merchantId": "test-merchant",
		"amount": {"value": "25000.00", "currency": "IDR"},
		"validUpTo": "2027-01-05T09:00:00+07:00",
		"urlParams": [
			{"url": "https://lontar.example/payment-return", "type": "PAY_RETURN", "isDeeplink": "N"},
			{"url": "https://lontar.example/v1.0/debit/notify", "type": "PAY_NOTIFY", "isDeeplink": "N"}
		]
	}`, provider.listTransactions()[0].body)
}

func TestCreateChargeFailsWithoutAUsableCheckoutURL(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		httpStatus    int
		body          string
		expectedError string
	}{
		"repeated reference": {http.StatusConflict, `{"responseCode":"4095401","responseMessage":"Duplicate"}`, "4095401"},
		"refusal with 200":   {http.StatusOK, `{"responseCode":"4035402","responseMessage":"Exceeds Limit"}`, "Exceeds Limit"},
		"proxy error page":   {http.StatusBadGateway, "<html>Bad Gateway</html>", "HTTP status 502"},
		"no URL":             {http.StatusOK, `{"responseCode":"2005400"}`, "webRedirectUrl"},
		"cleartext URL":      {http.StatusOK, `{"responseCode":"2005400","webRedirectUrl":"http://provider.example"}`, "webRedirectUrl"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			provider := startProvider(t)
			provider.setResponse(testCase.httpStatus, testCase.body)

			_, err := provider.newGateway().CreateCharge(t.Context(), sampleCharge)

			require.ErrorContains(t, err, testCase.expectedError)
		})
	}
}
