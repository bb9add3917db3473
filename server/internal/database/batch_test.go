package database_test

import (
	"context"
	"database/sql"
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"cabas/dev/apptest"
	"cabas/internal/database"
)

func newRecordingBatch() (*database.Batch[int], *[][]int) {
	var writes [][]int
	return &database.Batch[int]{Write: func(_ context.Context, _ *sql.Tx, items []int) error {
		writes = append(writes, items)
		return nil
	}}, &writes
}

func TestEachBatchIsWrittenOncePerTransaction(t *testing.T) {
	server := apptest.Start(t)
	first, firstWrites := newRecordingBatch()
	second, secondWrites := newRecordingBatch()

	require.NoError(t, server.DB.Transaction(func(tx *gorm.DB) error {
		return errors.Join(first.Add(tx, 1), second.Add(tx, 2), first.Add(tx, 3, 4))
	}))

	assert.Equal(t, [][]int{{1, 3, 4}}, *firstWrites)
	assert.Equal(t, [][]int{{2}}, *secondWrites)
}

func TestBatchOutsideATransactionIsWrittenAtOnce(t *testing.T) {
	batch, writes := newRecordingBatch()

	require.NoError(t, batch.Add(apptest.Start(t).DB, 1))

	assert.Equal(t, [][]int{{1}}, *writes)
}

func TestFailedBatchRollsBackItsTransaction(t *testing.T) {
	server := apptest.Start(t)
	errWrite := errors.New("write failed")
	batch := &database.Batch[int]{Write: func(context.Context, *sql.Tx, []int) error { return errWrite }}

	err := server.DB.Transaction(func(tx *gorm.DB) error {
		return errors.Join(tx.Exec(`INSERT INTO school_years (start_year, status) VALUES (2099, 'draft')`).Error, batch.Add(tx, 1))
	})

	require.ErrorIs(t, err, errWrite)
	assert.Zero(t, server.CountRows("school_years WHERE start_year = 2099"))
}
