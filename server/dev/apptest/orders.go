package apptest

import (
	"net/url"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/internal/alert"
	"cabas/internal/fulfilment"
	"cabas/internal/order"
)

// GetAdminActor returns the fixture's administrator as the actor of an order function.
func (f *Fixture) GetAdminActor() order.Actor { return order.NewAccountActor(f.Admin.ID) }

// PlaceShippedOrder returns an order of the fixture's parent whose lines are all shipped.
func (f *Fixture) PlaceShippedOrder(lines ...api.CartLine) api.Order {
	f.T.Helper()
	placed := f.Parent.PlaceOrder(lines...)
	// This order's mail must not arrive after the mail that a test goes on to read.
	f.WaitForJobs()
	f.ShipLines(placed.ID, placed.Lines...)
	f.WaitForJobs()
	return f.Parent.GetOrder(placed.ID)
}

// PlaceDeliveredOrder returns an order of the fixture's parent whose lines are all delivered.
func (f *Fixture) PlaceDeliveredOrder(lines ...api.CartLine) api.Order {
	f.T.Helper()
	shipped := f.PlaceShippedOrder(lines...)
	f.Parent.Post("/orders/"+shipped.ID.String()+"/delivery", JSON{"lineIds": listLineIDs(shipped.Lines)}).RequireSuccess()
	return f.Parent.GetOrder(shipped.ID)
}

// ShipLines marks lines shipped as the administrator.
func (f *Fixture) ShipLines(orderID uuid.UUID, lines ...api.OrderLine) {
	f.T.Helper()
	shipment := fulfilment.Shipment{LineIDs: listLineIDs(lines), Tracking: "PQ4K 8820"}
	require.NoError(f.T, fulfilment.MarkShipped(f.DB, f.GetAdminActor(), orderID, shipment))
}

// SubmitSupplierForm posts form to the link in the last mail that the fixture's supplier got.
func (f *Fixture) SubmitSupplierForm(form url.Values) Response {
	f.T.Helper()
	return f.NewClient().PostForm(f.GetLastMail(f.Supplier.NoticeEmail).GetLinkPath(), form)
}

// SumRefundedCents waits for the queued refunds and returns all that the gateway has paid back.
func (s *Server) SumRefundedCents() int {
	s.T.Helper()
	s.WaitForJobs()
	refundedCents := 0
	for _, entry := range s.ListCharges() {
		refundedCents += entry.RefundedCents
	}
	return refundedCents
}

// HasOpenAlert reports whether any subject has an open alert of a kind.
func (s *Server) HasOpenAlert(kind alert.Kind) bool {
	s.T.Helper()
	return s.CountRows("alerts WHERE kind = ? AND resolved_at IS NULL", kind) > 0
}

// NewReturnInput returns the request for a refund of one unit of line.
func NewReturnInput(line api.OrderLine, method api.ReturnMethod) api.ReturnInput {
	input := api.ReturnInput{OrderLineID: line.ID, Qty: 1, Reason: "Too small", Kind: api.ReturnKindReturn, Method: method}
	if method == api.ReturnMethodPickup {
		input.PickupAddress = &api.Address{Line1: "Calle del Pino 3", City: "Barcelona", Postcode: "08021", Province: "Barcelona"}
	}
	return input
}

// RequestReturn sends a return request that must not be refused.
func (p *Parent) RequestReturn(input api.ReturnInput) api.ReturnRequest {
	p.server.T.Helper()
	return Decode[api.ReturnRequest](p.Post("/returns", input))
}

// GetReturn returns one of the parent's return requests.
func (p *Parent) GetReturn(requestID uuid.UUID) api.ReturnRequest {
	p.server.T.Helper()
	return Decode[api.ReturnRequest](p.Get("/returns/" + requestID.String()))
}

// ReportProblem reports a problem with all of a line's units.
func (p *Parent) ReportProblem(line api.OrderLine, kind api.OrderProblemKind) api.OrderProblem {
	p.server.T.Helper()
	return Decode[api.OrderProblem](p.Post("/order-lines/"+line.ID.String()+"/problems", api.OrderProblemInput{Kind: kind}))
}

func listLineIDs(lines []api.OrderLine) []uuid.UUID {
	lineIDs := make([]uuid.UUID, len(lines))
	for index, line := range lines {
		lineIDs[index] = line.ID
	}
	return lineIDs
}
