import { test as baseTest, type BrowserContext, expect } from "@playwright/test";

import { TestCompany } from "./company";
import { type App, launchApp } from "./preview";
import { createFixNearSite } from "./site";

interface Fixtures {
  /** A new company that holds only its admin. */
  company: TestCompany;
  /** Opens the app on a new phone 80 m from SITE, signed in as `user`, or signed out for `null`. */
  openApp: (user: { token: string } | null, path?: string) => Promise<App>;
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
});
