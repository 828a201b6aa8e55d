package jobs_test

import (
	"context"
	"log/slog"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/internal/database"
	"lontar/server/internal/jobs"
	"lontar/server/testkit/apitest"
)

// No boundary of this interval falls within a test run.
const taskInterval = 100 * 365 * 24 * time.Hour

func startQueue(t *testing.T, db *database.DB, tasksByName map[string]func(context.Context) error) (stop func()) {
	queue, err := jobs.NewQueue(db, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	for name, task := range tasksByName {
		queue.AddPeriodicTask(name, taskInterval, task)
	}
	ctx, cancel := context.WithCancel(t.Context())
	runResult := make(chan error, 1)
	go func() { runResult <- queue.Run(ctx) }()
	stop = sync.OnceFunc(func() {
		cancel()
		require.NoError(t, <-runResult)
	})
	t.Cleanup(stop)
	return stop
}

func TestSecondReplicaDoesNotRepeatPeriodicTaskWithinItsInterval(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	var runCount atomic.Int32
	countRun := func(context.Context) error { runCount.Add(1); return nil }
	noOpTask := func(context.Context) error { return nil }
	stopFirstReplica := startQueue(t, server.DB, map[string]func(context.Context) error{"counted": countRun})
	server.WaitForJobs("counted")

	startQueue(t, server.DB, map[string]func(context.Context) error{"counted": countRun, "second_replica_leads": noOpTask})
	stopFirstReplica()
	server.WaitForJobs("second_replica_leads")
	server.WaitForJobs("counted")

	require.EqualValues(t, 1, runCount.Load())
}
