package licence

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/order"
)

// ReplaceCode voids a licence's faulty code and assigns a free one, which counts as not viewed. If the
// pool is empty, the licence is pending until the next import.
func ReplaceCode(db *gorm.DB, actor order.Actor, licenceID uuid.UUID) error {
	return db.Transaction(func(tx *gorm.DB) error {
		lineID, err := database.ScanOne[uuid.UUID](tx.Raw(`SELECT order_line_id FROM licences WHERE id = ?`, licenceID))
		if err != nil {
			return err
		}
		line, err := order.GetLine(tx, lineID)
		if err != nil {
			return err
		}
		if err := LockPool(tx, line.ProductID); err != nil {
			return err
		}
		locked, err := order.Lock(tx, line.OrderID)
		if err != nil {
			return err
		}
		if err := discardCode(tx, licenceID); err != nil {
			return err
		}
		if err := order.RecordAction(tx, locked, actor, api.OrderActionKindLicenceReplaced, line.ID); err != nil {
			return err
		}
		return FillPending(tx, line.ProductID)
	})
}

func discardCode(tx *gorm.DB, licenceID uuid.UUID) error {
	units, err := database.ScanAll[Unit](tx.Raw(unitQuery+`
		WHERE id = ? AND code_id IS NOT NULL AND voided_at IS NULL AND return_request_id IS NULL`, licenceID))
	if err != nil {
		return err
	}
	if len(units) == 0 {
		return apperror.Conflict("licence_not_replaceable")
	}
	if err := voidCodes(tx, units); err != nil {
		return err
	}
	return updateUnits(tx, units, `code_id = NULL, viewed_at = NULL`)
}
