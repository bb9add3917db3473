package licence

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/calendar"
	"cabas/internal/database"
	"cabas/internal/family"
	"cabas/internal/order"
)

// List returns the licences of a parent's pupils, whichever parent bought them, newest first.
func List(db *gorm.DB, parentID uuid.UUID) ([]api.Licence, error) {
	now := db.NowFunc()
	oldestReturnableDelivery := calendar.DateOf(now).AddDays(-order.ReturnWindowDays).StartIn(now.Location())
	return database.ScanAll[api.Licence](db.Raw(`
		SELECT licences.id, licences.pupil_id, licences.product_id, licences.order_line_id, licences.viewed_at,
			pupils.full_name AS pupil_name, lines.name AS product_name, lines.school_year,
			products.image_id, products.classroom_url,
			CASE WHEN licences.return_request_id IS NULL THEN licence_codes.code END AS code,
			licences.return_request_id IS NOT NULL AS is_on_hold,
			licences.viewed_at IS NULL AND coalesce(lines.delivered_at >= ?, true) AS view_ends_return
		FROM pupil_parents
		JOIN pupils ON pupils.id = pupil_parents.pupil_id
		JOIN licences ON licences.pupil_id = pupil_parents.pupil_id
		JOIN order_lines lines ON lines.id = licences.order_line_id
		JOIN products ON products.id = licences.product_id
		LEFT JOIN licence_codes ON licence_codes.id = licences.code_id
		WHERE pupil_parents.parent_id = ? AND licences.voided_at IS NULL
		ORDER BY licences.created_at DESC, lines.position, licences.id`, oldestReturnableDelivery, parentID))
}

// MarkViewed records the first time that either parent saw a code. A pending licence has none to see.
func MarkViewed(db *gorm.DB, parentID, licenceID uuid.UUID) error {
	return db.Transaction(func(tx *gorm.DB) error {
		pupilID, err := database.ScanOne[uuid.UUID](tx.Raw(`
			UPDATE licences SET viewed_at = coalesce(viewed_at, ?)
			WHERE id = ? AND code_id IS NOT NULL
				AND pupil_id IN (SELECT pupil_id FROM pupil_parents WHERE parent_id = ?)
			RETURNING pupil_id`, tx.NowFunc(), licenceID, parentID))
		if err != nil {
			return err
		}
		return family.PublishToParents(tx, []uuid.UUID{pupilID}, "/licences", "/orders")
	})
}
