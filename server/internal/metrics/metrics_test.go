package metrics_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lontar/server/testkit/apitest"
)

func getBody(handler http.Handler, path string) string {
	recorder := httptest.NewRecorder()
	handler.ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, path, nil))
	return recorder.Body.String()
}

func TestRequestsAreCountedByRoutePattern(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	getBody(server.Router, "/applications/"+uuid.NewString())
	getBody(server.Router, "/applications/"+uuid.NewString())

	require.Contains(t, getBody(server.Metrics, "/metrics"),
		`lontar_http_request_duration_seconds_count{code="401",method="get",route="/applications/{id}"} 2`)
}

func TestRequestForUnknownPathIsCountedWithoutThePath(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	getBody(server.Router, "/unknown-path")

	metricsText := getBody(server.Metrics, "/metrics")
	require.Contains(t, metricsText, `lontar_http_request_duration_seconds_count{code="404",method="get",route=""} 1`)
	require.NotContains(t, metricsText, "unknown-path")
}

func TestAcquiredConnectionsAreReported(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	conn, err := server.DB.Pool.Acquire(t.Context())
	require.NoError(t, err)
	defer conn.Release()

	require.Contains(t, getBody(server.Metrics, "/metrics"), "lontar_database_connections_acquired 1\n")
}
