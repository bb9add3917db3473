import { act, screen } from "expo-router/testing-library";

import { buildList, buildRefusal, createDeferred } from "@/test/fakeApi";
import { buildBook, createParentApi } from "@/test/fixtures";
import { describeQueryStates } from "@/test/queryStates";
import { pressControl, renderApp } from "@/test/renderApp";

const LIST_ROUTE = "GET /pupils/pupil-1/book-list";
const MARK_ROUTE = "PUT /pupils/pupil-1/owned-marks/maths";

describeQueryStates("Child list", {
  url: "/pupils/pupil-1",
  route: LIST_ROUTE,
  emptyText: "No book list yet",
});

test("adding all pending books leaves out the optional ones", async () => {
  const api = createParentApi();
  api.respond(
    LIST_ROUTE,
    buildList([buildBook(), buildBook({ productId: "music", name: "Music 4", required: false })]),
  );
  renderApp("/pupils/pupil-1", { api });

  await pressControl("Add 1 pending book · €38.50");

  expect(screen.getAllByText("In cart")).toHaveLength(1);
});

test("a mark appears before the server answers", async () => {
  const api = createParentApi();
  api.delay(MARK_ROUTE);
  renderApp("/pupils/pupil-1", { api });

  await pressControl("Already have Mathematics 4", "checkbox");

  expect(await screen.findByText("Owned elsewhere")).toBeOnTheScreen();
  expect(screen.getByText("1 outstanding")).toBeOnTheScreen();
});

test("a refused mark rolls back with its reason", async () => {
  const api = createParentApi();
  const markResponse = createDeferred();
  api.respond(MARK_ROUTE, markResponse.promise);
  renderApp("/pupils/pupil-1", { api });
  await pressControl("Already have Mathematics 4", "checkbox");
  api.delay(LIST_ROUTE);

  await act(async () =>
    markResponse.resolve(buildRefusal(409, "book_already_ordered", "Already ordered.")),
  );

  expect(await screen.findByText("Already ordered.")).toBeOnTheScreen();
  expect(
    await screen.findByRole("checkbox", { name: "Already have Mathematics 4", checked: false }),
  ).toBeOnTheScreen();
});

test.each([
  ["Add anyway", "Cart, 1 item"],
  ["Cancel", "Cart, 0 items"],
])("answering %s to the duplicate warning gives %s", async (answer, expectedCartLabel) => {
  const api = createParentApi();
  api.respond(LIST_ROUTE, buildList([buildBook({ status: "ordered" })]));
  renderApp("/pupils/pupil-1", { api });

  await pressControl("Add Mathematics 4");
  await pressControl(answer);

  expect(screen.getByRole("button", { name: expectedCartLabel })).toBeOnTheScreen();
});

test("the list shows the uniforms that were ordered", async () => {
  const api = createParentApi();
  const item = {
    productId: "polo",
    area: "uniform",
    name: "Polo",
    variant: "8",
    qty: 2,
    lineStatus: "shipped",
  };
  api.respond("GET /pupils/pupil-1/ordered-items", buildList([item]));
  renderApp("/pupils/pupil-1", { api });

  expect(await screen.findByText("Size 8 · Quantity 2")).toBeOnTheScreen();
  expect(screen.getByText("Shipped")).toBeOnTheScreen();
});
