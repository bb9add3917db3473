package redsys

import (
	"cmp"
	"fmt"
	"slices"
	"strconv"

	"cabas/internal/payment"
)

const (
	maxApprovedCode = 99
	refundedCode    = "0900"
)

// undecidedCodes say that authentication or a transfer is in progress (8xxx, 9930, 9998, 9999), or that a
// repeated form was refused (913, 9051), which says nothing about the first.
var undecidedCodes = []int{913, 8102, 8210, 8220, 9051, 9930, 9998, 9999}

// refundRefusalCodes prove that no refund was made. A refused refund is retried without a query, so any other
// code, such as one of the bank's internal errors, leaves the outcome unknown.
var refundRefusalCodes = []string{
	"0101", "0102", "0125", "0172", "0173", "0174", "0180", "0190", "0202", // The issuer's denials.
	"0904", "SIS0026", "SIS0027", "SIS0028", "SIS0040", "SIS0041", "SIS0042", // The terminal's settings.
	"0950", "SIS0214", "SIS0268", "SIS0274", // Refunds are not allowed.
	"SIS0054", "SIS0055", "SIS0056", "SIS0057", // No charge covers the amount.
	"SIS0295", // A repeated operation, which may be retried after a minute.
}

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
	9064: "card_details",
	9071: "card_expired",
	9078: "card_not_supported",
	9093: "card_details",
	9253: "card_details",
	9909: "bank_unavailable",
	9912: "bank_unavailable",
	9915: "cancelled",
	9929: "cancelled",
}

// toRefundResult returns an error if the outcome is unknown.
func (o operation) toRefundResult() (payment.RefundResult, error) {
	switch paddedCode := fmt.Sprintf("%04s", o.ResponseCode); {
	case paddedCode == refundedCode:
		return payment.RefundResult{IsRefunded: true}, nil
	case slices.Contains(refundRefusalCodes, paddedCode):
		return payment.RefundResult{RefusalCode: o.ResponseCode}, nil
	}
	return payment.RefundResult{}, fmt.Errorf("refund is inconclusive with code=%.20q", o.ResponseCode)
}

func (o operation) toChargeResult() payment.ChargeResult {
	code, err := strconv.Atoi(o.ResponseCode)
	switch {
	case err != nil || code < 0 || slices.Contains(undecidedCodes, code):
		return payment.ChargeResult{Outcome: payment.OutcomePending}
	case code <= maxApprovedCode:
		return payment.ChargeResult{Outcome: payment.OutcomeApproved, ApprovedCents: &o.AmountCents}
	default:
		return payment.ChargeResult{Outcome: payment.OutcomeDeclined, DeclineCode: cmp.Or(declineCodes[code], "declined")}
	}
}
