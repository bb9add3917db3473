import { screen } from "expo-router/testing-library";

import { buildList } from "@/test/fakeApi";
import { buildLicence, createParentApi } from "@/test/fixtures";
import { buildOrder, buildOrderLine } from "@/test/orderFixtures";
import { describeQueryStates } from "@/test/queryStates";
import { enterText, pressControl, renderApp } from "@/test/renderApp";

describeQueryStates("Orders", { url: "/orders", route: "GET /orders", emptyText: "No orders yet" });
describeQueryStates("Order detail", { url: "/orders/order-1", route: "GET /orders/order-1" });

test("the status filter lists only that status", async () => {
  const api = createParentApi();
  const shippedOrder = buildOrder({ id: "order-2", number: "27-000002", status: "shipped" });
  api.respond("GET /orders", ({ query }) =>
    buildList(query.status === "shipped" ? [shippedOrder] : [buildOrder()]),
  );
  renderApp("/orders", { api });

  await pressControl("Shipped", "radio");

  expect(await screen.findByText("Order 27-000002")).toBeOnTheScreen();
  expect(screen.queryByText("Order 27-004790")).not.toBeOnTheScreen();
});

test("a shipped order shows its tracking text", async () => {
  const api = createParentApi();
  api.respond(
    "GET /orders/order-1",
    buildOrder({ lines: [buildOrderLine({ lineStatus: "shipped", tracking: "PQ4K 8820" })] }),
  );
  renderApp("/orders/order-1", { api });

  expect(await screen.findByText("PQ4K 8820")).toBeOnTheScreen();
});

test("an order shows the code of its book", async () => {
  const api = createParentApi();
  api.respond("GET /orders/order-1", buildOrder());
  api.respond("GET /licences", buildList([buildLicence()]));
  renderApp("/orders/order-1", { api });

  await pressControl(/Show code/);

  expect(await screen.findByText("MT4K-92QX")).toBeOnTheScreen();
});

function renderOrder(overrides = {}) {
  const api = createParentApi();
  api.respond("GET /orders/order-1", buildOrder(overrides));
  return { api, services: renderApp("/orders/order-1", { api }) };
}

test("confirming a partial shipment sends only its lines", async () => {
  const shippedLine = buildOrderLine({ id: "line-2", name: "Lengua 4", lineStatus: "shipped" });
  const { api } = renderOrder({ lines: [buildOrderLine(), shippedLine] });
  api.respond("POST /orders/order-1/delivery");

  await pressControl(/I've received it/);

  expect(api.listRequests("POST /orders/order-1/delivery")[0].body).toEqual({
    lineIds: ["line-2"],
  });
});

test("an order with nothing to return disables the button and says why", async () => {
  renderOrder();

  expect(await screen.findByRole("button", { name: "Return/exchange" })).toBeDisabled();
  expect(screen.getByText("Available for 30 days once your order is delivered")).toBeOnTheScreen();
});

test("a refund that the bank has not confirmed is not shown as refunded", async () => {
  const refund = { id: "refund-1", qty: 1, amountCents: 3850, createdAt: "2027-07-12T10:00:00Z" };
  renderOrder({ refunds: [{ ...refund, isConfirmed: false }] });

  expect(await screen.findByText("Refund on its way")).toBeOnTheScreen();
});

test("the receipt opens in the share sheet", async () => {
  const { api, services } = renderOrder();
  api.respond("GET /orders/order-1/receipt", new ArrayBuffer(4));

  await pressControl("Share the receipt");

  expect(services.files.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: "Receipt-27-004790.pdf" }),
  );
});

test("a problem is reported with its kind and description", async () => {
  const { api } = renderOrder({ lines: [buildOrderLine({ problemKinds: ["cancel", "faulty"] })] });
  api.respond("POST /order-lines/line-1/problems", {});

  await pressControl(/Report a problem/);
  await pressControl(/It's faulty/, "radio");
  await enterText("Tell us more (optional)", "The code is refused");
  await pressControl("Send report");

  expect(api.listRequests("POST /order-lines/line-1/problems")[0].body).toMatchObject({
    kind: "faulty",
    description: "The code is refused",
  });
});

test("a line says how many of its units have a refund", async () => {
  renderOrder({ lines: [buildOrderLine({ lineStatus: "delivered", qty: 3, refundedQty: 2 })] });

  expect(await screen.findByText("Refund for 2 items")).toBeOnTheScreen();
});
