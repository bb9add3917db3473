package licence

import (
	"slices"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/internal/database"
	"cabas/internal/family"
	"cabas/internal/jobs"
)

// Unit is the licence of one copy of a book. Whoever changes units holds LockOrderPools.
type Unit struct {
	ID        uuid.UUID
	ProductID uuid.UUID
	PupilID   uuid.UUID
	IsPending bool
	IsViewed  bool
}

const unitQuery = `
	SELECT id, product_id, pupil_id, code_id IS NULL AS is_pending, viewed_at IS NOT NULL AS is_viewed FROM licences`

// LockUnclaimedUnits returns up to qty of a line's units that are in no return, the least used first.
// A line without licences has none.
func LockUnclaimedUnits(tx *gorm.DB, lineID uuid.UUID, qty int) ([]Unit, error) {
	return database.ScanAll[Unit](tx.Raw(unitQuery+`
		WHERE order_line_id = ? AND voided_at IS NULL AND return_request_id IS NULL
		ORDER BY is_viewed, is_pending DESC, id LIMIT ? FOR NO KEY UPDATE`, lineID, qty))
}

// LockHeldUnits returns the units of a return request. The lock makes a simultaneous view wait.
func LockHeldUnits(tx *gorm.DB, returnRequestID uuid.UUID) ([]Unit, error) {
	return database.ScanAll[Unit](tx.Raw(
		unitQuery+` WHERE return_request_id = ? ORDER BY id FOR NO KEY UPDATE`, returnRequestID))
}

// HoldUnits hides the codes of units while a return request is open.
func HoldUnits(tx *gorm.DB, units []Unit, returnRequestID uuid.UUID) error {
	return updateUnits(tx, units, `return_request_id = ?`, returnRequestID)
}

// ReleaseUnits undoes HoldUnits.
func ReleaseUnits(tx *gorm.DB, units []Unit) error {
	return updateUnits(tx, units, `return_request_id = NULL`)
}

// MoveUnits gives units, with their codes, to a replacement line.
func MoveUnits(tx *gorm.DB, units []Unit, lineID uuid.UUID) error {
	return updateUnits(tx, units, `return_request_id = NULL, order_line_id = ?`, lineID)
}

// VoidUnits ends the licences of units of one line. Their codes never go back to the pool.
func VoidUnits(tx *gorm.DB, units []Unit) error {
	if err := updateUnits(tx, units, `return_request_id = NULL, voided_at = ?`, tx.NowFunc()); err != nil {
		return err
	}
	if err := voidCodes(tx, units); err != nil {
		return err
	}
	if slices.ContainsFunc(units, func(unit Unit) bool { return unit.IsPending }) {
		// The job recounts the product's pending units for its alert.
		return jobs.Enqueue(tx, fillPendingArgs{ProductID: units[0].ProductID})
	}
	return nil
}

func voidCodes(tx *gorm.DB, units []Unit) error {
	return tx.Exec(`UPDATE licence_codes SET status = 'voided' WHERE id IN (SELECT code_id FROM licences WHERE id = ANY(?))`,
		pq.Array(listUnitIDs(units))).Error
}

// updateUnits applies the SET clause assignments to units of one line, and tells the pupil's parents.
func updateUnits(tx *gorm.DB, units []Unit, assignments string, args ...any) error {
	if len(units) == 0 {
		return nil
	}
	err := tx.Exec(`UPDATE licences SET `+assignments+` WHERE id = ANY(?)`, append(args, pq.Array(listUnitIDs(units)))...).Error
	if err != nil {
		return err
	}
	return family.PublishToParents(tx, []uuid.UUID{units[0].PupilID}, "/pupils", "/licences")
}

func listUnitIDs(units []Unit) []uuid.UUID {
	unitIDs := make([]uuid.UUID, len(units))
	for index, unit := range units {
		unitIDs[index] = unit.ID
	}
	return unitIDs
}
