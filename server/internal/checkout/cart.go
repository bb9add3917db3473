package checkout

import (
	"crypto/sha256"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/i18n"
)

const maxQty = 99

// mergeLines adds up the lines that have the same pupil, product and variant.
func mergeLines(lines []api.CartLine) ([]api.CartLine, error) {
	var merged []api.CartLine
	for _, line := range lines {
		index := slices.IndexFunc(merged, func(other api.CartLine) bool {
			return other.PupilID == line.PupilID && other.ProductID == line.ProductID && other.Variant == line.Variant
		})
		if index < 0 {
			merged = append(merged, line)
			continue
		}
		merged[index].Qty += line.Qty
		merged[index].ConfirmDuplicate = merged[index].ConfirmDuplicate || line.ConfirmDuplicate
		if merged[index].Qty > maxQty {
			return nil, apperror.Invalid("quantity_too_large").WithParams(i18n.Params{"MaxQty": maxQty})
		}
	}
	return merged, nil
}

// hashCart identifies what is bought, for whom, where to and for how much, whatever the lines' order.
func hashCart(request api.CheckoutRequest) string {
	lineKeys := make([]string, len(request.Lines))
	for index, line := range request.Lines {
		lineKeys[index] = fmt.Sprintf("%s %s %q %d", line.PupilID, line.ProductID, line.Variant, line.Qty)
	}
	slices.Sort(lineKeys)
	return fmt.Sprintf("%x", sha256.Sum256(fmt.Append(nil, request.AddressID, request.ExpectedTotalCents, lineKeys)))
}

func listLineIDs(lines []api.CartLine) (pupilIDs, productIDs []uuid.UUID) {
	for _, line := range lines {
		pupilIDs = append(pupilIDs, line.PupilID)
		productIDs = append(productIDs, line.ProductID)
	}
	return pupilIDs, productIDs
}
