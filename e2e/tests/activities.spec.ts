import { ACTIVITY_YEAR, createJudo, getActivityCard } from "../support/activities";
import { expect, test } from "../support/fixtures";
import { getButton, getText } from "../support/steps";

test("acceptance 9: enrolling in a slot with 10 of 10 places taken gives No places left", async ({
  page,
  server,
  openApp,
}) => {
  const { enrolNewPupil } = await createJudo(server, 9);
  const parent = await openApp("parent", "/activities");
  await getButton(page, "Enrol Lucía").click();
  await enrolNewPupil();

  await getButton(page, "Confirm enrolment").click();

  await expect(page.getByRole("dialog").getByRole("alert")).toContainText("No places left");
  await getButton(page, "Close").click();
  await expect(getActivityCard(page, "Judo").getByRole("radio")).toContainText("No places left");
  await expect(getButton(page, "Enrol Lucía")).toHaveCount(0);
  expect(await parent.listItems("/enrolments")).toEqual([]);
});

test("acceptance 10: on the 26th, past the deadline, Cancel is disabled with the reason", async ({
  page,
  server,
  openApp,
}) => {
  const { admin, luciaEnrolment } = await createJudo(server);
  await admin.post("/admin/enrolments", luciaEnrolment);
  await server.setClock(`${ACTIVITY_YEAR}-10-26T10:00:00Z`);
  await openApp("parent", "/activities");

  await page.getByRole("tab", { name: "My enrolments" }).click();

  const judo = getActivityCard(page, "Judo");
  await expect(getButton(judo, "Cancel")).toBeDisabled();
  await expect(judo).toContainText(
    "Changes for November closed on 24 October. Changes reopen on 1 November.",
  );
});

test("a waiting parent sees the offer arrive and accepts it", async ({ page, server, openApp }) => {
  const { admin, enrolments } = await createJudo(server, 10);
  await openApp("parent", "/activities");
  await getButton(page, "Join the waiting list").click();
  await expect(getText(page, "Waiting, no. 1")).toBeVisible();

  await admin.post(`/admin/enrolments/${enrolments[0].id}/cancellation`, { atMonthEnd: false });
  await getButton(page, "View").click();
  await getButton(page, "Accept the place").click();
  await getButton(page, "Confirm enrolment").click();

  await expect(getText(page, "€30.00 a month")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a parent schedules a slot change and withdraws it", async ({ page, server, openApp }) => {
  await server.setClock(`${new Date().toISOString().slice(0, 7)}-15T10:00:00Z`);
  await openApp("parent", "/activities?view=enrolments");
  const basketball = getActivityCard(page, "Basketball");

  await getButton(basketball, "Change slot").click();
  await page.getByRole("radio", { name: "Saturday" }).click();
  await getButton(page, "Confirm change").click();
  await expect(basketball).toContainText(/From 1 .+: Saturday · 10:00–12:00/);

  await getButton(basketball, "Withdraw this change").click();
  await expect(getButton(basketball, "Change slot")).toBeEnabled();
});

test("an administrator creates an activity, fills its roster and exports it", async ({
  page,
  openApp,
}) => {
  await openApp("admin", "/admin/activities");
  await getButton(page, "School:").click();
  await page.getByRole("radio", { name: "Monteverde" }).click();
  await getButton(page, "New activity").click();
  await page.getByLabel("Name", { exact: true }).fill("Aikido");
  await page.getByLabel("Price a month").fill("25");
  for (const [label, date] of [
    ["First day", `${ACTIVITY_YEAR}-10-01`],
    ["Last day", `${ACTIVITY_YEAR}-12-20`],
  ]) {
    await getButton(page, label).click();
    await page.getByRole("dialog").locator("input").fill(date);
    await getButton(page, "Done").click();
    await expect(page.getByRole("dialog")).toHaveCount(0);
  }
  await getButton(page, "Days:").click();
  await page.getByRole("checkbox", { name: "Monday" }).click();
  await getButton(page, "Done").click();
  await page.getByLabel("Places").fill("8");
  await getButton(page, "Save activity").click();

  await getButton(page, "Aikido").click();
  await getButton(page, /^Monday/).click();
  await getButton(page, "Enrol a pupil").click();
  await page.getByRole("searchbox", { name: "Search pupils" }).fill("lucia");
  await page.getByRole("radio", { name: "Lucía Ferrer" }).click();
  await getButton(page, "Enrol Lucía Ferrer").click();
  await expect(getButton(page, "Remove Lucía Ferrer")).toBeVisible();

  await getButton(page, "Back").click();
  const download = page.waitForEvent("download");
  await getButton(page, "Export the roster").click();
  expect((await download).suggestedFilename()).toBe("Aikido-Monteverde.xlsx");
});
