import { execFileSync } from "node:child_process";

import { defineConfig } from "@playwright/test";

const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();

export default defineConfig({
  globalSetup: "./support/globalSetup.ts",
  outputDir: "output/results",
  reporter: "list",
  fullyParallel: true,
  // A test waits for much of its time, and the default of half the cores is one worker on two.
  workers: 3,
  forbidOnly: !!process.env.CI,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: "en-GB",
    timezoneId: "Europe/Madrid",
    reducedMotion: "reduce",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath },
  },
  projects: [
    { name: "e2e", testDir: "tests" },
    { name: "light-en", testDir: "screenshots", use: { deviceScaleFactor: 2 } },
    {
      name: "dark-es",
      testDir: "screenshots",
      use: {
        deviceScaleFactor: 2,
        viewport: { width: 360, height: 780 },
        colorScheme: "dark",
        locale: "es-ES",
      },
    },
  ],
});
