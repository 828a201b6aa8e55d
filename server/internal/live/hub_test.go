package live_test

import (
	"context"
	"sync"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/server"
	"lontar/server/testkit/apitest"
)

func terminateListenConnection(t *testing.T, replica *apitest.Server) {
	result, err := replica.DB.Pool.Exec(t.Context(), `
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = 'lontar live updates'`)
	require.NoError(t, err)
	require.EqualValues(t, 1, result.RowsAffected())
}

func TestTransitionOnOneReplicaReachesSocketOnAnother(t *testing.T) {
	t.Parallel()
	firstReplica, application := startWithApplication(t, api.StateSubmitted)
	secondReplica := newRunningServer(t, func(deps *server.Dependencies) { deps.DB = firstReplica.DB })
	socket := secondReplica.NewUser(api.RoleOfficer).SubscribeToUpdates()

	expectedUpdate := cancelApplication(application)

	require.Equal(t, expectedUpdate, socket.ReadUpdate())
}

func TestLostListenConnectionClosesSocketsWithTryAgainLater(t *testing.T) {
	t.Parallel()
	replica := newRunningServer(t)
	socket := replica.NewResident().SubscribeToUpdates()

	terminateListenConnection(t, replica)

	socket.RequireClosed(websocket.CloseTryAgainLater)
}

func TestUpdatesResumeAfterLostListenConnection(t *testing.T) {
	t.Parallel()
	replica, application := startWithApplication(t, api.StateSubmitted)
	firstSocket := application.Resident.SubscribeToUpdates()
	terminateListenConnection(t, replica)
	firstSocket.RequireClosed(websocket.CloseTryAgainLater)
	secondSocket := application.Resident.SubscribeToUpdates()

	expectedUpdate := cancelApplication(application)

	require.Equal(t, expectedUpdate, secondSocket.ReadUpdate())
}

func TestShutdownClosesSockets(t *testing.T) {
	t.Parallel()
	replica := apitest.NewServer(t)
	ctx, stopHub := context.WithCancel(t.Context())
	var hub sync.WaitGroup
	hub.Go(func() { replica.LiveUpdates.Run(ctx) })
	socket := replica.NewResident().SubscribeToUpdates()

	stopHub()
	hub.Wait()

	socket.RequireClosed(websocket.CloseGoingAway)
}
