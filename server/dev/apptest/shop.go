package apptest

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cabas/api"
)

// ShopStaff is a signed-in shop staff user.
type ShopStaff struct{ *Client }

// CreateShopStaff adds a staff user at a school.
func (s *Server) CreateShopStaff(school api.School) ShopStaff {
	return ShopStaff{s.CreateAccount(api.RoleShop, &school.ID)}
}

// MoveStock posts a stock move with a new idempotency key.
func (s ShopStaff) MoveStock(product api.AdminProduct, variant string, delta int, reason api.StockMoveReason) Response {
	return s.Post("/staff/stock-moves", api.StockMoveInput{
		IdempotencyKey: uuid.NewString(), ProductID: product.ID, Variant: variant, Delta: delta, Reason: reason,
	})
}

// AddStock records a delivery that must succeed.
func (s ShopStaff) AddStock(product api.AdminProduct, variant string, qty int) {
	s.server.T.Helper()
	s.MoveStock(product, variant, qty, api.StockMoveReasonDelivery).RequireSuccess()
}

// GetOnHand returns one size's stock at the staff user's school.
func (s ShopStaff) GetOnHand(product api.AdminProduct, variant string) int {
	s.server.T.Helper()
	for _, item := range DecodeItems[api.StockItem](s.Get("/staff/stock")) {
		if item.ProductID == product.ID && item.Variant == variant {
			return item.OnHand
		}
	}
	require.Failf(s.server.T, "stock item is not listed", "name=%q variant=%q", product.Name, variant)
	return 0
}
