import { screen } from "expo-router/testing-library";

import {
  buildActivity,
  buildEnrolment,
  buildSlot,
  buildWaitingListEntry,
  createActivitiesApi,
} from "@/test/activityFixtures";
import { buildList } from "@/test/fakeApi";
import { describeQueryStates } from "@/test/queryStates";
import { pressControl, renderApp, setOnline } from "@/test/renderApp";

const ENROLMENTS_URL = "/activities?view=enrolments";

describeQueryStates("Activities", {
  url: "/activities",
  route: "GET /activities",
  emptyText: "No activities yet",
  createApi: createActivitiesApi,
});

test("enrolling shows the terms and sends the price that was shown", async () => {
  const api = createActivitiesApi();
  api.respond("POST /enrolments", buildEnrolment());
  renderApp("/activities", { api });

  await pressControl("Enrol Lucía");
  expect(screen.getByText(/starting with October 2027/)).toBeOnTheScreen();
  await pressControl("Confirm enrolment");

  expect(await screen.findByText("Lucía is enrolled in Robotics")).toBeOnTheScreen();
  expect(api.listRequests("POST /enrolments")[0].body).toEqual({
    pupilId: "pupil-1",
    slotId: "slot-1",
    expectedMonthlyCents: 3800,
  });
});

test("enrolling offline says so and sends nothing", async () => {
  const api = createActivitiesApi();
  renderApp("/activities", { api });
  await pressControl("Enrol Lucía");
  await setOnline(false);

  await pressControl("Confirm enrolment");

  expect(await screen.findByText(/You're offline. Check your connection/)).toBeOnTheScreen();
  expect(api.listRequests("POST /enrolments")).toHaveLength(0);
});

test("offline, My enrolments shows the saved enrolments under one banner", async () => {
  renderApp(ENROLMENTS_URL, { api: createActivitiesApi({ enrolments: [buildEnrolment()] }) });
  await screen.findByText("Robotics");

  await setOnline(false);

  expect(screen.getByText("Robotics")).toBeOnTheScreen();
  expect(screen.getAllByText(/You're offline/)).toHaveLength(1);
});

test("a clashing slot names the clash and cannot be chosen", async () => {
  const activities = [buildActivity({ slots: [buildSlot({ clashingActivityName: "Choir" })] })];
  renderApp("/activities", { api: createActivitiesApi({ activities }) });

  expect(await screen.findByRole("radio", { name: /Clashes with Choir/ })).toBeDisabled();
  expect(screen.queryByText("Enrol Lucía")).not.toBeOnTheScreen();
});

test("other schools' activities are read-only", async () => {
  renderApp("/school-activities", { api: createActivitiesApi() });

  expect(await screen.findByText("2 places left")).toBeOnTheScreen();
  expect(screen.queryByRole("radio", { name: /17:00/ })).not.toBeOnTheScreen();
});

test("the monthly total counts only the chosen child", async () => {
  const enrolments = [
    buildEnrolment(),
    buildEnrolment({ id: "enrolment-2", monthlyCents: 2000, slot: buildSlot({ weekdays: [5] }) }),
    buildEnrolment({ id: "enrolment-3", pupilId: "pupil-2" }),
  ];
  renderApp(ENROLMENTS_URL, { api: createActivitiesApi({ enrolments }) });

  expect(await screen.findByText("€58.00 a month")).toBeOnTheScreen();
});

test("a cancellation states its effective date before it is sent", async () => {
  const api = createActivitiesApi({ enrolments: [buildEnrolment()] });
  api.respond(
    "POST /enrolments/enrolment-1/cancellation",
    buildEnrolment({ scheduledOn: "2027-11-01" }),
  );
  renderApp(ENROLMENTS_URL, { api });

  await pressControl("Cancel");
  expect(await screen.findByText(/The cancellation takes effect on 1 Nov/)).toBeOnTheScreen();
  await pressControl("Cancel enrolment");

  expect(await screen.findByText(/Cancelled from 1 Nov/)).toBeOnTheScreen();
});

test("a slot change cannot choose a full slot", async () => {
  const api = createActivitiesApi({ enrolments: [buildEnrolment()] });
  const fullSlot = buildSlot({ id: "slot-2", weekdays: [5], remainingCapacity: 0 });
  api.respond(
    "GET /enrolments/enrolment-1/slots",
    buildList([buildSlot({ isHeldByPupil: true }), fullSlot]),
  );
  renderApp(ENROLMENTS_URL, { api });

  await pressControl("Change slot");

  expect(await screen.findByRole("radio", { name: /No places left/ })).toBeDisabled();
  expect(screen.getByText("No other slot is available right now.")).toBeOnTheScreen();
});

test("an offer can be reached from Browse and declined", async () => {
  const entries = [buildWaitingListEntry({ position: 0, offerExpiresAt: "2027-09-12T10:00:00Z" })];
  const api = createActivitiesApi({ entries });
  api.respond("DELETE /waiting-list/entry-1");
  renderApp("/activities", { api });

  await pressControl("View");
  await pressControl("Decline");
  await pressControl("Decline the place");

  expect(await screen.findByText("Removed from the waiting list")).toBeOnTheScreen();
});
