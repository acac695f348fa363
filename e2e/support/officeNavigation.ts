import type { Page } from "@playwright/test";

/** Opens the first link that matches `selector`, and waits until its page has loaded. */
export async function followLink(page: Page, selector: string): Promise<void> {
  await Promise.all([page.waitForEvent("load"), page.locator(selector).first().click()]);
}

/** Selects the project whose name contains `name` in the page's filter, and waits for the results. */
export async function filterByProject(page: Page, name: string): Promise<void> {
  const filter = page.locator("[name=project]");
  await filter.selectOption(await filter.getByText(name).getAttribute("value"));
  await page.waitForURL(/project=/);
}
