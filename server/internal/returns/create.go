// Package returns takes a return or exchange from the buyer's request to its refund or replacement line.
// Suppliers, shop staff and administrators all decide through the same functions.
package returns

import (
	"cmp"
	"encoding/json"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/fulfilment"
	"cabas/internal/i18n"
	"cabas/internal/licence"
	"cabas/internal/order"
)

// Create opens a buyer's request and tells whoever handles it.
func Create(db *gorm.DB, parentID uuid.UUID, input api.ReturnInput) (created api.ReturnRequest, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		locked, line, err := fulfilment.LockBuyerLine(tx, parentID, input.OrderLineID)
		if err != nil {
			return err
		}
		state, err := database.ScanOne[lineState](selectLineStates(tx).Where("lines.id = ?", line.ID))
		if err != nil {
			return err
		}
		if err := validateInput(input, state, tx.NowFunc()); err != nil {
			return err
		}
		requestID, err := insertRequest(tx, locked, line, state, input)
		if err != nil {
			return err
		}
		claim, err := fulfilment.ClaimUnits(tx, locked, line, input.Qty)
		if err != nil {
			return err
		}
		if err := licence.HoldUnits(tx, claim.Licences, requestID); err != nil {
			return err
		}
		if err := announceRequest(tx, requestID, order.NewAccountActor(parentID)); err != nil {
			return err
		}
		created, err = GetByID(tx, requestID)
		return err
	})
	return created, err
}

func validateInput(input api.ReturnInput, state lineState, now time.Time) error {
	if input.Method == api.ReturnMethodPickup && input.PickupAddress == nil {
		return apperror.Invalid("pickup_address_required").WithField("pickupAddress", "required")
	}
	if refusal := state.findRefusal(now); refusal != nil {
		return refusal
	}
	isExchange := input.Kind == api.ReturnKindExchange
	switch {
	case input.Qty > state.getReturnableQty():
		return apperror.Conflict("return_qty_exceeded").
			WithParams(i18n.Params{"MaxQty": state.getReturnableQty()}).WithField("qty", "too_large")
	case !slices.Contains(state.listMethods(), input.Method):
		return apperror.Conflict("return_shop_unavailable").WithField("method", "unknown")
	case isExchange && state.IsArchived:
		return apperror.Conflict("exchange_unavailable")
	case isExchange && input.NewVariant != "" && !slices.Contains(state.Variants, input.NewVariant):
		return apperror.InvalidField("newVariant", "unknown")
	}
	return nil
}

// insertRequest ignores a newVariant or pickupAddress that the kind or method has no use for. A pickup
// address without a name or phone gets the buyer's, which the courier needs.
func insertRequest(tx *gorm.DB, locked order.Locked, line order.Line, state lineState, input api.ReturnInput) (uuid.UUID, error) {
	pickupAddress, err := json.Marshal(input.PickupAddress)
	if err != nil {
		return uuid.Nil, err
	}
	return database.ScanOne[uuid.UUID](tx.Raw(`
		INSERT INTO return_requests (order_line_id, school_id, qty, reason, kind, new_variant, method, pickup_address,
			handler, status, created_at)
		SELECT @lineID, @schoolID, @qty, @reason, @kind, CASE WHEN @kind = 'exchange' THEN @newVariant END, @method,
			CASE WHEN @method = 'pickup' THEN
				jsonb_build_object('recipientName', full_name, 'phone', phone) || CAST(@pickupAddress AS jsonb)
			END,
			@handler, 'requested', @now
		FROM accounts WHERE id = @parentID
		RETURNING id`,
		database.Args{
			"lineID": line.ID, "schoolID": state.SchoolID, "qty": input.Qty, "reason": strings.TrimSpace(input.Reason),
			"kind": input.Kind, "newVariant": cmp.Or(input.NewVariant, line.Variant), "method": input.Method,
			"pickupAddress": string(pickupAddress), "handler": state.chooseHandler(input.Method),
			"parentID": locked.ParentID, "now": tx.NowFunc(),
		}))
}

func announceRequest(tx *gorm.DB, requestID uuid.UUID, buyer order.Actor) error {
	request, err := lockRequest(tx, requestID)
	if err != nil {
		return err
	}
	if err := request.recordAction(tx, buyer, api.ReturnStatusRequested); err != nil {
		return err
	}
	if err := request.notifyBuyer(tx, "return_requested", ""); err != nil {
		return err
	}
	if request.Handler == api.ReturnHandlerAdmin {
		return request.raiseAlert(tx, AlertAwaitingAdmin)
	}
	return request.askSupplier(tx, fulfilment.NoticeReturnApproval)
}
