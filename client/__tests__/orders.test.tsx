import { screen } from "expo-router/testing-library";

import { buildList } from "@/test/fakeApi";
import { buildLicence, createParentApi } from "@/test/fixtures";
import { buildOrder, buildOrderLine } from "@/test/orderFixtures";
import { describeQueryStates } from "@/test/queryStates";
import { pressControl, renderApp } from "@/test/renderApp";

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
