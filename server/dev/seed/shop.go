package seed

import (
	"fmt"

	"github.com/google/uuid"

	"cabas/api"
	"cabas/internal/stock"
)

// openingStock is the first delivery of each garment, in the order of its sizes.
var openingStock = []struct {
	productName string
	quantities  []int
}{
	{"Short-sleeve polo", []int{16, 12, 3, 12, 0, 8}},
	{"V-neck jumper", []int{6, 9, 11, 3, 5, 7}},
	{"Grey trousers", []int{9, 8, 10, 8, 6, 4}},
	{"Tartan skirt", []int{7, 10, 8, 6, 2, 5}},
	{"Track jacket", []int{5, 7, 9, 6, 4, 0}},
	{"Sports shorts", []int{12, 14, 10, 9, 8, 6}},
	{"Knee socks", []int{24, 20, 15}},
}

type seededSaleLine struct {
	productName, variant string
	qty                  int
}

var counterSales = []struct {
	daysAgo int
	method  api.CounterPaymentMethod
	lines   []seededSaleLine
}{
	{3, api.CounterPaymentMethodCard, []seededSaleLine{{"Short-sleeve polo", "8", 3}, {"V-neck jumper", "8", 1}}},
	{1, api.CounterPaymentMethodCash, []seededSaleLine{{"Tartan skirt", "10", 1}}},
	{0, api.CounterPaymentMethodCard, []seededSaleLine{{"Short-sleeve polo", "10", 2}, {"Grey trousers", "12", 1}}},
	{0, api.CounterPaymentMethodCash, []seededSaleLine{{"Knee socks", "M", 2}}},
	{0, api.CounterPaymentMethodCard, []seededSaleLine{{"V-neck jumper", "12", 1}, {"Short-sleeve polo", "6", 2}}},
}

func (s *seeder) seedShop() error {
	staff := stock.Staff{AccountID: s.accounts["shop"], SchoolID: s.schools["Monteverde"]}
	if err := s.seedOpeningStock(staff); err != nil {
		return err
	}
	for _, sale := range counterSales {
		input := api.CounterSaleInput{IdempotencyKey: uuid.NewString(), PaymentMethod: sale.method}
		for _, line := range sale.lines {
			input.Lines = append(input.Lines,
				api.CounterSaleLineInput{ProductID: s.products[line.productName].ID, Variant: line.variant, Qty: line.qty})
		}
		if _, err := stock.CreateSale(s.rewindClock(sale.daysAgo), staff, input); err != nil {
			return err
		}
	}
	return nil
}

// seedOpeningStock also gives each size a barcode such as TN-POLO-10: the product's SKU and the size.
func (s *seeder) seedOpeningStock(staff stock.Staff) error {
	var moves []stock.Move
	for _, garment := range openingStock {
		product := s.products[garment.productName]
		for index, variant := range product.Variants {
			key := stock.ItemKey{ProductID: product.ID, Variant: variant}
			if _, err := stock.LinkBarcode(s.tx, fmt.Sprintf("%s-%s", *product.SKU, variant), key); err != nil {
				return err
			}
			if qty := garment.quantities[index]; qty > 0 {
				moves = append(moves, stock.Move{ItemKey: key, Delta: qty, Reason: api.StockMoveReasonDelivery})
			}
		}
	}
	return stock.ApplyMoves(s.rewindClock(14), staff, moves...)
}
