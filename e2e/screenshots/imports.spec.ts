import { expect, test } from "../support/fixtures";
import { pickFile, WINDOWS_FAMILY_FILE } from "../support/imports";
import { getButton, getText } from "../support/steps";

test("imports", async ({ page, openApp, capture, t }) => {
  await openApp("admin", "/admin/imports");
  await getButton(page, t("imports.kinds.families.name")).waitFor();
  await capture("imports-menu");

  await getButton(page, t("imports.kinds.families.name")).click();
  const downloadPromise = page.waitForEvent("download");
  await getButton(page, t("imports.getTemplate")).click();
  expect((await downloadPromise).suggestedFilename()).toMatch(/\.xlsx$/);
  await capture("import-families");
  await pickFile(page, t("imports.choose"), "familias.csv", WINDOWS_FAMILY_FILE);
  await getButton(page, t("imports.readAsWindows")).waitFor();
  await capture("import-encoding");
  await getButton(page, t("imports.readAsWindows")).click();
  await capture("import-families-preview");
  await getButton(page, t("imports.kinds.families.commit", { count: 2 })).click();
  await capture("import-families-result");
  await getButton(page, t("common.done")).click();

  await getButton(page, t("imports.kinds.licence-codes.name")).click();
  await page.getByRole("searchbox").fill("workbook");
  await capture("import-choose-book");
  await getButton(page, /^English Workbook 4/).click();
  const codes = Array.from({ length: 300 }, (_, index) => `WB4-${7000 + index}`);
  const content = ["Código", ...codes, "9,78841E+12", codes[10]].map((code) => `${code};`);
  await pickFile(page, t("imports.choose"), "codigos_ingles_4.csv", content.join("\n"));
  await getText(page, t("imports.previewTitle")).waitFor();
  await capture("import-codes-preview");
  await pickFile(page, t("imports.changeFile"), "lote.csv", ["Lote", ...codes].join("\n"));
  await getText(page, t("imports.unknownHeading.warning", { heading: "Lote" })).waitFor();
  await getButton(page, t("imports.kinds.licence-codes.commit", { count: 300 })).click();
  await capture("import-codes-unknown-heading");
});

test("product import", async ({ page, openApp, capture, t }) => {
  await openApp("admin", "/admin/imports/products");
  await getButton(page, t("imports.choose")).waitFor();
  await capture("import-products");

  const rows = [
    "Referencia;Nombre;Sección;Precio;Proveedor;Colegios",
    "TN-POLO;;;17,25;;",
    "TN-SCARF;Bufanda de lana;Uniforme;12,90;Textil Norte;Todos",
    "TN-CAP;Gorra;Uniforme;8,50;Textil Sur;Todos",
  ];
  await pickFile(page, t("imports.choose"), "precios.csv", rows.join("\n"));
  await getText(page, t("imports.previewTitle")).waitFor();
  await capture("import-products-preview");
  await getButton(page, t("imports.kinds.products.commit", { count: 2 })).click();
  await capture("import-products-result");
});

test("rollover", async ({ page, openApp, capture, t }) => {
  await openApp("admin", "/admin/more");
  await getButton(page, t("adminSettings.more.rows.rollover.subtitle")).click();
  await getText(page, t("rollover.preparation.title")).waitFor();
  await capture("rollover");
  await getButton(page, t("rollover.preparation.action", { years: "" })).click();
  await getButton(page, t("rollover.preparation.confirm")).click();

  await getButton(page, t("rollover.pupils.title")).click();
  await getButton(page, /^Álvaro/)
    .first()
    .click();
  await capture("rollover-decision");
  await page.getByRole("dialog").getByRole("radio").nth(1).click();
  await capture("rollover-pupils");
  await getButton(page, t("common.back")).click();
  await capture("rollover-preview");

  await getButton(page, t("rollover.schools.title")).click();
  await capture("rollover-schools");
  await getButton(page, t("common.back")).click();
  await getButton(page, t("imports.kinds.book-lists.title")).click();
  await capture("import-book-lists");
});
