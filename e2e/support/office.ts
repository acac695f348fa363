import AxeBuilder from "@axe-core/playwright";
import { type Browser, expect, type Locator, type Page } from "@playwright/test";

import { API_URL } from "./environment";
import { readSignInCode } from "./mail";

export const OFFICE_VIEWPORT = { width: 1440, height: 900 };
export const MIN_OFFICE_WIDTH = 768;
const MAX_OFFICE_WIDTH = 1920;

/** Opens a desktop browser. `onError` receives uncaught errors and content security policy violations. */
export async function launchOffice(browser: Browser, onError: (message: string) => void): Promise<Page> {
  const context = await browser.newContext({ baseURL: API_URL, viewport: OFFICE_VIEWPORT, deviceScaleFactor: 1 });
  context.on("weberror", (webError) => onError(webError.error().stack || webError.error().message));
  context.on("console", (message) => {
    if (message.text().includes("Content Security Policy")) {
      onError(message.text());
    }
  });
  return context.newPage();
}

/** Completes the sign-in form that `page` shows, in any language. */
export async function signInToOffice(page: Page, email: string): Promise<void> {
  await submitField(page, "email", email);
  await submitField(page, "code", await readSignInCode(email));
  await page.waitForURL((url) => !url.pathname.includes("/sign-in/"));
}

/** Selects `name` in the person picker whose combobox is `picker`. */
export async function pickPerson(picker: Locator, name: string): Promise<void> {
  await picker.fill(name);
  await picker.page().getByRole("listbox").getByRole("option", { name }).click();
}

/** Asserts no serious axe violation and no horizontal page scroll, at the smallest and largest supported widths. */
export async function expectAccessiblePage(page: Page): Promise<void> {
  for (const width of [MIN_OFFICE_WIDTH, MAX_OFFICE_WIDTH]) {
    await page.setViewportSize({ ...OFFICE_VIEWPORT, width });
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) }));
    expect(seriousViolations, `axe violations at width=${width}`).toEqual([]);
    const scrollWidth = await page.evaluate(() => document.documentElement.scrollWidth);
    expect(scrollWidth, `scrollWidth at width=${width}`).toBeLessThanOrEqual(width);
  }
  await page.setViewportSize(OFFICE_VIEWPORT);
}

/** Submits the open dialog, in any language. */
export async function submitDialog(page: Page): Promise<void> {
  await page.locator("#dialog .dialog-footer button").last().click();
}

/** Submits the open dialog, and waits for its first field error. */
export async function submitInvalidDialog(page: Page): Promise<void> {
  await submitDialog(page);
  await expect(page.locator("#dialog .field-error").first()).toBeVisible();
}

/** Clicks the first button whose dialog URL contains `urlPart`, and waits for the dialog. */
export async function openDialog(page: Page, urlPart: string): Promise<void> {
  await page.locator(`[aria-haspopup=dialog]:is([hx-get*="${urlPart}"], [hx-post*="${urlPart}"])`).first().click();
  await expect(page.getByRole("dialog")).toBeVisible();
}

/** Accepts the open confirmation, in any language. */
export async function confirmAction(page: Page): Promise<void> {
  await page.locator("#confirmation [value=confirm]").click();
}

/** Enters `value` in the field `name` of a full-page form, submits the form and waits for the next page. */
export async function submitField(page: Page, name: string, value: string): Promise<void> {
  await page.locator(`[name=${name}]`).fill(value);
  await Promise.all([page.waitForEvent("load"), page.keyboard.press("Enter")]);
}
