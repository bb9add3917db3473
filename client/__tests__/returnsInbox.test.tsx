import { screen } from "expo-router/testing-library";

import { buildList } from "@/test/fakeApi";
import { enterText, pressControl } from "@/test/renderApp";
import { createStaffApi, DROP_OFF, renderStaffApp } from "@/test/staffFixtures";

const URL = "/staff/returns";

test("an empty inbox says what will appear in it", async () => {
  const api = createStaffApi();
  api.respond("GET /staff/returns", buildList());

  await renderStaffApp(URL, { api });

  expect(await screen.findByText("Nothing to receive")).toBeOnTheScreen();
});

test("a book can only be forwarded", async () => {
  const api = createStaffApi();
  api.respond("GET /staff/returns", buildList([{ ...DROP_OFF, area: "book" }]));
  await renderStaffApp(URL, { api });

  await pressControl("Received: R-1001");

  expect(screen.getByRole("radio", { name: /Put it back in stock/ })).toBeDisabled();
  expect(screen.getByRole("radio", { name: /Forward it/ })).toBeChecked();
});

test("a rejection is sent only with a reason", async () => {
  const { api } = await renderStaffApp(URL);
  api.respond("POST /staff/returns/return-1/rejection", { ...DROP_OFF, status: "rejected" });
  await pressControl("Reject: R-1001");
  await pressControl("Reject the request");
  await screen.findByText("This is required.");

  await enterText("Reason for rejecting", "It has been worn");
  await pressControl("Reject the request");

  const requests = api.listRequests("POST /staff/returns/return-1/rejection");
  expect(requests.map(({ body }) => body)).toEqual([{ reason: "It has been worn" }]);
});

test.each([
  [buildList(), "Returns"],
  [buildList([DROP_OFF]), "Returns, 1 to receive"],
  [{ items: Array(9).fill(DROP_OFF), nextCursor: "cursor-1" }, "Returns, 9+ to receive"],
])("the tab counts the open drop-offs (case %#)", async (page, expectedLabel) => {
  const api = createStaffApi();
  api.respond("GET /staff/returns", page);

  await renderStaffApp("/staff", { api });

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});
