import { test } from "../support/fixtures";
import { getButton, getText } from "../support/steps";

test("orders", async ({ page, openApp, capture, t }) => {
  await openApp("parent", "/orders");
  await getButton(page, t("orders.status.shipped")).waitFor();
  await capture("orders");
  await getButton(page, t("orders.status.shipped")).click();
  await capture("order-shipped");
});

test("no orders", async ({ page, openApp, capture, t }) => {
  await openApp("parent2", "/orders");
  await getText(page, t("orders.empty.title")).waitFor();
  await capture("orders-empty");
});
