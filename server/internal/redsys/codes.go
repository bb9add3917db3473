package redsys

import (
	"cmp"
	"slices"
	"strconv"

	"cabas/internal/payment"
)

const (
	maxApprovedCode = 99
	refundedCode    = 900
)

// undecidedCodes say that the cardholder or the issuer is still at work (8xxx, 9998, 9999), or that a
// repeated form was refused (913, 9051), which says nothing about the first.
var undecidedCodes = []int{913, 8102, 8210, 8220, 9051, 9998, 9999}

// internalErrorCodes are the bank's own failures, after which a refund may or may not have been made.
var internalErrorCodes = []string{"SIS0001", "SIS0002", "SIS0034", "SIS0035", "SIS0038"}

// declineCodes maps Ds_Response to the message decline.<code>. Any other decline is "declined".
var declineCodes = map[int]string{
	101:  "card_expired",
	102:  "card_blocked",
	106:  "card_blocked",
	116:  "insufficient_funds",
	125:  "card_not_supported",
	129:  "card_details",
	180:  "card_not_supported",
	184:  "authentication_failed",
	191:  "card_details",
	195:  "authentication_failed",
	202:  "card_blocked",
	909:  "bank_unavailable",
	912:  "bank_unavailable",
	9078: "card_not_supported",
	9912: "bank_unavailable",
	9915: "cancelled",
}

// parseResponseCode reports false while the operation has no final result.
func (o operation) parseResponseCode() (code int, isDecided bool) {
	code, err := strconv.Atoi(o.ResponseCode)
	return code, err == nil && code >= 0 && !slices.Contains(undecidedCodes, code)
}

func (o operation) toChargeResult() payment.ChargeResult {
	code, isDecided := o.parseResponseCode()
	switch {
	case !isDecided:
		return payment.ChargeResult{Outcome: payment.OutcomePending}
	case code <= maxApprovedCode:
		return payment.ChargeResult{Outcome: payment.OutcomeApproved, ApprovedCents: &o.AmountCents}
	default:
		return payment.ChargeResult{Outcome: payment.OutcomeDeclined, DeclineCode: cmp.Or(declineCodes[code], "declined")}
	}
}
