package returns

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
	"cabas/internal/order"
	"cabas/internal/stock"
)

const isSchoolDropOff = "requests.school_id = ? AND requests.handler = 'shop'"

// ListDropOffs returns a page of one school's open or closed drop-off requests, newest first.
func ListDropOffs(db *gorm.DB, schoolID uuid.UUID, params api.ListDropOffsParams) (database.Page[api.DropOff], error) {
	statusCondition := "status IN ('requested', 'approved')"
	if params.State != nil && *params.State == api.DropOffStateClosed {
		statusCondition = "NOT " + statusCondition
	}
	query := selectRequestIDs(db, "staff_text", params.Search, params.Cursor).
		Where(isSchoolDropOff, schoolID).Where(statusCondition)
	return database.ScanPageByID[api.DropOff](query, params.Limit, selectDropOffs(db, schoolID), "listed.id")
}

// ReceiveDropOff refunds or replaces a drop-off and, for a restock, adds its units to the shop's stock.
func ReceiveDropOff(db *gorm.DB, staff stock.Staff, requestID uuid.UUID, disposition Disposition) (dropOff api.DropOff, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		item, err := ReceiveAtShop(tx, order.NewAccountActor(staff.AccountID), staff.SchoolID, requestID, disposition)
		if err != nil {
			return err
		}
		if dropOff, err = getDropOff(tx, staff.SchoolID, requestID); err != nil || disposition != DispositionRestock {
			return err
		}
		return stock.ApplyMoves(tx, staff, stock.Move{
			ItemKey: stock.ItemKey{ProductID: item.ProductID, Variant: item.Variant},
			Delta:   item.Qty, Reason: api.StockMoveReasonReturn, Note: dropOff.Number,
		})
	})
	return dropOff, err
}

// RejectDropOff closes a drop-off with a reason that the buyer reads.
func RejectDropOff(db *gorm.DB, staff stock.Staff, requestID uuid.UUID, reason string) (api.DropOff, error) {
	err := db.Transaction(func(tx *gorm.DB) error {
		return RejectAtShop(tx, order.NewAccountActor(staff.AccountID), staff.SchoolID, requestID, reason)
	})
	if err != nil {
		return api.DropOff{}, err
	}
	return getDropOff(db, staff.SchoolID, requestID)
}

func getDropOff(db *gorm.DB, schoolID, requestID uuid.UUID) (api.DropOff, error) {
	return database.ScanOne[api.DropOff](selectDropOffs(db, schoolID).Where("listed.id = ?", requestID))
}

// selectDropOffs selects one school's drop-offs with their disposition.
func selectDropOffs(db *gorm.DB, schoolID uuid.UUID) *gorm.DB {
	return db.Table("(?) AS listed", SelectRequests(db).Where(isSchoolDropOff, schoolID)).
		Select("listed.*, (SELECT disposition FROM return_requests WHERE id = listed.id) AS disposition")
}
