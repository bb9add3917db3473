import { SEED_PASSWORD } from "../support/apiClient";
import { expect, test } from "../support/fixtures";
import { getButton, getText } from "../support/steps";

test("acceptance 1: a parent without children is told to contact the school", async ({
  page,
  openApp,
}) => {
  await openApp(null);
  await page.getByLabel("Email").fill("new-parent@cabas.example");
  await page.getByLabel("Password", { exact: true }).fill(SEED_PASSWORD);
  await getButton(page, "Sign in").click();

  await expect(
    getText(page, "Contact your school and ask them to link your children"),
  ).toBeVisible();
  await getButton(page, "Your school").click();
  await page.getByRole("radio", { name: "Monteverde" }).click();
  await expect(getButton(page, "Email Monteverde")).toContainText("office@monteverde.example");
});

test("acceptance 2: a book marked as owned leaves 4 outstanding for both parents, live", async ({
  page,
  browser,
  openApp,
}) => {
  const otherParentPage = await browser.newPage();
  const readyMessage = otherParentPage
    .waitForEvent("websocket")
    .then((socket) => socket.waitForEvent("framereceived"));
  await openApp("parent2", "/", otherParentPage);
  await readyMessage;
  await openApp("parent");
  await expect(getButton(otherParentPage, "Lucía Ferrer")).toContainText("5 outstanding");

  await getButton(page, "Lucía Ferrer").click();
  const markResponse = page.waitForResponse((response) => response.request().method() === "PUT");
  await page.getByRole("checkbox", { name: "Already have Lengua 4" }).click();
  await markResponse;
  await getButton(page, "Back").click();

  await expect(getButton(page, "Lucía Ferrer")).toContainText("4 outstanding");
  await expect(getButton(otherParentPage, "Lucía Ferrer")).toContainText("4 outstanding");
  await otherParentPage.close();
});
