import { randomUUID } from "node:crypto";

import { test } from "../support/fixtures";
import { placeUniformOrder } from "../support/orders";
import { findBook, findPupil, getButton } from "../support/steps";

/** Checks out the seeded book whose licence pool is empty. */
async function checkOutWorkbook(parentApi, paymentToken) {
  const pupil = await findPupil(parentApi, "Lucía");
  const book = await findBook(parentApi, pupil, "English Workbook 4");
  const [address] = await parentApi.listItems("/me/addresses");
  return parentApi.post("/checkout", {
    idempotencyKey: randomUUID(),
    addressId: address.id,
    paymentToken,
    expectedTotalCents: book.priceCents,
    lines: [
      { productId: book.productId, pupilId: pupil.id, variant: "", qty: 1, confirmDuplicate: true },
    ],
  });
}

test("a notice that cannot be mailed", async ({ page, server, mail, openApp, capture, t }) => {
  await mail.stop();
  const order = await placeUniformOrder(await server.signIn("parent"), [
    "V-neck jumper",
    "Grey trousers",
  ]);
  await openApp("admin", "/admin");
  await getButton(page, order.number).waitFor();
  await capture("admin-overview-notice-failed");
  await getButton(page, order.number).click();
  await getButton(page, t("adminOrders.notice.editEmail")).waitFor();
  await capture("admin-order-notice-failed");
  await getButton(page, t("adminOrders.lines.ship.label")).click();
  await capture("admin-order-ship");
});

test("a pending payment", async ({ page, server, openApp, capture, t }) => {
  await checkOutWorkbook(await server.signIn("parent"), "test_challenge");
  await openApp("admin", "/admin/orders");
  await page.getByRole("radio", { name: t("orders.status.pending_payment") }).click();
  await getButton(page, t("orders.status.pending_payment")).click();
  await capture("admin-order-payment-pending");
  await getButton(page, t("adminPayments.review")).click();
  await capture("admin-payment-pending");
});

test("a pending licence", async ({ page, server, openApp, capture, t }) => {
  const { orderId } = await checkOutWorkbook(await server.signIn("parent"), "test_approved");
  await openApp("admin", `/admin/orders/${orderId}`);
  await getButton(page, t("adminCatalogue.pool.import")).waitFor();
  await capture("admin-order-licence-pending");
  await getButton(page, t("adminOrders.lines.cancel.label")).click();
  await capture("admin-order-cancel");
});
