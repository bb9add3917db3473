import { createApiClient, SEED_PASSWORD } from "../support/apiClient";
import { createDatabase, dropDatabase } from "../support/database";
import { test as base, expect } from "../support/fixtures";
import { startServerProcess } from "../support/serverProcess";
import { getButton, getText, openCartWithBook, payWithTestCard } from "../support/steps";

const TERMINAL_SETTINGS = {
  REDSYS_MERCHANT_CODE: "123456789",
  REDSYS_TERMINAL: "1",
  REDSYS_SECRET_KEY: "0123456789abcdefghijklmnopqrstuv",
};

const test = base.extend({
  bank: async ({}, use) => {
    const { url, stop } = await startServerProcess({ binary: "fakebank", env: TERMINAL_SETTINGS });
    await use({ url, listOperations: () => createApiClient(url).listItems("/operations") });
    await stop();
  },

  /** The production binary on a copy of the seed, in place of the development server. */
  server: async ({ bank, mail, context }, use) => {
    const databaseName = await createDatabase(process.env.E2E_TEMPLATE_DATABASE);
    const { url, stop } = await startServerProcess({
      binary: "cabas",
      args: ["serve"],
      databaseName,
      env: {
        ...TERMINAL_SETTINGS,
        REDSYS_URL: bank.url,
        SMTP_HOST: "127.0.0.1",
        SMTP_PORT: String(mail.port),
        SMTP_SECURITY: "none",
        MAIL_FROM: "store@cabas.example",
      },
    });
    // The production server sends no CORS headers, because a phone needs none.
    await context.route(
      (requestUrl) =>
        requestUrl.origin === url && !/^\/(redsys|assets)\//.test(requestUrl.pathname),
      async (route) => {
        const response = await route.fetch();
        const headers = { ...response.headers(), "access-control-allow-origin": "*" };
        await route.fulfill({ response, headers });
      },
    );
    await use({
      url,
      async signIn(login) {
        const credentials = { email: `${login}@cabas.example`, password: SEED_PASSWORD };
        return createApiClient(url, await createApiClient(url).post("/auth/login", credentials));
      },
    });
    await context.unrouteAll({ behavior: "ignoreErrors" });
    await stop();
    await dropDatabase(databaseName);
  },
});

test("the production server takes a payment on the bank's page", async ({
  page,
  context,
  openApp,
  bank,
  mail,
  t,
}) => {
  const parent = await openApp("parent");
  await openCartWithBook(page, t, "Mathematics 4");
  const bankPageOpened = context.waitForEvent("page");
  await payWithTestCard(page, t);
  const bankPage = await bankPageOpened;

  await getButton(bankPage, "Approve").click();

  await expect(bankPage.getByRole("heading", { name: "Payment received" })).toBeVisible();
  const appLink = bankPage.getByRole("link", { name: "Open in the app" });
  await expect(appLink).toHaveAttribute("href", "cabas://cart");
  await bankPage.close();
  await expect(getText(page, "Your payment went through")).toBeVisible();
  const [order] = await parent.listItems("/orders");
  expect(await bank.listOperations()).toMatchObject([
    { type: "0", responseCode: "0000", amountCents: order.totalCents },
  ]);
  await mail.waitForMail("parent@cabas.example", new RegExp(`${order.number} confirmed`));
});
