package returns

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/calendar"
	"cabas/internal/database"
	"cabas/internal/i18n"
	"cabas/internal/order"
)

// lineState is what decides whether and how one order line can be returned.
type lineState struct {
	ID           uuid.UUID
	LineStatus   api.OrderStatus
	DeliveredAt  *time.Time
	UnclaimedQty int
	// ViewedQty counts the unclaimed units whose licence code was viewed.
	ViewedQty       int
	UnitRefundCents int
	Variants        []string `gorm:"serializer:json"`
	IsArchived      bool
	SchoolID        uuid.UUID
	ShopEnabled     bool
	HandlesReturns  bool
}

// ListOptions returns, by line id, whether and how each of an order's lines can be returned now.
func ListOptions(db *gorm.DB, orderID uuid.UUID, language i18n.Language) (map[uuid.UUID]api.ReturnOptions, error) {
	states, err := database.ScanAll[lineState](selectLineStates(db).Where("lines.order_id = ?", orderID))
	now := db.NowFunc()
	optionsByLineID := make(map[uuid.UUID]api.ReturnOptions, len(states))
	for _, state := range states {
		options := api.ReturnOptions{
			LastReturnDate: state.getLastReturnDate(now.Location()), CanExchange: !state.IsArchived,
			Variants: state.Variants, Methods: state.listMethods(), HandlesReturns: state.HandlesReturns,
			UnitRefundCents: state.UnitRefundCents,
		}
		if refusal := state.findRefusal(now); refusal != nil {
			options.ReturnDisabledReason = new(refusal.TranslateMessage(language))
		} else {
			options.CanReturn, options.ReturnableQty = true, state.getReturnableQty()
		}
		optionsByLineID[state.ID] = options
	}
	return optionsByLineID, err
}

func selectLineStates(db *gorm.DB) *gorm.DB {
	return db.Table("order_lines lines").
		Select(`lines.id, lines.line_status, lines.delivered_at, lines.qty - lines.claimed_qty AS unclaimed_qty,
			paid.unit_cents AS unit_refund_cents, to_json(products.variants) AS variants, products.archived AS is_archived,
			pupils.school_id, schools.shop_enabled, suppliers.handles_returns, (
				SELECT count(*) FROM licences
				WHERE order_line_id = lines.id AND viewed_at IS NOT NULL AND voided_at IS NULL AND return_request_id IS NULL
			) AS viewed_qty`).
		Joins(`JOIN order_lines paid ON paid.id = coalesce(lines.original_line_id, lines.id)
			JOIN products ON products.id = lines.product_id
			JOIN suppliers ON suppliers.id = lines.supplier_id
			JOIN pupils ON pupils.id = lines.pupil_id
			JOIN schools ON schools.id = pupils.school_id`)
}

// findRefusal returns the reason why no unit of the line can be returned, or nil.
func (state lineState) findRefusal(now time.Time) *apperror.Error {
	lastReturnDate := state.getLastReturnDate(now.Location())
	switch {
	case state.LineStatus == api.OrderStatusCancelled:
		return apperror.Conflict("return_line_cancelled")
	case lastReturnDate == nil:
		return apperror.Conflict("return_not_delivered").WithParams(i18n.Params{"DayCount": order.ReturnWindowDays})
	case state.UnclaimedQty == 0:
		return apperror.Conflict("return_nothing_left")
	case calendar.DateOf(now).After(*lastReturnDate):
		return apperror.Conflict("return_window_closed").WithParams(i18n.Params{"Date": *lastReturnDate})
	case state.getReturnableQty() == 0:
		return apperror.Conflict("return_code_viewed")
	}
	return nil
}

func (state lineState) getReturnableQty() int { return state.UnclaimedQty - state.ViewedQty }

// getLastReturnDate returns nil until the line is delivered.
func (state lineState) getLastReturnDate(location *time.Location) *calendar.Date {
	if state.DeliveredAt == nil {
		return nil
	}
	return new(calendar.DateOf(state.DeliveredAt.In(location)).AddDays(order.ReturnWindowDays))
}

func (state lineState) listMethods() []api.ReturnMethod {
	if state.ShopEnabled {
		return []api.ReturnMethod{api.ReturnMethodShop, api.ReturnMethodParcel, api.ReturnMethodPickup}
	}
	return []api.ReturnMethod{api.ReturnMethodParcel, api.ReturnMethodPickup}
}

func (state lineState) chooseHandler(method api.ReturnMethod) api.ReturnHandler {
	switch {
	case method == api.ReturnMethodShop:
		return api.ReturnHandlerShop
	case state.HandlesReturns:
		return api.ReturnHandlerSupplier
	}
	return api.ReturnHandlerAdmin
}
