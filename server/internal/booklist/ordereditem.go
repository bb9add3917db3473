package booklist

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
	"cabas/internal/family"
)

// ListOrderedItems returns what either parent has ordered for a pupil this school year, apart from the
// books of the list. Refunded units are left out, and an exchanged unit counts once, as its replacement.
func ListOrderedItems(db *gorm.DB, parentID, pupilID uuid.UUID) ([]api.PupilOrderedItem, error) {
	if _, err := family.GetLinkedPupil(db, parentID, pupilID); err != nil {
		return nil, err
	}
	// claimed_qty includes open returns. They are private to the buyer, so their units are added back.
	return database.ScanAll[api.PupilOrderedItem](db.Raw(`
		SELECT products.id AS product_id, products.area, products.name, products.image_id,
			lines.variant, lines.line_status, sum(kept.qty) AS qty
		FROM order_lines lines
		JOIN products ON products.id = lines.product_id,
		LATERAL (
			SELECT lines.qty - lines.claimed_qty + coalesce(sum(qty), 0) AS qty FROM return_requests
			WHERE order_line_id = lines.id AND status IN ('requested', 'approved', 'received')
		) kept
		WHERE lines.pupil_id = @pupilID AND lines.school_year = (SELECT start_year FROM current_school_year)
			AND lines.line_status NOT IN ('pending_payment', 'cancelled') AND kept.qty > 0
			AND products.id NOT IN (SELECT product_id FROM pupil_books WHERE pupil_id = @pupilID)
		GROUP BY products.id, lines.variant, lines.line_status
		ORDER BY products.name, products.id, lines.variant, lines.line_status`, database.Args{"pupilID": pupilID}))
}
