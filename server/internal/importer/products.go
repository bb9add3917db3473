package importer

import (
	"cmp"
	"reflect"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
	"cabas/internal/i18n"
	"cabas/internal/school"
)

var (
	isbnPunctuation = regexp.MustCompile(`[\pP\p{Zs}]`)
	isbnPattern     = regexp.MustCompile(`^(97[89]\d{10}|\d{9}[\dX])$`)
)

// productRecord's JSON names are the products table's columns.
type productRecord struct {
	ID           uuid.UUID   `json:"id"`
	SKU          string      `json:"sku"`
	Name         string      `json:"name"`
	Area         api.Area    `json:"area"`
	Description  string      `json:"description"`
	PriceCents   *int        `json:"price_cents"`
	VATRate      *int        `json:"vat_rate"`
	SupplierID   uuid.UUID   `json:"supplier_id"`
	HasLicence   bool        `json:"has_licence"`
	ClassroomURL string      `json:"classroom_url"`
	MinQty       *int        `json:"min_qty"`
	Archived     bool        `json:"archived"`
	YearGroups   []string    `json:"year_groups" gorm:"serializer:json"`
	Variants     []string    `json:"variants" gorm:"serializer:json"`
	SchoolIDs    []uuid.UUID `json:"school_ids" gorm:"serializer:json"`
}

type productPlan struct {
	schools, suppliers, yearGroups directory
	// products holds the stored products with the changes of the rows added so far.
	products        map[string]productRecord
	rowNumbers      map[string]int
	changedProducts []productRecord
}

// ImportProducts adds and updates products, by SKU. An empty cell keeps the stored value.
func ImportProducts(db *gorm.DB, file File) (api.ImportResult, error) {
	return runImport(db, file, productLayout, &productPlan{rowNumbers: map[string]int{}})
}

// buildSKUKey ignores case, and the hyphens, spaces and thousands separators in an ISBN.
func buildSKUKey(sku string) string {
	key := strings.ToUpper(sku)
	if digits := isbnPunctuation.ReplaceAllString(key, ""); isbnPattern.MatchString(digits) {
		return digits
	}
	return key
}

// loadProducts returns the products that have a SKU, by buildSKUKey. Of two with one key, an active one wins.
func loadProducts(tx *gorm.DB) (map[string]productRecord, error) {
	products, err := database.ScanAll[productRecord](tx.Raw(`
		SELECT id, sku, name, area, description, price_cents, vat_rate, supplier_id, has_licence, min_qty, archived,
			coalesce(classroom_url, '') AS classroom_url, to_json(year_groups) AS year_groups, to_json(variants) AS variants,
			to_json(ARRAY(SELECT school_id FROM product_schools WHERE product_id = products.id)) AS school_ids
		FROM products WHERE sku IS NOT NULL ORDER BY archived DESC, id`))
	return indexBy(products, func(product productRecord) string { return buildSKUKey(product.SKU) }), err
}

func (p *productPlan) load(tx *gorm.DB) error {
	var schoolsErr, suppliersErr, yearGroupsErr, productsErr error
	p.schools, schoolsErr = loadSchools(tx)
	p.suppliers, suppliersErr = loadSuppliers(tx)
	p.yearGroups, yearGroupsErr = loadYearGroups(tx)
	p.products, productsErr = loadProducts(tx)
	return cmp.Or(schoolsErr, suppliersErr, yearGroupsErr, productsErr)
}

func (p *productPlan) addRow(row *rowParser) outcome {
	sku := row.readIdentifier(skuColumn, maxSKULength)
	key := buildSKUKey(sku)
	stored, isKnown := p.products[key]
	if !isKnown {
		stored = productRecord{ID: uuid.New(), SKU: sku}
	}
	product := p.readProduct(row, stored)
	row.checkProduct(stored, product)
	isChanged := !reflect.DeepEqual(product, stored)
	firstRowNumber, isRepeated := p.rowNumbers[key]
	if isRepeated && isChanged {
		row.reject(skuColumn, "row_conflict", i18n.Params{"Row": firstRowNumber})
	}
	switch {
	case row.problem != nil:
		return outcome{}
	case isRepeated:
		return newRepeatedOutcome(firstRowNumber)
	}

	p.products[key], p.rowNumbers[key] = product, row.Number
	if stored.Archived {
		row.warn("product_stays_archived", i18n.Params{"Name": product.Name})
	}
	if !isChanged {
		return newUnchangedOutcome(product.Name)
	}
	p.changedProducts = append(p.changedProducts, product)
	if !isKnown {
		return newCreatedOutcome(product.Name, product.SKU, row.language.FormatMoney(*product.PriceCents))
	}
	return newUpdatedOutcome(product.Name, p.describeChanges(row, stored, product))
}

func (p *productPlan) describeChanges(row *rowParser, before, after productRecord) []string {
	formatNumber := func(number *int) string {
		if number == nil {
			return ""
		}
		return strconv.Itoa(*number)
	}
	return slices.Concat(
		row.describeChange(productNameColumn, before.Name, after.Name),
		row.describeChange(priceColumn, row.language.FormatMoney(*before.PriceCents), row.language.FormatMoney(*after.PriceCents)),
		row.describeChange(supplierColumn, p.suppliers.joinNames(before.SupplierID), p.suppliers.joinNames(after.SupplierID)),
		row.describeChange(schoolsColumn, p.schools.joinNames(before.SchoolIDs...), p.schools.joinNames(after.SchoolIDs...)),
		row.describeChange(yearGroupsColumn, strings.Join(before.YearGroups, ", "), strings.Join(after.YearGroups, ", ")),
		row.describeChange(sizesColumn, strings.Join(before.Variants, ", "), strings.Join(after.Variants, ", ")),
		row.describeChange(vatColumn, formatNumber(before.VATRate), formatNumber(after.VATRate)),
		row.describeChange(descriptionColumn, before.Description, after.Description),
		row.describeChange(hasLicenceColumn, row.formatBoolean(before.HasLicence), row.formatBoolean(after.HasLicence)),
		row.describeChange(classroomURLColumn, before.ClassroomURL, after.ClassroomURL),
		row.describeChange(minQtyColumn, formatNumber(before.MinQty), formatNumber(after.MinQty)))
}

func (p *productPlan) store(tx *gorm.DB) error {
	// products.year_groups has no foreign key to stop a concurrent rename.
	if err := school.LockYearGroups(tx, p.yearGroups.listNames()); err != nil {
		return err
	}
	err := execWithRows(tx, `
		WITH input AS (
			SELECT * FROM json_to_recordset(CAST(? AS json)) AS input (
				id uuid, sku text, name text, area text, description text, price_cents integer, vat_rate integer,
				supplier_id uuid, has_licence boolean, classroom_url text, min_qty integer,
				year_groups text[], variants text[], school_ids uuid[])
		), stored AS (
			INSERT INTO products (id, sku, name, area, description, price_cents, vat_rate, supplier_id,
				has_licence, classroom_url, min_qty, year_groups, variants, archived)
			SELECT id, sku, name, area, description, price_cents, vat_rate, supplier_id,
				has_licence, nullif(classroom_url, ''), min_qty, year_groups, variants, false
			FROM input ORDER BY id
			ON CONFLICT (id) DO UPDATE SET name = excluded.name, description = excluded.description,
				price_cents = excluded.price_cents, vat_rate = excluded.vat_rate, supplier_id = excluded.supplier_id,
				has_licence = excluded.has_licence, classroom_url = excluded.classroom_url, min_qty = excluded.min_qty,
				year_groups = excluded.year_groups, variants = excluded.variants
		)
		INSERT INTO product_schools (product_id, school_id) SELECT id, unnest(school_ids) FROM input
		ON CONFLICT DO NOTHING`, p.changedProducts)
	if err != nil {
		return database.MapConstraintError(err, map[string]error{
			"products_sku_key":               errConcurrentChange,
			"products_supplier_id_fkey":      errConcurrentChange,
			"product_schools_school_id_fkey": errConcurrentChange,
		})
	}
	return school.PublishBulkChange(tx, "/products", "/pupils", "/staff/stock")
}
