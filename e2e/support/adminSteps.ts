import { expect } from "@playwright/test";

import { pickFile } from "./imports";
import { getButton, getText } from "./steps";

// Each create, add or import step starts and ends on one of the administrator's tabs, and works on an
// empty database.

/** Leaves the seeded administrator as the only record. Call it before signing in. */
export function clearSeed(server) {
  return server.runSql(`
    CREATE TEMP TABLE admins AS
      SELECT id, role, full_name, email, language, password_hash FROM accounts WHERE role = 'admin';
    TRUNCATE schools, suppliers, alerts CASCADE;
    INSERT INTO accounts (id, role, full_name, email, language, password_hash) SELECT * FROM admins`);
}

export function openTab(page, name) {
  return page.getByRole("tab", { name, exact: true }).click();
}

export function navigateBack(page, t) {
  return page.getByRole("button", { name: t("common.back"), exact: true }).click();
}

export function fillInput(page, label, text) {
  return page.getByRole("textbox", { name: label, exact: true }).fill(text);
}

/** Picks one option of a select or a filter chip. */
export async function chooseOption(page, label, optionName) {
  await getButton(page, `${label}:`).click();
  await page.getByRole("dialog").getByRole("radio", { name: optionName }).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

export async function confirmAction(page, label) {
  await page.getByRole("dialog").getByRole("button", { name: label, exact: true }).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

export async function createSchool(page, t, { name }) {
  await openTab(page, t("common.tabs.more"));
  await getButton(page, t("adminSettings.more.rows.schools.subtitle")).click();
  await getButton(page, t("adminSettings.schools.add")).click();
  await fillInput(page, t("adminSettings.name"), name);
  await getButton(page, t("adminSettings.schools.save")).click();
  await getButton(page, name).waitFor();
  await navigateBack(page, t);
}

export async function createSupplier(page, t, { name, noticeEmail }) {
  await openTab(page, t("common.tabs.more"));
  await getButton(page, t("adminSettings.more.rows.suppliers.subtitle")).click();
  await getButton(page, t("adminSettings.suppliers.add")).click();
  await fillInput(page, t("adminSettings.name"), name);
  await fillInput(page, t("adminSettings.suppliers.noticeEmail"), noticeEmail);
  await getButton(page, t("adminSettings.suppliers.save")).click();
  await getButton(page, name).waitFor();
  await navigateBack(page, t);
}

/** `price` is typed as a user would, such as "24.50". With classroomUrl the book has a licence. */
export async function createBook(page, t, { name, price, supplierName, schoolName, classroomUrl }) {
  await openTab(page, t("common.tabs.catalogue"));
  await getButton(page, t("adminCatalogue.product.new")).click();
  await fillInput(page, t("adminSettings.name"), name);
  await fillInput(page, t("adminCatalogue.product.price"), price);
  if (classroomUrl) {
    await page.getByRole("switch", { name: t("adminCatalogue.product.licence") }).click();
    await fillInput(page, t("adminCatalogue.product.classroomUrl"), classroomUrl);
  }
  await chooseOption(page, t("adminCatalogue.product.supplier"), supplierName);
  await getButton(page, `${t("adminSettings.schools.title")}:`).click();
  await page.getByRole("checkbox", { name: schoolName }).click();
  await confirmAction(page, t("common.done"));
  await getButton(page, t("adminCatalogue.product.save")).click();
  await page.getByRole("heading", { name }).waitFor();
  await navigateBack(page, t);
}

/** Adds a required book to a list of the current school year. */
export async function addBookListEntry(page, t, { schoolName, yearGroup, bookName }) {
  await openTab(page, t("common.tabs.catalogue"));
  await openTab(page, t("adminCatalogue.sections.bookLists"));
  await chooseOption(page, t("adminSettings.school"), schoolName);
  await getButton(page, yearGroup).click();
  await getButton(page, t("adminCatalogue.bookList.addBooks")).click();
  await getButton(page, t("common.addItem", { name: bookName })).click();
  await getText(page, t("adminCatalogue.bookList.listed")).waitFor();
  await getButton(page, t("common.done")).click();
  await getButton(page, t("common.removeItem", { name: bookName })).waitFor();
  await navigateBack(page, t);
}

/** Imports a file of one pupil with one parent, and sends that parent's invitation. */
export async function importAndInviteFamily(page, t, fileContent) {
  const inviteLabel = t("adminPeople.invitations.invite", { count: 1 });
  await openTab(page, t("common.tabs.more"));
  await getButton(page, t("adminSettings.more.rows.imports.subtitle")).click();
  await getButton(page, t("imports.kinds.families.summary")).click();
  await pickFile(page, t("imports.choose"), "families.csv", fileContent);
  await getButton(page, t("imports.kinds.families.commit", { count: 1 })).click();
  await getButton(page, t("imports.invite")).click();
  await getButton(page, inviteLabel).click();
  await confirmAction(page, inviteLabel);
  await getText(page, t("adminPeople.invitations.queued")).waitFor();
  await navigateBack(page, t);
  await getButton(page, t("common.done")).click();
  await navigateBack(page, t);
}
