import { defineConfig } from "@playwright/test";

import { findChromium } from "./e2e/support/chromium";
import { PREVIEW_URL, RUN_DIRECTORY } from "./e2e/support/environment";
import { defineServers } from "./e2e/support/servers";

export default defineConfig({
  testDir: "e2e",
  testMatch: "e2e/*.spec.ts",
  outputDir: RUN_DIRECTORY,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 30_000 },
  webServer: defineServers({ hasDemoCompany: false }),
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    // Differs from the test companies' zone, so a time shown in the device's zone fails a test.
    timezoneId: "America/New_York",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: ["--disable-background-networking", "--disable-component-update", "--disable-quic", "--disable-sync"],
    },
  },
});
