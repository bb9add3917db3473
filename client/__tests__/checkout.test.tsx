import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { useCartStore } from "@/stores/cart";
import { buildList, createDeferred } from "@/test/fakeApi";
import { ADDRESS, buildCartLine, createParentApi, PARENT } from "@/test/fixtures";
import { buildOrder } from "@/test/orderFixtures";
import { advanceTimers, enterText, pressControl, renderApp } from "@/test/renderApp";

const CHECKOUT_ROUTE = "POST /checkout";

function renderCart() {
  const api = createParentApi();
  api.respond("GET /orders/order-1", buildOrder());
  const services = renderApp("/cart", { api, cartLines: [buildCartLine()] });
  return { api, services };
}

async function submitPayment() {
  await screen.findByText(ADDRESS.line1);
  await pressControl("Checkout");
  await pressControl(/^Pay /);
}

function listSentKeys(api) {
  return api.listRequests(CHECKOUT_ROUTE).map((request) => request.body.idempotencyKey);
}

function listCartProductIds() {
  return useCartStore.getState().cartsByAccountId[PARENT.id].lines.map((line) => line.productId);
}

test("an approved payment opens the order and empties the cart", async () => {
  const { api } = renderCart();
  api.respond(CHECKOUT_ROUTE, { orderId: "order-1" });

  await submitPayment();

  expect(await screen.findByText("Order 27-004790")).toBeOnTheScreen();
  expect(listCartProductIds()).toEqual([]);
});

test("trying again after a decline uses a new key", async () => {
  const { api } = renderCart();
  api.respond(CHECKOUT_ROUTE, { declined: true, reason: "Not enough funds." });
  await submitPayment();
  await screen.findByText("Not enough funds.");

  await submitPayment();

  expect(new Set(listSentKeys(api)).size).toBe(2);
});

test.each([
  ["a timeout", (api) => api.fail(CHECKOUT_ROUTE, "ECONNABORTED")],
  ["a rate-limited request", (api) => api.refuse(CHECKOUT_ROUTE, 429, "rate_limited")],
])("%s is replayed with the same key", async (_name, failCheckout) => {
  const { api } = renderCart();
  failCheckout(api);
  await submitPayment();
  await screen.findByText("Checking your payment");

  api.respond(CHECKOUT_ROUTE, { orderId: "order-1" });

  expect(await screen.findByText("Order 27-004790")).toBeOnTheScreen();
  expect(new Set(listSentKeys(api)).size).toBe(1);
});

test("the bank's page opens once, and closing it shows no success", async () => {
  const { api, services } = renderCart();
  api.respond(CHECKOUT_ROUTE, { pending: true, authorizationUrl: "https://bank.example/1" });

  await submitPayment();
  await advanceTimers(10_000);

  expect(services.paymentSheet.openAuthorization).toHaveBeenCalledTimes(1);
  expect(screen.getByText("Checking your payment")).toBeOnTheScreen();
  expect(listCartProductIds()).toEqual(["maths"]);
});

test("a book added during the payment stays in the cart", async () => {
  const { api } = renderCart();
  const checkoutResponse = createDeferred();
  api.respond(CHECKOUT_ROUTE, checkoutResponse.promise);
  await submitPayment();

  await act(async () => router.push("/pupils/pupil-1"));
  await pressControl("Add Lengua 4");
  await act(async () => checkoutResponse.resolve({ orderId: "order-1" }));

  expect(listCartProductIds()).toEqual(["lengua"]);
});

test("a parent without an address adds one and returns to the cart", async () => {
  const api = createParentApi();
  api.respond("GET /me/addresses", buildList());
  api.respond("POST /me/addresses", ADDRESS);
  renderApp("/cart", { api, cartLines: [buildCartLine()] });
  await pressControl("Add an address");

  await enterText("Street and number", ADDRESS.line1);
  await enterText("Postcode", ADDRESS.postcode);
  await enterText("Town or city", ADDRESS.city);
  await enterText("Province", ADDRESS.province);
  api.respond("GET /me/addresses", buildList([ADDRESS]));
  await pressControl("Save address");

  expect(await screen.findByText("08021 Barcelona")).toBeOnTheScreen();
  expect(screen).toHavePathname("/cart");
});

test("Checkout is disabled until the addresses have loaded", async () => {
  const api = createParentApi();
  api.delay("GET /me/addresses");
  renderApp("/cart", { api, cartLines: [buildCartLine()] });

  await advanceTimers(100);

  expect(screen.getByRole("button", { name: "Checkout" })).toBeDisabled();
});
