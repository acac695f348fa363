import { expectAccessiblePage } from "../support";
import { expect, showPreviousWeek, test } from "../support/screenshots";

test("payroll", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("admin", "/office/timesheets/");
  await showPreviousWeek(page);
  for (const checkbox of (await page.locator("[name=entry_ids]").all()).slice(2)) {
    await checkbox.check();
  }
  await page.locator("#approve-selected").click();
  await page.locator(".toast").waitFor();
  await page.goto("/office/payroll/?period_start=2100-01-04&period_end=2100-01-10");
  await saveScreenshot(page, "payroll-skipped-days");
  await page.goto("/office/payroll/");
  await saveScreenshot(page, "payroll");

  await page.locator("#export-payroll").click();
  await saveScreenshot(page, "payroll-confirmation");
  await page.locator("#confirmation [value=confirm]").click();
  await page.waitForURL("**/files/");
  await saveScreenshot(page, "payroll-files");

  await page.goto("/office/payroll/?period_end=2020-01-01");
  await saveScreenshot(page, "payroll-invalid-period");
  await page.goto("/office/payroll/adjustments/");
  await saveScreenshot(page, "payroll-manual-adjustments");
  await expectAccessiblePage(page);
});

test("integrations", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("admin", "/office/integrations/");
  await saveScreenshot(page, "integrations");

  for (const [selector, name] of [
    ["#export-accounting", "invoices"],
    ["#export-pm", "job-cost"],
    ['[hx-post$="/test/"]', "test-delivery"],
  ] as const) {
    await page.locator(selector).click();
    await expect(page.locator("#dialog")).toBeVisible();
    await saveScreenshot(page, name);
    await page.keyboard.press("Escape");
  }

  // The button for this dialog needs a saved webhook, whose host would have to resolve.
  await page.evaluate('htmx.ajax("GET", "/office/integrations/pm/secret/", "#dialog")');
  await page.locator("#dialog .danger").click();
  await page.locator("#confirmation [value=confirm]").click();
  await page.locator("#dialog [role=alert]").waitFor();
  await saveScreenshot(page, "secret");
  await page.keyboard.press("Escape");

  await page.locator("#edit-payroll").click();
  await page.locator("[name=format]").selectOption("iif");
  await page.locator("[name=iif_service_item]").waitFor();
  await page.locator("[value=webhook]").check();
  await page.locator("[name=webhook_url]").press("Enter");
  await page.locator(".field-error").waitFor();
  await saveScreenshot(page, "settings-error");
});

test("empty pages", async ({ company, openOffice, saveScreenshot }) => {
  const page = await openOffice(company.admin);
  for (const path of ["payroll", "payroll/files", "payroll/adjustments", "integrations"]) {
    await page.goto(`/office/${path}/`);
    await saveScreenshot(page, `${path.replace("/", "-")}-empty`);
  }
});
