import { act, fireEvent, screen } from "expo-router/testing-library";

import { buildRefusal } from "@/test/fakeApi";
import { ADMIN, PARENT } from "@/test/fixtures";
import { buildOrderLine, buildReturnRequest } from "@/test/orderFixtures";
import { buildAdminOrder, createOverviewApi, renderOverviewApp } from "@/test/overviewFixtures";
import { describeQueryStates } from "@/test/queryStates";
import { enterText, pressControl } from "@/test/renderApp";

const RETURN_DECISION_ROUTE = "POST /admin/returns/return-1/decision";

function renderOrder(orderOverrides, responses = {}) {
  return renderOverviewApp("/admin/orders/order-1", {
    "GET /admin/orders/order-1": buildAdminOrder(orderOverrides),
    ...responses,
  });
}

/** The open sheet's button repeats the label of the one that opened it. */
function pressSheetButton(name) {
  return act(async () => fireEvent.press(screen.getAllByRole("button", { name }).at(-1)));
}

const listBodies = (api, route) => api.listRequests(route).map(({ body }) => body);

describeQueryStates("Administrator's orders", {
  account: ADMIN,
  createApi: createOverviewApi,
  url: "/admin/orders",
  route: "GET /admin/orders",
  emptyText: "No orders yet",
});

test("only the checked lines are cancelled", async () => {
  const route = "POST /admin/orders/order-1/cancellation";
  const lines = [buildOrderLine(), buildOrderLine({ id: "line-2", name: "Music 4" })];
  const api = renderOrder({ lines }, { [route]: undefined });
  await pressControl(/Mathematics 4/, "checkbox");

  await pressControl("Cancel and refund");
  await screen.findByText("Cancel and refund €38.50?");
  await pressSheetButton("Cancel and refund");

  expect(listBodies(api, route)).toEqual([{ lineIds: ["line-2"] }]);
});

test("a return is not rejected without a reason", async () => {
  const api = renderOrder({ returns: [buildReturnRequest()] });
  await pressControl("Reject");

  await pressSheetButton("Reject");

  expect(await screen.findByText("This is required.")).toBeOnTheScreen();
  expect(api.listRequests(RETURN_DECISION_ROUTE)).toEqual([]);
});

test("a refused decision shows why and keeps the typed reason", async () => {
  const refusal = buildRefusal(409, "return_status_changed", "This request has changed.");
  renderOrder({ returns: [buildReturnRequest()] }, { [RETURN_DECISION_ROUTE]: refusal });
  await pressControl("Reject");
  await enterText("Reason", "It has been worn");

  await pressSheetButton("Reject");

  expect(await screen.findByText("This request has changed.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("It has been worn")).toBeOnTheScreen();
});

test("a held return can be refunded anyway", async () => {
  const held = buildReturnRequest({ status: "received", isHeld: true });
  const api = renderOrder({ returns: [held] }, { [RETURN_DECISION_ROUTE]: undefined });

  await pressControl("Refund anyway");
  await pressSheetButton("Refund anyway");

  expect(listBodies(api, RETURN_DECISION_ROUTE)).toEqual([{ decision: "refund_held" }]);
});

test("a pending payment is marked paid after a confirmation", async () => {
  const route = "POST /admin/payments/payment-1/decision";
  const payment = {
    id: "payment-1",
    paymentRef: "7183ABCDEFGH",
    amountCents: 3850,
    status: "pending",
    createdAt: "2027-07-02T16:04:00Z",
    buyer: PARENT,
    refunds: [],
    actions: [],
  };
  const api = renderOverviewApp("/admin/payments/payment-1", {
    "GET /admin/payments/payment-1": payment,
    [route]: undefined,
  });

  await pressControl("Mark paid");
  await screen.findByText("Did the bank charge €38.50?");
  await pressSheetButton("Mark paid");

  expect(listBodies(api, route)).toEqual([{ decision: "mark_paid" }]);
});
