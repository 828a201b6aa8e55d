package httpapi_test

import (
	"net/http"
	"testing"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

func TestReadinessSucceedsWithDatabase(t *testing.T) {
	t.Parallel()
	apitest.NewServer(t).NewAnonymousClient().Get("/ready").RequireStatus(http.StatusOK)
}

func TestReadinessReturns503WithoutDatabase(t *testing.T) {
	t.Parallel()
	testServer := apitest.NewServer(t)
	testServer.DB.Pool.Close()

	response := testServer.NewAnonymousClient().Get("/ready")

	response.RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestHealthSucceedsWithoutDatabase(t *testing.T) {
	t.Parallel()
	testServer := apitest.NewServer(t)
	testServer.DB.Pool.Close()

	testServer.NewAnonymousClient().Get("/health").RequireStatus(http.StatusOK)
}
