import AsyncStorage from "@react-native-async-storage/async-storage";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { serializeCache } from "@/api/cacheSerializer";
import { buildCacheStorageKey } from "@/stores/account";
import { buildList, createFakeApi } from "@/test/fakeApi";
import { PARENT, PUPIL } from "@/test/fixtures";
import { buildOrder } from "@/test/orderFixtures";
import { advanceTimers, pressControl, renderApp, setOnline } from "@/test/renderApp";
import { createShopApi } from "@/test/shopFixtures";

const ORDER_ROUTE = "GET /orders/order-1";
const NOTIFICATION = {
  id: "notification-1",
  category: "licences",
  title: "The licence is ready",
  body: "The code is in the app.",
  appPath: "/licences",
  isRead: false,
  createdAt: "2027-07-06T10:00:00Z",
};

/** Opens Home and waits until the throttled cache write has happened. */
async function renderCachedHome() {
  const api = createShopApi();
  api.respond("GET /orders", buildList([buildOrder()]));
  api.respond(ORDER_ROUTE, buildOrder());
  api.respond("GET /notifications", buildList([NOTIFICATION]));
  renderApp("/", { api });
  await screen.findByText(PUPIL.fullName);
  await advanceTimers(100);
  await advanceTimers(3000);
  return api;
}

async function restartOffline() {
  screen.unmount();
  await setOnline(false);
  renderApp("/", { api: createFakeApi() });
  await advanceTimers(100);
}

test("cached Home renders without the network", async () => {
  await renderCachedHome();

  await restartOffline();

  expect(await screen.findByText(PUPIL.fullName)).toBeOnTheScreen();
});

test.each([
  ["/pupils/pupil-1", "Lengua 4"],
  ["/orders/order-1", "Order 27-004790"],
  ["/notifications", NOTIFICATION.title],
])("%s opens offline although it was never visited", async (url, expectedText) => {
  await renderCachedHome();
  await restartOffline();

  await act(async () => router.push(url));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("a status filter that was never opened filters the stored orders", async () => {
  await renderCachedHome();
  await restartOffline();
  await act(async () => router.navigate("/orders"));

  await pressControl("Paid", "radio");

  expect(await screen.findByText("Order 27-004790")).toBeOnTheScreen();
});

test.each(["/orders", "/orders/order-2"])(
  "%s shows an order from the second page offline",
  async (url) => {
    const api = createShopApi();
    const olderOrder = buildOrder({ id: "order-2", number: "26-000012" });
    api.respond("GET /orders", ({ query }) =>
      query.cursor ? buildList([olderOrder]) : { items: [buildOrder()], nextCursor: "page-2" },
    );
    api.respond("GET /orders/order-2", olderOrder);
    renderApp("/orders", { api });
    fireEvent(await screen.findByText("Order 27-004790"), "endReached");
    await screen.findByText("Order 26-000012");
    await advanceTimers(3000);
    await restartOffline();

    await act(async () => router.navigate(url));

    expect(await screen.findByText("Order 26-000012")).toBeOnTheScreen();
  },
);

test("reconnecting refreshes data that is not stale yet", async () => {
  const api = await renderCachedHome();
  await setOnline(false);
  api.respond("GET /pupils", buildList([{ ...PUPIL, outstandingCount: 1 }]));

  await setOnline(true);

  expect(await screen.findByText("1 outstanding")).toBeOnTheScreen();
});

test("an unlinked pupil's list is erased from the device", async () => {
  const api = await renderCachedHome();
  await setOnline(false);
  api.respond("GET /pupils", buildList());

  await setOnline(true);
  await screen.findByText("No children linked yet");
  await advanceTimers(3000);

  expect(await AsyncStorage.getItem(buildCacheStorageKey(PARENT.id))).not.toContain("Lengua 4");
});

test("an oversized cache drops the oldest order details and stays under 2 MB", () => {
  const buildQuery = (pathTemplate, dataUpdatedAt) => ({
    queryKey: [pathTemplate],
    state: { dataUpdatedAt, data: "€".repeat(250_000) },
  });
  const queries = [
    buildQuery("/orders/{id}", 2),
    buildQuery("/orders/{id}", 3),
    buildQuery("/licences", 1),
  ];

  const serialized = serializeCache({ clientState: { queries } });

  expect(
    JSON.parse(serialized).clientState.queries.map(({ state }) => state.dataUpdatedAt),
  ).toEqual([1, 3]);
  expect(Buffer.byteLength(serialized)).toBeLessThan(2_000_000);
});

test("a long list is stored up to its tenth page", () => {
  const pages = Array.from({ length: 11 }, (_, pageIndex) => pageIndex);
  const queries = [{ queryKey: ["/orders"], state: { data: { pages, pageParams: pages } } }];

  const [stored] = JSON.parse(serializeCache({ clientState: { queries } })).clientState.queries;

  expect(stored.state.data).toEqual({ pages: pages.slice(0, 10), pageParams: pages.slice(0, 10) });
});
