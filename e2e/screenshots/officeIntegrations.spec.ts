import { getData } from "../support";
import { getLastWeekStart } from "../support/clock";
import { executeSql } from "../support/database";
import { createProjectWithShift, getPastDate, sendSignedTicket } from "../support/fieldRecords";
import { confirmAction, openDialog, submitDialog, submitInvalidDialog } from "../support/office";
import { expect, test } from "../support/screenshots";

const PATH = "/office/integrations/";

/** `setting` is a field that only its format has. */
const FORMATS = [
  { target: "payroll", format: "adp", setting: "adp_company_code" },
  { target: "payroll", format: "paychex", setting: "paychex_client_id" },
  { target: "payroll", format: "iif", setting: "iif_service_item" },
  { target: "accounting", format: "quickbooks_online", setting: "quickbooks_labor_item" },
  { target: "accounting", format: "xero", setting: "xero_tax_type" },
];

test("exports", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", PATH);
  await saveScreenshot(page, "pm");

  await openDialog(page, "/accounting/export/");
  await saveScreenshot(page, "invoices");
  await page.keyboard.press("Escape");

  await openDialog(page, "/pm/export/");
  await saveScreenshot(page, "job-cost");

  await page.locator("[name=period_end]").fill("2020-01-01");
  await submitInvalidDialog(page);
  await saveScreenshot(page, "period-invalid");
});

test("manual delivery", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", PATH);
  await page.locator("[hx-post$='/confirm/']").click();
  await saveScreenshot(page, "mark-sent-confirmation");

  await confirmAction(page);
  await expect(page.locator(".toast")).toBeVisible();
  await saveScreenshot(page, "marked-sent");
});

test("older unbilled ticket and project without a customer", async ({ company, openOffice, saveScreenshot }) => {
  const { project, worker } = await createProjectWithShift(company);
  await getData(company.admin.api.POST("/rate-classes", { body: { name: "Carpenter", hourlyRateCents: 6800 } }));
  const page = await openOffice(company.admin, PATH);
  for (const date of [getPastDate(30), getLastWeekStart()]) {
    const ticketId = await sendSignedTicket(company.admin, project.id, worker, date);
    await page.goto(`/office/tickets/${ticketId}/`);
    await openDialog(page, "/approve/");
    await submitDialog(page);
    await expect(page.locator(".toast")).toBeVisible();
  }

  await page.goto(PATH);
  await openDialog(page, "/accounting/export/");
  await expect(page.locator("#dialog .tone-warning")).toHaveCount(2);
  await saveScreenshot(page, "invoices-warnings");
});

test("settings", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("admin", PATH);
  await saveScreenshot(page, "admin");

  await openDialog(page, "/pm/edit/");
  await saveScreenshot(page, "settings-email");

  for (const { target, format, setting } of FORMATS) {
    await page.reload();
    await openDialog(page, `/${target}/edit/`);
    await page.locator("[name=format]").selectOption(format);
    await expect(page.locator(`[name=${setting}]`)).toBeVisible();
    await saveScreenshot(page, `settings-${format}`);
  }

  await page.locator("[value=webhook]").check();
  await submitInvalidDialog(page);
  await saveScreenshot(page, "settings-invalid");
});

test("delivery", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("admin", PATH);
  await openDialog(page, "/test/");
  await saveScreenshot(page, "test-sent");

  // The form accepts only a webhook with a public host. This one has no URL, so its test fails without a request.
  executeSql("UPDATE exports_integration SET destination = 'webhook', email = '' WHERE target = 'pm'");
  await page.reload();
  await saveScreenshot(page, "webhook");

  await openDialog(page, "/test/");
  await saveScreenshot(page, "test-failed");
  await page.keyboard.press("Escape");

  await openDialog(page, "/secret/");
  await saveScreenshot(page, "secret");

  await page.locator("#dialog [hx-confirm]").click();
  await saveScreenshot(page, "secret-confirmation");

  await confirmAction(page);
  await expect(page.getByRole("alert")).toBeVisible();
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.locator("#copy-secret").click();
  await saveScreenshot(page, "secret-replaced");
  await expect(page.locator(".webhook-secret")).toHaveValue(await page.evaluate(() => navigator.clipboard.readText()));
});

test("new company", async ({ company, openOffice, saveScreenshot }) => {
  await saveScreenshot(await openOffice(company.admin, PATH), "empty");
});
