import { setStringAsync } from "expo-clipboard";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { buildList, buildRefusal } from "@/test/fakeApi";
import { ADMIN, PARENT } from "@/test/fixtures";
import { buildOrder, buildOrderLine, buildReturnRequest } from "@/test/orderFixtures";
import { buildAdminOrder, createOverviewApi, renderOverviewApp } from "@/test/overviewFixtures";
import { describeQueryStates } from "@/test/queryStates";
import { enterText, pressControl } from "@/test/renderApp";

const RETURN_DECISION_ROUTE = "POST /admin/returns/return-1/decision";

const FAILED_NOTICE = {
  id: "notice-1",
  number: 12,
  kind: "shipment",
  supplierId: "supplier-1",
  supplierName: "Atlas",
  noticeEmail: "orders@atlas.example",
  hasFailed: true,
  isOverdue: false,
  canResend: true,
};

function renderOrderDetail(detailOverrides, responses = {}) {
  return renderOverviewApp("/admin/orders/order-1", {
    "GET /admin/orders/order-1": { ...buildAdminOrder(), ...detailOverrides },
    ...responses,
  });
}

function renderPayment(paymentOverrides, responses = {}) {
  return renderOverviewApp("/admin/payments/payment-1", {
    "GET /admin/payments/payment-1": {
      id: "payment-1",
      paymentRef: "7183ABCDEFGH",
      amountCents: 3850,
      status: "approved",
      createdAt: "2027-07-02T16:04:00Z",
      buyer: PARENT,
      refunds: [],
      actions: [],
      ...paymentOverrides,
    },
    ...responses,
  });
}

function renderOrder(orderOverrides, responses = {}) {
  return renderOrderDetail({ order: buildOrder(orderOverrides) }, responses);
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
  const api = renderPayment({ status: "pending" }, { [route]: undefined });

  await pressControl("Mark paid");
  await screen.findByText("Did the bank charge €38.50?");
  await pressSheetButton("Mark paid");

  expect(listBodies(api, route)).toEqual([{ decision: "mark_paid" }]);
});

test("a refused refund is tried again after a confirmation", async () => {
  const route = "POST /admin/refunds/refund-1/decision";
  const refund = {
    id: "refund-1",
    amountCents: 1650,
    status: "refused",
    refusalCode: "SIS0057",
    createdAt: "2027-07-03T09:00:00Z",
  };
  const api = renderPayment({ refunds: [refund] }, { [route]: undefined });

  await pressControl("Try again");
  await pressSheetButton("Try again");

  expect(listBodies(api, route)).toEqual([{ decision: "retry" }]);
});

test("the bank reference can be copied", async () => {
  renderPayment();

  await pressControl("Copy the bank reference");

  expect(setStringAsync).toHaveBeenCalledWith("7183ABCDEFGH");
});

test("an order counts only confirmed refunds as refunded", async () => {
  const refunds = [
    { id: "refund-1", amountCents: 1650, isConfirmed: true },
    { id: "refund-2", amountCents: 500, isConfirmed: false },
  ];

  renderOrder({ refunds });

  expect(await screen.findByText(/€16.50 refunded/)).toBeOnTheScreen();
});

test("an order's history puts supplier notices among the actions, newest first", async () => {
  const lineIds = ["line-1"];
  const events = [
    {
      supplierId: "supplier-1",
      lineIds,
      status: "sent_to_supplier",
      createdAt: "2027-07-02T16:05:00Z",
    },
  ];
  const actions = [{ kind: "shipped", lineIds, createdAt: "2027-07-05T07:30:00Z" }];

  renderOrderDetail({ order: buildOrder({ events }), actions });

  const labels = await screen.findAllByText(/^(Shipped|Sent to supplier|Order placed)$/);
  expect(labels.map((label) => label.props.children)).toEqual([
    "Shipped",
    "Sent to supplier",
    "Order placed",
  ]);
});

test("the list marks only the returns that the administrator must decide", async () => {
  const requests = [
    buildReturnRequest({ id: "return-1", handler: "admin" }),
    buildReturnRequest({ id: "return-2", handler: "shop" }),
  ];

  renderOverviewApp("/admin/returns", { "GET /admin/returns": buildList(requests) });

  expect(await screen.findAllByText("To decide")).toHaveLength(1);
});

test("a pending licence leads to the code import of its book", async () => {
  const line = buildOrderLine();
  renderOrderDetail({ licences: [{ id: "licence-1", orderLineId: line.id, canReplace: false }] });

  await pressControl("Import codes");

  expect(screen).toHavePathname("/admin/imports/licence-codes");
  expect(screen).toHaveSearchParams(expect.objectContaining({ productId: line.productId }));
});

describe("a failed notice", () => {
  test("names the address that could not be reached", async () => {
    renderOrderDetail({ notices: [FAILED_NOTICE] });

    expect(await screen.findByText(/We couldn't email orders@atlas.example/)).toBeOnTheScreen();
  });

  test("leads to its supplier's form", async () => {
    renderOrderDetail({ notices: [FAILED_NOTICE] });

    await pressControl("Change email");

    expect(screen).toHavePathname("/admin/suppliers/supplier-1");
  });

  test("is resent after a confirmation", async () => {
    const route = "POST /admin/supplier-notices/notice-1/resend";
    const api = renderOrderDetail({ notices: [FAILED_NOTICE] }, { [route]: undefined });

    await pressControl("Resend notice");
    await pressSheetButton("Resend notice");

    expect(api.listRequests(route)).toHaveLength(1);
  });
});
