package snap_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"lontar/server/internal/payment"
	"lontar/server/internal/snap"
)

func TestTokenIsReusedWithinItsLifetime(t *testing.T) {
	t.Parallel()
	for name, expiresInJSON := range map[string]string{"string expiresIn": `"900"`, "number expiresIn": `900`} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			provider := startProvider(t)
			provider.expiresInJSON = expiresInJSON
			gateway := provider.newGateway()
			getStatus(t, gateway)

			provider.clock.Advance(14 * time.Minute)
			getStatus(t, gateway)

			require.Len(t, provider.listTokenRequests(), 1)
		})
	}
}

func TestTokenIsRenewedShortlyBeforeItExpires(t *testing.T) {
	t.Parallel()
	provider := startProvider(t)
	gateway := provider.newGateway()
	getStatus(t, gateway)

	provider.clock.Advance(890 * time.Second)
	getStatus(t, gateway)

	require.Len(t, provider.listTokenRequests(), 2)
}

func TestRequestSucceedsAfterTheProviderExpiresTheTokenEarly(t *testing.T) {
	t.Parallel()
	provider := startProvider(t)
	gateway := provider.newGateway()
	getStatus(t, gateway)

	provider.expireToken()

	require.Equal(t, payment.OutcomePending, getStatus(t, gateway).Outcome)
}

func TestRejectedTokenIsRetriedOnlyOnce(t *testing.T) {
	t.Parallel()
	provider := startProvider(t)
	provider.setResponse(http.StatusUnauthorized, `{"responseCode":"4015501"}`)

	_, err := provider.newGateway().GetStatus(t.Context(), providerRef)

	require.ErrorContains(t, err, "4015501")
	require.Len(t, provider.listTransactions(), 2)
}

func TestConcurrentRequestsShareOneRenewal(t *testing.T) {
	t.Parallel()
	provider := startProvider(t)
	gateway := provider.newGateway()
	getStatus(t, gateway)
	provider.expireToken()

	var group errgroup.Group
	for range 10 {
		group.Go(func() error {
			_, err := gateway.GetStatus(t.Context(), providerRef)
			return err
		})
	}

	require.NoError(t, group.Wait())
	require.Len(t, provider.listTokenRequests(), 2)
}

func TestWrongPrivateKeyReturnsTheProvidersRefusal(t *testing.T) {
	t.Parallel()
	gateway := startProvider(t).newGateway(func(config *snap.Config) { config.PrivateKey = providerKey })

	_, err := gateway.GetStatus(t.Context(), providerRef)

	require.ErrorContains(t, err, "4017300")
}
