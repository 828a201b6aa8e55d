package snap_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/internal/payment"
	"lontar/server/internal/snap"
)

func getStatus(t *testing.T, gateway *snap.Gateway) payment.ChargeStatus {
	t.Helper()
	status, err := gateway.GetStatus(t.Context(), providerRef)
	require.NoError(t, err)
	return status
}

func TestGetStatusConvertsEachTransactionStatus(t *testing.T) {
	t.Parallel()
	expectedStatuses := map[string]payment.ChargeStatus{
		"00": {Outcome: payment.OutcomePaid, Amount: 25000},
		"01": {Outcome: payment.OutcomePending},
		"02": {Outcome: payment.OutcomePending},
		"03": {Outcome: payment.OutcomePending},
		"04": {Outcome: payment.OutcomeRefunded, Amount: 25000},
		"05": {Outcome: payment.OutcomeCancelled},
		"06": {Outcome: payment.OutcomeFailed},
		"07": {Outcome: payment.OutcomeNotFound},
		"08": {Outcome: payment.OutcomeExpired},
		"09": {Outcome: payment.OutcomeFailed},
	}
	provider := startProvider(t)
	gateway := provider.newGateway()
	for transactionStatus, expectedStatus := range expectedStatuses {
		provider.setTransactionStatus(transactionStatus, "25000.00")

		require.Equal(t, expectedStatus, getStatus(t, gateway), "latestTransactionStatus %s", transactionStatus)
	}
}

func TestGetStatusSendsReferenceAndServiceCode(t *testing.T) {
	t.Parallel()
	provider := startProvider(t)

	getStatus(t, provider.newGateway())

	expectedBody := `{"originalPartnerReferenceNo":"PAY0000000000000001","merchantId":"test-merchant","serviceCode":"54"}`
	require.JSONEq(t, expectedBody, provider.listTransactions()[0].body)
}

func TestGetStatusReadsTheNotFoundResponseCodeAsAnOutcome(t *testing.T) {
	t.Parallel()
	provider := startProvider(t)
	provider.setResponse(http.StatusNotFound, `{"responseCode":"4045501","responseMessage":"Transaction Not Found"}`)

	require.Equal(t, payment.OutcomeNotFound, getStatus(t, provider.newGateway()).Outcome)
}

func TestGetStatusAcceptsAnAmountWithoutDecimals(t *testing.T) {
	t.Parallel()
	provider := startProvider(t)
	provider.setTransactionStatus("00", "25000")

	require.Equal(t, 25000, getStatus(t, provider.newGateway()).Amount)
}

func TestGetStatusRejectsAPaidAmountThatIsNotWholeRupiah(t *testing.T) {
	t.Parallel()
	provider := startProvider(t)
	gateway := provider.newGateway()
	for _, amountValue := range []string{"", "0.00", "-25000.00", "24999.99", "25.000", "25,000.00", "2.5e4", "4294992296.00"} {
		provider.setTransactionStatus("00", amountValue)

		_, err := gateway.GetStatus(t.Context(), providerRef)

		require.ErrorContains(t, err, "transAmount", "value %q", amountValue)
	}
}

func TestGetStatusFailsOnAResponseThatReturnsNoOutcome(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		httpStatus    int
		body          string
		expectedError string
	}{
		"provider timeout": {http.StatusGatewayTimeout, `{"responseCode":"5045500","responseMessage":"Timeout"}`, "5045500"},
		"unknown merchant": {http.StatusNotFound, `{"responseCode":"4045508","responseMessage":"Invalid Merchant"}`, "4045508"},
		"unknown path":     {http.StatusNotFound, "404 page not found", "HTTP status 404"},
		"unknown status":   {http.StatusOK, `{"responseCode":"2005500","latestTransactionStatus":"42"}`, `"42" is unknown`},
		"other currency": {
			http.StatusOK,
			`{"responseCode":"2005500","latestTransactionStatus":"00","transAmount":{"value":"25000.00","currency":"VND"}}`,
			`"VND" is not IDR`,
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			provider := startProvider(t)
			provider.setResponse(testCase.httpStatus, testCase.body)

			_, err := provider.newGateway().GetStatus(t.Context(), providerRef)

			require.ErrorContains(t, err, testCase.expectedError)
		})
	}
}
