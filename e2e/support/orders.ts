import { randomUUID } from "node:crypto";

import { findPupil, getButton } from "./steps";

export const TEXTILE_SUPPLIER_EMAIL = "orders@textil-norte.example";

/** Resolves to the seeded order in which Lucía's polo is delivered. */
export async function findPoloOrder(parentApi) {
  return (await parentApi.listItems("/orders")).find((order) =>
    order.lines.some((line) => line.name === "Short-sleeve polo"),
  );
}

/** Checks out one of each named garment for Lucía, in size 10, and resolves to the checkout's result. */
export async function checkOutUniforms(parentApi, productNames) {
  const pupil = await findPupil(parentApi, "Lucía");
  const products = (await parentApi.listItems(`/products?area=uniform&pupilId=${pupil.id}`)).filter(
    (product) => productNames.includes(product.name),
  );
  const [address] = await parentApi.listItems("/me/addresses");
  return parentApi.post("/checkout", {
    idempotencyKey: randomUUID(),
    addressId: address.id,
    paymentToken: "test_approved",
    expectedTotalCents: products.reduce((total, product) => total + product.priceCents, 0),
    lines: products.map(({ id }) => ({ productId: id, pupilId: pupil.id, variant: "10", qty: 1 })),
  });
}

/** Pays as checkOutUniforms does, and resolves to the order. */
export async function placeUniformOrder(parentApi, productNames) {
  const { orderId } = await checkOutUniforms(parentApi, productNames);
  return parentApi.get(`/orders/${orderId}`);
}

/** In the return form, chooses a reason and a method by their translation keys. */
export async function fillReturnForm(page, t, reason, method) {
  await getButton(page, t("returns.reason")).click();
  await page.getByRole("radio", { name: t(`returns.reasons.${reason}`) }).click();
  await page.getByRole("radio", { name: t(`returns.method.${method}`) }).click();
}

/** From Order detail, shares the receipt, which the web build downloads. Resolves to the download. */
export async function downloadReceipt(page, t) {
  const downloadEvent = page.waitForEvent("download");
  await getButton(page, t("orders.shareReceipt")).click();
  return downloadEvent;
}
