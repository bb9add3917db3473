package seed

import (
	"github.com/google/uuid"

	"cabas/api"
	"cabas/internal/database"
	"cabas/internal/fulfilment"
	"cabas/internal/order"
	"cabas/internal/payment"
	"cabas/internal/returns"
)

// pastReturn is an open request, made daysAgo days ago, for an item that another family at Monteverde bought.
type pastReturn struct {
	productName, variant string
	daysAgo              int
	input                api.ReturnInput
}

var pastReturns = []pastReturn{
	{"Short-sleeve polo", "10", 2, api.ReturnInput{Method: api.ReturnMethodShop, Kind: api.ReturnKindExchange, NewVariant: "12", Reason: "Too small"}},
	{"V-neck jumper", "12", 1, api.ReturnInput{Method: api.ReturnMethodShop, Kind: api.ReturnKindReturn, Reason: "Too big"}},
	{"School dictionary", "", 0, api.ReturnInput{Method: api.ReturnMethodShop, Kind: api.ReturnKindReturn, Reason: "No longer needed"}},
	{"Grey trousers", "8", 3, api.ReturnInput{Method: api.ReturnMethodParcel, Kind: api.ReturnKindExchange, NewVariant: "10", Reason: "Too small"}},
	// This supplier handles no returns, so the request waits for an administrator.
	{"School backpack", "", 1, api.ReturnInput{Method: api.ReturnMethodParcel, Kind: api.ReturnKindReturn, Reason: "Damaged or faulty · The main zip is stuck"}},
}

func (s *seeder) seedReturns() error {
	for index, past := range pastReturns {
		parentID, lineID, err := s.deliverToMonteverdeFamily(index, past.productName, past.variant)
		if err != nil {
			return err
		}
		past.input.OrderLineID, past.input.Qty = lineID, 1
		if _, err := returns.Create(s.rewindClock(past.daysAgo), parentID, past.input); err != nil {
			return err
		}
	}
	if err := s.seedProblem(); err != nil {
		return err
	}
	return s.seedFinishedRefund()
}

func (s *seeder) seedProblem() error {
	parentID, lineID, err := s.deliverToMonteverdeFamily(len(pastReturns), "Steel water bottle", "")
	if err != nil {
		return err
	}
	input := api.OrderProblemInput{Kind: api.OrderProblemKindFaulty, Description: "The lid leaks, however tightly it is closed."}
	_, err = fulfilment.ReportProblem(s.rewindClock(1), parentID, lineID, input)
	return err
}

// seedFinishedRefund returns Lucía's skirt, and leaves the polo of the same order returnable.
func (s *seeder) seedFinishedRefund() error {
	lineID, err := database.ScanOne[uuid.UUID](s.tx.Raw(
		`SELECT id FROM order_lines WHERE pupil_id = ? AND name = 'Tartan skirt'`, s.pupils["Lucía Ferrer"]))
	if err != nil {
		return err
	}
	request, err := returns.Create(s.rewindClock(6), s.accounts["parent"], api.ReturnInput{
		OrderLineID: lineID, Qty: 1, Kind: api.ReturnKindReturn, Method: api.ReturnMethodParcel, Reason: "Too big",
	})
	if err != nil {
		return err
	}
	supplier := order.NewSupplierActor(s.suppliers["Textil Norte"])
	if err := returns.Approve(s.rewindClock(5), supplier, request.ID, ""); err != nil {
		return err
	}
	if err := returns.Receive(s.rewindClock(3), supplier, request.ID); err != nil {
		return err
	}
	return s.confirmRefund(lineID)
}

// confirmRefund does the refund job's work in the past, so that the job sends no mail after the seed.
func (s *seeder) confirmRefund(lineID uuid.UUID) error {
	charge, err := database.ScanOne[payment.Charge](s.tx.Raw(`
		UPDATE refunds SET status = 'refunded', refunded_at = refunds.created_at FROM payments
		WHERE order_line_id = ? AND payments.id = refunds.payment_id
		RETURNING payments.payment_ref, refunds.amount_cents`, lineID))
	if err != nil {
		return err
	}
	_, err = s.gateway.Refund(s.tx.Statement.Context, charge.PaymentRef, charge.AmountCents)
	return err
}

// deliverToMonteverdeFamily gives the familyIndex-th other family at Monteverde a delivered one-line order.
func (s *seeder) deliverToMonteverdeFamily(familyIndex int, productName, variant string) (parentID, lineID uuid.UUID, err error) {
	other := describeOtherFamily(familyIndex * len(schoolNames))
	lines := []api.CartLine{s.newLine(other.pupilName, productName, variant, 1)}
	orderID, err := s.placeOrder(pastOrder{other.parentLocalPart, 8 + familyIndex, api.OrderStatusDelivered, lines})
	if err != nil {
		return uuid.Nil, uuid.Nil, err
	}
	lineID, err = database.ScanOne[uuid.UUID](s.tx.Raw(`SELECT id FROM order_lines WHERE order_id = ?`, orderID))
	return s.accounts[other.parentLocalPart], lineID, err
}
