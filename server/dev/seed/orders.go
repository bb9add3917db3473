package seed

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/dev/fakegateway"
	"cabas/internal/booklist"
	"cabas/internal/checkout"
	"cabas/internal/family"
	"cabas/internal/i18n"
	"cabas/internal/order"
)

// pastOrder is an order that was paid daysAgo days ago and has since reached status.
type pastOrder struct {
	parentLocalPart string
	daysAgo         int
	status          api.OrderStatus
	lines           []api.CartLine
}

func (s *seeder) seedOrders() error {
	orders := []pastOrder{
		{"parent", 19, api.OrderStatusDelivered, s.listRequiredBooks("Nora Ferrer", "ESO 2")[:3]},
		{"parent", 12, api.OrderStatusDelivered, []api.CartLine{
			s.newLine("Lucía Ferrer", "Short-sleeve polo", "8", 1),
			s.newLine("Lucía Ferrer", "Tartan skirt", "8", 1),
		}},
		{"parent", 2, api.OrderStatusShipped, s.listRequiredBooks("Marc Ferrer", "Primary 1")},
		{"parent", 1, api.OrderStatusSentToSupplier, []api.CartLine{
			s.newLine("Marc Ferrer", "Primary class pack", "", 2),
			s.newLine("Nora Ferrer", "Scientific calculator", "", 1),
			s.newLine("Nora Ferrer", "Track jacket", "14", 1),
		}},
	}
	for index := range otherFamilyCount {
		other := describeOtherFamily(index)
		// The share of families who have bought falls from school to school.
		if index/len(schoolNames)+index%len(schoolNames)/2 > 6 {
			continue
		}
		daysAgo, status := (index*index+index/3)%14, api.OrderStatusDelivered
		if daysAgo < 5 {
			status = api.OrderStatusSentToSupplier
		}
		orders = append(orders, pastOrder{other.parentLocalPart, daysAgo, status, s.listRequiredBooks(other.pupilName, other.yearGroup)})
	}

	slices.SortStableFunc(orders, func(a, b pastOrder) int { return b.daysAgo - a.daysAgo })
	for _, past := range orders {
		if _, err := s.placeOrder(past); err != nil {
			return err
		}
	}
	return booklist.AddOwnedMark(s.tx, s.accounts["parent"], s.pupils["Nora Ferrer"], s.products["Lengua ESO 2"].ID)
}

func (s *seeder) newLine(pupilName, productName, variant string, qty int) api.CartLine {
	product := s.products[productName]
	return api.CartLine{
		PupilID: s.pupils[pupilName], ProductID: product.ID, Variant: variant, Qty: qty, ExpectedUnitCents: &product.PriceCents,
	}
}

func (s *seeder) listRequiredBooks(pupilName, yearGroup string) []api.CartLine {
	var lines []api.CartLine
	for _, subject := range subjects {
		if subject.isRequired {
			lines = append(lines, s.newLine(pupilName, subject.title+" "+strings.TrimPrefix(yearGroup, "Primary "), "", 1))
		}
	}
	return lines
}

// placeOrder pays for an order, moves it to its status and returns its id.
func (s *seeder) placeOrder(past pastOrder) (uuid.UUID, error) {
	parentID := s.accounts[past.parentLocalPart]
	addresses, err := family.ListAddresses(s.tx, parentID)
	if err != nil {
		return uuid.Nil, err
	}
	request := api.CheckoutRequest{
		IdempotencyKey: uuid.NewString(), AddressID: addresses[0].ID, PaymentToken: fakegateway.TokenApproved, Lines: past.lines,
	}
	for _, line := range past.lines {
		request.ExpectedTotalCents += line.Qty * *line.ExpectedUnitCents
	}
	result, err := checkout.Submit(s.rewindClock(past.daysAgo), s.gateway, parentID, request, i18n.English)
	if err != nil {
		return uuid.Nil, err
	}
	if result.OrderID == nil {
		return uuid.Nil, fmt.Errorf("checkout of parent=%s was not paid: result=%+v", past.parentLocalPart, result)
	}
	return *result.OrderID, s.advanceOrder(*result.OrderID, past)
}

func (s *seeder) advanceOrder(orderID uuid.UUID, past pastOrder) error {
	locked, err := order.Lock(s.tx, orderID)
	if err != nil {
		return err
	}
	for step, status := range []api.OrderStatus{api.OrderStatusSentToSupplier, api.OrderStatusShipped, api.OrderStatusDelivered} {
		transition := order.Transition{Status: status}
		if status == api.OrderStatusShipped {
			transition.Tracking = new("Correos PQ4K 8820 " + locked.Number[len(locked.Number)-4:])
		}
		tx := s.rewindClock(past.daysAgo - 2*step)
		lines, err := order.ApplyTransition(tx, locked, transition)
		if err != nil {
			return err
		}
		if err := recordActions(tx, locked, status, lines); err != nil || status == past.status {
			return err
		}
	}
	return nil
}

// recordActions records one shipment by each supplier of lines, or their delivery by the buyer.
// No actor causes any other status.
func recordActions(tx *gorm.DB, locked order.Locked, status api.OrderStatus, lines []order.ChangedLine) error {
	var lineIDs []uuid.UUID
	lineIDsBySupplier := map[uuid.UUID][]uuid.UUID{}
	for _, line := range lines {
		lineIDs = append(lineIDs, line.ID)
		lineIDsBySupplier[line.SupplierID] = append(lineIDsBySupplier[line.SupplierID], line.ID)
	}
	if status == api.OrderStatusDelivered {
		return order.RecordAction(tx, locked, order.NewAccountActor(locked.ParentID), api.OrderActionKindDelivered, lineIDs...)
	}
	if status == api.OrderStatusShipped {
		for supplierID, shippedIDs := range lineIDsBySupplier {
			if err := order.RecordAction(tx, locked, order.NewSupplierActor(supplierID), api.OrderActionKindShipped, shippedIDs...); err != nil {
				return err
			}
		}
	}
	return nil
}
