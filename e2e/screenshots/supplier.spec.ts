import { test } from "../support/fixtures";
import { findPoloOrder, placeUniformOrder, TEXTILE_SUPPLIER_EMAIL } from "../support/orders";

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };

test.beforeEach(({ server, locale }) =>
  server.runSql("UPDATE suppliers SET language = $1", [locale.slice(0, 2)]),
);

test("shipment notice", async ({ page, server, mail, capture }) => {
  const parent = await server.signIn("parent");
  await placeUniformOrder(parent, ["V-neck jumper", "Grey trousers", "Track jacket"]);
  const { html, link } = await mail.waitForMail(TEXTILE_SUPPLIER_EMAIL, /to ship|para enviar/);
  await page.setContent(html);
  await capture("mail-supplier-shipment");
  await page.goto(link);
  await capture("supplier-shipment");

  const phoneViewport = page.viewportSize();
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.locator("summary").click();
  await capture("supplier-shipment-desktop");
  await page.goto(`${link}/packing-list`);
  await page.emulateMedia({ media: "print" });
  await capture("supplier-packing-list");

  await page.emulateMedia({ media: "screen" });
  await page.setViewportSize(phoneViewport);
  await page.goto(link);
  await page.locator("summary").click();
  await page.locator("[value=unavailable]").click();
  await page.getByRole("alert").waitFor();
  await capture("supplier-shipment-refused");

  await page.locator("[name=tracking]").fill("SEUR 5512 0098");
  await page.locator("[name=tracking]").press("Enter");
  await page.locator("form").first().waitFor({ state: "detached" });
  await capture("supplier-shipment-confirmed");
  await page.goto(link);
  await capture("supplier-link-used");
});

test("return notice", async ({ page, server, mail, capture }) => {
  const parent = await server.signIn("parent");
  await parent.post("/returns", {
    orderLineId: (await findPoloOrder(parent)).lines[0].id,
    qty: 1,
    reason: "Too small",
    kind: "exchange",
    newVariant: "10",
    method: "pickup",
    pickupAddress: (await parent.listItems("/me/addresses"))[0],
  });
  const { html, link } = await mail.waitForMail(TEXTILE_SUPPLIER_EMAIL, /to review|por revisar/);
  await page.setContent(html);
  await capture("mail-supplier-return");
  await page.goto(link);
  await capture("supplier-return");

  await page.locator("[value=approve]").click();
  const receiptMail = await mail.waitForMail(TEXTILE_SUPPLIER_EMAIL, /it arrives|cuando llegue/);
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto(receiptMail.link);
  await capture("supplier-return-receipt-desktop");
});
