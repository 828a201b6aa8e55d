package main

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

// PGAPPNAME separates the process's connections from the test's own, within the test's database.
const (
	connectionNameVariable = "PGAPPNAME=lontar_process"
	processConnectionsSQL  = "pg_stat_activity WHERE datname = current_database() AND application_name = 'lontar_process'"
)

func (d *deployment) dropDatabaseConnections() {
	result, err := d.DB.Pool.Exec(d.t.Context(), "SELECT pg_terminate_backend(pid, 10000) FROM "+processConnectionsSQL)
	require.NoError(d.t, err)
	require.Positive(d.t, result.RowsAffected())
}

// dropConnectionsDuringRejection blocks the transaction after it has written its StageEvent and
// before it updates the application, and then drops its connection.
func (d *deployment) dropConnectionsDuringRejection(application *apitest.Application) *apitest.Response {
	ctx := d.t.Context()
	lockTx, err := d.DB.Pool.Begin(ctx)
	require.NoError(d.t, err)
	defer func() { require.NoError(d.t, lockTx.Rollback(ctx)) }()
	_, err = lockTx.Exec(ctx, "LOCK TABLE applications IN SHARE MODE")
	require.NoError(d.t, err)

	responses := make(chan *apitest.Response, 1)
	go func() {
		defer close(responses)
		responses <- rejectApplication(application)
	}()
	d.WaitUntil(func(collect *assert.CollectT) {
		result, err := d.DB.Pool.Exec(ctx, "SELECT FROM "+processConnectionsSQL+" AND wait_event_type = 'Lock'")
		require.NoError(collect, err)
		require.Positive(collect, result.RowsAffected())
	})
	d.dropDatabaseConnections()
	return <-responses
}

func rejectApplication(application *apitest.Application) *apitest.Response {
	input := api.RejectInput{ExpectedVersion: application.Version, RejectReason: "Data tidak sesuai."}
	return application.Officer.WithHeader("Idempotency-Key", "rejection").Post(application.GetPath("reject"), input)
}

// retryRequestUntilOK repeats a request, because the pool finds a dropped connection only by using it.
func (d *deployment) retryRequestUntilOK(sendRequest func() *apitest.Response) api.Application {
	var response *apitest.Response
	d.WaitUntil(func(collect *assert.CollectT) {
		response = sendRequest()
		require.Equal(collect, http.StatusOK, response.Status)
	})
	return apitest.Decode[api.Application](response)
}

func startWithSubmittedApplication(t *testing.T) (*deployment, *apitest.Application) {
	deployment := newDeployment(t)
	deployment.startServer(connectionNameVariable)
	return deployment, deployment.NewApplicationInState(api.StateSubmitted)
}

func TestRequestThatLosesItsConnectionReturns503(t *testing.T) {
	t.Parallel()
	deployment, application := startWithSubmittedApplication(t)

	response := deployment.dropConnectionsDuringRejection(application)

	response.RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestTransitionThatLosesItsConnectionLeavesAcknowledgedStateUnchanged(t *testing.T) {
	t.Parallel()
	deployment, application := startWithSubmittedApplication(t)

	deployment.dropConnectionsDuringRejection(application)

	stored := deployment.retryRequestUntilOK(func() *apitest.Response { return application.Resident.Get(application.GetPath()) })
	require.Equal(t, application.Application, stored)
}

func TestNotificationsResumeAfterConnectionsDrop(t *testing.T) {
	t.Parallel()
	deployment, application := startWithSubmittedApplication(t)
	deployment.dropDatabaseConnections()

	deployment.retryRequestUntilOK(func() *apitest.Response { return rejectApplication(application) })

	require.Equal(t, []string{application.Resident.Identifier}, deployment.receiveEmail().Recipients)
}
