package importer

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"

	"cabas/api"
	"cabas/internal/catalogue"
	"cabas/internal/i18n"
	"cabas/internal/spreadsheet"
)

// These limits are those of the contract's ProductInput.
const (
	maxSKULength      = 50
	maxLongTextLength = 2000
	maxSizeLength     = 50
	maxSizeCount      = 50
	maxVATRate        = 100
	maxMinQty         = 99
)

var (
	skuColumn = &spreadsheet.Column{
		IsRequired: true,
		English:    []string{"SKU or ISBN", "SKU", "ISBN", "SKU/ISBN", "ISBN/SKU", "ISBN-13", "Reference", "Product code"},
		Spanish:    []string{"Referencia o ISBN", "Referencia", "Ref", "Código", "Código de producto", "Código de artículo"},
	}
	productNameColumn = &spreadsheet.Column{
		English: []string{"Name", "Product", "Product name", "Title"},
		Spanish: []string{"Nombre", "Producto", "Artículo", "Título", "Nombre del producto"},
	}
	areaColumn = &spreadsheet.Column{
		English: []string{"Area", "Type", "Category"},
		Spanish: []string{"Sección", "Tipo", "Categoría"},
	}
	priceColumn = &spreadsheet.Column{
		English: []string{"Price", "Price (EUR)", "Price with VAT", "Price incl. VAT", "Unit price"},
		Spanish: []string{"Precio", "Precio (EUR)", "PVP", "Precio con IVA", "Precio (IVA incluido)"},
	}
	supplierColumn = &spreadsheet.Column{English: []string{"Supplier"}, Spanish: []string{"Proveedor"}}
	schoolsColumn  = &spreadsheet.Column{
		English: []string{"Schools", "School"},
		Spanish: []string{"Colegios", "Colegio", "Centros", "Centro"},
	}
	yearGroupsColumn = &spreadsheet.Column{
		English: []string{"Year groups", "Year group", "Years", "Year"},
		Spanish: []string{"Cursos", "Curso"},
	}
	sizesColumn = &spreadsheet.Column{
		English: []string{"Sizes", "Size", "Variants"},
		Spanish: []string{"Tallas", "Talla", "Variantes"},
	}
	vatColumn          = &spreadsheet.Column{English: []string{"VAT %", "VAT rate"}, Spanish: []string{"IVA %", "Tipo de IVA"}}
	descriptionColumn  = &spreadsheet.Column{English: []string{"Description"}, Spanish: []string{"Descripción"}}
	classroomURLColumn = &spreadsheet.Column{
		English: []string{"Classroom URL", "Classroom link"},
		Spanish: []string{"URL del aula virtual", "Aula virtual", "Enlace al aula virtual"},
	}
	hasLicenceColumn = &spreadsheet.Column{
		English: []string{"Has licence", "Has license", "Licence", "License"},
		Spanish: []string{"Con licencia", "Licencia", "Licencia digital"},
	}
	minQtyColumn = &spreadsheet.Column{
		English: []string{"Pack minimum", "Min qty", "Minimum quantity", "Minimum"},
		Spanish: []string{"Mínimo del pack", "Cantidad mínima", "Pedido mínimo", "Mínimo"},
	}
	productLayout = spreadsheet.Layout{
		skuColumn, productNameColumn, areaColumn, priceColumn, supplierColumn, schoolsColumn, yearGroupsColumn,
		sizesColumn, vatColumn, descriptionColumn, hasLicenceColumn, classroomURLColumn, minQtyColumn,
	}

	areasByWord = map[string]api.Area{
		"book": api.AreaBook, "books": api.AreaBook, "libro": api.AreaBook, "libros": api.AreaBook,
		"supply": api.AreaSupply, "supplies": api.AreaSupply, "pack": api.AreaSupply,
		"material": api.AreaSupply, "materialescolar": api.AreaSupply,
		"uniform": api.AreaUniform, "uniforms": api.AreaUniform, "uniforme": api.AreaUniform, "uniformes": api.AreaUniform,
	}
	classroomURLPattern = regexp.MustCompile(`^https://[^\s/]+\S*$`)
	// A rate of 21% saved without its percent sign.
	fractionalRate = regexp.MustCompile(`^0[.,](\d)(\d?)$`)
)

// readProduct returns stored with the row's non-empty cells applied. Sizes and schools are only added,
// because stock, carts and book lists refer to them.
func (p *productPlan) readProduct(row *rowParser, stored productRecord) productRecord {
	product := stored
	product.Name = cmp.Or(row.readName(productNameColumn), stored.Name)
	product.Area = cmp.Or(row.readArea(), stored.Area)
	product.PriceCents = cmp.Or(row.readPrice(priceColumn), stored.PriceCents)
	product.SupplierID = cmp.Or(row.readRecord(supplierColumn, p.suppliers).ID, stored.SupplierID)
	product.VATRate = cmp.Or(row.readVATRate(), stored.VATRate, new(catalogue.GetDefaultVATRate(product.Area)))
	product.MinQty = cmp.Or(row.readInteger(minQtyColumn, 1, maxMinQty), stored.MinQty)
	product.Variants = appendMissing(stored.Variants, row.readList(sizesColumn)...)
	description := row.limitLength(descriptionColumn, norm.NFC.String(row.readCell(descriptionColumn)), maxLongTextLength)
	product.Description = cmp.Or(description, stored.Description)

	classroomURL := row.limitLength(classroomURLColumn, row.readCell(classroomURLColumn), maxLongTextLength)
	if classroomURL != "" && !classroomURLPattern.MatchString(classroomURL) {
		row.reject(classroomURLColumn, "cell_not_https", nil)
	}
	product.ClassroomURL = cmp.Or(classroomURL, stored.ClassroomURL)
	// Unless the row says otherwise, a new classroom URL gives a book a licence.
	isURLChanged := product.ClassroomURL != stored.ClassroomURL
	product.HasLicence = *cmp.Or(row.readBoolean(hasLicenceColumn), new(stored.HasLicence || isURLChanged))

	schools, _ := row.readRecords(schoolsColumn, p.schools)
	for _, school := range schools {
		product.SchoolIDs = appendMissing(product.SchoolIDs, school.ID)
	}
	yearGroups, isAll := row.readRecords(yearGroupsColumn, p.yearGroups)
	if len(yearGroups) > 0 || product.YearGroups == nil {
		product.YearGroups = []string{}
	}
	if !isAll {
		for _, yearGroup := range yearGroups {
			product.YearGroups = append(product.YearGroups, yearGroup.Name)
		}
	}
	return product
}

func (p *rowParser) readArea() api.Area {
	value := p.readCell(areaColumn)
	area, isKnown := areasByWord[spreadsheet.NormalizeKey(value)]
	if value != "" && !isKnown {
		p.reject(areaColumn, "cell_unknown_area", nil)
	}
	return area
}

func (p *rowParser) readVATRate() *int {
	if value := p.readCell(vatColumn); fractionalRate.MatchString(value) {
		percent, _ := parsePrice(value) // Hundredths, as cents are.
		return &percent
	}
	return p.readInteger(vatColumn, 0, maxVATRate)
}

// checkProduct rejects a product that is incomplete or contradicts itself.
func (p *rowParser) checkProduct(stored, product productRecord) {
	isBook := product.Area == api.AreaBook
	switch {
	case product.Name == "":
		p.reject(productNameColumn, "cell_required_if_new", nil)
	case product.Area == "":
		p.reject(areaColumn, "cell_required_if_new", nil)
	case product.PriceCents == nil:
		p.reject(priceColumn, "cell_required_if_new", nil)
	case product.SupplierID == uuid.Nil:
		p.reject(supplierColumn, "cell_required_if_new", nil)
	case len(product.SchoolIDs) == 0:
		p.reject(schoolsColumn, "cell_required_if_new", nil)
	case stored.Area != "" && product.Area != stored.Area:
		p.reject(areaColumn, "product_row_area_changed", i18n.Params{"Name": stored.Name})
	case stored.HasLicence && !product.HasLicence:
		p.reject(hasLicenceColumn, "product_row_licence_removed", nil)
	case product.HasLicence && !isBook:
		p.reject(hasLicenceColumn, "product_row_licence_not_book", nil)
	case product.HasLicence && product.ClassroomURL == "":
		p.reject(classroomURLColumn, "product_row_url_missing", nil)
	case isBook && len(product.Variants) > 0:
		p.reject(sizesColumn, "product_row_book_sizes", nil)
	case len(product.Variants) > maxSizeCount:
		p.reject(sizesColumn, "cell_too_many_items", i18n.Params{"MaxCount": maxSizeCount})
	}
	for _, size := range product.Variants[len(stored.Variants):] {
		// "6/8" is one size, but "S/M/L" is probably three.
		if p.limitLength(sizesColumn, size, maxSizeLength); strings.Count(size, "/") > 1 {
			p.reject(sizesColumn, "product_row_sizes_ambiguous", nil)
		}
	}
}

// appendMissing returns a copy of items, never nil, followed by those additions that it lacks.
func appendMissing[Item comparable](items []Item, additions ...Item) []Item {
	result := append([]Item{}, items...)
	for _, addition := range additions {
		if !slices.Contains(result, addition) {
			result = append(result, addition)
		}
	}
	return result
}
