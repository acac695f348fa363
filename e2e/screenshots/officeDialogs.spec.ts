import { expect, test } from "../support/screenshots";

/** Each dialog is identified by a substring of the URL that its button loads. */
const PAGES = [
  { name: "entry", path: "review/", dialogs: ["void"] },
  { name: "rejection", path: "review/rejections/", dialogs: ["apply", "dismiss"] },
  { name: "request", path: "review/requests/", dialogs: ["answer"] },
  { name: "timesheets", path: "timesheets/", dialogs: ["add"] },
  { name: "person", path: "people/", linkName: "Guadalupe", dialogs: ["edit", "projects", "pay-rate"] },
  { name: "project", path: "projects/", linkName: "Lakewood", dialogs: ["site", "billing", "crew"] },
  { name: "ticket", path: "tickets/", linkName: "Ticket 4", dialogs: ["reject", "email"] },
  { name: "rate-class", path: "rates/", dialogs: ["new"] },
  { name: "cost-code", path: "rates/cost-codes/", dialogs: ["new"] },
  { name: "settings", path: "settings/", dialogs: ["company"] },
];

test("dialogs", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("admin");
  for (const { name, path, linkName, dialogs } of PAGES) {
    await page.goto(`/office/${path}`);
    if (linkName !== undefined) {
      await page.getByRole("link", { name: linkName }).click();
    }
    for (const dialog of dialogs) {
      await page.locator(`[hx-get*="/${dialog}/"]`).first().click();
      await expect(page.getByRole("dialog")).toBeVisible();
      await saveScreenshot(page, `${name}-${dialog}`);
      await page.keyboard.press("Escape");
    }
  }
});
