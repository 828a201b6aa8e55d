// Package jobs runs background work on River, which stores its queue in PostgreSQL.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"lontar/server/internal/database"
)

const (
	workerCount     = 10
	shutdownTimeout = 15 * time.Second
	// rescueDelay is how long the job of a killed process waits for a retry. It must exceed
	// River's job timeout of one minute.
	rescueDelay = 2 * time.Minute
)

// Queue enqueues and runs jobs. Register every worker and periodic task before calling Run.
type Queue struct {
	client        *river.Client[pgx.Tx]
	workers       *river.Workers
	periodicTasks map[string]func(context.Context) error
}

type periodicArgs struct {
	TaskName string `json:"taskName"`
}

func (periodicArgs) Kind() string { return "periodic" }

// NewQueue returns a Queue that can enqueue at once and processes jobs during Run.
func NewQueue(db *database.DB, logger *slog.Logger) (*Queue, error) {
	queue := &Queue{workers: river.NewWorkers(), periodicTasks: map[string]func(context.Context) error{}}
	AddWorker(queue, queue.runPeriodicTask)

	var err error
	queue.client, err = river.NewClient(riverpgxv5.New(db.Pool), &river.Config{
		Logger:               logger,
		Queues:               map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: workerCount}},
		RescueStuckJobsAfter: rescueDelay,
		SoftStopTimeout:      shutdownTimeout,
		Workers:              queue.workers,
	})
	if err != nil {
		return nil, fmt.Errorf("create River client: %w", err)
	}
	return queue, nil
}

// AddWorker registers work for jobs of type Args. A returned error schedules a retry with backoff.
func AddWorker[Args river.JobArgs](queue *Queue, work func(context.Context, Args) error) {
	river.AddWorker(queue.workers, river.WorkFunc(func(ctx context.Context, job *river.Job[Args]) error {
		return work(ctx, job.Args)
	}))
}

// AddPeriodicTask runs task once per interval across all replicas.
func (q *Queue) AddPeriodicTask(name string, interval time.Duration, task func(context.Context) error) {
	q.periodicTasks[name] = task
	buildJob := func() (river.JobArgs, *river.InsertOpts) {
		// The next interval replaces a retry.
		return periodicArgs{TaskName: name}, &river.InsertOpts{
			MaxAttempts: 1,
			UniqueOpts:  river.UniqueOpts{ByArgs: true, ByPeriod: interval},
		}
	}
	options := &river.PeriodicJobOpts{RunOnStart: true}
	q.client.PeriodicJobs().Add(river.NewPeriodicJob(river.PeriodicInterval(interval), buildJob, options))
}

// Enqueue inserts a job that becomes visible when tx commits.
func (q *Queue) Enqueue(ctx context.Context, tx *database.Tx, args river.JobArgs) error {
	if _, err := q.client.InsertTx(ctx, tx.Conn, args, nil); err != nil {
		return fmt.Errorf("enqueue %s job: %w", args.Kind(), err)
	}
	return nil
}

// Run processes jobs until ctx is cancelled, then waits up to shutdownTimeout for running jobs.
func (q *Queue) Run(ctx context.Context) error {
	if err := q.client.Start(ctx); err != nil {
		return fmt.Errorf("start River client: %w", err)
	}
	<-q.client.Stopped()
	return nil
}

func (q *Queue) runPeriodicTask(ctx context.Context, args periodicArgs) error {
	task, ok := q.periodicTasks[args.TaskName]
	if !ok {
		return fmt.Errorf("periodic task %q is not registered", args.TaskName)
	}
	return task(ctx)
}
