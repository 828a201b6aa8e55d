package main

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestMonitoringRoutesAreServedOnMetricsAddress(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	client := deployment.newCleartextClient(deployment.startServer("METRICS_ADDR=127.0.0.1:0").metricsAddress)

	for _, path := range []string{"/metrics", "/health", "/ready"} {
		client.Get(path).RequireStatus(http.StatusOK)
	}
}

func TestAPIIsNotServedOnMetricsAddress(t *testing.T) {
	t.Parallel()
	process := newDeployment(t).startServer("METRICS_ADDR=127.0.0.1:0")

	response, err := http.Get("http://" + process.metricsAddress + "/office")

	require.NoError(t, err)
	defer response.Body.Close()
	require.Equal(t, http.StatusNotFound, response.StatusCode)
}

func TestMetricsAreNotServedOnAPIAddress(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	deployment.startServer("METRICS_ADDR=127.0.0.1:0")

	deployment.NewAnonymousClient().Get("/metrics").RequireStatus(http.StatusNotFound)
}
