import { clearSeed } from "../support/adminSteps";
import { test } from "../support/fixtures";
import { getText, interceptRequests } from "../support/steps";

/** One screen of each layout: its name, a login, its path in the app, and the API path that it reads. */
const SCREENS = [
  ["stock", "shop", "/staff", "/staff/stock"],
  ["counter-sales", "shop", "/staff/sales", "/staff/sales"],
  ["admin-overview", "admin", "/admin", "/admin/alerts"],
  ["admin-orders", "admin", "/admin/orders", "/admin/orders"],
];

for (const [name, login, appPath, apiPath] of SCREENS) {
  test(`${name}: loading, error and offline`, async ({ page, server, openApp, capture, t }) => {
    await interceptRequests(page, server, apiPath);
    await openApp(login, appPath);
    await page.getByRole("progressbar").first().waitFor();
    await capture(`${name}-loading`, { isLoading: true });

    await interceptRequests(page, server, apiPath, 500);
    await page.reload();
    await getText(page, t("common.errorTitle")).waitFor();
    await capture(`${name}-error`);

    await page.unrouteAll({ behavior: "ignoreErrors" });
    await page.reload();
    await page.getByRole("heading").first().waitFor();
    await page.waitForLoadState("networkidle");
    await page.context().setOffline(true);
    await getText(page, t("common.offlineSavedToday", { time: "" }).slice(0, -1)).waitFor();
    await capture(`${name}-offline`);
  });
}

test("an administrator's empty lists", async ({ page, server, openApp, capture, t }) => {
  await clearSeed(server);
  for (const [name, titleKey] of [
    ["alerts", "overview.alerts.empty.title"],
    ["orders", "orders.empty.title"],
    ["returns", "adminReturns.open.empty"],
    ["catalogue", "adminCatalogue.empty.title"],
    ["activities", "adminActivities.empty.title"],
    ["schools", "adminSettings.schools.empty.title"],
  ]) {
    await openApp("admin", `/admin/${name}`);
    await getText(page, t(titleKey)).waitFor();
    await capture(`admin-${name}-empty`);
  }
});
