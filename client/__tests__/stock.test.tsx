import { act, fireEvent, screen } from "expo-router/testing-library";

import { SHOP_STAFF } from "@/test/fixtures";
import { describeQueryStates } from "@/test/queryStates";
import { advanceTimers, enterText, pressControl } from "@/test/renderApp";
import { createStaffApi, renderStaffApp } from "@/test/staffFixtures";

describeQueryStates("Stock", {
  url: "/staff",
  route: "GET /staff/stock",
  emptyText: "No uniforms yet",
  account: SHOP_STAFF,
  createApi: createStaffApi,
});

test("search sends one request once typing pauses", async () => {
  const { api } = await renderStaffApp("/staff");

  for (const text of ["p", "po", "pol"]) await enterText("Search by name or code", text);
  await advanceTimers(500);

  const searches = api.listRequests("GET /staff/stock").map(({ query }) => query.search);
  expect(searches.filter(Boolean)).toEqual(["pol"]);
});

test("removing more than is on hand cannot be saved", async () => {
  await renderStaffApp("/staff");
  await pressControl("Polo · L: 1 on hand, running low");

  await pressControl("Remove stock", "tab");
  await enterText("Quantity", "2");

  expect(screen.getByText("Only 1 left in this size")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save change" })).toBeDisabled();
});

test("a change saved again after a timeout keeps its idempotency key", async () => {
  const { api } = await renderStaffApp("/staff");
  api.fail("POST /staff/stock-moves", "ECONNABORTED");
  await pressControl("Polo · M: 5 on hand");
  await pressControl("Save change");
  await screen.findByText(/taking too long/);

  await pressControl("Save change");

  const [first, second] = api.listRequests("POST /staff/stock-moves");
  expect(second.body.idempotencyKey).toBe(first.body.idempotencyKey);
});

test("a school without a shop is told so", async () => {
  const api = createStaffApi();
  api.respond("GET /staff/shop", { schoolName: "Valdeluz", shopEnabled: false });

  await renderStaffApp("/staff", { api });

  expect(await screen.findByText("This shop isn't enabled")).toBeOnTheScreen();
});

test("the form of the next item starts afresh", async () => {
  await renderStaffApp("/staff");
  await pressControl("Polo · M: 5 on hand");
  await enterText("Quantity", "12");

  // The sheet is still mounted, as it is when a scan arrives while it slides away.
  const nextTile = screen.getByLabelText(/^Polo · L/, { includeHiddenElements: true });
  await act(async () => fireEvent.press(nextTile));

  expect(screen.getByLabelText("Quantity")).toHaveDisplayValue("1");
});

test("a level chip asks the server, because the list is paged", async () => {
  const { api } = await renderStaffApp("/staff");

  await pressControl("Sold out", "radio");
  await advanceTimers(100);

  expect(api.listRequests("GET /staff/stock").at(-1).query.level).toBe("empty");
});
