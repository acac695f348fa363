import type { Page } from "@playwright/test";

import { submitInvalidDialog } from "../support/office";
import { expect, test } from "../support/screenshots";

async function selectOakStreet(page: Page): Promise<void> {
  await page.locator("[name=project]").selectOption("Oak Street Townhomes");
  await page.waitForURL(/project=/);
}

async function followLink(page: Page, selector: string): Promise<void> {
  const href = await page.locator(selector).first().getAttribute("href");
  await page.goto(new URL(href!, page.url()).href);
}

test("analytics", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", "/office/analytics/");
  await selectOakStreet(page);
  await saveScreenshot(page, "analytics");
  await page.locator("[name=days][value='90']").check();
  await page.waitForURL(/days=90/);
  await saveScreenshot(page, "analytics-90-days");
  for (const path of ["hours", "late-arrivals", "billed-tickets"]) {
    await followLink(page, `a[href*="/${path}/"]`);
    await saveScreenshot(page, `analytics-${path}`);
    await page.goBack();
  }
});

test("photos", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", "/office/photos/");
  await page.waitForLoadState("networkidle");
  await saveScreenshot(page, "photos");
  await followLink(page, ".photo-tile:has(.tone-primary)");
  await saveScreenshot(page, "photo");
  await page.goBack();
  await followLink(page, ".photo-tile:has-text('crack')");
  await saveScreenshot(page, "photo-annotated");
  await page.goto("/office/photos/?start_date=2026-10-08&end_date=2026-10-01");
  await saveScreenshot(page, "photos-invalid");
});

test("nail reports", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", "/office/nail-reports/");
  await saveScreenshot(page, "nail-reports");
  for (const status of ["resolved", "open"]) {
    await page.goto(`/office/nail-reports/issues/?status=${status}`);
    await saveScreenshot(page, `nail-issues-${status}`);
    await followLink(page, ".row a");
    await saveScreenshot(page, `nail-report-${status}`);
  }
  await page.locator("[hx-get$='/resolve/']").first().click();
  await submitInvalidDialog(page);
  await saveScreenshot(page, "nail-resolution-invalid");
});

test("tickets", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", "/office/tickets/");
  await saveScreenshot(page, "tickets");
  for (const status of ["draft", "rejected", "approved", "signed"]) {
    await page.goto(`/office/tickets/?status=${status}`);
    await followLink(page, "tbody a");
    await saveScreenshot(page, `ticket-${status}`);
  }
  await page.locator("[hx-get$='/approve/']").click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await saveScreenshot(page, "ticket-pricing");
  await page.locator("[name=labor_markup_percent]").fill("150");
  await submitInvalidDialog(page);
  await saveScreenshot(page, "ticket-pricing-invalid");
});

test("daily logs", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", "/office/daily-logs/");
  await selectOakStreet(page);
  await followLink(page, "[rel=prev]");
  await saveScreenshot(page, "daily-log");
  await page.emulateMedia({ media: "print" });
  await saveScreenshot(page, "daily-log-print");
});

test("empty pages", async ({ company, openOffice, saveScreenshot }) => {
  const page = await openOffice(company.admin, "/office/analytics/");
  await saveScreenshot(page, "empty-company");
  await company.createProject();
  for (const path of ["analytics", "photos", "nail-reports", "tickets", "daily-logs"]) {
    await page.goto(`/office/${path}/`);
    await saveScreenshot(page, `empty-${path}`);
  }
});
