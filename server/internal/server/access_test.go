package server_test

import (
	"crypto/rsa"
	"maps"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/go-chi/chi/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/server"
	"lontar/server/internal/snap"
	"lontar/server/testkit/apitest"
	"lontar/server/testkit/tlstest"
)

// This route exists only with the SNAP gateway; the other routes are called with the fake one.
const snapNotificationRoute = "POST /v1.0/debit/notify"

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

func newServerWithSNAPGateway(t *testing.T) *apitest.Server {
	key := tlstest.GetCertificate().PrivateKey.(*rsa.PrivateKey)
	config := snap.Config{
		BaseURL: "https://provider.example", PublicURL: "https://lontar.example",
		PrivateKey: key, ProviderPublicKey: &key.PublicKey,
	}
	return apitest.NewServer(t, func(deps *server.Dependencies) {
		gateway, err := snap.NewGateway(config, nil, deps.Clock)
		require.NoError(t, err)
		deps.PaymentGateway = gateway
	})
}

func newCaller(testServer *apitest.Server, callerName string, owner *apitest.Client) *apitest.Client {
	switch callerName {
	case "owner":
		return owner
	case "other resident":
		return testServer.NewResident()
	case "officer":
		return testServer.NewUser(api.RoleOfficer)
	case "administrator":
		return testServer.NewUser(api.RoleAdmin)
	default:
		return testServer.NewAnonymousClient()
	}
}

func TestAccessTableListsEveryRoute(t *testing.T) {
	t.Parallel()
	var routes []string
	addRoute := func(method, pattern string, _ http.Handler, _ ...func(http.Handler) http.Handler) error {
		routes = append(routes, method+" "+pattern)
		return nil
	}

	require.NoError(t, chi.Walk(newServerWithSNAPGateway(t).Router, addRoute))

	require.ElementsMatch(t, slices.Collect(maps.Keys(accessTable)), routes)
}

func TestEachRouteReturnsListedStatusToEachCaller(t *testing.T) {
	t.Parallel()
	for route, row := range accessTable {
		t.Run(route, func(t *testing.T) {
			t.Parallel()
			testServer := newServerForRoute(t, route)
			method, pattern, _ := strings.Cut(route, " ")
			var owner *apitest.Client
			var input routeInput
			for index, callerName := range callerNames {
				// A refused request must change nothing, so the next caller reuses its input.
				if index == 0 || row.expected[index-1] < http.StatusBadRequest {
					owner = testServer.NewResident()
					input = row.arrange(fixture{Server: testServer, owner: owner})
				}
				path := pathParameterPattern.ReplaceAllString(pattern, input.id.String()) + input.query

				response := newCaller(testServer, callerName, owner).Do(method, path, input.body)

				assert.Equal(t, row.expected[index], response.Status, "as %s: %.300s", callerName, response.Body)
			}
		})
	}
}

func newServerForRoute(t *testing.T, route string) *apitest.Server {
	if route == snapNotificationRoute {
		return newServerWithSNAPGateway(t)
	}
	return apitest.NewServer(t)
}
