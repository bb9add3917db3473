package report_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/dev/fakegateway"
	"cabas/internal/calendar"
	"cabas/internal/fulfilment"
)

func sellAtCounter(staff apptest.ShopStaff, uniform api.AdminProduct, qty int) api.CounterSale {
	staff.AddStock(uniform, "M", qty)
	return apptest.Decode[api.CounterSale](staff.Post("/staff/sales", api.CounterSaleInput{
		IdempotencyKey: uuid.NewString(), PaymentMethod: api.CounterPaymentMethodCash,
		Lines: []api.CounterSaleLineInput{{ProductID: uniform.ID, Variant: "M", Qty: qty}},
	}))
}

func startPendingPayment(f *apptest.Fixture, line api.CartLine) {
	request := f.Parent.NewCheckout(line)
	request.PaymentToken = fakegateway.TokenChallenge
	f.Parent.SubmitCheckout(request)
}

func listSalesDays(f *apptest.Fixture) []api.SalesDay {
	return apptest.DecodeItems[api.SalesDay](f.Admin.Get("/admin/reports/sales"))
}

func getBookCompletion(f *apptest.Fixture) api.SchoolBookCompletion {
	return apptest.DecodeItems[api.SchoolBookCompletion](f.Admin.Get("/admin/reports/book-completion"))[0]
}

func TestSalesReportAddsPaidOrdersAndCounterSales(t *testing.T) {
	f := apptest.NewFixture(t)
	polo := f.CreateUniform("Polo")
	f.Parent.PlaceOrder(f.NewLine(polo, 1))
	startPendingPayment(f, f.NewLine(polo, 5))
	sellAtCounter(f.CreateShopStaff(f.School), polo, 2)

	days := listSalesDays(f)

	require.Len(t, days, 14)
	assert.Equal(t, api.SalesDay{
		Date: calendar.DateOf(f.DB.NowFunc()), OnlineCents: 1650, OrderCount: 1, CounterCents: 3300, CounterSaleCount: 1,
	}, days[13])
}

func TestSalesDayStartsAtMidnightInTheGroupsTimeZone(t *testing.T) {
	f := apptest.NewFixture(t)
	line := f.NewLine(f.CreateUniform("Polo"), 1)
	midnight := calendar.DateOf(f.DB.NowFunc()).StartIn(f.DB.NowFunc().Location())
	for _, createdAt := range []time.Time{midnight.Add(-time.Second), midnight} {
		f.Exec(`UPDATE orders SET created_at = ? WHERE id = ?`, createdAt, f.Parent.PlaceOrder(line).ID)
	}

	days := listSalesDays(f)

	assert.Equal(t, []int{1, 1}, []int{days[12].OrderCount, days[13].OrderCount})
}

func TestPupilIsCompleteWithEveryBookOrderedOrOwned(t *testing.T) {
	f := apptest.NewFixture(t)
	maths, music := f.CreateBook("Maths 4", 2), f.CreateBook("Music 4", 2)
	f.Parent.PlaceOrder(f.NewLine(maths, 1))
	f.Parent.Put("/pupils/"+f.Pupil.ID.String()+"/owned-marks/"+music.ID.String(), nil).RequireSuccess()
	partial := f.CreateFamily("Hugo Romero")
	partial.Parent.PlaceOrder(partial.NewLine(maths, 1))
	f.CreateFamily("Julia Ortega")

	completion := getBookCompletion(f)

	assert.Equal(t, 3, completion.PupilCount)
	assert.Equal(t, 1, completion.CompleteCount)
}

func TestCancelledOrUnpaidBookDoesNotCompleteAList(t *testing.T) {
	f := apptest.NewFixture(t)
	line := f.NewLine(f.CreateBook("Maths 4", 1), 1)
	placed := f.Parent.PlaceOrder(line)
	require.NoError(t, fulfilment.CancelLines(f.DB, f.GetAdminActor(), placed.ID, []uuid.UUID{placed.Lines[0].ID}))
	startPendingPayment(f, line)

	assert.Zero(t, getBookCompletion(f).CompleteCount)
}

func TestPupilWithoutRequiredBooksIsNotCounted(t *testing.T) {
	f := apptest.NewFixture(t)
	f.CreateBook("Music 4", 0)
	f.Exec(`UPDATE book_list_entries SET required = false`)

	assert.Zero(t, getBookCompletion(f).PupilCount)
}

func TestSetupProgressNamesWhatIsMissing(t *testing.T) {
	f := apptest.NewFixture(t)

	progress := apptest.Decode[api.SetupProgress](f.Admin.Get("/admin/setup-progress"))

	assert.Equal(t, api.SetupProgress{HasSchool: true, HasSupplier: true, HasPupil: true}, progress)
}

func TestDeactivatingAnUninvitedParentDoesNotCompleteTheInvitationStep(t *testing.T) {
	f := apptest.NewFixture(t)

	f.Exec(`UPDATE accounts SET deactivated_at = now() WHERE id = ?`, f.Parent.ID)

	assert.False(t, apptest.Decode[api.SetupProgress](f.Admin.Get("/admin/setup-progress")).HasInvitedParent)
}
