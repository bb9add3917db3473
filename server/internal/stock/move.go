package stock

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
)

// CreateMove records a change that a staff user typed in.
func CreateMove(db *gorm.DB, staff Staff, input api.StockMoveInput) (api.StockMove, error) {
	if err := validateDelta(input.Delta, input.Reason); err != nil {
		return api.StockMove{}, err
	}
	key := ItemKey{input.ProductID, input.Variant}
	moveID, err := writeOnce(db, staff.SchoolID, input.IdempotencyKey, input, func(tx *gorm.DB, moveID uuid.UUID) error {
		if _, err := getItems(tx, staff.SchoolID, "variant", key); err != nil {
			return err
		}
		return ApplyMoves(tx, staff, Move{
			ID: &moveID, ItemKey: key, Delta: input.Delta, Reason: input.Reason, Note: strings.TrimSpace(input.Note),
		})
	})
	if err != nil {
		return api.StockMove{}, err
	}
	return database.ScanOne[api.StockMove](selectMoves(db, staff.SchoolID).Where("moves.id = ?", moveID))
}

// ListMoves returns a page of a school's stock moves, newest first.
func ListMoves(db *gorm.DB, schoolID uuid.UUID, params api.ListStockMovesParams) (database.Page[api.StockMove], error) {
	query := selectMoves(db, schoolID).Order("moves.position DESC")
	if params.ProductID != nil {
		query = query.Where("moves.product_id = ?", params.ProductID)
	}
	if params.Reason != nil {
		query = query.Where("moves.reason = ?", params.Reason)
	}
	if params.Cursor != nil {
		query = query.Where("moves.position < (SELECT position FROM stock_moves WHERE id = ?)", params.Cursor)
	}
	return database.ScanPage(query, params.Limit, func(move api.StockMove) uuid.UUID { return move.ID })
}

func selectMoves(db *gorm.DB, schoolID uuid.UUID) *gorm.DB {
	return db.Table("stock_moves moves").
		Select("moves.*, moves.created_at AS at, products.name, accounts.full_name AS staff_name").
		Joins("JOIN products ON products.id = moves.product_id JOIN accounts ON accounts.id = moves.staff_id").
		Where("moves.school_id = ?", schoolID)
}

func validateDelta(delta int, reason api.StockMoveReason) error {
	switch {
	case delta == 0:
		return apperror.InvalidField("delta", "stock_delta_zero")
	case delta < 0 && (reason == api.StockMoveReasonDelivery || reason == api.StockMoveReasonReturn):
		return apperror.InvalidField("delta", "stock_delta_negative")
	case delta > 0 && reason == api.StockMoveReasonSale:
		return apperror.InvalidField("delta", "stock_delta_positive")
	}
	return nil
}
