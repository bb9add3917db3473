// Package jobs runs background work on River, in the same database as the data.
package jobs

import (
	"database/sql"
	"fmt"
	"sync"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"
	"gorm.io/gorm"
)

// BulkQueue takes low-priority work, so that thousands of invitations delay no order.
const BulkQueue = "bulk"

// A client without a pool can only insert, through the transaction that it is given.
var getInsertClient = sync.OnceValues(func() (*river.Client[*sql.Tx], error) {
	return river.NewClient(riverdatabasesql.New(nil), &river.Config{})
})

// Enqueue inserts one job for each of args. The jobs commit and roll back with tx.
func Enqueue[Args river.JobArgs](tx *gorm.DB, args ...Args) error {
	return EnqueueWithOptions(tx, nil, args...)
}

// EnqueueWithOptions is Enqueue with a queue, schedule or attempt limit.
func EnqueueWithOptions[Args river.JobArgs](tx *gorm.DB, options *river.InsertOpts, args ...Args) error {
	if len(args) == 0 {
		return nil
	}
	sqlTx, ok := tx.Statement.ConnPool.(*sql.Tx)
	if !ok {
		return fmt.Errorf("enqueue kind=%s: tx is not a transaction", args[0].Kind())
	}
	client, err := getInsertClient()
	if err != nil {
		return err
	}
	params := make([]river.InsertManyParams, len(args))
	for index, jobArgs := range args {
		params[index] = river.InsertManyParams{Args: jobArgs, InsertOpts: options}
	}
	_, err = client.InsertManyFastTx(tx.Statement.Context, sqlTx, params)
	return err
}
