import { clearSeed } from "../support/adminSteps";
import { test } from "../support/fixtures";
import { captureLoadingAndError, captureOffline } from "../support/screenStates";
import { getText } from "../support/steps";

/** One screen of each layout: its name, a login, its path in the app, and the API path that it reads. */
const SCREENS = [
  ["stock", "shop", "/staff", "/staff/stock"],
  ["counter-sales", "shop", "/staff/sales", "/staff/sales"],
  ["admin-overview", "admin", "/admin", "/admin/alerts"],
  ["admin-orders", "admin", "/admin/orders", "/admin/orders"],
];

for (const [name, login, appPath, apiPath] of SCREENS) {
  test(`${name}: loading, error and offline`, async ({ page, server, openApp, capture, t }) => {
    const fixtures = { page, server, openApp, capture, t };
    await captureLoadingAndError(fixtures, { name, login, appPath, apiPath });

    await page.unrouteAll({ behavior: "ignoreErrors" });
    await page.reload({ waitUntil: "networkidle" });
    await captureOffline(fixtures, name);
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
