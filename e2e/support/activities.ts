import { findPupil } from "./steps";

/** Far enough ahead that the seed's activities have ended, whichever day the tests run on. */
export const ACTIVITY_YEAR = new Date().getFullYear() + 2;

export function getActivityCard(page, name) {
  return page.getByRole("group", { name });
}

/**
 * Sets the clock to 10 September and creates Judo at Lucía's school. It starts on 1 October, and its
 * one slot has a capacity of 10, of which other pupils hold enrolledCount.
 */
export async function createJudo(server, enrolledCount = 0) {
  await server.setClock(`${ACTIVITY_YEAR}-09-10T10:00:00Z`);
  const admin = await server.signIn("admin");
  const lucia = await findPupil(await server.signIn("parent"), "Lucía");
  const { schoolId, yearGroup } = lucia;
  const { slots } = await admin.post("/admin/activities", {
    schoolId,
    name: "Judo",
    category: "sport",
    monthlyCents: 3000,
    changeDeadlineDays: 10,
    allowSlotChange: true,
    allowCancel: true,
    startsOn: `${ACTIVITY_YEAR}-10-01`,
    endsOn: `${ACTIVITY_YEAR + 1}-05-31`,
    slots: [{ weekdays: [1], start: "17:00", end: "18:00", capacity: 10 }],
  });
  const slotId = slots[0].id;

  async function enrolNewPupil() {
    const pupil = await admin.post("/admin/pupils", {
      fullName: "Hugo Ortega",
      schoolId,
      yearGroup,
      parentIds: [],
    });
    return admin.post("/admin/enrolments", { pupilId: pupil.id, slotId });
  }

  const enrolments = await Promise.all(Array.from({ length: enrolledCount }, enrolNewPupil));
  return { admin, luciaEnrolment: { pupilId: lucia.id, slotId }, enrolments, enrolNewPupil };
}
