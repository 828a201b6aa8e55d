package httpapi_test

import (
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/httpapi"
	"lontar/server/internal/server"
	"lontar/server/testkit/apitest"
)

var loopbackPrefix = netip.MustParsePrefix("127.0.0.1/32")

func newClientLimitedToOneRequest(t *testing.T, trustedProxies ...netip.Prefix) *apitest.Client {
	return apitest.NewServer(t, func(deps *server.Dependencies) {
		deps.RateLimit = httpapi.RateLimit{RequestsPerMinute: 1, TrustedProxies: trustedProxies}
	}).NewAnonymousClient()
}

func sendForwardedRequest(client *apitest.Client, forwardedFor string) *apitest.Response {
	return client.WithHeader("X-Forwarded-For", forwardedFor).Get("/health")
}

func TestRequestAboveIPLimitGives429WithRetryAfter(t *testing.T) {
	t.Parallel()
	client := newClientLimitedToOneRequest(t)
	client.Get("/health").RequireStatus(http.StatusOK)

	response := client.Get("/health")

	response.RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	require.Equal(t, "60", response.Header.Get("Retry-After"))
}

func TestClientsBehindTrustedProxyHaveSeparateLimits(t *testing.T) {
	t.Parallel()
	client := newClientLimitedToOneRequest(t, loopbackPrefix)
	sendForwardedRequest(client, "192.0.2.1").RequireStatus(http.StatusOK)

	sendForwardedRequest(client, "192.0.2.2").RequireStatus(http.StatusOK)
}

func TestOnlyTheAddressAppendedByTrustedProxyIsCounted(t *testing.T) {
	t.Parallel()
	client := newClientLimitedToOneRequest(t, loopbackPrefix)
	sendForwardedRequest(client, "192.0.2.1").RequireStatus(http.StatusOK)

	sendForwardedRequest(client, "192.0.2.2, 192.0.2.1").RequireStatus(http.StatusTooManyRequests)
}

func TestForwardedForIsIgnoredWithoutTrustedProxy(t *testing.T) {
	t.Parallel()
	client := newClientLimitedToOneRequest(t)
	sendForwardedRequest(client, "192.0.2.1").RequireStatus(http.StatusOK)

	sendForwardedRequest(client, "192.0.2.2").RequireStatus(http.StatusTooManyRequests)
}
