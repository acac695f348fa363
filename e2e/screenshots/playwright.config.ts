import { defineConfig } from "@playwright/test";

import baseConfig from "@/playwright.config";

import { PREVIEW_URL } from "../support/environment";
import type { ScreenshotOptions } from "../support/screenshots";
import { defineServers } from "../support/servers";

export default defineConfig<ScreenshotOptions>({
  ...baseConfig,
  testDir: ".",
  testMatch: "*.spec.ts",
  // Every test restores the one demo company.
  workers: 1,
  webServer: defineServers({ hasDemoCompany: true }),
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: "en-390" },
    { name: "es-320", use: { locale: "es-US", viewport: { width: 320, height: 640 }, hasLongNames: true } },
    {
      name: "en-390-large-text",
      testIgnore: "office*.spec.ts",
      use: {
        storageState: {
          cookies: [],
          origins: [{ origin: PREVIEW_URL, localStorage: [{ name: "fontScale", value: "2" }] }],
        },
      },
    },
  ],
});
