import { getActivityCard } from "../support/activities";
import { test } from "../support/fixtures";
import { getButton } from "../support/steps";

const CURRENT_MONTH = new Date().toISOString().slice(0, 7);

test("a parent's activities", async ({ page, server, openApp, capture, t }) => {
  await server.setClock(`${CURRENT_MONTH}-15T10:00:00Z`);
  await openApp("parent", "/activities");
  await getActivityCard(page, "Art studio").getByRole("radio", { name: "13:00" }).click();
  await capture("activities-browse");
  await getButton(page, t("activities.enrol.action", { name: "Lucía" })).click();
  await capture("activities-enrol");
  await getButton(page, t("activities.enrol.confirm")).click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await getActivityCard(page, "Robotics").getByRole("radio", { name: "16:30" }).click();
  await getButton(
    getActivityCard(page, "Robotics"),
    t("activities.waiting.join"),
  ).scrollIntoViewIfNeeded();
  await capture("activities-full-slot");

  await page.getByRole("tab", { name: t("activities.myEnrolments") }).click();
  await capture("activities-enrolments");
  await getButton(getActivityCard(page, "Basketball"), t("activities.change.action")).click();
  await page.getByRole("radio", { name: "10:00" }).click();
  await capture("activities-change-slot");
  await getButton(page, t("activities.change.confirm")).click();
  await getButton(page, t("activities.scheduled.withdraw")).waitFor();
  await getActivityCard(page, "Choir").scrollIntoViewIfNeeded();
  await capture("activities-scheduled-change");
  await page.getByRole("radio", { name: "Marc" }).click();
  await capture("activities-waiting");
  await getButton(page, t("activities.schools")).click();
  await capture("activities-all-schools");
});

test("closed changes and an offer", async ({ page, server, openApp, capture, t }) => {
  await server.setClock(`${CURRENT_MONTH}-26T10:00:00Z`);
  const admin = await server.signIn("admin");
  const chess = (await admin.listItems("/admin/activities?search=chess")).find(
    (activity) => activity.schoolName === "Monteverde",
  );
  await admin.put(`/admin/activities/${chess.id}`, {
    ...chess,
    slots: [{ ...chess.slots[0], capacity: 9 }],
  });
  await openApp("parent", "/activities?view=enrolments");
  await getActivityCard(page, "Basketball").waitFor();
  await capture("activities-changes-closed");
  await page.getByRole("radio", { name: "Marc" }).click();
  await getButton(page, t("activities.offer.accept")).waitFor();
  await capture("activities-offer");
});

test("an administrator's activities", async ({ page, openApp, capture, t }) => {
  await openApp("admin", "/admin/activities");
  await getButton(page, `${t("activities.school")}:`).click();
  await page.getByRole("radio", { name: "La Ribera" }).click();
  await capture("admin-activities");
  await getButton(page, t("adminActivities.statement.title")).click();
  await capture("admin-activity-statement");
  await getButton(page, t("common.back")).click();
  await getButton(page, "Robotics").click();
  await capture("admin-activity");
  await getButton(page, "16:30").click();
  await capture("admin-activity-roster");
  await getButton(page, t("adminActivities.remove.title", { name: "" }))
    .first()
    .click();
  await capture("admin-activity-remove");
  await getButton(page, t("common.close")).click();
  await getButton(page, t("common.back")).click();
  await getButton(page, "17:00").click();
  await getButton(page, t("adminActivities.enrol.title")).click();
  await page.getByRole("radio", { name: "Nora" }).click();
  await capture("admin-activity-enrol");
  await getButton(page, t("common.back")).click();
  await getButton(page, t("common.back")).click();
  await getButton(page, t("common.edit")).click();
  await capture("admin-activity-form");
  await page.getByLabel(t("adminActivities.form.deadline")).scrollIntoViewIfNeeded();
  await capture("admin-activity-form-slots");
});
