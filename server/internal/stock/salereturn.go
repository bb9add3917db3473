package stock

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/i18n"
)

// CreateSaleReturn takes back units of one sale line, for a refund or, with NewVariant, for another size.
func CreateSaleReturn(db *gorm.DB, staff Staff, saleID uuid.UUID, input api.CounterReturnInput) (api.CounterSale, error) {
	request := []any{saleID, input}
	_, err := writeOnce(db, staff.SchoolID, input.IdempotencyKey, request, func(tx *gorm.DB, returnID uuid.UUID) error {
		returnedKey, err := lockReturnableLine(tx, staff.SchoolID, saleID, input)
		if err != nil {
			return err
		}
		moves, err := buildReturnMoves(tx, staff.SchoolID, saleID, returnedKey, input)
		if err != nil {
			return err
		}
		if err := insertSaleReturn(tx, staff, returnID, input); err != nil {
			return err
		}
		if err := ApplyMoves(tx, staff, moves...); err != nil {
			return err
		}
		return publishSalesChanged(tx, staff.SchoolID)
	})
	if err != nil {
		return api.CounterSale{}, err
	}
	return GetSale(db, staff.SchoolID, saleID)
}

func lockReturnableLine(tx *gorm.DB, schoolID, saleID uuid.UUID, input api.CounterReturnInput) (ItemKey, error) {
	line, err := database.ScanOne[struct {
		ItemKey
		ReturnableQty int
	}](tx.Raw(`
		SELECT product_id, variant, qty - returned_qty AS returnable_qty
		FROM counter_sale_lines lines JOIN counter_sales sales ON sales.id = lines.sale_id
		WHERE lines.id = ? AND sales.id = ? AND sales.school_id = ?
		FOR NO KEY UPDATE OF lines`, input.LineID, saleID, schoolID))
	if err == nil && input.Qty > line.ReturnableQty {
		err = apperror.Conflict("sale_qty_exceeded").WithParams(i18n.Params{"ReturnableQty": line.ReturnableQty})
	}
	return line.ItemKey, err
}

func buildReturnMoves(tx *gorm.DB, schoolID, saleID uuid.UUID, returnedKey ItemKey, input api.CounterReturnInput) ([]Move, error) {
	var moves []Move
	if !input.IsDamaged {
		moves = append(moves, Move{ItemKey: returnedKey, Delta: input.Qty, Reason: api.StockMoveReasonReturn, SaleID: &saleID})
	}
	if input.NewVariant == nil {
		return moves, nil
	}
	newKey := ItemKey{returnedKey.ProductID, *input.NewVariant}
	if newKey == returnedKey && !input.IsDamaged {
		return nil, apperror.InvalidField("newVariant", "swap_same_size")
	}
	_, err := getItems(tx, schoolID, "newVariant", newKey)
	return append(moves, Move{ItemKey: newKey, Delta: -input.Qty, Reason: api.StockMoveReasonSale, SaleID: &saleID}), err
}

// insertSaleReturn gives a swap its own line at the price paid, so that the new size can be returned too.
func insertSaleReturn(tx *gorm.DB, staff Staff, returnID uuid.UUID, input api.CounterReturnInput) error {
	return tx.Exec(`
		WITH line AS (
			UPDATE counter_sale_lines SET returned_qty = returned_qty + @qty WHERE id = @lineID RETURNING *
		), replacement AS (
			INSERT INTO counter_sale_lines (sale_id, product_id, name, variant, qty, unit_cents, vat_rate, original_line_id)
			SELECT sale_id, product_id, name, @newVariant, @qty, unit_cents, vat_rate, id FROM line WHERE @isSwap
		)
		INSERT INTO counter_returns
			(id, school_id, sale_id, line_id, staff_id, qty, refund_cents, new_variant, is_damaged, created_at)
		SELECT @returnID, @schoolID, sale_id, id, @staffID, @qty, CASE WHEN @isSwap THEN 0 ELSE unit_cents * @qty END,
			@newVariant, @isDamaged, @now
		FROM line`, database.Args{
		"returnID": returnID, "schoolID": staff.SchoolID, "staffID": staff.AccountID, "lineID": input.LineID,
		"qty": input.Qty, "newVariant": input.NewVariant, "isSwap": input.NewVariant != nil,
		"isDamaged": input.IsDamaged, "now": tx.NowFunc(),
	}).Error
}
