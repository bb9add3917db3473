import { test } from "../support/fixtures";
import { getSizeTile, scanBarcode } from "../support/shopStaff";
import { getButton, getText, interceptRequests } from "../support/steps";

function closeSheet(page, t) {
  return page
    .getByRole("dialog")
    .getByRole("button", { name: t("common.close") })
    .click();
}

test("stock", async ({ page, server, openApp, capture, t }) => {
  await openApp("shop", "/staff");
  await getSizeTile(page, "Short-sleeve polo · 10").waitFor();
  await capture("stock");
  await getSizeTile(page, "Short-sleeve polo · 10").click();
  await page.getByLabel(t("stock.move.qty")).fill("12");
  await capture("stock-change");
  await getButton(page, t("stock.move.submit")).click();
  await getButton(page, t("stock.history.title")).first().click();
  await getText(page, "+12").first().waitFor();
  await capture("stock-history");

  await server.runSql("UPDATE schools SET shop_enabled = false");
  await page.goto("/staff");
  await getText(page, t("stock.notEnabled.title")).waitFor();
  await capture("stock-not-enabled");
});

test("counter sale", async ({ page, openApp, capture, t }) => {
  await openApp("shop", "/staff/counter-sale");
  await getText(page, t("counterSale.empty.title")).waitFor();
  await capture("counter-sale-empty");
  await scanBarcode(page, "TN-POLO-10");
  await getButton(page, t("common.increase", { name: "Short-sleeve polo" })).click();
  await scanBarcode(page, "TN-TROUSERS-12");
  await getText(page, "Grey trousers · 12").waitFor();
  await capture("counter-sale");
  await getButton(page, t("common.decrease", { name: "Short-sleeve polo" })).click();
  await getButton(page, t("counterSale.record")).click();
  await capture("counter-sale-payment");
  await closeSheet(page, t);

  await scanBarcode(page, "8412345678905");
  await getButton(page, t("stock.barcode.link")).waitFor();
  await capture("counter-sale-unknown-code");
  await getButton(page, t("stock.barcode.link")).click();
  await capture("counter-sale-link-code");

  await page.evaluate(() => localStorage.setItem("cabas.dev.camera", "denied"));
  await page.reload();
  await getText(page, t("stock.camera.denied.title")).waitFor();
  await capture("counter-sale-camera-denied");
  await page.getByRole("searchbox").fill("polo");
  await getSizeTile(page, "Short-sleeve polo · 8").waitFor();
  await capture("counter-sale-search");
});

test("a sale without an answer", async ({ page, server, openApp, capture, t }) => {
  await interceptRequests(page, server, "/staff/sales", 500);
  await openApp("shop", "/staff/counter-sale");
  await scanBarcode(page, "TN-TROUSERS-12");
  await getButton(page, t("counterSale.record")).click();
  await getButton(page, t("counterSale.method.cash")).click();
  await getButton(page, t("counterSale.unconfirmed.retry")).waitFor();
  await capture("counter-sale-unconfirmed");
  await page.context().setOffline(true);
  await getText(page, t("counterSale.offline")).waitFor();
  await capture("counter-sale-offline");
});

test("past sales", async ({ page, openApp, capture, t }) => {
  await openApp("shop", "/staff");
  await getSizeTile(page, "Short-sleeve polo · 10").waitFor();
  // The stock's images load lazily, and never would once their tab is hidden.
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  await page.getByRole("tab", { name: t("common.tabs.counterSale") }).click();
  await getButton(page, t("counterSale.sales.title")).click();
  await getButton(page, "polo, Grey trousers").waitFor();
  await capture("counter-sales");
  await getButton(page, "polo, Grey trousers").click();
  await getButton(page, `${t("counterSale.return.title")}: Short-sleeve polo`).click();
  await capture("counter-sale-refund");
  await page.getByRole("tab", { name: t("counterSale.return.swap.label") }).click();
  await page.getByRole("radio", { name: t("common.size", { variant: "12" }) }).click();
  await capture("counter-sale-swap");
  await getButton(page, t("counterSale.return.swap.submit")).click();
  await getText(page, t("counterSale.detail.returns")).waitFor();
  await capture("counter-sale-detail");
});

test("returns inbox", async ({ page, openApp, capture, t }) => {
  await openApp("shop", "/staff/returns");
  const getAction = (key) => getButton(page, `${t(`staffReturns.${key}.action`)}: `).last();
  await getAction("receive").waitFor();
  await capture("returns-inbox");
  await getAction("reject").click();
  await capture("returns-inbox-reject");
  await closeSheet(page, t);
  await getAction("receive").click();
  await capture("returns-inbox-receive");
  await getButton(page, t("staffReturns.receive.submit")).click();
  await page.getByRole("tab", { name: t("staffReturns.state.closed") }).click();
  await getText(page, t("staffReturns.disposition.restock.done")).waitFor();
  await capture("returns-inbox-finished");
  await page.getByRole("searchbox").fill("zzz");
  await getText(page, t("staffReturns.empty.noMatch.title")).waitFor();
  await capture("returns-inbox-no-match");
});

test("staff account", async ({ page, openApp, capture, t }) => {
  await openApp("shop", "/staff/account");
  await getButton(page, t("account.signOut")).waitFor();
  await capture("account-staff");
});
