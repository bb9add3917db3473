package fulfilment_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/internal/fulfilment"
)

// reportFaultyUnit returns a delivered order of three polos, one of which is reported as faulty.
func reportFaultyUnit(f *apptest.Fixture) (api.Order, api.OrderProblem) {
	order := f.PlaceDeliveredOrder(f.NewLine(f.CreateUniform("Polo"), 3))
	input := api.OrderProblemInput{Kind: api.OrderProblemKindFaulty, Qty: new(1), Description: "A seam is open"}
	return order, apptest.Decode[api.OrderProblem](f.Parent.Post("/order-lines/"+order.Lines[0].ID.String()+"/problems", input))
}

func TestReportedProblemIsMailedToAdministrators(t *testing.T) {
	f := apptest.NewFixture(t)

	f.Parent.ReportProblem(shipPolo(f).Lines[0], api.OrderProblemKindNotArrived)

	assert.Contains(t, f.GetLastMail(f.Admin.Email).Text, "Polo: the family hasn’t received it")
}

func TestShippedLineCannotBeReportedForCancelling(t *testing.T) {
	f := apptest.NewFixture(t)
	line := shipPolo(f).Lines[0]

	assert.Equal(t, []api.OrderProblemKind{api.OrderProblemKindNotArrived}, line.ProblemKinds)
	f.Parent.Post("/order-lines/"+line.ID.String()+"/problems", apptest.JSON{"kind": "cancel"}).
		RequireError(http.StatusConflict, "problem_not_reportable")
}

func TestLineHasOneOpenProblemAtATime(t *testing.T) {
	f := apptest.NewFixture(t)
	order, _ := reportFaultyUnit(f)

	f.Parent.Post("/order-lines/"+order.Lines[0].ID.String()+"/problems", apptest.JSON{"kind": "faulty"}).
		RequireError(http.StatusConflict, "problem_not_reportable")
}

func TestProblemsArePrivateToTheBuyer(t *testing.T) {
	f := apptest.NewFixture(t)
	order, problem := reportFaultyUnit(f)

	f.OtherParent.Post("/order-lines/"+order.Lines[0].ID.String()+"/problems", apptest.JSON{"kind": "faulty"}).
		RequireError(http.StatusNotFound, "not_found")
	f.OtherParent.Post("/order-problems/"+problem.ID.String()+"/withdrawal", nil).RequireError(http.StatusNotFound, "not_found")
}

func TestWithdrawingAProblemResolvesItsAlert(t *testing.T) {
	f := apptest.NewFixture(t)
	_, problem := reportFaultyUnit(f)

	f.Parent.Post("/order-problems/"+problem.ID.String()+"/withdrawal", nil).RequireSuccess()

	assert.False(t, f.HasOpenAlert(fulfilment.AlertProblemReported))
}

func TestNotArrivedSuspendsTheAssumedDelivery(t *testing.T) {
	f := apptest.NewFixture(t)
	order := shipPolo(f)
	f.Parent.ReportProblem(order.Lines[0], api.OrderProblemKindNotArrived)

	f.AdvanceClock(10 * day)

	assert.Equal(t, api.OrderStatusShipped, f.Parent.GetOrder(order.ID).Status)
}

func TestNotArrivedUndoesTheAssumedDelivery(t *testing.T) {
	f := apptest.NewFixture(t)
	order := shipPolo(f)
	f.AdvanceClock(10 * day)

	f.Parent.ReportProblem(order.Lines[0], api.OrderProblemKindNotArrived)

	assert.Equal(t, api.OrderStatusShipped, f.Parent.GetOrder(order.ID).Status)
}

func TestConfirmingDeliveryWithdrawsNotArrived(t *testing.T) {
	f := apptest.NewFixture(t)
	order := shipPolo(f)
	f.Parent.ReportProblem(order.Lines[0], api.OrderProblemKindNotArrived)

	confirmDelivery(f.Parent, order.Lines[0]).RequireSuccess()

	assert.Equal(t, api.OrderProblemStatusWithdrawn, f.Parent.GetOrder(order.ID).Problems[0].Status)
}

func TestRefundingAnUndeliveredProblemCancelsTheLine(t *testing.T) {
	f := apptest.NewFixture(t)
	order, _ := placeTwoLineOrder(f)
	problem := f.Parent.ReportProblem(order.Lines[0], api.OrderProblemKindCancel)

	require.NoError(t, fulfilment.RefundProblem(f.DB, f.GetAdminActor(), problem.ID, ""))

	assert.Equal(t, api.OrderStatusCancelled, f.Parent.GetOrder(order.ID).Lines[0].LineStatus)
	assert.Equal(t, 1650, f.SumRefundedCents())
	assert.False(t, f.HasOpenAlert(fulfilment.AlertProblemReported))
}

func TestRefundingAFaultyUnitLeavesTheOthersReturnable(t *testing.T) {
	f := apptest.NewFixture(t)
	order, problem := reportFaultyUnit(f)

	require.NoError(t, fulfilment.RefundProblem(f.DB, f.GetAdminActor(), problem.ID, ""))

	assert.Equal(t, 1650, f.SumRefundedCents())
	assert.Equal(t, 2, f.Parent.GetOrder(order.ID).Lines[0].ReturnOptions.ReturnableQty)
}

func TestSimultaneousDecisionsRefundOnce(t *testing.T) {
	f := apptest.NewFixture(t)
	_, problem := reportFaultyUnit(f)

	apptest.RunConcurrently(3, func(int) error { return fulfilment.RefundProblem(f.DB, f.GetAdminActor(), problem.ID, "") })

	assert.Equal(t, 1650, f.SumRefundedCents())
}

func TestUnitsInAnOpenReturnAreNotRefundedAsAProblem(t *testing.T) {
	f := apptest.NewFixture(t)
	order, problem := reportFaultyUnit(f)
	input := apptest.NewReturnInput(order.Lines[0], api.ReturnMethodShop)
	input.Qty = 3
	f.Parent.RequestReturn(input)

	assert.ErrorContains(t, fulfilment.RefundProblem(f.DB, f.GetAdminActor(), problem.ID, ""), "problem_units_claimed")
}

func TestResendingAFaultyUnitAddsAReplacementLine(t *testing.T) {
	f := apptest.NewFixture(t)
	order, problem := reportFaultyUnit(f)

	require.NoError(t, fulfilment.ResendProblem(f.DB, f.GetAdminActor(), problem.ID, ""))

	assert.Equal(t, 1, f.Parent.GetOrder(order.ID).Lines[1].Qty)
	assert.Contains(t, f.GetLastMail(f.Supplier.NoticeEmail).Text, "replacement")
}

func TestResendingALostParcelLetsTheSupplierShipTheLineAgain(t *testing.T) {
	f := apptest.NewFixture(t)
	order := shipPolo(f)
	problem := f.Parent.ReportProblem(order.Lines[0], api.OrderProblemKindNotArrived)

	require.NoError(t, fulfilment.ResendProblem(f.DB, f.GetAdminActor(), problem.ID, ""))
	f.SubmitSupplierForm(url.Values{"lineId": {order.Lines[0].ID.String()}, "tracking": {"MRW 77"}}).RequireSuccess()

	order = f.Parent.GetOrder(order.ID)
	require.Len(t, order.Lines, 1)
	assert.Equal(t, new("MRW 77"), order.Lines[0].Tracking)
}

func TestDecliningNeedsAReply(t *testing.T) {
	f := apptest.NewFixture(t)
	_, problem := reportFaultyUnit(f)

	require.ErrorContains(t, fulfilment.DeclineProblem(f.DB, f.GetAdminActor(), problem.ID, " "), "reply:required")

	assert.True(t, f.HasOpenAlert(fulfilment.AlertProblemReported))
}

func TestDeclinedProblemsReplyReachesTheBuyer(t *testing.T) {
	f := apptest.NewFixture(t)
	order, problem := reportFaultyUnit(f)
	f.WaitForJobs()

	require.NoError(t, fulfilment.DeclineProblem(f.DB, f.GetAdminActor(), problem.ID, "That is a side vent"))

	assert.Equal(t, new("That is a side vent"), f.Parent.GetOrder(order.ID).Problems[0].Reply)
	assert.Contains(t, f.GetLastMail(f.Parent.Email).Text, "That is a side vent")
}
