package checkout

import (
	"cmp"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/family"
	"cabas/internal/i18n"
	"cabas/internal/order"
)

// productState is what the database currently says about one cart line's product and pupil.
type productState struct {
	Area       api.Area
	Name       string
	PriceCents int
	VATRate    int
	SupplierID uuid.UUID
	MinQty     int
	Variants   pq.StringArray `gorm:"type:text[]"`
	// IsOnSale is false if the product is archived or not sold at the pupil's school.
	IsOnSale bool
	// IsAlreadyHeld is true if the pupil has the product on order or marked as owned this school year.
	IsAlreadyHeld bool
}

type checkedLine struct {
	api.CartLine
	product  productState
	schoolID uuid.UUID
}

// validateCart checks the request against current data and returns the order's lines.
// lockedPupils are those of the request's pupils that are the parent's.
func validateCart(tx *gorm.DB, request api.CheckoutRequest, lockedPupils []family.Pupil, language i18n.Language) ([]order.NewLine, error) {
	lines, err := loadLines(tx, request.Lines, lockedPupils)
	if err != nil {
		return nil, err
	}
	err = cmp.Or(
		checkAvailability(lines),
		checkMinimums(lines),
		checkTotal(lines, request.ExpectedTotalCents, language),
		checkDuplicates(lines),
	)
	orderLines := make([]order.NewLine, len(lines))
	for index, line := range lines {
		orderLines[index] = order.NewLine{
			Position: index, ProductID: line.ProductID, PupilID: line.PupilID, Variant: line.Variant, Qty: line.Qty,
			PupilSchoolID: line.schoolID, SupplierID: line.product.SupplierID, Name: line.product.Name,
			UnitCents: line.product.PriceCents, VATRate: line.product.VATRate,
		}
	}
	return orderLines, err
}

func loadLines(tx *gorm.DB, cartLines []api.CartLine, lockedPupils []family.Pupil) ([]checkedLine, error) {
	schoolIDs := make([]uuid.UUID, len(cartLines))
	for index, line := range cartLines {
		pupilIndex := slices.IndexFunc(lockedPupils, func(pupil family.Pupil) bool { return pupil.ID == line.PupilID })
		if pupilIndex < 0 {
			return nil, apperror.ErrNotFound
		}
		schoolIDs[index] = lockedPupils[pupilIndex].SchoolID
	}
	pupilIDs, productIDs := listLineIDs(cartLines)
	products, err := database.ScanAll[productState](tx.Raw(`
		SELECT products.area, products.name, products.price_cents, products.vat_rate, products.supplier_id,
			products.variants, coalesce(products.min_qty, 1) AS min_qty,
			NOT products.archived AND EXISTS (
				SELECT FROM product_schools WHERE product_id = input.product_id AND school_id = input.school_id
			) AS is_on_sale,
			products.area = 'book' AND EXISTS (
				SELECT FROM active_order_lines
				WHERE pupil_id = input.pupil_id AND product_id = input.product_id AND school_year = start_year
				UNION ALL
				SELECT FROM owned_marks
				WHERE pupil_id = input.pupil_id AND product_id = input.product_id AND school_year = start_year
			) AS is_already_held
		FROM unnest(CAST(? AS uuid[]), CAST(? AS uuid[]), CAST(? AS uuid[]))
			WITH ORDINALITY AS input (pupil_id, product_id, school_id, position)
		JOIN products ON products.id = input.product_id, current_school_year
		ORDER BY input.position`, pq.Array(pupilIDs), pq.Array(productIDs), pq.Array(schoolIDs)))
	if err != nil {
		return nil, err
	}
	if len(products) != len(cartLines) {
		return nil, apperror.ErrNotFound
	}
	lines := make([]checkedLine, len(cartLines))
	for index, line := range cartLines {
		lines[index] = checkedLine{CartLine: line, product: products[index], schoolID: schoolIDs[index]}
	}
	return lines, nil
}

func checkAvailability(lines []checkedLine) error {
	withdrawnLines := filterLines(lines, func(line checkedLine) bool { return !line.product.IsOnSale })
	invalidVariantLines := filterLines(lines, func(line checkedLine) bool {
		if len(line.product.Variants) == 0 {
			return line.Variant != ""
		}
		return !slices.Contains(line.product.Variants, line.Variant)
	})
	return cmp.Or(
		refuseLines(apperror.Conflict("item_unavailable"), withdrawnLines),
		refuseLines(apperror.Invalid("invalid_variant"), invalidVariantLines),
	)
}

// checkMinimums applies a pack's minimum per pupil, across the pack's variants.
func checkMinimums(lines []checkedLine) error {
	quantities := map[[2]uuid.UUID]int{}
	for _, line := range lines {
		quantities[[2]uuid.UUID{line.PupilID, line.ProductID}] += line.Qty
	}
	return refuseLines(apperror.Invalid("below_minimum"), filterLines(lines, func(line checkedLine) bool {
		return quantities[[2]uuid.UUID{line.PupilID, line.ProductID}] < line.product.MinQty
	}))
}

func checkTotal(lines []checkedLine, expectedTotalCents int, language i18n.Language) error {
	totalCents := 0
	for _, line := range lines {
		totalCents += line.Qty * line.product.PriceCents
	}
	if totalCents == expectedTotalCents {
		return nil
	}
	// A line sent without its expected price may be the one that changed.
	repricedLines := filterLines(lines, func(line checkedLine) bool {
		return line.ExpectedUnitCents == nil || *line.ExpectedUnitCents != line.product.PriceCents
	})
	prices := make([]string, len(repricedLines))
	for index, line := range repricedLines {
		prices[index] = line.product.Name + ": " + language.FormatMoney(line.product.PriceCents)
	}
	return apperror.Conflict("price_changed").
		WithParams(i18n.Params{"Prices": strings.Join(prices, "; "), "TotalCents": totalCents}).
		WithDetails(describeProblems(repricedLines))
}

func checkDuplicates(lines []checkedLine) error {
	return refuseLines(apperror.Conflict("duplicate_book"), filterLines(lines, func(line checkedLine) bool {
		isDuplicate := line.product.Area == api.AreaBook && (line.product.IsAlreadyHeld || line.Qty > 1)
		return isDuplicate && !line.ConfirmDuplicate
	}))
}

func filterLines(lines []checkedLine, matches func(checkedLine) bool) []checkedLine {
	return slices.DeleteFunc(slices.Clone(lines), func(line checkedLine) bool { return !matches(line) })
}

// refuseLines returns refusal naming lines, or nil if there are none.
func refuseLines(refusal *apperror.Error, lines []checkedLine) error {
	if len(lines) == 0 {
		return nil
	}
	names := make([]string, len(lines))
	for index, line := range lines {
		names[index] = line.product.Name
	}
	return refusal.
		WithParams(i18n.Params{"Names": strings.Join(names, ", "), "MinQty": lines[0].product.MinQty}).
		WithDetails(describeProblems(lines))
}

func describeProblems(lines []checkedLine) []api.CartLineProblem {
	problems := make([]api.CartLineProblem, len(lines))
	for index, line := range lines {
		problems[index] = api.CartLineProblem{
			ProductID: line.ProductID, PupilID: line.PupilID, Variant: line.Variant,
			Name: line.product.Name, PriceCents: line.product.PriceCents, MinQty: line.product.MinQty,
		}
	}
	return problems
}
