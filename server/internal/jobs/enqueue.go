// Package jobs runs background work on River, in the same database as the data.
package jobs

import (
	"context"
	"database/sql"
	"sync"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"
	"gorm.io/gorm"

	"cabas/internal/database"
)

// BulkQueue takes low-priority work, so that thousands of invitations delay no order.
const BulkQueue = "bulk"

// A client without a pool can only insert, through the transaction that it is given.
var getInsertClient = sync.OnceValues(func() (*river.Client[*sql.Tx], error) {
	return river.NewClient(riverdatabasesql.New(nil), &river.Config{})
})

var jobBatch = &database.Batch[river.InsertManyParams]{Write: insertJobs}

// Enqueue inserts one job for each of args. The jobs commit and roll back with tx.
func Enqueue[Args river.JobArgs](tx *gorm.DB, args ...Args) error {
	return EnqueueWithOptions(tx, nil, args...)
}

// EnqueueWithOptions is Enqueue with a queue, schedule or attempt limit.
func EnqueueWithOptions[Args river.JobArgs](tx *gorm.DB, options *river.InsertOpts, args ...Args) error {
	params := make([]river.InsertManyParams, len(args))
	for index, jobArgs := range args {
		params[index] = river.InsertManyParams{Args: jobArgs, InsertOpts: options}
	}
	return jobBatch.Add(tx, params...)
}

func insertJobs(ctx context.Context, tx *sql.Tx, params []river.InsertManyParams) error {
	client, err := getInsertClient()
	if err != nil {
		return err
	}
	_, err = client.InsertManyFastTx(ctx, tx, params)
	return err
}
