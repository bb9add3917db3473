import { createApiClient } from "./apiClient";
import { createDatabase, dropDatabase } from "./database";
import { test as base } from "./fixtures";
import { startServerProcess } from "./serverProcess";

const TERMINAL_SETTINGS = {
  REDSYS_MERCHANT_CODE: "123456789",
  REDSYS_TERMINAL: "1",
  REDSYS_SECRET_KEY: "0123456789abcdefghijklmnopqrstuv",
};

export const test = base.extend({
  bank: async ({}, use) => {
    const { url, stop } = await startServerProcess({ binary: "fakebank", env: TERMINAL_SETTINGS });
    await use({ url, listOperations: () => createApiClient(url).listItems("/operations") });
    await stop();
  },

  isSeeded: [false, { option: true }],

  /** The production binary, in place of the development server. Its database is empty unless isSeeded is set. */
  server: async ({ bank, mail, context, isSeeded }, use) => {
    const databaseName = await createDatabase(
      isSeeded ? process.env.E2E_TEMPLATE_DATABASE : undefined,
    );
    const { url, runCommand, stop } = await startServerProcess({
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
      /** Runs `cabas create-admin` and returns the password link that it prints. */
      createAdmin: ({ email, fullName }) =>
        runCommand(["create-admin", "--email", email, "--name", fullName]).match(/http\S+/)[0],
    });
    await context.unrouteAll({ behavior: "ignoreErrors" });
    await stop();
    await dropDatabase(databaseName);
  },
});
