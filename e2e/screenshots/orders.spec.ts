import { test } from "../support/fixtures";
import {
  downloadReceipt,
  fillReturnForm,
  findPoloOrder,
  TEXTILE_SUPPLIER_EMAIL,
} from "../support/orders";
import { getButton, getText } from "../support/steps";

test("orders", async ({ page, openApp, capture, t }) => {
  await openApp("parent", "/orders");
  await getButton(page, t("orders.status.shipped")).waitFor();
  await capture("orders");
  await getButton(page, t("orders.status.shipped")).click();
  await capture("order-shipped");

  await getButton(page, t("orders.problem.title")).click();
  await page.getByRole("dialog").getByRole("button", { name: "Mathematics 1" }).click();
  await page.getByRole("radio", { name: t("orders.problem.kind.not_arrived") }).click();
  await capture("problem-report");
  await getButton(page, t("orders.problem.submit")).click();
  await getText(page, t("orders.problem.status.open")).scrollIntoViewIfNeeded();
  await capture("order-problem");
});

test("a status without orders", async ({ page, openApp, capture, t }) => {
  await openApp("parent", "/orders");
  await page.getByRole("radio", { name: t("orders.status.cancelled") }).click();
  await getText(page, t("orders.noMatch.title")).waitFor();
  await capture("orders-no-match");
});

test("a return that is sent offline", async ({ page, server, openApp, capture, t }) => {
  const { id, lines } = await findPoloOrder(await server.signIn("parent"));
  await openApp("parent", `/returns/new?orderId=${id}&lineId=${lines[0].id}`);
  await fillReturnForm(page, t, "damaged", "shop");
  await page.context().setOffline(true);
  await getButton(page, t("returns.submit.return")).click();
  await getText(page, t("common.errors.offline")).waitFor();
  await capture("return-request-sent-offline");
});

test("a line that cannot be returned", async ({ page, server, openApp, capture, t }) => {
  const { id, lines } = await findPoloOrder(await server.signIn("parent"));
  await openApp("parent", `/returns/new?orderId=${id}&lineId=${lines[1].id}`);
  await getText(page, t("returns.unavailableTitle")).waitFor();
  await capture("return-request-unavailable");
});

test("receipt", async ({ page, server, openApp, t }, testInfo) => {
  const order = await findPoloOrder(await server.signIn("parent"));
  await openApp("parent", `/orders/${order.id}`);
  const download = await downloadReceipt(page, t);
  await download.saveAs(`output/screenshots/${testInfo.project.name}/receipt.pdf`);
});

test("an exchange", async ({ page, server, openApp, mail, capture, t }) => {
  const order = await findPoloOrder(await server.signIn("parent"));
  await openApp("parent", `/orders/${order.id}`);
  const answerSupplierMail = async (subjectPattern, form) => {
    const { link } = await mail.waitForMail(TEXTILE_SUPPLIER_EMAIL, subjectPattern);
    await page.request.post(link, { form });
  };
  await getButton(page, t("returns.start")).waitFor();
  await capture("order-delivered");
  await getButton(page, t("returns.start")).click();
  await capture("return-item-picker");
  await page.getByRole("dialog").getByRole("button", { name: "Short-sleeve polo" }).click();
  await page.getByRole("tab", { name: t("returns.kind.exchange") }).click();
  await page.getByRole("radio", { name: t("common.size", { variant: "10" }) }).click();
  await fillReturnForm(page, t, "tooSmall", "pickup");
  await getButton(page, t("returns.submit.exchange")).click();
  await capture("return-request");

  await page.getByRole("radio", { name: t("returns.method.parcel") }).click();
  await getButton(page, t("returns.submit.exchange")).click();
  await answerSupplierMail(/to review/, { action: "approve", instructions: "Leave the tags on." });
  await getText(page, t("returns.nextStep.sendParcel.title")).waitFor();
  await capture("return-approved");

  await answerSupplierMail(/confirm when it arrives/, { action: "receive" });
  await getText(page, t("returns.nextStep.exchanged.title")).waitFor();
  await getButton(page, t("returns.viewOrder")).click();
  await getText(page, t("orders.replacementOrdered")).waitFor();
  await capture("order-replacement");
  await getText(page, t("orders.refundConfirmed")).scrollIntoViewIfNeeded();
  await capture("order-refund");
});
