import { clearSeed, navigateBack } from "../support/adminSteps";
import { test } from "../support/fixtures";
import { getButton } from "../support/steps";

test("overview, alerts and orders", async ({ page, openApp, capture, t }) => {
  const closeSheet = () => getButton(page, t("common.close")).click();
  const salesCard = getButton(page, t("overview.sales.title", { dayCount: 14 }));
  await openApp("admin", "/admin");
  await salesCard.waitFor();
  await capture("admin-overview");
  await salesCard.click();
  await capture("admin-sales-by-day");
  await closeSheet();

  await getButton(page, t("overview.alerts.seeAll", { total: 5 })).click();
  await capture("admin-alerts");
  await getButton(page, "Steel water bottle").click();
  await capture("admin-order-problem");
  await getButton(page, t("adminProblems.refund.label")).click();
  await capture("admin-order-problem-refund");
  await closeSheet();
  await navigateBack(page, t);
  await getButton(page, "0180").click();
  await capture("admin-payment");
  await navigateBack(page, t);
  await navigateBack(page, t);

  await getButton(page, t("overview.shortcuts.returns")).click();
  await capture("admin-returns");
  await getButton(page, "School backpack").click();
  await capture("admin-order-return");
  await navigateBack(page, t);
  await navigateBack(page, t);

  await getButton(page, t("overview.shortcuts.export")).click();
  await capture("admin-accounting-export");
  await navigateBack(page, t);
  await page.getByText("Valdeluz").scrollIntoViewIfNeeded();
  await capture("admin-overview-reports");

  await page.getByRole("button", { name: t("overview.shortcuts.orders"), exact: true }).click();
  await capture("admin-orders");
  await getButton(page, t("adminOrders.forPupils", { names: "Marc Ferrer" }))
    .last()
    .click();
  await capture("admin-order");
  await page
    .getByRole("heading", { name: t("adminOrders.history.title") })
    .scrollIntoViewIfNeeded();
  await capture("admin-order-history");
});

test("overview of an empty database", async ({ page, server, openApp, capture, t }) => {
  await clearSeed(server);
  await openApp("admin", "/admin");
  await page.getByText(t("overview.setup.title")).waitFor();
  await capture("admin-overview-empty");
});
