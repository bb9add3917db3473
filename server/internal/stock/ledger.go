package stock

import (
	"encoding/json"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/i18n"
	"cabas/internal/realtime"
)

// Move is one change of one size's stock.
type Move struct {
	ItemKey
	// ID is generated when it is nil.
	ID     *uuid.UUID          `json:"id"`
	Delta  int                 `json:"delta"`
	Reason api.StockMoveReason `json:"reason"`
	Note   string              `json:"note"`
	SaleID *uuid.UUID          `json:"sale_id"`
}

// lockedStock is a shop_stock row that the transaction has locked.
type lockedStock struct {
	ItemKey
	Name   string
	OnHand int
}

// ApplyMoves is the only writer of shop_stock, which keeps on_hand equal to the sum of moves. It applies
// every move, or none if one would go below zero. No two moves may have the same ItemKey.
func ApplyMoves(tx *gorm.DB, staff Staff, moves ...Move) error {
	if len(moves) == 0 {
		return nil
	}
	encoded, err := json.Marshal(moves)
	if err != nil {
		return err
	}
	args := database.Args{"schoolID": staff.SchoolID, "staffID": staff.AccountID, "moves": string(encoded), "now": tx.NowFunc()}

	// The upsert creates missing rows and locks existing ones, in one order for every transaction.
	rows, err := database.ScanAll[lockedStock](tx.Raw(`
		INSERT INTO shop_stock (school_id, product_id, variant, on_hand, updated_at)
		SELECT @schoolID, product_id, variant, 0, @now
		FROM json_populate_recordset(NULL::stock_moves, @moves) ORDER BY product_id, variant
		ON CONFLICT (school_id, product_id, variant) DO UPDATE SET updated_at = excluded.updated_at
		RETURNING product_id, variant, on_hand, (SELECT name FROM products WHERE id = product_id) AS name`, args))
	if err != nil {
		return err
	}
	if err := checkSufficientStock(rows, moves); err != nil {
		return err
	}

	err = tx.Exec(`
		WITH applied AS (
			UPDATE shop_stock stock SET on_hand = on_hand + moves.delta
			FROM json_populate_recordset(NULL::stock_moves, @moves) moves
			WHERE (stock.school_id, stock.product_id, stock.variant) = (@schoolID, moves.product_id, moves.variant)
			RETURNING moves.*, stock.on_hand
		)
		INSERT INTO stock_moves
			(id, school_id, product_id, variant, delta, on_hand_after, reason, note, staff_id, sale_id, created_at)
		SELECT coalesce(id, gen_random_uuid()), @schoolID, product_id, variant, delta, on_hand, reason, note,
			@staffID, sale_id, @now
		FROM applied`, args).Error
	if err != nil {
		return err
	}
	return realtime.Publish(tx, realtime.ToSchoolStaff(staff.SchoolID), "/staff/stock", "/staff/stock-moves")
}

func checkSufficientStock(rows []lockedStock, moves []Move) error {
	for _, row := range rows {
		move := moves[slices.IndexFunc(moves, func(move Move) bool { return move.ItemKey == row.ItemKey })]
		if row.OnHand+move.Delta < 0 {
			return apperror.Conflict("insufficient_stock").
				WithParams(i18n.Params{"Name": row.Name, "Variant": row.Variant, "OnHand": row.OnHand})
		}
	}
	return nil
}
