package fulfilment

import (
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/i18n"
	"cabas/internal/order"
)

const maxTrackingLength = 200

var (
	// ErrLineNotOpen refuses a line that is not waiting to be shipped.
	ErrLineNotOpen   = apperror.Conflict("line_not_open")
	errNoLinesChosen = apperror.Invalid("no_lines_chosen")
)

// Shipment is some of an order's lines with their tracking text.
type Shipment struct {
	LineIDs  []uuid.UUID
	Tracking string
}

// ConfirmShipment consumes a link and marks the chosen lines shipped. It returns the number of lines
// left, for which the supplier is mailed a new link.
func ConfirmShipment(db *gorm.DB, token string, shipment Shipment) (remainingCount int, err error) {
	err = AnswerNotice(db, token, NoticeShipment, func(tx *gorm.DB, locked order.Locked, notice Notice) error {
		lines, err := listChosenLines(tx, notice, shipment.LineIDs)
		if err != nil {
			return err
		}
		if err := shipLines(tx, locked, order.NewSupplierActor(notice.SupplierID), lines, shipment.Tracking); err != nil {
			return err
		}
		if err := ConsumeLinks(tx, notice.ID); err != nil {
			return err
		}
		if remainingCount = len(notice.Lines) - len(lines); remainingCount == 0 {
			return nil
		}
		return ResendNotice(tx, notice.ID)
	})
	return remainingCount, err
}

// MarkShipped records a shipment without a supplier's link.
func MarkShipped(db *gorm.DB, actor order.Actor, orderID uuid.UUID, shipment Shipment) error {
	return changeLines(db, orderID, shipment.LineIDs, func(tx *gorm.DB, locked order.Locked, lines []order.Line) error {
		return shipLines(tx, locked, actor, lines, shipment.Tracking)
	})
}

// listChosenLines returns the lines that a supplier chose, all of which must be open lines of the notice.
func listChosenLines(tx *gorm.DB, notice Notice, lineIDs []uuid.UUID) ([]order.Line, error) {
	if len(lineIDs) == 0 {
		return nil, errNoLinesChosen
	}
	openLineIDs := notice.listLineIDs()
	if slices.ContainsFunc(lineIDs, func(lineID uuid.UUID) bool { return !slices.Contains(openLineIDs, lineID) }) {
		return nil, ErrLineNotOpen
	}
	return order.ListLines(tx, notice.OrderID, lineIDs)
}

func shipLines(tx *gorm.DB, locked order.Locked, actor order.Actor, lines []order.Line, tracking string) error {
	tracking = strings.TrimSpace(tracking)
	switch {
	case tracking == "":
		return apperror.Invalid("tracking_required").WithField("tracking", "required")
	case utf8.RuneCountInString(tracking) > maxTrackingLength:
		return apperror.Invalid("tracking_too_long").
			WithParams(i18n.Params{"MaxLength": maxTrackingLength}).WithField("tracking", "too_long")
	case slices.ContainsFunc(lines, func(line order.Line) bool { return !line.IsAwaitingShipment() }):
		return ErrLineNotOpen
	}
	lineIDs := order.ListLineIDs(lines)
	transition := order.Transition{LineIDs: lineIDs, Status: api.OrderStatusShipped, Tracking: &tracking}
	if _, err := order.ApplyTransition(tx, locked, transition); err != nil {
		return err
	}
	if err := order.RecordAction(tx, locked, actor, api.OrderActionKindShipped, lineIDs...); err != nil {
		return err
	}
	if err := closeFinishedNotices(tx, locked); err != nil {
		return err
	}
	supplierNames := joinDistinct(lines, func(line order.Line) string { return line.SupplierName })
	return order.NotifyBuyer(tx, locked, "order_shipped", i18n.Params{"SupplierName": supplierNames, "Tracking": tracking})
}

// joinDistinct lists the different values that getText gives for lines.
func joinDistinct(lines []order.Line, getText func(order.Line) string) string {
	var texts []string
	for _, line := range lines {
		if text := getText(line); !slices.Contains(texts, text) {
			texts = append(texts, text)
		}
	}
	return strings.Join(texts, ", ")
}
