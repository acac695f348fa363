import { test as baseTest, type BrowserContext, expect, type Page } from "@playwright/test";

import { TestCompany } from "./company";
import { launchOffice, signInToOffice } from "./office";
import { type App, launchApp } from "./preview";
import { createFixNearSite } from "./site";

interface Fixtures {
  /** A new company that holds only its admin. */
  company: TestCompany;
  /** Opens the app on a new phone 80 m from SITE, signed in as `user`, or signed out for `null`. */
  openApp: (user: { token: string } | null, path?: string) => Promise<App>;
  /** Opens the web platform at `path` in a new desktop browser, signed in as `user`, or signed out for `null`. */
  openOffice: (user: { email: string } | null, path?: string) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  company: async ({}, provideFixture) => {
    await provideFixture(await TestCompany.create());
  },

  openApp: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];

    await provideFixture(async (user, path) => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on("weberror", (webError) => uncaughtErrors.push(webError.error().stack || webError.error().message));

      const app = await launchApp(context);
      await app.device.setFix(createFixNearSite({ distanceM: 80 }));
      if (user !== null) {
        await app.device.signInWithToken(user.token);
      }
      if (path !== undefined) {
        await app.launchAt(path);
      }
      return app;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors, "uncaught errors in the app").toEqual([]);
  },

  openOffice: async ({ browser }, provideFixture) => {
    const pages: Page[] = [];
    const errors: string[] = [];

    await provideFixture(async (user, path = "/office/") => {
      const page = await launchOffice(browser, (message) => errors.push(message));
      pages.push(page);
      await page.goto(path);
      if (user !== null) {
        await signInToOffice(page, user.email);
      }
      return page;
    });

    await Promise.all(pages.map((page) => page.context().close()));
    expect(errors, "uncaught errors and policy violations in the web platform").toEqual([]);
  },
});
