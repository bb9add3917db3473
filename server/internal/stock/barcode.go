package stock

import (
	"regexp"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/i18n"
)

const (
	upcALength   = 12
	gtin14Length = 14
)

var (
	numericBarcodePattern = regexp.MustCompile(`^[0-9-]+$`)
	validBarcodePattern   = regexp.MustCompile(`^[A-Z0-9][!-~]{2,47}$`)
)

// NormalizeBarcode returns the form in which barcodes are stored and compared. iOS and Android disagree on
// the leading zero of UPC-A, so UPC-A and zero-padded GTIN-14 become EAN-13. A slash becomes a hyphen,
// because a barcode is also a URL path segment.
func NormalizeBarcode(raw string) string {
	barcode := strings.ToUpper(strings.ReplaceAll(strings.Join(strings.Fields(raw), ""), "/", "-"))
	if !numericBarcodePattern.MatchString(barcode) {
		return barcode
	}
	switch digits := strings.ReplaceAll(barcode, "-", ""); {
	case len(digits) == upcALength:
		return "0" + digits
	case len(digits) == gtin14Length:
		return strings.TrimPrefix(digits, "0")
	case len(digits) == upcALength+1:
		return digits
	}
	return barcode
}

// LinkShopBarcode links a barcode to a size that a school's shop lists.
func LinkShopBarcode(db *gorm.DB, schoolID uuid.UUID, rawBarcode string, key ItemKey) (api.Barcode, error) {
	if err := requireEnabledShop(db, schoolID); err != nil {
		return api.Barcode{}, err
	}
	if _, err := getItems(db, schoolID, "variant", key); err != nil {
		return api.Barcode{}, err
	}
	return insertBarcode(db, rawBarcode, key)
}

// LinkBarcode links a barcode to a size of any product.
func LinkBarcode(db *gorm.DB, rawBarcode string, key ItemKey) (api.Barcode, error) {
	hasVariant, err := database.ScanOne[bool](db.Raw(`
		SELECT @variant = ANY(variants) OR (@variant = '' AND variants = '{}') FROM products WHERE id = @productID`,
		database.Args{"productID": key.ProductID, "variant": key.Variant}))
	if err != nil {
		return api.Barcode{}, err
	}
	if !hasVariant {
		return api.Barcode{}, apperror.InvalidField("variant", "unknown")
	}
	return insertBarcode(db, rawBarcode, key)
}

// insertBarcode succeeds again for a link that exists, and never moves a barcode to another size.
func insertBarcode(db *gorm.DB, rawBarcode string, key ItemKey) (api.Barcode, error) {
	barcode := NormalizeBarcode(rawBarcode)
	if !validBarcodePattern.MatchString(barcode) {
		return api.Barcode{}, apperror.Invalid("barcode_invalid").WithField("barcode", "barcode_invalid")
	}
	linked, err := database.ScanOne[struct {
		ItemKey
		Name string
	}](db.Raw(`
		INSERT INTO barcodes (barcode, product_id, variant) VALUES (?, ?, ?)
		ON CONFLICT (barcode) DO UPDATE SET variant = barcodes.variant
		RETURNING product_id, variant, (SELECT name FROM products WHERE id = product_id) AS name`,
		barcode, key.ProductID, key.Variant))
	if err == nil && linked.ItemKey != key {
		err = apperror.Conflict("barcode_taken").WithField("barcode", "barcode_taken").
			WithParams(i18n.Params{"Name": linked.Name, "Variant": linked.Variant})
	}
	return api.Barcode{Barcode: barcode, ProductID: key.ProductID, Variant: key.Variant}, err
}

// ListBarcodes returns a product's barcodes in the order of its sizes.
func ListBarcodes(db *gorm.DB, productID uuid.UUID) ([]api.Barcode, error) {
	if _, err := database.ScanOne[bool](db.Raw(`SELECT true FROM products WHERE id = ?`, productID)); err != nil {
		return nil, err
	}
	return database.ScanAll[api.Barcode](db.Raw(`
		SELECT barcodes.* FROM barcodes JOIN products ON products.id = product_id
		WHERE product_id = ? ORDER BY array_position(variants, variant), barcode`, productID))
}

// UnlinkBarcode frees a barcode for another product or size.
func UnlinkBarcode(db *gorm.DB, rawBarcode string) error {
	return database.RequireRows(db.Exec(`DELETE FROM barcodes WHERE barcode = ?`, NormalizeBarcode(rawBarcode)))
}
