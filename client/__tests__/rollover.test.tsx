import { screen } from "expo-router/testing-library";

import { buildList, createFakeApi } from "@/test/fakeApi";
import { ADMIN } from "@/test/fixtures";
import { describeQueryStates } from "@/test/queryStates";
import { pressControl, renderApp } from "@/test/renderApp";

const START_ROUTE = "POST /admin/rollover/start";

const PREPARED_ROLLOVER = {
  currentYear: 2026,
  nextYear: 2027,
  isPrepared: true,
  bookListCount: 80,
  activityCount: 12,
  promotedCount: 1200,
  repeaterCount: 4,
  leaverCount: 2,
  finisherCount: 90,
  withoutBookListCount: 0,
  schools: [],
};

describeQueryStates("Rollover", {
  url: "/admin/rollover",
  route: "GET /admin/rollover",
  account: ADMIN,
  createApi: createFakeApi,
});

function renderRollover() {
  const api = createFakeApi();
  api.respond("GET /admin/rollover", PREPARED_ROLLOVER);
  api.respond(START_ROUTE);
  renderApp("/admin/rollover", { api, account: ADMIN });
  return api;
}

test("starting the year asks first, with its figures", async () => {
  const api = renderRollover();

  await pressControl("Start 2027–28");

  expect(await screen.findByText(/Moving up: 1,200.*or leaving: 92/)).toBeOnTheScreen();
  expect(api.listRequests(START_ROUTE)).toHaveLength(0);
});

test("the confirmed start names the year", async () => {
  const api = renderRollover();

  await pressControl("Start 2027–28");
  await pressControl("Start the new year");

  expect(api.listRequests(START_ROUTE)).toMatchObject([{ body: { schoolYear: 2027 } }]);
});

test("a pupil can be marked as a leaver", async () => {
  const api = createFakeApi();
  const decisionRoute = "PUT /admin/rollover/pupils/pupil-1/decision";
  const pupil = { id: "pupil-1", fullName: "Hugo Romero", decision: "none", outcome: "promote" };
  api.respond("GET /admin/rollover/pupils", buildList([pupil]));
  api.respond(decisionRoute);
  renderApp("/admin/rollover/pupils", { api, account: ADMIN });

  await pressControl(/Hugo Romero/);
  await pressControl(/^Activities end/, "radio");

  expect(api.listRequests(decisionRoute)).toMatchObject([{ body: { decision: "leave" } }]);
});
