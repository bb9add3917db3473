import { AxeBuilder } from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";
import { createInstance } from "i18next";

import { resources } from "../../client/locales/resources";
import { createApiClient, signInToSeed } from "./apiClient";
import { createDatabase, dropDatabase, runSql } from "./database";
import { startMailCatcher } from "./mailCatcher";
import { startServerProcess } from "./serverProcess";

export { expect };

export async function expectNoSeriousAccessibilityViolation(page) {
  const { violations } = await new AxeBuilder({ page })
    // A phone's screen has no document title, and its scroll views are not reached by keyboard.
    .disableRules(["document-title", "scrollable-region-focusable"])
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
  expect.soft(seriousViolations).toEqual([]);
}

/** Points a page's app at serverUrl and, with a session, stores it as a finished sign-in would. */
export function prepareApp(page, serverUrl, session) {
  return page.addInitScript(
    ([apiUrl, storedSession]) => {
      globalThis.cabasApiUrl = apiUrl;
      if (!storedSession || location.protocol !== "http:" || localStorage.getItem("cabas.account"))
        return;
      const { account, ...tokens } = storedSession;
      localStorage.setItem("cabas.dev.tokens", JSON.stringify(tokens));
      localStorage.setItem(
        "cabas.account",
        JSON.stringify({ version: 1, state: { account, hasExpired: false } }),
      );
    },
    [serverUrl, session],
  );
}

export const test = base.extend({
  baseURL: ({}, use) => use(process.env.E2E_APP_URL),

  mail: async ({}, use) => {
    const catcher = await startMailCatcher();
    await use(catcher);
    await catcher.stop();
  },

  /** A development server of the test's own, on a fresh copy of the seed. */
  server: async ({ mail }, use) => {
    const databaseName = await createDatabase(process.env.E2E_TEMPLATE_DATABASE);
    const { url, stop } = await startServerProcess({
      databaseName,
      env: { SMTP_PORT: String(mail.port) },
    });
    const anonymous = createApiClient(url);
    await use({
      url,
      signIn: (login) => signInToSeed(url, login),
      setClock: (now) => anonymous.put("/dev/clock", { now }),
      listCharges: () => anonymous.listItems("/dev/payments"),
      runSql: (statement, values) => runSql(databaseName, statement, values),
    });
    await stop();
    await dropDatabase(databaseName);
  },

  /** Every test also fails on a console error, and on a serious violation on its last screen. */
  page: async ({ page }, use) => {
    const consoleErrors = [];
    page.on("pageerror", (error) => consoleErrors.push(error.message));
    page.on("console", (message) => {
      // The browser logs each refused request and each connection that fails while offline.
      const isNetworkLog = /^(Failed to load resource|WebSocket connection)/.test(message.text());
      if (message.type() === "error" && !isNetworkLog) consoleErrors.push(message.text());
    });
    await use(page);
    expect(consoleErrors).toEqual([]);
    if (page.url().startsWith("http")) await expectNoSeriousAccessibilityViolation(page);
  },

  /** Opens the app signed in as a seeded login, or signed out with null. Resolves to that login's API client. */
  openApp: async ({ server, page }, use) => {
    await use(async (login, appPath = "/", targetPage = page) => {
      const api = login ? await server.signIn(login) : undefined;
      await prepareApp(targetPage, server.url, api?.session);
      await targetPage.goto(appPath);
      return api;
    });
  },

  /** The app's translations in the project's language. */
  t: async ({ locale }, use) => {
    await use(
      await createInstance().init({
        resources,
        lng: locale.slice(0, 2),
        interpolation: { escapeValue: false },
      }),
    );
  },

  /** Saves output/screenshots/<project>/<name>.png once nothing is loading, unless isLoading is set. */
  capture: async ({ page }, use, testInfo) => {
    await use(async (name, { isLoading = false } = {}) => {
      if (!isLoading) await expect(page.getByRole("progressbar")).toHaveCount(0);
      await page.waitForFunction(() => {
        // A lazy image that is off screen would never finish.
        for (const image of document.images) image.loading = "eager";
        return [...document.images].every((image) => image.complete);
      });
      // Sheets and snackbars are animated from JavaScript, which `animations` does not finish.
      await page.waitForTimeout(500);
      await page.screenshot({
        path: `output/screenshots/${testInfo.project.name}/${name}.png`,
        animations: "disabled",
      });
      await expectNoSeriousAccessibilityViolation(page);
    });
  },
});
