import { buildList } from "./fakeApi";
import { createParentApi, PUPIL, SCHOOL } from "./fixtures";

const TERMS = {
  monthlyCents: 3800,
  allowSlotChange: true,
  allowCancel: true,
  firstDay: "2027-10-01",
  lastDay: "2028-05-31",
  changeDeadline: "2027-09-21",
};

export function buildSlot(overrides = {}) {
  return {
    id: "slot-1",
    activityId: "activity-1",
    weekdays: [1, 3],
    start: "17:00",
    end: "18:00",
    capacity: 10,
    remainingCapacity: 2,
    enrolledCount: 8,
    reservedCount: 0,
    offeredCount: 0,
    waitingCount: 0,
    isHeldByPupil: false,
    ...overrides,
  };
}

/** Serves as a parent's listing and as an administrator's activity. */
export function buildActivity(overrides = {}) {
  return {
    id: "activity-1",
    schoolId: SCHOOL.id,
    schoolName: SCHOOL.name,
    name: "Robotics",
    description: "",
    category: "technology",
    status: "published",
    monthlyCents: 3800,
    changeDeadlineDays: 10,
    allowSlotChange: true,
    allowCancel: true,
    startsOn: "2027-10-01",
    endsOn: "2028-05-31",
    yearGroups: [],
    slots: [buildSlot()],
    terms: TERMS,
    ...overrides,
  };
}

export function buildEnrolment(overrides = {}) {
  return {
    id: "enrolment-1",
    pupilId: PUPIL.id,
    activityName: "Robotics",
    category: "technology",
    slot: buildSlot(),
    monthlyCents: 3800,
    hasStarted: true,
    changeEffectiveOn: "2027-11-01",
    isChangeImmediate: false,
    canChangeSlot: true,
    canCancel: true,
    canWithdraw: false,
    ...overrides,
  };
}

export function buildWaitingListEntry(overrides = {}) {
  const activity = { activityName: "Robotics", category: "technology", terms: TERMS };
  return {
    id: "entry-1",
    pupilId: PUPIL.id,
    slot: buildSlot(),
    position: 2,
    ...activity,
    ...overrides,
  };
}

export function createActivitiesApi({
  activities = [buildActivity()],
  enrolments = [],
  entries = [],
} = {}) {
  const api = createParentApi();
  api.respond("GET /activities", buildList(activities));
  api.respond("GET /enrolments", buildList(enrolments));
  api.respond("GET /waiting-list", buildList(entries));
  api.respond("GET /admin/activities", buildList(activities));
  api.respond("GET /admin/activities/activity-1", activities[0]);
  api.respond("GET /admin/year-groups", buildList([{ name: PUPIL.yearGroup }]));
  return api;
}
