package adminorder

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
	"cabas/internal/fulfilment"
	"cabas/internal/i18n"
	"cabas/internal/order"
	"cabas/internal/orderdetail"
)

// Get returns any order with its buyer, notices and licences, and the record of who acted on it.
func Get(db *gorm.DB, orderID uuid.UUID, language i18n.Language) (detail api.AdminOrder, err error) {
	if detail.Order, err = orderdetail.GetByID(db, orderID, language); err != nil {
		return detail, err
	}
	orderPayment, err := scanPayment(db, "orders.id = ?", orderID)
	if err != nil {
		return detail, err
	}
	detail.PaymentID, detail.Buyer = orderPayment.ID, orderPayment.Buyer
	detail.HasUnresolvedRefund = slices.ContainsFunc(orderPayment.Refunds, func(refund api.AdminRefund) bool {
		return refund.Status == api.AdminRefundStatusRefused || refund.Status == api.AdminRefundStatusUnknown
	})
	if detail.Notices, err = fulfilment.ListNotices(db, orderID); err != nil {
		return detail, err
	}
	if detail.Licences, err = listLicences(db, orderID); err != nil {
		return detail, err
	}
	detail.Actions, err = order.ListActions(db, orderID)
	return detail, err
}

// GetPayment returns any payment with its refunds and the record of who acted on them.
func GetPayment(db *gorm.DB, paymentID uuid.UUID) (api.AdminPayment, error) {
	return scanPayment(db, "payments.id = ?", paymentID)
}

func scanPayment(db *gorm.DB, condition string, id uuid.UUID) (api.AdminPayment, error) {
	return database.ScanOne[api.AdminPayment](db.Raw(`
		SELECT payments.id, payments.payment_ref, payments.amount_cents, payments.status, payments.created_at,
			orders.id AS order_id, orders.number AS order_number,
			json_build_object(
				'id', buyers.id, 'fullName', buyers.full_name, 'email', buyers.email, 'phone', buyers.phone) AS buyer,
			to_json(ARRAY(
				SELECT json_build_object(
					'id', refunds.id, 'name', lines.name, 'amountCents', refunds.amount_cents, 'status', refunds.status,
					'refusalCode', refunds.refusal_code, 'createdAt', refunds.created_at)
				FROM refunds LEFT JOIN order_lines lines ON lines.id = refunds.order_line_id
				WHERE refunds.payment_id = payments.id ORDER BY refunds.created_at, refunds.id
			)) AS refunds,
			to_json(ARRAY(
				SELECT json_build_object('kind', actions.kind, 'actorName', actors.full_name, 'createdAt', actions.created_at)
				FROM payment_actions actions JOIN accounts actors ON actors.id = actions.account_id
				WHERE actions.payment_id = payments.id ORDER BY actions.id
			)) AS actions
		FROM payments
		JOIN accounts buyers ON buyers.id = payments.parent_id
		LEFT JOIN orders ON orders.payment_ref = payments.payment_ref
		WHERE `+condition, id))
}

func listLicences(db *gorm.DB, orderID uuid.UUID) ([]api.AdminLicence, error) {
	return database.ScanAll[api.AdminLicence](db.Raw(`
		SELECT licences.id, licences.order_line_id, licences.viewed_at, right(codes.code, 4) AS code_suffix,
			codes.id IS NOT NULL AND licences.return_request_id IS NULL AS can_replace
		FROM order_lines lines
		JOIN licences ON licences.order_line_id = lines.id
		LEFT JOIN licence_codes codes ON codes.id = licences.code_id
		WHERE lines.order_id = ? AND licences.voided_at IS NULL
		ORDER BY lines.position, licences.id`, orderID))
}
