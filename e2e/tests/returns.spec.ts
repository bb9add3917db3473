import { readFileSync } from "node:fs";

import { expect, test } from "../support/fixtures";
import { downloadReceipt, fillReturnForm, findPoloOrder } from "../support/orders";
import { getButton, getText, openCartWithBook, payWithTestCard } from "../support/steps";

const BOOK_SUPPLIER_EMAIL = "orders@distribuciones-atlas.example";

test("acceptance 8: an exchange with home pickup needs an address", async ({
  page,
  server,
  openApp,
  t,
}) => {
  const order = await findPoloOrder(await server.signIn("parent"));
  const parent = await openApp("parent", `/orders/${order.id}`);
  const listExchanges = async () =>
    (await parent.get(`/orders/${order.id}`)).returns.filter(({ kind }) => kind === "exchange");
  await getButton(page, "Return/exchange").click();
  await page.getByRole("dialog").getByRole("button", { name: "Short-sleeve polo" }).click();
  await page.getByRole("tab", { name: "Exchange" }).click();
  await page.getByRole("radio", { name: "Size 10" }).click();
  await fillReturnForm(page, t, "tooSmall", "pickup");

  await getButton(page, "Request exchange").click();

  await expect(getText(page, "We need an address to collect it.")).toBeVisible();
  expect(await listExchanges()).toEqual([]);

  await getButton(page, "Pickup address").click();
  await page.getByRole("radio", { name: "Calle del Olmo" }).click();
  await getButton(page, "Request exchange").click();

  await expect(getText(page, "Waiting for approval")).toBeVisible();
  expect(await listExchanges()).toMatchObject([
    { status: "requested", method: "pickup", newVariant: "10" },
  ]);
});

test("a purchase goes through the supplier's mail and pages to a return and its refund", async ({
  page,
  browser,
  server,
  openApp,
  mail,
  t,
}) => {
  const supplierContext = await browser.newContext({ javaScriptEnabled: false });
  const supplierPage = await supplierContext.newPage();
  const openMailedLink = async (subjectPattern) =>
    supplierPage.goto((await mail.waitForMail(BOOK_SUPPLIER_EMAIL, subjectPattern)).link);
  const parent = await openApp("parent");
  await openCartWithBook(page, t, "Mathematics 4");
  await payWithTestCard(page, t);

  await openMailedLink(/to ship/);
  await supplierPage.getByLabel("Carrier and tracking number").fill("SEUR 5512 0098");
  await getButton(supplierPage, "Confirm shipment").click();
  await expect(getText(page, "SEUR 5512 0098")).toBeVisible();
  await getButton(page, "I've received it").click();

  await getButton(page, "Return/exchange").click();
  await fillReturnForm(page, t, "notNeeded", "parcel");
  await getButton(page, "Request return").click();
  await openMailedLink(/to review/);
  await getButton(supplierPage, "Approve").click();
  await expect(getText(page, "Polígono Can Salvatella")).toBeVisible();
  await openMailedLink(/confirm when it arrives/);
  await getButton(supplierPage, "Confirm receipt").click();

  await expect(getText(page, "€38.50 refunded")).toBeVisible();
  const [{ id: orderId }] = await parent.listItems("/orders");
  const { paymentRef } = await parent.get(`/orders/${orderId}`);
  expect(await server.listCharges()).toContainEqual(
    expect.objectContaining({ paymentRef, chargeCount: 1, refundedCents: 3850 }),
  );
  await supplierContext.close();
});

test("a pickup address added from the return form is chosen at once", async ({
  page,
  server,
  openApp,
  t,
}) => {
  const order = await findPoloOrder(await server.signIn("parent"));
  await openApp("parent", `/returns/new?orderId=${order.id}&lineId=${order.lines[0].id}`);
  await fillReturnForm(page, t, "tooSmall", "pickup");
  await getButton(page, "Pickup address").click();
  await getButton(page, t("addresses.add")).click();

  const address = {
    line1: "Calle del Pino 3",
    postcode: "08002",
    city: "Sitges",
    province: "Barcelona",
  };
  for (const [field, value] of Object.entries(address)) {
    await page.getByLabel(t(`addresses.${field}`), { exact: true }).fill(value);
  }
  await getButton(page, t("addresses.save")).click();

  await expect(getButton(page, "Pickup address: Calle del Pino 3")).toBeVisible();
});

test("the buyer shares an order's receipt as a PDF", async ({ page, server, openApp, t }) => {
  const order = await findPoloOrder(await server.signIn("parent"));
  await openApp("parent", `/orders/${order.id}`);

  const download = await downloadReceipt(page, t);

  expect(download.suggestedFilename()).toBe(`Receipt-${order.number}.pdf`);
  expect(readFileSync(await download.path(), "latin1")).toMatch(/^%PDF-.*%%EOF\s*$/s);
});
