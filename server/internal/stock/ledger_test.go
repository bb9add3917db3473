package stock_test

import (
	"errors"
	"flag"
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"pgregory.net/rapid"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/stock"
)

// A fixed seed makes every run generate the same sequences; the -rapid.* flags override these defaults.
func init() {
	for name, value := range map[string]string{"rapid.seed": "20270908", "rapid.checks": "20", "rapid.nofailfile": "true"} {
		if err := flag.Set(name, value); err != nil {
			panic(fmt.Sprintf("set flag name=%s: %v", name, err))
		}
	}
}

// ledgerModel is a rapid state machine. It predicts each outcome from its own on-hand quantities.
type ledgerModel struct {
	db      *gorm.DB
	actor   stock.Staff
	product api.AdminProduct
	onHand  map[string]int
	sales   []api.CounterSale
}

func (m *ledgerModel) Adjust(t *rapid.T) {
	variant := m.drawVariant(t)
	delta := rapid.IntRange(-4, 8).Filter(func(delta int) bool { return delta != 0 }).Draw(t, "delta")
	_, err := stock.CreateMove(m.db, m.actor, api.StockMoveInput{
		IdempotencyKey: uuid.NewString(), ProductID: m.product.ID, Variant: variant, Delta: delta,
		Reason: api.StockMoveReasonAdjust,
	})
	m.applyOutcome(t, err, map[string]int{variant: delta})
}

func (m *ledgerModel) Sell(t *rapid.T) {
	input, deltas := newCashSale(), map[string]int{}
	for range rapid.IntRange(1, 3).Draw(t, "lineCount") {
		line := api.CounterSaleLineInput{ProductID: m.product.ID, Variant: m.drawVariant(t), Qty: rapid.IntRange(1, 3).Draw(t, "qty")}
		input.Lines = append(input.Lines, line)
		deltas[line.Variant] -= line.Qty
	}
	sale, err := stock.CreateSale(m.db, m.actor, input)
	if m.applyOutcome(t, err, deltas) {
		m.sales = append(m.sales, sale)
	}
}

func (m *ledgerModel) ReturnOrSwap(t *rapid.T) {
	if len(m.sales) == 0 {
		t.Skip("no sale to return")
	}
	saleIndex := rapid.IntRange(0, len(m.sales)-1).Draw(t, "saleIndex")
	lines := m.sales[saleIndex].Lines
	line := lines[rapid.IntRange(0, len(lines)-1).Draw(t, "lineIndex")]
	input := api.CounterReturnInput{IdempotencyKey: uuid.NewString(), LineID: line.ID, Qty: rapid.IntRange(1, 2).Draw(t, "qty")}
	deltas := map[string]int{line.Variant: input.Qty}
	if newVariant := m.drawVariant(t); newVariant != line.Variant {
		input.NewVariant, deltas[newVariant] = &newVariant, -input.Qty
	}

	sale, err := stock.CreateSaleReturn(m.db, m.actor, m.sales[saleIndex].ID, input)
	if input.Qty > line.Qty-line.ReturnedQty {
		requireRefusal(t, err, "sale_qty_exceeded")
	} else if m.applyOutcome(t, err, deltas) {
		m.sales[saleIndex] = sale
	}
}

// Check runs after every action.
func (m *ledgerModel) Check(t *rapid.T) {
	var rows []struct {
		Variant          string
		OnHand, DeltaSum int
	}
	require.NoError(t, m.db.Raw(`
		SELECT variant, on_hand, coalesce(sum(delta), 0) AS delta_sum
		FROM shop_items LEFT JOIN stock_moves USING (school_id, product_id, variant)
		WHERE product_id = ? GROUP BY variant, on_hand`, m.product.ID).Scan(&rows).Error)
	require.Len(t, rows, len(m.product.Variants))
	for _, row := range rows {
		require.GreaterOrEqual(t, row.OnHand, 0)
		require.Equal(t, row.DeltaSum, row.OnHand)
		require.Equal(t, m.onHand[row.Variant], row.OnHand)
	}
}

func (m *ledgerModel) drawVariant(t *rapid.T) string {
	return rapid.SampledFrom(m.product.Variants).Draw(t, "variant")
}

// applyOutcome requires a refusal exactly when a size would go below zero, and reports whether deltas applied.
func (m *ledgerModel) applyOutcome(t *rapid.T, err error, deltas map[string]int) bool {
	for variant, delta := range deltas {
		if m.onHand[variant]+delta < 0 {
			requireRefusal(t, err, "insufficient_stock")
			return false
		}
	}
	require.NoError(t, err)
	for variant, delta := range deltas {
		m.onHand[variant] += delta
	}
	return true
}

func requireRefusal(t *rapid.T, err error, expectedCode string) {
	refusal, isRefusal := errors.AsType[*apperror.Error](err)
	require.True(t, isRefusal, "error: %v", err)
	require.Equal(t, expectedCode, refusal.Code)
}

func TestOnHandEqualsTheSumOfMovesAndIsNeverNegative(t *testing.T) {
	f := newShopFixture(t)
	rapid.Check(t, func(t *rapid.T) {
		t.Repeat(rapid.StateMachineActions(&ledgerModel{
			db:      f.DB,
			actor:   stock.Staff{AccountID: f.staff.ID, SchoolID: f.School.ID},
			product: f.CreateUniform("Jumper"),
			onHand:  map[string]int{},
		}))
	})
}
