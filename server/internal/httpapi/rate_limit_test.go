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

func newLimitedClient(t *testing.T, requestsPerMinute int, trustedProxies ...netip.Prefix) *apitest.Client {
	return apitest.NewServer(t, func(deps *server.Dependencies) {
		deps.RateLimit = httpapi.RateLimit{RequestsPerMinute: requestsPerMinute, TrustedProxies: trustedProxies}
	}).NewAnonymousClient()
}

func sendForwardedRequest(client *apitest.Client, forwardedFor string) *apitest.Response {
	return client.WithHeader("X-Forwarded-For", forwardedFor).Get("/health")
}

func TestRequestAboveIPLimitReturns429WithRetryAfter(t *testing.T) {
	t.Parallel()
	client := newLimitedClient(t, 1)
	client.Get("/health").RequireStatus(http.StatusOK)

	response := client.Get("/health")

	response.RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	require.Equal(t, "60", response.Header.Get("Retry-After"))
}

func TestClientsBehindTrustedProxyHaveSeparateLimits(t *testing.T) {
	t.Parallel()
	client := newLimitedClient(t, 1, loopbackPrefix)
	sendForwardedRequest(client, "192.0.2.1").RequireStatus(http.StatusOK)

	sendForwardedRequest(client, "192.0.2.2").RequireStatus(http.StatusOK)
}

func TestOnlyTheAddressAppendedByTrustedProxyIsCounted(t *testing.T) {
	t.Parallel()
	client := newLimitedClient(t, 1, loopbackPrefix)
	sendForwardedRequest(client, "192.0.2.1").RequireStatus(http.StatusOK)

	sendForwardedRequest(client, "192.0.2.2, 192.0.2.1").RequireStatus(http.StatusTooManyRequests)
}

func TestForwardedForIsIgnoredWithoutTrustedProxy(t *testing.T) {
	t.Parallel()
	client := newLimitedClient(t, 1)
	sendForwardedRequest(client, "192.0.2.1").RequireStatus(http.StatusOK)

	sendForwardedRequest(client, "192.0.2.2").RequireStatus(http.StatusTooManyRequests)
}

func TestSignInRequestCountsAsTwentyRequests(t *testing.T) {
	t.Parallel()
	client := newLimitedClient(t, 41)

	client.Post("/auth/request-code", api.CodeRequest{Identifier: "siti@example.com"}).RequireStatus(http.StatusOK)
	client.Post("/auth/verify", api.CodeVerification{Identifier: "ani@example.com", Code: "123456"}).RequireStatus(http.StatusBadRequest)

	client.Get("/health").RequireStatus(http.StatusOK)
	client.Get("/health").RequireStatus(http.StatusTooManyRequests)
}
