package adminorder

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/checkout"
	"cabas/internal/fulfilment"
	"cabas/internal/order"
	"cabas/internal/payment"
	"cabas/internal/returns"
)

var errUnknownDecision = apperror.InvalidField("decision", "unknown")

// DecideProblem closes a reported problem.
func DecideProblem(db *gorm.DB, actor order.Actor, problemID uuid.UUID, input api.ProblemDecisionInput) error {
	switch input.Decision {
	case api.ProblemDecisionRefund:
		return fulfilment.RefundProblem(db, actor, problemID, input.Reply)
	case api.ProblemDecisionResend:
		return fulfilment.ResendProblem(db, actor, problemID, input.Reply)
	case api.ProblemDecisionDecline:
		return fulfilment.DeclineProblem(db, actor, problemID, input.Reply)
	}
	return errUnknownDecision
}

// DecideReturn moves a return request on, whoever handles it.
func DecideReturn(db *gorm.DB, actor order.Actor, requestID uuid.UUID, input api.ReturnDecisionInput) error {
	switch input.Decision {
	case api.ReturnDecisionApprove:
		return returns.Approve(db, actor, requestID, input.Reply)
	case api.ReturnDecisionReject:
		return returns.Reject(db, actor, requestID, input.Reply)
	case api.ReturnDecisionReceive:
		return returns.Receive(db, actor, requestID)
	case api.ReturnDecisionRefundHeld:
		return returns.RefundHeld(db, actor, requestID)
	}
	return errUnknownDecision
}

// DecidePayment resolves a pending payment for the administrator accountID.
func DecidePayment(db *gorm.DB, gateway payment.Gateway, accountID, paymentID uuid.UUID, decision api.PaymentDecision) (err error) {
	switch decision {
	case api.PaymentDecisionRequery:
		_, err = checkout.RequeryPayment(db, gateway, accountID, paymentID)
	case api.PaymentDecisionMarkPaid:
		_, err = checkout.MarkPaid(db, accountID, paymentID)
	case api.PaymentDecisionMarkNotPaid:
		_, err = checkout.MarkNotPaid(db, accountID, paymentID)
	default:
		err = errUnknownDecision
	}
	return err
}

// DecideRefund resolves a refused or unknown refund for the administrator accountID.
func DecideRefund(db *gorm.DB, gateway payment.Gateway, accountID, refundID uuid.UUID, decision api.RefundDecision) error {
	switch decision {
	case api.RefundDecisionMarkRefunded:
		return payment.MarkRefunded(db, accountID, refundID)
	case api.RefundDecisionRetry:
		return payment.RetryRefund(db, gateway, accountID, refundID)
	}
	return errUnknownDecision
}
