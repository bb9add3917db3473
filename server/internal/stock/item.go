package stock

import (
	"slices"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
)

// lowStockThreshold is the highest on-hand quantity that is marked as low.
const lowStockThreshold = 3

// ItemKey identifies one size of one product.
type ItemKey struct {
	ProductID uuid.UUID `json:"product_id"`
	Variant   string    `json:"variant"`
}

// ListItems returns the sizes that a school's shop lists, by name and then in the product's size order.
func ListItems(db *gorm.DB, schoolID uuid.UUID, params api.ListStockItemsParams) ([]api.StockItem, error) {
	query := selectItems(db, schoolID)
	const matchesBarcode = "(items.product_id, items.variant) IN (SELECT product_id, variant FROM barcodes WHERE barcode = ?)"
	if params.Barcode != nil {
		query = query.Where(matchesBarcode, NormalizeBarcode(*params.Barcode))
	}
	if params.Search != nil && *params.Search != "" {
		matchWords := database.MatchSearch("products.search_text || ' ' || normalize_search_text(items.variant)", params.Search)
		query = query.Where(matchWords(db.Where("true")).Or(matchesBarcode, NormalizeBarcode(*params.Search)))
	}
	return database.ScanAll[api.StockItem](query)
}

func selectItems(db *gorm.DB, schoolID uuid.UUID) *gorm.DB {
	return db.Table("shop_items items").
		Select(`items.product_id, name, image_id, price_cents, variant, on_hand,
			CASE WHEN on_hand = 0 THEN 'empty' WHEN on_hand <= ? THEN 'low' ELSE 'normal' END AS level`, lowStockThreshold).
		// The LIMIT forces a lookup by id; the planner overestimates the view and would hash every product.
		Joins("CROSS JOIN LATERAL (SELECT * FROM products WHERE id = items.product_id LIMIT 1) products").
		Where("items.school_id = ?", schoolID).
		Order("name, products.id, array_position(variants, variant), variant")
}

// getItems returns the item of each key. It answers 404 for a product that the shop does not list, and
// 422 naming variantField for a size that it does not list.
func getItems(db *gorm.DB, schoolID uuid.UUID, variantField string, keys ...ItemKey) ([]api.StockItem, error) {
	productIDs := make([]uuid.UUID, len(keys))
	for index, key := range keys {
		productIDs[index] = key.ProductID
	}
	listed, err := database.ScanAll[api.StockItem](
		selectItems(db, schoolID).Where("items.product_id = ANY(?)", pq.Array(productIDs)))
	if err != nil {
		return nil, err
	}

	items := make([]api.StockItem, len(keys))
	for index, key := range keys {
		if !slices.ContainsFunc(listed, func(item api.StockItem) bool { return item.ProductID == key.ProductID }) {
			return nil, apperror.ErrNotFound
		}
		listedIndex := slices.IndexFunc(listed, func(item api.StockItem) bool {
			return ItemKey{item.ProductID, item.Variant} == key
		})
		if listedIndex < 0 {
			return nil, apperror.InvalidField(variantField, "unknown")
		}
		items[index] = listed[listedIndex]
	}
	return items, nil
}
