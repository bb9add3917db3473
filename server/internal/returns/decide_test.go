package returns_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/internal/apperror"
	"cabas/internal/fulfilment"
	"cabas/internal/order"
	"cabas/internal/returns"
)

var allMethods = []api.ReturnMethod{api.ReturnMethodShop, api.ReturnMethodParcel, api.ReturnMethodPickup}

func receiveAtShop(f *apptest.Fixture, schoolID, requestID uuid.UUID, disposition returns.Disposition) (item returns.ReceivedItem, err error) {
	staffUser := order.NewAccountActor(f.CreateAccount(api.RoleShop, &schoolID).ID)
	err = f.DB.Transaction(func(tx *gorm.DB) error {
		item, err = returns.ReceiveAtShop(tx, staffUser, schoolID, requestID, disposition)
		return err
	})
	return item, err
}

// completeRequest takes a request to its receipt, through the shop or the supplier's mailed links.
func completeRequest(f *apptest.Fixture, request api.ReturnRequest) {
	f.T.Helper()
	if request.Method == api.ReturnMethodShop {
		_, err := receiveAtShop(f, f.School.ID, request.ID, returns.DispositionRestock)
		require.NoError(f.T, err)
	} else {
		f.SubmitSupplierForm(url.Values{"action": {"approve"}}).RequireSuccess()
		f.SubmitSupplierForm(url.Values{"action": {"receive"}}).RequireSuccess()
	}
	f.WaitForJobs()
}

// exchangePolo returns the order of a polo whose exchange for newVariant is complete.
func exchangePolo(f *apptest.Fixture, method api.ReturnMethod, newVariant string) api.Order {
	input := apptest.NewReturnInput(deliverPolos(f, 1), method)
	input.Kind, input.NewVariant = api.ReturnKindExchange, newVariant
	request := f.Parent.RequestReturn(input)
	completeRequest(f, request)
	return f.Parent.GetOrder(request.OrderID)
}

func TestEachMethodEndsInARefund(t *testing.T) {
	for _, method := range allMethods {
		t.Run(string(method), func(t *testing.T) {
			f := apptest.NewFixture(t)
			request := requestPoloReturn(f, method)

			completeRequest(f, request)

			assert.Equal(t, 1650, f.SumRefundedCents())
			assert.Equal(t, api.ReturnStatusRefunded, f.Parent.GetReturn(request.ID).Status)
		})
	}
}

func TestEachMethodEndsInAFreeReplacement(t *testing.T) {
	for _, method := range allMethods {
		t.Run(string(method), func(t *testing.T) {
			f := apptest.NewFixture(t)

			exchanged := exchangePolo(f, method, "M")

			assert.Equal(t, api.ReturnStatusExchanged, exchanged.Returns[0].Status)
			require.Len(t, exchanged.Lines, 2)
			assert.Zero(t, exchanged.Lines[1].UnitCents)
			assert.Equal(t, &exchanged.Lines[0].ID, exchanged.Lines[1].OriginalLineID)
			assert.Contains(t, f.GetLastMail(f.Supplier.NoticeEmail).Text, "1 × Polo · Size M")
			assert.Zero(t, f.SumRefundedCents())
		})
	}
}

func TestExchangeWithoutANewVariantKeepsTheSize(t *testing.T) {
	f := apptest.NewFixture(t)

	assert.Equal(t, "S", exchangePolo(f, api.ReturnMethodShop, "").Lines[1].Variant)
}

func TestReplacementLeavesTheOrderDelivered(t *testing.T) {
	f := apptest.NewFixture(t)

	assert.Equal(t, api.OrderStatusDelivered, exchangePolo(f, api.ReturnMethodShop, "M").Status)
}

func TestReplacementHasItsOwnWindowAndRefundsTheOriginalPrice(t *testing.T) {
	f := apptest.NewFixture(t)
	exchanged := exchangePolo(f, api.ReturnMethodShop, "M")
	f.AdvanceClock(25 * 24 * time.Hour)
	f.ShipLines(exchanged.ID, exchanged.Lines[1])
	f.AdvanceClock(25 * 24 * time.Hour)

	completeRequest(f, f.Parent.RequestReturn(apptest.NewReturnInput(exchanged.Lines[1], api.ReturnMethodShop)))

	assert.Equal(t, 1650, f.SumRefundedCents())
	assert.Equal(t, 1, f.Parent.GetOrder(exchanged.ID).Lines[0].RefundedQty)
}

func TestCancelledReplacementRefundsTheOriginalPrice(t *testing.T) {
	f := apptest.NewFixture(t)
	exchanged := exchangePolo(f, api.ReturnMethodShop, "M")

	require.NoError(t, fulfilment.CancelLines(f.DB, f.GetAdminActor(), exchanged.ID, []uuid.UUID{exchanged.Lines[1].ID}))

	assert.Equal(t, 1650, f.SumRefundedCents())
}

func TestUnitsReturnedOneAtATimeRefundExactlyTheTotal(t *testing.T) {
	f := apptest.NewFixture(t)
	jumper := f.CreateProduct(api.ProductInput{Area: api.AreaUniform, Name: "Jumper", PriceCents: 2390, VATRate: new(21)})
	line := f.PlaceDeliveredOrder(f.NewLine(jumper, 10)).Lines[0]

	for range 10 {
		completeRequest(f, f.Parent.RequestReturn(apptest.NewReturnInput(line, api.ReturnMethodShop)))
	}

	assert.Equal(t, 23900, f.SumRefundedCents())
}

func TestSimultaneousReceiptsRefundOnce(t *testing.T) {
	f := apptest.NewFixture(t)
	request := f.Parent.RequestReturn(apptest.NewReturnInput(deliverPolos(f, 4), api.ReturnMethodParcel))

	apptest.RunConcurrently(4, func(int) error { return returns.Receive(f.DB, f.GetAdminActor(), request.ID) })

	assert.Equal(t, 1650, f.SumRefundedCents())
}

func TestReturnReadsAsReceivedUntilTheGatewayConfirms(t *testing.T) {
	f := apptest.NewFixture(t)
	request := requestPoloReturn(f, api.ReturnMethodShop)

	// The refund's job cannot start before the transaction commits.
	require.NoError(t, f.DB.Transaction(func(tx *gorm.DB) (err error) {
		require.NoError(t, returns.Receive(tx, f.GetAdminActor(), request.ID))
		request, err = returns.GetByID(tx, request.ID)
		return err
	}))

	assert.Equal(t, api.ReturnStatusReceived, request.Status)
	assert.False(t, request.IsHeld)
}

func TestReceivedRequestCannotBeWithdrawn(t *testing.T) {
	f := apptest.NewFixture(t)
	request := requestPoloReturn(f, api.ReturnMethodShop)
	completeRequest(f, request)

	f.Parent.Post("/returns/"+request.ID.String()+"/withdrawal", nil).RequireError(http.StatusConflict, "return_status_changed")
}

func TestShopReceiptNamesTheSizeThatCameBack(t *testing.T) {
	f := apptest.NewFixture(t)
	line := deliverPolos(f, 1)
	input := apptest.NewReturnInput(line, api.ReturnMethodShop)
	input.Kind, input.NewVariant = api.ReturnKindExchange, "M"

	item, err := receiveAtShop(f, f.School.ID, f.Parent.RequestReturn(input).ID, returns.DispositionRestock)

	require.NoError(t, err)
	assert.Equal(t, returns.ReceivedItem{ProductID: line.ProductID, Variant: "S", Qty: 1}, item)
}

func TestForwardingMailsTheSupplier(t *testing.T) {
	f := apptest.NewFixture(t)
	request := requestPoloReturn(f, api.ReturnMethodShop)

	_, err := receiveAtShop(f, f.School.ID, request.ID, returns.DispositionForward)

	require.NoError(t, err)
	assert.Contains(t, f.GetLastMail(f.Supplier.NoticeEmail).Subject, "forwarded by Monteverde")
}

func TestShopCannotReachAnotherSchoolsDropOff(t *testing.T) {
	f := apptest.NewFixture(t)
	request := requestPoloReturn(f, api.ReturnMethodShop)

	_, err := receiveAtShop(f, f.CreateSchool("La Ribera").ID, request.ID, returns.DispositionRestock)

	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestShopCannotRestockABook(t *testing.T) {
	f := apptest.NewFixture(t)

	_, err := receiveAtShop(f, f.School.ID, requestBookReturn(f, api.ReturnKindReturn).ID, returns.DispositionRestock)

	assert.ErrorContains(t, err, "return_restock_uniforms_only")
}

func TestAdministratorDecidesForASupplierThatHandlesNoReturns(t *testing.T) {
	f := apptest.NewFixture(t)
	f.Exec(`UPDATE suppliers SET handles_returns = false`)
	request := requestPoloReturn(f, api.ReturnMethodParcel)
	require.NoError(t, returns.Approve(f.DB, f.GetAdminActor(), request.ID, ""))
	require.True(t, f.HasOpenAlert(returns.AlertAwaitingAdmin))

	require.NoError(t, returns.Receive(f.DB, f.GetAdminActor(), request.ID))

	assert.False(t, f.HasOpenAlert(returns.AlertAwaitingAdmin))
	assert.Len(t, f.ListMail(f.Supplier.NoticeEmail), 1, "only the shipment notice")
}

func TestActionsRecordWhoActed(t *testing.T) {
	f := apptest.NewFixture(t)
	request := requestPoloReturn(f, api.ReturnMethodParcel)
	completeRequest(f, request)

	actions, err := order.ListActions(f.DB, request.OrderID)

	require.NoError(t, err)
	var entries []string
	for _, action := range actions {
		entries = append(entries, fmt.Sprint(action.Kind, " by ", *action.ActorName))
	}
	assert.Equal(t, []string{
		"shipped by Test admin", "delivered by Test parent", "return_requested by Test parent",
		"return_approved by Atlas", "return_received by Atlas", "return_refunded by Atlas",
	}, entries)
}
