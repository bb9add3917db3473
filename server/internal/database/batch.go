package database

import (
	"context"
	"database/sql"
	"errors"
	"slices"

	"gorm.io/gorm"
)

// Batch collects items during a transaction, and writes them with one statement just before the commit.
// Rolling back to a savepoint does not remove the items added since.
type Batch[Item any] struct {
	Write func(ctx context.Context, tx *sql.Tx, items []Item) error
}

// Add writes items when db's transaction commits, or at once if db is not a transaction.
func (b *Batch[Item]) Add(db *gorm.DB, items ...Item) error {
	if len(items) == 0 {
		return nil
	}
	tx, isTransaction := db.Statement.ConnPool.(*batchingTx)
	if !isTransaction {
		return db.Transaction(func(tx *gorm.DB) error { return b.Add(tx, items...) })
	}
	for _, writer := range tx.writers {
		if pending, ok := writer.(*pendingItems[Item]); ok && pending.batch == b {
			pending.items = append(pending.items, items...)
			return nil
		}
	}
	tx.writers = append(tx.writers, &pendingItems[Item]{batch: b, items: slices.Clone(items)})
	return nil
}

type itemWriter interface {
	writeItems(ctx context.Context, tx *sql.Tx) error
}

type pendingItems[Item any] struct {
	batch *Batch[Item]
	items []Item
}

func (p *pendingItems[Item]) writeItems(ctx context.Context, tx *sql.Tx) error {
	return p.batch.Write(ctx, tx, p.items)
}

// batchingPool is the connection pool that GORM uses. It implements gorm.ConnPoolBeginner and gorm.GetDBConnector.
type batchingPool struct{ *sql.DB }

func (p batchingPool) GetDBConn() (*sql.DB, error) { return p.DB, nil }

func (p batchingPool) BeginTx(ctx context.Context, options *sql.TxOptions) (gorm.ConnPool, error) {
	tx, err := p.DB.BeginTx(ctx, options)
	if err != nil {
		return nil, err
	}
	return &batchingTx{Tx: tx, ctx: ctx}, nil
}

type batchingTx struct {
	*sql.Tx
	ctx     context.Context
	writers []itemWriter
}

func (t *batchingTx) Commit() error {
	for _, writer := range t.writers {
		if err := writer.writeItems(t.ctx, t.Tx); err != nil {
			return errors.Join(err, t.Rollback())
		}
	}
	return t.Tx.Commit()
}
