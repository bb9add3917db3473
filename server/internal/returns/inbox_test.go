package returns_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
)

// inboxFixture adds a staff user and an open drop-off of two polos in size S.
type inboxFixture struct {
	*apptest.Fixture
	staff   apptest.ShopStaff
	polo    api.AdminProduct
	request api.ReturnRequest
}

func newInboxFixture(t *testing.T) inboxFixture {
	f := apptest.NewFixture(t)
	polo := f.CreateUniform("Polo")
	input := apptest.NewReturnInput(f.PlaceDeliveredOrder(f.NewLine(polo, 2)).Lines[0], api.ReturnMethodShop)
	input.Qty = 2
	return inboxFixture{Fixture: f, staff: f.CreateShopStaff(f.School), polo: polo, request: f.Parent.RequestReturn(input)}
}

func postReceipt(staff apptest.ShopStaff, request api.ReturnRequest, disposition string) apptest.Response {
	return staff.Post("/staff/returns/"+request.ID.String()+"/receipt", apptest.JSON{"disposition": disposition})
}

func postRejection(staff apptest.ShopStaff, request api.ReturnRequest, reason string) apptest.Response {
	return staff.Post("/staff/returns/"+request.ID.String()+"/rejection", apptest.JSON{"reason": reason})
}

func listInbox(staff apptest.ShopStaff, query string) []api.DropOff {
	return apptest.DecodeItems[api.DropOff](staff.Get("/staff/returns" + query))
}

func TestInboxHoldsDropOffsOnly(t *testing.T) {
	f := newInboxFixture(t)
	parcel := requestPoloReturn(f.Fixture, api.ReturnMethodParcel)

	inbox := listInbox(f.staff, "")

	require.Len(t, inbox, 1)
	assert.Equal(t, f.request.ID, inbox[0].ID)
	postReceipt(f.staff, parcel, "restock").RequireError(http.StatusNotFound, "not_found")
}

func TestInboxIsSearchedByPupilOrNumber(t *testing.T) {
	f := newInboxFixture(t)

	for _, search := range []string{"LUCIA", f.request.OrderNumber, f.request.Number} {
		assert.Len(t, listInbox(f.staff, "?search="+search), 1, search)
	}
	assert.Empty(t, listInbox(f.staff, "?search=marc"))
}

func TestInboxSearchFollowsARenamedPupil(t *testing.T) {
	f := newInboxFixture(t)

	f.Exec(`UPDATE pupils SET full_name = 'Julia Zamora' WHERE id = ?`, f.Pupil.ID)

	assert.Len(t, listInbox(f.staff, "?search=zamora"), 1)
	assert.Empty(t, listInbox(f.staff, "?search=lucia"))
}

func TestOnlyAdministratorsFindAReturnByItsBuyersCurrentEmail(t *testing.T) {
	f := newInboxFixture(t)

	f.Exec(`UPDATE accounts SET email = 'zamora@families.example' WHERE id = ?`, f.Parent.ID)

	assert.Len(t, apptest.DecodeItems[api.ReturnRequest](f.Admin.Get("/admin/returns?search=zamora")), 1)
	assert.Empty(t, listInbox(f.staff, "?search=zamora"))
}

func TestInboxIsPagedNewestFirst(t *testing.T) {
	f := newInboxFixture(t)
	newest := requestPoloReturn(f.Fixture, api.ReturnMethodShop)

	assert.Equal(t, newest.ID, listInbox(f.staff, "?limit=1")[0].ID)
	assert.Equal(t, f.request.ID, listInbox(f.staff, "?cursor="+newest.ID.String())[0].ID)
}

func TestConcurrentReceiptsRestockAndRefundOnce(t *testing.T) {
	f := newInboxFixture(t)

	statuses := apptest.RunConcurrently(2, func(int) int { return postReceipt(f.staff, f.request, "restock").Status })

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
	assert.Equal(t, 2, f.staff.GetOnHand(f.polo, "S"))
	assert.Equal(t, 3300, f.SumRefundedCents())
}

func TestFailedRestockRefundsNothing(t *testing.T) {
	f := newInboxFixture(t)
	f.Exec(`ALTER TABLE stock_moves ADD CHECK (false)`)

	postReceipt(f.staff, f.request, "restock").RequireError(http.StatusInternalServerError, "internal")

	assert.Len(t, listInbox(f.staff, ""), 1)
	assert.Zero(t, f.SumRefundedCents())
}

func TestForwardedDropOffLeavesStockUnchanged(t *testing.T) {
	f := newInboxFixture(t)

	postReceipt(f.staff, f.request, "forward").RequireSuccess()

	assert.Zero(t, f.staff.GetOnHand(f.polo, "S"))
	assert.Equal(t, new(api.DropOffDispositionForward), listInbox(f.staff, "?state=closed")[0].Disposition)
}

func TestRejectedDropOffLeavesTheInboxWithItsReason(t *testing.T) {
	f := newInboxFixture(t)

	postRejection(f.staff, f.request, "It has been worn").RequireSuccess()

	assert.Empty(t, listInbox(f.staff, ""))
	assert.Equal(t, new("It has been worn"), f.Parent.GetReturn(f.request.ID).Reply)
}

func TestDropOffRejectionNeedsAReason(t *testing.T) {
	f := newInboxFixture(t)

	postRejection(f.staff, f.request, " ").RequireError(http.StatusUnprocessableEntity, "rejection_reason_required")
}

func TestStaffCannotReadOrChangeAnotherSchoolsInbox(t *testing.T) {
	f := newInboxFixture(t)
	otherStaff := f.CreateShopStaff(f.CreateSchool("La Ribera"))

	assert.Empty(t, listInbox(otherStaff, ""))
	postReceipt(otherStaff, f.request, "restock").RequireError(http.StatusNotFound, "not_found")
	postRejection(otherStaff, f.request, "Not ours").RequireError(http.StatusNotFound, "not_found")
}
