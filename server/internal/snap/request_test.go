package snap_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/internal/snap"
)

func TestTransactionCarriesTheStandardHeaders(t *testing.T) {
	t.Parallel()
	provider := startProvider(t)

	getStatus(t, provider.newGateway())

	header := provider.listTransactions()[0].header
	require.Equal(t, "application/json", header.Get("Content-Type"))
	require.Equal(t, "2027-01-04T09:00:00+07:00", header.Get("X-TIMESTAMP"))
	require.Equal(t, "test-partner", header.Get("X-PARTNER-ID"))
	require.Equal(t, "95221", header.Get("CHANNEL-ID"))
	require.Regexp(t, `^\d+$`, header.Get("X-EXTERNAL-ID"))
}

func TestEachTransactionHasItsOwnExternalID(t *testing.T) {
	t.Parallel()
	provider := startProvider(t)
	gateway := provider.newGateway()

	getStatus(t, gateway)
	getStatus(t, gateway)

	transactions := provider.listTransactions()
	require.NotEqual(t, transactions[0].header.Get("X-EXTERNAL-ID"), transactions[1].header.Get("X-EXTERNAL-ID"))
}

func TestWrongClientSecretReturnsTheProvidersRefusal(t *testing.T) {
	t.Parallel()
	gateway := startProvider(t).newGateway(func(config *snap.Config) { config.ClientSecret = "other-secret" })

	_, err := gateway.GetStatus(t.Context(), providerRef)

	require.ErrorContains(t, err, "4015500")
}

func TestUnansweredRequestEndsWithItsContext(t *testing.T) {
	t.Parallel()
	provider := startProvider(t)
	ctx, cancelRequest := context.WithCancel(t.Context())
	provider.setHandler(func(http.ResponseWriter, *http.Request) {
		cancelRequest()
		<-t.Context().Done()
	})

	_, err := provider.newGateway().GetStatus(ctx, providerRef)

	require.ErrorIs(t, err, context.Canceled)
}
