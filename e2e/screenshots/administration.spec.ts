import { clearSeed, confirmAction, navigateBack, openTab } from "../support/adminSteps";
import { test } from "../support/fixtures";
import { getButton } from "../support/steps";

test("catalogue", async ({ page, openApp, capture, t }) => {
  await openApp("admin", "/admin/catalogue");
  await getButton(page, "English Explorer 1").waitFor();
  await capture("admin-products");
  await page.getByRole("searchbox").fill("polo");
  await getButton(page, "Short-sleeve polo").click();
  await capture("admin-product");
  await getButton(page, t("adminCatalogue.product.edit")).click();
  await capture("admin-product-form");
  await navigateBack(page, t);
  await getButton(page, t("adminCatalogue.barcodes.add")).click();
  await capture("admin-barcode-form");
  await navigateBack(page, t);
  await navigateBack(page, t);

  await openTab(page, t("adminCatalogue.sections.licences"));
  await capture("admin-licence-pools");
  await getButton(page, "English Explorer 1").click();
  await capture("admin-licence-pool");
  await navigateBack(page, t);

  await openTab(page, t("adminCatalogue.sections.bookLists"));
  await capture("admin-book-lists");
  await getButton(page, "Primary 4").click();
  await capture("admin-book-list");
  await getButton(page, t("adminCatalogue.bookList.addBooks")).click();
  await capture("admin-book-list-add");
  await navigateBack(page, t);
  await getButton(page, t("adminCatalogue.copy.title")).click();
  await capture("admin-book-list-copy");
});

test("people", async ({ page, openApp, capture, t }) => {
  await openApp("admin", "/admin/pupils");
  await page.getByRole("searchbox").waitFor();
  await capture("admin-pupils");
  await page.getByRole("searchbox").fill("lucia");
  await getButton(page, "Lucía Ferrer").click();
  await capture("admin-pupil");
  await getButton(page, t("adminPeople.pupils.edit")).click();
  await capture("admin-pupil-form");
  await navigateBack(page, t);
  await getButton(page, t("adminPeople.link.parent")).click();
  await capture("admin-link-parent");
  await navigateBack(page, t);
  await getButton(page, "parent@cabas.example").click();
  await capture("admin-parent");
  await getButton(page, t("adminPeople.anonymise.action")).click();
  await capture("admin-anonymise");
  await confirmAction(page, t("common.cancel"));
  await navigateBack(page, t);
  await navigateBack(page, t);
  await openTab(page, t("adminPeople.parents.title"));
  await capture("admin-parents");
  await getButton(page, t("adminPeople.invitations.title")).click();
  await capture("admin-invitations");
});

test("settings", async ({ page, openApp, capture, t }) => {
  await openApp("admin", "/admin/more");
  await getButton(page, t("adminSettings.more.account")).waitFor();
  await capture("admin-more");
  await getButton(page, t("adminSettings.more.rows.schools.subtitle")).click();
  await capture("admin-schools");
  await getButton(page, "Monteverde").click();
  await capture("admin-school-form");
  await navigateBack(page, t);
  await navigateBack(page, t);
  await getButton(page, t("adminSettings.more.rows.suppliers.subtitle")).click();
  await capture("admin-suppliers");
  await getButton(page, "Textil Norte").click();
  await capture("admin-supplier-form");
  await navigateBack(page, t);
  await navigateBack(page, t);
  await getButton(page, t("adminSettings.more.rows.staff.subtitle")).click();
  await capture("admin-staff");
  await getButton(page, t("adminPeople.staff.add")).click();
  await capture("admin-staff-form");
  await navigateBack(page, t);
  await navigateBack(page, t);
  await getButton(page, t("adminSettings.more.rows.yearGroups.subtitle")).click();
  await capture("admin-year-groups");
  await getButton(page, t("adminSettings.yearGroups.reorder")).click();
  await capture("admin-year-group-order");
  await navigateBack(page, t);
  await getButton(page, t("adminSettings.yearGroups.add")).click();
  await capture("admin-year-group-form");
});

test("empty database", async ({ page, openApp, server, capture, t }) => {
  await clearSeed(server);
  await openApp("admin", "/admin/pupils");
  await getButton(page, t("adminPeople.importFamilies")).waitFor();
  await capture("admin-pupils-empty");
  await openTab(page, t("common.tabs.catalogue"));
  await getButton(page, t("adminCatalogue.product.add")).click();
  await getButton(page, t("adminCatalogue.product.save")).click();
  await capture("admin-product-form-invalid");
  await getButton(page, `${t("adminCatalogue.product.supplier")}:`).click();
  await capture("admin-supplier-picker-empty");
});
