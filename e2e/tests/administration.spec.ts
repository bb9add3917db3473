import path from "node:path";

import { chooseOption, confirmAction, fillInput } from "../support/adminSteps";
import { expect, test } from "../support/fixtures";
import { getButton, getText } from "../support/steps";

const IMAGE_PATH = path.join(__dirname, "../../server/dev/seed/images/jumper.png");

test("a new pupil's new parent is linked and invited", async ({ page, openApp, t }) => {
  await openApp("admin", "/admin/pupils");

  await getButton(page, "New pupil").click();
  await fillInput(page, "Full name", "Vera Campos");
  await chooseOption(page, t("adminSettings.school"), "Miramar");
  await chooseOption(page, t("adminSettings.yearGroup"), "ESO 1");
  await getButton(page, "Save pupil").click();
  await getButton(page, "Link a parent").click();
  await getButton(page, "New parent").click();
  await fillInput(page, "Full name", "Olga Campos");
  await fillInput(page, "Email", "olga@example.com");
  await getButton(page, "Save and invite").click();

  await expect(getButton(page, "olga@example.com")).toContainText("Invited");
});

test("an unlinked parent no longer sees the pupil", async ({ page, openApp, server }) => {
  await openApp("admin", "/admin/pupils");

  await page.getByRole("searchbox").fill("lucia");
  await getButton(page, "Lucía Ferrer").click();
  await getButton(page, "Unlink David Soler").click();
  await confirmAction(page, "Unlink");
  await getText(page, "Link removed").waitFor();

  const pupils = await (await server.signIn("parent2")).listItems("/pupils");
  expect(pupils.map((pupil) => pupil.fullName)).toEqual(["Marc Ferrer", "Nora Ferrer"]);
});

test("a picked photo replaces a product's image", async ({ page, openApp, server }) => {
  const admin = await server.signIn("admin");
  const [polo] = await admin.listItems("/admin/products?search=polo");
  await openApp("admin", `/admin/products/${polo.id}`);

  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Change photo").click();
  await (await fileChooser).setFiles(IMAGE_PATH);
  await getText(page, "Photo saved").waitFor();

  const { imageId } = await admin.get(`/admin/products/${polo.id}`);
  expect(imageId).not.toBe(polo.imageId);
  await expect(page.locator(`img[src*="${imageId}"]`)).toBeVisible();
});
