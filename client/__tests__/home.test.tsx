import { screen } from "expo-router/testing-library";

import { buildList } from "@/test/fakeApi";
import { createParentApi, PUPIL } from "@/test/fixtures";
import { describeQueryStates } from "@/test/queryStates";
import { renderApp } from "@/test/renderApp";

describeQueryStates("Home", {
  url: "/",
  route: "GET /pupils",
  emptyText: "No children linked yet",
});

test.each([
  [2, "2 outstanding"],
  [0, "Ready for school"],
])("a pupil with outstandingCount=%i reads %s", async (outstandingCount, expectedText) => {
  const api = createParentApi();
  api.respond("GET /pupils", buildList([{ ...PUPIL, outstandingCount }]));
  renderApp("/", { api });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
