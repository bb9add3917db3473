package catalogue

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
)

// GetShopProduct returns a product that is on sale for one of the parent's pupils, or apperror.ErrNotFound.
func GetShopProduct(db *gorm.DB, parentID, productID uuid.UUID) (api.ShopProduct, error) {
	return database.ScanOne[api.ShopProduct](selectShopProducts(db, parentID, []uuid.UUID{productID}))
}

// ListCartProducts returns those of productIDs that are on sale for one of the parent's pupils.
func ListCartProducts(db *gorm.DB, parentID uuid.UUID, productIDs []uuid.UUID) ([]api.ShopProduct, error) {
	return database.ScanAll[api.ShopProduct](selectShopProducts(db, parentID, productIDs))
}

func selectShopProducts(db *gorm.DB, parentID uuid.UUID, productIDs []uuid.UUID) *gorm.DB {
	// A pupil's sizes are shared by both parents, but an order's date is private to its buyer.
	// Within one order, a replacement line has the later size.
	return db.Raw(`
		SELECT `+shopSummaryColumns+`, products.description, products.sku,
			json_agg(json_build_object(
				'pupilId', pupils.id,
				'lastVariant', last_line.variant,
				'lastOrderedAt', CASE WHEN last_line.parent_id = @parentID THEN last_line.created_at END,
				'isAlreadyHeld', products.area = 'book' AND EXISTS (
					SELECT FROM active_order_lines
					WHERE pupil_id = pupils.id AND product_id = products.id AND school_year = start_year
						AND line_status <> 'pending_payment'
					UNION ALL
					SELECT FROM owned_marks
					WHERE pupil_id = pupils.id AND product_id = products.id AND school_year = start_year
				)
			) ORDER BY pupils.full_name, pupils.id) AS pupils
		FROM products
		CROSS JOIN current_school_year
		JOIN product_schools ON product_schools.product_id = products.id
		JOIN pupils ON pupils.school_id = product_schools.school_id AND NOT pupils.archived
		JOIN pupil_parents ON pupil_parents.pupil_id = pupils.id
		LEFT JOIN LATERAL (
			SELECT lines.variant, orders.parent_id, orders.created_at
			FROM order_lines lines JOIN orders ON orders.id = lines.order_id
			WHERE lines.pupil_id = pupils.id AND lines.product_id = products.id AND lines.variant <> ''
				AND lines.line_status NOT IN ('pending_payment', 'cancelled') AND lines.refunded_qty < lines.qty
			ORDER BY orders.created_at DESC, lines.original_line_id IS NULL, lines.position DESC
			LIMIT 1
		) last_line ON true
		WHERE products.id = ANY(@productIDs) AND NOT products.archived AND pupil_parents.parent_id = @parentID
		GROUP BY products.id`, database.Args{"parentID": parentID, "productIDs": database.BindIDs(productIDs)})
}
