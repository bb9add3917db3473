package jobs

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"
	"gorm.io/gorm"
)

const deadlineInterval = time.Minute

// Registry collects the job handlers and deadline checks of every feature.
type Registry struct {
	db             *gorm.DB
	workers        *river.Workers
	deadlineChecks []func(db *gorm.DB) error
}

// Each check is a job of its own, so that one that waits on the bank cannot use up the others' timeout.
type deadlineArgs struct {
	CheckIndex int `json:"checkIndex"`
}

func (deadlineArgs) Kind() string { return "check_deadlines" }

// NewRegistry returns a registry whose handlers receive db.
func NewRegistry(db *gorm.DB) *Registry {
	registry := &Registry{db: db, workers: river.NewWorkers()}
	AddHandler(registry, func(db *gorm.DB, args deadlineArgs) error {
		// During an upgrade, a replica with more checks may have queued the job.
		if args.CheckIndex >= len(registry.deadlineChecks) {
			return nil
		}
		return registry.deadlineChecks[args.CheckIndex](db)
	})
	return registry
}

// AddHandler registers the handler of one job kind. An error retries the job with backoff, and a job may
// run twice, so handle must be idempotent.
func AddHandler[Args river.JobArgs](registry *Registry, handle func(db *gorm.DB, args Args) error) {
	river.AddWorker(registry.workers, river.WorkFunc(func(ctx context.Context, job *river.Job[Args]) error {
		err := handle(registry.db.WithContext(ctx), job.Args)
		if err != nil {
			slog.Warn("job failed", "kind", job.Kind, "job_id", job.ID, "attempt", job.Attempt, "error", err)
		}
		return err
	}))
}

// AddDeadlineCheck registers an idempotent function that acts on what is due at db.NowFunc().
// It runs every minute, on any one replica.
func (r *Registry) AddDeadlineCheck(check func(db *gorm.DB) error) {
	r.deadlineChecks = append(r.deadlineChecks, check)
}

// CheckDeadlines runs every deadline check now. A failed check does not stop the others.
func (r *Registry) CheckDeadlines(ctx context.Context) error {
	var checkErrors []error
	for _, check := range r.deadlineChecks {
		checkErrors = append(checkErrors, check(r.db.WithContext(ctx)))
	}
	return errors.Join(checkErrors...)
}

// NewClient returns the client that works the registered jobs. listenerPool wakes it on each insert.
func (r *Registry) NewClient(listenerPool *pgxpool.Pool) (*river.Client[*sql.Tx], error) {
	pool, err := r.db.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	periodicJobs := make([]*river.PeriodicJob, len(r.deadlineChecks))
	for index := range periodicJobs {
		newJob := func() (river.JobArgs, *river.InsertOpts) {
			return deadlineArgs{CheckIndex: index}, &river.InsertOpts{MaxAttempts: 1}
		}
		periodicJobs[index] = river.NewPeriodicJob(river.PeriodicInterval(deadlineInterval), newJob, nil)
	}
	return river.NewClient(riverdatabasesql.NewWithPgxListener(pool, listenerPool), &river.Config{
		Queues:       map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: 10}, BulkQueue: {MaxWorkers: 2}},
		Workers:      r.workers,
		PeriodicJobs: periodicJobs,
		JobTimeout:   time.Minute,
		// River's default leaves the jobs of a killed replica waiting for an hour.
		RescueStuckJobsAfter: 2 * time.Minute,
	})
}
