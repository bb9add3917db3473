package returns_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/internal/returns"
)

// deliverBooks returns a delivered line of qty copies, which empty the book's pool.
func deliverBooks(f *apptest.Fixture, qty int) api.OrderLine {
	line := f.NewLine(f.CreateBook("Mathematics 4", qty), qty)
	line.ConfirmDuplicate = true
	return f.PlaceDeliveredOrder(line).Lines[0]
}

func requestBookReturn(f *apptest.Fixture, kind api.ReturnKind) api.ReturnRequest {
	input := apptest.NewReturnInput(deliverBooks(f, 1), api.ReturnMethodShop)
	input.Kind = kind
	return f.Parent.RequestReturn(input)
}

func viewFirstCode(f *apptest.Fixture) {
	f.OtherParent.Post("/licences/"+f.Parent.ListLicences()[0].ID.String()+"/view", nil).RequireSuccess()
}

// holdBookReturn returns a received request whose code was viewed, offline, before the receipt.
func holdBookReturn(f *apptest.Fixture) api.ReturnRequest {
	request := requestBookReturn(f, api.ReturnKindReturn)
	viewFirstCode(f)
	require.NoError(f.T, returns.Receive(f.DB, f.GetAdminActor(), request.ID))
	return f.Parent.GetReturn(request.ID)
}

func TestBookWhoseCodeWasViewedCannotBeReturned(t *testing.T) {
	f := apptest.NewFixture(t)
	line := deliverBooks(f, 1)

	viewFirstCode(f)

	f.Parent.Post("/returns", apptest.NewReturnInput(line, api.ReturnMethodShop)).
		RequireError(http.StatusConflict, "return_code_viewed")
}

func TestReturnOfOneCopyKeepsTheViewedCode(t *testing.T) {
	f := apptest.NewFixture(t)
	line := deliverBooks(f, 2)
	viewFirstCode(f)
	request := f.Parent.RequestReturn(apptest.NewReturnInput(line, api.ReturnMethodShop))

	require.NoError(t, returns.Receive(f.DB, f.GetAdminActor(), request.ID))

	require.Len(t, f.Parent.ListLicences(), 1)
	assert.NotNil(t, f.Parent.ListLicences()[0].ViewedAt)
}

func TestCodeIsHiddenWhileItsReturnIsOpen(t *testing.T) {
	f := apptest.NewFixture(t)
	request := requestBookReturn(f, api.ReturnKindReturn)
	require.Nil(t, f.OtherParent.ListLicences()[0].Code)
	require.True(t, f.OtherParent.ListLicences()[0].IsOnHold)

	f.Parent.Post("/returns/"+request.ID.String()+"/withdrawal", nil).RequireSuccess()

	assert.Equal(t, new("CODE-1"), f.OtherParent.ListLicences()[0].Code)
}

func TestRefundVoidsTheCodeAndMakesTheBookPendingAgain(t *testing.T) {
	f := apptest.NewFixture(t)

	require.NoError(t, returns.Receive(f.DB, f.GetAdminActor(), requestBookReturn(f, api.ReturnKindReturn).ID))

	assert.Empty(t, f.Parent.ListLicences())
	assert.Equal(t, 1, f.CountRows("licence_codes WHERE status = 'voided'"))
	assert.Equal(t, 1, f.CountRows("pupil_books WHERE status = 'pending'"))
}

func TestExchangeMovesTheLicenceToTheReplacement(t *testing.T) {
	f := apptest.NewFixture(t)
	request := requestBookReturn(f, api.ReturnKindExchange)

	require.NoError(t, returns.Receive(f.DB, f.GetAdminActor(), request.ID))

	moved := f.Parent.ListLicences()[0]
	assert.Equal(t, f.Parent.GetReturn(request.ID).ReplacementLineID, &moved.OrderLineID)
	assert.Equal(t, new("CODE-1"), moved.Code)
}

func TestCodeViewedSinceTheRequestHoldsTheRefund(t *testing.T) {
	f := apptest.NewFixture(t)

	assert.True(t, holdBookReturn(f).IsHeld)
	assert.True(t, f.HasOpenAlert(returns.AlertAwaitingAdmin))
	assert.Zero(t, f.SumRefundedCents())
}

func TestAdministratorRefundsAHeldReturn(t *testing.T) {
	f := apptest.NewFixture(t)

	require.NoError(t, returns.RefundHeld(f.DB, f.GetAdminActor(), holdBookReturn(f).ID))

	assert.Equal(t, 3850, f.SumRefundedCents())
	assert.False(t, f.HasOpenAlert(returns.AlertAwaitingAdmin))
}

func TestRejectingAHeldReturnShowsTheCodeAgain(t *testing.T) {
	f := apptest.NewFixture(t)

	require.NoError(t, returns.Reject(f.DB, f.GetAdminActor(), holdBookReturn(f).ID, "The code was used"))

	assert.Equal(t, new("CODE-1"), f.Parent.ListLicences()[0].Code)
}

func TestRefundHeldRefusesARequestThatIsNotReceived(t *testing.T) {
	f := apptest.NewFixture(t)

	err := returns.RefundHeld(f.DB, f.GetAdminActor(), requestBookReturn(f, api.ReturnKindReturn).ID)

	assert.ErrorContains(t, err, "return_status_changed")
}
