import { expect, test } from "../support/fixtures";
import { pickFile, WINDOWS_FAMILY_FILE } from "../support/imports";
import { findPupil, getButton, getText, openCartWithBook, payWithTestCard } from "../support/steps";

test("acceptance 5: a licence is pending while the pool is empty, and has its code after an import", async ({
  page,
  browser,
  openApp,
  t,
}) => {
  await openApp("parent");
  await openCartWithBook(page, t, "English Workbook 4");
  await payWithTestCard(page, t);
  await expect(getText(page, "Your payment went through")).toBeVisible();
  await expect(getText(page, "Licence pending")).toBeVisible();

  const adminPage = await browser.newPage();
  await openApp("admin", "/admin/imports", adminPage);
  await getButton(adminPage, "Licence codes").click();
  await adminPage.getByRole("searchbox").fill("English Workbook 4");
  await getButton(adminPage, /^English Workbook 4/).click();
  const codes = Array.from({ length: 20 }, (_, index) => `WB-${1000 + index}`);
  await pickFile(adminPage, "Choose a file", "codes.csv", codes.join("\n"));
  await expect(getText(adminPage, "will get their code straight away")).toBeVisible();
  await getButton(adminPage, "Import 20 codes").click();
  await expect(getText(adminPage, "20 codes were imported.")).toBeVisible();
  await adminPage.close();

  await getButton(page, "Show code").click();
  await expect(getText(page, /^WB-10\d\d$/)).toBeVisible();
  await expect(getText(page, "Licence pending")).toHaveCount(0);
});

test("a family file from Excel for Windows is imported with its accents", async ({
  page,
  openApp,
}) => {
  const admin = await openApp("admin", "/admin/imports/families");
  await pickFile(page, "Choose a file", "familias.csv", WINDOWS_FAMILY_FILE);
  await expect(page.getByRole("alert")).toContainText("Row 2");

  await getButton(page, "Read as Excel CSV (Windows)").click();
  await expect(getText(page, "There is no school called “Monteberde”.")).toBeVisible();
  await getButton(page, "Import 2 rows").click();

  await expect(getText(page, "2 rows were imported.")).toBeVisible();
  expect(await admin.listItems("/admin/pupils?search=munoz vidal")).toMatchObject([
    { fullName: "Iñaki Muñoz Vidal", yearGroup: "Primary 4" },
  ]);
});

test("the new school year keeps a repeater and moves the others up", async ({
  page,
  server,
  openApp,
}) => {
  await openApp("admin", "/admin/more");
  await getButton(page, "Next school year").click();
  await getButton(page, /^Prepare/).click();
  await getButton(page, "Create the draft").click();
  await getButton(page, "Repeaters and leavers").click();
  await page.getByRole("searchbox").fill("lucia ferrer");
  await getButton(page, "Lucía Ferrer").click();
  await page.getByRole("radio", { name: "Stays in Primary 4" }).click();
  await expect(getButton(page, "Lucía Ferrer")).toContainText("Repeats");
  await getButton(page, "Back").click();

  await getButton(page, /^Start \d/).click();
  await getButton(page, "Start the new year").click();

  await expect(getText(page, "has started")).toBeVisible();
  const parent = await server.signIn("parent");
  expect(await findPupil(parent, "Lucía")).toMatchObject({ yearGroup: "Primary 4" });
  expect(await findPupil(parent, "Marc")).toMatchObject({ yearGroup: "Primary 2" });
});
