import { randomUUID } from "node:crypto";

import { expect, test } from "../support/fixtures";
import { fillReturnForm, findPoloOrder } from "../support/orders";
import { findStockItem, getSizeTile, scanBarcode } from "../support/shopStaff";
import { getButton, getText } from "../support/steps";

test("acceptance 7: selling 2 with 1 on hand is rejected and the stock stays 1", async ({
  page,
  openApp,
}) => {
  const staffApi = await openApp("shop", "/staff/counter-sale");
  const { productId, onHand } = await findStockItem(staffApi, "TN-SOCKS-M");
  const size = { productId, variant: "M" };
  await staffApi.post("/staff/stock-moves", {
    ...size,
    idempotencyKey: randomUUID(),
    delta: 1 - onHand,
    reason: "adjust",
  });

  await page.getByRole("searchbox").fill("socks");
  await getSizeTile(page, "Knee socks · M").click();
  await getButton(page, "One more: Knee socks · M").click();

  await expect(getText(page, "Only 1 left in this size")).toBeVisible();
  await expect(getButton(page, "Record sale")).toBeDisabled();
  const sale = {
    idempotencyKey: randomUUID(),
    paymentMethod: "cash",
    lines: [{ ...size, qty: 2 }],
  };
  await expect(staffApi.post("/staff/sales", sale)).rejects.toMatchObject({
    status: 409,
    code: "insufficient_stock",
  });
  await page.getByRole("tab", { name: "Stock" }).click();
  await expect(getSizeTile(page, "Knee socks · M")).toHaveAccessibleName(/: 1 on hand/);
});

test("a scanned item is sold in 2 taps, and another device's stock follows", async ({
  page,
  browser,
  openApp,
}) => {
  const otherDevice = await browser.newPage();
  await openApp("shop", "/staff", otherDevice);
  const otherTile = getSizeTile(otherDevice, "Grey trousers · 12");
  await expect(otherTile).toHaveAccessibleName(/: 7 on hand/);
  await openApp("shop", "/staff/counter-sale");

  await scanBarcode(page, "TN-TROUSERS-12");
  await getButton(page, "Record sale").click();
  await getButton(page, "Card terminal").click();

  await expect(getText(page, "recorded: €24.95 by card")).toBeVisible();
  await expect(otherTile).toHaveAccessibleName(/: 6 on hand/);
  await otherDevice.close();
});

test("a sale whose response was lost deducts once, even after a restart", async ({
  page,
  server,
  openApp,
}) => {
  const staffApi = await openApp("shop", "/staff/counter-sale");
  await page.route(`${server.url}/staff/sales`, async (route) => {
    await route.fetch();
    await route.abort("timedout");
  });
  await scanBarcode(page, "TN-TROUSERS-12");
  await getButton(page, "Record sale").click();
  await getButton(page, "Cash").click();
  await getText(page, "We couldn't confirm this sale").waitFor();
  await page.unrouteAll();

  await page.reload();
  await getButton(page, "Send again").click();

  await expect(getText(page, "recorded: €24.95 in cash")).toBeVisible();
  expect((await findStockItem(staffApi, "TN-TROUSERS-12")).onHand).toBe(6);
});

test("a parent's drop-off is received at the shop, restocked and refunded", async ({
  page,
  browser,
  server,
  openApp,
  t,
}) => {
  const order = await findPoloOrder(await server.signIn("parent"));
  const line = order.lines.find(({ name }) => name === "Short-sleeve polo");
  const parentPage = await browser.newPage();
  const formPath = `/returns/new?orderId=${order.id}&lineId=${line.id}`;
  await openApp("parent", formPath, parentPage);
  const staffApi = await openApp("shop", "/staff/returns");
  const { onHand } = await findStockItem(staffApi, "TN-POLO-8");
  await fillReturnForm(parentPage, t, "tooSmall", "shop");
  await getButton(parentPage, "Request return").click();

  await page.getByRole("searchbox").fill("lucia");
  await getText(page, "Lucía Ferrer").waitFor();
  await expect(getButton(page, /^Received: /)).toHaveCount(1);
  await getButton(page, /^Received: /).click();
  await getButton(page, "Mark as received").click();

  await expect(getText(parentPage, "€16.50 refunded")).toBeVisible();
  expect((await findStockItem(staffApi, "TN-POLO-8")).onHand).toBe(onHand + 1);
  await parentPage.close();
});
