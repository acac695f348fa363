import { execFileSync } from "node:child_process";
import path from "node:path";

import { expect, type Page } from "@playwright/test";
import { createInstance, type TFunction } from "i18next";

import demoLogins from "@/dev/demo/logins.json";
import * as en from "@/locales/en";
import * as es from "@/locales/es";
import type { Role } from "@/services/api/types";
import type { Language } from "@/services/i18n";

import { type ApiClient, createApiClient, getData } from "./api";
import { DATABASE_DUMP_PATH, DATABASE_URL, PREVIEW_URL, ROOT_DIRECTORY } from "./environment";
import { test as baseTest } from "./fixtures";
import { clearInbox } from "./mail";
import { MIN_OFFICE_WIDTH, OFFICE_VIEWPORT } from "./office";
import type { App } from "./preview";
import { findAppViolations, findOfficeViolations } from "./screenAudit";

export { expect };

// Reanimated animates from JavaScript, which Playwright can neither disable nor await.
const ANIMATION_DURATION_MS = 600;
const LONG_NAMES_PATH = path.join(ROOT_DIRECTORY, "e2e/screenshots/longNames.sql");

/** Follows the "Previous week" link of the web platform, in any language. */
export async function showPreviousWeek(page: Page): Promise<void> {
  await page.locator('.icon-button[href*="week="]').first().click();
  await page.waitForURL(/week=/);
}

export interface ScreenshotOptions {
  /** Lengthens the demo company's name and those of its users, projects, customers and cost codes. */
  hasLongNames: boolean;
}

interface Fixtures extends ScreenshotOptions {
  demoDatabase: void;
  language: Language;
  /** Translates into the language of the running project, for use in locators. */
  t: TFunction;
  /** Opens the app as the demo login of `role`. The result's `api` sends requests as that user. */
  openDemoApp: (role: Role, path?: string) => Promise<App & { api: ApiClient }>;
  /** Opens the web platform as the demo login of `role`: 1440 px wide in English, and 768 px in Spanish. */
  openDemoOffice: (role: Role, path?: string) => Promise<Page>;
  /** Writes screenshots/<project>/<spec file>-<name>.png. The page must also pass the checks in screenAudit.ts. */
  saveScreenshot: (page: Page, name: string, options?: { expectsCrash: boolean }) => Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  hasLongNames: [false, { option: true }],

  demoDatabase: [
    async ({ hasLongNames }, provideFixture) => {
      execFileSync("pg_restore", ["--clean", "--single-transaction", "--dbname", DATABASE_URL, DATABASE_DUMP_PATH]);
      if (hasLongNames) {
        execFileSync("psql", ["--set", "ON_ERROR_STOP=1", "--file", LONG_NAMES_PATH, DATABASE_URL]);
      }
      // A new worker process would take an earlier test's sign-in code for the same demo login as unread.
      await clearInbox();
      await provideFixture();
    },
    { auto: true },
  ],

  language: async ({ locale }, provideFixture) => {
    await provideFixture(locale?.startsWith("es") ? "es" : "en");
  },

  t: async ({ language }, provideFixture) => {
    const resources = { en: { translation: en }, es: { translation: es } };
    await provideFixture(
      await createInstance().init({ resources, lng: language, interpolation: { escapeValue: false } }),
    );
  },

  company: async ({ company, language }, provideFixture) => {
    await getData(company.admin.api.PATCH("/me", { body: { language } }));
    await provideFixture(company);
  },

  openDemoApp: async ({ openApp, language }, provideFixture) => {
    await provideFixture(async (role, deepLinkPath) => {
      const login = demoLogins.find((candidate) => candidate.role === role)!;
      const api = createApiClient(login.token);
      await getData(api.PATCH("/me", { body: { language } }));
      return { ...(await openApp(login, deepLinkPath)), api };
    });
  },

  openOffice: async ({ openOffice, language }, provideFixture) => {
    await provideFixture(async (user, officePath) => {
      const page = await openOffice(user, officePath);
      if (language === "es") {
        await page.setViewportSize({ ...OFFICE_VIEWPORT, width: MIN_OFFICE_WIDTH });
      }
      return page;
    });
  },

  openDemoOffice: async ({ openOffice, language }, provideFixture) => {
    await provideFixture(async (role, officePath) => {
      const login = demoLogins.find((candidate) => candidate.role === role)!;
      await getData(createApiClient(login.token).PATCH("/me", { body: { language } }));
      return openOffice(login, officePath);
    });
  },

  saveScreenshot: async ({ t }, provideFixture, { file, project }) => {
    await provideFixture(async (page, name, { expectsCrash } = { expectsCrash: false }) => {
      const fileName = `${path.basename(file, ".spec.ts")}-${name}.png`;
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      // A web dialog's backdrop covers only the viewport.
      const fullPage = (await page.locator("dialog[open]").count()) === 0;
      await page.screenshot({ path: path.join(ROOT_DIRECTORY, "screenshots", project.name, fileName), fullPage });
      const hasCrashed = await page.getByText(t("common.crash.message")).isVisible();
      expect(hasCrashed, `${fileName} shows the error boundary`).toBe(expectsCrash);
      const findViolations = page.url().startsWith(PREVIEW_URL) ? findAppViolations : findOfficeViolations;
      expect.soft(await findViolations(page), `violations in ${fileName}`).toEqual([]);
    });
  },
});
