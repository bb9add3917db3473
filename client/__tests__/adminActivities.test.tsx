import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { buildActivity, createActivitiesApi } from "@/test/activityFixtures";
import { buildList, buildRefusal } from "@/test/fakeApi";
import { ADMIN } from "@/test/fixtures";
import { describeQueryStates } from "@/test/queryStates";
import { advanceTimers, enterText, pressControl, renderApp } from "@/test/renderApp";

const ACTIVITY_URL = "/admin/activities/activity-1";

const STATEMENT_TOTAL = {
  activityId: "activity-1",
  activityName: "Robotics",
  category: "technology",
  pupilCount: 2,
  totalCents: 7600,
};

describeQueryStates("Administrator's activities", {
  url: "/admin/activities",
  route: "GET /admin/activities",
  emptyText: "No activities here",
  account: ADMIN,
  createApi: createActivitiesApi,
});

test("an incomplete activity shows its errors and is not sent", async () => {
  const api = createActivitiesApi();
  renderApp("/admin/activities/new", { api, account: ADMIN });

  await pressControl("Save activity");

  expect(await screen.findByText("Choose at least one day.")).toBeOnTheScreen();
  expect(api.listRequests("POST /admin/activities")).toHaveLength(0);
});

test("an edit keeps the slot ids and the opening time", async () => {
  const enrolmentOpensAt = "2027-09-01T07:00:00.000Z";
  const api = createActivitiesApi({ activities: [buildActivity({ enrolmentOpensAt })] });
  api.respond(`PUT ${ACTIVITY_URL}`, buildActivity());
  renderApp(`${ACTIVITY_URL}/edit`, { api, account: ADMIN });

  await enterText("Price a month (€)", "40,5");
  await pressControl("Save activity");

  const { body } = api.listRequests(`PUT ${ACTIVITY_URL}`)[0];
  expect(body).toMatchObject({ monthlyCents: 4050, enrolmentOpensAt });
  expect(body.slots).toEqual([
    { id: "slot-1", weekdays: [1, 3], start: "17:00", end: "18:00", capacity: 10 },
  ]);
});

test("a refused capacity is shown at its slot", async () => {
  const api = createActivitiesApi();
  const fields = { "slots.0.capacity": "Places already taken: 8." };
  api.refuse(`PUT ${ACTIVITY_URL}`, 409, "capacity_below_enrolments", "Refused", { fields });
  renderApp(`${ACTIVITY_URL}/edit`, { api, account: ADMIN });

  await enterText("Places", "5");
  await pressControl("Save activity");

  expect(await screen.findByText("Places already taken: 8.")).toBeOnTheScreen();
});

test("archiving warns of the enrolments that it ends", async () => {
  renderApp(ACTIVITY_URL, { api: createActivitiesApi(), account: ADMIN });

  await pressControl("Archive activity");

  expect(
    await screen.findByText(/Its 8 enrolments and its waiting lists end today/),
  ).toBeOnTheScreen();
});

test("a roster that failed to load offers no enrolment", async () => {
  const api = createActivitiesApi();
  api.respond(`GET ${ACTIVITY_URL}/roster`, buildRefusal(403, "forbidden"));
  renderApp(`${ACTIVITY_URL}/roster?slotId=slot-1`, { api, account: ADMIN });

  await screen.findByRole("heading", { name: "Robotics" });
  await screen.findByRole("button", { name: "Retry" });
  expect(screen.queryByRole("button", { name: "Enrol a pupil" })).toBeNull();
});

test("the statement exports the month on screen", async () => {
  const api = createActivitiesApi();
  api.respond("GET /admin/activity-statement", buildList([STATEMENT_TOTAL]));
  api.respond("GET /admin/activity-statement/export", new ArrayBuffer(1));
  const { files } = renderApp("/admin/activities/statement", { api, account: ADMIN });

  await pressControl("Previous month");
  await pressControl("Export to Excel");

  const { month } = api.listRequests("GET /admin/activity-statement").at(-1).query;
  expect(api.listRequests("GET /admin/activity-statement/export")[0].query).toEqual({ month });
  expect(files.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: `activities-${month}.xlsx` }),
  );
});

test("the statement is fetched again after a pupil is removed", async () => {
  const api = createActivitiesApi();
  const entry = { id: "enrolment-1", slotId: "slot-1", pupilName: "Lucía", status: "enrolled" };
  api.respond(`GET ${ACTIVITY_URL}/roster`, buildList([entry]));
  api.respond("POST /admin/enrolments/enrolment-1/cancellation", {});
  api.respond("GET /admin/activity-statement", buildList([STATEMENT_TOTAL]));
  renderApp("/admin/activities/statement", { api, account: ADMIN });
  await screen.findByText(/2 pupils/);
  await act(async () => router.push(`${ACTIVITY_URL}/roster?slotId=slot-1`));
  api.respond("GET /admin/activity-statement", buildList([{ ...STATEMENT_TOTAL, pupilCount: 1 }]));

  await pressControl(/^Remove Lucía/);
  await pressControl("Remove");
  await pressControl("Back");

  expect(await screen.findByText(/1 pupil$/)).toBeOnTheScreen();
});

test("the edit form waits for a stale activity to be fetched again", async () => {
  const api = createActivitiesApi();
  renderApp(ACTIVITY_URL, { api, account: ADMIN });
  await screen.findByText("Robotics");
  await advanceTimers(60_000);
  api.respond(`GET ${ACTIVITY_URL}`, buildActivity({ name: "Robotics II" }));

  await pressControl("Edit");

  expect(await screen.findByDisplayValue("Robotics II")).toBeOnTheScreen();
});
