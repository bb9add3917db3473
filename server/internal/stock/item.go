package stock

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
)

// levelExpression is the api.StockLevel of a row of shop_items.
const levelExpression = "CASE WHEN on_hand = 0 THEN 'empty' WHEN on_hand <= 3 THEN 'low' ELSE 'normal' END"

// ItemKey identifies one size of one product.
type ItemKey struct {
	ProductID uuid.UUID `json:"product_id"`
	Variant   string    `json:"variant"`
}

// ListItems returns the sizes of a page of the products that a school's shop lists, by name and then in the
// product's size order.
func ListItems(db *gorm.DB, schoolID uuid.UUID, params api.ListStockItemsParams) (database.Page[api.StockItem], error) {
	selectProducts := func(view string) *gorm.DB {
		query := db.Table(view).Distinct("name, product_id").Where("school_id = ?", schoolID).
			Scopes(matchItems(db, params)).Order("name, product_id")
		if params.Level != nil {
			query = query.Where(levelExpression+" = ?", params.Level)
		}
		if params.Cursor != nil {
			query = query.Where("(name, product_id) > (SELECT name, id FROM products WHERE id = ?)", params.Cursor)
		}
		return database.LimitToPage(query, params.Limit)
	}
	// Limiting each half of shop_items lets the large one stop at the page's last product.
	products := db.Table("((?) UNION (?)) AS products", selectProducts("current_shop_items"), selectProducts("discontinued_shop_items")).
		Select("product_id").Order("name, product_id")
	idPage, err := database.ScanPage(products, params.Limit, func(id uuid.UUID) uuid.UUID { return id })
	if err != nil || len(idPage.Items) == 0 {
		return database.Page[api.StockItem]{Items: []api.StockItem{}}, err
	}
	items, err := database.ScanAll[api.StockItem](selectItems(db, schoolID, idPage.Items).Scopes(matchItems(db, params)))
	return database.Page[api.StockItem]{Items: items, NextCursor: idPage.NextCursor}, err
}

// matchItems is a scope that keeps the sizes with the product id, barcode and search of params.
func matchItems(db *gorm.DB, params api.ListStockItemsParams) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		if params.ProductID != nil {
			query = query.Where("product_id = ?", params.ProductID)
		}
		if params.Barcode != nil {
			query = query.Where(matchBarcode(*params.Barcode))
		}
		if database.IsSearching(params.Search) {
			matchWords := database.MatchSearch("search_text", params.Search)
			query = query.Where(matchWords(db).Or(matchBarcode(*params.Search)))
		}
		return query
	}
}

func matchBarcode(rawBarcode string) clause.Expr {
	barcode := NormalizeBarcode(rawBarcode)
	return gorm.Expr(`(product_id = (SELECT product_id FROM barcodes WHERE barcode = ?)
		AND variant = (SELECT variant FROM barcodes WHERE barcode = ?))`, barcode, barcode)
}

func selectItems(db *gorm.DB, schoolID uuid.UUID, productIDs []uuid.UUID) *gorm.DB {
	return db.Table("shop_items").
		Select("product_id, name, image_id, price_cents, variant, on_hand, "+levelExpression+" AS level").
		Where("school_id = ? AND product_id = ANY(?)", schoolID, database.BindIDs(productIDs)).
		Order("name, product_id, array_position(variants, variant), variant")
}

// getItems returns the item of each key. It answers 404 for a product that the shop does not list, and
// 422 naming variantField for a size that it does not list.
func getItems(db *gorm.DB, schoolID uuid.UUID, variantField string, keys ...ItemKey) ([]api.StockItem, error) {
	productIDs := make([]uuid.UUID, len(keys))
	for index, key := range keys {
		productIDs[index] = key.ProductID
	}
	listed, err := database.ScanAll[api.StockItem](selectItems(db, schoolID, productIDs))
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
