import { signInToSeed } from "../support/apiClient";
import { checkOutUniforms } from "../support/orders";
import { test } from "../support/productionFixtures";
import { getButton } from "../support/steps";

test.use({ isSeeded: true });

/** Starts a payment and resolves to its redirect page's address, in the project's language. */
async function startPayment(parentApi, locale) {
  const { authorizationUrl } = await checkOutUniforms(parentApi, ["V-neck jumper"]);
  return authorizationUrl.replace(/\/pay\/\w+\//, `/pay/${locale.slice(0, 2)}/`);
}

async function approveAtBank(page) {
  await getButton(page, "Approve").click();
  await page.waitForURL("**/redsys/return/**");
}

test("pages around the bank's", async ({ page, context, server, capture, locale }) => {
  const parentApi = await signInToSeed(server.url, "parent");
  const redirectUrl = await startPayment(parentApi, locale);
  await page.route("**/submit-form.js", (route) => route.fulfill({ body: "" }), { times: 1 });
  await page.goto(redirectUrl);
  await capture("page-bank-redirect");
  await page.goto(redirectUrl.replace("/pay/", "/return/"));
  await capture("page-payment-pending");

  const bankPage = await context.newPage();
  await bankPage.goto(redirectUrl);
  await getButton(bankPage, "Approve").waitFor();
  await page.goto(redirectUrl);
  await capture("page-payment-started");

  await parentApi.post("/checkout/cancellation");
  await page.reload();
  await capture("page-payment-unpaid");
  await approveAtBank(bankPage);
  await page.reload();
  await capture("page-payment-late");

  await page.goto(await startPayment(parentApi, locale));
  await approveAtBank(page);
  await capture("page-payment-approved");
});
