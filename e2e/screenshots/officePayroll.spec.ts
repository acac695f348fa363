import type { Page } from "@playwright/test";

import { addCalendarDays } from "@/utils/calendar";

import { getLastWeekStart } from "../support/clock";
import { createApprovedDay, exportLastWeek } from "../support/exports";
import { confirmAction, openDialog, submitDialog } from "../support/office";
import { expect, showPreviousWeek, test } from "../support/screenshots";

const PATH = "/office/payroll/";

/** Opens the preview of the week that starts `weekOffset` weeks after last week. */
async function showPeriod(page: Page, weekOffset: number): Promise<void> {
  const start = addCalendarDays(getLastWeekStart(), 7 * weekOffset);
  await page.goto(`${PATH}?period_start=${start}&period_end=${addCalendarDays(start, 6)}`);
}

test("export", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("admin", `${PATH}?list=held`);
  await saveScreenshot(page, "held-back");

  await page.goto("/office/timesheets/");
  await showPreviousWeek(page);
  await page.locator("#select-all").check();
  await page.locator("[name=entry_ids]").first().uncheck();
  await page.locator("#approve-selected").click();
  await expect(page.locator(".toast")).toBeVisible();
  await showPeriod(page, 1);
  await saveScreenshot(page, "skipped-days");

  await page.goto(PATH);
  await saveScreenshot(page, "preview");

  await page.locator("#export-payroll").click();
  await saveScreenshot(page, "confirmation");

  await confirmAction(page);
  await page.waitForURL("**/files/");
  await saveScreenshot(page, "files");

  await showPeriod(page, -3);
  await saveScreenshot(page, "already-exported");

  await page.goto(`${PATH}?period_end=2020-01-01`);
  await saveScreenshot(page, "period-invalid");
});

test("second Gusto file for a period", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("admin", PATH);
  await showPeriod(page, -1);
  await expect(page.locator(".notice.tone-primary")).toContainText("Gusto");
  await saveScreenshot(page, "gusto-overlap");
});

test("manual adjustments", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("admin", `${PATH}adjustments/`);
  await saveScreenshot(page, "adjustments");

  await page.locator("[hx-post$='/entered/']").click();
  await expect(page.locator(".toast")).toBeVisible();
  await saveScreenshot(page, "adjustments-entered");
});

test("new company", async ({ company, openOffice, saveScreenshot }) => {
  const page = await openOffice(company.admin, PATH);
  await saveScreenshot(page, "preview-empty");
  for (const section of ["files", "adjustments"]) {
    await page.goto(`${PATH}${section}/`);
    await saveScreenshot(page, `${section}-empty`);
  }
});

test("missing employee number", async ({ company, openOffice, saveScreenshot }) => {
  await createApprovedDay(company);
  const page = await openOffice(company.admin, PATH);
  await openDialog(page, "/edit/");
  await page.locator("[name=format]").selectOption("adp");
  await page.locator("[name=adp_company_code]").fill("XYZ");
  await submitDialog(page);
  await expect(page.locator(".toast")).toBeVisible();
  await exportLastWeek(company.admin.api, "payroll");

  await page.goto(`${PATH}files/`);
  await expect(page.locator(".export-problem")).toBeVisible();
  await saveScreenshot(page, "files-failed");

  await page.goto(PATH);
  await saveScreenshot(page, "preview-blocked");
});
