import { test } from "../support/fixtures";
import { getButton, getText, openCartWithBook, payWithTestCard } from "../support/steps";

test("cart to licence", async ({ page, openApp, capture, t }) => {
  await openApp("parent");
  await getButton(page, "Lucía Ferrer").click();
  for (const name of ["Mathematics 4", "Lengua 4", "English Workbook 4"]) {
    await getButton(page, t("common.addItem", { name })).click();
  }
  await getButton(page, t("cart.buttonLabel", { count: 3 })).click();
  await capture("cart");

  await getButton(page, "Calle del Olmo").click();
  await capture("cart-address-picker");
  await getButton(page, t("common.close")).click();
  await getButton(page, t("checkout.start")).click();
  await capture("payment-sheet");
  await getButton(page, t("common.close")).click();
  await payWithTestCard(page, t, "0002");
  await page.getByRole("alert").waitFor();
  await capture("cart-declined");
  await payWithTestCard(page, t);
  await getText(page, t("checkout.paid")).waitFor();
  await capture("order-just-paid");
  await getButton(page, t("common.back")).click();
  await getButton(page, t("licences.title")).click();
  await getButton(page, t("licences.showFor", { name: "Mathematics 4" })).click();
  await capture("licences");
});

test("pending payment", async ({ page, openApp, capture, t }) => {
  await openApp("parent");
  await openCartWithBook(page, t, "Mathematics 4");
  await payWithTestCard(page, t, "3220");
  await getButton(page, t("checkout.openBank")).waitFor();
  await capture("cart-checking-payment");
});

test("empty cart", async ({ page, openApp, capture, t }) => {
  await openApp("parent", "/cart");
  await getText(page, t("cart.empty.title")).waitFor();
  await capture("cart-empty");
});

test("address form", async ({ page, openApp, capture, t }) => {
  await openApp("parent", "/addresses/new");
  await page.getByLabel(t("addresses.line1")).fill("Calle Mayor 8");
  await page.getByLabel(t("addresses.postcode")).fill("080");
  await getButton(page, t("addresses.save")).click();
  await capture("address-form-invalid");

  await getButton(page, t("common.back")).click();
  await capture("address-form-discard");
});
