package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/testkit/apitest"
)

func TestPaymentReturnPageRedirectsAndLinksToTheApp(t *testing.T) {
	t.Parallel()

	// Providers append their own parameters to the return URL.
	response := apitest.NewServer(t).NewAnonymousClient().Get("/payment-return?status=success")

	response.RequireStatus(http.StatusOK)
	require.Contains(t, string(response.Body), `content="0; url=lontar://payment-return"`)
	require.Contains(t, string(response.Body), `href="lontar://payment-return"`)
}
