package adminorder_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"cabas/api"
	"cabas/dev/apptest"
)

func decideReturn(f *apptest.Fixture, request api.ReturnRequest, decision api.ReturnDecision) {
	input := api.ReturnDecisionInput{Decision: decision, Reply: "As agreed"}
	f.Admin.Post("/admin/returns/"+request.ID.String()+"/decision", input).RequireSuccess()
}

func requestReturn(f *apptest.Fixture, line api.CartLine) api.ReturnRequest {
	return f.Parent.RequestReturn(apptest.NewReturnInput(f.PlaceDeliveredOrder(line).Lines[0], api.ReturnMethodParcel))
}

func listReturnNumbers(f *apptest.Fixture, query string) (numbers []string) {
	for _, request := range apptest.DecodeItems[api.ReturnRequest](f.Admin.Get("/admin/returns?" + query)) {
		numbers = append(numbers, request.Number)
	}
	return numbers
}

func TestProblemDecisionIsAppliedAndRecorded(t *testing.T) {
	for decision, expectedStatus := range map[api.ProblemDecision]api.OrderProblemStatus{
		api.ProblemDecisionRefund:  api.OrderProblemStatusRefunded,
		api.ProblemDecisionResend:  api.OrderProblemStatusResent,
		api.ProblemDecisionDecline: api.OrderProblemStatusDeclined,
	} {
		t.Run(string(decision), func(t *testing.T) {
			f := newFixture(t)
			delivered := f.PlaceDeliveredOrder(newPoloLine(f))
			problem := f.Parent.ReportProblem(delivered.Lines[0], api.OrderProblemKindFaulty)
			input := api.ProblemDecisionInput{Decision: decision, Reply: "Sorry about that"}

			f.Admin.Post("/admin/order-problems/"+problem.ID.String()+"/decision", input).RequireSuccess()

			decided := f.Parent.GetOrder(delivered.ID).Problems[0]
			assert.Equal(t, expectedStatus, decided.Status)
			assert.Equal(t, &input.Reply, decided.Reply)
			assertLastAdminAction(f, delivered.ID, api.OrderActionKind("problem_"+expectedStatus))
		})
	}
}

func TestReturnDecisionIsAppliedAndRecorded(t *testing.T) {
	for decision, expectedStatus := range map[api.ReturnDecision]api.ReturnStatus{
		api.ReturnDecisionApprove: api.ReturnStatusApproved,
		api.ReturnDecisionReject:  api.ReturnStatusRejected,
		api.ReturnDecisionReceive: api.ReturnStatusRefunded,
	} {
		t.Run(string(decision), func(t *testing.T) {
			f := newFixture(t)
			request := requestReturn(f, newPoloLine(f))

			decideReturn(f, request, decision)
			f.WaitForJobs()

			assert.Equal(t, expectedStatus, f.Parent.GetReturn(request.ID).Status)
			assertLastAdminAction(f, request.OrderID, api.OrderActionKind("return_"+expectedStatus))
		})
	}
}

func TestAdministratorRefundsAHeldReturn(t *testing.T) {
	f := newFixture(t)
	request := requestReturn(f, f.NewLine(f.CreateBook("Maths 4", 1), 1))
	f.Exec(`UPDATE licences SET viewed_at = created_at`)
	decideReturn(f, request, api.ReturnDecisionReceive)

	decideReturn(f, request, api.ReturnDecisionRefundHeld)

	assert.Equal(t, request.RefundCents, f.SumRefundedCents())
	assertLastAdminAction(f, request.OrderID, api.OrderActionKindReturnRefunded)
}

func TestReturnListSeparatesOpenFromClosed(t *testing.T) {
	f := newFixture(t)
	line := newPoloLine(f)
	open, closed := requestReturn(f, line), requestReturn(f, line)
	decideReturn(f, closed, api.ReturnDecisionReject)

	assert.Equal(t, []string{open.Number}, listReturnNumbers(f, ""))
	assert.Equal(t, []string{closed.Number}, listReturnNumbers(f, "isClosed=true"))
}

func TestReturnSearchMatchesTheBuyerWithoutAccents(t *testing.T) {
	f := newFixture(t)
	request := requestReturn(f, newPoloLine(f))
	f.Exec(`UPDATE accounts SET full_name = 'Raúl Muñoz' WHERE id = ?`, f.Parent.ID)

	assert.Equal(t, []string{request.Number}, listReturnNumbers(f, "search=munoz"))
	assert.Empty(t, listReturnNumbers(f, "search=zamora"))
}
