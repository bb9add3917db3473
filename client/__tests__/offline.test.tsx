import AsyncStorage from "@react-native-async-storage/async-storage";
import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { serializeCache } from "@/api/cacheSerializer";
import { buildCacheStorageKey } from "@/stores/account";
import { buildList, createFakeApi } from "@/test/fakeApi";
import { PARENT, PUPIL } from "@/test/fixtures";
import { buildOrder } from "@/test/orderFixtures";
import { advanceTimers, renderApp, setOnline } from "@/test/renderApp";
import { createShopApi } from "@/test/shopFixtures";

const ORDER_ROUTE = "GET /orders/order-1";

/** Opens Home and waits until the throttled cache write has happened. */
async function renderCachedHome() {
  const api = createShopApi();
  api.respond("GET /orders", buildList([buildOrder()]));
  api.respond(ORDER_ROUTE, buildOrder());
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
])("%s opens offline although it was never visited", async (url, expectedText) => {
  await renderCachedHome();
  await restartOffline();

  await act(async () => router.push(url));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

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
